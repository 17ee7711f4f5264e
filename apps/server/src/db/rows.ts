import type { InsertQueryBuilder, InsertResult, SelectQueryBuilder } from 'kysely';

/** Stops at the first row beyond `count`, where counting would read them all. */
export async function findsMoreThan<DB, From extends keyof DB, Row>(
  count: number,
  query: SelectQueryBuilder<DB, From, Row>,
): Promise<boolean> {
  return (await query.limit(1).offset(count).execute()).length > 0;
}

export function findsAny<DB, From extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, From, Row>,
): Promise<boolean> {
  return findsMoreThan(0, query);
}

/** False, with nothing written, when one of the row's unique keys is taken. */
export async function insertIfNew<DB, Into extends keyof DB>(
  insertion: InsertQueryBuilder<DB, Into, InsertResult>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await insertion
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}
