import type { Db } from '../../db/database';
import type { AccountTokenRow, UserRow } from '../../db/tables/accounts';

export async function insertToken(db: Db, row: AccountTokenRow): Promise<void> {
  await db.insertInto('accountTokens').values(row).execute();
}

/** Deleting is what spends a token, so of two requests only one gets its user. */
export async function spendToken(
  db: Db,
  token: Pick<AccountTokenRow, 'id' | 'purpose'>,
  now: number,
): Promise<UserRow | undefined> {
  const spent = await db
    .deleteFrom('accountTokens')
    .where((eb) => eb.and(token))
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst();
  return (
    spent && db.selectFrom('users').selectAll().where('id', '=', spent.userId).executeTakeFirst()
  );
}
