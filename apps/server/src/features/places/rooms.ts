import type { Page, Removal, RoomDetail, RoomInput, RoomQuery } from '@ronde/contract';
import { idsOf, withChange } from '@ronde/rules';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import { mapPage } from '../../db/page';
import { found, Problem } from '../../problem';
import { followRoomChanges } from '../routes/service';
import { beginPlacesChange } from './changes';
import {
  findLiveBuilding,
  findLiveRoom,
  findRoomInBuilding,
  pageOfRooms,
  saveRoom,
} from './queries';
import { deleteRooms } from './rollout';
import { newRoom, toRoomRow, type RoomDraft } from './rows';
import { stickersByRoom } from './stickers';

async function store({ db, now }: Tx, draft: RoomDraft): Promise<RoomDetail> {
  const room = toRoomRow(draft, now);
  const { id, orgId, buildingId } = room;
  found(await findLiveBuilding(db, { orgId, id: buildingId }), 'building_not_found');
  const namesake = await findLiveRoom(db, { orgId, buildingId, matchKey: room.matchKey });
  if (namesake && namesake.id !== id) throw new Problem('room_exists');
  await saveRoom(db, room);
  return getRoom(db, orgId, id);
}

export async function createRoom(tx: Tx, orgId: string, input: RoomInput): Promise<RoomDetail> {
  await beginPlacesChange(tx, orgId);
  return store(tx, newRoom(orgId, input));
}

function placeOf({ buildingId, floor }: RoomDraft): Pick<RoomDraft, 'buildingId' | 'floor'> {
  return { buildingId, floor };
}

export async function updateRoom(
  tx: Tx,
  orgId: string,
  id: string,
  changes: Partial<RoomInput>,
): Promise<RoomDetail> {
  await beginPlacesChange(tx, orgId);
  const before = found(await findLiveRoom(tx.db, { orgId, id }));
  const after = { ...before, ...changes };
  const placeHistory = withChange(before.placeHistory, placeOf(before), placeOf(after), tx.now);
  const room = await store(tx, { ...after, placeHistory });
  await followRoomChanges(tx, orgId, [id]);
  return room;
}

export async function deleteRoom(tx: Tx, orgId: string, id: string): Promise<Removal> {
  const { buildingId } = found(await findLiveRoom(tx.db, { orgId, id }));
  const { archived } = await deleteRooms(tx, orgId, { buildingId, roomIds: [id] });
  return { id, archived: archived > 0 };
}

export async function getRoom(db: Db, orgId: string, id: string): Promise<RoomDetail> {
  const room = found(await findRoomInBuilding(db, orgId, id), 'room_not_found');
  const stickers = await stickersByRoom(db, orgId, [id]);
  return { ...room, stickers: stickers.get(id) ?? [] };
}

export async function listRooms(
  db: Db,
  orgId: string,
  query: RoomQuery,
): Promise<Page<RoomDetail>> {
  const page = await pageOfRooms(db, orgId, query);
  const stickers = await stickersByRoom(db, orgId, idsOf(page.items));
  return mapPage(page, (room) => ({ ...room, stickers: stickers.get(room.id) ?? [] }));
}
