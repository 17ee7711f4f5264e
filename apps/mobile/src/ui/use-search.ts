import { searchKey } from '@ronde/rules';
import { useDeferredValue, useMemo, useState } from 'react';

/** The items whose text holds every word of the search. Typing stays ahead of the filtering. */
export function useSearch<Item>(
  items: readonly Item[],
  search: string,
  textOf?: (item: Item) => string,
): readonly Item[] {
  const wanted = useDeferredValue(searchKey(search));
  // Folding accents is the slow part with thousands of rows, so each text is folded once.
  const [keys] = useState(() => new Map<string, string>());
  return useMemo(() => {
    if (!textOf || wanted === '') return items;
    const words = wanted.split(' ');
    return items.filter((item) => {
      const text = textOf(item);
      const key = keys.get(text) ?? searchKey(text);
      keys.set(text, key);
      return words.every((word) => key.includes(word));
    });
  }, [items, wanted, textOf, keys]);
}
