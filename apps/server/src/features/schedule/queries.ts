import type { DateRange, Page, Pattern, PatternQuery } from '@ronde/contract';
import type { NightCopies } from '@ronde/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import type { Tables } from '../../db/tables';
import type { AssignmentRow, PatternRow, RouteRow } from '../../db/tables/planning';

type PatternFilter = Partial<Pick<PatternRow, 'id' | 'routeId' | 'userId'>>;
export type NamedPattern = PatternRow & Pattern;

export type ScheduledNight = Omit<AssignmentRow, 'orgId' | keyof NightCopies> & {
  userName: string;
  planned: number | null;
  visited: number | null;
};

function patternsOf(
  db: Db,
  orgId: string,
  { id, routeId, userId }: PatternFilter,
): SelectQueryBuilder<Tables, 'patterns' | 'routes' | 'users', NamedPattern> {
  return db
    .selectFrom('patterns')
    .innerJoin('routes', 'routes.id', 'patterns.routeId')
    .innerJoin('users', 'users.id', 'patterns.userId')
    .selectAll('patterns')
    .select(['routes.name as routeName', 'users.displayName as userName'])
    .where((eb) => eb.and({ 'patterns.orgId': orgId, 'patterns.id': id, routeId, userId }));
}

export function findPatterns(
  db: Db,
  orgId: string,
  filter: PatternFilter,
): Promise<NamedPattern[]> {
  return patternsOf(db, orgId, filter).execute();
}

export function pageOfPatterns(db: Db, orgId: string, query: PatternQuery): Promise<Page<Pattern>> {
  return readPage(patternsOf(db, orgId, query), query, { by: [['patterns.id', 'text']] });
}

export async function savePattern(db: Db, pattern: PatternRow & Partial<Pattern>): Promise<void> {
  const { id, routeName, userName, ...columns } = pattern;
  const values = {
    ...columns,
    weekdays: json(pattern.weekdays),
    exceptDates: json(pattern.exceptDates),
  };
  await db
    .insertInto('patterns')
    .values({ id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

export async function deletePatterns(db: Db, orgId: string, filter: PatternFilter): Promise<void> {
  await db
    .deleteFrom('patterns')
    .where((eb) => eb.and({ orgId, ...filter }))
    .execute();
}

/** The dates from `since` on which the pattern's person is replaced on its route. */
export function findAbsences(
  db: Db,
  { orgId, routeId, userId }: PatternRow,
  since: string,
): Promise<{ date: string }[]> {
  return db
    .selectFrom('replacements')
    .select('date')
    .where((eb) => eb.and({ orgId, routeId, absentUserId: userId }))
    .where('date', '>=', since)
    .where('undoneAt', 'is', null)
    .execute();
}

export function findRoutes(db: Db, orgId: string): Promise<RouteRow[]> {
  return db
    .selectFrom('routes')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
}

export function findScheduledNights(
  db: Db,
  orgId: string,
  { from, to }: DateRange,
): Promise<ScheduledNight[]> {
  return db
    .selectFrom('assignments as night')
    .innerJoin('users', 'users.id', 'night.userId')
    .leftJoin('compliance', 'compliance.assignmentId', 'night.id')
    .select(['night.id', 'night.routeId', 'night.userId', 'displayName as userName', 'date'])
    .select(['plannedStart', 'plannedEnd', 'plannedStartAt', 'plannedEndAt', 'closesAt'])
    .select(['patternId', 'replacementId', 'started', 'onShift'])
    .select(({ fn }) => [
      fn.sum<number | null>('planned').as('planned'),
      fn.sum<number | null>('visited').as('visited'),
    ])
    .where('night.orgId', '=', orgId)
    .where((eb) => eb.between('date', from, to))
    .groupBy(['date', 'night.id', 'users.id'])
    .orderBy('closesAt')
    .orderBy('night.id')
    .execute();
}
