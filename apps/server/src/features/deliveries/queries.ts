import type { Db } from '../../db/database';
import type { JobRow } from '../../db/tables/jobs';

/** Oldest first. */
export function findDeliveries(db: Db, orgId: string, causes: string[]): Promise<JobRow[]> {
  return db
    .selectFrom('jobs')
    .innerJoin('users', 'users.id', 'jobs.recipientId')
    .selectAll('jobs')
    .where('users.orgId', '=', orgId)
    .where('cause', 'in', causes)
    .orderBy('jobs.createdAt')
    .orderBy('jobs.id')
    .execute();
}

/** Drops those not yet sent. */
export async function cancelDeliveries(db: Db, cause: string): Promise<void> {
  await db.deleteFrom('jobs').where('cause', '=', cause).where('state', '=', 'pending').execute();
}
