// Whoever changes the plan first locks the organisation, so such changes take turns. Uploads lock
// only people, so those locks are taken too before a night's attendance is trusted.
import { addDays, localDate, nightState, WORK_DATE_REACH } from '@ronde/rules';
import type { Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { AssignmentRow } from '../../db/tables/planning';
import { lockCrew, scopeOf } from '../figures/service';
import { zoneOf } from '../organisations/service';
import { findNights, findOutlines, type NightFilter } from './queries';

/** Every night before this date is over. */
export function firstOpenDate(organisation: OrganisationRow, now: number): string {
  return addDays(localDate(zoneOf(organisation), now), -WORK_DATE_REACH - 1);
}

export async function lockHolders(tx: Tx, orgId: string, filter: NightFilter): Promise<void> {
  await lockCrew(tx, orgId, scopeOf(await findOutlines(tx.db, orgId, filter)));
}

export async function lockNights(
  tx: Tx,
  orgId: string,
  filter: NightFilter,
): Promise<AssignmentRow[]> {
  await lockHolders(tx, orgId, filter);
  return findNights(tx.db, orgId, filter);
}

/** The nights that nobody has begun and whose planned start has not passed. */
export async function lockComingNights(
  tx: Tx,
  organisation: OrganisationRow,
  filter: NightFilter,
): Promise<AssignmentRow[]> {
  const since = firstOpenDate(organisation, tx.now);
  const nights = await lockNights(tx, organisation.id, { ...filter, since });
  return nights.filter((night) => nightState(night, tx.now) === 'upcoming');
}
