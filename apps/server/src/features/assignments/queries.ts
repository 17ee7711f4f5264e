import type { AssignmentQuery, Page } from '@ronde/contract';
import { idsOf, type CurrentStop } from '@ronde/rules';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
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

const CHANGEABLE = {
  ...incoming('userId', 'patternId', 'replacementId', 'lateAfterMinutes', 'stops', 'earlierCopies'),
  ...incoming('plannedStart', 'plannedEnd', 'plannedStartAt', 'plannedEndAt', 'closesAt'),
};

export function findNights(
  db: Db,
  orgId: string,
  { routeIds, since, until, ...equal }: NightFilter,
): Promise<AssignmentRow[]> {
  let nights = db
    .selectFrom('assignments')
    .selectAll()
    .where((eb) => eb.and({ orgId, ...equal }));
  if (routeIds) nights = nights.where('routeId', 'in', routeIds);
  if (since) nights = nights.where('date', '>=', since);
  if (until) nights = nights.where('date', '<=', until);
  return nights.execute();
}

export async function setThresholdAfter(
  db: Db,
  orgId: string,
  date: string,
  lateAfterMinutes: number,
): Promise<void> {
  await db
    .updateTable('assignments')
    .set({ lateAfterMinutes })
    .where('orgId', '=', orgId)
    .where('date', '>', date)
    .where('lateAfterMinutes', '!=', lateAfterMinutes)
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
): Promise<Page<NightKey>> {
  const { date, userId, routeId } = query;
  const nights = db
    .selectFrom('assignments')
    .select(['id', 'userId', 'date'])
    .where((eb) => eb.and({ orgId, date, userId, routeId }));
  return readPage(nights, query, { by: [['id', 'text']] });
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
