import {
  addDays,
  copyStops,
  DAY,
  localInstant,
  nightWindow,
  resolveShifts,
  timelineOf,
  type NightPlan,
  type ScanFact,
  type ShiftEventFact,
  type ShiftFacts,
  type SkipFact,
  type Timeline,
  type WorkedShift,
  type Zone,
} from '../src';

export const TORONTO: Zone = [
  [0, -300],
  [Date.parse('2026-03-08T07:00Z'), -240],
  [Date.parse('2026-11-01T06:00Z'), -300],
];
export const MONDAY = '2026-01-12';

/** A time of the night that begins on `date`: before noon is the next morning. */
export function at(time: string, date = MONDAY): number {
  const day = time < '12' ? addDays(date, 1) : date;
  return localInstant(TORONTO, day, time.slice(0, 5)) + Number(time.slice(6)) * 1000;
}

let lastId = 0;
function fact(time: string | number): { id: string; shiftId: string; at: number } {
  const id = String(++lastId).padStart(8, '0');
  return { id, shiftId: 'shift', at: typeof time === 'number' ? time : at(time) };
}

export function event(
  kind: ShiftEventFact['kind'],
  time: string | number,
  minutes?: number,
): ShiftEventFact {
  return { ...fact(time), kind, minutes };
}

export function arrive(roomId: string, time: string | number, more?: Partial<ScanFact>): ScanFact {
  const stickerId = `${roomId} door`;
  return { ...fact(time), kind: 'arrive', roomId, stickerId, inService: true, ...more };
}

export function done(roomId: string, time: string | number, more?: Partial<ScanFact>): ScanFact {
  return arrive(roomId, time, { kind: 'done', ...more });
}

export function skip(roomId: string, time: string, reason: SkipFact['reason']): SkipFact {
  return { ...fact(time), roomId, reason };
}

interface ShiftSketch {
  userId?: string;
  start?: string | number;
  end?: string | number;
  now?: string;
  events?: ShiftEventFact[];
  scans?: ScanFact[];
  skips?: SkipFact[];
}

/** Monday's shift from 22:00, seen long afterwards unless `now` says otherwise. */
export function worked(sketch: ShiftSketch): WorkedShift & ShiftFacts & Timeline {
  const { userId = 'ana', start = '22:00', end, now, scans = [], skips = [] } = sketch;
  const opening = event('start', start);
  const events = [opening, ...(sketch.events ?? []), ...(end ? [event('end', end)] : [])];
  const [shift] = resolveShifts(
    [{ id: opening.id, userId, workDate: MONDAY, events, scans, skips }],
    now ? at(now) : opening.at + DAY,
  );
  if (!shift) throw new Error('A shift with a start always resolves');
  return { ...shift, ...timelineOf(shift) };
}

/** Ana's assignment for Monday, 22:00 to 06:00. Stops read like `A:20 B:30`, or 10 min each. */
export function plan(stops: string, more?: Partial<NightPlan>): NightPlan {
  return {
    id: stops,
    userId: 'ana',
    formerHolders: [],
    date: MONDAY,
    ...nightWindow(TORONTO, more?.date ?? MONDAY, '22:00', '06:00'),
    lateAfterMinutes: 15,
    stops: copyStops(route(stops)),
    ...more,
  };
}

/** A room in lower case is not rolled out. */
export function route(stops: string): Parameters<typeof copyStops>[0] {
  return stops.split(' ').map((stop) => {
    const [room = '', minutes = 10] = stop.split(':');
    const roomId = room.toUpperCase();
    return {
      roomId,
      buildingId: 'main',
      expectedMinutes: Number(minutes),
      active: room === roomId,
    };
  });
}
