import { DAY, HOUR, MINUTE } from '@ronde/rules';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { actorOf } from '../support/company';
import { createCrew, MONDAY, nightTime } from '../support/night';
import { phoneOf } from '../support/phone';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
let crew, phone, ana, ben;

beforeEach(async () => {
  server.clock.set(nightTime('22:00'));
  crew = await createCrew(server);
  ({ ana, ben } = crew);
  phone = await phoneOf(server, ana);
});
afterEach(() => phone.kill());

const signInScreen = () => phone.client.state.getState();
const setActive = (person, active) =>
  crew.admin.api.updateUser({ params: person, body: { active } });

async function storedCodes(reader = crew.supervisor) {
  const { items } = await reader.api.listScans({ query: { from: MONDAY, to: '2026-04-01' } });
  return items.map(({ employeeCode }) => employeeCode);
}

async function scanOffline() {
  await phone.setOnline(false);
  await phone.night.startShift();
  await phone.tap(crew.rooms[0]);
}

test('after sign-out the session stays open only to send what was pending, across a restart', async () => {
  const session = actorOf(server, { user: ana, token: phone.account.connection.token });
  await scanOffline();
  phone.client.signOut();
  await phone.restart();
  expect(signInScreen()).toMatchObject({ account: null, people: [{ pending: 2, sending: true }] });

  await phone.setOnline(true);
  expect(await storedCodes()).toEqual([ana.employeeCode]);
  expect(signInScreen().people).toMatchObject([{ pending: 0, sending: false }]);
  expect(phone.secrets.values.size).toBe(0);
  await expect(session.api.getMe()).rejects.toMatchObject({ status: 401 });
});

async function callsAtSignOut() {
  phone.account.registerForPush(async () => 'ana-phone');
  await phone.settle();
  phone.network.requests.length = 0;
  phone.client.signOut();
  await phone.settle();
  return phone.network.requests.map(({ path, body }) => ({ path, ...body }));
}

test('with nothing left to send, sign-out makes no call but the one that ends the session', async () => {
  expect(await callsAtSignOut()).toEqual([{ path: '/auth/logout' }]);
});

test('a session that stays open after sign-out gives up its pushes at once', async () => {
  phone.account.holdSession();
  expect(await callsAtSignOut()).toEqual([{ path: '/devices', token: null }]);
});

test('each person’s items go up as their own, and neither sees the other’s night', async () => {
  await scanOffline();
  const anasToken = phone.account.connection.token;
  phone.client.signOut();
  phone.network.intercept = ({ headers }, pass) =>
    headers.authorization?.endsWith(anasToken) ? Promise.reject(new TypeError()) : pass();
  await phone.setOnline(true);
  await phone.signIn(ben);
  expect(phone.night.activeShift).toBeNull();
  expect(phone.outbox.pending).toEqual([]);
  await phone.night.startShift();
  await phone.tap(crew.rooms[0]);
  expect(await storedCodes()).toEqual([ben.employeeCode]);

  phone.network.intercept = null;
  await phone.advance(MINUTE);
  expect(await storedCodes()).toEqual([ana.employeeCode, ben.employeeCode]);
  expect(signInScreen().people.map(({ user }) => user.displayName)).toEqual(['Ben', 'Ana']);
});

test('signing in again while the last session is still sending loses and doubles nothing', async () => {
  await scanOffline();
  phone.client.signOut();
  phone.network.connected = true;
  await phone.signIn(ana);
  await phone.restart();
  expect(await storedCodes()).toEqual([ana.employeeCode]);
  expect(phone.night.activeShift.scans).toHaveLength(1);
});

test('a 403 signs out, and what is pending goes when its owner returns', async () => {
  await scanOffline();
  await setActive(ana, false);
  await phone.setOnline(true);
  expect(signInScreen()).toMatchObject({
    account: null,
    signedOutBecause: 'not_linked',
    people: [{ pending: 2, sending: false }],
  });

  phone.client.forget(ana.id);
  await setActive(ana, true);
  await phone.restart();
  expect(await storedCodes()).toEqual([]);
  await phone.signIn(ana);
  expect(await storedCodes()).toEqual([ana.employeeCode]);
});

test('a late 403 for the previous person does not sign out the next', async () => {
  await scanOffline();
  phone.client.signOut();
  await setActive(ana, false);
  phone.network.connected = true;
  await phone.signIn(ben);
  await phone.advance(MINUTE);
  expect(signInScreen()).toMatchObject({
    account: { userId: ben.id },
    people: [{ sending: true }, { pending: 2, sending: false }],
  });
});

test('forgetting someone leaves nothing of theirs on the phone', async () => {
  phone.client.signOut();
  await phone.settle();
  phone.client.forget(ana.id);
  const stored = phone.storage.keys().map((key) => key + phone.storage.get(key));
  expect(stored.join()).not.toContain(ana.id);
});

test('contact renews a session, so it outlasts its first 30 days', async () => {
  for (const online of [true, false]) {
    server.clock.set(server.clock.now() + 20 * DAY);
    await phone.setOnline(online);
    await phone.restart();
  }
  expect(phone.account.state.getState().expired).toBe(false);
});

test('a session that runs out mid-shift stops scanning, and keeps End shift and the outbox', async () => {
  await phone.setOnline(false);
  server.clock.set(server.clock.now() + 30 * DAY - HOUR);
  await scanOffline();
  server.clock.set(server.clock.now() + 2 * HOUR);
  await phone.restart();
  await expect(phone.tap(crew.rooms[1])).rejects.toMatchObject({ reason: 'session_expired' });
  await phone.setOnline(true);

  phone.night.endShift();
  expect(signInScreen()).toMatchObject({
    signedOutBecause: 'unauthenticated',
    people: [{ pending: 3 }],
  });
  await phone.signIn(ana);
  expect(await storedCodes(phone.account)).toEqual([ana.employeeCode]);
  expect(phone.night.shifts).toMatchObject([{ state: 'ended' }]);
});
