// Each approval holds the organisation's lock, so a change of pay rules comes wholly before or after it.
import type { BulkApproval, BulkOutcome } from '@ronde/contract';
import { DOUBTS, mayApprove } from '@ronde/rules';
import type { Caller, Context, Tx } from '../../context';
import { Problem } from '../../problem';
import { findDoubts, settleDoubts } from '../review/service';
import { findNames } from '../users/service';
import { lockShift } from './lock-shift';
import { readPaidShifts, type PaidShift } from './paid-shifts';
import { addHistory, saveApprovals } from './queries';
import { readReviewedShifts } from './reviewed-shifts';
import { sealOf, versionOfAll, workedHoursOf } from './versions';

async function approve(tx: Tx, { orgId, userId }: Caller, shifts: PaidShift[]): Promise<void> {
  await saveApprovals(
    tx.db,
    shifts.map((shift) => ({
      orgId,
      shiftId: shift.id,
      workDate: shift.workDate,
      seal: sealOf(shift),
    })),
  );
  await addHistory(
    tx,
    shifts.map((shift) => ({
      orgId,
      shiftId: shift.id,
      kind: 'approved',
      authorId: userId,
      after: workedHoursOf(shift),
    })),
  );
}

export async function approveShift(
  tx: Tx,
  caller: Caller,
  id: string,
  { version }: { version: string },
): Promise<void> {
  await tx.lock('organisations', caller.orgId);
  const shift = await lockShift(tx, caller, id, version);
  if (!mayApprove(caller.user, shift.userId)) throw new Problem('own_hours');
  if (shift.state !== 'ended') throw new Problem('end_unknown');
  const doubts = await findDoubts(tx.db, [id]);
  if (doubts.get(id)?.includes('dispute')) throw new Problem('dispute_open');
  await settleDoubts(tx, id, DOUBTS, caller.userId);
  const { orgId, userId, workDate } = shift;
  const night = { orgId, userIds: [userId], from: workDate, to: workDate };
  const ofNight = await readPaidShifts(tx.db, night);
  const unapproved = ofNight.filter((paid) => paid.id === id && paid.seal === null);
  await approve(tx, caller, unapproved);
}

/** A transaction for each person, so that an SOS never waits behind a whole pay run. */
export async function approveTimesheets(
  ctx: Context,
  caller: Caller,
  { from, to, people }: BulkApproval,
): Promise<BulkOutcome> {
  const { orgId } = caller;
  const colleagues = await findNames(
    ctx.db,
    orgId,
    people.map(({ userId }) => userId),
  );
  if (people.some(({ userId }) => !colleagues.has(userId))) throw new Problem('not_found');

  const outcome: BulkOutcome = { approved: 0, changed: [] };
  for (const { userId, version } of people) {
    if (!mayApprove(caller.user, userId)) continue;
    const approved = await ctx.write(async (tx) => {
      await tx.lock('organisations', orgId);
      await tx.lock('users', userId);
      const shifts = await readReviewedShifts(tx.db, { orgId, userIds: [userId], from, to });
      const ready = shifts.filter(({ status }) => status === 'ready');
      if (versionOfAll(ready) !== version) return null;
      await approve(tx, caller, ready);
      return ready.length;
    });
    if (approved === null) outcome.changed.push(userId);
    else outcome.approved += approved;
  }
  return outcome;
}
