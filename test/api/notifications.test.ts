import { randomUUID } from 'node:crypto';
import { LATEST_CURSOR } from '@ronde/contract';
import { DAY, HOUR, MINUTE } from '@ronde/rules';
import { expect, test, vi } from 'vitest';
import { findDeliveries } from '../../apps/server/src/features/deliveries/service';
import { notify, repeatPush } from '../../apps/server/src/features/notifications/service';
import { actorOf, createCompany, PASSWORD } from '../support/company';
import { eventsOf, registerPhone } from '../support/notifications';
import { serverForFile, serverForTest } from '../support/vitest-server';

const server = await serverForFile();

const reminder = (shiftId = randomUUID()) => ({
  event: { type: 'shift_reminder', shiftId },
  text: (language) => ({ title: { en: 'Reminder', fr: 'Rappel' }[language], body: '' }),
  cause: `shift:${shiftId}`,
});

async function remind(on, people, notification = reminder()) {
  await on.ctx.write((tx) => notify(tx, people, notification));
  return notification;
}

/** Starts a long poll, and resolves once the server is holding it. */
async function hold(on, actor, options) {
  const listen = vi.spyOn(on.ctx, 'listen');
  const answer = actor.api.listEvents({ query: { wait: 25 } }, options).catch((error) => error);
  await vi.waitFor(
    () => expect(listen).toHaveBeenCalledWith(`events:${actor.id}`, expect.anything()),
    { timeout: 5000 },
  );
  listen.mockRestore();
  return { answer };
}

async function signInAgain(on, { email }) {
  return actorOf(on, await on.api.login({ body: { email, password: PASSWORD } }));
}

test('each person gets one event, and a push in their language on each phone', async () => {
  const { admin, addPerson } = await createCompany(server);
  const marie = await addPerson('employee', { language: 'fr' });
  const phones = [
    await registerPhone(marie),
    await registerPhone(await signInAgain(server, marie)),
  ];
  const notification = await remind(server, [admin, marie]);
  await server.ctx.write((tx) => repeatPush(tx, [marie], notification));
  await server.runJobs();

  expect(await eventsOf(admin)).toMatchObject([{ ...notification.event, title: 'Reminder' }]);
  expect(await eventsOf(marie)).toMatchObject([{ title: 'Rappel', volume: 'normal' }]);
  const push = { title: 'Rappel', data: notification.event };
  for (const phone of phones) expect(server.push.sentTo(phone)).toMatchObject([push, push]);
});

test('a supervisor is told before an unused phone is signed out, until they open it', async () => {
  const own = await serverForTest();
  const { admin, addPerson } = await createCompany(own);
  const people = [admin, await addPerson('supervisor'), await addPerson('employee')];
  const phones = await Promise.all(people.map((person) => registerPhone(person)));
  async function remindersAfter(...steps) {
    for (const days of steps) await own.advance(days * DAY);
    return phones.map((phone) => own.push.sentTo(phone).length);
  }

  expect(await remindersAfter(22)).toEqual([0, 0, 0]);
  expect(await remindersAfter(1)).toEqual([1, 1, 0]);
  expect(await eventsOf(admin)).toMatchObject([{ title: 'Open Ronde to keep getting alerts' }]);
  expect(await remindersAfter(3, 3, 3)).toEqual([1, 3, 0]);
  expect(await remindersAfter(14)).toEqual([2, 3, 0]);
});

test('signing in on a phone takes its pushes over from the previous user', async () => {
  const { admin, addPerson } = await createCompany(server);
  const next = await addPerson();
  const phone = await registerPhone(admin);
  server.push.mode = 'failing';
  await remind(server, [admin]);
  await server.runJobs();
  await registerPhone(next, phone);
  server.push.mend();
  await remind(server, [admin]);
  const { event } = await remind(server, [next]);
  await server.advance(MINUTE);
  expect(server.push.sentTo(phone)).toMatchObject([{ data: event }]);
});

test.each([
  ['sign-out', 401, (_admin, cleaner) => cleaner.api.logout()],
  [
    'deactivation',
    403,
    (admin, cleaner) => admin.api.updateUser({ params: cleaner, body: { active: false } }),
  ],
])('%s ends a waiting poll and drops the registration', async (_name, status, leave) => {
  const { admin, addPerson } = await createCompany(server);
  const cleaner = await addPerson();
  const phone = await registerPhone(cleaner);
  const { answer } = await hold(server, cleaner);
  await leave(admin, cleaner);
  expect(await answer).toMatchObject({ status });
  await remind(server, [cleaner]);
  await server.runJobs();
  expect(server.push.sentTo(phone)).toEqual([]);
});

test('a failing push is retried until its deadline, and the event stands', async () => {
  const { admin, orgId } = await createCompany(server);
  const phone = await registerPhone(admin);
  server.push.mode = 'failing';
  const lost = await remind(server, [admin]);
  await server.runJobs();
  await server.advance(HOUR);
  const late = await remind(server, [admin]);
  await server.runJobs();
  server.push.mend();
  await server.advance(MINUTE);

  expect(server.push.sentTo(phone)).toMatchObject([{ data: late.event }]);
  expect(await findDeliveries(server.ctx.db, orgId, [lost.cause])).toMatchObject([
    { state: 'failed', lastError: 'The channel refused the message' },
  ]);
  expect(await eventsOf(admin)).toHaveLength(2);
});

test('a cursor gives only what came after it', async () => {
  const { admin } = await createCompany(server);
  await remind(server, [admin]);
  const start = await admin.api.listEvents({ query: { since: LATEST_CURSOR } });
  expect(start.items).toEqual([]);
  const { event } = await remind(server, [admin]);
  const next = await admin.api.listEvents({ query: { since: start.cursor } });
  expect(next.items).toMatchObject([event]);
  expect(await admin.api.listEvents({ query: { since: next.cursor, wait: 0.05 } })).toEqual({
    items: [],
    cursor: next.cursor,
  });
  await expect(admin.api.listEvents({ query: { since: 'soon' } })).rejects.toMatchObject({
    status: 400,
  });
});

test.each([
  ['a later time', MINUTE],
  ['a clock that is behind', -MINUTE],
])('a cursor from before a restore hides no new event, at %s', async (_name, step) => {
  const own = await serverForTest();
  const { admin } = await createCompany(own);
  for (let count = 0; count < 5; count++) await remind(own, [admin]);
  const { cursor } = await admin.api.listEvents({ query: {} });
  await own.ctx.write(async ({ db }) => {
    await db.deleteFrom('events').execute();
    await db.deleteFrom('eventCounters').execute();
  });
  await own.advance(step);
  const { event } = await remind(own, [admin]);
  expect((await admin.api.listEvents({ query: { since: cursor } })).items).toMatchObject([event]);
});

test('a waiting poll is answered by an event, and by shutdown', async () => {
  const own = await serverForTest();
  const { admin, addPerson } = await createCompany(own);
  const woken = await hold(own, admin);
  const idle = await hold(own, await addPerson());
  const { event } = await remind(own, [admin]);
  expect((await woken.answer).items).toMatchObject([event]);
  await own.shutDown();
  expect(await idle.answer).toEqual({ items: [], cursor: '0' });
});

test('a poll whose client has gone stops listening', async () => {
  const { admin } = await createCompany(server);
  const stopListening = vi.fn();
  vi.spyOn(server.ctx.shutdown, 'listen').mockReturnValueOnce(stopListening);
  const client = new AbortController();
  await hold(server, admin, { signal: client.signal });
  client.abort();
  await vi.waitFor(() => expect(stopListening).toHaveBeenCalled(), { timeout: 5000 });
});

test('with 8 concurrent writers, a reader misses nothing and sees nothing twice', async () => {
  const { admin, addPerson } = await createCompany(server);
  const colleague = await addPerson();
  const batches = Array.from({ length: 8 }, () => Array.from({ length: 40 }, () => reminder()));
  const sent = batches.flat().map(({ event }) => event.shiftId);
  let writing = true;
  const writers = Promise.all(
    batches.map(async (batch, index) => {
      const people = index % 2 ? [admin, colleague] : [colleague, admin];
      for (const notification of batch) {
        server.clock.set(server.clock.now() + index);
        await remind(server, people, notification);
      }
    }),
  ).finally(() => (writing = false));

  const seen = [];
  let since;
  for (let last = false; !last;) {
    last = !writing;
    const { items, cursor } = await admin.api.listEvents({ query: { since, wait: 0.1 } });
    seen.push(...items.map(({ shiftId }) => shiftId));
    since = cursor;
  }
  await writers;
  expect(seen.sort()).toEqual(sent.sort());
});
