import { allPages } from '@ronde/client';
import type { Person } from '@ronde/contract';
import { MINUTE } from '@ronde/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../runtime';

/** Everyone in the organisation by name, those who have left included. */
export function usePeople(): UseQueryResult<Person[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['people'],
    queryFn: () => allPages((query) => api.listPeople({ query })),
    staleTime: MINUTE,
  });
}

/** Gives a dash for nobody, and until the names have loaded. */
export function useNameOf(): (userId: string | null | undefined) => string {
  const people = usePeople().data;
  return useMemo(() => {
    const names = new Map(people?.map(({ id, displayName }) => [id, displayName]));
    return (userId) => names.get(userId ?? '') ?? '—';
  }, [people]);
}
