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

/** For a message that its channel accepted, and later reported as lost. */
export async function markUndelivered(db: Db, id: string, lastError: string): Promise<void> {
  await db.updateTable('jobs').set({ state: 'failed', lastError }).where('id', '=', id).execute();
}

/** Those not yet sent get one more try, and then show as failed. */
export async function stopRetrying(db: Db, cause: string, now: number): Promise<void> {
  await db
    .updateTable('jobs')
    .set({ giveUpAt: now })
    .where((eb) => eb.and({ cause, state: 'pending' }))
    .execute();
}
