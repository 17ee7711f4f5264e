import { addDays, idsOf } from '@ronde/rules';
import type { Tx } from '../../context';
import { raiseDoubt } from '../review/service';
import { readPaidShifts } from './paid-shifts';
import { addHistory, findApprovals, withdrawApprovals, type Period } from './queries';
import { sealOf } from './versions';

export { keepRulesOfApprovedWeeks, readPayRules } from './pay-rules';

/**
 * After a change on these dates, sends back for review each shift that is no longer what was
 * approved. That can be one later in the week, whose overtime has moved.
 */
export async function sendBackChanged(tx: Tx, touched: Period): Promise<void> {
  const period = { ...touched, to: addDays(touched.to, 6) };
  const seals = await findApprovals(tx.db, period);
  if (seals.size === 0) return;
  const changed = (await readPaidShifts(tx.db, period))
    .filter((shift) => seals.has(shift.id) && seals.get(shift.id) !== sealOf(shift))
    .map(({ id, userId }) => ({ id, userId, orgId: period.orgId }));
  await withdrawApprovals(tx.db, idsOf(changed));
  await addHistory(
    tx,
    changed.map(({ id, orgId }) => ({ orgId, shiftId: id, kind: 'sent_back' })),
  );
  await raiseDoubt(tx, changed, 'after_approval');
}
