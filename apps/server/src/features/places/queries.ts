import type { Building, Page, PageQuery, Places, RoomLabel, RoomQuery } from '@ronde/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import { holdsEveryWord } from '../../db/search';
import type { BuildingRow, RoomRow, StickerRow } from '../../db/tables/places';

type InOrganisation<Key> = { orgId: string } & ({ id: string } | Key);
export type RoomInBuilding = RoomRow & { buildingName: string };

export async function setPlacesVersion(
  db: Db,
  orgId: string,
  placesVersion: string,
): Promise<void> {
  await db.updateTable('organisations').set({ placesVersion }).where('id', '=', orgId).execute();
}

export function findLiveBuilding(
  db: Db,
  key: InOrganisation<{ matchKey: string }>,
): Promise<BuildingRow | undefined> {
  return db
    .selectFrom('buildings')
    .selectAll()
    .where((eb) => eb.and(key))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

export function findLiveRoom(
  db: Db,
  key: InOrganisation<{ buildingId: string; matchKey?: string }>,
): Promise<RoomRow | undefined> {
  return db
    .selectFrom('rooms')
    .selectAll()
    .where((eb) => eb.and(key))
    .where('deletedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
}

export function findLiveSticker(
  db: Db,
  key: InOrganisation<{ tagUid: string }>,
): Promise<StickerRow | undefined> {
  return db
    .selectFrom('stickers')
    .selectAll()
    .where((eb) => eb.and(key))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

export async function saveBuilding(db: Db, { id, ...values }: BuildingRow): Promise<void> {
  await db
    .insertInto('buildings')
    .values({ id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

export async function saveRoom(db: Db, room: RoomRow): Promise<void> {
  const { id, ...values } = { ...room, statusHistory: json(room.statusHistory) };
  await db
    .insertInto('rooms')
    .values({ id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

export async function saveSticker(db: Db, { id, ...values }: StickerRow): Promise<void> {
  await db
    .insertInto('stickers')
    .values({ id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

export async function deleteStickers(
  db: Db,
  key: InOrganisation<{ roomId: string }>,
  deletedAt: number,
): Promise<void> {
  await db
    .updateTable('stickers')
    .set({ deletedAt })
    .where((eb) => eb.and(key))
    .where('deletedAt', 'is', null)
    .execute();
}

export function pageOfBuildings(db: Db, orgId: string, page: PageQuery): Promise<Page<Building>> {
  const buildings = db
    .selectFrom('buildings')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('deletedAt', 'is', null);
  return readPage(buildings, page, {
    by: [
      ['sortKey', 'text'],
      ['id', 'text'],
    ],
  });
}

export function pageOfRooms(
  db: Db,
  orgId: string,
  query: RoomQuery,
): Promise<Page<RoomInBuilding>> {
  const { buildingId, floor, search } = query;
  const buildings = db
    .selectFrom('buildings')
    .select(['id', 'name as buildingName', 'sortKey as buildingKey', 'searchKey'])
    .as('buildings');
  let rooms = db
    .selectFrom('rooms')
    .innerJoin(buildings, 'buildings.id', 'rooms.buildingId')
    .selectAll('rooms')
    .select(['buildingName', 'buildingKey'])
    .where((eb) => eb.and({ orgId, buildingId, floor }))
    .where('deletedAt', 'is', null);
  if (search)
    rooms = rooms.where(
      holdsEveryWord(sql`(rooms."searchKey" || ' ' || buildings."searchKey")`, search),
    );
  return readPage(rooms, query, {
    by: [
      ['buildingKey', 'text'],
      ['buildingId', 'text'],
      ['sortKey', 'text'],
      ['rooms.id', 'text'],
    ],
  });
}

/** Archived rooms included. */
export function findRoomInBuilding(
  db: Db,
  orgId: string,
  id: string,
): Promise<RoomInBuilding | undefined> {
  return db
    .selectFrom('rooms')
    .innerJoin('buildings', 'buildings.id', 'rooms.buildingId')
    .selectAll('rooms')
    .select('buildings.name as buildingName')
    .where((eb) => eb.and({ 'rooms.orgId': orgId, 'rooms.id': id }))
    .where((eb) => eb('rooms.deletedAt', 'is', null).or('archived', '=', true))
    .executeTakeFirst();
}

/** By room id. Deleted rooms are included, since old records still name them. */
export async function findRoomLabels(
  db: Db,
  orgId: string,
  roomIds: string[],
): Promise<Map<string, RoomLabel>> {
  const labels = await db
    .selectFrom('rooms')
    .innerJoin('buildings', 'buildings.id', 'rooms.buildingId')
    .select([
      'rooms.id',
      'buildingId',
      'floor',
      'roomNumber',
      'rooms.name',
      'buildings.name as buildingName',
    ])
    .where('buildings.orgId', '=', orgId)
    .where('rooms.id', 'in', roomIds)
    .execute();
  return new Map(labels.map((label) => [label.id, label]));
}

export function findStickersIn(db: Db, orgId: string, roomIds: string[]): Promise<StickerRow[]> {
  return db
    .selectFrom('stickers')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('roomId', 'in', roomIds)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();
}

export async function readPlaces(db: Db, orgId: string): Promise<Places> {
  const live = sql<boolean>`"orgId" = ${orgId} and "deletedAt" is null`;
  // Each is read before what it points at, so one added meanwhile never dangles.
  const stickers = await db
    .selectFrom('stickers')
    .select(['id', 'roomId', 'tagUid', 'mountedOn', 'label'])
    .where(live)
    .execute();
  const rooms = await db
    .selectFrom('rooms')
    .select(['id', 'buildingId', 'floor', 'roomNumber', 'name', 'floorCovering'])
    .select(['indoor', 'rolloutStatus', 'instructions', 'noSignal', 'archived'])
    .where(live)
    .orderBy('buildingId')
    .orderBy('sortKey')
    .execute();
  const buildings = await db
    .selectFrom('buildings')
    .select(['id', 'orgId', 'name', 'address'])
    .where(live)
    .orderBy('sortKey')
    .execute();
  return { buildings, rooms, stickers };
}
