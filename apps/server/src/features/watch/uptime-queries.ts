import type { Uptime } from '@ronde/rules';
import type { Db } from '../../db/database';

/** Oldest first. */
export function findUptimes(db: Db): Promise<Uptime[]> {
  return db.selectFrom('uptimes').selectAll().orderBy('startAt').execute();
}

export async function saveUptime(db: Db, { startAt, endAt }: Uptime): Promise<void> {
  await db
    .insertInto('uptimes')
    .values({ startAt, endAt })
    .onConflict((conflict) => conflict.column('startAt').doUpdateSet({ endAt }))
    .execute();
}

export async function keepUptimes(db: Db, from: number, to: number): Promise<void> {
  await db
    .deleteFrom('uptimes')
    .where((eb) => eb('endAt', '<', from).or('startAt', '>', to))
    .execute();
}
