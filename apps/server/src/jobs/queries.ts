import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../db/database';
import { json } from '../db/json';
import type { Tables } from '../db/tables';
import type { JobRow } from '../db/tables/jobs';

export type Lane = Pick<JobRow, 'kind' | 'urgent'>;

function isClaimable(now: number): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'jobs'>();
  return eb.and([
    eb('state', '=', 'pending'),
    eb('dueAt', '<=', now),
    eb('leasedUntil', '<=', now),
  ]);
}

export async function saveJob(db: Db, job: JobRow): Promise<void> {
  const { id, ...values } = { ...job, payload: json(job.payload) };
  await db
    .insertInto('jobs')
    .values({ id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

export async function deleteJob(db: Db, { id, leaseId }: JobRow): Promise<void> {
  await db
    .deleteFrom('jobs')
    .where((eb) => eb.and({ id, leaseId }))
    .execute();
}

export function findDueLanes(db: Db, now: number): Promise<Lane[]> {
  return db
    .selectFrom('jobs')
    .select(['kind', 'urgent'])
    .distinct()
    .where(isClaimable(now))
    .orderBy('urgent', 'desc')
    .execute();
}

export function claimJobs(
  db: Db,
  claim: { lane: Lane; now: number; limit: number; except: string[] },
  lease: Pick<JobRow, 'leaseId' | 'leasedUntil'>,
): Promise<JobRow[]> {
  const oldest = db
    .selectFrom('jobs')
    .select('id')
    .where((eb) => eb.and(claim.lane))
    .where(isClaimable(claim.now))
    .where('id', 'not in', claim.except)
    .orderBy('dueAt')
    .limit(claim.limit);
  // Checked again on the row itself, in case another server claimed it meanwhile.
  return db
    .updateTable('jobs')
    .set(lease)
    .where('id', 'in', oldest)
    .where(isClaimable(claim.now))
    .returningAll()
    .execute();
}

/** Changes nothing if the job was replaced or claimed again while it ran. */
export async function releaseJob(
  db: Db,
  { id, leaseId }: JobRow,
  changes: Partial<JobRow>,
): Promise<void> {
  await db
    .updateTable('jobs')
    .set({
      ...changes,
      payload: changes.payload && json(changes.payload),
      leaseId: null,
      leasedUntil: 0,
    })
    .where((eb) => eb.and({ id, leaseId }))
    .execute();
}
