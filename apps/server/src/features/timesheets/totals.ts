import type { HourTotals, TimesheetTotals } from '@ronde/contract';
import { addDays, groupBy, MINUTE, sumBy, sumHundredths } from '@ronde/rules';
import type { Db } from '../../db/database';
import { together } from '../../db/together';
import { findPeople, type Person } from '../users/service';
import { countUnapproved, type Period } from './queries';
import { readReviewedShifts, type ReviewedShift } from './reviewed-shifts';
import { versionOfAll } from './versions';

/** How far before a period to look for shifts that a pay run may have missed. */
const LOOK_BACK_DAYS = 62;

/** One for each person who worked in the period, by name. */
export async function readTimesheets(
  db: Db,
  period: Period,
): Promise<{ payee: Person; shifts: ReviewedShift[] }[]> {
  const byPerson = groupBy(await readReviewedShifts(db, period), ({ userId }) => userId);
  const people = await findPeople(db, period.orgId, [...byPerson.keys()]);
  return people.map((payee) => ({ payee, shifts: byPerson.get(payee.id) ?? [] }));
}

export function byWeek<T extends { weekStart: string }>(shifts: T[]): [string, T[]][] {
  return [...groupBy(shifts, ({ weekStart }) => weekStart)];
}

function totalsOf(shifts: ReviewedShift[]): HourTotals {
  const counts = { active: 0, needs_review: 0, ready: 0, approved: 0 };
  for (const { status } of shifts) counts[status] += 1;
  return {
    paidMinutes: sumBy(shifts, ({ paidMs }) => (paidMs ?? 0) / MINUTE),
    overtimeMinutes: sumBy(shifts, ({ overtimeMs }) => overtimeMs / MINUTE),
    regularHours: sumHundredths(shifts, (shift) => shift.regularHours),
    overtimeHours: sumHundredths(shifts, (shift) => shift.overtimeHours),
    paidHours: sumHundredths(shifts, (shift) => shift.regularHours + shift.overtimeHours),
    shifts: counts,
    uncounted: shifts.filter(({ paidMs }) => paidMs === null).length,
  };
}

export async function readTotals(db: Db, period: Period): Promise<TimesheetTotals> {
  const earlier = { from: addDays(period.from, -LOOK_BACK_DAYS), to: addDays(period.from, -1) };
  const [timesheets, { count, from }] = await together([
    readTimesheets(db, period),
    countUnapproved(db, { ...period, ...earlier }),
  ]);
  return {
    ...totalsOf(timesheets.flatMap(({ shifts }) => shifts)),
    people: timesheets.map(({ payee, shifts }) => ({
      userId: payee.id,
      name: payee.displayName,
      employeeCode: payee.employeeCode,
      ...totalsOf(shifts),
      weeks: byWeek(shifts).map(([weekStart, ofWeek]) => ({ weekStart, ...totalsOf(ofWeek) })),
      version: versionOfAll(shifts.filter(({ status }) => status === 'ready')),
    })),
    leftBehind: from === null ? null : { count, from },
  };
}
