// Guarantees: a due job runs on one server at a time, and at least once, whatever restarts. Each
// kind has its own lanes, so a channel that hangs holds up no other.
import { setMaxListeners } from 'node:events';
import { idsOf, SECOND } from '@ronde/rules';
import type { Context } from '../context';
import type { JobRow } from '../db/tables/jobs';
import { newId } from '../ids';
import { oneAtATime } from '../one-at-a-time';
import { attemptJob, JOB_TIMEOUT } from './attempt';
import type { JobHandler } from './job';
import { claimJobs, findDueLanes, type Lane } from './queries';
import { JOBS_TOPIC } from './schedule';

const LANE_WIDTH = 16;
const LEASE = JOB_TIMEOUT + 5 * SECOND;
const TIME_TO_FINISH = 2 * SECOND;

export interface JobRunner {
  /** Runs jobs as they fall due, until stopped. */
  start(): void;
  /** Resolves once no job is due or running. */
  settle(): Promise<void>;
  /** Running jobs get a moment to finish. The rest are handed back, for the next server to take at once. */
  stop(): Promise<void>;
}

export function createJobRunner(ctx: Context, handlers: JobHandler[]): JobRunner {
  const running = new Map<JobRow, Promise<void>>();
  const abandon = new AbortController();
  setMaxListeners(0, abandon.signal);
  let stopped = false;
  let stopWatching: (() => void) | undefined;

  const report = (error: unknown): void => ctx.log.error({ err: error }, 'could not run jobs');

  async function fill(lane: Lane): Promise<void> {
    const handler = handlers.find(({ kind }) => kind === lane.kind);
    const busy = [...running.keys()].filter(
      ({ kind, urgent }) => kind === lane.kind && urgent === lane.urgent,
    );
    if (!handler || busy.length === LANE_WIDTH) return;
    const claim = { lane, limit: LANE_WIDTH - busy.length, except: idsOf(busy) };
    const jobs = await ctx.write(({ db, now }) =>
      claimJobs(db, { ...claim, now }, { leaseId: newId(), leasedUntil: now + LEASE }),
    );
    for (const job of jobs) {
      const attempt = attemptJob(ctx, job, handler, abandon.signal).catch(report);
      running.set(
        job,
        attempt.then(() => {
          running.delete(job);
          claimDue();
        }),
      );
    }
  }

  const rounds = oneAtATime(async () => {
    for (const lane of await findDueLanes(ctx.db, ctx.clock.now())) await fill(lane);
    ctx.uptime.confirm();
  }, report);

  function claimDue(): void {
    if (!stopped) rounds.run();
  }

  return {
    start() {
      const timer = setInterval(claimDue, SECOND);
      const stopListening = ctx.listen(JOBS_TOPIC, claimDue);
      stopWatching = () => {
        clearInterval(timer);
        stopListening();
      };
      claimDue();
    },
    async settle() {
      let round;
      do {
        claimDue();
        round = rounds.latest();
        await round;
        await Promise.all(running.values());
        // Each job that ends asks for another round.
      } while (round !== rounds.latest());
    },
    async stop() {
      stopped = true;
      stopWatching?.();
      const timer = setTimeout(() => abandon.abort(), TIME_TO_FINISH);
      await rounds.latest();
      await Promise.all(running.values());
      clearTimeout(timer);
    },
  };
}
