import type { Pattern, PatternChanges, PatternInput } from '@ronde/contract';
import { localDate } from '@ronde/rules';
import type { Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { PatternRow } from '../../db/tables/planning';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import {
  assertCanWork,
  assertLiveRoute,
  lockComingNights,
  removeNights,
} from '../assignments/service';
import { lockOrganisation, zoneOf } from '../organisations/service';
import { keepFilled } from './jobs';
import { deletePatterns, findPatterns, savePattern, type NamedPattern } from './queries';

async function getPattern({ db }: Tx, orgId: string, id: string): Promise<NamedPattern> {
  return found((await findPatterns(db, orgId, { id }))[0]);
}

async function store(tx: Tx, organisation: OrganisationRow, pattern: PatternRow): Promise<Pattern> {
  if (pattern.endsOn && pattern.endsOn < pattern.startsOn) throw new Problem('pattern_reversed');
  await assertCanWork(tx.db, organisation.id, pattern.userId);
  await savePattern(tx.db, pattern);
  await keepFilled(tx, organisation, pattern);
  return getPattern(tx, organisation.id, pattern.id);
}

export async function createPattern(tx: Tx, orgId: string, input: PatternInput): Promise<Pattern> {
  const organisation = await lockOrganisation(tx, orgId);
  await assertLiveRoute(tx.db, orgId, input.routeId);
  return store(tx, organisation, {
    id: newId(),
    orgId,
    startsOn: localDate(zoneOf(organisation), tx.now),
    endsOn: null,
    plannedStart: null,
    plannedEnd: null,
    exceptDates: [],
    ...input,
  });
}

export async function updatePattern(
  tx: Tx,
  orgId: string,
  id: string,
  changes: PatternChanges,
): Promise<Pattern> {
  const organisation = await lockOrganisation(tx, orgId);
  const pattern = await getPattern(tx, orgId, id);
  const coming = await lockComingNights(tx, organisation, { patternId: id });
  const unreplaced = coming.filter(({ replacementId }) => replacementId === null);
  await removeNights(tx, organisation, unreplaced);
  return store(tx, organisation, { ...pattern, ...changes });
}

export async function deletePattern(tx: Tx, orgId: string, id: string): Promise<void> {
  const organisation = await lockOrganisation(tx, orgId);
  await getPattern(tx, orgId, id);
  await removeNights(tx, organisation, await lockComingNights(tx, organisation, { patternId: id }));
  await deletePatterns(tx.db, orgId, { id });
}
