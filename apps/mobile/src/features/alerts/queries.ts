import type { Alert, AlertQuery, AlertRecipient } from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useHasRole, usePages, useWrite, type Pages } from '../../runtime';

/** The queries that show alerts. */
export const ALERT_QUERIES = ['alerts', 'dashboard', 'setup'];

const refetchInterval = 5 * SECOND;

export type AlertFilter = Pick<AlertQuery, 'state' | 'about'>;

export function useAlerts(filter: AlertFilter): Pages<Alert> {
  const api = useApi();
  return usePages({
    queryKey: ['alerts', 'list', filter],
    queryFn: ({ pageParam: cursor }) => api.listAlerts({ query: { ...filter, cursor, limit: 50 } }),
    refetchInterval,
  });
}

export function useAlert(id: string): UseQueryResult<Alert> {
  const api = useApi();
  return useQuery({
    queryKey: ['alerts', 'one', id],
    queryFn: () => api.getAlert({ params: { id } }),
    refetchInterval,
  });
}

export function useRecipients(id: string): UseQueryResult<AlertRecipient[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['alerts', 'recipients', id],
    queryFn: async () => (await api.listAlertRecipients({ params: { id } })).items,
    refetchInterval,
  });
}

/** Asked for again and again, hidden or not: that is how a colleague's answer or a lost connection shows. */
export function useOpenSafetyAlerts(): UseQueryResult<Alert[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['alerts', 'open'],
    queryFn: async () =>
      (await api.listAlerts({ query: { state: 'open', about: 'safety' } })).items,
    enabled: useHasRole('supervisor'),
    refetchInterval,
    refetchIntervalInBackground: true,
    // However often it has failed.
    refetchOnReconnect: true,
  });
}

export function useOpenAlertCount(): number {
  return useOpenSafetyAlerts().data?.length ?? 0;
}

export function useAcknowledge(id: string): UseMutationResult<Alert, Error, void> {
  const api = useApi();
  return useWrite(() => api.acknowledgeAlert({ params: { id } }), ALERT_QUERIES);
}

export function useResolve(id: string): UseMutationResult<Alert, Error, { note: string }> {
  const api = useApi();
  return useWrite(
    (body: { note: string }) => api.resolveAlert({ params: { id }, body }),
    ALERT_QUERIES,
  );
}
