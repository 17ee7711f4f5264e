import { allPages } from '@ronde/client';
import type { ListedUser } from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../runtime';

/** The queries that any change to an account makes stale. */
export const ACCOUNT_QUERIES = ['users', 'people', 'setup'];

/** Every account, for an admin. It is read often while a message is on its way. */
export function useUsers(): UseQueryResult<ListedUser[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['users'],
    queryFn: () => allPages((query) => api.listUsers({ query })),
    refetchInterval: ({ state: { data } }) =>
      (data?.some(({ invitation }) => invitation?.state === 'sending') ? 2 : 30) * SECOND,
  });
}

/** Someone who has joined and has an e-mail address resets their own password. */
export function canTakeCode({ active, joined, email }: ListedUser): boolean {
  return active && !(joined && email);
}
