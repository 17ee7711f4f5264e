import { payDependsFrom, payRulesOn, payShifts, type Pay, type PayRules } from '@ronde/rules';
import type { Db } from '../../db/database';
import { readPayRules } from './pay-rules';
import { findShiftsOf, type Period, type SealedShift } from './queries';

export type PaidShift = SealedShift & Pay & { rules: PayRules };

/** A period's shifts with their pay, for which the rest of its first week is read as well. */
export async function readPaidShifts(db: Db, period: Period): Promise<PaidShift[]> {
  const history = await readPayRules(db, period.orgId);
  const shifts = await findShiftsOf(db, { ...period, from: payDependsFrom(history, period.from) });
  return payShifts(shifts, history)
    .filter(({ workDate }) => workDate >= period.from)
    .map((shift) => Object.assign(shift, { rules: payRulesOn(history, shift.workDate) }));
}
