import { storable, type Page, type PageQuery } from '@ronde/contract';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { Problem } from '../problem';

const KEY_TYPES = { text: storable, number: z.int() };
type KeyType = keyof typeof KEY_TYPES;

interface Order<DB, From extends keyof DB> {
  /** Selected under their own names, never null, and together unique. Numbers are `bigint`. */
  by: [column: StringReference<DB, From>, type: KeyType][];
  descending?: boolean;
}

export function decodeCursor(cursor: string, types: KeyType[]): unknown[] {
  try {
    const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
    return types.map((type, index) => KEY_TYPES[type].parse(keys[index]));
  } catch {
    throw new Problem('bad_cursor');
  }
}

/** Pages by the last row's keys, so rows added meanwhile cause neither a gap nor a repeat. */
export async function readPage<DB, From extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, From, Row>,
  { cursor, limit }: PageQuery,
  { by, descending }: NoInfer<Order<DB, From>>,
): Promise<Page<Row>> {
  const columns = by.map(([column]) => sql.ref(column));
  let page = query.limit(limit + 1);
  for (const column of columns) page = page.orderBy(column, descending ? 'desc' : 'asc');
  if (cursor) {
    const keys = decodeCursor(
      cursor,
      by.map(([, type]) => type),
    );
    page = page.where(
      sql`(${sql.join(columns)})`,
      descending ? '<' : '>',
      sql`(${sql.join(keys)})`,
    );
  }

  const rows = (await page.execute()) as Row[];
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const last = rows[limit - 1] as Record<string, unknown>;
  const lastKeys = by.map(([column]) => last[column.replace(/.*\./, '')]);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(lastKeys)).toString('base64url'),
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
