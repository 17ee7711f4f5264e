// Each approval holds the organisation's lock, so a change of pay rules comes wholly before or after it.
import type { BulkApproval, BulkOutcome } from '@ronde/contract';
import { DOUBTS } from '@ronde/rules';
import type { Caller, Context, Tx } from '../../context';
import type { ShiftRow } from '../../db/tables/figures';
import { Problem } from '../../problem';
import { findShiftsById } from '../figures/service';
import { findDoubts, settleDoubts } from '../review/service';
import { findNames } from '../users/service';
import { lockShift } from './access';
import { addHistory, findApproved, saveApprovals } from './queries';
import { readRows } from './rows';
import { versionOf, versionOfReady, workedHoursOf } from './versions';

async function approve(tx: Tx, { orgId, userId }: Caller, shifts: ShiftRow[]): Promise<void> {
  await saveApprovals(
    tx.db,
    shifts.map((shift) => ({
      orgId,
      shiftId: shift.id,
      workDate: shift.workDate,
      version: versionOf(shift),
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
  if (shift.state !== 'ended') throw new Problem('end_unknown');
  const doubts = await findDoubts(tx.db, [id]);
  if (doubts.get(id)?.includes('dispute')) throw new Problem('dispute_open');
  await settleDoubts(tx, id, DOUBTS, caller.userId);
  if (!(await findApproved(tx.db, [id])).has(id)) await approve(tx, caller, [shift]);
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
    const approved = await ctx.write(async (tx) => {
      await tx.lock('organisations', orgId);
      await tx.lock('users', userId);
      const rows = await readRows(tx.db, { orgId, userIds: [userId], from, to });
      if (versionOfReady(rows) !== version) return null;
      const ids = rows.filter(({ status }) => status === 'ready').map(({ shiftId }) => shiftId);
      await approve(tx, caller, await findShiftsById(tx.db, ids));
      return ids.length;
    });
    if (approved === null) outcome.changed.push(userId);
    else outcome.approved += approved;
  }
  return outcome;
}
