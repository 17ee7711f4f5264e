import { allPages } from '@ronde/client';
import type {
  Assignment,
  AssignmentChanges,
  AssignmentInput,
  DateRange,
  Pattern,
  PatternChanges,
  PatternInput,
  ScheduleRow,
} from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useWrite } from '../../runtime';

const AFFECTED = ['schedule', 'replacements', 'dashboard', 'reports'];

export function useSchedule(range: DateRange): UseQueryResult<ScheduleRow[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', range],
    queryFn: async () => (await api.getSchedule({ query: range })).routes,
    refetchInterval: 15 * SECOND,
  });
}

export function usePatterns(): UseQueryResult<Pattern[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', 'patterns'],
    queryFn: () => allPages((query) => api.listPatterns({ query })),
  });
}

export function useCreateAssignment(): UseMutationResult<Assignment, Error, AssignmentInput> {
  const api = useApi();
  return useWrite((body) => api.createAssignment({ body }), AFFECTED);
}

export function useUpdateAssignment(
  id: string,
): UseMutationResult<Assignment, Error, AssignmentChanges> {
  const api = useApi();
  return useWrite((body) => api.updateAssignment({ params: { id }, body }), AFFECTED);
}

export function useDeleteAssignment(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useWrite((id) => api.deleteAssignment({ params: { id } }), AFFECTED);
}

export function useCreatePattern(): UseMutationResult<Pattern, Error, PatternInput> {
  const api = useApi();
  return useWrite((body) => api.createPattern({ body }), AFFECTED);
}

export function useUpdatePattern(id: string): UseMutationResult<Pattern, Error, PatternChanges> {
  const api = useApi();
  return useWrite((body) => api.updatePattern({ params: { id }, body }), AFFECTED);
}

export function useDeletePattern(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useWrite((id) => api.deletePattern({ params: { id } }), AFFECTED);
}
