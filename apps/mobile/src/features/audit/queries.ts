import type { AuditEntry, AuditQuery, DateRange } from '@ronde/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useApi, useLanguage, usePages, type Pages } from '../../runtime';
import { useAfterTyping } from '../../ui';

const PAGE_SIZE = 50;

export type AuditFilters = DateRange & Pick<AuditQuery, 'area' | 'actorId' | 'search'>;

export function useAuditLog({ search: typed = '', ...filters }: AuditFilters): Pages<AuditEntry> {
  const api = useApi();
  const [language] = useLanguage();
  const query = { ...filters, language, search: useAfterTyping(typed.trim()), limit: PAGE_SIZE };
  return usePages({
    queryKey: ['audit', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listAuditEntries({ query: { ...query, cursor } }, { signal }),
    placeholderData: keepPreviousData,
  });
}
