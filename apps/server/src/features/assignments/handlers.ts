import { assignmentEndpoints, type Assignment } from '@ronde/contract';
import { localDate } from '@ronde/rules';
import { visibleUserId } from '../../access';
import type { Caller, Context } from '../../context';
import { implement } from '../../http/handlers';
import { found } from '../../problem';
import { zoneOf } from '../organisations/service';
import { createAssignment, deleteAssignment, updateAssignment } from './editing';
import { findNights, pageOfNights, type NightKey } from './queries';
import { viewAssignment, viewSummaries } from './views';

function view({ db, clock }: Context, caller: Caller, night?: NightKey): Promise<Assignment> {
  return viewAssignment(db, caller, found(night), clock.now());
}

export const assignmentHandlers = implement(assignmentEndpoints, {
  async listAssignments({ db, clock }, { caller, query }) {
    const now = clock.now();
    const date = query.date ?? localDate(zoneOf(caller.organisation), now);
    const userId = visibleUserId(caller, query.userId);
    const page = await pageOfNights(db, caller.orgId, { ...query, date, userId });
    return { ...page, items: await viewSummaries(db, page.items, now) };
  },

  async getAssignment(ctx, { caller, params }) {
    const filter = { id: params.id, userId: visibleUserId(caller) };
    const [night] = await findNights(ctx.db, caller.orgId, filter);
    return view(ctx, caller, night);
  },

  createAssignment: async (ctx, { caller, body }) =>
    view(ctx, caller, await ctx.write((tx) => createAssignment(tx, caller.orgId, body))),

  updateAssignment: async (ctx, { caller, params, body }) =>
    view(ctx, caller, await ctx.write((tx) => updateAssignment(tx, caller.orgId, params.id, body))),

  deleteAssignment: (ctx, { caller, params }) =>
    ctx.write((tx) => deleteAssignment(tx, caller.orgId, params.id)),
});
