import { DAY, type Zone } from '@ronde/rules';
import { memoize } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';
import { Problem } from '../../problem';

const FIRST_INSTANT = '2000-01-01T00:00Z';
const LAST_YEAR = 2060;
const NANOSECONDS_PER_MINUTE = 60e9;

const tabulate = memoize((timezone: string): Zone => {
  const changes: [number, number][] = [];
  let at: Temporal.ZonedDateTime | null =
    Temporal.Instant.from(FIRST_INSTANT).toZonedDateTimeISO(timezone);
  for (; at && at.year <= LAST_YEAR; at = at.getTimeZoneTransition('next')) {
    changes.push([at.epochMilliseconds, at.offsetNanoseconds / NANOSECONDS_PER_MINUTE]);
  }
  return changes;
});

export function zoneOf({ timezone }: { timezone: string }): Zone {
  return tabulate(timezone);
}

/** The part of a zone that a phone has use for. */
export function nearbyYears(zone: Zone, now: number): [number, number][] {
  const first = zone.findLastIndex(([from]) => from <= now - 10 * 365 * DAY);
  return zone
    .slice(Math.max(first, 0))
    .filter(([from]) => from <= now + 3 * 365 * DAY)
    .map((change) => [...change]);
}

export function canonicalTimezone(name: string): string {
  try {
    return Temporal.Instant.from(FIRST_INSTANT).toZonedDateTimeISO(name).timeZoneId;
  } catch {
    throw new Problem('unknown_timezone');
  }
}
