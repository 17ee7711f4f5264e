// The list, the totals, a shift's detail and the files all come from here, so they agree.
import type { TimesheetStatus } from '@ronde/contract';
import type { ReviewKind } from '@ronde/rules';
import type { Db } from '../../db/database';
import { findDoubts } from '../review/service';
import { readPaidShifts, type PaidShift } from './paid-shifts';
import { findIdsInReview, type Period } from './queries';

export type ReviewedShift = PaidShift & { doubts: ReviewKind[]; status: TimesheetStatus };

function statusOf({ state, seal }: PaidShift, doubts: ReviewKind[]): TimesheetStatus {
  if (doubts.length > 0 || state === 'auto_closed') return 'needs_review';
  if (state === 'active') return 'active';
  return seal === null ? 'ready' : 'approved';
}

/** Person by person, oldest first. */
export async function readReviewedShifts(db: Db, period: Period): Promise<ReviewedShift[]> {
  const shifts = await readPaidShifts(db, period);
  const doubtsById = await findDoubts(db, await findIdsInReview(db, period));
  return shifts.map((shift) => {
    const doubts = doubtsById.get(shift.id) ?? [];
    return Object.assign(shift, { doubts, status: statusOf(shift, doubts) });
  });
}
