import { copyStops, nightWindow } from '@ronde/rules';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { AssignmentRow, PlannedTimes } from '../../db/tables/planning';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { lockCrew, refreshShifts, scopeOf } from '../figures/service';
import { zoneOf } from '../organisations/service';
import { findUser } from '../users/service';
import { deleteNights, findCurrentStops, findRoute, saveNights } from './queries';

export { lockComingNights, lockNights } from './locking';
export { findCurrentStops, findNightNames, findNights, findOutlines, findRoute } from './queries';
export { reviseOpenNights } from './revisions';

type Posting = PlannedTimes & Pick<AssignmentRow, 'routeId' | 'userId' | 'patternId'>;

export async function assertCanWork(db: Db, orgId: string, userId: string): Promise<void> {
  const { active } = found(await findUser(db, { orgId, id: userId }), 'person_not_found');
  if (!active) throw new Problem('person_inactive');
}

export async function assertLiveRoute(db: Db, orgId: string, routeId: string): Promise<void> {
  const { archived } = found(await findRoute(db, orgId, routeId), 'route_not_found');
  if (archived) throw new Problem('route_archived');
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

export async function changeNight(
  tx: Tx,
  organisation: OrganisationRow,
  night: AssignmentRow,
  changes: Partial<Omit<Posting, 'routeId'> & Pick<AssignmentRow, 'replacementId'>>,
): Promise<AssignmentRow> {
  const { date, plannedStart, plannedEnd } = { ...night, ...changes };
  const window = nightWindow(zoneOf(organisation), date, plannedStart, plannedEnd);
  const changed = { ...night, ...changes, ...window };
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
