import type { Page, Route, RouteQuery, RouteSummary, TypicalTime } from '@ronde/contract';
import { DAY, groupBy, idsOf, sumBy, typicalMinutes } from '@ronde/rules';
import type { Db } from '../../db/database';
import { mapPage } from '../../db/page';
import type { RouteRow } from '../../db/tables/planning';
import { found } from '../../problem';
import { findCurrentStops, findRoute } from '../assignments/service';
import { readTimelines } from '../figures/service';
import { findRoomLabels } from '../places/service';
import { findShiftsById } from '../shifts/service';
import {
  findBuildingTotals,
  findLiveRoomIds,
  findShiftIdsThrough,
  pageOfRoutes,
  type BuildingTotal,
} from './queries';

const SAMPLE_PERIOD = 60 * DAY;
const SAMPLE_SHIFTS = 100;

function toSummary({ sortKey, ...route }: RouteRow, totals: BuildingTotal[] = []): RouteSummary {
  return {
    ...route,
    stopCount: sumBy(totals, ({ stops }) => stops),
    expectedMinutes: sumBy(totals, ({ minutes }) => minutes),
    buildingNames: totals.map(({ buildingName }) => buildingName),
  };
}

export async function listRoutes(
  db: Db,
  orgId: string,
  query: RouteQuery,
): Promise<Page<RouteSummary>> {
  const page = await pageOfRoutes(db, orgId, query);
  const totals = groupBy(await findBuildingTotals(db, idsOf(page.items)), ({ routeId }) => routeId);
  return mapPage(page, (route) => toSummary(route, totals.get(route.id)));
}

export async function getRoute(db: Db, orgId: string, id: string): Promise<Route> {
  const route = found(await findRoute(db, orgId, id), 'route_not_found');
  const stops = await findCurrentStops(db, [id]);
  const rooms = await findRoomLabels(
    db,
    orgId,
    stops.map(({ roomId }) => roomId),
  );
  return {
    ...toSummary(route, await findBuildingTotals(db, [id])),
    stops: stops.map((stop) => ({
      ...stop,
      room: found(rooms.get(stop.roomId)),
      inService: stop.active,
    })),
  };
}

export async function findTypicalTimes(
  db: Db,
  orgId: string,
  asked: string[],
  now: number,
): Promise<TypicalTime[]> {
  const roomIds = await findLiveRoomIds(db, orgId, asked);
  const sample = { since: now - SAMPLE_PERIOD, limit: SAMPLE_SHIFTS };
  const shifts = await findShiftsById(db, await findShiftIdsThrough(db, roomIds, sample));
  const visits = (await readTimelines(db, shifts)).flatMap((shift) => shift.visits);
  const measured = groupBy(
    visits.filter((visit) => visit.measured),
    ({ roomId }) => roomId,
  );

  return roomIds.flatMap((roomId) => {
    const durations = measured.get(roomId)?.flatMap(({ durationMs }) => durationMs ?? []) ?? [];
    const minutes = typicalMinutes(durations);
    return minutes === null ? [] : { roomId, minutes, visits: durations.length };
  });
}
