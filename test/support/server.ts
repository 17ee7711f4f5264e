import { createApi } from '@ronde/client';
import { WORKER_FILE } from '@ronde/production/src/paths.ts';
import { createLog, createServer, openDatabase } from '@ronde/server';
import { createTestChannel } from '../stand-ins/channel';
import { createTestClock } from '../stand-ins/clock';
import { createMigratedDatabase } from './database';

/** Monday 21:00 in Toronto. */
const DEFAULT_START = '2026-02-02T21:00:00-05:00';

/**
 * The real server on a real database and a loopback port, with a clock that stands still.
 * Pass another server's `database` and `clock` to run two on one; any other service can be replaced.
 */
export async function startServer({
  now = DEFAULT_START,
  database: shared,
  settings: changed,
  ...replaced
} = {}) {
  const database = shared ?? (await createMigratedDatabase());
  const settings = {
    publicUrl: 'http://ronde.test',
    appUrl: 'http://ronde.test/app',
    rateLimitPerMinute: 1_000_000,
    // At the real cost, hashing is half the work of making a test's company.
    passwordCost: { memoryCost: 8, timeCost: 1 },
    ...changed,
  };
  const channels = {
    mailer: createTestChannel(),
    sms: createTestChannel(),
    push: createTestChannel(),
  };
  const services = {
    clock: createTestClock(now),
    log: createLog('error'),
    settings,
    workerFile: WORKER_FILE,
    ...channels,
    ...replaced,
  };
  let running;
  let port = 0;

  async function boot() {
    const db = await openDatabase(database.address, services.log);
    running = { db, ...(await createServer({ ...services, db })) };
    await running.http.listen({ host: '127.0.0.1', port });
    port = running.http.server.address().port;
  }

  async function shutDown() {
    Object.values(channels).forEach((channel) => channel.mend());
    await running?.http.close();
    await running?.db.close();
    running = undefined;
  }

  /** Sets the clock, then runs the jobs that are due. */
  async function travelTo(at) {
    services.clock.set(at);
    await running.jobs.settle();
  }

  await boot();
  const url = `http://127.0.0.1:${port}`;
  return {
    ...services,
    url,
    database,
    get ctx() {
      return running.ctx;
    },
    /** The API with no session. */
    api: createApi({ serverUrl: url, fetch }),
    runJobs: () => running.jobs.settle(),
    /** Until the next boot. */
    stopJobs: () => running.jobs.stop(),
    travelTo,
    advance: (ms) => travelTo(services.clock.now() + ms),
    /** A restart is `shutDown`, then `boot`. */
    shutDown,
    boot,
    async stop() {
      await shutDown();
      if (!shared) await database.drop();
    },
  };
}
