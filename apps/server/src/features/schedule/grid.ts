import type { DateRange, ScheduleEntry, ScheduleRow } from '@ronde/contract';
import {
  addDays,
  datesBetween,
  groupBy,
  localDate,
  nightState,
  PATTERN_HORIZON_DAYS,
  patternDates,
  weekdayOf,
} from '@ronde/rules';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import { zoneOf } from '../organisations/service';
import {
  findPatterns,
  findRoutes,
  findScheduledNights,
  type NamedPattern,
  type ScheduledNight,
} from './queries';

type Entry = ScheduleEntry & { routeId: string; date: string };

function madeEntry(night: ScheduledNight, now: number): Entry {
  return {
    state: nightState(night, now),
    ...night,
    planned: night.planned ?? 0,
    visited: night.visited ?? 0,
  };
}

function foreseenEntry(pattern: NamedPattern, date: string): Entry {
  return {
    ...pattern,
    id: null,
    patternId: pattern.id,
    replacementId: null,
    date,
    state: 'upcoming',
    planned: 0,
    visited: 0,
  };
}

export async function readSchedule(
  db: Db,
  organisation: OrganisationRow,
  range: DateRange,
  now: number,
): Promise<ScheduleRow[]> {
  const today = localDate(zoneOf(organisation), now);
  const horizon = addDays(today, PATTERN_HORIZON_DAYS);
  const nights = await findScheduledNights(db, organisation.id, range);
  const made = new Set(nights.map(({ patternId, date }) => `${patternId} ${date}`));
  const patterns = range.to > horizon ? await findPatterns(db, organisation.id, {}) : [];
  const foreseen = patterns.flatMap((pattern) =>
    patternDates(pattern, range.from, range.to)
      .filter((date) => date > horizon && !made.has(`${pattern.id} ${date}`))
      .map((date) => foreseenEntry(pattern, date)),
  );
  const entries = [...nights.map((night) => madeEntry(night, now)), ...foreseen];
  const entriesByRoute = groupBy(entries, ({ routeId }) => routeId);
  const dates = datesBetween(range.from, range.to);

  return (await findRoutes(db, organisation.id))
    .filter(({ id, archived }) => !archived || entriesByRoute.has(id))
    .map(({ id, name, weekdays, archived }) => ({
      routeId: id,
      routeName: name,
      nights: dates.map((date) => {
        const assignments = entriesByRoute.get(id)?.filter((entry) => entry.date === date) ?? [];
        const due = !archived && date >= today && weekdays.includes(weekdayOf(date));
        return { date, assignments, uncovered: due && assignments.length === 0 };
      }),
    }));
}
