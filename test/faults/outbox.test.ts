// A short night is worked over and over, with one failure moved a step later on each run, until a
// run ends before the failure's turn comes. Every action that the phone confirmed must be stored once.
import { SERVER_TIME_HEADER } from '@ronde/contract';
import { MINUTE } from '@ronde/rules';
import { expect, test } from 'vitest';
import { createTestStorage } from '../stand-ins/storage';
import { createCrew } from '../support/night';
import { phoneOf } from '../support/phone';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

const ownError = (status, code) =>
  Response.json(
    { code, message: code },
    { status, headers: { [SERVER_TIME_HEADER]: String(server.clock.now()) } },
  );
const loginPage = (status) => new Response('<h1>Guest Wi-Fi</h1>', { status });
const noAnswer = () => Promise.reject(new TypeError('Network request failed'));

const FAILURES = {
  'a lost request': noAnswer,
  'a dropped reply': ({ pass }) => pass().then(noAnswer),
  'a 503': () => ownError(503, 'unavailable'),
  'a login page that answers 200': () => loginPage(200),
  'a login page that answers 403': () => loginPage(403),
  'a crash while the reply is on its way': ({ pass, crash }) => pass().then(crash).then(noAnswer),
};

/** Counts steps, and says when the one that must fail has come. */
function createFuse() {
  const fuse = {
    stepsLeft: Infinity,
    crashed: false,
    blows: () => fuse.stepsLeft-- === 0,
    crash() {
      fuse.crashed = true;
    },
  };
  return fuse;
}

async function sweep({ ana, supervisor, rooms }, phone, fuse) {
  const actions = [
    () => phone.night.startShift(),
    () => phone.night.read(rooms[0].sticker.tagUid),
    () => phone.night.pick(rooms[1].id),
    () => phone.night.skip(rooms[2].id, 'locked'),
    () => phone.night.endShift(),
  ];
  const confirmed = [];

  async function recover() {
    await phone.settle();
    if (!fuse.crashed) return;
    phone.kill();
    fuse.crashed = false;
    await phone.restart();
  }

  async function perform(action) {
    try {
      await action();
    } catch (error) {
      // The cleaner was told that it failed, and does it again once the app is back.
      expect(error.reason).toBe('not_saved');
      await recover();
      await action();
    }
    confirmed.push(phone.outbox.pending.at(-1).item.id);
    await recover();
    server.clock.set(server.clock.now() + 1000);
  }

  let runs = 0;
  do {
    fuse.stepsLeft = runs++;
    for (const action of actions) await perform(action);
    await phone.advance(MINUTE / 2);
    await recover();

    const { work } = await ana.api.getSnapshot({ query: {} });
    const stored = [...work.events, ...work.scans, ...work.skips].map(({ id }) => id);
    expect(stored.sort(), `failure at step ${runs}`).toEqual(confirmed.toSorted());
    expect(phone.outbox).toMatchObject({ pending: [], refused: [] });
  } while (fuse.stepsLeft < 0);

  expect(runs).toBeGreaterThan(2 * actions.length);
  expect((await supervisor.api.listRefusals({ query: {} })).items).toEqual([]);
  phone.kill();
}

test.each(Object.entries(FAILURES))(
  'no action is lost or doubled by %s, at any call',
  async (_, fail) => {
    const crew = await createCrew(server);
    const phone = await phoneOf(server, crew.ana);
    const fuse = createFuse();
    phone.network.intercept = (_request, pass) => {
      if (fuse.crashed) return noAnswer();
      return fuse.blows() ? fail({ pass, crash: fuse.crash }) : pass();
    };
    await sweep(crew, phone, fuse);
  },
);

test('no action is lost or doubled by a crash at any write to the phone’s disk', async () => {
  const crew = await createCrew(server);
  const fuse = createFuse();
  const disk = createTestStorage();
  const mortal =
    (write) =>
    (...args) => {
      if (fuse.blows()) fuse.crash();
      if (fuse.crashed) throw new Error('The app is dead.');
      write(...args);
    };
  const storage = { ...disk, set: mortal(disk.set), remove: mortal(disk.remove) };
  await sweep(crew, await phoneOf(server, crew.ana, { storage }), fuse);
}, 180_000);
