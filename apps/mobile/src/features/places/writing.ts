import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount, useWrite } from '../../runtime';

/** The queries whose answers depend on places. */
const AFFECTED = ['places', 'routes', 'setup'];

export function usePlacesWrite<Result, Input>(
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useWrite(write, AFFECTED);
}

/** Has the screens, and this phone's own copy, read the places again. */
export function useRefreshPlaces(): () => Promise<unknown> {
  const account = useAccount();
  const cache = useQueryClient();
  return useCallback(() => {
    void account.refresh();
    return Promise.all(AFFECTED.map((key) => cache.invalidateQueries({ queryKey: [key] })));
  }, [account, cache]);
}
