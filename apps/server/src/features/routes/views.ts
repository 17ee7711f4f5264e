import type { Page, Route, RouteQuery, RouteSummary } from '@ronde/contract';
import { groupBy, idsOf, sumBy } from '@ronde/rules';
import type { Db } from '../../db/database';
import { mapPage } from '../../db/page';
import type { RouteRow } from '../../db/tables/planning';
import { found } from '../../problem';
import { findCurrentStops, findRoute } from '../assignments/service';
import { findRoomLabels } from '../places/service';
import { findBuildingTotals, pageOfRoutes, type BuildingTotal } from './queries';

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
