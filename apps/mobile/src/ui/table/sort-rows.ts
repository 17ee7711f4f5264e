import { naturalKey } from '@ronde/rules';
import type { Column } from './types';

/** Works each row's key out once, which is what keeps 30,000 rows quick. */
export function sortRows<Item>(
  rows: readonly Item[],
  sortBy: Column<Item>['sortBy'],
  descending = false,
): readonly Item[] {
  if (!sortBy) return rows;
  const direction = descending ? -1 : 1;
  return rows
    .map((row) => {
      const value = sortBy(row);
      return { row, key: typeof value === 'string' ? naturalKey(value) : value };
    })
    .sort(({ key: a }, { key: b }) => {
      if (a === null || b === null) return Number(a === null) - Number(b === null);
      return (Number(a > b) - Number(a < b)) * direction;
    })
    .map(({ row }) => row);
}
