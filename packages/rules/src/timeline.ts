import { breaksOf, type Break } from './breaks';
import { inTimeOrder, type ScanFact, type ShiftCorrection, type ShiftEventFact } from './facts';
import { segmentsOf, TIME_FLAGS, type Activity, type Segment } from './segments';
import { placeInShift, type ShiftSpan } from './shift-span';
import { visitsOf, type Visit } from './visits';

export const SHIFT_FLAGS = [...TIME_FLAGS, 'overlong_break', 'scans_outside', 'corrected'] as const;
export type ShiftFlag = (typeof SHIFT_FLAGS)[number];

export interface ShiftFacts extends ShiftSpan {
  events: readonly ShiftEventFact[];
  scans: readonly ScanFact[];
  correction?: ShiftCorrection | null;
}

export interface Timeline {
  segments: Segment[];
  visits: Visit[];
  breaks: Break[];
  /** Exact milliseconds, which add up to the shift. */
  activityMs: Record<Activity, number>;
  lastFactAt: number;
  lastScan: ScanFact | null;
  flags: ShiftFlag[];
}

function correctedBreaks(correction: ShiftCorrection, shiftEndAt: number | null): Break[] {
  return correction.breaks
    .map(({ startAt, endAt, minutes }) => ({
      startAt,
      endAt: Math.min(endAt, shiftEndAt ?? Infinity),
      minutes,
      overlong: false,
    }))
    .filter(({ startAt, endAt }) => endAt > startAt);
}

/**
 * Everything that one shift's facts say about its time. A fact that turns out to lie outside the
 * shift is left out, just as it is refused when it arrives after the shift's end is known.
 */
export function timelineOf(shift: ShiftFacts): Timeline {
  const events = inTimeOrder(shift.events).flatMap((event) => placeInShift(shift, event) ?? []);
  const scans = inTimeOrder(shift.scans).flatMap((scan) => placeInShift(shift, scan) ?? []);
  const lastScan = scans[scans.length - 1] ?? null;
  const lastFactAt = Math.max(
    events[events.length - 1]?.at ?? shift.startAt,
    lastScan?.at ?? shift.startAt,
  );
  const breaks = shift.correction
    ? correctedBreaks(shift.correction, shift.endAt)
    : breaksOf(events, scans, shift.endAt);
  const segments = segmentsOf(shift, scans, breaks, lastFactAt);

  const activityMs = { in_room: 0, between_rooms: 0, break: 0, unaccounted: 0 };
  for (const { activity, startAt, endAt } of segments) activityMs[activity] += endAt - startAt;

  const raised: Record<ShiftFlag, boolean> = {
    estimated: segments.some(({ flags }) => flags.includes('estimated')),
    capped: segments.some(({ flags }) => flags.includes('capped')),
    clock_skew: [...events, ...scans].some((fact) => fact.clockSkew),
    overlong_break: breaks.some((taken) => taken.overlong),
    scans_outside: scans.length < shift.scans.length,
    corrected: shift.correction != null,
  };

  return {
    segments,
    visits: visitsOf(scans, segments),
    breaks,
    activityMs,
    lastFactAt,
    lastScan,
    flags: SHIFT_FLAGS.filter((flag) => raised[flag]),
  };
}
