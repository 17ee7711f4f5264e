import { placeEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { createBuilding, deleteBuilding, updateBuilding } from './buildings';
import { getBuilding, listCoverage } from './coverage';
import { pageOfBuildings } from './queries';
import { deleteRooms, setRollout } from './rollout';
import { createRoom, deleteRoom, getRoom, listRooms, updateRoom } from './rooms';
import { createSticker, deleteSticker, updateSticker } from './stickers';

export const placeHandlers = implement(placeEndpoints, {
  listBuildings: ({ db }, { caller, query }) => pageOfBuildings(db, caller.orgId, query),
  listCoverage: ({ db }, { caller, query }) => listCoverage(db, caller.orgId, query),
  getBuilding: ({ db }, { caller, params }) => getBuilding(db, caller.orgId, params.id),
  createBuilding: (ctx, { caller, body }) =>
    ctx.write((tx) => createBuilding(tx, caller.orgId, body)),
  updateBuilding: (ctx, { caller, params, body }) =>
    ctx.write((tx) => updateBuilding(tx, caller.orgId, params.id, body)),
  deleteBuilding: (ctx, { caller, params }) =>
    ctx.write((tx) => deleteBuilding(tx, caller.orgId, params.id)),

  listRooms: ({ db }, { caller, query }) => listRooms(db, caller.orgId, query),
  getRoom: ({ db }, { caller, params }) => getRoom(db, caller.orgId, params.id),
  createRoom: (ctx, { caller, body }) => ctx.write((tx) => createRoom(tx, caller.orgId, body)),
  updateRoom: (ctx, { caller, params, body }) =>
    ctx.write((tx) => updateRoom(tx, caller.orgId, params.id, body)),
  deleteRoom: (ctx, { caller, params }) =>
    ctx.write((tx) => deleteRoom(tx, caller.orgId, params.id)),
  setRollout: (ctx, { caller, body }) =>
    ctx.write((tx) => setRollout(tx, caller.orgId, body, body.rolloutStatus)),
  deleteRooms: (ctx, { caller, body }) => ctx.write((tx) => deleteRooms(tx, caller.orgId, body)),

  createSticker: (ctx, { caller, body }) =>
    ctx.write((tx) => createSticker(tx, caller.orgId, body)),
  updateSticker: (ctx, { caller, params, body }) =>
    ctx.write((tx) => updateSticker(tx, caller.orgId, params.id, body)),
  deleteSticker: (ctx, { caller, params }) =>
    ctx.write((tx) => deleteSticker(tx, caller.orgId, params.id)),
});
