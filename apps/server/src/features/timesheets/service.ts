import type { Tx } from '../../context';
import type { ShiftRow } from '../../db/tables/figures';
import { raiseDoubt } from '../review/service';
import { addHistory, findApproved, withdrawApprovals } from './queries';
import { versionOf } from './versions';

export { keepRulesOfApprovedWeeks, readPayRules } from './pay-rules';

/** Sends back for review each of these shifts that is no longer what was approved. */
export async function sendBackChanged(tx: Tx, shifts: ShiftRow[]): Promise<void> {
  const approved = await findApproved(
    tx.db,
    shifts.map(({ id }) => id),
  );
  const changed = shifts.filter(
    (shift) => approved.has(shift.id) && approved.get(shift.id) !== versionOf(shift),
  );
  if (changed.length === 0) return;
  await withdrawApprovals(
    tx.db,
    changed.map(({ id }) => id),
  );
  await addHistory(
    tx,
    changed.map(({ id, orgId }) => ({ orgId, shiftId: id, kind: 'sent_back' })),
  );
  await raiseDoubt(tx, changed, 'after_approval');
}
