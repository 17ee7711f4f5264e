import type { Caller, Tx } from '../../context';
import type { ShiftRow } from '../../db/tables/figures';
import { Problem } from '../../problem';
import { lockWithCrews } from '../figures/service';
import { getShift } from '../shifts/service';
import { versionOf } from './versions';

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
