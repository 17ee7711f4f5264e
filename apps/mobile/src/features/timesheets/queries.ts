import { allPages, type Api } from '@ronde/client';
import type {
  DateRange,
  PayRuleDates,
  ShiftHours,
  TimesheetRow,
  TimesheetTotals,
} from '@ronde/contract';
import { MINUTE } from '@ronde/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useWrite } from '../../runtime';

type Period = DateRange & { userId?: string };

export function useTimesheetTotals(query: Period): UseQueryResult<TimesheetTotals> {
  const api = useApi();
  return useQuery({
    queryKey: ['timesheets', 'totals', query],
    // A year of a large company can take longer than a call is usually given.
    queryFn: () => api.getTimesheetTotals({ query }, { timeoutMs: MINUTE }),
  });
}

export function useTimesheetRows(period: Period): UseQueryResult<TimesheetRow[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['timesheets', 'rows', period],
    queryFn: () => allPages((page) => api.listTimesheets({ query: { ...page, ...period } })),
  });
}

export function useShiftHours(id: string): UseQueryResult<ShiftHours> {
  const api = useApi();
  return useQuery({
    queryKey: ['timesheets', 'shift', id],
    queryFn: () => api.getShiftHours({ params: { id } }),
    // A correction starts from this, so an old copy is never shown while a new one is read.
    gcTime: 0,
  });
}

export function usePayRuleDates(): UseQueryResult<PayRuleDates> {
  const api = useApi();
  return useQuery({ queryKey: ['timesheets', 'rules'], queryFn: () => api.getPayRuleDates() });
}

/** Makes a call that changes hours, then reads again all that shows them. */
export function useChangeHours(): {
  change: (call: (api: Api) => Promise<unknown>) => Promise<unknown>;
  changing: boolean;
} {
  const api = useApi();
  const { mutateAsync, isPending } = useWrite(
    (call: (api: Api) => Promise<unknown>) => call(api),
    ['timesheets', 'review', 'reports', 'dashboard'],
  );
  return { change: mutateAsync, changing: isPending };
}
