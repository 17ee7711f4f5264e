import { MODULES } from '@ronde/rules';
import { openDatabase } from '@ronde/server';
import { v7 } from 'uuid';
import { describe, expect, test } from 'vitest';
import { createCrew, nightTime, shiftOf } from '../support/night';
import { eventsOf, registerPhone } from '../support/notifications';
import { alertNow, alertsSeenBy, alertsToldTo, heartbeat } from '../support/safety';
import { serverForTest } from '../support/vitest-server';

/** Ana holds the route from 22:00 to 06:00 and, unless `startAt` is null, has just started. */
async function night({ minutes, startAt = '22:00' } = {}) {
  const server = await serverForTest({ now: nightTime(startAt ?? '21:00') });
  const crew = await createCrew(server, minutes);
  const { admin, ana, supervisor } = crew;
  const shift = shiftOf(server, ana);
  await server.runJobs();
  await crew.assign(ana);
  if (startAt) await shift.start(startAt);
  const at = (time) => server.travelTo(nightTime(time));
  return {
    ...crew,
    server,
    shift,
    at,
    async restartAt(time) {
      await server.shutDown();
      server.clock.set(nightTime(time));
      await server.boot();
      await server.runJobs();
    },
    beatAt: (time, fields) => at(time).then(() => heartbeat(ana, shift, fields)),
    safetyAt: (time) => at(time).then(() => alertsSeenBy(supervisor, 'safety')),
    latenessAt: (time) => at(time).then(() => alertsSeenBy(supervisor, 'lateness')),
    setRule: (type, threshold, fields) =>
      admin.api.setAlertRule({
        params: { type },
        body: { threshold, enabled: true, notifyRoles: ['supervisor'], ...fields },
      }),
    markNoSignal: (...rooms) =>
      Promise.all(
        rooms.map(({ id }) => admin.api.updateRoom({ params: { id }, body: { noSignal: true } })),
      ),
  };
}

describe('a silent phone', () => {
  test('a heartbeat’s answer says whether the server knows the shift, and watches it', async () => {
    const { server, ana, ben, shift, setRule } = await night();
    expect(await heartbeat(ana, shift, { battery: 'low' })).toMatchObject({
      known: true,
      watched: true,
    });
    expect(await heartbeat(ben, shift)).toEqual({ known: false, watched: false });
    expect(await heartbeat(ana, shiftOf(server, ana))).toEqual({ known: false, watched: false });
    await setRule('no_contact', 20, { enabled: false });
    expect(await heartbeat(ana, shift)).toMatchObject({ known: true, watched: false });
  });

  test('one silence raises one alert, 20 minutes after the last heartbeat or scan', async () => {
    const { ana, shift, rooms, at, beatAt, safetyAt } = await night();
    await beatAt('22:15');
    await at('22:30');
    await shift.sendScans(shift.arrive(rooms[0], '22:25'));
    await at('22:45');
    await ana.api.getSnapshot({ query: {} });
    expect(await safetyAt('22:49:59')).toEqual([]);
    expect(await safetyAt('22:50')).toMatchObject([
      {
        type: 'rule',
        ruleType: 'no_contact',
        userId: ana.id,
        lastRoomId: rooms[0].id,
        silentSince: nightTime('22:30'),
      },
    ]);
    expect(await safetyAt('23:50')).toHaveLength(1);
    await beatAt('23:51');
    expect(await safetyAt('00:11')).toHaveLength(2);
  });

  test.each([
    ['a scan sent again', ({ shift }, scan) => shift.sendScans(scan)],
    ['an alert', ({ ana, server }) => ana.api.raiseAlert({ body: alertNow(server) })],
    [
      'a ticket move that is refused',
      ({ ana }) => {
        const at = nightTime('22:10');
        const items = [{ id: v7(), ticketId: v7(), status: 'done', at }];
        return ana.api.uploadTicketMoves({ body: { sentAt: at, items } });
      },
    ],
  ])('%s is contact too', async (_, send) => {
    const scene = await night();
    const scan = scene.shift.arrive(scene.rooms[0], '22:00');
    await scene.shift.sendScans(scan);
    await scene.at('22:10');
    await send(scene, scan);
    expect((await scene.safetyAt('22:30'))[0]).toMatchObject({ silentSince: nightTime('22:10') });
  });

  test('a shift is watched from when the server learns of it, until it ends', async () => {
    const { server, ben, shift, at, safetyAt } = await night();
    await at('22:10');
    await shiftOf(server, ben).start('20:00');
    await shift.end('22:10');
    expect(await safetyAt('22:29')).toEqual([]);
    expect(await safetyAt('22:30')).toMatchObject([{ userId: ben.id }]);
  });

  test('a phone that leaves the basement just as the patrol looks at it raises nothing', async () => {
    const { server, shift, rooms, markNoSignal, at, safetyAt } = await night({
      minutes: [30, 10, 10, 10],
    });
    await markNoSignal(rooms[0]);
    await at('22:30');
    const { db } = server.ctx;
    const slowed = await openDatabase(server.database.address, server.log);
    server.ctx.db = slowed.reader.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        if (!result.rows.some((row) => row.id === shift.id && 'contactAt' in row)) return result;
        server.ctx.db = db;
        await shift.sendScans(shift.arrive(rooms[0], '22:01'), shift.arrive(rooms[1], '22:30'));
        return result;
      },
    });
    expect(await safetyAt('22:31').finally(slowed.close)).toEqual([]);
    expect(server.ctx.db, 'the scans came in mid-patrol').toBe(db);
  });

  test('last contact at 01:50 with 30 minutes of basement ahead: alert at 02:30', async () => {
    const { shift, rooms, markNoSignal, safetyAt } = await night({
      minutes: [20, 10, 20, 15, 40],
      startAt: '01:50',
    });
    await markNoSignal(rooms[1], rooms[2], rooms[4]);
    await shift.sendScans(shift.done(rooms[0], '01:50'));
    expect(await safetyAt('02:29:59')).toEqual([]);
    expect(await safetyAt('02:30')).toMatchObject([{ nextRoom: { roomNumber: '102' } }]);
  });

  test('the last room counts too, and a stop passed by earlier hides no basement', async () => {
    const { shift, rooms, markNoSignal, safetyAt } = await night({ minutes: [20, 15, 10, 5] });
    await markNoSignal(rooms[1], rooms[2]);
    await shift.sendScans(shift.arrive(rooms[1], '22:00'));
    expect(await safetyAt('22:34:59')).toEqual([]);
    expect(await safetyAt('22:35')).toHaveLength(1);
  });

  test('a break adds what was left of it at the last contact', async () => {
    const { shift, beatAt, safetyAt } = await night();
    await shift.sendEvents(shift.event('break_start', '22:00', { minutes: 30 }));
    await beatAt('22:10', { motion: 'still' });
    expect(await safetyAt('22:49:59')).toEqual([]);
    expect(await safetyAt('22:50')).toHaveLength(1);
  });

  test('a changed module or threshold applies to a running shift', async () => {
    const { admin, setRule, safetyAt } = await night();
    await admin.api.updateOrganisation({ body: { enabledModules: [] } });
    await setRule('no_contact', 3);
    expect(await safetyAt('22:05')).toEqual([]);
    await admin.api.updateOrganisation({ body: { enabledModules: MODULES } });
    expect(await safetyAt('22:05:10')).toHaveLength(1);
  });

  test('a deadline survives a restart, and after an outage phones get 3 minutes', async () => {
    const { restartAt, beatAt, safetyAt } = await night();
    await restartAt('22:10');
    expect(await safetyAt('22:20')).toHaveLength(1);
    await beatAt('22:21');
    await restartAt('23:30');
    expect(await safetyAt('23:32:59')).toHaveLength(1);
    expect(await safetyAt('23:33')).toHaveLength(2);
  });

  test('a quick restart is no outage', async () => {
    const { restartAt, at, safetyAt } = await night();
    await at('22:19');
    await restartAt('22:19:20');
    expect(await safetyAt('22:20')).toHaveLength(1);
  });

  test('a server that keeps failing raises it once phones have had 3 minutes in all', async () => {
    const { restartAt, safetyAt } = await night();
    await restartAt('22:30');
    expect(await safetyAt('22:32')).toEqual([]);
    await restartAt('22:40');
    expect(await safetyAt('22:40:59')).toEqual([]);
    expect(await safetyAt('22:41')).toHaveLength(1);
  });

  test('a phone heard between two outages gets its full 3 minutes after the second', async () => {
    const { restartAt, beatAt, safetyAt } = await night();
    await restartAt('22:30');
    await beatAt('22:32');
    await restartAt('23:30');
    expect(await safetyAt('23:32:59')).toEqual([]);
    expect(await safetyAt('23:33')).toHaveLength(1);
  });

  test('two servers raise it once, and one that has just started holds nothing back', async () => {
    const { server, supervisor, at } = await night();
    await at('22:19');
    const second = await serverForTest({ database: server.database, clock: server.clock });
    await second.runJobs();
    await Promise.all([at('22:20'), second.runJobs()]);
    expect(await alertsToldTo(supervisor)).toHaveLength(1);
  });

  test.each([
    ['a still phone', true, ({ ana, shift }) => heartbeat(ana, shift, { motion: 'still' })],
    [
      'a scan from before the silence',
      true,
      ({ shift, rooms }) => shift.sendScans(shift.arrive(rooms[0], '22:00')),
    ],
    ['motion', false, ({ ana, shift }) => heartbeat(ana, shift)],
    ['a scan', false, ({ shift, rooms }) => shift.sendScans(shift.arrive(rooms[0], '22:21'))],
    ['the shift’s end', false, ({ shift }) => shift.end('22:21')],
  ])('contact renewed by %s is noted; still escalates: %s', async (_, escalates, renew) => {
    const scene = await night();
    await scene.at('22:20');
    await scene.at('22:21');
    await renew(scene);
    expect(await scene.safetyAt('22:24')).toMatchObject([
      { state: 'open', contactRenewedAt: nightTime('22:21') },
    ]);
    expect(await alertsToldTo(scene.admin)).toHaveLength(escalates ? 1 : 0);
  });

  test('a last scan dated a minute ahead is no sign of life after the silence', async () => {
    const { admin, shift, rooms, beatAt, at, safetyAt } = await night();
    await shift.sendScans(shift.arrive(rooms[0], '22:01'));
    await at('22:20');
    await beatAt('22:21', { motion: 'still' });
    expect(await safetyAt('22:23')).toMatchObject([{ lastRoomId: rooms[0].id, okAt: null }]);
    expect(await alertsToldTo(admin)).toHaveLength(1);
  });
});

describe('lateness', () => {
  test('a late start is told once and quietly, by push alone', async () => {
    const { server, admin, supervisor, latenessAt } = await night({ startAt: null });
    const phone = await registerPhone(supervisor);
    expect(await latenessAt('22:15')).toEqual([]);
    const mails = server.mailer.sent.length;
    expect(await latenessAt('22:15:10')).toMatchObject([
      { ruleType: 'late_start', routeName: 'East wing' },
    ]);
    expect(await latenessAt('23:00')).toHaveLength(1);
    expect(server.push.sentTo(phone)).toMatchObject([
      { title: 'Ana has not started', volume: 'quiet' },
    ]);
    expect([server.mailer.sent.length, await alertsToldTo(admin)]).toEqual([mails, []]);
  });

  test('a night that is over, or has no planned start, never starts late', async () => {
    const { ben, assign, latenessAt } = await night();
    await assign(ben, { date: '2026-02-01' });
    await assign(ben, { plannedStart: null, plannedEnd: null });
    expect(await latenessAt('22:19')).toEqual([]);
  });

  test('twelve late stops are one alert, and stops left 30 minutes after the route’s end another', async () => {
    const { beatAt, latenessAt } = await night({ minutes: Array(12).fill(1) });
    for (const time of ['22:16', '22:30', '22:42']) await beatAt(time);
    expect(await latenessAt('22:42:30')).toMatchObject([{ ruleType: 'missed_stop' }]);
    await beatAt('22:43');
    expect(await latenessAt('22:44')).toMatchObject([
      { ruleType: 'route_overrun' },
      { ruleType: 'missed_stop' },
    ]);
  });

  test('on-time scans synced 40 minutes later raise nothing', async () => {
    const { shift, rooms, beatAt, latenessAt } = await night({ minutes: [5, 5] });
    await beatAt('22:01');
    await beatAt('22:45', { pending: 2 });
    expect(await latenessAt('22:46')).toEqual([]);
    await shift.sendScans(shift.arrive(rooms[0], '22:05'), shift.arrive(rooms[1], '22:10'));
    await beatAt('22:47');
    expect(await latenessAt('22:48')).toEqual([]);
  });

  test.each([
    ['23:00', ['missed_stop', 'route_overrun']],
    ['06:00', []],
  ])(
    'a shift ended with stops left and no heartbeat, synced at %s, raises %j',
    async (time, rules) => {
      const { shift, at, latenessAt } = await night({ minutes: [5, 5] });
      await at(time);
      await shift.end('23:00');
      const alerts = await latenessAt(time.replace(':00', ':01'));
      expect(alerts.map(({ ruleType }) => ruleType).sort()).toEqual(rules);
    },
  );

  test('a rule that is off is silent, and the employee role tells only the one concerned', async () => {
    const { ana, ben, setRule, beatAt, latenessAt } = await night();
    await setRule('missed_stop', 15, { enabled: false });
    await beatAt('22:16');
    expect(await latenessAt('22:17')).toEqual([]);
    await setRule('missed_stop', 15, { notifyRoles: ['employee'] });
    await beatAt('22:18');
    const [{ id }] = await latenessAt('22:19');
    expect(await Promise.all([ana, ben].map(alertsToldTo))).toEqual([[id], []]);
  });

  test('someone still on shift at the planned end is reminded once', async () => {
    const { ana, shift, at } = await night();
    await at('05:59:50');
    expect(await eventsOf(ana)).toEqual([]);
    await at('06:00');
    await at('06:30');
    expect(await eventsOf(ana)).toMatchObject([{ type: 'shift_reminder', shiftId: shift.id }]);
  });
});

test('the dashboard follows a night, worst first, and never takes unknown for safe', async () => {
  const { server, supervisor, ben, shift, rooms, at, beatAt } = await night({ startAt: null });
  const boardAt = (time) => at(time).then(() => supervisor.api.getDashboard());
  const staffAt = async (time) => (await boardAt(time)).staff;
  expect(await boardAt('21:59')).toMatchObject({
    staff: [],
    expected: [{ name: 'Ana', awaited: false }],
  });
  expect(await boardAt('22:01')).toMatchObject({ expected: [{ awaited: true }] });

  await shift.start('22:01');
  expect(await boardAt('22:01')).toMatchObject({
    expected: [],
    staff: [{ standing: 'unknown', battery: null, lastScan: null, buildingName: 'Main Hall' }],
  });
  await shift.sendScans(shift.arrive(rooms[0], '22:01'));
  await beatAt('22:02');
  await beatAt('22:03', { battery: 81.4 });
  expect(await staffAt('22:07:59')).toMatchObject([
    {
      standing: 'moving',
      standingSince: nightTime('22:02'),
      battery: 81,
      lastScan: { room: { roomNumber: '101' }, at: nightTime('22:01') },
      routes: [{ name: 'East wing', planned: 4, visited: 1 }],
    },
  ]);
  expect(await staffAt('22:08')).toMatchObject([
    { standing: 'silent', standingSince: nightTime('22:03') },
  ]);
  await shift.sendScans(shift.done(rooms[0], '22:08'));
  expect(await staffAt('22:08')).toMatchObject([{ standing: 'unknown' }]);

  await shift.sendEvents(shift.event('break_start', '22:08', { minutes: 15 }));
  await shiftOf(server, ben).start('22:08');
  await ben.api.raiseAlert({ body: alertNow(server) });
  expect(await boardAt('22:09')).toMatchObject({
    alerts: [{ userName: 'Ben' }],
    staff: [
      { name: 'Ben', standing: 'alert', routes: [] },
      { name: 'Ana', standing: 'on_break', breakUntil: nightTime('22:23') },
    ],
  });
});
