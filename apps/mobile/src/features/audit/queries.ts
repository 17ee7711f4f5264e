import type { AuditEntry, AuditQuery, DateRange } from '@ronde/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useApi, useLanguage } from '../../runtime';
import { useAfterTyping } from '../../ui';

const PAGE_SIZE = 50;

export type AuditFilters = DateRange & Pick<AuditQuery, 'area' | 'actorId' | 'search'>;

export function useAuditLog({
  search: typed = '',
  ...filters
}: AuditFilters): UseInfiniteQueryResult<AuditEntry[]> {
  const api = useApi();
  const [language] = useLanguage();
  const query = { ...filters, language, search: useAfterTyping(typed.trim()), limit: PAGE_SIZE };
  return useInfiniteQuery({
    queryKey: ['audit', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listAuditEntries({ query: { ...query, cursor } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
}
