// People type a night as clock times alone. These functions find the instants that they mean.
import { addDays } from './calendar';
import { LONGEST_SHIFT_HOURS } from './corrections';
import { DAY, HOUR, MINUTE } from './units';
import { localDate, localInstant, localTime, wallClock, type Zone } from './zone';

export interface TypedTime {
  /** `HH:MM` */
  time: string;
  /** Of a time that the clocks show twice, the second is meant. */
  repeated: boolean;
}

export function typedTimeOf(zone: Zone, at: number): TypedTime {
  const time = localTime(zone, at);
  return { time, repeated: at - localInstant(zone, localDate(zone, at), time) >= MINUTE };
}

/** When the clocks showed `time` closest to `near`. A time that they repeat is the first. */
function nearestInstant(zone: Zone, time: string, near: number): number {
  const date = localDate(zone, near);
  return [-1, 0, 1]
    .map((days) => localInstant(zone, addDays(date, days), time))
    .reduce((best, at) => (Math.abs(at - near) < Math.abs(best - near) ? at : best));
}

/** When the clocks, having gone back, show the time of `at` again. Null if they don't. */
function repeatOf(zone: Zone, at: number): number | null {
  const shown = (instant: number): number => wallClock(zone, instant).getTime();
  const setBackBy = shown(at) + DAY - shown(at + DAY);
  return setBackBy > 0 && shown(at + setBackBy) === shown(at) ? at + setBackBy : null;
}

export function isShownTwice(zone: Zone, at: number): boolean {
  return typedTimeOf(zone, at).repeated || repeatOf(zone, at) !== null;
}

/** The instant within half a day of `near`. A time in the same minute as one of `kept` keeps its seconds. */
export function instantNear(
  zone: Zone,
  { time, repeated }: TypedTime,
  near: number,
  kept: readonly number[] = [],
): number {
  const first = nearestInstant(zone, time, near);
  const at = repeated ? (repeatOf(zone, first) ?? first) : first;
  return kept.find((exact) => exact >= at && exact < at + MINUTE) ?? at;
}

/**
 * A later time of the shift that began at `startAt`. It runs into the next day only as far as a shift
 * can last, so that 22:00 to 21:00 is a mistake to refuse, and not 23 hours to pay.
 */
export function instantInShift(
  zone: Zone,
  typed: TypedTime,
  startAt: number,
  kept?: readonly number[],
): number {
  return instantNear(zone, typed, startAt + LONGEST_SHIFT_HOURS * HOUR - DAY / 2, kept);
}
