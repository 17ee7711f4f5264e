import type { Db } from '../../db/database';
import type { AttemptRow, KnownDeviceRow } from '../../db/tables/accounts';

export type Attempt = Pick<AttemptRow, 'source' | 'target'>;

/** One statement, so that guesses made at once on several servers are all counted. */
export function countAttempt(db: Db, attempt: Attempt, forgottenAt: number): Promise<AttemptRow> {
  return db
    .insertInto('attempts')
    .values({ ...attempt, count: 1, forgottenAt })
    .onConflict((conflict) =>
      conflict
        .columns(['source', 'target'])
        .doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function countTargets(db: Db, source: string): Promise<number> {
  const { targets } = await db
    .selectFrom('attempts')
    .select((eb) => eb.fn.countAll<number>().as('targets'))
    .where('source', '=', source)
    .executeTakeFirstOrThrow();
  return targets;
}

export async function forgetAttempts(db: Db, attempt: Attempt): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where((eb) => eb.and(attempt))
    .execute();
}

export async function forgetOldAttempts(db: Db, now: number): Promise<void> {
  await db.deleteFrom('attempts').where('forgottenAt', '<=', now).execute();
}

export async function rememberDevice(db: Db, row: KnownDeviceRow): Promise<void> {
  await db
    .insertInto('knownDevices')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findKnownDevice(db: Db, id: string): Promise<KnownDeviceRow | undefined> {
  return db.selectFrom('knownDevices').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function forgetDevices(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('knownDevices').where('userId', '=', userId).execute();
}
