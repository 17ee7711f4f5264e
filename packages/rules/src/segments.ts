import type { Break } from './breaks';
import type { ScanFact } from './facts';
import type { ShiftSpan } from './shift-span';
import { HOUR } from './units';

const ROOM_TIME_CAP = 4 * HOUR;

export const ACTIVITIES = ['in_room', 'between_rooms', 'break', 'unaccounted'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const TIME_FLAGS = ['estimated', 'capped', 'clock_skew'] as const;
export type TimeFlag = (typeof TIME_FLAGS)[number];

export interface Segment {
  activity: Activity;
  startAt: number;
  endAt: number;
  /** The room and the arrive of an `in_room` segment. */
  roomId: string | null;
  scanId: string | null;
  flags: TimeFlag[];
}

function outsideRooms(activity: Activity, startAt: number, endAt: number): Segment {
  return { activity, startAt, endAt, roomId: null, scanId: null, flags: [] };
}

function inRoom(arrive: ScanFact, leftAt: number, estimated: boolean): Segment[] {
  const endAt = Math.min(leftAt, arrive.at + ROOM_TIME_CAP);
  const raised = { estimated, capped: endAt < leftAt, clock_skew: arrive.clockSkew };
  return [
    {
      activity: 'in_room',
      startAt: arrive.at,
      endAt,
      roomId: arrive.roomId,
      scanId: arrive.id,
      flags: TIME_FLAGS.filter((flag) => raised[flag]),
    },
    outsideRooms('unaccounted', endAt, leftAt),
  ];
}

function without(segment: Segment, taken: Break): Segment[] {
  if (taken.endAt <= segment.startAt || taken.startAt >= segment.endAt) return [segment];
  return [
    { ...segment, endAt: taken.startAt },
    { ...segment, startAt: taken.endAt },
  ].filter(hasLength);
}

function hasLength(segment: Segment): boolean {
  return segment.endAt > segment.startAt;
}

/**
 * Cuts a shift into segments that follow one another with no gap or overlap, from its start to its
 * end or, while it is active, to its last fact. `scans` are those within it, oldest first.
 */
export function segmentsOf(
  shift: ShiftSpan,
  scans: readonly ScanFact[],
  breaks: readonly Break[],
  lastFactAt: number,
): Segment[] {
  const countedUntil = shift.endAt ?? lastFactAt;
  const knownUntil = shift.state === 'ended' ? countedUntil : lastFactAt;

  const work = [
    outsideRooms('between_rooms', shift.startAt, scans[0]?.at ?? knownUntil),
    ...scans.flatMap((scan, index) => {
      const next = scans[index + 1];
      const until = next?.at ?? knownUntil;
      return scan.kind === 'arrive' && (next || shift.state === 'ended')
        ? inRoom(scan, until, !next)
        : outsideRooms('between_rooms', scan.at, until);
    }),
    outsideRooms('unaccounted', knownUntil, countedUntil),
  ];

  return breaks
    .reduce((rest, taken) => rest.flatMap((segment) => without(segment, taken)), work)
    .concat(
      breaks.map(({ startAt, endAt }) =>
        outsideRooms('break', startAt, Math.min(endAt, countedUntil)),
      ),
    )
    .filter(hasLength)
    .sort((a, b) => a.startAt - b.startAt);
}
