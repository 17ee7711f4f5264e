import type { ReviewDetail } from '@ronde/contract';
import { DOUBTS, groupBy, type ReviewKind } from '@ronde/rules';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import type { ReviewItemRow } from '../../db/tables/timesheets';
import { aboutShift } from './findings';
import { findItemsAbout, openItems, settleItems } from './queries';

export { flagRefusals, flagShifts } from './findings';

async function findOpenItems(
  db: Db,
  shiftIds: string[],
  kinds: readonly ReviewKind[],
): Promise<ReviewItemRow[]> {
  const items = await findItemsAbout(db, shiftIds);
  return items.filter(({ kind, settledAt }) => settledAt === null && kinds.includes(kind));
}

/** By shift, what puts its hours in doubt, most pressing first. */
export async function findDoubts(db: Db, shiftIds: string[]): Promise<Map<string, ReviewKind[]>> {
  const byShift = groupBy(await findOpenItems(db, shiftIds, DOUBTS), ({ subject }) => subject);
  return new Map(
    [...byShift].map(([shiftId, items]) => [
      shiftId,
      DOUBTS.filter((doubt) => items.some(({ kind }) => kind === doubt)),
    ]),
  );
}

export function raiseDoubt(
  { db, now }: Tx,
  shifts: Pick<ShiftRow, 'id' | 'orgId' | 'userId'>[],
  kind: 'dispute' | 'after_approval',
  detail: ReviewDetail = {},
): Promise<void> {
  return openItems(
    db,
    shifts.map((shift) => ({ ...aboutShift(shift), kind, detail, raisedAt: now })),
  );
}

/** Answers with whether any of them was open. */
export async function settleDoubts(
  tx: Tx,
  shiftId: string,
  kinds: readonly ReviewKind[],
  settledBy: string,
): Promise<boolean> {
  const ids = (await findOpenItems(tx.db, [shiftId], kinds)).map(({ id }) => id);
  await settleItems(tx, ids, settledBy);
  return ids.length > 0;
}
