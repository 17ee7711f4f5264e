import type { DateRange, Page, Pattern, PatternQuery } from '@ronde/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import type { Tables } from '../../db/tables';
import type { PatternRow, RouteRow } from '../../db/tables/planning';

type PatternFilter = Partial<Pick<PatternRow, 'id' | 'routeId' | 'userId'>>;
export type NamedPattern = PatternRow & Pattern;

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

/** The stored counts of each night on these dates. */
export function findCounts(
  db: Db,
  orgId: string,
  { from, to }: DateRange,
): Promise<{ id: string; planned: number; visited: number }[]> {
  return db
    .selectFrom('compliance')
    .select(({ fn }) => [
      'assignmentId as id',
      fn.sum<number>('planned').as('planned'),
      fn.sum<number>('visited').as('visited'),
    ])
    .where('orgId', '=', orgId)
    .where((eb) => eb.between('workDate', from, to))
    .groupBy(['workDate', 'assignmentId'])
    .execute();
}
