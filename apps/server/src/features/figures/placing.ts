import {
  DAY,
  groupBy,
  localInstant,
  resolveShifts,
  withWorkDates,
  WORK_DATE_REACH,
  type Zone,
} from '@ronde/rules';
import { isEqual, partition } from 'es-toolkit';
import type { Tx } from '../../context';
import { rangeAround, withHolders, withPartners, type Crew } from './crews';
import { findEvents, findReplacements, findShiftsBegun, findWindows } from './queries';
import { saveShifts } from './summary-queries';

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

  const stored = new Map(own.map((shift) => [shift.id, shift]));
  const events = groupBy(await findEvents(db, [...stored.keys()]), ({ shiftId }) => shiftId);
  const sources = own.map((shift) => ({ ...shift, events: events.get(shift.id) ?? [] }));
  const resolved = [...groupBy(sources, ({ userId }) => userId).values()]
    .flatMap((ofOnePerson) => resolveShifts(ofOnePerson, now))
    .filter(({ startAt }) => startAt <= until);
  const changed = withWorkDates(resolved, windows, others, zone)
    .map(({ events, ...shift }) => shift)
    .filter((shift) => !isEqual(shift, stored.get(shift.id)));

  await saveShifts(db, changed);
  return changed.flatMap(({ id, workDate }) => [workDate, stored.get(id)?.workDate ?? workDate]);
}
