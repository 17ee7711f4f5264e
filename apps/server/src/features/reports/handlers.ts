import { reportEndpoints, type ReportQuery } from '@ronde/contract';
import { hasModule, visibleUserId } from '../../access';
import type { Caller, Context } from '../../context';
import { implement } from '../../http/handlers';
import { getShift } from '../shifts/service';
import { listMovements, listShiftShares, traceShift } from './movements';
import { spansMoreThan } from './queries';
import { traceRoom, traceStops } from './stops';
import { reportTasks } from './tasks';
import type { ReportRequest } from './totals';

/** About a month for 200 cleaners. Adding up more could delay an SOS, so it goes to another thread. */
const ROWS_ON_THIS_THREAD = 30_000;

function showsTime({ organisation }: Caller): boolean {
  return hasModule(organisation, 'time');
}

function requestOf<Query extends ReportQuery>(
  { clock }: Context,
  { caller, query }: { caller: Caller; query: Query },
): Query & ReportRequest {
  return {
    ...query,
    orgId: caller.orgId,
    userId: visibleUserId(caller, query.userId),
    now: clock.now(),
    targets: caller.organisation.settings.targets,
    showsTime: showsTime(caller),
  };
}

export const reportHandlers = implement(reportEndpoints, {
  async getReport(ctx, call) {
    const request = requestOf(ctx, call);
    const long = ctx.queriesBlock && (await spansMoreThan(ctx.db, request, ROWS_ON_THIS_THREAD));
    const [scores, time] = await Promise.all([
      ctx.tasks.runIf(long, reportTasks.scores, request),
      ctx.tasks.runIf(long, reportTasks.time, request),
    ]);
    return { ...scores, ...time };
  },

  listReportStops: (ctx, call) => traceStops(ctx.db, requestOf(ctx, call)),

  listReportShifts: (ctx, call) => listShiftShares(ctx.db, requestOf(ctx, call)),

  listMovements: (ctx, call) => listMovements(ctx.db, requestOf(ctx, call)),

  getShiftTrace: async ({ db }, { caller, params }) =>
    traceShift(db, await getShift(db, caller, params.id), showsTime(caller)),

  listRoomNights: (ctx, call) => traceRoom(ctx.db, requestOf(ctx, call), call.params.id),
});
