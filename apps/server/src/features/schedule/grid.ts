import type { DateRange, ScheduleEntry, ScheduleRow } from '@ronde/contract';
import {
  addDays,
  compareIds,
  datesBetween,
  groupBy,
  indexById,
  localDate,
  nightState,
  PATTERN_HORIZON_DAYS,
  patternDates,
  unique,
  weekdayOf,
} from '@ronde/rules';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import { together } from '../../db/together';
import { found } from '../../problem';
import { findOutlines } from '../assignments/service';
import { zoneOf } from '../organisations/service';
import { findNames } from '../users/service';
import { findCounts, findPatterns, findRoutes, type NamedPattern } from './queries';

type Entry = ScheduleEntry & { routeId: string; date: string };

/** By when they end. */
async function readMade(db: Db, orgId: string, range: DateRange, now: number): Promise<Entry[]> {
  const [nights, counts] = await together([
    findOutlines(db, orgId, { since: range.from, until: range.to }),
    findCounts(db, orgId, range).then(indexById),
  ]);
  const names = await findNames(db, orgId, unique(nights.map(({ userId }) => userId)));
  return nights
    .sort((a, b) => a.closesAt - b.closesAt || compareIds(a.id, b.id))
    .map((night) => ({
      state: nightState(night, now),
      userName: found(names.get(night.userId)),
      planned: counts.get(night.id)?.planned ?? 0,
      visited: counts.get(night.id)?.visited ?? 0,
      id: night.id,
      routeId: night.routeId,
      userId: night.userId,
      date: night.date,
      plannedStart: night.plannedStart,
      plannedEnd: night.plannedEnd,
      patternId: night.patternId,
      replacementId: night.replacementId,
    }));
}

function foreseenEntry(pattern: NamedPattern, date: string): Entry {
  return {
    patternId: pattern.id,
    replacementId: null,
    date,
    state: 'upcoming',
    planned: 0,
    visited: 0,
    ...pattern,
    id: null,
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
  const dates = datesBetween(range.from, range.to);
  const days = dates.map((date) => ({ date, weekday: weekdayOf(date) }));
  const made = groupBy(await readMade(db, organisation.id, range, now), ({ routeId }) => routeId);
  const patterns = groupBy(
    range.to > horizon ? await findPatterns(db, organisation.id, {}) : [],
    ({ routeId }) => routeId,
  );

  function entriesOf(routeId: string): Entry[] {
    const nights: Entry[] = made.get(routeId) ?? [];
    const foreseen = (patterns.get(routeId) ?? []).flatMap((pattern) =>
      patternDates(pattern, range.from, range.to)
        .filter((date) => date > horizon)
        .filter(
          (date) => !nights.some((night) => night.date === date && night.patternId === pattern.id),
        )
        .map((date) => foreseenEntry(pattern, date)),
    );
    return [...nights, ...foreseen];
  }

  return (await findRoutes(db, organisation.id))
    .filter(({ id, archived }) => !archived || made.has(id))
    .map(({ id, name, weekdays, archived }) => {
      const entries = groupBy(entriesOf(id), ({ date }) => date);
      const nights = days.map(({ date, weekday }) => {
        const assignments = entries.get(date) ?? [];
        const due = !archived && date >= today && weekdays.includes(weekday);
        return { date, assignments, uncovered: due && assignments.length === 0 };
      });
      return { routeId: id, routeName: name, nights };
    });
}
