import {
  FLOOR_COVERINGS,
  isRandomTagUid,
  MOUNTS,
  normaliseTagUid,
  ROLLOUT_STATUSES,
} from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, clearable, done, id, instant, text } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems, failsAs } from '../core/problem';

export const placeProblems = defineProblems({
  bad_tag_uid: { status: 400, message: 'A tag UID is 8 to 20 digits and letters from A to F.' },
  random_tag_uid: {
    status: 400,
    message:
      'This tag gives a new random UID at every tap, as bank cards and phones do. Use an NFC sticker.',
  },
  building_not_found: { status: 404, message: 'This building is not in your organisation.' },
  room_not_found: { status: 404, message: 'This room is not in your organisation.' },
  building_exists: { status: 409, message: 'Another building has this name.', field: 'name' },
  building_has_rooms: { status: 409, message: 'Delete this building’s rooms first.' },
  room_exists: {
    status: 409,
    message: 'This floor already has a room with this number.',
    field: 'roomNumber',
  },
  tag_in_use: {
    status: 409,
    message: 'This sticker is already registered to room {{room}}.',
    field: 'tagUid',
  },
});

export const building = z.object({
  id,
  orgId: id,
  name: z.string(),
  address: z.string().nullable(),
});
export type Building = z.output<typeof building>;

/** How many rooms there are, how many have a sticker, and how many are active. */
const coverage = z.object({ rooms: z.int(), tagged: z.int(), active: z.int() });
export type Coverage = z.output<typeof coverage>;

const floorCoverage = coverage.extend({ floor: z.string() });
export type FloorCoverage = z.output<typeof floorCoverage>;

const buildingCoverage = building.extend(coverage.shape);
export type BuildingCoverage = z.output<typeof buildingCoverage>;

const buildingDetail = buildingCoverage.extend({ floors: z.array(floorCoverage) });
export type BuildingDetail = z.output<typeof buildingDetail>;

export const buildingInput = z.object({ name: text(1, 120), address: clearable(text(1, 300)) });
export type BuildingInput = z.output<typeof buildingInput>;

export const sticker = z.object({
  id,
  roomId: id,
  tagUid: z.string(),
  mountedOn: z.enum(MOUNTS),
  label: z.string(),
  createdAt: instant,
});
export type Sticker = z.output<typeof sticker>;

export const tagUid = z
  .string()
  .refine((uid) => normaliseTagUid(uid) !== null, failsAs(placeProblems, 'bad_tag_uid'))
  .overwrite((uid) => normaliseTagUid(uid) ?? uid)
  .refine((uid) => !isRandomTagUid(uid), failsAs(placeProblems, 'random_tag_uid'));

export const stickerInput = z.object({
  roomId: id,
  tagUid,
  mountedOn: z.enum(MOUNTS),
  label: text(0, 120),
});
export type StickerInput = z.output<typeof stickerInput>;

export const room = z.object({
  id,
  buildingId: id,
  floor: z.string(),
  roomNumber: z.string(),
  name: z.string().nullable(),
  floorCovering: z.enum(FLOOR_COVERINGS),
  indoor: z.boolean(),
  rolloutStatus: z.enum(ROLLOUT_STATUSES),
  instructions: z.string().nullable(),
  /** Phones can't reach the server from here, so silence is expected. */
  noSignal: z.boolean(),
  archived: z.boolean(),
});
export type Room = z.output<typeof room>;

/** Enough to name a room wherever another record points at one. */
export const roomLabel = room
  .pick({ id: true, buildingId: true, floor: true, roomNumber: true, name: true })
  .extend({ buildingName: z.string() });
export type RoomLabel = z.output<typeof roomLabel>;

const roomDetail = room.extend({ buildingName: z.string(), stickers: z.array(sticker) });
export type RoomDetail = z.output<typeof roomDetail>;

export const roomInput = room.pick({ buildingId: true, floorCovering: true, indoor: true }).extend({
  floor: text(1, 60),
  roomNumber: text(1, 60),
  name: clearable(text(1, 120)),
  instructions: clearable(text(1, 1000)),
  rolloutStatus: z.enum(ROLLOUT_STATUSES).optional(),
  noSignal: z.boolean().optional(),
});
export type RoomInput = z.output<typeof roomInput>;

const roomQuery = pageQuery.extend({
  buildingId: id.optional(),
  floor: text(1, 60).optional(),
  search: text(0, 120).optional(),
});
export type RoomQuery = z.output<typeof roomQuery>;

/** `archived` is true when the record was kept for the sake of its history. */
const removal = z.object({ id, archived: z.boolean() });
export type Removal = z.output<typeof removal>;

/** A building's rooms, or only those of them on one floor or in a selection. */
const roomScope = z.object({
  buildingId: id,
  floor: roomInput.shape.floor.optional(),
  roomIds: z.array(id).optional(),
});
export type RoomScope = z.output<typeof roomScope>;

export const placeEndpoints = defineEndpoints({
  listBuildings: {
    method: 'GET',
    path: '/buildings',
    summary: 'List buildings by name',
    access: 'employee',
    query: pageQuery,
    response: listOf(building),
  },
  listCoverage: {
    method: 'GET',
    path: '/admin/buildings',
    summary: 'List buildings with how much of each is tagged and active',
    access: 'admin',
    query: pageQuery,
    response: listOf(buildingCoverage),
  },
  getBuilding: {
    method: 'GET',
    path: '/buildings/:id',
    summary: 'A building and its floors, from the lowest up',
    access: 'employee',
    params: byId,
    response: buildingDetail,
  },
  createBuilding: {
    method: 'POST',
    path: '/admin/buildings',
    summary: 'Add a building',
    access: 'admin',
    body: buildingInput,
    response: building,
  },
  updateBuilding: {
    method: 'PATCH',
    path: '/admin/buildings/:id',
    summary: 'Change a building',
    access: 'admin',
    params: byId,
    body: buildingInput.partial(),
    response: building,
  },
  deleteBuilding: {
    method: 'DELETE',
    path: '/admin/buildings/:id',
    summary: 'Delete a building that has no rooms left',
    access: 'admin',
    params: byId,
    response: done,
  },
  listRooms: {
    method: 'GET',
    path: '/rooms',
    summary: 'List rooms by building, floor and number',
    access: 'employee',
    query: roomQuery,
    response: listOf(roomDetail),
  },
  getRoom: {
    method: 'GET',
    path: '/rooms/:id',
    summary: 'A room and its stickers',
    access: 'employee',
    params: byId,
    response: roomDetail,
  },
  createRoom: {
    method: 'POST',
    path: '/admin/rooms',
    summary: 'Add a room',
    access: 'admin',
    body: roomInput,
    response: roomDetail,
  },
  updateRoom: {
    method: 'PATCH',
    path: '/admin/rooms/:id',
    summary: 'Change a room',
    access: 'admin',
    params: byId,
    body: roomInput.partial(),
    response: roomDetail,
  },
  deleteRoom: {
    method: 'DELETE',
    path: '/admin/rooms/:id',
    summary: 'Delete a room, or archive it if it has scans',
    access: 'admin',
    params: byId,
    response: removal,
  },
  setRollout: {
    method: 'POST',
    path: '/admin/rooms/rollout',
    summary: 'Set the rollout status of a selection, a floor or a building',
    access: 'admin',
    body: roomScope.extend({ rolloutStatus: z.enum(ROLLOUT_STATUSES) }),
    response: z.object({ changed: z.int() }),
  },
  deleteRooms: {
    method: 'POST',
    path: '/admin/rooms/removal',
    summary:
      'Delete the rooms of a selection, a floor or a building; those with scans are archived',
    access: 'admin',
    body: roomScope,
    response: z.object({ removed: z.int(), archived: z.int() }),
  },
  createSticker: {
    method: 'POST',
    path: '/admin/stickers',
    summary: 'Register a sticker',
    access: 'admin',
    body: stickerInput,
    response: sticker,
  },
  updateSticker: {
    method: 'PATCH',
    path: '/admin/stickers/:id',
    summary: 'Change a sticker',
    access: 'admin',
    params: byId,
    body: stickerInput.partial(),
    response: sticker,
  },
  deleteSticker: {
    method: 'DELETE',
    path: '/admin/stickers/:id',
    summary: 'Delete a sticker; its scans are kept',
    access: 'admin',
    params: byId,
    response: done,
  },
});
