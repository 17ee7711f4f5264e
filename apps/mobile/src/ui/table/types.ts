import type { ReactNode } from 'react';
import type { Action } from '../button';
import type { RowContent } from '../list-row';

export interface Column<Item> {
  title: string;
  /** Text, or an element. */
  cell: (item: Item) => ReactNode;
  /** Makes the column sortable. Text sorts naturally, and null goes last. */
  sortBy?: (item: Item) => string | number | null;
  /** Its share of the spare width; 1 by default. */
  flex?: number;
  width?: number;
  align?: 'right';
  /** Heavier text, for the column that names the row. */
  strong?: boolean;
  /** Left out at a small desk, where it would squeeze the others. */
  wideOnly?: boolean;
}

export interface Sort {
  /** An index into the columns. */
  column: number;
  descending?: boolean;
}

export interface Selection {
  keys: ReadonlySet<string>;
  onChange: (keys: Set<string>) => void;
}

export interface TableShape<Item> {
  columns: readonly Column<Item>[];
  rowKey: (item: Item) => string;
  /** The same item as a list row. Its title also names the row for screen readers. */
  phoneRow: (item: Item) => RowContent;
  onOpen?: (item: Item) => void;
  actions?: (item: Item) => readonly Action[];
  selection?: Selection;
}
