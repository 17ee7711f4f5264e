import { addDays, HOUR } from '@ronde/rules';
import { expect, test } from 'vitest';
import { FORTNIGHT, hoursDesk } from '../support/hours';
import { createCrew, MONDAY, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
server.clock.set('2026-02-20T17:00:00Z');

async function setUp() {
  const crew = await createCrew(server);
  const desk = hoursDesk(crew.supervisor);
  return { ...crew, desk, kinds: async () => (await desk.inbox()).map(({ kind }) => kind).sort() };
}

async function work(person, scansOf, days = 0) {
  const shift = shiftOf(server, person, addDays(MONDAY, days));
  await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', '06:00'));
  await shift.sendScans(...scansOf(shift));
  return shift;
}

const arrivals = (rooms, times, more) => (shift) =>
  times.map((time, index) => shift.arrive(rooms[index], time, more));

test('an auto-closed shift leaves the inbox when its real End arrives', async () => {
  const { ana, kinds } = await setUp();
  const shift = shiftOf(server, ana);
  await shift.start('22:00');
  expect(await kinds()).toEqual(['auto_closed']);
  await shift.end('06:00');
  expect(await kinds()).toEqual([]);
});

test('a route is swept in under a quarter of its time, even if the last room runs to the end', async () => {
  const { desk, ana, rooms, assign } = await setUp();
  await assign(ana);
  await assign(ana, { date: addDays(MONDAY, 1) });
  // The first three stops are expected to take 60 minutes.
  await work(ana, arrivals(rooms, ['22:00', '22:05', '22:10', '22:15']));
  const swept = await work(ana, arrivals(rooms, ['22:00', '22:05', '22:10', '22:14:59']), 1);
  expect(await desk.inbox()).toMatchObject([
    { kind: 'swept_route', shiftId: swept.id, detail: { count: 4, percent: 24 } },
  ]);
});

test('flags change neither pay nor compliance, and stay dismissed', async () => {
  const { desk, supervisor, ana, rooms, assign, kinds } = await setUp();
  await assign(ana);
  const shift = await work(
    ana,
    arrivals(rooms, ['23:01', '23:02', '23:03'], { clockOffsetMs: -HOUR }),
  );
  await shift.sendEvents(
    shift.event('break_start', '02:00', { minutes: 30 }),
    shift.event('break_end', '02:50'),
  );
  const figures = async () => [
    (await desk.read(shift)).paidMinutes,
    (await supervisor.api.getReport({ query: FORTNIGHT })).compliance.percent,
  ];
  expect(await kinds()).toEqual(['clock_skew', 'overlong_break', 'swept_route']);
  expect(await figures()).toEqual([450, 75]);

  const stranger = hoursDesk((await createCrew(server)).supervisor);
  expect(await stranger.inbox()).toEqual([]);
  await expect(stranger.dismiss(await desk.inbox())).rejects.toMatchObject({ status: 404 });
  await expect(hoursDesk(ana).inbox()).rejects.toMatchObject({ status: 403 });

  await desk.dismiss(await desk.inbox());
  await shift.sendScans(shift.done(rooms[2], '22:04'));
  expect(await kinds()).toEqual([]);
  expect(await figures()).toEqual([450, 75]);
  expect((await desk.read(shift)).status).toBe('ready');
});

test('refusals of one sort are one item, which a repeat leaves alone and a new one reopens', async () => {
  const { desk, ana, rooms } = await setUp();
  const shift = await work(ana, arrivals(rooms, ['07:00', '07:10']));
  const third = shift.arrive(rooms[2], '07:20');
  await shift.sendScans(third);
  const detail = { call: '/scans', reason: 'outside_shift', count: 3 };
  expect(await desk.inbox()).toMatchObject([{ kind: 'refused_upload', name: 'Ana', detail }]);

  await desk.dismiss(await desk.inbox());
  await shift.sendScans(third);
  expect(await desk.inbox()).toEqual([]);
  await shift.sendScans(shift.arrive(rooms[3], '07:30'));
  expect(await desk.inbox()).toMatchObject([{ detail: { count: 1 } }]);
});

test('a room picked by hand on three shifts running has a dead sticker, until it reads again', async () => {
  const { desk, ana, ben, rooms } = await setUp();
  const byHand = arrivals(rooms, ['23:00'], { stickerId: null });
  const byTap = arrivals(rooms, ['23:00']);
  for (const [days, scans] of [byHand, byHand, byTap, byHand, byHand].entries())
    await work(ana, scans, days);
  expect(await desk.inbox()).toEqual([]);

  await work(ben, byHand, 5);
  expect(await desk.inbox()).toMatchObject([
    { kind: 'dead_sticker', room: { roomNumber: '101' }, detail: { count: 3 } },
  ]);
  await work(ana, byTap, 6);
  expect(await desk.inbox()).toEqual([]);
});

test('a phone that reads no sticker at all puts none in doubt', async () => {
  const { desk, ana, rooms } = await setUp();
  const allByHand = arrivals(rooms, ['22:00', '23:00', '01:00', '02:00'], { stickerId: null });
  for (const days of [0, 1, 2]) await work(ana, allByHand, days);
  expect(await desk.inbox()).toEqual([]);
});

test('with the time module off, what is not about hours stays in the inbox and its count', async () => {
  const { admin, supervisor, ana, ben, rooms, kinds } = await setUp();
  for (const days of [0, 1, 2])
    await work(ana, arrivals(rooms, ['23:00', '09:00'], { stickerId: null }), days);
  await shiftOf(server, ben).start('22:00');
  expect((await supervisor.api.countReviewItems()).total).toBe(3);

  await admin.api.updateOrganisation({ body: { enabledModules: [] } });
  expect(await kinds()).toEqual(['dead_sticker', 'refused_upload']);
  expect(await supervisor.api.countReviewItems()).toEqual({
    total: 2,
    byKind: { dead_sticker: 1, refused_upload: 1 },
  });
});
