import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import type { SessionRow } from '../../db/tables/accounts';

/** In the order of the ids. */
export async function findCallers(
  db: Db,
  sessionIds: readonly string[],
): Promise<(Caller | undefined)[]> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'expiresAt'])
    .select(['slug', 'name', 'timezone', 'settings', 'placesVersion'])
    .where('sessions.id', 'in', sessionIds)
    .execute();
  const callers = new Map<string, Caller>();
  for (const row of rows) {
    const { sessionId, expiresAt, slug, name, timezone, settings, placesVersion, ...user } = row;
    callers.set(sessionId, {
      userId: user.id,
      orgId: user.orgId,
      role: user.role,
      user,
      organisation: { id: user.orgId, slug, name, timezone, settings, placesVersion },
      session: { id: sessionId, expiresAt },
    });
  }
  return sessionIds.map((id) => callers.get(id));
}

export async function insertSession(db: Db, row: SessionRow): Promise<void> {
  await db.insertInto('sessions').values(row).execute();
}

export async function extendSession(db: Db, { id, expiresAt }: Caller['session']): Promise<void> {
  await db.updateTable('sessions').set({ expiresAt }).where('id', '=', id).execute();
}

export interface SessionMatch {
  userId: string;
  id?: string;
  except?: string;
}

export async function deleteSessions(
  db: Db,
  { except = '', ...match }: SessionMatch,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where((eb) => eb.and(match))
    .where('id', '!=', except)
    .execute();
}

/** Stores `value` unless the secret has one already, and returns whichever stands. */
export async function keepSecret(db: Db, name: string, value: string): Promise<string> {
  const secret = await db
    .insertInto('secrets')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return secret.value;
}
