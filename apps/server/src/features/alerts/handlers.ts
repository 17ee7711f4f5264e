import { alertEndpoints } from '@ronde/contract';
import { seesWorkOf } from '../../access';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import type { AlertRow } from '../../db/tables/safety';
import { implement } from '../../http/handlers';
import { found, Problem } from '../../problem';
import { acknowledgeAlert, resolveAlert } from './moves';
import { findAlert, findRecipients, pageOfAlerts } from './queries';
import { raiseAlert, receiveAlert } from './raise';
import { readReadiness, readRecipients } from './reach';
import { describeAlert, describeAlerts } from './views';

async function readableAlert(db: Db, caller: Caller, id: string): Promise<AlertRow> {
  const alert = found(await findAlert(db, caller.orgId, id));
  if (seesWorkOf(caller, alert.userId)) return alert;
  const told = await findRecipients(db, id);
  if (!told.some(({ userId }) => userId === caller.userId)) throw new Problem('not_found');
  // A colleague was told so that they could help. What came of it may be medical.
  return { ...alert, note: '' };
}

export const alertHandlers = implement(alertEndpoints, {
  raiseAlert: async (ctx, { caller, body }) =>
    describeAlert(ctx.db, caller.organisation, await receiveAlert(ctx, caller, body)),

  async listAlerts({ db }, { caller, query }) {
    const { items, nextCursor } = await pageOfAlerts(db, caller.orgId, query);
    return { items: await describeAlerts(db, caller.organisation, items), nextCursor };
  },

  getAlert: async ({ db }, { caller, params }) =>
    describeAlert(db, caller.organisation, await readableAlert(db, caller, params.id)),

  listAlertRecipients: async ({ db }, { caller, params }) => ({
    items: await readRecipients(db, await readableAlert(db, caller, params.id)),
    nextCursor: null,
  }),

  async acknowledgeAlert(ctx, { caller, params }) {
    const alert = await ctx.write((tx) => acknowledgeAlert(tx, caller, params.id));
    return describeAlert(ctx.db, caller.organisation, alert);
  },

  async resolveAlert(ctx, { caller, params, body }) {
    const alert = await ctx.write((tx) => resolveAlert(tx, caller, params.id, body.note));
    return describeAlert(ctx.db, caller.organisation, alert);
  },

  async startDrill(ctx, { caller: { organisation, userId } }) {
    const drill = await ctx.write((tx) =>
      raiseAlert(ctx, tx, organisation, { userId, kind: 'sos', drill: true }),
    );
    return describeAlert(ctx.db, organisation, found(drill));
  },

  getAlertReadiness: (ctx, { caller }) => readReadiness(ctx, caller.organisation),
});
