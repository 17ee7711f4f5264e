// KILLS=50 makes the long run, and SEED another sequence of batches and delays.
import { setTimeout as sleep } from 'node:timers/promises';
import { UnreachableError } from '@ronde/client';
import { addDays, MINUTE } from '@ronde/rules';
import { createContext, createLog, openDatabase, rebuildFigures } from '@ronde/server';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nightTime, shiftOf } from '../support/night';
import { eventually, installation, startProduction } from '../support/production';
import { readSummaries, wipeSummaries } from '../support/summaries';

const KILLS = Number(process.env.KILLS ?? 4);
const SEED = Number(process.env.SEED ?? 1);

function seededNumbers(seed, max) {
  const numbers = fc.sample(fc.noBias(fc.integer({ min: 1, max })), { seed, numRuns: 997 });
  let drawn = 0;
  return () => numbers[drawn++ % numbers.length];
}

/** Night after night: a route is assigned, the shift starts, three batches of scans, it ends. */
function* stepsOf(person, routeId, rooms, batchSize) {
  for (let date = '2020-01-06'; ; date = addDays(date, 1)) {
    const shift = shiftOf(null, person, date);
    let at = Date.parse(nightTime('22:00', date));
    const scan = (_, index) =>
      shift.arrive(rooms[index % rooms.length], new Date((at += 2 * MINUTE)).toISOString());
    yield { assignment: { routeId, userId: person.id, date }, items: [] };
    yield { call: 'uploadShiftEvents', items: [shift.event('start', '22:00')] };
    for (let batch = 0; batch < 3; batch++)
      yield { call: 'uploadScans', items: Array.from({ length: batchSize() }, scan) };
    yield { call: 'uploadShiftEvents', items: [shift.event('end', '06:00')] };
  }
}

/** Like a phone, it repeats a step until it has an answer, and never after. */
function createUploader(person, supervisor, steps) {
  const uploader = { acknowledged: [], step: steps.next().value, replays: 0 };

  uploader.sendOne = async (server) => {
    const { assignment, call, items } = uploader.step;
    if (assignment) {
      await server
        .as(supervisor)
        .api.createAssignment({ body: assignment })
        .catch((error) => {
          if (error.status !== 409) throw error;
        });
    } else {
      const body = { sentAt: new Date().toISOString(), items };
      const { results } = await server.as(person).api[call]({ body });
      const outcomes = [...new Set(results.map(({ outcome }) => outcome))];
      // A mixture would be a batch that was stored in part.
      expect(outcomes).toEqual([expect.stringMatching(/^(stored|replayed)$/)]);
      if (outcomes[0] === 'replayed') uploader.replays++;
      uploader.acknowledged.push(...items.map(({ id }) => id));
    }
    uploader.step = steps.next().value;
  };

  uploader.sendUntilCut = async (server) => {
    try {
      for (;;) await uploader.sendOne(server);
    } catch (error) {
      if (!(error instanceof UnreachableError)) throw error;
    }
  };
  return uploader;
}

/** Compares the summaries with a rebuild, and answers with the id of every stored action. */
async function inspect({ database, orgId }) {
  const log = createLog('error');
  const db = await openDatabase(database.address, log);
  try {
    const ctx = await createContext({ db, log, clock: { now: Date.now }, settings: {} });
    const summaries = await readSummaries(ctx);
    await wipeSummaries(ctx);
    await rebuildFigures(ctx, orgId);
    expect(summaries).toEqual(await readSummaries(ctx));
    const idsIn = (table) => ctx.db.selectFrom(table).select('id');
    return (await idsIn('scans').unionAll(idsIn('shiftEvents')).execute()).map(({ id }) => id);
  } finally {
    await db.close();
  }
}

test(
  'through kill -9, each acknowledged action exists once, and summaries equal a rebuild',
  { timeout: (KILLS + 2) * 30_000 },
  async ({ annotate }) => {
    const site = await installation();
    let server = await startProduction(site.settings);
    const uploaders = [];
    for (const [index, person] of [site.ana, site.ben, site.supervisor, site.admin].entries()) {
      const body = { name: `Route ${index}`, stops: site.route.stops };
      const route = await server.as(site.supervisor).api.createRoute({ body });
      const steps = stepsOf(person, route.id, site.rooms, seededNumbers(SEED + index, 60));
      uploaders.push(createUploader(person, site.supervisor, steps));
    }
    const acknowledged = () => uploaders.flatMap((uploader) => uploader.acknowledged);
    const delay = seededNumbers(SEED, 400);

    for (let kill = 1; kill <= KILLS; kill++) {
      const before = acknowledged().length;
      const killing = eventually(() => expect(acknowledged().length).toBeGreaterThan(before))
        .then(() => sleep(delay()))
        .then(() => server.signal('SIGKILL'));
      await Promise.all([killing, ...uploaders.map(({ sendUntilCut }) => sendUntilCut(server))]);
      // Every other time, the next server is the first to open what the last one left.
      if (kill % 2 === 0) {
        const stored = new Set(await inspect(site));
        expect(acknowledged().filter((id) => !stored.has(id))).toEqual([]);
      }
      server = await startProduction(site.settings);
    }

    await Promise.all(uploaders.map(({ sendOne }) => sendOne(server)));
    await server.signal('SIGTERM');
    expect((await inspect(site)).sort()).toEqual(acknowledged().sort());
    const replays = uploaders.reduce((sum, { replays }) => sum + replays, 0);
    await annotate(
      `${KILLS} kills, ${acknowledged().length} actions, ${replays} batches stored but unanswered`,
    );
  },
);
