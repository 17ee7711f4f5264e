import type { HourTotals, TimesheetRow, TimesheetTotals } from '@ronde/contract';
import { addDays, groupBy, sumBy, sumHundredths } from '@ronde/rules';
import type { Db } from '../../db/database';
import { findPeople, type Person } from '../users/service';
import { countUnapproved, type Period } from './queries';
import { readRows } from './rows';
import { versionOfReady } from './versions';

/** How far before a period to look for shifts that a pay run may have missed. */
const LOOK_BACK_DAYS = 62;

export interface Timesheet {
  payee: Person;
  rows: TimesheetRow[];
  weeks: [weekStart: string, rows: TimesheetRow[]][];
}

/** One for each person who worked in the period, by name. */
export async function readTimesheets(db: Db, period: Period): Promise<Timesheet[]> {
  const byPerson = groupBy(await readRows(db, period), ({ userId }) => userId);
  return (await findPeople(db, period.orgId, [...byPerson.keys()])).map((payee) => {
    const rows = byPerson.get(payee.id) ?? [];
    return { payee, rows, weeks: [...groupBy(rows, ({ weekStart }) => weekStart)] };
  });
}

function totalsOf(rows: TimesheetRow[]): HourTotals {
  const shifts = { active: 0, needs_review: 0, ready: 0, approved: 0 };
  for (const { status } of rows) shifts[status] += 1;
  return {
    paidMinutes: sumBy(rows, (row) => row.paidMinutes ?? 0),
    overtimeMinutes: sumBy(rows, (row) => row.overtimeMinutes ?? 0),
    regularHours: sumHundredths(rows, (row) => row.regularHours),
    overtimeHours: sumHundredths(rows, (row) => row.overtimeHours),
    paidHours: sumHundredths(rows, (row) => row.paidHours),
    shifts,
    uncounted: rows.filter((row) => row.paidMinutes === null).length,
  };
}

export async function readTotals(db: Db, period: Period): Promise<TimesheetTotals> {
  const timesheets = await readTimesheets(db, period);
  const { count, from } = await countUnapproved(db, {
    ...period,
    from: addDays(period.from, -LOOK_BACK_DAYS),
    to: addDays(period.from, -1),
  });
  return {
    ...totalsOf(timesheets.flatMap(({ rows }) => rows)),
    people: timesheets.map(({ payee, rows, weeks }) => ({
      userId: payee.id,
      name: payee.displayName,
      employeeCode: payee.employeeCode,
      ...totalsOf(rows),
      weeks: weeks.map(([weekStart, ofWeek]) => ({ weekStart, ...totalsOf(ofWeek) })),
      version: versionOfReady(rows),
    })),
    leftBehind: from === null ? null : { count, from },
  };
}
