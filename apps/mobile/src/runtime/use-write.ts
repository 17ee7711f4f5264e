import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from './contexts';

/**
 * A change made on the server. The queries whose keys start with one of `changes` are read again
 * before it resolves, and so is the phone's snapshot, in the background.
 */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  changes: readonly string[] = [],
): UseMutationResult<Result, Error, Input> {
  const account = useAccount();
  const cache = useQueryClient();
  const reread = (): Promise<unknown> =>
    Promise.all(changes.map((key) => cache.invalidateQueries({ queryKey: [key] })));
  return useMutation({
    mutationFn: (input) => write(input),
    onSuccess() {
      void account.refresh();
      return reread();
    },
    // A refusal often means that the screen was out of date, and a lost answer may hide a success.
    onError: () => void reread(),
  });
}
