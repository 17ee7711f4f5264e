// Fills in what follows from a place's own fields, for forms and imports alike.
import type { Building, RoomInput } from '@ronde/contract';
import { floorKey, matchKey, naturalKey, searchKey, type RolloutStatus } from '@ronde/rules';
import type { BuildingRow, RoomRow, TextKeys } from '../../db/tables/places';
import { newId } from '../../ids';

export type RoomDraft = Omit<RoomRow, keyof TextKeys>;
type History = RoomRow['statusHistory'];

export function toBuildingRow(building: Building): BuildingRow {
  const { name } = building;
  const keys = { matchKey: matchKey(name), searchKey: searchKey(name), sortKey: naturalKey(name) };
  return { ...building, ...keys, deletedAt: null };
}

/** What tells a room from the others in its building. */
export function roomKey(floor: string, roomNumber: string): string {
  return `${matchKey(floor)}\n${matchKey(roomNumber)}`;
}

export function withStatus(history: History, status: RolloutStatus, now: number): History {
  return history.at(-1)?.status === status ? history : [...history, { since: now, status }];
}

export function newRoom(orgId: string, input: RoomInput): RoomDraft {
  return {
    id: newId(),
    orgId,
    name: null,
    instructions: null,
    noSignal: false,
    rolloutStatus: 'active',
    statusHistory: [],
    placeHistory: null,
    archived: false,
    deletedAt: null,
    ...input,
  };
}

export function toRoomRow(room: RoomDraft, now: number): RoomRow {
  const { floor, roomNumber, name } = room;
  return {
    ...room,
    matchKey: roomKey(floor, roomNumber),
    sortKey: `${floorKey(floor)}\n${naturalKey(roomNumber)}`,
    searchKey: searchKey(`${roomNumber} ${name ?? ''} ${floor}`),
    statusHistory: withStatus(room.statusHistory, room.rolloutStatus, now),
  };
}
