import { idsOf } from '@ronde/rules';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { findsAny } from '../../db/rows';
import type { UserRow } from '../../db/tables/accounts';
import type { DeviceRow, EventRow } from '../../db/tables/notifications';
import { found } from '../../problem';

const BATCH_SIZE = 1000;

/**
 * The counter's row stays locked until the transaction ends, so a user's events commit in the order
 * of their positions and a reader misses none. It never lags the clock, so after a restore new
 * events still come after every cursor that was handed out before it.
 */
export async function appendEvents(db: Db, events: Omit<EventRow, 'position'>[]): Promise<void> {
  const counters = await db
    .insertInto('eventCounters')
    .values(events.map(({ userId, sentAt }) => ({ userId, position: sentAt })))
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((eb) => ({
        position: eb
          .case()
          .when('eventCounters.position', '<', eb.ref('excluded.position'))
          .then(eb.ref('excluded.position'))
          .else(eb('eventCounters.position', '+', eb.lit(1)))
          .end(),
      })),
    )
    .returningAll()
    .execute();
  const positions = new Map(counters.map(({ userId, position }) => [userId, position]));
  const rows = events.map((event) => ({
    position: found(positions.get(event.userId)),
    ...event,
    subject: json(event.subject),
  }));
  await db.insertInto('events').values(rows).execute();
}

export async function findLatestPosition(db: Db, userId: string): Promise<number> {
  const counter = await db
    .selectFrom('eventCounters')
    .select('position')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return counter?.position ?? 0;
}

export function findEventsAfter(db: Db, userId: string, position: number): Promise<EventRow[]> {
  return db
    .selectFrom('events')
    .selectAll()
    .where('userId', '=', userId)
    .where('position', '>', position)
    .orderBy('position')
    .limit(BATCH_SIZE)
    .execute();
}

/** Takes the token over from whoever used the phone before. */
export async function saveDevice(db: Db, { token, ...owner }: DeviceRow): Promise<void> {
  await db
    .insertInto('devices')
    .values({ token, ...owner })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
    .execute();
}

export async function deleteDevice(
  db: Db,
  match: { sessionId: string } | { token: string; registeredAt: number },
): Promise<void> {
  await db
    .deleteFrom('devices')
    .where((eb) => eb.and(match))
    .execute();
}

export async function deleteDevicesOf(db: Db, userId: string): Promise<void> {
  const sessions = db.selectFrom('sessions').select('id').where('userId', '=', userId);
  await db.deleteFrom('devices').where('sessionId', 'in', sessions).execute();
}

/** Those whose session still stands. */
export function findDevices(
  db: Db,
  userIds: string[],
  now: number,
): Promise<(DeviceRow & { userId: string })[]> {
  return db
    .selectFrom('sessions')
    .innerJoin('devices', 'devices.sessionId', 'sessions.id')
    .selectAll('devices')
    .select('sessions.userId')
    .where('sessions.userId', 'in', userIds)
    .where('sessions.expiresAt', '>', now)
    .execute();
}

type DeviceOwner = Pick<UserRow, 'id' | 'role' | 'language' | 'active'> & { expiresAt: number };

export function findDeviceOwner(db: Db, sessionId: string): Promise<DeviceOwner | undefined> {
  return db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'role', 'language', 'active', 'expiresAt'])
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
}

export async function findReachableByPush(
  db: Db,
  people: { id: string }[],
  now: number,
): Promise<Set<string>> {
  return new Set((await findDevices(db, idsOf(people), now)).map(({ userId }) => userId));
}

export function sessionExists(db: Db, id: string): Promise<boolean> {
  return findsAny(db.selectFrom('sessions').select('id').where('id', '=', id));
}
