// The patrol serves every organisation at once, so its searches are not scoped by one.
import type { Heartbeat } from '@ronde/contract';
import { idsOf } from '@ronde/rules';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import type { WatchRow } from '../../db/tables/safety';

export async function isActiveShiftOf(db: Db, userId: string, id: string): Promise<boolean> {
  const shift = await db
    .selectFrom('shifts')
    .select(['userId', 'state'])
    .where('id', '=', id)
    .executeTakeFirst();
  return shift?.userId === userId && shift.state === 'active';
}

export function saveHeartbeat(
  db: Db,
  heartbeat: Heartbeat,
  now: number,
): Promise<Pick<WatchRow, 'movedAt'>> {
  const { shiftId, motion, pending, battery } = heartbeat;
  const news = {
    contactAt: now,
    heartbeatAt: now,
    motion,
    battery: battery === undefined ? null : Math.round(battery),
    ...(motion === 'moving' && { movedAt: now }),
    ...(pending === 0 && { caughtUpAt: now }),
  };
  const motionSince = sql<number>`case when watches.motion = excluded.motion
    then watches."motionSince" else excluded."motionSince" end`;
  return db
    .insertInto('watches')
    .values({ shiftId, ...news, motionSince: now })
    .onConflict((conflict) => conflict.column('shiftId').doUpdateSet({ ...news, motionSince }))
    .returning('movedAt')
    .executeTakeFirstOrThrow();
}

/** For those of these people who are on shift. */
export async function noteContact(
  db: Db,
  orgId: string,
  userIds: string[],
  contactAt: number,
): Promise<void> {
  const active = db
    .selectFrom('shifts')
    .select((eb) => ['id', eb.cast(eb.val(contactAt), 'bigint').as('contactAt')])
    .where((eb) => eb.and({ state: 'active', orgId }))
    .where('userId', 'in', userIds);
  await db
    .insertInto('watches')
    .columns(['shiftId', 'contactAt'])
    .expression(active)
    .onConflict((conflict) => conflict.column('shiftId').doUpdateSet({ contactAt }))
    .execute();
}

export type SilentShift = ShiftRow & Pick<WatchRow, 'contactAt'>;

/** Active shifts with no contact after `since`, and no alert yet for that silence. */
export function findSilentShifts(db: Db, since: number, id?: string): Promise<SilentShift[]> {
  const contactAt = sql<number>`coalesce(watches."contactAt", 0)`;
  return db
    .selectFrom('shifts')
    .leftJoin('watches', 'watches.shiftId', 'shifts.id')
    .selectAll('shifts')
    .select('contactAt')
    .where((eb) => eb.and({ state: 'active', id }))
    .where('lastSyncAt', '<=', since)
    .where(contactAt, '<=', since)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('alerts')
            .select('alerts.id')
            .whereRef('alerts.shiftId', '=', 'shifts.id')
            .whereRef('silentSince', '>=', 'lastSyncAt')
            .where('silentSince', '>=', contactAt),
        ),
      ),
    )
    .execute();
}

export async function findNoSignalRooms(db: Db, roomIds: string[]): Promise<Set<string>> {
  const rooms = await db
    .selectFrom('rooms')
    .select('id')
    .where('id', 'in', roomIds)
    .where('noSignal', '=', true)
    .execute();
  return new Set(idsOf(rooms));
}
