// The patrol serves every organisation at once, so its searches are not scoped by one.
import { DAY, HOUR, MINUTE } from '@ronde/rules';
import { sql, type NotNull } from 'kysely';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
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
