import { idsOf } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { AccountTokenRow, UserRow } from '../../db/tables/accounts';

export async function insertToken(db: Db, row: AccountTokenRow): Promise<void> {
  await db.insertInto('accountTokens').values(row).execute();
}

export function findTokenHolder(
  db: Db,
  { id, purpose }: Pick<AccountTokenRow, 'id' | 'purpose'>,
  now: number,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('accountTokens')
    .innerJoin('users', 'users.id', 'accountTokens.userId')
    .selectAll('users')
    .where('accountTokens.id', '=', id)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** The invitations and activation codes, those that last longest at the end. */
export function findOffers(db: Db, userIds: string[]): Promise<AccountTokenRow[]> {
  return db
    .selectFrom('accountTokens')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('purpose', '!=', 'reset')
    .orderBy('expiresAt')
    .execute();
}

export async function deleteTokens(
  db: Db,
  match: { userId: string; purpose?: AccountTokenRow['purpose'] },
): Promise<string[]> {
  const deleted = await db
    .deleteFrom('accountTokens')
    .where((eb) => eb.and(match))
    .returning('id')
    .execute();
  return idsOf(deleted);
}
