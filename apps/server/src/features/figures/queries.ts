import type { DateRange } from '@ronde/contract';
import type { ScanFact, ShiftEventFact, SkipFact } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { ScanRow, ShiftEventRow, SkipRow } from '../../db/tables/facts';
import type { ShiftRow } from '../../db/tables/figures';
import type { AssignmentRow, ReplacementRow } from '../../db/tables/planning';

/** These people's work on these work dates. */
export interface Scope {
  userIds: readonly string[];
  dates: readonly string[];
}

export type StoredEvent = Pick<ShiftEventRow, keyof ShiftEventFact | 'reportedAt' | 'syncedAt'>;
export type StoredScan = Pick<
  ScanRow,
  keyof ScanFact | 'reportedAt' | 'syncedAt' | 'buildingId' | 'floor'
>;
export type StoredSkip = Pick<SkipRow, keyof SkipFact | 'reportedAt'>;

const FACT = ['id', 'shiftId', 'at', 'reportedAt', 'clockSkew', 'syncedAt'] as const;
const WINDOW = ['id', 'userId', 'date', 'plannedStartAt', 'plannedEndAt', 'closesAt'] as const;

// Facts are read by the ids of shifts that were found within the organisation.
export function findEvents(db: Db, shiftIds: string[]): Promise<StoredEvent[]> {
  return db
    .selectFrom('shiftEvents')
    .select([...FACT, 'kind', 'minutes'])
    .where('shiftId', 'in', shiftIds)
    .execute();
}

export function findScans(db: Db, shiftIds: string[]): Promise<StoredScan[]> {
  return db
    .selectFrom('scans')
    .select([...FACT, 'kind', 'roomId', 'stickerId', 'followUpOf', 'inService'])
    .select(['buildingId', 'floor'])
    .where('shiftId', 'in', shiftIds)
    .execute();
}

export function findSkips(db: Db, shiftIds: string[]): Promise<StoredSkip[]> {
  return db
    .selectFrom('skips')
    .select([...FACT, 'roomId', 'reason', 'note'])
    .where('shiftId', 'in', shiftIds)
    .execute();
}

export function findShifts(db: Db, orgId: string, { userIds, dates }: Scope): Promise<ShiftRow[]> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('userId', 'in', userIds)
    .where('workDate', 'in', dates)
    .execute();
}

export function findShiftsBegun(
  db: Db,
  orgId: string,
  { userIds, from, until }: { userIds: readonly string[]; from: number; until: number },
): Promise<ShiftRow[]> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('userId', 'in', userIds)
    .where((eb) => eb.between('startAt', from, until))
    .execute();
}

export function findAssignments(
  db: Db,
  orgId: string,
  { userIds, dates }: Scope,
): Promise<AssignmentRow[]> {
  return db
    .selectFrom('assignments')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('userId', 'in', userIds)
    .where('date', 'in', dates)
    .execute();
}

export function findWindows(
  db: Db,
  orgId: string,
  userIds: readonly string[],
  { from, to }: DateRange,
): Promise<Pick<AssignmentRow, (typeof WINDOW)[number]>[]> {
  return db
    .selectFrom('assignments')
    .select(WINDOW)
    .where('orgId', '=', orgId)
    .where('userId', 'in', userIds)
    .where((eb) => eb.between('date', from, to))
    .execute();
}

/** Undone ones included. */
export function findReplacements(
  db: Db,
  orgId: string,
  { from, to }: DateRange,
): Promise<ReplacementRow[]> {
  return db
    .selectFrom('replacements')
    .selectAll()
    .where('orgId', '=', orgId)
    .where((eb) => eb.between('date', from, to))
    .execute();
}

/** Each person and date that has a shift or an assignment, by date. */
export function findWorkedDates(
  db: Db,
  orgId: string,
): Promise<{ userId: string; date: string }[]> {
  return db
    .selectFrom('assignments')
    .select(['userId', 'date'])
    .where('orgId', '=', orgId)
    .union(
      db.selectFrom('shifts').select(['userId', 'workDate as date']).where('orgId', '=', orgId),
    )
    .orderBy('date')
    .execute();
}
