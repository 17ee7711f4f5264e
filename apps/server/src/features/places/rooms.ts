import type { Page, Removal, RoomDetail, RoomInput, RoomQuery } from '@ronde/contract';
import { floorKey, matchKey, naturalKey, searchKey } from '@ronde/rules';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import { mapPage } from '../../db/page';
import type { RoomRow, TextKeys } from '../../db/tables/places';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { followRoomChanges } from '../routes/service';
import { beginPlacesChange } from './changes';
import { archiveDeletedRooms } from './history-queries';
import {
  deleteStickers,
  findLiveBuilding,
  findLiveRoom,
  findRoomInBuilding,
  pageOfRooms,
  saveRoom,
} from './queries';
import { stickersByRoom } from './stickers';

type Draft = Omit<RoomRow, keyof TextKeys>;

/** Fills in what follows from a room's own fields. */
function completed(room: Draft, now: number): RoomRow {
  const { floor, roomNumber, name, statusHistory, rolloutStatus: status } = room;
  return {
    ...room,
    matchKey: `${matchKey(floor)}\n${matchKey(roomNumber)}`,
    sortKey: `${floorKey(floor)}\n${naturalKey(roomNumber)}`,
    searchKey: searchKey(`${roomNumber} ${name ?? ''} ${floor}`),
    statusHistory:
      statusHistory.at(-1)?.status === status
        ? statusHistory
        : [...statusHistory, { since: now, status }],
  };
}

async function store({ db, now }: Tx, draft: Draft): Promise<RoomDetail> {
  const room = completed(draft, now);
  const { id, orgId, buildingId } = room;
  found(await findLiveBuilding(db, { orgId, id: buildingId }), 'building_not_found');
  const namesake = await findLiveRoom(db, { orgId, buildingId, matchKey: room.matchKey });
  if (namesake && namesake.id !== id) throw new Problem('room_exists');
  await saveRoom(db, room);
  return getRoom(db, orgId, id);
}

export async function createRoom(tx: Tx, orgId: string, input: RoomInput): Promise<RoomDetail> {
  await beginPlacesChange(tx, orgId);
  return store(tx, {
    id: newId(),
    orgId,
    name: null,
    instructions: null,
    noSignal: false,
    rolloutStatus: 'active',
    statusHistory: [],
    archived: false,
    deletedAt: null,
    ...input,
  });
}

export async function updateRoom(
  tx: Tx,
  orgId: string,
  id: string,
  changes: Partial<RoomInput>,
): Promise<RoomDetail> {
  await beginPlacesChange(tx, orgId);
  const room = await store(tx, { ...found(await findLiveRoom(tx.db, { orgId, id })), ...changes });
  await followRoomChanges(tx, orgId, [id]);
  return room;
}

/** From now on the room is out of service, and its tags are free to be registered elsewhere. */
export async function deleteRoom(tx: Tx, orgId: string, id: string): Promise<Removal> {
  await beginPlacesChange(tx, orgId);
  const room = found(await findLiveRoom(tx.db, { orgId, id }));
  await saveRoom(tx.db, completed({ ...room, rolloutStatus: 'paused', deletedAt: tx.now }, tx.now));
  await deleteStickers(tx.db, { orgId, roomId: id }, tx.now);
  await followRoomChanges(tx, orgId, [id]);
  return { id, archived: (await archiveDeletedRooms(tx.db, orgId, [id])) > 0 };
}

export async function getRoom(db: Db, orgId: string, id: string): Promise<RoomDetail> {
  const room = found(await findRoomInBuilding(db, orgId, id), 'room_not_found');
  const stickers = await stickersByRoom(db, orgId, [id]);
  return { ...room, stickers: stickers[id] ?? [] };
}

export async function listRooms(
  db: Db,
  orgId: string,
  query: RoomQuery,
): Promise<Page<RoomDetail>> {
  const page = await pageOfRooms(db, orgId, query);
  const stickers = await stickersByRoom(
    db,
    orgId,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (room) => ({ ...room, stickers: stickers[room.id] ?? [] }));
}
