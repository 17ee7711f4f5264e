import type { Alert, AlertReadiness, AlertRule } from '@ronde/contract';
import { SECOND, type RuleType } from '@ronde/rules';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useWrite } from '../../runtime';
import { ALERT_QUERIES } from '../alerts/queries';

type RuleSettings = Pick<AlertRule, 'threshold' | 'notifyRoles' | 'enabled'>;

export function useAlertRules(): UseQueryResult<AlertRule[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['alert-rules'],
    queryFn: async () => (await api.listAlertRules()).items,
  });
}

export function useSetRule(type: RuleType): UseMutationResult<AlertRule, Error, RuleSettings> {
  const api = useApi();
  return useWrite(
    (body: RuleSettings) => api.setAlertRule({ params: { type }, body }),
    ['alert-rules'],
  );
}

export function useReadiness(): UseQueryResult<AlertReadiness> {
  const api = useApi();
  return useQuery({
    queryKey: ['alerts', 'readiness'],
    queryFn: () => api.getAlertReadiness(),
    refetchInterval: ({ state }) => state.data?.lastDrill?.state === 'open' && 2 * SECOND,
  });
}

export function useStartDrill(): UseMutationResult<Alert, Error, void> {
  const api = useApi();
  return useWrite(() => api.startDrill(), ALERT_QUERIES);
}
