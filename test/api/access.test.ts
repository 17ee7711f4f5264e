import { endpoints } from '@ronde/contract';
import { hasRole, MODULES } from '@ronde/rules';
import { describe, expect, test } from 'vitest';
import { calls } from '../support/calls';
import { dump, idsIn } from '../support/dump';
import { rawCall } from '../support/raw-call';
import { serverForFile } from '../support/vitest-server';
import { createWorld } from '../support/world';
import { watchWrites } from '../support/writes';

const server = await serverForFile();
const world = await createWorld(server);
const { ana, ben, supervisor, admin } = world;
const leaver = await world.addPerson('admin');
await admin.api.updateUser({ params: leaver, body: { active: false } });
const ourIds = idsIn(await dump(server));
const rival = await createWorld(server);
// A refused item is kept as it was sent, with whatever ids it named.
const newWrites = await watchWrites(server, { except: ['refusals'] });

const rows = Object.entries(calls);
const guarded = rows.filter(([, { role }]) => role !== 'public');
const anasSecrets = [...world.anasIds, ana.email, ana.employeeCode, 'Flu"', 'Between us two'];
const refusedInputs = [];

async function call(name, actor, input) {
  const company = actor?.orgId === rival.orgId ? rival : world;
  const caller =
    actor && actor !== leaver && calls[name].endsSession
      ? await company.addPerson(actor.role)
      : actor;
  return rawCall(server, caller, name, input);
}

/** The answer tells them no secret that they didn't send, and no row that holds one changes. */
async function expectShutOut(name, actor, input, secrets) {
  await newWrites();
  const { outcome, text } = await call(name, actor, input);

  // Their list of refusals gives back the items that they sent earlier.
  if (outcome === 'refused') refusedInputs.push(input);
  const sent = JSON.stringify(name === 'listRefusals' ? refusedInputs : input);
  expect(secrets.filter((secret) => text.includes(secret) && !sent.includes(secret))).toEqual([]);
  const written = await newWrites();
  expect(written.filter((row) => secrets.some((secret) => row.includes(secret)))).toEqual([]);
  return outcome;
}

/** Leaves out the id that a request makes up for what it creates. */
function recordsNamedBy({ params, query, body }) {
  return idsIn([params, query, JSON.stringify(body ?? {}).replaceAll(/"id":"[^"]*"/g, '')]);
}

test('every endpoint has a row', () => {
  expect(Object.keys(calls).sort()).toEqual(Object.keys(endpoints).sort());
});

test('only /auth and /health are open, and /admin is for admins', () => {
  for (const [name, { role }] of rows) {
    const { path } = endpoints[name];
    if (role === 'public') expect(path).toMatch(/^\/(auth\/|health$)/);
    if (path.startsWith('/admin/')) expect(role, path).toBe('admin');
  }
});

test.each(rows.filter(([, { role }]) => role === 'public'))(
  '%s needs no session',
  async (name, row) => {
    expect(await call(name, null, await row.input(world))).toMatchObject({ outcome: 200 });
  },
);

describe.each(guarded)('%s', (name, { role, input, anas, others = 404 }) => {
  test('lets in its roles and nobody else', async () => {
    const request = await input(world);
    const nonsense = {
      params: { id: 'x', type: 'x', kind: 'x' },
      query: { limit: 'x' },
      body: request.body && [],
    };
    for (const sent of [request, nonsense]) {
      expect(await call(name, null, sent)).toMatchObject({ outcome: 401 });
      expect(await call(name, leaver, sent)).toMatchObject({ outcome: 403, code: 'not_linked' });
    }

    for (const actor of [ana, supervisor, admin]) {
      const allowed = hasRole(actor.role, role);
      const outcome = allowed ? (anas === 'alone' && actor !== ana ? others : 200) : 403;
      const answer = await call(name, actor, allowed ? await input(world) : request);
      expect(answer, actor.role).toMatchObject({ outcome });
    }
  });

  test('keeps another organisation out', async () => {
    const named = recordsNamedBy(await input(world));
    for (const actor of [rival.ana, rival.admin].filter((each) => hasRole(each.role, role))) {
      const request = await input(world);
      const outcome = await expectShutOut(name, actor, request, [
        ...ourIds,
        ...recordsNamedBy(request),
        ana.email,
      ]);
      expect(outcome, actor.role).toBe(named.length > 0 ? others : 200);
    }

    // With every id foreign, the first check would hide a missing second one.
    for (const [index, ourId] of named.length > 1 ? named.entries() : []) {
      const theirs = await input(rival);
      const mixed = JSON.parse(
        JSON.stringify(theirs).replaceAll(recordsNamedBy(theirs)[index], ourId),
      );
      const actor = anas ? rival.ana : rival.admin;
      expect(await expectShutOut(name, actor, mixed, [...ourIds, ourId]), `id ${index}`).toBe(
        others,
      );
    }
  });

  if (role !== 'employee') return;
  test('keeps a colleague out of Ana’s records', async () => {
    const request = await input(world);
    const secrets = [...anasSecrets, ...(anas ? recordsNamedBy(request).slice(0, 1) : [])];
    expect(await expectShutOut(name, ben, request, secrets)).toBe(anas ? others : 200);
  });
});

test('with every module off, its calls answer 409 and all others still work', async () => {
  const requests = [];
  for (const [name, row] of guarded) requests.push([name, row, await row.input(world)]);
  await admin.api.updateOrganisation({ body: { enabledModules: [] } });

  for (const [name, { role, module }, request] of requests) {
    const expected = module ? { outcome: 409, code: 'module_off' } : { outcome: 200 };
    expect
      .soft(await call(name, role === 'employee' ? ana : admin, request), name)
      .toMatchObject(expected);
    expect.soft(endpoints[name].module, name).toBe(module);
  }
  await admin.api.updateOrganisation({ body: { enabledModules: MODULES } });
});
