import type { Route, RouteChanges, RouteInput, RouteStop } from '@ronde/contract';
import { naturalKey, unique, WEEKDAYS } from '@ronde/rules';
import type { Tx } from '../../context';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { findRoute, reviseOpenNights } from '../assignments/service';
import { freeComingNights } from '../schedule/service';
import { findLiveRoomIds, replaceStops, saveRoute } from './queries';
import { getRoute } from './views';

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

export async function createRoute(tx: Tx, orgId: string, input: RouteInput): Promise<Route> {
  await tx.lock('organisations', orgId);
  const { name, stops, weekdays = WEEKDAYS } = input;
  const id = newId();
  await saveRoute(tx.db, { id, orgId, name, sortKey: naturalKey(name), weekdays, archived: false });
  await setStops(tx, orgId, id, stops);
  return getRoute(tx.db, orgId, id);
}

export async function updateRoute(
  tx: Tx,
  orgId: string,
  id: string,
  { stops, ...changes }: RouteChanges,
): Promise<Route> {
  await tx.lock('organisations', orgId);
  const route = { ...found(await findRoute(tx.db, orgId, id), 'route_not_found'), ...changes };
  await saveRoute(tx.db, { ...route, sortKey: naturalKey(route.name) });
  if (changes.archived) await freeComingNights(tx, orgId, { routeId: id });
  if (stops) {
    await setStops(tx, orgId, id, stops);
    await reviseOpenNights(tx, { orgId, of: 'stops', routeIds: [id] });
  }
  return getRoute(tx.db, orgId, id);
}
