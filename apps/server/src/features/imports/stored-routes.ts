import type { RouteStop } from '@ronde/contract';
import { groupBy, idsOf } from '@ronde/rules';
import type { Db } from '../../db/database';
import { numberRepeats } from './number-repeats';
import { findRoutes, findStops } from './queries';

export interface StoredRoute {
  id: string;
  /** As files name it: routes that share a name are numbered. */
  name: string;
  weekdays: number[];
  stops: RouteStop[];
}

export async function readStoredRoutes(db: Db, orgId: string): Promise<StoredRoute[]> {
  const routes = await findRoutes(db, orgId);
  const names = numberRepeats(routes.map(({ name }) => name));
  const stops = groupBy(await findStops(db, idsOf(routes)), ({ routeId }) => routeId);
  return routes.map(({ id, name, weekdays }, index) => ({
    id,
    name: names[index] ?? name,
    weekdays,
    stops: stops.get(id) ?? [],
  }));
}
