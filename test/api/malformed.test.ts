// For a deeper search: FUZZ_RUNS=200 FUZZ_SEED=7 npx vitest run test/api/malformed.test.ts
import { endpoints } from '@ronde/contract';
import { DAY, MODULES } from '@ronde/rules';
import { createLog, rebuildFigures } from '@ronde/server';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calls } from '../support/calls';
import { dump } from '../support/dump';
import { rawCall } from '../support/raw-call';
import { spoil, spoilings } from '../support/spoil';
import { serverForFile } from '../support/vitest-server';
import { createWorld } from '../support/world';
import { watchWrites } from '../support/writes';

const RUNS = Number(process.env.FUZZ_RUNS ?? 6);
const SEED = Number(process.env.FUZZ_SEED ?? 2026);
const NOT_JSON = ['{"name":', '\0'];

const complaints = [];
const log = createLog('warn', { write: (line) => complaints.push(line) });
const server = await serverForFile({ log });
const [world, rival] = await Promise.all([createWorld(server), createWorld(server)]);
// A refusal rightly leaves a counted guess, the refused item, and the sign that a phone is alive.
const newWrites = await watchWrites(server, { except: ['attempts', 'refusals', 'watches'] });

// The rival's, and those of our own that no call can delete.
const strayIds = [
  ...[rival.ana, rival.room, rival.room.sticker, rival.route].map(({ id }) => id),
  ...rival.anasIds,
  ...[world.scan, world.lastNight, world.tonight, world.message, world.alert].map(({ id }) => id),
  rival.room.buildingId,
  '00000000-0000-0000-0000-000000000000',
];

const actorFor = (name) =>
  ({ public: null, employee: world.ana, supervisor: world.supervisor, admin: world.admin })[
    calls[name].role
  ];

function passesContract(endpoint, input) {
  const body = endpoint.multipart ? { ...input.body, file: new Blob([]) } : input.body;
  const parts = { ...input, query: input.query ?? {}, body: body === undefined ? {} : body };
  return ['params', 'query', 'body'].every(
    (part) => endpoint[part]?.safeParse(parts[part]).success ?? true,
  );
}

async function send(name, input, label) {
  const { outcome } = await rawCall(server, actorFor(name), name, input);
  expect.soft([200, 'refused', 400, 401, 404, 409, 413, 429], label).toContain(outcome);
  expect.soft(complaints.splice(0), label).toEqual([]);
  return outcome;
}

async function expectNothingWritten(label) {
  const written = (await newWrites()).filter((row) => !row.includes('refused_upload'));
  expect.soft(written, label).toEqual([]);
}

const withInput = Object.entries(endpoints).filter(
  ([, { params, query, body }]) => params ?? query ?? body,
);

test.each(withInput)(
  '%s survives malformed input, and stores none that it refuses',
  { timeout: RUNS * 10_000 },
  async (name, endpoint) => {
    let input = await calls[name].input(world);
    const drawn = fc.sample(spoilings(endpoint, input, strayIds), {
      seed: SEED,
      numRuns: RUNS * 20,
    });
    const cases = [...new Map(drawn.map((each) => [JSON.stringify(each).slice(0, 150), each]))];
    const plausible = cases.filter(([, each]) => passesContract(endpoint, spoil(input, each)));
    const broken = cases.filter((each) => !plausible.includes(each));

    const unparsable = (endpoint.body ? NOT_JSON : []).map((value) => [
      value.slice(0, 40),
      { path: ['rawBody'], value },
    ]);

    await newWrites();
    for (const [label, each] of [
      ...unparsable,
      ...broken.slice(0, RUNS / 2),
      ...plausible.slice(0, RUNS),
    ]) {
      const outcome = await send(name, spoil(input, each), label);
      if (endpoint.method === 'GET') continue;
      if (outcome === 200) {
        input = await calls[name].input(world);
        await newWrites();
      } else await expectNothingWritten(label);
    }

    if (name === 'updateOrganisation') input.body.enabledModules = MODULES;
    // Were the input not valid to begin with, spoiling it would have shown little.
    // A password that was guessed at is rightly locked for a while.
    if (!['login', 'changePassword'].includes(name)) expect(await send(name, input)).toBe(200);
  },
);

test('what was accepted breaks no list, job or figure', async () => {
  await server.advance(DAY);
  for (const [name, { method }] of Object.entries(endpoints)) {
    if (method === 'GET')
      expect.soft(await send(name, await calls[name].input(world), name), name).toBe(200);
  }
  const figures = () => dump(server, ['shifts', 'shiftTimes', 'compliance']);
  const before = await figures();
  await rebuildFigures(server.ctx, world.orgId);
  expect(await figures()).toEqual(before);
});
