import { allPages } from '@ronde/client';
import {
  endpoints,
  type DateRange,
  type Handover,
  type Replacement,
  type ReplacementInput,
  type ReplacementWarnings,
} from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useModule, useWrite } from '../../runtime';

const AFFECTED = ['replacements', 'schedule', 'dashboard', 'reports'];

export function useReplacements(range: DateRange): UseQueryResult<Replacement[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['replacements', range],
    queryFn: () => allPages((page) => api.listReplacements({ query: { ...page, ...range } })),
    enabled: useModule('replacements'),
    refetchInterval: 15 * SECOND,
  });
}

/** Waits until the handover is complete. */
export function useReplacementWarnings(handover: Handover): UseQueryResult<ReplacementWarnings> {
  const api = useApi();
  return useQuery({
    queryKey: ['replacement-warnings', handover],
    queryFn: () => api.checkReplacement({ query: handover }),
    enabled: endpoints.checkReplacement.query.safeParse(handover).success,
    gcTime: 0,
    retry: false,
  });
}

export function useCreateReplacement(): UseMutationResult<Replacement, Error, ReplacementInput> {
  const api = useApi();
  return useWrite((body) => api.createReplacement({ body }), AFFECTED);
}

export function useUndoReplacement(): UseMutationResult<Replacement, Error, string> {
  const api = useApi();
  return useWrite((id) => api.undoReplacement({ params: { id } }), AFFECTED);
}
