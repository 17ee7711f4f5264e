import { AUTO_CLOSE_AFTER } from '@ronde/rules';
import type { Tx } from '../../context';
import type { ShiftRow } from '../../db/tables/figures';
import { onJob, type JobKind } from '../../jobs/job';
import { schedule } from '../../jobs/schedule';
import { refreshShifts } from '../figures/service';
import { getOrganisation } from '../organisations/service';
import { findShiftsById } from './queries';

const autoClose: JobKind<{ shiftId: string }> = { name: 'auto-close' };

export async function scheduleAutoClose(tx: Tx, { id, startAt }: ShiftRow): Promise<void> {
  const dueAt = startAt + AUTO_CLOSE_AFTER;
  // An older shift is closed by the upload that brings it.
  if (dueAt > tx.now) await schedule(tx, autoClose, { shiftId: id }, { dueAt, key: id });
}

export const shiftJobs = [
  onJob(autoClose, async (ctx, { shiftId }) => {
    const [shift] = await findShiftsById(ctx.db, [shiftId]);
    if (shift?.state !== 'active') return;
    const organisation = await getOrganisation(ctx.db, shift.orgId);
    const scope = { userIds: [shift.userId], dates: [shift.workDate] };
    await ctx.write((tx) => refreshShifts(tx, organisation, scope));
  }),
];
