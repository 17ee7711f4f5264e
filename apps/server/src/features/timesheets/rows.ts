import {
  toInstant,
  type Hours,
  type Page,
  type ShiftHours,
  type TimesheetRow,
  type WorkQuery,
} from '@ronde/contract';
import {
  indexById,
  MINUTE,
  paidTimeOf,
  payRulesOn,
  sumHundredths,
  unique,
  type Pay,
  type PayRules,
  type WorkedHours,
} from '@ronde/rules';
import { mapValues } from 'es-toolkit';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import { found } from '../../problem';
import { rangeAround } from '../figures/service';
import { pageOfShifts } from '../shifts/service';
import { findNames } from '../users/service';
import { readPayRules } from './pay-rules';
import { findEndPressedAt, findHistory } from './queries';
import { readReviewedShifts, type ReviewedShift } from './reviewed-shifts';
import { versionOf } from './versions';

type Split = Pick<TimesheetRow, 'overtimeMinutes' | 'regularHours' | 'overtimeHours' | 'paidHours'>;

function toHours(hours: WorkedHours, rules: PayRules): Hours {
  const paidMs = paidTimeOf(hours, rules);
  return {
    startAt: toInstant(hours.startAt),
    endAt: toInstant(hours.endAt),
    state: hours.state,
    breaks: hours.breaks.map(({ startAt, endAt, minutes }) => ({
      startAt: toInstant(startAt),
      endAt: toInstant(endAt),
      minutes,
      paid: rules.paidBreakMinutes.includes(minutes),
    })),
    paidMinutes: paidMs === null ? null : paidMs / MINUTE,
  };
}

function splitOf({ paidMs, overtimeMs, regularHours, overtimeHours }: Pay): Split {
  const paidHours = sumHundredths([regularHours, overtimeHours], (hours) => hours);
  const split = { overtimeMinutes: overtimeMs / MINUTE, regularHours, overtimeHours, paidHours };
  return paidMs === null ? mapValues(split, () => null) : split;
}

export function toRow(shift: ReviewedShift): TimesheetRow {
  return {
    shiftId: shift.id,
    userId: shift.userId,
    workDate: shift.workDate,
    weekStart: shift.weekStart,
    breakMinutes: shift.breakMs / MINUTE,
    needsReview: shift.status === 'needs_review',
    doubts: shift.doubts,
    status: shift.status,
    corrected: shift.correction !== null,
    version: versionOf(shift),
    ...toHours(shift, shift.rules),
    ...splitOf(shift),
  };
}

/** In the order of `shifts`. */
async function rowsOf(db: Db, orgId: string, shifts: ShiftRow[]): Promise<TimesheetRow[]> {
  if (shifts.length === 0) return [];
  const reviewed = await readReviewedShifts(db, {
    orgId,
    userIds: unique(shifts.map(({ userId }) => userId)),
    ...rangeAround(shifts.map(({ workDate }) => workDate)),
  });
  const byId = indexById(reviewed);
  return shifts.flatMap(({ id }) => byId.get(id) ?? []).map(toRow);
}

export async function pageOfRows(
  db: Db,
  orgId: string,
  query: WorkQuery,
): Promise<Page<TimesheetRow>> {
  const { items, nextCursor } = await pageOfShifts(db, orgId, query);
  return { items: await rowsOf(db, orgId, items), nextCursor };
}

export async function readShiftHours(db: Db, shift: ShiftRow): Promise<ShiftHours> {
  const { id, orgId, userId } = shift;
  const [row] = await rowsOf(db, orgId, [shift]);
  const rules = payRulesOn(await readPayRules(db, orgId), shift.workDate);
  const history = await findHistory(db, id);
  const authorIds = history.flatMap(({ authorId }) => authorId ?? []);
  const names = await findNames(db, orgId, [userId, ...authorIds]);
  return {
    ...found(row),
    name: found(names.get(userId)),
    lastScanAt: toInstant(shift.lastScanAt),
    endPressedAt: toInstant(await findEndPressedAt(db, id)),
    paidBreakMinutes: [...rules.paidBreakMinutes],
    history: history.map((entry) => ({
      ...entry,
      at: toInstant(entry.at),
      authorName: entry.authorId && (names.get(entry.authorId) ?? null),
      before: entry.before && toHours(entry.before, rules),
      after: entry.after && toHours(entry.after, rules),
    })),
  };
}
