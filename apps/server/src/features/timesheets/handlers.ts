import { timesheetEndpoints, type DateRange, type ShiftHours } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import { visibleUserId } from '../../access';
import type { Caller, Context, Tx } from '../../context';
import { sendFile } from '../../files/send-file';
import { implement } from '../../http/handlers';
import { newId } from '../../ids';
import { zoneOf } from '../organisations/service';
import { getShift } from '../shifts/service';
import { approveShift, approveTimesheets } from './approvals';
import { addShift, answerDispute, correctHours, disputeHours } from './corrections';
import { findRulesFixedUntil } from './pay-rules';
import { findPastPayRules, hasMoreShiftsThan, type Period } from './queries';
import { pageOfRows, readShiftHours } from './rows';
import { timesheetTasks } from './tasks';
import { timesheetText } from './text';

/** Adding up more could delay an SOS, so it goes to another thread. */
const SHIFTS_ON_THIS_THREAD = 7000;

function periodOf(caller: Caller, { from, to, userId }: DateRange & { userId?: string }): Period {
  const visible = visibleUserId(caller, userId);
  return { orgId: caller.orgId, from, to, userIds: visible ? [visible] : undefined };
}

/** Makes a change to one shift, and answers with the shift as that leaves it. */
function onShift<Body>(change: (tx: Tx, caller: Caller, id: string, body: Body) => Promise<void>) {
  return (
    ctx: Context,
    { caller, params, body }: { caller: Caller; params: { id: string }; body: Body },
  ): Promise<ShiftHours> =>
    ctx.write(async (tx) => {
      await change(tx, caller, params.id, body);
      return readShiftHours(tx.db, await getShift(tx.db, caller, params.id));
    });
}

export const timesheetHandlers = implement(timesheetEndpoints, {
  async listTimesheets(ctx, { caller, query, reply }) {
    const { format, from, to } = query;
    if (!format) {
      const userId = visibleUserId(caller, query.userId);
      return pageOfRows(ctx.db, caller.orgId, { ...query, userId });
    }
    const { language } = caller.user;
    const zone = zoneOf(caller.organisation);
    const request = { ...periodOf(caller, query), format, language, zone };
    const bytes = await ctx.tasks.run(timesheetTasks.file, request);
    const name = `${timesheetText[language].fileName} ${from} ${to}`;
    return sendFile(reply, { name, format, bytes });
  },

  async getTimesheetTotals(ctx, { caller, query }) {
    const period = periodOf(caller, query);
    const long = await hasMoreShiftsThan(ctx.db, period, SHIFTS_ON_THIS_THREAD);
    return ctx.tasks.runIf(long, timesheetTasks.totals, period);
  },

  getShiftHours: async ({ db }, { caller, params }) =>
    readShiftHours(db, await getShift(db, caller, params.id)),

  approveTimesheets: (ctx, { caller, body }) => approveTimesheets(ctx, caller, body),
  addShift: (ctx, call) => onShift(addShift)(ctx, { ...call, params: { id: newId() } }),
  correctShift: onShift(correctHours),
  approveShift: onShift(approveShift),
  disputeShift: onShift(disputeHours),
  answerDispute: onShift(answerDispute),

  async getPayRuleDates({ db }, { caller }) {
    const fixedUntil = await findRulesFixedUntil(db, caller.orgId);
    return {
      changesApplyFrom: fixedUntil && addDays(fixedUntil, 1),
      past: await findPastPayRules(db, caller.orgId),
    };
  },
});
