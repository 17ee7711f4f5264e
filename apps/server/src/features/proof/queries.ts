import type { DateRange } from '@ronde/contract';
import type { Db } from '../../db/database';

export interface ProofScope extends DateRange {
  orgId: string;
  buildingId: string;
  now: number;
}

/** A deleted one too: a former customer may still ask. */
export function findBuilding(
  db: Db,
  { orgId, buildingId }: ProofScope,
): Promise<{ name: string; address: string | null } | undefined> {
  return db
    .selectFrom('buildings')
    .select(['name', 'address'])
    .where((eb) => eb.and({ id: buildingId, orgId }))
    .executeTakeFirst();
}

/** The assignments that the building's report counts, each with its planned stops there. */
export function findCountedNights(
  db: Db,
  { orgId, buildingId, from, to, now }: ProofScope,
): Promise<{ id: string; userId: string; date: string; planned: number }[]> {
  return db
    .selectFrom('compliance')
    .innerJoin('assignments', 'assignments.id', 'compliance.assignmentId')
    .select(['id', 'assignments.userId', 'date'])
    .select((eb) => eb.fn.sum<number>('planned').as('planned'))
    .where((eb) => eb.and({ 'compliance.orgId': orgId, buildingId }))
    .where((eb) => eb.between('workDate', from, to))
    .where('countsFrom', '<=', now)
    .groupBy('id')
    .execute();
}
