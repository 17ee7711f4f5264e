import type { DateRange, Page, WorkQuery } from '@ronde/contract';
import { addDays, DAY, daysBetween, WORK_DATE_REACH } from '@ronde/rules';
import { clamp } from 'es-toolkit';
import { writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { decodeCursor, readPage } from '../../db/page';
import { findsAny } from '../../db/rows';
import type { ShiftEventRow } from '../../db/tables/facts';
import type { ShiftRow } from '../../db/tables/figures';

/** Phones choose these ids, so a clash may be with anyone's shift: check whose each one is. */
export function findShiftsById(db: Db, ids: string[]): Promise<ShiftRow[]> {
  return db.selectFrom('shifts').selectAll().where('id', 'in', ids).execute();
}

export function findEventsById(db: Db, ids: string[]): Promise<ShiftEventRow[]> {
  return db.selectFrom('shiftEvents').selectAll().where('id', 'in', ids).execute();
}

export function insertEvents(db: Db, events: ShiftEventRow[]): Promise<void> {
  return writeAll(events, (part) => db.insertInto('shiftEvents').values(part));
}

export function isOnShift(db: Db, person: { orgId: string; userId: string }): Promise<boolean> {
  return findsAny(
    db
      .selectFrom('shifts')
      .select('userId')
      .where((eb) => eb.and({ state: 'active', ...person })),
  );
}

/** Two shifts whose work dates are further apart than this have no moment in common. */
const OVERLAP_DAYS = 2 * WORK_DATE_REACH + 3;

/**
 * The work dates that a page of shifts or scans, oldest first, can come from. Only those need
 * sorting, so a year's first page costs what a week's does.
 */
export async function datesOfPage(db: Db, orgId: string, query: WorkQuery): Promise<DateRange> {
  const [after = 0] = query.cursor ? (decodeCursor(query.cursor, ['number']) as number[]) : [];
  const daysIn = Math.floor((after - Date.parse(query.from)) / DAY) - OVERLAP_DAYS;
  const from = addDays(query.from, clamp(daysIn, 0, daysBetween(query.from, query.to)));
  const full = await db
    .selectFrom('shifts')
    .select('workDate')
    .where((eb) => eb.and({ orgId, userId: query.userId }))
    .where((eb) => eb.between('workDate', from, query.to))
    .where('lastScanAt', '>', after + 2 * DAY)
    .orderBy('workDate')
    .limit(1)
    .offset(query.limit)
    .executeTakeFirst();
  const to = addDays(full?.workDate ?? query.to, OVERLAP_DAYS);
  return { from, to: to < query.to ? to : query.to };
}

export async function pageOfShifts(
  db: Db,
  orgId: string,
  query: WorkQuery,
): Promise<Page<ShiftRow>> {
  const { from, to } = await datesOfPage(db, orgId, query);
  const shifts = db
    .selectFrom('shifts')
    .selectAll()
    .where((eb) => eb.and({ orgId, userId: query.userId }))
    .where((eb) => eb.between('workDate', from, to));
  return readPage(shifts, query, {
    by: [
      ['startAt', 'number'],
      ['id', 'text'],
    ],
  });
}
