// Whole tables of one organisation. Only tasks call these.
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { BuildingRow, RoomRow, StickerRow } from '../../db/tables/places';
import type { RouteRow, RouteStopRow } from '../../db/tables/planning';

export type PlacedRoom = Pick<RoomRow, 'id' | 'floor' | 'roomNumber'> & { building: string };
type Tag = Pick<StickerRow, 'id' | 'roomId' | 'tagUid' | 'mountedOn' | 'label'> & {
  roomNumber: string;
};

export function findBuildings(db: Db, orgId: string): Promise<BuildingRow[]> {
  return db
    .selectFrom('buildings')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('deletedAt', 'is', null)
    .orderBy('sortKey')
    .execute();
}

export function findRooms(db: Db, orgId: string): Promise<RoomRow[]> {
  return db
    .selectFrom('rooms')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('deletedAt', 'is', null)
    .orderBy('buildingId')
    .orderBy('sortKey')
    .execute();
}

export function findPlacedRooms(db: Db, orgId: string): Promise<PlacedRoom[]> {
  return db
    .selectFrom('rooms')
    .innerJoin('buildings', 'buildings.id', 'rooms.buildingId')
    .select(['rooms.id', 'floor', 'roomNumber', 'buildings.name as building'])
    .where('rooms.orgId', '=', orgId)
    .where('rooms.deletedAt', 'is', null)
    .execute();
}

export function findTags(db: Db, orgId: string): Promise<Tag[]> {
  return db
    .selectFrom('stickers')
    .innerJoin('rooms', 'rooms.id', 'stickers.roomId')
    .select(['stickers.id', 'roomId', 'roomNumber', 'tagUid', 'mountedOn', 'label'])
    .where('stickers.orgId', '=', orgId)
    .where('stickers.deletedAt', 'is', null)
    .orderBy('tagUid')
    .execute();
}

export function findStaff(db: Db, orgId: string): Promise<UserRow[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
}

/** On the whole server, since an address names one account there. */
export async function findTakenEmails(db: Db, emails: string[]): Promise<Set<string | null>> {
  const users = await db.selectFrom('users').select('email').where('email', 'in', emails).execute();
  return new Set(users.map(({ email }) => email));
}

export function findRoutes(db: Db, orgId: string): Promise<RouteRow[]> {
  return db
    .selectFrom('routes')
    .selectAll()
    .where((eb) => eb.and({ orgId, archived: false }))
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
}

export function findStops(db: Db, routeIds: string[]): Promise<RouteStopRow[]> {
  return db
    .selectFrom('routeStops')
    .selectAll()
    .where('routeId', 'in', routeIds)
    .orderBy('order')
    .execute();
}
