import { toInstant, type ProblemCode, type Shift } from '@ronde/contract';
import { hasRole, isWithinShift } from '@ronde/rules';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import { findShiftsById } from '../figures/service';
import { findActiveShifts } from './queries';

export { findActiveShifts };

export async function isOnShift(
  db: Db,
  person: { orgId: string; userId: string },
): Promise<boolean> {
  return (await findActiveShifts(db, person)).length > 0;
}

/** Whose work a list shows: an employee's own, or whoever a supervisor asks for, if anyone. */
export function visibleUserId(caller: Caller, asked?: string): string | undefined {
  return hasRole(caller.role, 'supervisor') ? asked : caller.userId;
}

/** By id, those of the shifts named that are this person's. */
export async function findOwnShifts(
  db: Db,
  userId: string,
  facts: { shiftId: string }[],
): Promise<Map<string, ShiftRow>> {
  const shifts = await findShiftsById(db, [...new Set(facts.map(({ shiftId }) => shiftId))]);
  const own = shifts.filter((shift) => shift.userId === userId);
  return new Map(own.map((shift) => [shift.id, shift]));
}

/** Why something timed `at` can't be part of this shift, or null if it can. */
export function whyNotIn(shift: ShiftRow | undefined, at: number): ProblemCode | null {
  if (!shift) return 'shift_not_found';
  return isWithinShift(shift, at) ? null : 'outside_shift';
}

export function toShift(row: ShiftRow): Shift {
  const { id, userId, workDate, state, lastRoomId, flags } = row;
  return {
    id,
    userId,
    workDate,
    startAt: toInstant(row.startAt),
    endAt: toInstant(row.endAt),
    state,
    lastRoomId,
    lastScanAt: toInstant(row.lastScanAt),
    flags,
  };
}
