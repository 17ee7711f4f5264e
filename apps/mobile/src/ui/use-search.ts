import { searchKey } from '@ronde/rules';
import { useDeferredValue, useMemo } from 'react';

/** The items whose text holds every word of the search. Typing stays ahead of the filtering. */
export function useSearch<Item>(
  items: readonly Item[],
  search: string,
  textOf?: (item: Item) => string,
): readonly Item[] {
  const wanted = useDeferredValue(searchKey(search));
  const searchedText = wanted === '' ? undefined : textOf;
  // Folding accents is the slow part with thousands of rows, so only the first letter typed does it.
  const keys = useMemo(
    () => searchedText && items.map((item) => searchKey(searchedText(item))),
    [items, searchedText],
  );
  return useMemo(() => {
    if (!keys) return items;
    const words = wanted.split(' ');
    return items.filter((_, index) => words.every((word) => keys[index]?.includes(word)));
  }, [items, keys, wanted]);
}
