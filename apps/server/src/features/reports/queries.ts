// Sums of stored summaries. No rule is restated here, and no scan is read.
import type { ReportQuery, Standing } from '@ronde/contract';
import { unique, type Activity, type StopTotals } from '@ronde/rules';
import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { findsMoreThan } from '../../db/rows';
import type { Tables } from '../../db/tables';

export interface ReportScope extends ReportQuery {
  orgId: string;
  now: number;
}

type Rows<Name extends keyof Tables> = SelectQueryBuilder<Tables, Name, object>;

export const ACTIVITY_COLUMNS = {
  in_room: 'inRoomMs',
  between_rooms: 'betweenRoomsMs',
  break: 'breakMs',
  unaccounted: 'unaccountedMs',
} as const satisfies Record<Activity, keyof Tables['shifts']>;
type ActivityColumn = (typeof ACTIVITY_COLUMNS)[Activity];

function sums<Name extends string>(...columns: Name[]): AliasedRawBuilder<number, Name>[] {
  return columns.map((column) => sql<number>`sum(${sql.ref(column)})`.as(column));
}

const STOP_TOTALS = [
  ...sums('planned', 'visited', 'verified', 'late'),
  ...sums('measured', 'actualMs', 'expectedMinutes'),
];

export function countedShares(db: Db, scope: ReportScope): Rows<'compliance'> {
  const { orgId, userId, buildingId, from, to, now } = scope;
  return db
    .selectFrom('compliance')
    .where((eb) => eb.and({ orgId, userId, buildingId }))
    .where((eb) => eb.between('workDate', from, to))
    .where('countsFrom', '<=', now);
}

function roomTimes(db: Db, scope: ReportScope & { floor?: string }): Rows<'shiftTimes'> {
  const { orgId, userId, buildingId, floor, from, to } = scope;
  return db
    .selectFrom('shiftTimes')
    .where((eb) => eb.and({ orgId, userId, buildingId, floor }))
    .where((eb) => eb.between('workDate', from, to));
}

export function workedShifts(db: Db, { orgId, userId, from, to }: ReportScope): Rows<'shifts'> {
  return db
    .selectFrom('shifts')
    .where((eb) => eb.and({ orgId, userId }))
    .where((eb) => eb.between('workDate', from, to));
}

/** Whether adding up these dates would walk more rows than this. Only an index is read to tell. */
export async function spansMoreThan(db: Db, scope: ReportScope, rows: number): Promise<boolean> {
  const beyond = await Promise.all(
    (['compliance', 'shiftTimes'] as const).map((table) =>
      findsMoreThan(
        rows,
        db
          .selectFrom(table)
          .select('workDate')
          .where('orgId', '=', scope.orgId)
          .where((eb) => eb.between('workDate', scope.from, scope.to)),
      ),
    ),
  );
  return beyond.some(Boolean);
}

export function sumStopsByNight(
  db: Db,
  scope: ReportScope,
): Promise<(StopTotals & { workDate: string })[]> {
  return countedShares(db, scope)
    .select('workDate')
    .select(STOP_TOTALS)
    .groupBy('workDate')
    .orderBy('workDate')
    .execute();
}

export interface StopsLeft {
  workDate: string;
  routeId: string;
  userId: string;
  remaining: number;
}

/** What people on shift have yet to visit. */
export async function findStopsLeft(db: Db, scope: ReportScope): Promise<StopsLeft[]> {
  const active = await db
    .selectFrom('shifts')
    .select('workDate')
    .where((eb) => eb.and({ state: 'active', orgId: scope.orgId }))
    .execute();
  const dates = unique(active.map(({ workDate }) => workDate));
  const byDate = dates
    .filter((date) => date >= scope.from && date <= scope.to)
    .map((date) =>
      countedShares(db, { ...scope, from: date, to: date })
        .select(['workDate', 'routeId', 'userId'])
        .select((eb) => eb('planned', '-', eb.ref('visited')).as('remaining'))
        .whereRef('visited', '<', 'planned')
        .where(
          (eb) =>
            eb
              .selectFrom('assignments')
              .select('onShift')
              .whereRef('assignments.id', '=', 'assignmentId'),
          '=',
          true,
        )
        .execute(),
    );
  return (await Promise.all(byDate)).flat();
}

export function sumStopsByRouteAndPerson(
  db: Db,
  scope: ReportScope,
): Promise<(StopTotals & { routeId: string; userId: string })[]> {
  return countedShares(db, scope)
    .select(['routeId', 'userId'])
    .select(STOP_TOTALS)
    .groupBy(['routeId', 'userId'])
    .execute();
}

export function sumTimeByFloor(
  db: Db,
  scope: ReportScope,
): Promise<{ buildingId: string; buildingName: string; floor: string; inRoomMs: number }[]> {
  const floors = roomTimes(db, scope)
    .select(['buildingId', 'floor'])
    .select(sums('inRoomMs'))
    .groupBy(['buildingId', 'floor']);
  return db
    .selectFrom(floors.as('floors'))
    .innerJoin('buildings', 'buildings.id', 'floors.buildingId')
    .select(['buildingId', 'name as buildingName', 'floor', 'inRoomMs'])
    .orderBy('inRoomMs', 'desc')
    .orderBy('sortKey')
    .orderBy('floor')
    .execute();
}

/** Only time in rooms belongs to a building. */
export function sumTimeByNight(
  db: Db,
  scope: ReportScope,
): Promise<({ workDate: string } & Partial<Record<ActivityColumn, number>>)[]> {
  return scope.buildingId
    ? roomTimes(db, scope)
        .select(['workDate', ...sums('inRoomMs')])
        .groupBy('workDate')
        .execute()
    : workedShifts(db, scope)
        .select(['workDate', ...sums(...Object.values(ACTIVITY_COLUMNS))])
        .groupBy('workDate')
        .execute();
}

export type Named = Omit<Standing, 'scores'>;

// These ids come from the organisation's own summaries.
export function findPeople(db: Db, ids: string[]): Promise<Named[]> {
  return db
    .selectFrom('users')
    .select(['id', 'displayName as name', 'active'])
    .where('id', 'in', ids)
    .orderBy('sortKey')
    .execute();
}

export async function findRoutes(db: Db, ids: string[]): Promise<Named[]> {
  const routes = await db
    .selectFrom('routes')
    .select(['id', 'name', 'archived'])
    .where('id', 'in', ids)
    .orderBy('sortKey')
    .execute();
  return routes.map(({ id, name, archived }) => ({ id, name, active: !archived }));
}
