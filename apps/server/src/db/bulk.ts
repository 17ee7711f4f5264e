import { chunk } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

// Keeps a statement under both databases' limits on parameters.
const ROWS_PER_STATEMENT = 500;

/** Writes any number of rows, none included, in few statements. */
export async function writeAll<Row>(
  rows: readonly Row[],
  statementFor: (rows: Row[]) => { execute(): Promise<unknown> },
): Promise<void> {
  for (const part of chunk(rows, ROWS_PER_STATEMENT)) await statementFor(part).execute();
}

/** For `doUpdateSet`: these columns take the values of the row that was being inserted. */
export function incoming<Column extends string>(
  ...columns: Column[]
): Record<Column, RawBuilder<never>> {
  const pairs = columns.map((column) => [column, sql.ref(`excluded.${column}`)]);
  return Object.fromEntries(pairs) as Record<Column, RawBuilder<never>>;
}
