// Guarantees: a due job runs on one server at a time, and at least once, whatever restarts. Each
// kind has its own lanes, so a channel that hangs holds up no other.
import { setMaxListeners } from 'node:events';
import { SECOND } from '@ronde/rules';
import type { Context } from '../context';
import type { JobRow } from '../db/tables/jobs';
import { newId } from '../ids';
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
  let latestRound = Promise.resolve();
  let roundIsWaiting = false;
  let stopped = false;
  let stopWatching: (() => void) | undefined;

  const report = (error: unknown): void => ctx.log.error({ err: error }, 'could not run jobs');

  async function fill(lane: Lane): Promise<void> {
    const handler = handlers.find(({ kind }) => kind === lane.kind);
    const busy = [...running.keys()].filter(
      ({ kind, urgent }) => kind === lane.kind && urgent === lane.urgent,
    );
    if (!handler || busy.length === LANE_WIDTH) return;
    const claim = { lane, limit: LANE_WIDTH - busy.length, except: busy.map(({ id }) => id) };
    const jobs = await ctx.write(({ db, now }) =>
      claimJobs(db, { ...claim, now }, { leaseId: newId(), leasedUntil: now + LEASE }),
    );
    for (const job of jobs) {
      const attempt = attemptJob(ctx, job, handler, abandon.signal).catch(report);
      running.set(
        job,
        attempt.then(() => {
          running.delete(job);
          void claimDue();
        }),
      );
    }
  }

  /** Rounds run one after another, and callers share the one that has yet to begin. */
  function claimDue(): Promise<void> {
    if (stopped || roundIsWaiting) return latestRound;
    roundIsWaiting = true;
    latestRound = latestRound
      .then(async () => {
        roundIsWaiting = false;
        for (const lane of await findDueLanes(ctx.db, ctx.clock.now())) await fill(lane);
        ctx.uptime.confirm();
      })
      .catch(report);
    return latestRound;
  }

  return {
    start() {
      const look = (): void => void claimDue();
      const timer = setInterval(look, SECOND);
      const stopListening = ctx.listen(JOBS_TOPIC, look);
      stopWatching = () => {
        clearInterval(timer);
        stopListening();
      };
      look();
    },
    async settle() {
      let round;
      do {
        round = claimDue();
        await round;
        await Promise.all(running.values());
        // Each job that ends asks for another round.
      } while (round !== latestRound);
    },
    async stop() {
      stopped = true;
      stopWatching?.();
      const timer = setTimeout(() => abandon.abort(), TIME_TO_FINISH);
      await latestRound;
      await Promise.all(running.values());
      clearTimeout(timer);
    },
  };
}
