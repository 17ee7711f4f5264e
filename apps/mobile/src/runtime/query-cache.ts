import { ApiError } from '@ronde/client';
import { SECOND } from '@ronde/rules';
import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';

const isRefusal = (error: Error): boolean => error instanceof ApiError && error.status < 500;

/** How many times each query had been read when the connection last set it off. */
const readsAtReturn = new WeakMap<object, number>();

/**
 * A read that alone can't get through marks the device offline, and the next answer to any other
 * marks it online again. So that this can't spin, one that the last return set off in vain rests.
 */
function takeTurnOnReturn(query: Pick<Query, 'state'>): boolean {
  const { status, dataUpdateCount, errorUpdateCount, errorUpdatedAt } = query.state;
  const reads = dataUpdateCount + errorUpdateCount;
  const justFailed = status === 'error' && Date.now() - errorUpdatedAt < 10 * SECOND;
  if (justFailed && readsAtReturn.get(query) === reads - 1) return false;
  readsAtReturn.set(query, reads);
  return true;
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
        refetchOnReconnect: takeTurnOnReturn,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // What may wait goes in the outbox. Anything else fails at once, and keeps what was typed.
      mutations: { networkMode: 'always' },
    },
  });
}
