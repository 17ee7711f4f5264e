// Whoever changes the plan first locks the organisation, so such changes take turns. Uploads lock
// only people, which is why `lockNights` takes those locks before it trusts a night's attendance.
import {
  addDays,
  copyStops,
  groupBy,
  localDate,
  nightState,
  nightWindow,
  reviseStops,
  takesEdits,
  unique,
  withCopy,
  WORK_DATE_REACH,
} from '@ronde/rules';
import { isEqual } from 'es-toolkit';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { AssignmentRow, PlannedTimes } from '../../db/tables/planning';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { lockCrew, refreshShifts, refreshSummaries, scopeOf } from '../figures/service';
import { lockOrganisation, zoneOf } from '../organisations/service';
import { findUser } from '../users/service';
import {
  deleteNights,
  findCurrentStops,
  findNights,
  findRoute,
  saveNights,
  setThresholdAfter,
  type NightFilter,
} from './queries';

export { findCurrentStops, findNightNames, findNights, findRoute } from './queries';

type Posting = PlannedTimes & Pick<AssignmentRow, 'routeId' | 'userId' | 'patternId'>;

export async function assertCanWork(db: Db, orgId: string, userId: string): Promise<void> {
  const { active } = found(await findUser(db, { orgId, id: userId }), 'person_not_found');
  if (!active) throw new Problem('person_inactive');
}

export async function assertLiveRoute(db: Db, orgId: string, routeId: string): Promise<void> {
  const { archived } = found(await findRoute(db, orgId, routeId), 'route_not_found');
  if (archived) throw new Problem('route_archived');
}

export async function lockNights(
  tx: Tx,
  orgId: string,
  filter: NightFilter,
): Promise<AssignmentRow[]> {
  await lockCrew(tx, orgId, scopeOf(await findNights(tx.db, orgId, filter)));
  return findNights(tx.db, orgId, filter);
}

/** Every night that may not be over yet, and some that are. */
function lockRecentNights(
  tx: Tx,
  organisation: OrganisationRow,
  filter: NightFilter,
): Promise<AssignmentRow[]> {
  const since = addDays(localDate(zoneOf(organisation), tx.now), -WORK_DATE_REACH - 1);
  return lockNights(tx, organisation.id, { ...filter, since });
}

/** Each night gets its own copy of the route and the threshold as they now stand. */
export async function addNights(
  tx: Tx,
  organisation: OrganisationRow,
  posting: Posting,
  dates: string[],
): Promise<AssignmentRow[]> {
  const stops = copyStops(await findCurrentStops(tx.db, [posting.routeId]));
  const nights = dates.map((date) => ({
    ...posting,
    ...nightWindow(zoneOf(organisation), date, posting.plannedStart, posting.plannedEnd),
    id: newId(),
    orgId: organisation.id,
    date,
    lateAfterMinutes: organisation.settings.alertRules.missed_stop.threshold,
    stops,
    earlierCopies: null,
    replacementId: null,
    started: false,
    onShift: false,
  }));
  await saveNights(tx.db, nights);
  await refreshShifts(tx, organisation, scopeOf(nights));
  return nights;
}

function withWindow(organisation: OrganisationRow, night: AssignmentRow): AssignmentRow {
  const { date, plannedStart, plannedEnd } = night;
  return { ...night, ...nightWindow(zoneOf(organisation), date, plannedStart, plannedEnd) };
}

export async function changeNight(
  tx: Tx,
  organisation: OrganisationRow,
  night: AssignmentRow,
  changes: Partial<Omit<Posting, 'routeId'> & Pick<AssignmentRow, 'replacementId'>>,
): Promise<AssignmentRow> {
  const changed = withWindow(organisation, { ...night, ...changes });
  await tx.lock('users', changed.userId);
  await saveNights(tx.db, [changed]);
  await refreshShifts(tx, organisation, scopeOf([night, changed]));
  return changed;
}

export async function removeNights(
  tx: Tx,
  organisation: OrganisationRow,
  nights: AssignmentRow[],
): Promise<void> {
  // Read first: the replacements that tie the crew together go with the nights.
  const crew = await lockCrew(tx, organisation.id, scopeOf(nights));
  await deleteNights(tx.db, nights);
  await refreshShifts(tx, organisation, crew);
}

/** The nights that nobody has begun and whose planned start has not passed. */
export async function lockComingNights(
  tx: Tx,
  organisation: OrganisationRow,
  filter: NightFilter,
): Promise<AssignmentRow[]> {
  const nights = await lockRecentNights(tx, organisation, filter);
  return nights.filter((night) => nightState(night, tx.now) === 'upcoming');
}

/** After a change of time zone, the coming nights keep their local times. */
export async function retimeComingNights(tx: Tx, orgId: string): Promise<void> {
  const organisation = await lockOrganisation(tx, orgId);
  const coming = await lockComingNights(tx, organisation, {});
  await saveNights(
    tx.db,
    coming.map((night) => withWindow(organisation, night)),
  );
  await refreshSummaries(tx, orgId, scopeOf(coming));
}

/** Carries a change of stops, room status or threshold to those of these nights that still take edits. */
export async function reviseOpenNights(tx: Tx, orgId: string, filter: NightFilter): Promise<void> {
  const organisation = await lockOrganisation(tx, orgId);
  const recent = await lockRecentNights(tx, organisation, filter);
  const open = recent.filter((night) => takesEdits(night, tx.now));
  const currentStops = await findCurrentStops(tx.db, unique(open.map(({ routeId }) => routeId)));
  const routes = groupBy(currentStops, ({ routeId }) => routeId);
  const lateAfterMinutes = organisation.settings.alertRules.missed_stop.threshold;
  const tomorrow = addDays(localDate(zoneOf(organisation), tx.now), 1);

  const revised = open.flatMap((night) => {
    const route = routes.get(night.routeId) ?? [];
    // No phone can have begun a night that far ahead, so its copy need not remember anything.
    const stops =
      night.date > tomorrow ? copyStops(route) : reviseStops(night.stops, route, tx.now);
    const copy = { stops, lateAfterMinutes };
    return isEqual({ ...night, ...copy }, night) ? [] : withCopy(night, copy, tx.now);
  });
  await saveNights(tx.db, revised);
  await refreshSummaries(tx, orgId, scopeOf(revised));
}

/** Nobody can be late yet for a night far ahead, so those have no figures to work out again. */
export async function followThreshold(tx: Tx, orgId: string): Promise<void> {
  const organisation = await lockOrganisation(tx, orgId);
  const until = addDays(localDate(zoneOf(organisation), tx.now), 1);
  await reviseOpenNights(tx, orgId, { until });
  await setThresholdAfter(
    tx.db,
    orgId,
    until,
    organisation.settings.alertRules.missed_stop.threshold,
  );
}
