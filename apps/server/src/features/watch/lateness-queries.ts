// The patrol serves every organisation at once, so its searches are not scoped by one.
import { toInstant } from '@ronde/contract';
import { addDays, AUTO_CLOSE_AFTER, DAY, HOUR, MINUTE } from '@ronde/rules';
import { sql, type NotNull } from 'kysely';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { ShiftRow } from '../../db/tables/figures';
import type { AssignmentRow } from '../../db/tables/planning';

/** A day, and the hour that a change of the clocks can add. */
const LONGEST_NIGHT = DAY + HOUR;

type AwaitedNight = Pick<AssignmentRow, 'id' | 'orgId' | 'userId'> & { plannedStartAt: number };

export function findAwaitedNights(db: Db, now: number): Promise<AwaitedNight[]> {
  return db
    .selectFrom('assignments')
    .select(['id', 'orgId', 'userId', 'plannedStartAt'])
    .where('closesAt', '>', now)
    .where('closesAt', '<=', now + LONGEST_NIGHT)
    .where('plannedStartAt', '<', now)
    .where('started', '=', false)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('alerts')
            .select('alerts.id')
            .whereRef('assignmentId', '=', 'assignments.id')
            .where('kind', '=', 'late_start'),
        ),
      ),
    )
    .$narrowType<{ plannedStartAt: NotNull }>()
    .execute();
}

export type CaughtUpShift = ShiftRow & { caughtUpAt: number };

const judgedUpTo = sql<number>`coalesce("judgedUpTo", 0)`;

/** Active shifts whose phone has caught up since they were last judged, longest waiting first. */
export function findShiftsToJudge(db: Db, limit: number): Promise<CaughtUpShift[]> {
  return db
    .selectFrom('shifts')
    .innerJoin('watches', 'watches.shiftId', 'shifts.id')
    .selectAll('shifts')
    .select('caughtUpAt')
    .where('state', '=', 'active')
    .where('caughtUpAt', '>', judgedUpTo)
    .orderBy(judgedUpTo)
    .limit(limit)
    .$narrowType<{ caughtUpAt: NotNull }>()
    .execute();
}

/** A second phone, or another program, may send a shift's scans just after its end. */
const SETTLED_AFTER = MINUTE;

/** Shifts ended before their night is over. No heartbeat follows, so the end stands for the last one. */
export function findShiftsLeftEarly(db: Db, now: number, limit: number): Promise<CaughtUpShift[]> {
  return (
    db
      .selectFrom('assignments')
      .innerJoin('shifts', (join) =>
        join
          .onRef('shifts.orgId', '=', 'assignments.orgId')
          .onRef('shifts.userId', '=', 'assignments.userId')
          .onRef('shifts.workDate', '=', 'assignments.date'),
      )
      .leftJoin('watches', 'watches.shiftId', 'shifts.id')
      .selectAll('shifts')
      .select('endAt as caughtUpAt')
      .where('closesAt', '>', now)
      .where('closesAt', '<=', now + LONGEST_NIGHT)
      // Asked for `ended`, SQLite would walk every past shift by that index.
      .where('state', 'not in', ['active', 'auto_closed'])
      .where('lastSyncAt', '<=', now - SETTLED_AFTER)
      .where('endAt', '>', judgedUpTo)
      .limit(limit)
      .$narrowType<{ caughtUpAt: NotNull }>()
      .execute()
  );
}

export function markJudged(db: Db, shifts: CaughtUpShift[]): Promise<void> {
  const rows = shifts.map(({ id, caughtUpAt }) => ({ shiftId: id, judgedUpTo: caughtUpAt }));
  return writeAll(rows, (part) =>
    db
      .insertInto('watches')
      .values(part)
      .onConflict((conflict) => conflict.column('shiftId').doUpdateSet(incoming('judgedUpTo'))),
  );
}

type Overstayer = Pick<UserRow, 'id' | 'language' | 'active'> & { shiftId: string };

/** People still on shift after their planned end, with no other route under way, not yet reminded. */
export function findOverstayers(db: Db, now: number): Promise<Overstayer[]> {
  // Without them, each person's every night would be read. They hold in any time zone.
  const today = toInstant(now).slice(0, 10);
  const [from, to] = [addDays(today, -3), addDays(today, 1)];
  return db
    .selectFrom('assignments')
    .innerJoin('shifts', (join) =>
      join
        .onRef('shifts.orgId', '=', 'assignments.orgId')
        .onRef('shifts.userId', '=', 'assignments.userId')
        .onRef('shifts.startAt', '<', 'assignments.plannedEndAt'),
    )
    .innerJoin('users', 'users.id', 'shifts.userId')
    .leftJoin('watches', 'watches.shiftId', 'shifts.id')
    .select(['users.id', 'language', 'active', 'shifts.id as shiftId'])
    .where('closesAt', '<=', now)
    .where('closesAt', '>', now - AUTO_CLOSE_AFTER)
    .where('shifts.startAt', '>', now - 2 * AUTO_CLOSE_AFTER)
    .where('shifts.endAt', 'is', null)
    .where('remindedAt', 'is', null)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('assignments as other')
            .select('other.id')
            .whereRef('other.orgId', '=', 'shifts.orgId')
            .whereRef('other.userId', '=', 'shifts.userId')
            .where((other) => other.between('other.date', from, to))
            .where('other.plannedStartAt', '<=', now)
            .where('other.closesAt', '>', now),
        ),
      ),
    )
    .execute();
}

/** False when they had been reminded already. */
export async function markReminded(db: Db, shiftId: string, remindedAt: number): Promise<boolean> {
  const marked = await db
    .insertInto('watches')
    .values({ shiftId, remindedAt })
    .onConflict((conflict) =>
      conflict
        .column('shiftId')
        .doUpdateSet({ remindedAt })
        .where('watches.remindedAt', 'is', null),
    )
    .returning('shiftId')
    .executeTakeFirst();
  return marked !== undefined;
}
