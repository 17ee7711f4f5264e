import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Stack, Status } from '../../ui';

/** Mounted over every screen, so that the unread count is live everywhere. */
export function ChatConnection(): null {
  const { chat } = useAccount();
  useEffect(() => chat.connect(), [chat]);
  return null;
}

export function Reconnecting(): ReactNode {
  const { t } = useTranslation();
  const isLost = useStore(useAccount().chat.link, ({ failures }) => failures > 0);
  return (
    isLost && (
      <Stack role="status">
        <Status tone="wait" icon="refresh-cw" label={t('chat.reconnecting')} />
      </Stack>
    )
  );
}
