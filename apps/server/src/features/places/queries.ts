import type {
  Building,
  Page,
  PageQuery,
  Places,
  RoomLabel,
  RoomQuery,
  RoomScope,
} from '@ronde/contract';
import { indexById } from '@ronde/rules';
import { sql, type Expression, type SqlBool } from 'kysely';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import { holdsEveryWord, opensWithAWord } from '../../db/search';
import type { BuildingRow, RoomRow, StickerRow } from '../../db/tables/places';
import { roomKey } from './rows';

type InOrganisation<Key> = { orgId: string } & ({ id: string } | Key);
type RoomInBuilding = RoomRow & { buildingName: string };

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

export function saveBuildings(db: Db, buildings: BuildingRow[]): Promise<void> {
  const values = incoming('name', 'address', 'matchKey', 'searchKey', 'sortKey', 'deletedAt');
  return writeAll(buildings, (rows) =>
    db
      .insertInto('buildings')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(values)),
  );
}

export async function saveRoom(db: Db, room: RoomRow): Promise<void> {
  const { id, ...values } = {
    ...room,
    statusHistory: json(room.statusHistory),
    placeHistory: room.placeHistory && json(room.placeHistory),
  };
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

export async function deleteStickersIn(
  db: Db,
  roomIds: string[],
  deletedAt: number,
): Promise<void> {
  await db
    .updateTable('stickers')
    .set({ deletedAt })
    .where('roomId', 'in', roomIds)
    .where('deletedAt', 'is', null)
    .execute();
}

/** In any of the floor's spellings. */
function isOnFloor(floor: string): Expression<SqlBool> {
  const start = roomKey(floor, '');
  return sql`substr(rooms."matchKey", 1, ${[...start].length}) = ${start}`;
}

export function findStatusesIn(
  db: Db,
  orgId: string,
  { buildingId, floor, roomIds }: RoomScope,
): Promise<Pick<RoomRow, 'id' | 'rolloutStatus' | 'statusHistory'>[]> {
  let rooms = db
    .selectFrom('rooms')
    .select(['id', 'rolloutStatus', 'statusHistory'])
    .where((eb) => eb.and({ orgId, buildingId }))
    .where('deletedAt', 'is', null);
  if (floor) rooms = rooms.where(isOnFloor(floor));
  if (roomIds) rooms = rooms.where('id', 'in', roomIds);
  return rooms.execute();
}

/** Deleted rooms count, so that a selection made just before a deletion still stands. */
export async function countRoomsAmong(db: Db, orgId: string, ids: string[]): Promise<number> {
  const { count } = await db
    .selectFrom('rooms')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .where('id', 'in', ids)
    .executeTakeFirstOrThrow();
  return count;
}

export async function setStatuses(
  db: Db,
  roomIds: string[],
  values: Pick<RoomRow, 'rolloutStatus' | 'statusHistory' | 'deletedAt'>,
): Promise<void> {
  await db
    .updateTable('rooms')
    .set({ ...values, statusHistory: json(values.statusHistory) })
    .where('id', 'in', roomIds)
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
    .where((eb) => eb.and({ orgId, buildingId }))
    .where('deletedAt', 'is', null);
  if (floor) rooms = rooms.where(isOnFloor(floor));
  const by: ['buildingKey' | 'buildingId' | 'sortKey' | 'rooms.id', 'text'][] = [
    ['buildingKey', 'text'],
    ['buildingId', 'text'],
    ['sortKey', 'text'],
    ['rooms.id', 'text'],
  ];
  if (!search) return readPage(rooms, query, { by });

  // A room's key opens with its number, so 304 comes before A-304.
  const isExact = opensWithAWord(sql.ref('rooms.searchKey'), search);
  const matches = rooms
    .where(holdsEveryWord(sql`(rooms."searchKey" || ' ' || buildings."searchKey")`, search))
    .select(sql<string>`case when ${isExact} then 'exact' else 'partial' end`.as('fit'))
    .as('rooms');
  return readPage(db.selectFrom(matches).selectAll(), query, { by: [['fit', 'text'], ...by] });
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
): Promise<Map<string, RoomLabel & Pick<Building, 'address'>>> {
  const labels = await db
    .selectFrom('rooms')
    .innerJoin('buildings', 'buildings.id', 'rooms.buildingId')
    .select(['rooms.id', 'buildingId', 'floor', 'roomNumber', 'rooms.name'])
    .select(['buildings.name as buildingName', 'address'])
    .where('buildings.orgId', '=', orgId)
    .where('rooms.id', 'in', roomIds)
    .execute();
  return indexById(labels);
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
