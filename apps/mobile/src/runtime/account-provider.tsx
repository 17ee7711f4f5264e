import { ApiError, type Account } from '@ronde/client';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { TimeContext } from '../i18n';
import { AccountContext } from './contexts';
import { createQueryCache } from './query-cache';

interface Props {
  account: Account;
  children: ReactNode;
}

/** Each sign-in gets its own cache and its own screens, so nothing passes to a phone's next user. */
export function AccountProvider({ account, children }: Props): ReactNode {
  const { key, cache } = useMemo(
    () => ({
      key: account.newId(),
      cache: createQueryCache((error) => {
        if (error instanceof ApiError && error.code === 'module_off') void account.refresh();
      }),
    }),
    [account],
  );
  useEffect(() => () => cache.clear(), [cache]);

  const online = useStore(account.state, (state) => state.online);
  useEffect(() => onlineManager.setOnline(online), [online]);

  const zone = useStore(account.state, (state) => state.organisation.zone);
  const now = useCallback(() => account.time.now(), [account]);
  const time = useMemo(() => ({ zone, now }), [zone, now]);

  return (
    <AccountContext key={key} value={account}>
      <QueryClientProvider client={cache}>
        <TimeContext value={time}>{children}</TimeContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
