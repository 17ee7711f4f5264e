import { toInstant, type Shift } from '@ronde/contract';
import { seesWorkOf } from '../../access';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import { found } from '../../problem';
import { findShiftsById } from './queries';

export { datesOfPage, findShiftsById, isOnShift, pageOfShifts } from './queries';

export async function getShift(db: Db, caller: Caller, id: string): Promise<ShiftRow> {
  const shift = (await findShiftsById(db, [id])).find(
    ({ orgId, userId }) => orgId === caller.orgId && seesWorkOf(caller, userId),
  );
  return found(shift);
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
