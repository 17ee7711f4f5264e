import { routeEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { createRoute, updateRoute } from './editing';
import { findTypicalTimes } from './typical-times';
import { getRoute, listRoutes } from './views';

export const routeHandlers = implement(routeEndpoints, {
  listRoutes: ({ db }, { caller, query }) => listRoutes(db, caller.orgId, query),
  getRoute: ({ db }, { caller, params }) => getRoute(db, caller.orgId, params.id),
  createRoute: (ctx, { caller: { orgId }, body }) =>
    ctx.write(async (tx) => getRoute(tx.db, orgId, await createRoute(tx, orgId, body))),
  updateRoute: (ctx, { caller: { orgId }, params: { id }, body }) =>
    ctx.write(async (tx) => {
      await updateRoute(tx, orgId, id, body);
      return getRoute(tx.db, orgId, id);
    }),

  findTypicalTimes: async ({ db, clock }, { caller, body }) => ({
    items: await findTypicalTimes(db, caller.orgId, body.roomIds, clock.now()),
    nextCursor: null,
  }),
});
