import type {
  AssignmentTrace,
  DateRange,
  Movement,
  Report,
  ReportQuery,
  RoomNight,
  ShiftShare,
  ShiftsQuery,
  ShiftTrace,
  StopsQuery,
} from '@ronde/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, usePages, type Pages } from '../../runtime';

export type StopScope = Omit<StopsQuery, 'cursor' | 'limit'>;
export type ShiftScope = Omit<ShiftsQuery, 'cursor' | 'limit'>;

export function useReport(query: ReportQuery): UseQueryResult<Report> {
  const api = useApi();
  return useQuery({
    queryKey: ['reports', 'totals', query],
    queryFn: ({ signal }) => api.getReport({ query }, { signal }),
  });
}

export function useReportStops(scope: StopScope): Pages<AssignmentTrace> {
  const api = useApi();
  return usePages({
    queryKey: ['reports', 'stops', scope],
    queryFn: ({ pageParam: cursor }) =>
      api.listReportStops({ query: { ...scope, cursor, limit: 12 } }),
  });
}

export function useReportShifts(scope: ShiftScope): Pages<ShiftShare> {
  const api = useApi();
  return usePages({
    queryKey: ['reports', 'shifts', scope],
    queryFn: ({ pageParam: cursor }) =>
      api.listReportShifts({ query: { ...scope, cursor, limit: 50 } }),
  });
}

export function useMovements(scope: ReportQuery): Pages<Movement> {
  const api = useApi();
  return usePages({
    queryKey: ['reports', 'movements', scope],
    queryFn: ({ pageParam: cursor }) =>
      api.listMovements({ query: { ...scope, cursor, limit: 15 } }),
  });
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
  return usePages({
    queryKey: ['reports', 'room', id, range],
    queryFn: ({ pageParam: cursor }) =>
      api.listRoomNights({ params: { id }, query: { ...range, cursor } }),
  });
}
