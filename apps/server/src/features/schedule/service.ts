import { addDays, localDate, nightWindow, PATTERN_HORIZON_DAYS, patternDates } from '@ronde/rules';
import type { Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { AssignmentRow, PatternRow } from '../../db/tables/planning';
import { addNights, findNights, lockComingNights, removeNights } from '../assignments/service';
import { lockOrganisation, zoneOf } from '../organisations/service';
import { deletePatterns, findAbsences, findPatterns, savePattern } from './queries';

export { readSchedule } from './grid';
export { findPatterns };

/** Makes the nights that the pattern is missing, up to the horizon or else on the one date. */
export async function fillPattern(
  tx: Tx,
  organisation: OrganisationRow,
  pattern: PatternRow,
  only?: string,
): Promise<void> {
  const { id: patternId, routeId, userId, plannedStart, plannedEnd } = pattern;
  const zone = zoneOf(organisation);
  const since = only ?? localDate(zone, tx.now);
  const existing = await findNights(tx.db, organisation.id, { routeId, since });
  const taken = [
    ...existing.filter((night) => night.patternId === patternId || night.userId === userId),
    ...(await findAbsences(tx.db, pattern, since)),
  ].map(({ date }) => date);
  const dates = patternDates(pattern, since, only ?? addDays(since, PATTERN_HORIZON_DAYS)).filter(
    (date) =>
      !taken.includes(date) && nightWindow(zone, date, plannedStart, plannedEnd).closesAt > tx.now,
  );
  await addNights(
    tx,
    organisation,
    { patternId, routeId, userId, plannedStart, plannedEnd },
    dates,
  );
}

/** Stops the pattern that made the night, or that would have, from making it again. */
export async function exceptFromPattern(
  tx: Tx,
  { orgId, patternId, routeId, userId, date }: AssignmentRow,
): Promise<void> {
  const filter = patternId ? { id: patternId } : { routeId, userId };
  for (const pattern of await findPatterns(tx.db, orgId, filter)) {
    if (patternDates(pattern, date, date).length === 0) continue;
    await savePattern(tx.db, { ...pattern, exceptDates: [...pattern.exceptDates, date] });
  }
}

/** Takes a person or a route off the schedule. Past nights, and one under way, stay. */
export async function freeComingNights(
  tx: Tx,
  orgId: string,
  of: { userId: string } | { routeId: string },
): Promise<void> {
  const organisation = await lockOrganisation(tx, orgId);
  const nights = await lockComingNights(tx, organisation, of);
  // A night held as a substitute must not fall back to the person who is absent.
  for (const night of nights) if (night.replacementId) await exceptFromPattern(tx, night);
  await removeNights(tx, organisation, nights);
  await deletePatterns(tx.db, orgId, of);
}
