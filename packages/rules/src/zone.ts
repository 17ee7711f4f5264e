import { DAY, MINUTE } from './units';

/**
 * A time zone as its changes of UTC offset, oldest first; the first also covers earlier times.
 * The server works the table out, so no phone's own zone data can change a figure.
 */
export type Zone = readonly (readonly [from: number, offsetMinutes: number])[];

function offsetAt(zone: Zone, at: number): number {
  let minutes = zone[0]?.[1] ?? 0;
  for (const [from, offsetMinutes] of zone) {
    if (from > at) break;
    minutes = offsetMinutes;
  }
  return minutes * MINUTE;
}

/** A Date whose UTC fields read as the zone's clock does at that instant. */
export function wallClock(zone: Zone, at: number): Date {
  return new Date(at + offsetAt(zone, at));
}

export function localDate(zone: Zone, at: number): string {
  return wallClock(zone, at).toISOString().slice(0, 10);
}

/** As `HH:MM`. */
export function localTime(zone: Zone, at: number): string {
  return wallClock(zone, at).toISOString().slice(11, 16);
}

/** As `YYYY-MM-DD HH:MM`, for files. */
export function localDateTime(zone: Zone, at: number, { seconds = false } = {}): string {
  return wallClock(zone, at)
    .toISOString()
    .slice(0, seconds ? 19 : 16)
    .replace('T', ' ');
}

/** A time that the clocks skip moves forward, and one that they repeat is the first. */
export function localInstant(zone: Zone, date: string, time: string): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const byEarlierOffset = wall - offsetAt(zone, wall - DAY);
  const byLaterOffset = wall - offsetAt(zone, wall + DAY);
  const exists = (at: number): boolean => at + offsetAt(zone, at) === wall;
  return !exists(byEarlierOffset) && exists(byLaterOffset) ? byLaterOffset : byEarlierOffset;
}
