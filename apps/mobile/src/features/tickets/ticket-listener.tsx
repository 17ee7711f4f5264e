import type { AccountState } from '@ronde/client';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../runtime';

function versionsIn({ snapshot }: AccountState): string | undefined {
  return snapshot?.tickets.map(({ id, updatedAt }) => id + updatedAt).join();
}

/** The snapshot hears first of a change to one's own tickets. Lists and histories follow it. */
export function TicketListener(): null {
  const { state } = useAccount();
  const cache = useQueryClient();
  useEffect(
    () =>
      state.subscribe((now, before) => {
        if (versionsIn(now) !== versionsIn(before))
          void cache.invalidateQueries({ queryKey: ['tickets'] });
      }),
    [state, cache],
  );
  return null;
}
