import type { RouteChanges, RouteInput, RouteStop } from '@ronde/contract';
import { naturalKey, unique, WEEKDAYS } from '@ronde/rules';
import type { Tx } from '../../context';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { findRoute, reviseOpenNights } from '../assignments/service';
import { freeComingNights } from '../schedule/service';
import { findLiveRoomIds, replaceStops, saveRoute } from './queries';

async function setStops(
  { db }: Tx,
  orgId: string,
  routeId: string,
  stops: RouteStop[],
): Promise<void> {
  const roomIds = unique(stops.map(({ roomId }) => roomId));
  const live = await findLiveRoomIds(db, orgId, roomIds);
  if (live.length < roomIds.length) throw new Problem('room_not_found');
  await replaceStops(db, routeId, stops);
}

async function followStops(tx: Tx, orgId: string, routeIds: string[]): Promise<void> {
  if (routeIds.length > 0) await reviseOpenNights(tx, { orgId, of: 'stops', routeIds });
}

/** Answers the new route's id. */
export async function createRoute(tx: Tx, orgId: string, input: RouteInput): Promise<string> {
  await tx.lock('organisations', orgId);
  const { name, stops, weekdays = WEEKDAYS } = input;
  const id = newId();
  await saveRoute(tx.db, { id, orgId, name, sortKey: naturalKey(name), weekdays, archived: false });
  await setStops(tx, orgId, id, stops);
  return id;
}

export async function updateRoute(
  tx: Tx,
  orgId: string,
  id: string,
  { stops, ...changes }: RouteChanges,
): Promise<void> {
  await tx.lock('organisations', orgId);
  const route = { ...found(await findRoute(tx.db, orgId, id), 'route_not_found'), ...changes };
  await saveRoute(tx.db, { ...route, sortKey: naturalKey(route.name) });
  if (changes.archived) await freeComingNights(tx, orgId, { routeId: id });
  if (stops) {
    await setStops(tx, orgId, id, stops);
    await followStops(tx, orgId, [id]);
  }
}

/** Without an id, the route is new. One that has an id keeps its name. */
export type WholeRoute = RouteInput & { id?: string };

/** Their nights are revised together, which is far shorter than route by route. */
export async function saveRoutes(tx: Tx, orgId: string, routes: WholeRoute[]): Promise<void> {
  const changedIds: string[] = [];
  for (const { id, ...route } of routes) {
    if (id) {
      await updateRoute(tx, orgId, id, route.weekdays ? { weekdays: route.weekdays } : {});
      await setStops(tx, orgId, id, route.stops);
      changedIds.push(id);
    } else {
      await createRoute(tx, orgId, route);
    }
  }
  await followStops(tx, orgId, changedIds);
}
