import type {
  AssignmentTrace,
  DateRange,
  Movement,
  Page,
  Report,
  ReportQuery,
  RoomNight,
  ShiftShare,
  ShiftsQuery,
  ShiftTrace,
  StopsQuery,
} from '@ronde/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../runtime';

export type StopScope = Omit<StopsQuery, 'cursor' | 'limit'>;
export type ShiftScope = Omit<ShiftsQuery, 'cursor' | 'limit'>;

interface Pages<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  loadMore: () => void;
}

function itemsOf<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

function usePages<Item>(
  key: unknown[],
  read: (cursor: string | undefined) => Promise<Page<Item>>,
): Pages<Item> {
  const query = useInfiniteQuery({
    queryKey: ['reports', ...key],
    queryFn: ({ pageParam }) => read(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: itemsOf<Item>,
  });
  return {
    query,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}

export function useReport(query: ReportQuery): UseQueryResult<Report> {
  const api = useApi();
  return useQuery({
    queryKey: ['reports', 'totals', query],
    queryFn: ({ signal }) => api.getReport({ query }, { signal }),
  });
}

export function useReportStops(scope: StopScope): Pages<AssignmentTrace> {
  const api = useApi();
  return usePages(['stops', scope], (cursor) =>
    api.listReportStops({ query: { ...scope, cursor, limit: 12 } }),
  );
}

export function useReportShifts(scope: ShiftScope): Pages<ShiftShare> {
  const api = useApi();
  return usePages(['shifts', scope], (cursor) =>
    api.listReportShifts({ query: { ...scope, cursor, limit: 50 } }),
  );
}

export function useMovements(scope: ReportQuery): Pages<Movement> {
  const api = useApi();
  return usePages(['movements', scope], (cursor) =>
    api.listMovements({ query: { ...scope, cursor, limit: 15 } }),
  );
}

export function useShiftTrace(id: string): UseQueryResult<ShiftTrace> {
  const api = useApi();
  return useQuery({
    queryKey: ['reports', 'shift', id],
    queryFn: () => api.getShiftTrace({ params: { id } }),
  });
}

export function useRoomNights(id: string, range: DateRange): Pages<RoomNight> {
  const api = useApi();
  return usePages(['room', id, range], (cursor) =>
    api.listRoomNights({ params: { id }, query: { ...range, cursor } }),
  );
}
