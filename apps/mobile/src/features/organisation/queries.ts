import type { Setup } from '@ronde/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../runtime';

export function useSetup(): UseQueryResult<Setup> {
  const api = useApi();
  // Its steps are done on other screens, which need not know of it.
  return useQuery({ queryKey: ['setup'], queryFn: () => api.getSetup(), staleTime: 0 });
}

export function useStepsLeft(): number {
  return Object.values(useSetup().data ?? {}).filter((done) => !done).length;
}
