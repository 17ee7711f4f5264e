import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Banner, QueryView } from '../../ui';
import { useInbox } from './queries';

/** Mounted over every screen, so that the unread count is live everywhere. */
export function ChatConnection(): null {
  const { chat } = useAccount();
  useEffect(() => chat.connect(), [chat]);
  return null;
}

export function Reconnecting(): ReactNode {
  const { t } = useTranslation();
  const isLost = useStore(useAccount().chat.link, ({ failures }) => failures > 0);
  return isLost && <Banner tone="wait" icon="refresh-cw" title={t('chat.reconnecting')} />;
}

interface Props<Data> {
  data: Data | undefined;
  children: (data: Data) => ReactNode;
}

/** A part of the inbox, or why it is not there yet. */
export function InboxView<Data>({ data, children }: Props<Data>): ReactNode {
  const error = useInbox((inbox) => inbox.error);
  const refetch = useAccount().chat.catchUp;
  return (
    <QueryView query={{ data, error, refetch, fetchStatus: 'idle', dataUpdatedAt: 0 }}>
      {children}
    </QueryView>
  );
}
