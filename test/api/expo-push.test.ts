import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { MINUTE } from '@ronde/rules';
import { Pool } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { findDeliveries } from '../../apps/server/src/features/deliveries/service';
import { findReachableByPush, notify } from '../../apps/server/src/features/notifications/service';
import { createExpoPush } from '../../production/src/expo-push';
import { createCompany } from '../support/company';
import { registerPhone } from '../support/notifications';
import { serverForTest } from '../support/vitest-server';

const refusal = (error) => ({ status: 'error', message: 'Refused', details: { error } });

/** Speaks Expo's push protocol on a loopback port. Each of `tickets` answers one send. */
async function startPushService(tickets) {
  const service = { messages: [], receipts: {}, receiptChecks: 0 };
  const http = createServer(async (request, response) => {
    const body = await json(request);
    service.authorization = request.headers.authorization;
    if (request.url.endsWith('/getReceipts')) {
      service.receiptChecks++;
      return response.end(JSON.stringify({ data: service.receipts }));
    }
    const ticket = tickets.shift() ?? { status: 'ok', id: 'receipt' };
    if (ticket === 'silence') return;
    if (ticket === 503) return response.writeHead(503).end('Unavailable');
    if (ticket.status === 'ok') service.messages.push(...body);
    response.end(JSON.stringify({ data: [ticket] }));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  // A pool connects only to its own origin, whatever address the SDK asks for.
  const dispatcher = new Pool(`http://127.0.0.1:${http.address().port}`);
  onTestFinished(async () => {
    await dispatcher.destroy();
    http.close();
  });
  return { service, dispatcher };
}

async function pushAnAlert({ tickets = [], token } = {}) {
  const { service, dispatcher } = await startPushService(tickets);
  const timeoutMs = tickets.includes('silence') ? 1000 : undefined;
  const server = await serverForTest({
    push: createExpoPush({ accessToken: 'secret', dispatcher, timeoutMs }),
  });
  const { admin, orgId } = await createCompany(server);
  const phone = await registerPhone(admin, token);
  const event = { type: 'alert', alertId: randomUUID() };
  const text = () => ({ title: 'SOS', body: 'Room 304' });
  await server.ctx.write((tx) =>
    notify(tx, [admin], {
      event,
      text,
      volume: 'loud',
      cause: 'sos',
      giveUpAt: tx.now + 60 * MINUTE,
    }),
  );
  await server.runJobs();
  return {
    server,
    service,
    phone,
    event,
    registerAgain: () => registerPhone(admin, phone),
    delivery: async () => (await findDeliveries(server.ctx.db, orgId, ['sos']))[0],
    isRegistered: async () =>
      (await findReachableByPush(server.ctx.db, [admin], server.clock.now())).has(admin.id),
  };
}

test('an alert goes out visible, at high priority and on the alarm channel', async () => {
  const { service, phone, event } = await pushAnAlert();
  expect(service.authorization).toBe('Bearer secret');
  expect(service.messages).toEqual([
    {
      to: phone,
      title: 'SOS',
      body: 'Room 304',
      data: event,
      priority: 'high',
      sound: 'alarm.wav',
      channelId: 'loud',
      tag: event.alertId,
      ttl: 3600,
      interruptionLevel: 'time-sensitive',
    },
  ]);
});

test('a receipt is asked for after 15 minutes, across a restart, until it comes', async () => {
  const { server, service, delivery } = await pushAnAlert();
  await server.shutDown();
  await server.boot();
  await server.advance(14 * MINUTE);
  expect(service.receiptChecks).toBe(0);
  await server.advance(MINUTE);
  service.receipts = { receipt: { status: 'ok' } };
  await server.advance(15 * MINUTE);
  await server.advance(15 * MINUTE);
  expect(service.receiptChecks).toBe(2);
  expect(await delivery()).toMatchObject({ state: 'done' });
});

test.each([
  ['in the ticket', { tickets: [refusal('DeviceNotRegistered')] }, 'DeviceNotRegistered'],
  ['in the receipt', {}, 'DeviceNotRegistered'],
  ['by its form', { token: 'not a token' }, 'NotAnExpoToken'],
])('a token shown dead %s is dropped', async (_name, options, lastError) => {
  const { server, service, delivery, isRegistered } = await pushAnAlert(options);
  service.receipts = { receipt: refusal('DeviceNotRegistered') };
  await server.advance(15 * MINUTE);
  expect(await delivery()).toMatchObject({ state: 'failed', lastError });
  expect(await isRegistered()).toBe(false);
});

test('an old receipt does not drop a phone that has registered since', async () => {
  const { server, service, registerAgain, isRegistered } = await pushAnAlert();
  service.receipts = { receipt: refusal('DeviceNotRegistered') };
  await server.advance(MINUTE);
  await registerAgain();
  await server.advance(15 * MINUTE);
  expect(await isRegistered()).toBe(true);
});

test('a 503, a silence and a passing error are each retried', async () => {
  const tickets = [503, 'silence', refusal('MessageRateExceeded')];
  const { server, service, delivery } = await pushAnAlert({ tickets });
  for (let retry = 0; retry < 3; retry++) await server.advance(MINUTE);
  expect(service.messages).toHaveLength(1);
  expect(await delivery()).toMatchObject({ state: 'done', failures: 3 });
});
