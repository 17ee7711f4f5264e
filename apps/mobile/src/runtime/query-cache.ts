import { ApiError } from '@ronde/client';
import { SECOND } from '@ronde/rules';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const isRefusal = (error: Error): boolean => error instanceof ApiError && error.status < 500;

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
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // What may wait goes in the outbox. Anything else fails at once, and keeps what was typed.
      mutations: { networkMode: 'always' },
    },
  });
}
