// Guarantees: a change reaches the nights that took edits when it was made, and a night's copy and
// its figures change together. Its own transaction takes the soonest nights. Any others follow in a
// chain of short jobs, so that an SOS never waits behind a whole company's.
import {
  addDays,
  compareIds,
  copyStops,
  groupBy,
  idsOf,
  localDate,
  nightState,
  nightWindow,
  reviseStops,
  takesEdits,
  unique,
  withCopy,
} from '@ronde/rules';
import { isEqual, omitBy, zipWith } from 'es-toolkit';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { AssignmentRow } from '../../db/tables/planning';
import { together } from '../../db/together';
import { fingerprint } from '../../ids';
import type { JobKind } from '../../jobs/job';
import { schedule } from '../../jobs/schedule';
import { lockCrew, refreshSummaries, scopeOf } from '../figures/service';
import { lockOrganisation, zoneOf } from '../organisations/service';
import { firstOpenDate, lockHolders } from './locking';
import {
  findCurrentStops,
  findDateAfter,
  findKeys,
  findNightsById,
  findOutlines,
  updateNights,
  type NightFilter,
} from './queries';

/** More than a pattern makes, so that the edit of a route is whole when it is answered. */
const NIGHTS_PER_TRANSACTION = 32;

/** A night after tomorrow's has no scans to read, so it costs far less. */
const LATER_NIGHTS_PER_TRANSACTION = 250;

interface Edit {
  db: Db;
  organisation: OrganisationRow;
  /** When the change was made. */
  at: number;
}

/** Goes by what is stored now, so it may run twice. */
type Reviser = (edit: Edit, nights: AssignmentRow[]) => AssignmentRow[] | Promise<AssignmentRow[]>;

function tomorrowOf({ organisation, at }: Edit): string {
  return addDays(localDate(zoneOf(organisation), at), 1);
}

const REVISERS = {
  async stops(edit, nights) {
    const { db, at } = edit;
    const currentStops = await findCurrentStops(db, unique(nights.map(({ routeId }) => routeId)));
    const routes = groupBy(currentStops, ({ routeId }) => routeId);
    const tomorrow = tomorrowOf(edit);
    return nights.map((night) => {
      const route = routes.get(night.routeId) ?? [];
      // No phone can have begun a night that far ahead, so its copy need not remember anything.
      const stops = night.date > tomorrow ? copyStops(route) : reviseStops(night.stops, route, at);
      return isEqual(stops, night.stops) ? night : withCopy(night, { stops }, at);
    });
  },

  threshold({ organisation, at }, nights) {
    const lateAfterMinutes = organisation.settings.alertRules.missed_stop.threshold;
    return nights.map((night) =>
      night.lateAfterMinutes === lateAfterMinutes
        ? night
        : withCopy(night, { lateAfterMinutes }, at),
    );
  },

  /** The coming nights keep their local times. */
  timezone({ organisation, at }, nights) {
    const zone = zoneOf(organisation);
    return nights.map((night) =>
      nightState(night, at) === 'upcoming'
        ? { ...night, ...nightWindow(zone, night.date, night.plannedStart, night.plannedEnd) }
        : night,
    );
  },
} satisfies Record<string, Reviser>;

interface Revision {
  orgId: string;
  of: keyof typeof REVISERS;
  /** Every route, if left out. */
  routeIds?: string[];
  left?: Backlog & Pick<Edit, 'at'> & { versions?: Versions };
}

/** Of what nights are copied from: the two settings by name, and each route by its id. */
type Versions = Record<string, string | number>;

/** These nights, and then those from that date on. */
interface Backlog {
  ids: string[];
  since?: string;
}

export const reviseMoreNights: JobKind<Revision> = { name: 'revise-nights' };

/** Names every open night up to tomorrow's at once, as those could end before their turn comes. */
async function findBacklog(
  tx: Tx,
  edit: Edit,
  filter: Pick<NightFilter, 'routeIds' | 'since'>,
): Promise<Backlog> {
  const { organisation, at } = edit;
  const tomorrow = tomorrowOf(edit);
  const enough = await findDateAfter(tx.db, organisation.id, filter, NIGHTS_PER_TRANSACTION);
  const until = enough && (enough > tomorrow ? enough : tomorrow);
  await lockHolders(tx, organisation.id, { ...filter, until });
  const open = (await findOutlines(tx.db, organisation.id, { ...filter, until }))
    .filter((night) => takesEdits(night, at))
    .sort((a, b) => compareIds(a.date, b.date) || compareIds(a.id, b.id));
  return { ids: idsOf(open), since: until && addDays(until, 1) };
}

async function readVersions(
  { db, organisation }: Edit,
  routeIds: string[] = [],
): Promise<Versions> {
  const { timezone, settings } = organisation;
  const versions: Versions = { timezone, threshold: settings.alertRules.missed_stop.threshold };
  const stops = await findCurrentStops(db, routeIds);
  for (const [id, route] of groupBy(stops, ({ routeId }) => routeId))
    versions[id] = fingerprint(JSON.stringify(copyStops(route)));
  return versions;
}

/** Leaves a later change to its own chain, which knows its time and the nights that were open then. */
async function withoutOvertaken(
  edit: Edit,
  { of, left }: Revision,
  nights: AssignmentRow[],
): Promise<AssignmentRow[]> {
  const versions = left?.versions;
  if (!versions) return nights;
  const routeIds = of === 'stops' ? unique(nights.map(({ routeId }) => routeId)) : [];
  const current = await readVersions(edit, routeIds);
  return nights.filter(({ routeId }) => {
    const source = of === 'stops' ? routeId : of;
    return current[source] === versions[source];
  });
}

/** Saves only what differs, and answers with the nights in which something did. */
async function saveChanges(
  db: Db,
  before: AssignmentRow[],
  after: AssignmentRow[],
): Promise<AssignmentRow[]> {
  const changed = zipWith(before, after, (old, night) => ({
    changes: omitBy(night, (value, column) => value === old[column]),
    ...night,
  })).filter(({ changes }) => Object.keys(changes).length > 0);
  const groups = [...groupBy(changed, ({ changes }) => JSON.stringify(changes)).values()];
  await together(groups.map((alike) => updateNights(db, idsOf(alike), alike[0].changes)));
  return changed;
}

/** Call it in the transaction that changes a route's stops, the threshold or the time zone. */
export async function reviseOpenNights(tx: Tx, revision: Revision): Promise<void> {
  const { orgId, of, routeIds, left } = revision;
  const organisation = await lockOrganisation(tx, orgId);
  const edit = { db: tx.db, organisation, at: left?.at ?? tx.now };
  const from = left?.since ?? firstOpenDate(organisation, tx.now);
  const { ids, since } = left?.ids.length
    ? left
    : await findBacklog(tx, edit, { routeIds, since: from });
  const size = left?.ids.length === 0 ? LATER_NIGHTS_PER_TRANSACTION : NIGHTS_PER_TRANSACTION;
  const [batch, rest] = [ids.slice(0, size), ids.slice(size)];
  const versions =
    rest.length > 0 ? (left?.versions ?? (await readVersions(edit, routeIds))) : undefined;
  const next = { ...revision, left: { ids: rest, since, at: edit.at, versions } };
  if (rest.length > 0 || since) await schedule(tx, reviseMoreNights, next);

  await lockCrew(tx, orgId, scopeOf(await findKeys(tx.db, batch)));
  const nights = await withoutOvertaken(edit, revision, await findNightsById(tx.db, batch));
  const changed = await saveChanges(tx.db, nights, await REVISERS[of](edit, nights));
  // Nobody can be late for a night that has not begun.
  const recounted = changed.filter(({ started }) => started || of !== 'threshold');
  await refreshSummaries(tx, orgId, scopeOf(recounted));
}
