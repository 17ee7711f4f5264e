import { importEndpoints } from '@ronde/contract';
import { sendFile } from '../../files/send-file';
import { implement, sendJson } from '../../http/handlers';
import { countStagedRooms } from '../places/service';
import { importRooms, importRoutes, importStaff } from './saving';
import { importTasks } from './tasks';

export const importHandlers = implement(importEndpoints, {
  importRooms: async (ctx, { caller, body, reply }) =>
    sendJson(reply, await importRooms(ctx, caller, body)),
  importStaff: async (ctx, { caller, body, reply }) =>
    sendJson(reply, await importStaff(ctx, caller, body)),
  importRoutes: async (ctx, { caller, body, reply }) =>
    sendJson(reply, await importRoutes(ctx, caller, body)),

  inspectImport: ({ tasks }, { params, body }) =>
    tasks.run(importTasks.inspect, { ...params, ...body }),
  getImportProgress: async ({ db }, { caller }) => ({
    ready: await countStagedRooms(db, caller.orgId),
  }),

  async exportTable({ tasks }, { caller: { orgId, user }, params, query, reply }) {
    const request = { ...params, ...query, orgId, language: user.language };
    return sendFile(reply, await tasks.run(importTasks.export, request));
  },
});
