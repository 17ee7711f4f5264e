import { MINUTE, SECOND } from '@ronde/rules';
import pTimeout from 'p-timeout';
import type { Context } from '../context';
import type { JobRow } from '../db/tables/jobs';
import { PermanentFailure, type JobHandler } from './job';
import { deleteJob, releaseJob } from './queries';

export const JOB_TIMEOUT = 20 * SECOND;

// A finished delivery keeps no payload, which may hold a sign-in link.
function finished(state: 'done' | 'failed', now: number): Partial<JobRow> {
  return { state, finishedAt: now, payload: {} };
}

function afterFailure(job: JobRow, error: unknown, now: number): Partial<JobRow> {
  const failure = {
    failures: job.failures + 1,
    lastError: error instanceof Error ? error.message : 'Unknown error',
  };
  const dueAt =
    now + Math.min(5 * SECOND * 2 ** job.failures, job.urgent ? 30 * SECOND : 5 * MINUTE);
  const hopeless = error instanceof PermanentFailure || dueAt > (job.giveUpAt ?? Infinity);
  return { ...failure, ...(hopeless ? finished('failed', now) : { dueAt }) };
}

async function outcomeOf(
  ctx: Context,
  job: JobRow,
  handler: JobHandler,
  signal: AbortSignal,
): Promise<Partial<JobRow>> {
  try {
    const next = await pTimeout(handler.run(ctx, job.payload), {
      milliseconds: JOB_TIMEOUT,
      message: 'No answer in time',
      signal,
    });
    return next ? { dueAt: next.againAt, failures: 0 } : finished('done', ctx.clock.now());
  } catch (error) {
    if (signal.aborted) return {};
    const changes = afterFailure(job, error, ctx.clock.now());
    const line = { job: job.id, recipientId: job.recipientId, urgent: job.urgent, err: error };
    ctx.log.warn(
      line,
      changes.state === 'failed' ? 'gave a job up' : 'a job failed, and will be retried',
    );
    return changes;
  }
}

/** Runs a claimed job once, and records what came of it. Aborted, it is handed back still due. */
export async function attemptJob(
  ctx: Context,
  job: JobRow,
  handler: JobHandler,
  signal: AbortSignal,
): Promise<void> {
  const changes = await outcomeOf(ctx, job, handler, signal);
  const leavesNoRecord = changes.state === 'done' && job.recipientId === null;
  await ctx.write(({ db }) => (leavesNoRecord ? deleteJob(db, job) : releaseJob(db, job, changes)));
}
