import {
  DAY,
  groupBy,
  idsOf,
  localInstant,
  indexById,
  resolveShifts,
  unique,
  withWorkDates,
  WORK_DATE_REACH,
  type ShiftSpan,
  type Zone,
} from '@ronde/rules';
import { isEqual, partition } from 'es-toolkit';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import { rangeAround, withHolders, withPartners, type Crew } from './crews';
import {
  findEvents,
  findReplacements,
  findShiftsBegun,
  findWindows,
  type StoredEvent,
} from './queries';
import { saveShifts } from './summary-queries';

function resolveEach<Source extends { id: string; userId: string; events: StoredEvent[] }>(
  sources: Source[],
  now: number,
): (Source & ShiftSpan)[] {
  const people = [...groupBy(sources, ({ userId }) => userId).values()];
  return people.flatMap((own) => resolveShifts(own, now));
}

/**
 * Works out afresh the start, end, state and work date of each of the crew's shifts that could
 * belong to its dates. Answers with the dates that the changed shifts had before and have now.
 */
export async function placeShifts({ db, now }: Tx, crew: Crew, zone: Zone): Promise<string[]> {
  const { orgId } = crew;
  const reach = rangeAround(crew.dates, WORK_DATE_REACH);
  const from = localInstant(zone, reach.from, '00:00');
  const until = localInstant(zone, reach.to, '00:00') + DAY;

  // What lies around them is only read: it can end a shift, or lend it a date.
  const surroundings = rangeAround(crew.dates, 2 * WORK_DATE_REACH);
  const replacements = await findReplacements(db, orgId, surroundings);
  const userIds = withPartners(crew.userIds, replacements);
  const windows = withHolders(await findWindows(db, orgId, userIds, surroundings), replacements);
  const nearby = await findShiftsBegun(db, orgId, {
    userIds,
    from: from - 2 * DAY,
    until: until + DAY,
  });
  const [own, others] = partition(
    nearby,
    ({ userId, startAt }) => startAt >= from && crew.userIds.includes(userId),
  );

  const stored = indexById(own);
  const events = groupBy(await findEvents(db, [...stored.keys()]), ({ shiftId }) => shiftId);
  const sources = own.map((shift) => ({ ...shift, events: events.get(shift.id) ?? [] }));
  const resolved = resolveEach(sources, now).filter(({ startAt }) => startAt <= until);
  const changed = withWorkDates(resolved, windows, others, zone)
    .map(({ events, ...shift }) => shift)
    .filter((shift) => !isEqual(shift, stored.get(shift.id)));

  await saveShifts(db, changed);
  return changed.flatMap(({ id, workDate }) => [workDate, stored.get(id)?.workDate ?? workDate]);
}

/** By id, these shifts as their phones recorded them: with nothing corrected, and nothing added. */
export async function findRecordedSpans(
  db: Db,
  orgId: string,
  shifts: ShiftRow[],
  now: number,
): Promise<Map<string, ShiftSpan>> {
  if (shifts.length === 0) return new Map();
  const starts = shifts.map(({ startAt }) => startAt);
  const nearby = await findShiftsBegun(db, orgId, {
    userIds: unique(shifts.map(({ userId }) => userId)),
    from: Math.min(...starts) - DAY,
    until: Math.max(...starts) + DAY,
  });
  const events = groupBy(await findEvents(db, idsOf(nearby)), ({ shiftId }) => shiftId);
  const sources = nearby.map(({ id, userId }) => ({ id, userId, events: events.get(id) ?? [] }));
  return new Map(resolveEach(sources, now).map((span) => [span.id, span]));
}
