import { ApiError } from '@ronde/client';
import { SECOND } from '@ronde/rules';
import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';

const isRefusal = (error: Error): boolean => error instanceof ApiError && error.status < 500;

/**
 * A read that alone can't get through marks the device offline, and the next answer to any other
 * marks it online again. Trying at each such return would spin for ever.
 */
function keepsFailing({ state }: Pick<Query, 'state'>): boolean {
  return state.errorUpdateCount >= 3 && Date.now() - state.errorUpdatedAt < 10 * SECOND;
}

export function createQueryCache(onError?: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        // The parts of one screen share a read as they mount.
        staleTime: 2 * SECOND,
        // A phone's word on its network is only a hint, so a read is always tried, and tried
        // again just once, so that the screen soon says that it is offline.
        networkMode: 'always',
        refetchOnReconnect: (query) => !keepsFailing(query),
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // What may wait goes in the outbox. Anything else fails at once, and keeps what was typed.
      mutations: { networkMode: 'always' },
    },
  });
}
