import type { OrganisationChanges, Setup } from '@ronde/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount, useApi } from '../../runtime';

export function useSetup(): UseQueryResult<Setup> {
  const api = useApi();
  // Its steps are done on other screens, which need not know of it.
  return useQuery({ queryKey: ['setup'], queryFn: () => api.getSetup(), staleTime: 0 });
}

export function useStepsLeft(): number {
  return Object.values(useSetup().data ?? {}).filter((done) => !done).length;
}

/** Changes go one at a time, and each resolves once `useMe` shows it. */
export function useUpdateOrganisation(): UseMutationResult<void, Error, OrganisationChanges> {
  const account = useAccount();
  return useMutation({
    scope: { id: 'organisation' },
    async mutationFn(body) {
      await account.api.updateOrganisation({ body });
      await account.refresh();
    },
  });
}
