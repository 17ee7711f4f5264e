import type { Page } from '@ronde/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

type Options<Item> = Pick<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], unknown[], string | undefined>,
  'queryKey' | 'queryFn' | 'placeholderData' | 'refetchInterval'
>;

export interface Pages<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  loadMore: () => void;
}

function itemsOf<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** One of the API's lists, read a page at a time. `queryFn` gets the cursor as `pageParam`. */
export function usePages<Item>(options: Options<Item>): Pages<Item> {
  const query = useInfiniteQuery({
    ...options,
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: itemsOf<Item>,
  });

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // A list reports its end only once, so a refresh that is under way is waited for.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadMore: () => void loadMore() };
}
