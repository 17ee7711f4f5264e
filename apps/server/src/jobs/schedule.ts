import type { Tx } from '../context';
import { newId } from '../ids';
import type { JobKind } from './job';
import { saveJob } from './queries';

export const JOBS_TOPIC = 'jobs';

export interface Timing {
  /** Now, if left out. */
  dueAt?: number;
  /** Scheduling the same kind and key again replaces the job. */
  key?: string;
  /** Left out, a failing job is retried for ever. */
  giveUpAt?: number;
  /** Urgent jobs never queue behind ordinary ones, and are retried sooner. */
  urgent?: boolean;
  cause?: string;
  recipientId?: string;
}

export async function schedule<Payload extends object>(
  tx: Tx,
  kind: JobKind<Payload>,
  payload: NoInfer<Payload>,
  { dueAt = tx.now, key = newId(), giveUpAt, urgent = false, cause, recipientId }: Timing = {},
): Promise<void> {
  await saveJob(tx.db, {
    id: `${kind.name}:${key}`,
    kind: kind.name,
    payload,
    urgent,
    cause: cause ?? null,
    recipientId: recipientId ?? null,
    state: 'pending',
    dueAt,
    giveUpAt: giveUpAt ?? null,
    leaseId: null,
    leasedUntil: 0,
    failures: 0,
    lastError: null,
    createdAt: tx.now,
    finishedAt: null,
  });
  if (dueAt <= tx.now) tx.signal(JOBS_TOPIC);
}
