import type { RoomInput } from '@ronde/contract';
import { matchKey } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { BuildingRow, RoomRow } from '../../db/tables/places';
import { newId } from '../../ids';
import { Problem } from '../../problem';
import { getOrganisation } from '../organisations/service';
import {
  BatchPacker,
  newRoom,
  roomKey,
  toBuildingRow,
  toRoomRow,
  type PlacesPlan,
} from '../places/service';
import { changesTo, type Planning } from './plan';
import { findBuildings, findRooms, findTags } from './queries';
import { refuseRepeat, type Outcome } from './report';
import { readRoom, type RoomInFile } from './room-row';
import { isSamePlace, type StickerPlace } from './sticker-place';

const USUAL_PLACE: StickerPlace = { mountedOn: 'door', label: '' };

interface RoomsPlan extends PlacesPlan {
  /** Rooms whose rollout status changes, which tonight's routes must follow. */
  rolledRoomIds: string[];
}

export async function planRooms(
  db: Db,
  { orgId, now, entries, options, report }: Planning<'rooms'>,
): Promise<RoomsPlan> {
  const { placesVersion } = await getOrganisation(db, orgId);
  const buildings = new Map((await findBuildings(db, orgId)).map((row) => [row.matchKey, row]));
  const stored = new Map(
    (await findRooms(db, orgId)).map((row) => [row.buildingId + row.matchKey, row]),
  );
  const tags = new Map((await findTags(db, orgId)).map((tag) => [tag.tagUid, tag]));
  const firstRows = new Map<string, number>();
  const changedBuildings = new Set<BuildingRow>();
  const toSave = new BatchPacker();
  const rolledRoomIds: string[] = [];

  function keepBuilding(building: BuildingRow, address: RoomInFile['address']): boolean {
    const changed =
      !buildings.has(building.matchKey) || (!!address && address !== building.address);
    building.address = address ?? building.address;
    buildings.set(building.matchKey, building);
    if (changed) changedBuildings.add(building);
    return changed;
  }

  function addRoom(buildingId: string, { floor, roomNumber, fields }: RoomInFile): RoomRow {
    const usual: RoomInput = {
      buildingId,
      floor,
      roomNumber,
      floorCovering: 'other',
      indoor: fields.floorCovering !== 'outdoor',
      rolloutStatus: options.rolloutStatus ?? 'active',
    };
    const room = toRoomRow(newRoom(orgId, { ...usual, ...changesTo(usual, fields) }), now);
    toSave.addRoom(room);
    return room;
  }

  function changeRoom(room: RoomRow, { fields }: RoomInFile): boolean {
    const changes = changesTo<RoomInput>(room, fields);
    if (Object.keys(changes).length === 0) return false;
    toSave.addRoom(toRoomRow({ ...room, ...changes }, now));
    if (changes.rolloutStatus) rolledRoomIds.push(room.id);
    return true;
  }

  function keepStickers({ id: roomId, roomNumber }: RoomRow, { stickers }: RoomInFile): boolean {
    const changed = stickers.filter(({ tagUid, place }) => {
      const known = tags.get(tagUid);
      return !known || (place && !isSamePlace(place, known));
    });
    for (const { tagUid, place = USUAL_PLACE } of changed) {
      const sticker = { id: tags.get(tagUid)?.id ?? newId(), roomId, tagUid, ...place };
      tags.set(tagUid, { ...sticker, roomNumber });
      toSave.addSticker({ ...sticker, orgId, createdAt: now, deletedAt: null });
    }
    return changed.length > 0;
  }

  function take(row: number, wanted: RoomInFile): Outcome {
    const building =
      buildings.get(matchKey(wanted.building)) ??
      toBuildingRow({ id: newId(), orgId, name: wanted.building, address: null });
    const key = building.id + roomKey(wanted.floor, wanted.roomNumber);
    const known = stored.get(key);
    refuseRepeat(firstRows, key);
    const holder = wanted.stickers
      .map(({ tagUid }) => tags.get(tagUid))
      .find((tag) => tag && tag.roomId !== known?.id);
    if (holder) throw new Problem('tag_in_use', { room: holder.roomNumber });

    // Nothing refuses the row from here on, so a skipped one leaves no trace in the plan.
    firstRows.set(key, row);
    const readdressed = keepBuilding(building, wanted.address);
    const tagged = keepStickers(known ?? addRoom(building.id, wanted), wanted);
    if (!known) return 'created';
    return changeRoom(known, wanted) || tagged || readdressed ? 'updated' : 'unchanged';
  }

  for (const entry of entries) {
    report.judge(entry.row, entry.label('building', 'floor', 'roomNumber', 'name'), () =>
      take(entry.row, readRoom(entry)),
    );
  }
  return {
    orgId,
    placesVersion,
    buildings: [...changedBuildings],
    rolledRoomIds,
    ...toSave.finish(),
  };
}
