import { toInstant, type Shift } from '@ronde/contract';
import { hasRole } from '@ronde/rules';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import { findActiveShifts } from './queries';

export { findActiveShifts };
export { datesOfPage, pageOfShifts } from './queries';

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
