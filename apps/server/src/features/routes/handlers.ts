import { routeEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { createRoute, updateRoute } from './editing';
import { findTypicalTimes } from './typical-times';
import { getRoute, listRoutes } from './views';

export const routeHandlers = implement(routeEndpoints, {
  listRoutes: ({ db }, { caller, query }) => listRoutes(db, caller.orgId, query),
  getRoute: ({ db }, { caller, params }) => getRoute(db, caller.orgId, params.id),
  createRoute: (ctx, { caller, body }) => ctx.write((tx) => createRoute(tx, caller.orgId, body)),
  updateRoute: (ctx, { caller, params, body }) =>
    ctx.write((tx) => updateRoute(tx, caller.orgId, params.id, body)),

  findTypicalTimes: async ({ db, clock }, { caller, body }) => ({
    items: await findTypicalTimes(db, caller.orgId, body.roomIds, clock.now()),
    nextCursor: null,
  }),
});
