import type { Dashboard } from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../../runtime';

export function useDashboard(): UseQueryResult<Dashboard> {
  const api = useApi();
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: () => api.getDashboard(),
    refetchInterval: 5 * SECOND,
    // A tab stays mounted behind the others.
    subscribed: useIsFocused(),
  });
}
