import type { ReactNode } from 'react';
import { useAccount } from '../../runtime';
import { QueryView } from '../../ui';
import { useInbox } from './queries';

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
