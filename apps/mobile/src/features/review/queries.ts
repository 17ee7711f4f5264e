import { MAX_PAGE_SIZE, type Refusal, type ReviewCounts, type ReviewItem } from '@ronde/contract';
import { SECOND, type ReviewKind } from '@ronde/rules';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi, useHasRole, usePages, useWrite, type Pages } from '../../runtime';

const LOOK_AGAIN = 30 * SECOND;

export function useReviewCounts(): ReviewCounts | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['review', 'counts'],
    queryFn: () => api.countReviewItems(),
    enabled: useHasRole('supervisor'),
    refetchInterval: LOOK_AGAIN,
  }).data;
}

export function useReviewCount(): number {
  return useReviewCounts()?.total ?? 0;
}

export function useReviewItems(kind?: ReviewKind): Pages<ReviewItem> {
  const api = useApi();
  return usePages({
    queryKey: ['review', 'items', kind],
    queryFn: ({ pageParam: cursor }) =>
      api.listReviewItems({ query: { kind, cursor, limit: 100 } }),
    refetchInterval: useIsFocused() && LOOK_AGAIN,
  });
}

/** The refusals that an item counts, which are the newest of their sort. */
export function useRefusals({ userId, detail }: ReviewItem): UseQueryResult<Refusal[]> {
  const api = useApi();
  const { call, reason, count = 1 } = detail;
  const query = {
    userId: userId ?? undefined,
    call,
    reason,
    limit: Math.min(count, MAX_PAGE_SIZE),
  };
  return useQuery({
    queryKey: ['review', 'refusals', query],
    queryFn: async () => (await api.listRefusals({ query })).items,
  });
}

export function useDismiss(): UseMutationResult<unknown, Error, ReviewItem[]> {
  const api = useApi();
  return useWrite(
    (items) => api.dismissReviewItems({ body: { ids: items.map(({ id }) => id) } }),
    ['review', 'timesheets'],
  );
}
