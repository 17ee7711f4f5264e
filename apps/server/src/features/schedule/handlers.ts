import { scheduleEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { readSchedule } from './grid';
import { createPattern, deletePattern, updatePattern } from './patterns';
import { pageOfPatterns } from './queries';

export const scheduleHandlers = implement(scheduleEndpoints, {
  getSchedule: async ({ db, clock }, { caller, query }) => ({
    routes: await readSchedule(db, caller.organisation, query, clock.now()),
  }),

  listPatterns: ({ db }, { caller, query }) => pageOfPatterns(db, caller.orgId, query),
  createPattern: (ctx, { caller, body }) =>
    ctx.write((tx) => createPattern(tx, caller.orgId, body)),
  updatePattern: (ctx, { caller, params, body }) =>
    ctx.write((tx) => updatePattern(tx, caller.orgId, params.id, body)),
  deletePattern: (ctx, { caller, params }) =>
    ctx.write((tx) => deletePattern(tx, caller.orgId, params.id)),
});
