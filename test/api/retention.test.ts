import { RETENTION_KINDS } from '@ronde/contract';
import { addDays, DAY, HOUR, MINUTE } from '@ronde/rules';
import { rebuildFigures } from '@ronde/server';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { actorOf, PASSWORD, uniqueEmail } from '../support/company';
import { dump } from '../support/dump';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { alertNow } from '../support/safety';
import { serverForTest } from '../support/vitest-server';
import { createWorld } from '../support/world';

const periods = (months) => Object.fromEntries(RETENTION_KINDS.map((kind) => [kind, months]));
const keep = (some) => ({ body: { ...periods(null), ...some } });
const preview = ({ api }, input) => api.previewRetention(input, { timeoutMs: MINUTE });
const rowsOf = (server, table) => server.ctx.db.selectFrom(table).selectAll().execute();
const signIn = async (server, { email }) =>
  actorOf(server, await server.api.login({ body: { email, password: PASSWORD } }));

async function work(server, person, date, room) {
  const shift = shiftOf(server, person, date);
  await shift.start('20:00');
  await shift.sendScans(shift.arrive(room, '22:10'));
  await shift.end('06:00');
  return shift;
}

test('work goes by whole pay weeks, so the figures that stay don’t move', async () => {
  const server = await serverForTest({ now: '2026-02-05T21:00:00-05:00' });
  const { admin, ana, rooms, assign, orgId } = await createCrew(server);
  // Weeks start on Thursday, so a month back (Monday 5 January) falls inside one.
  const payRules = { overtimeAfterHours: 40, firstWeekday: 4, paidBreakMinutes: [] };
  await admin.api.updateOrganisation({ body: { payRules } });
  for (let night = 0; night < 9; night++) {
    const date = addDays('2025-12-29', night);
    await assign(ana, { date });
    await work(server, ana, date, rooms[0]);
  }
  const figures = async (from) => {
    const query = { from, to: MONDAY };
    const { compliance, time } = await admin.api.getReport({ query });
    return { compliance, time, hours: (await admin.api.listTimesheets({ query })).items };
  };
  const kept = await figures('2026-01-01');
  expect(kept.hours.at(-1).overtimeMinutes).toBe(600);

  expect(await preview(admin, keep({ work: 1 }))).toEqual({
    due: [{ kind: 'work', before: '2026-01-01', count: 3 }],
    heldShifts: 0,
  });
  await admin.api.setRetention(keep({ work: 1 }));
  await server.advance(HOUR);

  expect(await figures('2025-12-01')).toEqual(kept);
  expect(await rowsOf(server, 'scans')).toHaveLength(6);
  await rebuildFigures(server.ctx, orgId);
  expect(await figures('2025-12-01')).toEqual(kept);
});

test('a dispute holds its week, and the substitute’s, until it is answered', async () => {
  const server = await serverForTest();
  const { admin, supervisor, ana, ben, rooms, assign, replace } = await createCrew(server);
  const disputed = await work(server, ana, '2025-11-03', rooms[0]);
  await assign(ana, { date: '2025-11-05' });
  await replace(ana, ben, '2025-11-05');
  await work(server, ben, '2025-11-05', rooms[0]);
  await work(server, supervisor, '2025-11-05', rooms[1]);
  await work(server, ana, '2025-11-12', rooms[0]);
  await ana.api.disputeShift({ params: disputed, body: { note: 'I stayed later' } });

  expect(await preview(admin, keep({ work: 1 }))).toMatchObject({
    due: [{ count: 2 }],
    heldShifts: 2,
  });
  await admin.api.setRetention(keep({ work: 1 }));
  await server.advance(HOUR);
  expect((await rowsOf(server, 'shifts')).map(({ userId }) => userId).sort()).toEqual(
    [ana.id, ben.id].sort(),
  );

  await admin.api.answerDispute({ params: disputed, body: { note: 'Paid in December' } });
  await server.advance(DAY);
  for (const table of ['shifts', 'assignments', 'replacements', 'compliance', 'shiftHistory']) {
    expect(await rowsOf(server, table), table).toEqual([]);
  }
});

test('only what is closed and old goes, and only where an admin has set a period', async () => {
  const server = await serverForTest();
  const [world, rival] = [await createWorld(server), await createWorld(server)];
  for (const {
    admin: { api },
    spare,
  } of [world, rival]) {
    await api.updateTicket({ params: await spare.ticket(), body: { status: 'cancelled' } });
    for (const params of [await spare.alert(), await api.startDrill()]) {
      await api.acknowledgeAlert({ params });
      await api.resolveAlert({ params, body: { note: '' } });
    }
  }
  await server.advance(400 * DAY);
  const [admin, cleo] = [await signIn(server, world.admin), await signIn(server, world.cleo)];
  const rivalRows = async () =>
    (await dump(server))
      .filter((row) => !row.startsWith('jobs'))
      .filter((row) => row.includes(rival.orgId) || row.includes(rival.ana.id));
  const before = await rivalRows();
  expect(before.join()).toMatch(new RegExp(`^(?=.*${rival.scan.id})(?=.*${rival.message.id})`));

  const { due } = await preview(admin, { body: periods(12) });
  expect(due.slice(1, 4)).toMatchObject([{ count: 1 }, { count: 1 }, { count: 1 }]);
  await admin.api.setRetention({ body: periods(12) });
  await server.advance(HOUR);

  const itemsOf = async (call) => (await admin.api[call]({ query: {} })).items;
  expect(await itemsOf('listTickets')).toMatchObject([{ id: world.ticket.id }]);
  expect((await itemsOf('listAlerts')).filter(({ type }) => type === 'sos')).toMatchObject([
    { drill: true },
    { id: world.alert.id },
  ]);
  expect(await itemsOf('listAuditEntries')).toMatchObject([{ action: 'setRetention' }]);
  expect((await cleo.api.listEvents({ query: {} })).items).toEqual([]);
  const channels = (await cleo.api.listChannels({ query: {} })).items;
  expect(channels.find(({ kind }) => kind === 'direct')).toMatchObject({
    unread: 0,
    lastMessage: null,
  });
  // The open alert keeps the shift that it was raised in.
  expect(await admin.api.getShiftTrace({ params: world.tonight })).toMatchObject({
    startAt: nightTime('20:00'),
  });
  await expect(admin.api.getShiftTrace({ params: world.lastNight })).rejects.toMatchObject({
    status: 404,
  });
  expect(await rivalRows()).toEqual(before);
});

test('a period taken back within the hour deletes nothing', async () => {
  const server = await serverForTest();
  const { admin, ana, rooms } = await createCrew(server);
  await work(server, ana, '2025-11-03', rooms[0]);
  await admin.api.setRetention(keep({ work: 1 }));
  await server.advance(HOUR - 1);
  await admin.api.setRetention(keep({ work: 12 }));
  await server.advance(2 * DAY);
  expect(await rowsOf(server, 'shifts')).toHaveLength(1);
});

test('a server that starts, as after a restore, waits the hour again', async () => {
  const server = await serverForTest();
  const { admin, ana, rooms } = await createCrew(server);
  await work(server, ana, '2025-11-03', rooms[0]);
  await admin.api.setRetention(keep({ work: 1 }));
  await server.shutDown();
  server.clock.set(server.clock.now() + DAY);
  await server.boot();
  await server.advance(HOUR - 1);
  expect(await rowsOf(server, 'shifts')).toHaveLength(1);
  await server.advance(1);
  expect(await rowsOf(server, 'shifts')).toEqual([]);
});

test('an SOS is stored in the middle of a large deletion', async () => {
  const server = await serverForTest();
  const { admin, ana } = await createCrew(server);
  const [{ id: channelId }] = (await ana.api.listChannels({ query: {} })).items;
  for (let first = 0; first < 30_000; first += 2000) {
    const messages = Array.from({ length: 2000 }, (_, index) => ({
      id: v7(),
      channelId,
      number: first + index,
      senderId: ana.id,
      body: 'Old',
      sentAt: 0,
    }));
    await server.ctx.write(({ db }) => db.insertInto('messages').values(messages).execute());
  }
  const counting = server.ctx.db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll().as('count'));
  const left = async () => (await counting.executeTakeFirst()).count;
  await admin.api.setRetention(keep({ messages: 1 }));

  const deleting = server.advance(HOUR);
  await expect.poll(left, { interval: 1, timeout: 10_000 }).toBeLessThan(30_000);
  await ana.api.raiseAlert({ body: alertNow(server) });
  expect(await left()).toBeGreaterThan(0);
  await deleting;
  expect(await left()).toBe(0);
});

test('spent sessions, links and deliveries go by themselves, but not an alert’s deliveries', async () => {
  const server = await serverForTest();
  const { admin, supervisor, ana } = await createCrew(server);
  await admin.api.invite({ body: { email: uniqueEmail(), displayName: 'Dan', role: 'employee' } });
  const alert = await ana.api.raiseAlert({ body: alertNow(server) });
  await server.runJobs();
  await supervisor.api.acknowledgeAlert({ params: alert });
  await server.advance(20 * DAY);
  await supervisor.api.getMe();
  expect(await rowsOf(server, 'accountTokens')).toHaveLength(1);

  await server.advance(20 * DAY);
  expect(await rowsOf(server, 'sessions')).toMatchObject([{ userId: supervisor.id }]);
  expect(await rowsOf(server, 'accountTokens')).toEqual([]);
  const deliveries = (await rowsOf(server, 'jobs')).filter(({ state }) => state !== 'pending');
  expect(deliveries).toMatchObject([{ cause: `alert:${alert.id}` }]);
  const { items } = await supervisor.api.listAlertRecipients({ params: alert });
  expect(items[0].channels.mail.state).toBe('sent');
});
