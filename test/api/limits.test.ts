import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_BODY_BYTES, MAX_STOPS, MAX_UPLOAD_ITEMS } from '@ronde/contract';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { actorOf } from '../support/company';
import { createCrew, nightTime, shiftOf } from '../support/night';
import { alertNow } from '../support/safety';
import { serverForFile, serverForTest } from '../support/vitest-server';

const server = await serverForFile({ now: nightTime('23:00') });
const { supervisor, ana, rooms } = await createCrew(server);

/** Four bytes to a character, the most that UTF-8 takes. */
const widest = (characters) => '🧹'.repeat(characters);
const fullBatch = (make) => Array.from({ length: MAX_UPLOAD_ITEMS }, make);

test.each([
  ['/scans', MAX_BODY_BYTES],
  ['/auth/login', MAX_BODY_BYTES],
  ['/ticket-reports', 5 * MAX_BODY_BYTES],
])('%s refuses a body over %i bytes before any of it is sent', async (path, limit) => {
  const call = request(server.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${ana.token}`,
      'content-type': 'application/json',
      'content-length': limit + 1,
    },
  });
  call.flushHeaders();
  const [answer] = await once(call, 'response');
  expect([answer.statusCode, (await json(answer)).code]).toEqual([413, 'too_large']);
  call.destroy();
});

test('the largest valid batches fit, and one item more is refused with the limit', async () => {
  const shift = shiftOf(server, ana);
  await shift.start('22:00');
  const skips = fullBatch(() => ({
    ...shift.skip(rooms[0], '22:10', 'other'),
    note: widest(300),
    clockOffsetMs: 0.1 + 0.2,
  }));
  expect(await shift.sendSkips(...skips)).toEqual(fullBatch(() => 'stored'));
  await expect(shift.sendSkips(...skips, skips[0])).rejects.toMatchObject({
    status: 400,
    message: expect.stringMatching(/^items: .*500/),
  });

  const at = nightTime('23:00');
  const items = fullBatch(() => ({
    id: v7(),
    roomId: rooms[0].id,
    problem: 'other',
    description: widest(2000),
    at,
  }));
  const { results } = await ana.api.uploadTicketReports(
    { body: { sentAt: at, items } },
    { timeoutMs: 50_000 },
  );
  expect(results).toMatchObject(fullBatch(() => ({ outcome: 'stored' })));
});

test('the largest valid route fits, and one stop more is refused with the limit', async () => {
  const routeOf = (length) => {
    const stops = Array.from({ length }, (_, index) => ({
      roomId: rooms[0].id,
      order: 1_000_000 - index,
      expectedMinutes: 840,
    }));
    return supervisor.api.createRoute({ body: { name: widest(120), stops } });
  };
  expect((await routeOf(MAX_STOPS)).stopCount).toBe(MAX_STOPS);
  await expect(routeOf(MAX_STOPS + 1)).rejects.toThrow('500 stops at most');
});

test('the request limit is for each session, says when to come back, and spares SOS and /health', async () => {
  const strict = await serverForTest({ settings: { rateLimitPerMinute: 20 } });
  const { ben, addPerson } = await createCrew(strict);
  const ana = await addPerson('employee', { seenNotice: false });
  for (let call = 0; call < 20; call++) await ana.api.getMe();
  const refusal = await fetch(`${strict.url}/rooms`, {
    headers: { authorization: `Bearer ${ana.token}` },
  });
  expect([refusal.status, (await refusal.json()).code]).toEqual([429, 'too_fast']);
  expect(refusal.headers.get('retry-after')).toMatch(/^[1-9]\d?$/);

  expect((await ben.api.getMe()).user.id).toBe(ben.id);
  expect((await ana.api.raiseAlert({ body: alertNow(strict) })).state).toBe('open');
  for (let call = 0; call < 21; call++)
    expect(await strict.api.getHealth()).toEqual({ status: 'ok' });
});

test.each([
  ['GET', '/me', 401],
  ['POST', '/alerts', 401],
  ['GET', '/dashboard', 403],
  ['GET', '/nowhere', 404],
])('%s %s counts though it is answered %i, and holds up no SOS', async (method, path, status) => {
  const strict = await serverForTest({
    database: server.database,
    clock: server.clock,
    settings: { rateLimitPerMinute: 2 },
  });
  const headers = status === 403 ? { authorization: `Bearer ${ana.token}` } : {};
  const call = async () => (await fetch(strict.url + path, { method, headers })).status;
  expect([await call(), await call(), await call()]).toEqual([status, status, 429]);

  const { api } = actorOf(strict, { user: ana, token: ana.token });
  expect((await api.raiseAlert({ body: alertNow(strict) })).state).toBe('open');
});

test.each(['/health', '/me', '/nowhere'])(
  'the answer to %s has the security headers',
  async (path) => {
    const { headers } = await fetch(server.url + path, {
      headers: { origin: 'http://elsewhere.test' },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  },
);
