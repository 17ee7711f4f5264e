import {
  toInstant,
  type Handover,
  type Page,
  type Replacement,
  type ReplacementInput,
  type ReplacementQuery,
  type ReplacementWarnings,
} from '@ronde/contract';
import { supervises, visibleUserId } from '../../access';
import type { Caller, Tx } from '../../context';
import type { Db } from '../../db/database';
import { mapPage } from '../../db/page';
import type { OrganisationRow } from '../../db/tables/accounts';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { assertCanWork, changeNight, findRoute, lockNights } from '../assignments/service';
import { notify } from '../notifications/service';
import { lockOrganisation } from '../organisations/service';
import { fillPattern, findPatterns, readSchedule } from '../schedule/service';
import { findUser } from '../users/service';
import {
  insertReplacement,
  markUndone,
  pageOfReplacements,
  type NamedReplacement,
} from './queries';
import { substituteText } from './text';

function toReplacement(
  caller: Caller,
  { orgId, previousId, lastId, ...row }: NamedReplacement,
): Replacement {
  return {
    ...row,
    reason: supervises(caller) ? row.reason : undefined,
    createdAt: toInstant(row.createdAt),
    undoneAt: toInstant(row.undoneAt),
    canUndo: lastId === row.id,
  };
}

async function getReplacement(db: Db, orgId: string, id: string): Promise<NamedReplacement> {
  return found((await pageOfReplacements(db, orgId, { id, limit: 1 })).items[0]);
}

export async function listReplacements(
  db: Db,
  caller: Caller,
  query: ReplacementQuery,
): Promise<Page<Replacement>> {
  const page = await pageOfReplacements(db, caller.orgId, {
    ...query,
    partyId: visibleUserId(caller),
  });
  return mapPage(page, (row) => toReplacement(caller, row));
}

export async function checkReplacement(
  db: Db,
  organisation: OrganisationRow,
  handover: Handover,
  now: number,
): Promise<ReplacementWarnings> {
  const { absentUserId, substituteUserId: userId, routeId, date } = handover;
  const orgId = organisation.id;
  found(await findRoute(db, orgId, routeId), 'route_not_found');
  found(await findUser(db, { orgId, id: absentUserId }), 'person_not_found');
  await assertCanWork(db, orgId, userId);
  const schedule = await readSchedule(db, organisation, { from: date, to: date }, now);
  const entries = schedule
    .flatMap(({ nights }) => nights)
    .flatMap(({ assignments }) => assignments);
  const busy = entries.some((entry) => entry.userId === userId);
  return { warnings: busy ? ['substitute_already_assigned'] : [] };
}

async function tellSubstitute(
  tx: Tx,
  caller: Caller,
  replacement: NamedReplacement,
): Promise<void> {
  const { id, orgId, substituteUserId, date } = replacement;
  if (substituteUserId === caller.userId) return;
  await notify(tx, [found(await findUser(tx.db, { orgId, id: substituteUserId }))], {
    event: { type: 'replacement', replacementId: id, date },
    cause: `replacement:${id}`,
    text: (language) => substituteText(replacement, language),
  });
}

export async function createReplacement(
  tx: Tx,
  caller: Caller,
  input: ReplacementInput,
): Promise<Replacement & ReplacementWarnings> {
  const { orgId } = caller;
  const { absentUserId: userId, routeId, date } = input;
  const organisation = await lockOrganisation(tx, orgId);
  const { warnings } = await checkReplacement(tx.db, organisation, input, tx.now);
  // A holiday can be covered further ahead than patterns have made their nights.
  for (const pattern of await findPatterns(tx.db, orgId, { routeId, userId })) {
    await fillPattern(tx, organisation, pattern, date);
  }
  const [held] = await lockNights(tx, orgId, { routeId, userId, date });
  const night = found(held, 'route_not_held');

  const id = newId();
  await insertReplacement(tx.db, {
    ...input,
    id,
    orgId,
    assignmentId: night.id,
    previousId: night.replacementId,
    createdBy: caller.userId,
    createdAt: tx.now,
    undoneAt: null,
  });
  await changeNight(tx, organisation, night, { userId: input.substituteUserId, replacementId: id });
  const replacement = await getReplacement(tx.db, orgId, id);
  await tellSubstitute(tx, caller, replacement);
  return { ...toReplacement(caller, replacement), warnings };
}

export async function undoReplacement(tx: Tx, caller: Caller, id: string): Promise<Replacement> {
  const { orgId } = caller;
  const organisation = await lockOrganisation(tx, orgId);
  const replacement = await getReplacement(tx.db, orgId, id);
  if (replacement.lastId !== id) throw new Problem('replacement_superseded');
  await assertCanWork(tx.db, orgId, replacement.absentUserId);

  const [night] = await lockNights(tx, orgId, { id: replacement.assignmentId });
  await markUndone(tx.db, replacement, tx.now);
  await changeNight(tx, organisation, found(night), {
    userId: replacement.absentUserId,
    replacementId: replacement.previousId,
  });
  const undone = await getReplacement(tx.db, orgId, id);
  await tellSubstitute(tx, caller, undone);
  return toReplacement(caller, undone);
}
