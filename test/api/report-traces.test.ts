import { allPages } from '@ronde/client';
import { sumBy } from '@ronde/rules';
import { describe, expect, test } from 'vitest';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: nightTime('03:00') });

const [FRIDAY, SATURDAY, SUNDAY] = ['2026-01-30', '2026-01-31', '2026-02-01'];
const range = { from: '2026-01-29', to: '2026-02-03' };

/**
 * Friday is a no-show, and Saturday has a shift with no route. On Sunday Ana is late, picks a room by
 * hand and finds one locked. On Monday Ben takes over from her, and is still on shift.
 */
async function createWeekend() {
  const crew = await createCrew(server, [20, 30, 10]);
  const { admin, ana, ben, route, addRoom, assign, replace } = crew;
  const [a, b, c] = crew.rooms;
  const annex = await admin.api.createBuilding({ body: { name: 'Annex' } });
  const gym = await addRoom('Gym', { buildingId: annex.id, floor: '2' });
  const stops = [...route.stops, { roomId: gym.id, order: 4, expectedMinutes: 30 }];
  await admin.api.updateRoute({ params: route, body: { stops } });
  for (const date of [FRIDAY, SUNDAY, MONDAY, '2026-02-03']) await assign(ana, { date });

  const saturday = shiftOf(server, ben, SATURDAY);
  await saturday.start('20:00');
  await saturday.sendScans(saturday.arrive(c, '20:10'), saturday.arrive(a, '21:30'));
  await saturday.end('21:00');

  const sunday = shiftOf(server, ana, SUNDAY);
  await sunday.start('22:00');
  await sunday.sendScans(
    sunday.arrive(a, '23:05', { clockOffsetMs: -3_600_000 }),
    sunday.done(a, '22:25'),
    sunday.arrive(b, '23:30', { stickerId: null }),
    sunday.arrive(gym, '00:30'),
  );
  await sunday.sendSkips({ ...sunday.skip(c, '00:20', 'locked'), note: 'New lock' });
  await sunday.sendEvents(sunday.event('break_start', '22:30', { minutes: 15 }));
  await sunday.end('06:00');

  const [first, second] = [shiftOf(server, ana), shiftOf(server, ben)];
  await first.start('22:00');
  await first.sendScans(first.arrive(a, '22:05'), first.done(a, '22:20'));
  await first.end('23:00');
  await replace(ana, ben);
  await second.start('01:00');
  await second.sendScans(second.arrive(gym, '01:10'), second.done(gym, '01:50'));
  return { ...crew, annex, sunday, saturday };
}

const weekend = await createWeekend();
const { supervisor, ana, ben, rooms, annex } = weekend;

/** One item to a page, so that every cursor is used. */
const everything = (person, call, query) =>
  allPages(({ cursor }) => person.api[call]({ query: { ...range, ...query, cursor, limit: 1 } }));
const stopsOf = async (person, query) =>
  (await everything(person, 'listReportStops', query)).flatMap(({ stops }) => stops);

describe.each([
  ['everyone', supervisor, {}],
  ['one person', supervisor, { userId: ben.id }],
  ['one building', supervisor, { buildingId: annex.id }],
  ['an employee', ana, { userId: ben.id }],
])('for %s', (_, person, query) => {
  const report = () => person.api.getReport({ query: { ...range, ...query } });

  test('the stops behind each figure add up to it', async () => {
    const { compliance, scores } = await report();
    const only = (filter) => stopsOf(person, { ...query, only: filter });
    expect(compliance.visited).toBeGreaterThan(0);
    expect(await only()).toHaveLength(compliance.planned);
    expect(await only('missed')).toHaveLength(compliance.planned - compliance.visited);
    expect(await only('late')).toHaveLength(compliance.late);
    expect(await only('manual')).toHaveLength(compliance.visited - compliance.verified);
    const measured = await only('measured');
    expect(sumBy(measured, ({ visit }) => visit.minutes)).toBe(scores.time.part);
    expect(sumBy(measured, (stop) => stop.expectedMinutes)).toBe(scores.time.whole);
  });

  test('the shifts behind each bar add up to it', async () => {
    const { time } = await report();
    const activities = Object.entries(time.byActivity).map(([activity, minutes]) => ({
      activity,
      minutes,
    }));
    for (const { minutes, ...bar } of [...activities, ...time.byBuilding, ...time.byFloor]) {
      const shifts = await everything(person, 'listReportShifts', { ...query, ...bar });
      expect(sumBy(shifts, (shift) => shift.minutes)).toBe(minutes);
    }
  });
});

test('a shift’s timeline runs unbroken across midnight, with its scans and flags', async () => {
  const shift = await ana.api.getShiftTrace({ params: weekend.sunday });
  const { segments, visits, flags } = shift;
  expect([shift.startAt, ...segments.map(({ endAt }) => endAt)]).toEqual([
    ...segments.map(({ startAt }) => startAt),
    shift.endAt,
  ]);
  expect(flags).toEqual(['estimated', 'capped', 'clock_skew']);
  expect(visits).toMatchObject([
    { room: { roomNumber: '101' }, minutes: 20, evidence: 'corrected_time' },
    { room: { roomNumber: '102' }, minutes: 60, evidence: 'manual' },
    { room: { roomNumber: 'Gym' }, minutes: 240, flags: ['estimated', 'capped'] },
  ]);
  expect(visits[0].scans[0]).toMatchObject({
    scannedAt: nightTime('23:05', SUNDAY),
    correctedAt: nightTime('22:05', SUNDAY),
  });
  expect(await everything(supervisor, 'listMovements', { from: SUNDAY, to: SUNDAY })).toMatchObject(
    [{ userName: 'Ana', segments }],
  );
  expect((await ben.api.getShiftTrace({ params: weekend.saturday })).scansOutside).toMatchObject([
    { room: { roomNumber: '101' } },
  ]);
});

test('a room’s history answers for every date, on a route or not', async () => {
  const nights = await allPages(({ cursor }) =>
    supervisor.api.listRoomNights({ params: rooms[2], query: { ...range, cursor, limit: 4 } }),
  );
  expect(nights).toMatchObject([
    { date: '2026-02-03', stops: [{ miss: { reason: 'pending' } }] },
    { date: MONDAY, stops: [{ userName: 'Ben', miss: { reason: 'pending' } }] },
    { date: SUNDAY, stops: [{ miss: { reason: 'locked', note: 'New lock' } }] },
    { date: SATURDAY, stops: [{ routeName: null, userName: 'Ben', visit: { minutes: 50 } }] },
    { date: FRIDAY, stops: [{ userName: 'Ana', miss: { reason: 'no_show', shiftId: null } }] },
    { date: '2026-01-29', stops: [] },
  ]);
});

test('a room off the route that could not be cleaned is not shown as visited', async () => {
  const { supervisor, ben, rooms } = await createCrew(server, [5]);
  const shift = shiftOf(server, ben, SATURDAY);
  await shift.start('20:00');
  await shift.sendScans(shift.arrive(rooms[0], '20:10'));
  await shift.sendSkips(shift.skip(rooms[0], '20:11', 'occupied'));
  const query = { from: SATURDAY, to: SATURDAY };
  expect((await supervisor.api.listRoomNights({ params: rooms[0], query })).items).toMatchObject([
    { stops: [{ routeName: null, visit: null, miss: { reason: 'occupied', scans: [{}] } }] },
  ]);
  expect((await supervisor.api.getShiftTrace({ params: shift })).skips).toMatchObject([
    { room: { roomNumber: '101' }, reason: 'occupied' },
  ]);
});

test('a room that was never scanned keeps its misses when it moves, and leaves its route', async () => {
  const { admin, ana, rooms, route, assign } = await createCrew(server, [5, 5]);
  for (const date of [FRIDAY, SATURDAY]) {
    await assign(ana, { date });
    const { id: buildingId } = await admin.api.createBuilding({ body: { name: `After ${date}` } });
    await admin.api.updateRoom({ params: rooms[1], body: { buildingId } });
  }
  await admin.api.updateRoute({ params: route, body: { stops: route.stops.slice(0, 1) } });
  const query = { from: FRIDAY, to: SATURDAY };
  expect((await admin.api.listRoomNights({ params: rooms[1], query })).items).toMatchObject([
    { stops: [{ miss: { reason: 'no_show' } }] },
    { stops: [{ miss: { reason: 'no_show' } }] },
  ]);
});

test('nobody traces work that is not theirs to see', async () => {
  const stranger = (await createCrew(server, [5])).admin;
  const history = { params: rooms[0], query: range };
  expect(JSON.stringify(await stopsOf(ana))).not.toContain('Ben');
  expect(JSON.stringify(await everything(ana, 'listMovements'))).not.toContain('Ben');
  expect(await stopsOf(stranger, { routeId: weekend.route.id })).toEqual([]);
  for (const person of [ben, stranger]) {
    await expect(person.api.getShiftTrace({ params: weekend.sunday })).rejects.toMatchObject({
      status: 404,
    });
  }
  await expect(stranger.api.listRoomNights(history)).rejects.toMatchObject({ status: 404 });
  await expect(ana.api.listRoomNights(history)).rejects.toMatchObject({ status: 403 });
});

test.each(['listReportStops', 'listReportShifts', 'listRoomNights'])(
  '%s refuses a cursor that is not its own',
  async (call) => {
    await expect(
      supervisor.api[call]({ params: rooms[0], query: { ...range, cursor: 'nonsense' } }),
    ).rejects.toMatchObject({ code: 'bad_cursor' });
  },
);

test('with the time module off, compliance stays and no answer holds minutes', async () => {
  const { admin, rooms, sunday } = await createWeekend();
  await admin.api.updateOrganisation({ body: { enabledModules: ['charts'] } });
  const report = await admin.api.getReport({ query: range });
  expect(report).toMatchObject({ compliance: { planned: 12, visited: 5 }, time: null });
  const answers = JSON.stringify([
    report,
    await stopsOf(admin),
    await everything(admin, 'listMovements'),
    await admin.api.getShiftTrace({ params: sunday }),
    await admin.api.listRoomNights({ params: rooms[0], query: range }),
  ]);
  expect(answers).not.toMatch(/(minutes|"time|byActivity)":(?!null)/i);
  await expect(everything(admin, 'listReportShifts')).rejects.toMatchObject({ code: 'module_off' });
});
