import type { AssignmentQuery, Page } from '@ronde/contract';
import { idsOf, type CurrentStop, type StopCounts } from '@ronde/rules';
import type { SelectQueryBuilder } from 'kysely';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import type { Tables } from '../../db/tables';
import type { AssignmentRow, RouteRow, RouteStopRow } from '../../db/tables/planning';

export type NightFilter = Partial<
  Record<'id' | 'routeId' | 'userId' | 'patternId' | 'date', string>
> & {
  routeIds?: string[];
  /** The earliest date, and the latest. */
  since?: string;
  until?: string;
};

export type NightKey = Pick<AssignmentRow, 'id' | 'userId' | 'date'>;

const WHOSE = ['id', 'routeId', 'userId', 'date', 'patternId', 'replacementId'] as const;
const TIMES = ['plannedStart', 'plannedEnd', 'plannedStartAt', 'plannedEndAt', 'closesAt'] as const;
const OUTLINE = [...WHOSE, ...TIMES, 'started', 'onShift'] as const;

/** A night without its copy of the route, which is nearly all of its size. */
export type NightOutline = Pick<AssignmentRow, (typeof OUTLINE)[number]>;

const CHANGEABLE = incoming('userId', 'patternId', 'replacementId', ...TIMES);

function nightsOf(
  db: Db,
  orgId: string,
  { routeIds, since, until, ...equal }: NightFilter,
): SelectQueryBuilder<Tables, 'assignments', object> {
  let nights = db.selectFrom('assignments').where((eb) => eb.and({ orgId, ...equal }));
  if (routeIds) nights = nights.where('routeId', 'in', routeIds);
  if (since) nights = nights.where('date', '>=', since);
  if (until) nights = nights.where('date', '<=', until);
  return nights;
}

export function findNights(db: Db, orgId: string, filter: NightFilter): Promise<AssignmentRow[]> {
  return nightsOf(db, orgId, filter).selectAll().execute();
}

// These two read nights that were found within the organisation.
export function findKeys(db: Db, ids: string[]): Promise<NightKey[]> {
  return db
    .selectFrom('assignments')
    .select(['id', 'userId', 'date'])
    .where('id', 'in', ids)
    .execute();
}

export function findNightsById(db: Db, ids: string[]): Promise<AssignmentRow[]> {
  return db.selectFrom('assignments').selectAll().where('id', 'in', ids).execute();
}

export function findOutlines(db: Db, orgId: string, filter: NightFilter): Promise<NightOutline[]> {
  return nightsOf(db, orgId, filter).select(OUTLINE).execute();
}

/** The date of the night that follows the earliest `count`, if there are more than that. */
export async function findDateAfter(
  db: Db,
  orgId: string,
  filter: NightFilter,
  count: number,
): Promise<string | undefined> {
  const dates = nightsOf(db, orgId, filter).select('date').orderBy('date');
  return (await dates.limit(1).offset(count).executeTakeFirst())?.date;
}

export async function updateNights(
  db: Db,
  ids: string[],
  { stops, earlierCopies, ...plain }: Partial<AssignmentRow>,
): Promise<void> {
  await db
    .updateTable('assignments')
    .set({
      ...plain,
      stops: stops && json(stops),
      earlierCopies: earlierCopies && json(earlierCopies),
    })
    .where('id', 'in', ids)
    .execute();
}

export function saveNights(db: Db, nights: AssignmentRow[]): Promise<void> {
  const rows = nights.map((night) => ({
    ...night,
    stops: json(night.stops),
    earlierCopies: night.earlierCopies && json(night.earlierCopies),
  }));
  return writeAll(rows, (part) =>
    db
      .insertInto('assignments')
      .values(part)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(CHANGEABLE)),
  );
}

export async function deleteNights(db: Db, nights: NightKey[]): Promise<void> {
  await db.deleteFrom('assignments').where('id', 'in', idsOf(nights)).execute();
}

export function pageOfNights(
  db: Db,
  orgId: string,
  query: AssignmentQuery,
): Promise<Page<NightOutline>> {
  const { date, userId, routeId } = query;
  const nights = nightsOf(db, orgId, { date, userId, routeId }).select(OUTLINE);
  return readPage(nights, query, { by: [['id', 'text']] });
}

/** The stored counts of assignments that were found within the organisation. */
export function findShares(
  db: Db,
  ids: string[],
): Promise<(StopCounts & { assignmentId: string })[]> {
  return db
    .selectFrom('compliance')
    .select(['assignmentId', 'planned', 'visited', 'verified', 'late'])
    .where('assignmentId', 'in', ids)
    .execute();
}

export function findRoute(db: Db, orgId: string, id: string): Promise<RouteRow | undefined> {
  return db
    .selectFrom('routes')
    .selectAll()
    .where((eb) => eb.and({ id, orgId }))
    .executeTakeFirst();
}

/** The stops of routes that were found within the organisation, in order. */
export async function findCurrentStops(
  db: Db,
  routeIds: string[],
): Promise<(RouteStopRow & CurrentStop & { noSignal: boolean })[]> {
  const stops = await db
    .selectFrom('routeStops')
    .innerJoin('rooms', 'rooms.id', 'routeStops.roomId')
    .selectAll('routeStops')
    .select(['buildingId', 'rolloutStatus', 'noSignal'])
    .where('routeId', 'in', routeIds)
    .orderBy('order')
    .execute();
  return stops.map(({ rolloutStatus, ...stop }) => ({
    ...stop,
    active: rolloutStatus === 'active',
  }));
}

interface NightNames {
  routeName: string;
  userName: string;
  /** The name of the person whom the holder replaces. */
  coveringFor: string | null;
}

/** By the id of assignments that were found within the organisation. */
export async function findNightNames(db: Db, ids: string[]): Promise<Map<string, NightNames>> {
  const rows = await db
    .selectFrom('assignments')
    .innerJoin('routes', 'routes.id', 'assignments.routeId')
    .innerJoin('users', 'users.id', 'assignments.userId')
    .leftJoin('replacements', 'replacements.id', 'assignments.replacementId')
    .leftJoin('users as absent', 'absent.id', 'replacements.absentUserId')
    .select(['assignments.id', 'routes.name as routeName', 'users.displayName as userName'])
    .select('absent.displayName as coveringFor')
    .where('assignments.id', 'in', ids)
    .execute();
  return new Map(rows.map(({ id, ...names }) => [id, names]));
}
