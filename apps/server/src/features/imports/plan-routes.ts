import {
  MAX_STOPS,
  roomInput,
  routeInput,
  routeStop,
  weekdays,
  type RouteInput,
  type RouteStop,
} from '@ronde/contract';
import { groupBy, matchKey, sumBy } from '@ronde/rules';
import { isEqual } from 'es-toolkit';
import type { Db } from '../../db/database';
import { found, Problem } from '../../problem';
import type { WholeRoute } from '../routes/service';
import type { Entry } from './entries';
import type { Planning } from './plan';
import { findPlacedRooms, type PlacedRoom } from './queries';
import { refuseRepeat, type Outcome } from './report';
import { readStoredRoutes, type StoredRoute } from './stored-routes';
import { minutesOf, readingsOf, weekdaysOf, wholeNumberOf } from './values';

/** Routes are saved one by one in a single transaction, which must stay short. */
const MOST = { routes: 500, stops: 10_000 };

interface StopInFile extends RouteStop {
  entry: Entry<'routes'>;
  weekdays?: number[];
}

/** A building or a floor need only be given where the number alone would be ambiguous. */
function findRoom(entry: Entry<'routes'>, roomsByNumber: Map<string, PlacedRoom[]>): PlacedRoom {
  const building = matchKey(entry.text('building'));
  const floor = matchKey(entry.text('floor'));
  const number = matchKey(entry.read('roomNumber', roomInput.shape.roomNumber));
  const among = (numbers: string[], floors: string[]): PlacedRoom[] =>
    numbers
      .flatMap((one) => roomsByNumber.get(one) ?? [])
      .filter(
        (one) => (!building || one.building === building) && (!floor || floors.includes(one.floor)),
      );
  const exact = among([number], [floor]);
  const [room, other] = exact.length > 0 ? exact : among(readingsOf(number), readingsOf(floor));
  if (other) throw new Problem('room_ambiguous');
  return found(room, 'room_not_found');
}

/** A file with no minutes leaves a route's own, visit by visit. */
function withOwnMinutes(stops: RouteStop[], stored?: StoredRoute): RouteStop[] {
  const visits = groupBy(stored?.stops ?? [], ({ roomId }) => roomId);
  return stops.map((stop) => ({
    ...stop,
    expectedMinutes: (visits.get(stop.roomId)?.shift() ?? stop).expectedMinutes,
  }));
}

function isSame(stored: StoredRoute, wanted: RouteInput): boolean {
  const walk = ({ stops }: RouteInput): unknown =>
    stops.map(({ roomId, expectedMinutes }) => [roomId, expectedMinutes]);
  return isEqual(walk(stored), walk(wanted)) && isEqual(stored.weekdays, wanted.weekdays);
}

const labelOf = (entry: Entry<'routes'>): string =>
  entry.label('route', 'building', 'floor', 'roomNumber');

export async function planRoutes(
  db: Db,
  { orgId, entries, report }: Planning<'routes'>,
): Promise<WholeRoute[]> {
  const rooms = (await findPlacedRooms(db, orgId)).map((room) => ({
    ...room,
    building: matchKey(room.building),
    floor: matchKey(room.floor),
  }));
  const roomsByNumber = groupBy(rooms, ({ roomNumber }) => matchKey(roomNumber));
  const routes = new Map(
    (await readStoredRoutes(db, orgId)).map((route) => [matchKey(route.name), route]),
  );
  const plan: WholeRoute[] = [];

  function readStop(
    entry: Entry<'routes'>,
    index: number,
    firstRows: Map<string, number>,
  ): StopInFile {
    entry.read('route', routeInput.shape.name);
    if (index >= MAX_STOPS) throw new Problem('too_many_stops');
    const order = entry.has('order')
      ? entry.read('order', routeStop.shape.order, wholeNumberOf)
      : index + 1;
    refuseRepeat(firstRows, String(order), 'order_repeated');
    firstRows.set(String(order), entry.row);
    return {
      entry,
      order,
      roomId: findRoom(entry, roomsByNumber).id,
      expectedMinutes: entry.read('expectedMinutes', routeStop.shape.expectedMinutes, minutesOf),
      weekdays: entry.optional('weekdays', weekdays, weekdaysOf),
    };
  }

  function take(first: Entry<'routes'>, read: StopInFile[], stored?: StoredRoute): Outcome {
    const stops = read
      .map(({ roomId, order, expectedMinutes }) => ({ roomId, order, expectedMinutes }))
      .sort((a, b) => a.order - b.order);
    const wanted = {
      name: first.text('route'),
      stops: first.has('expectedMinutes') ? stops : withOwnMinutes(stops, stored),
      weekdays: read.find((stop) => stop.weekdays)?.weekdays ?? stored?.weekdays,
    };
    if (stored && isSame(stored, wanted)) return 'unchanged';
    plan.push({ ...wanted, id: stored?.id });
    return stored ? 'updated' : 'created';
  }

  for (const [key, rows] of groupBy(entries, (entry) => matchKey(entry.text('route')))) {
    const firstRows = new Map<string, number>();
    const results = rows.map((entry, index) =>
      report.attempt(entry.row, labelOf(entry), () => readStop(entry, index, firstRows)),
    );
    const read = results.filter((stop) => stop !== undefined);
    const bad = rows[results.indexOf(undefined)];
    if (bad) {
      // Saved without that stop, the route would quietly leave a room uncleaned.
      const problem = new Problem('route_has_bad_row', { row: bad.row });
      read.forEach(({ entry }) => report.skip(entry.row, labelOf(entry), problem));
    } else {
      report.judge(rows[0].row, rows[0].label('route'), () => take(rows[0], read, routes.get(key)));
    }
  }
  if (plan.length > MOST.routes || sumBy(plan, ({ stops }) => stops.length) > MOST.stops) {
    throw new Problem('too_many_routes', MOST);
  }
  return plan;
}
