import type { AssignmentChanges, AssignmentInput } from '@ronde/contract';
import { nightState } from '@ronde/rules';
import type { Tx } from '../../context';
import type { AssignmentRow } from '../../db/tables/planning';
import { found, Problem } from '../../problem';
import { readOutcomes } from '../figures/service';
import { lockOrganisation } from '../organisations/service';
import { exceptFromPattern } from '../schedule/service';
import {
  addNights,
  assertCanWork,
  assertLiveRoute,
  changeNight,
  findNights,
  lockNights,
  removeNights,
} from './service';

async function assertFreeFor(
  { db }: Tx,
  orgId: string,
  { routeId, userId, date }: AssignmentInput,
): Promise<void> {
  await assertCanWork(db, orgId, userId);
  const [twin] = await findNights(db, orgId, { routeId, userId, date });
  if (twin) throw new Problem('already_assigned');
}

/** A night that is edited by itself no longer follows its pattern. */
async function takeForEditing(tx: Tx, orgId: string, id: string): Promise<AssignmentRow> {
  const night = found((await lockNights(tx, orgId, { id }))[0]);
  await exceptFromPattern(tx, night);
  return { ...night, patternId: null };
}

export async function createAssignment(
  tx: Tx,
  orgId: string,
  input: AssignmentInput,
): Promise<AssignmentRow> {
  const organisation = await lockOrganisation(tx, orgId);
  await assertLiveRoute(tx.db, orgId, input.routeId);
  await assertFreeFor(tx, orgId, input);
  const { date, ...posting } = { plannedStart: null, plannedEnd: null, patternId: null, ...input };
  return found((await addNights(tx, organisation, posting, [date]))[0]);
}

export async function updateAssignment(
  tx: Tx,
  orgId: string,
  id: string,
  changes: AssignmentChanges,
): Promise<AssignmentRow> {
  const organisation = await lockOrganisation(tx, orgId);
  const night = await takeForEditing(tx, orgId, id);
  if (nightState(night, tx.now) === 'over') throw new Problem('night_over');
  const { userId = night.userId } = changes;
  if (userId === night.userId) return changeNight(tx, organisation, night, changes);
  if (night.started) throw new Problem('night_started');
  if (night.replacementId) throw new Problem('night_replaced');
  await assertFreeFor(tx, orgId, { ...night, userId });
  return changeNight(tx, organisation, night, changes);
}

/** A past night too, or one entered by mistake would count as missed for ever. */
export async function deleteAssignment(tx: Tx, orgId: string, id: string): Promise<void> {
  const organisation = await lockOrganisation(tx, orgId);
  const night = await takeForEditing(tx, orgId, id);
  const [outcome] = await readOutcomes(tx.db, orgId, [night], tx.now);
  if (outcome?.stops.some(({ visit, skip }) => visit ?? skip)) throw new Problem('night_worked');
  await removeNights(tx, organisation, [night]);
}
