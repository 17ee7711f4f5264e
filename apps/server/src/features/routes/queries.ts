import type { Page, RouteQuery, RouteStop } from '@ronde/contract';
import { unique } from '@ronde/rules';
import { writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import type { RouteRow } from '../../db/tables/planning';

export interface BuildingTotal {
  routeId: string;
  buildingName: string;
  stops: number;
  minutes: number;
}

export function pageOfRoutes(db: Db, orgId: string, query: RouteQuery): Promise<Page<RouteRow>> {
  const routes = db
    .selectFrom('routes')
    .selectAll()
    .where((eb) => eb.and({ orgId, archived: query.state === 'archived' }));
  return readPage(routes, query, {
    by: [
      ['sortKey', 'text'],
      ['id', 'text'],
    ],
  });
}

export async function saveRoute(db: Db, route: RouteRow): Promise<void> {
  const { id, ...values } = { ...route, weekdays: json(route.weekdays) };
  await db
    .insertInto('routes')
    .values({ id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

export async function findLiveRoomIds(db: Db, orgId: string, ids: string[]): Promise<string[]> {
  const rooms = await db
    .selectFrom('rooms')
    .select(['id', 'orgId', 'deletedAt'])
    .where('id', 'in', ids)
    .execute();
  return rooms.filter((room) => room.orgId === orgId && !room.deletedAt).map(({ id }) => id);
}

// From here on, the routes and rooms named were found within the organisation.

export function findBuildingTotals(db: Db, routeIds: string[]): Promise<BuildingTotal[]> {
  return db
    .selectFrom('routeStops')
    .innerJoin('rooms', 'rooms.id', 'routeStops.roomId')
    .innerJoin('buildings', 'buildings.id', 'rooms.buildingId')
    .select(['routeId', 'buildings.name as buildingName'])
    .select(({ fn }) => [
      fn.countAll<number>().as('stops'),
      fn.sum<number>('expectedMinutes').as('minutes'),
    ])
    .where('routeId', 'in', routeIds)
    .groupBy(['routeId', 'buildings.id'])
    .orderBy(({ fn }) => fn.min('order'))
    .execute();
}

export async function replaceStops(db: Db, routeId: string, stops: RouteStop[]): Promise<void> {
  await db.deleteFrom('routeStops').where('routeId', '=', routeId).execute();
  const rows = stops.map((stop) => ({ ...stop, routeId }));
  await writeAll(rows, (part) => db.insertInto('routeStops').values(part));
}

export async function findRoutesThrough(db: Db, roomIds: string[]): Promise<string[]> {
  const stops = await db
    .selectFrom('routeStops')
    .select('routeId')
    .where('roomId', 'in', roomIds)
    .execute();
  return unique(stops.map(({ routeId }) => routeId));
}

export async function deleteStopsInDeletedRooms(db: Db, roomIds: string[]): Promise<void> {
  const deleted = db
    .selectFrom('rooms')
    .select('id')
    .where('id', 'in', roomIds)
    .where('deletedAt', 'is not', null);
  await db.deleteFrom('routeStops').where('roomId', 'in', deleted).execute();
}

/** The latest shifts in which any of these rooms was scanned. */
export async function findShiftIdsThrough(
  db: Db,
  roomIds: string[],
  { since, limit }: { since: number; limit: number },
): Promise<string[]> {
  const shifts = await db
    .selectFrom('scans')
    .select('shiftId')
    .where('roomId', 'in', roomIds)
    .where('at', '>=', since)
    .groupBy('shiftId')
    .orderBy(({ fn }) => fn.max('at'), 'desc')
    .limit(limit)
    .execute();
  return shifts.map(({ shiftId }) => shiftId);
}
