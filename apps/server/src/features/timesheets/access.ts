import type { Caller, Tx } from '../../context';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import { found, Problem } from '../../problem';
import { findShiftsById, lockWithCrews } from '../figures/service';
import { visibleUserId } from '../shifts/service';
import { versionOf } from './versions';

export async function getShift(db: Db, caller: Caller, id: string): Promise<ShiftRow> {
  const shift = (await findShiftsById(db, [id])).find(
    ({ orgId, userId }) => orgId === caller.orgId && visibleUserId(caller, userId) === userId,
  );
  return found(shift);
}

/** Holds off uploads and other supervisors. With `seenVersion`, refuses a shift that has changed. */
export async function lockShift(
  tx: Tx,
  caller: Caller,
  id: string,
  seenVersion?: string,
): Promise<ShiftRow> {
  const { userId, startAt } = await getShift(tx.db, caller, id);
  await lockWithCrews(tx, caller.organisation, [{ userId, at: startAt }]);
  const shift = await getShift(tx.db, caller, id);
  if (seenVersion !== undefined && seenVersion !== versionOf(shift))
    throw new Problem('shift_changed');
  return shift;
}
