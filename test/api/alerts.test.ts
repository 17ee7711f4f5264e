import { HOUR, MINUTE, SECOND } from '@ronde/rules';
import { v7 } from 'uuid';
import { describe, expect, test } from 'vitest';
import { actorOf, createCompany, uniqueEmail } from '../support/company';
import { createCrew, nightTime, shiftOf } from '../support/night';
import { registerPhone } from '../support/notifications';
import { alertNow, alertsSeenBy, alertsToldTo } from '../support/safety';
import { serverForTest } from '../support/vitest-server';

const NUMBER = '+15145550101';

/** 02:00. Ana has been in room 101, the first of her route, since 01:40. */
async function night(options) {
  const server = await serverForTest({ now: nightTime('02:00'), ...options });
  const crew = await createCrew(server);
  const { admin, ana, supervisor, rooms } = crew;
  await admin.api.updateUser({ params: { id: supervisor.id }, body: { phone: NUMBER } });
  const shift = shiftOf(server, ana);
  await shift.start('22:00');
  await crew.assign(ana);
  await shift.sendScans(shift.arrive(rooms[0], '01:40'));
  const raise = (fields, person = ana) => person.api.raiseAlert({ body: alertNow(server, fields) });
  const recipientsOf = async ({ id }) =>
    (await admin.api.listAlertRecipients({ params: { id } })).items;
  return { ...crew, server, shift, raise, recipientsOf };
}

describe('raising', () => {
  test('an SOS reaches supervisors by every channel, in their language, with the room', async () => {
    const { server, raise, supervisor, admin, ben, addPerson, rooms, recipientsOf } = await night();
    const french = await addPerson('supervisor', { displayName: 'Zoé', language: 'fr' });
    const phone = await registerPhone(supervisor);
    const alert = await raise();
    await server.runJobs();

    expect(alert).toMatchObject({
      type: 'sos',
      state: 'open',
      lastRoomId: rooms[0].id,
      lastRoomAt: nightTime('01:40'),
      nextRoom: { roomNumber: '102' },
    });
    expect(server.push.sentTo(phone)).toMatchObject([{ title: 'SOS from Ana', volume: 'loud' }]);
    expect(server.sms.sentTo(NUMBER)[0].text.split('\n')).toEqual([
      'SOS from Ana',
      'Last room: 101, floor 1, Main Hall (01:40). Raised at 02:00.',
      'Next stop: 102, floor 1, Main Hall',
      'Address: 1 King St',
      `Acknowledge: http://ronde.test/app/alerts/${alert.id}`,
    ]);
    expect(server.mailer.sentTo(french.email).at(-1).text).toContain('101, étage 1, Main Hall');
    expect(await Promise.all([supervisor, admin, ben].map(alertsToldTo))).toEqual([
      [alert.id],
      [],
      [],
    ]);
    expect(await recipientsOf(alert)).toMatchObject([
      { channels: { push: { state: 'sent' }, mail: { state: 'sent' }, sms: { state: 'sent' } } },
      { name: 'Zoé', channels: { push: { state: 'no_address' }, sms: { state: 'no_address' } } },
    ]);
  });

  test('the message gives a room’s name, and a floor by the name that it has', async () => {
    const { server, raise, addRoom } = await night();
    const room = await addRoom('B02', { name: 'Boiler room', floor: 'Basement' });
    await raise({ lastRoomId: room.id });
    await server.runJobs();
    expect(server.sms.sent[0].text).toContain('Last room: B02 Boiler room, Basement, Main Hall.');
  });

  test('raised at 02:16 and sent five times at 02:40, it is one alert with the phone’s room', async () => {
    const { server, raise, supervisor, rooms } = await night();
    server.clock.set(nightTime('02:40'));
    const sent = {
      id: v7(),
      type: 'inactivity',
      raisedAt: nightTime('02:16'),
      lastRoomId: rooms[2].id,
      sensorSilent: true,
    };
    await Promise.all(Array.from({ length: 5 }, () => raise(sent)));
    await server.runJobs();
    expect(
      (await alertsSeenBy(supervisor)).filter(({ type }) => type === 'inactivity'),
    ).toMatchObject([{ ...sent, lastRoomAt: null }]);
    expect(server.sms.sent.filter(({ text }) => text.includes('sensor was silent'))).toHaveLength(
      1,
    );
  });

  test('no bad optional field, foreign room or wrong clock refuses it', async () => {
    const { server, raise, rooms } = await night();
    const foreign = await (await createCompany(server)).addRoom('999');
    const oddities = [
      { lastRoomId: foreign.id, lastRoomAt: nightTime('01:59') },
      { lastRoomId: v7() },
      { lastRoomId: 'boiler\0room', lastRoomAt: 7, sensorSilent: 'yes', okAt: {}, sentAt: [] },
      { lastRoomId: null, clockOffsetMs: 1e300 },
      { clockOffsetMs: -1e300 },
      { raisedAt: '2099-01-01T00:00:00Z' },
      { raisedAt: 'Invalid Date' },
      { raisedAt: nightTime('04:00'), clockOffsetMs: -2 * HOUR },
      { raisedAt: '2001-01-01T00:00:00Z', sentAt: '2001-01-01T00:00:00Z' },
    ];
    for (const fields of oddities) {
      expect(await raise(fields)).toMatchObject({
        raisedAt: nightTime('02:00'),
        lastRoomId: rooms[0].id,
        lastRoomAt: nightTime('01:40'),
        okAt: null,
      });
    }
  });

  test('neither the request limit nor a module that is off refuses it', async () => {
    const { raise, admin, ana } = await night({ settings: { rateLimitPerMinute: 30 } });
    await admin.api.updateOrganisation({ body: { enabledModules: [] } });
    await expect(
      Promise.all(Array.from({ length: 31 }, () => ana.api.listPeople({ query: {} }))),
    ).rejects.toMatchObject({ status: 429 });
    expect(await raise()).toMatchObject({ state: 'open' });
    expect(await raise({ type: 'inactivity' })).toMatchObject({ state: 'open' });
  });

  test('off shift, it gives no room of an earlier shift', async () => {
    const { raise, shift } = await night();
    await shift.end('01:50');
    expect(await raise()).toMatchObject({ lastRoom: null, nextRoom: null });
  });

  test('it is read only by its person and their supervisors, and its id can’t be taken over', async () => {
    const { server, raise, ana, ben } = await night();
    const { admin: stranger } = await createCompany(server);
    const { id } = await raise();
    expect(await ana.api.getAlert({ params: { id } })).toMatchObject({ id });
    for (const other of [ben, stranger]) {
      await expect(other.api.getAlert({ params: { id } })).rejects.toMatchObject({ status: 404 });
      await expect(raise({ id, okAt: nightTime('02:00') }, other)).rejects.toMatchObject({
        status: 409,
      });
    }
    await expect(stranger.api.acknowledgeAlert({ params: { id } })).rejects.toMatchObject({
      status: 404,
    });
    await expect(ana.api.acknowledgeAlert({ params: { id } })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('who is told', () => {
  test('inactivity goes to its rule’s roles, and to all who can help if those name nobody', async () => {
    const { raise, admin, supervisor } = await night();
    const setRoles = (notifyRoles) =>
      admin.api.setAlertRule({
        params: { type: 'inactivity' },
        body: { threshold: 5, enabled: true, notifyRoles },
      });
    await setRoles(['admin']);
    const first = await raise({ type: 'inactivity' });
    await setRoles([]);
    const second = await raise({ type: 'inactivity' });
    expect(await alertsToldTo(admin)).toEqual([first.id, second.id]);
    expect(await alertsToldTo(supervisor)).toEqual([second.id]);
  });

  test('neither the person in trouble nor a supervisor who has yet to join counts', async () => {
    const { raise, admin, supervisor } = await night();
    await admin.api.invite({
      body: { email: uniqueEmail(), displayName: 'New', role: 'supervisor' },
    });
    const { id } = await raise({}, supervisor);
    expect(await Promise.all([supervisor, admin].map(alertsToldTo))).toEqual([[], [id]]);
  });

  test('push repeats each minute, admins hear after three, across a restart, until acknowledged', async () => {
    const { server, raise, admin, supervisor } = await night();
    const phone = await registerPhone(supervisor);
    const { id } = await raise();
    for (const time of ['02:00', '02:01', '02:02', '02:02:59'])
      await server.travelTo(nightTime(time));
    expect(server.push.sentTo(phone).map(({ ttl }) => ttl)).toEqual([86_400, 60, 60]);
    expect(await alertsToldTo(admin)).toEqual([]);

    await server.shutDown();
    await server.boot();
    await server.travelTo(nightTime('02:03'));
    expect(await alertsToldTo(admin)).toEqual([id]);
    expect(server.mailer.sentTo(admin.email).at(-1).subject).toBe('SOS from Ana');

    await supervisor.api.acknowledgeAlert({ params: { id } });
    await server.advance(5 * MINUTE);
    expect([server.push.sentTo(phone).length, server.sms.sent.length]).toEqual([4, 1]);
    expect(await alertsToldTo(supervisor)).toEqual([id]);
  });

  test('"I’m OK now" stops repeats and escalation, and leaves the alert open', async () => {
    const { server, raise, admin, supervisor } = await night();
    const phone = await registerPhone(supervisor);
    const { id } = await raise();
    await server.advance(30 * SECOND);
    const okAt = nightTime('02:00:30');
    expect(await raise({ id, okAt })).toMatchObject({ state: 'open', okAt });
    expect(await raise({ id })).toMatchObject({ okAt });
    await server.advance(5 * MINUTE);
    expect([server.push.sentTo(phone).length, await alertsToldTo(admin)]).toEqual([1, []]);
  });

  test('a channel that hangs delays no other, and one that fails is shown and retried', async () => {
    const { server, raise, supervisor, recipientsOf } = await night();
    await registerPhone(supervisor);
    await server.runJobs();
    server.mailer.mode = 'hanging';
    server.sms.mode = 'failing';
    const alert = await raise();
    const channels = async () => (await recipientsOf(alert))[0].channels;
    await expect.poll(channels, { timeout: 10 * SECOND }).toMatchObject({
      push: { state: 'sent' },
      mail: { state: 'sending' },
      sms: { state: 'retrying', error: 'The channel refused the message' },
    });

    await server.shutDown();
    await server.boot();
    await server.advance(30 * SECOND);
    expect(await channels()).toMatchObject({ mail: { state: 'sent' }, sms: { state: 'sent' } });
  });

  test('an SOS sent to two servers is delivered once', async () => {
    const { server, ana, supervisor } = await night();
    const second = await serverForTest({
      database: server.database,
      clock: server.clock,
      sms: server.sms,
    });
    const body = alertNow(server);
    const phones = [ana, actorOf(second, { user: ana, token: ana.token })];
    await Promise.all(phones.map(({ api }) => api.raiseAlert({ body })));
    await Promise.all([server.runJobs(), second.runJobs()]);
    expect([await alertsToldTo(supervisor), server.sms.sent.length]).toEqual([[body.id], 1]);
  });
});

test('an alert moves from open to acknowledged to resolved, and the first acknowledgement wins', async () => {
  const { raise, ana, admin, supervisor } = await night();
  const params = { id: (await raise()).id };
  const resolve = () => supervisor.api.resolveAlert({ params, body: { note: 'Sprained ankle' } });
  await expect(resolve()).rejects.toMatchObject({ status: 409, code: 'alert_not_acknowledged' });

  const race = await Promise.allSettled(
    [admin, supervisor].map(({ api }) => api.acknowledgeAlert({ params })),
  );
  const { handledBy, handledByName } = race.find(({ value }) => value).value;
  expect(race.find(({ reason }) => reason).reason).toMatchObject({
    status: 409,
    details: { name: handledByName },
  });
  expect(await ana.api.getAlert({ params })).toMatchObject({
    state: 'acknowledged',
    handledByName,
  });

  expect(await resolve()).toMatchObject({ state: 'resolved', note: 'Sprained ankle', handledBy });
  await expect(resolve()).rejects.toMatchObject({ code: 'alert_resolved' });
  expect(await raise(params)).toMatchObject({ state: 'resolved' });
  expect((await admin.api.listAlerts({ query: { state: 'unresolved' } })).items).toEqual([]);
});

test('a drill is marked as one, and passes once it is acknowledged', async () => {
  const { server, admin, supervisor } = await night({ push: null });
  const { id } = await admin.api.startDrill();
  await server.runJobs();
  expect(server.sms.sentTo(NUMBER)[0].text).toMatch(/^DRILL.*Nobody is in danger/s);
  expect(await admin.api.getAlertReadiness()).toMatchObject({
    drillPassed: false,
    lastDrill: { id, drill: true },
    responders: [
      { role: 'admin', channels: { push: 'not_set_up', mail: 'ready', sms: 'no_address' } },
      { role: 'supervisor', channels: { sms: 'ready' } },
    ],
  });
  await supervisor.api.acknowledgeAlert({ params: { id } });
  expect(await admin.api.getAlertReadiness()).toMatchObject({ drillPassed: true });
});

test('a channel that is mended after the alert was resolved rings nobody', async () => {
  const { server, supervisor, raise, recipientsOf } = await night();
  server.sms.mode = 'failing';
  const alert = await raise();
  await server.runJobs();
  await supervisor.api.acknowledgeAlert({ params: alert });
  await supervisor.api.resolveAlert({ params: alert, body: { note: 'Found her well' } });
  await server.advance(MINUTE);
  server.sms.mend();
  await server.advance(MINUTE);
  expect(server.sms.sent).toEqual([]);
  expect(await recipientsOf(alert)).toMatchObject([{ channels: { sms: { state: 'failed' } } }]);
});
