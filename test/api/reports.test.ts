import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
beforeEach(() => server.clock.set(nightTime('09:00')));

const reportOf = (person, query) =>
  person.api.getReport({ query: { from: MONDAY, to: MONDAY, ...query } });
const total = ({ time }) => Object.values(time.byActivity).reduce((a, b) => a + b);
const fraction = ({ scores: { compliance } }) => `${compliance.part}/${compliance.whole}`;

/** Works a shift from 22:00 to `end`, with the scans that `scansOf` makes of it. */
async function work(person, scansOf, { date = MONDAY, start = '22:00', end = '06:00' } = {}) {
  const shift = shiftOf(server, person, date);
  await shift.start(start);
  await shift.sendScans(...scansOf(shift));
  if (end) await shift.end(end);
  return shift;
}

/** One arrive in each room, a minute apart. */
const through =
  (rooms, hour = '22') =>
  (shift) =>
    rooms.map((room, index) => shift.arrive(room, `${hour}:${String(index + 1).padStart(2, '0')}`));

describe('compliance', () => {
  test('three of four stops are 75%, and 50% verified when one was picked by hand', async () => {
    const { supervisor, ana, rooms, assign } = await createCrew(server);
    await assign(ana);
    await work(ana, (shift) => [
      ...through(rooms.slice(0, 2))(shift),
      shift.arrive(rooms[2], '22:30', { stickerId: null }),
    ]);
    const { compliance, scores } = await reportOf(supervisor);
    expect(compliance).toEqual({ planned: 4, visited: 3, verified: 2, late: 0, percent: 75 });
    expect(scores.verified).toEqual({ part: 2, whole: 4, percent: 50, met: false });
  });

  test('a report is current as soon as each upload is acknowledged', async () => {
    const { supervisor, ana, rooms, assign } = await createCrew(server);
    await assign(ana);
    const shift = shiftOf(server, ana);
    await shift.start('22:00');
    const seen = [];
    for (const scan of through([2, 0, 3, 1].map((index) => rooms[index]))(shift)) {
      await shift.sendScans(scan);
      const { compliance, byNight } = await reportOf(supervisor);
      seen.push([compliance.percent, byNight[0].underWay]);
    }
    expect(seen).toEqual([
      [25, true],
      [50, true],
      [75, true],
      [100, false],
    ]);
  });

  test('while someone is on shift, a target is missed only once it is out of reach', async () => {
    const { supervisor, ana, rooms, assign } = await createCrew(server);
    await assign(ana);
    async function verdicts() {
      const report = await reportOf(supervisor);
      return [report, ...report.byNight, ...report.byRoute, ...report.byPerson].map(
        ({ scores: { compliance, verified } }) => [
          compliance.percent,
          compliance.met,
          verified.met,
        ],
      );
    }
    const shift = shiftOf(server, ana);
    await shift.start('22:00');
    await shift.sendScans(shift.arrive(rooms[0], '22:01'));
    expect(await verdicts()).toEqual(Array(4).fill([25, null, null]));
    await shift.sendScans(shift.arrive(rooms[1], '22:02', { stickerId: null }));
    expect(await verdicts()).toEqual(Array(4).fill([50, null, false]));
    await shift.end('22:30');
    expect(await verdicts()).toEqual(Array(4).fill([50, false, false]));
  });

  test('a room that is due twice and visited once leaves four stops at 75%', async () => {
    const { supervisor, ana, rooms, route, assign } = await createCrew(server);
    const [w, a, b] = rooms;
    const stops = [w, a, w, b].map(({ id }, index) => ({
      roomId: id,
      order: index + 1,
      expectedMinutes: 10,
    }));
    await supervisor.api.updateRoute({ params: route, body: { stops } });
    await assign(ana);
    await work(ana, through([w, a, b]));
    expect(fraction(await reportOf(supervisor))).toBe('3/4');
  });

  test('rooms not rolled out are not planned, and a later change leaves the night alone', async () => {
    const { admin, ana, rooms, route, assign } = await createCrew(server, Array(6).fill(10));
    const setLastTwo = (rolloutStatus) =>
      Promise.all(
        rooms.slice(4).map((params) => admin.api.updateRoom({ params, body: { rolloutStatus } })),
      );
    await setLastTwo('planned');
    await assign(ana);
    await work(ana, through(rooms.slice(0, 3)));
    expect(fraction(await reportOf(admin))).toBe('3/4');

    await server.travelTo(nightTime('15:00', '2026-02-04'));
    await setLastTwo('active');
    const added = route.stops.slice(0, 2).map((stop) => ({ ...stop, order: stop.order + 6 }));
    await admin.api.updateRoute({ params: route, body: { stops: [...route.stops, ...added] } });
    expect(fraction(await reportOf(admin))).toBe('3/4');
  });

  test('a night from 31 January gives January 75% and 480 min, and February nothing', async () => {
    const { ana, rooms, assign } = await createCrew(server);
    const date = '2026-01-31';
    await assign(ana, { date });
    const shift = shiftOf(server, ana, date);
    await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', '06:00'));
    await shift.sendScans(
      ...['22:30', '23:40', '00:20'].map((time, index) => shift.arrive(rooms[index], time)),
    );
    async function figures(from, to) {
      const { compliance, time } = await reportOf(ana, { from, to });
      return [compliance.percent, Object.values(time.byActivity).reduce((a, b) => a + b)];
    }
    expect(await figures('2026-01-01', date)).toEqual([75, 480]);
    expect(await figures('2026-02-01', '2026-02-28')).toEqual([null, 0]);
  });

  test('a total is no average of percentages, and its half goes up', async () => {
    const crew = await createCrew(server, Array(20).fill(5));
    const { supervisor, ana, ben, rooms, route, assign } = crew;
    const lobby = await supervisor.api.createRoute({
      body: { name: 'Lobby', stops: route.stops.slice(0, 2) },
    });
    await assign(ana);
    await assign(ben, { routeId: lobby.id });
    await work(ana, through(rooms.slice(0, 9)));
    await work(ben, through(rooms.slice(0, 2)));
    const monday = await reportOf(supervisor);
    expect(monday.compliance.percent).toBe(50);
    expect(
      monday.byRoute.map((row) => [row.name, fraction(row), row.scores.compliance.met]),
    ).toEqual([
      ['East wing', '9/20', false],
      ['Lobby', '2/2', true],
    ]);

    const sunday = '2026-02-01';
    await assign(ana, { date: sunday });
    await work(ana, through(rooms.slice(0, 14)), { date: sunday });
    const both = await reportOf(supervisor, { from: sunday, userId: ana.id });
    expect(both.compliance).toMatchObject({ visited: 23, planned: 40, percent: 58 });
    expect(both.byNight.map((night) => [night.date, fraction(night)])).toEqual([
      [sunday, '14/20'],
      [MONDAY, '9/20'],
    ]);
  });

  test('a no-show is 0% once the night is over; next week and an empty range are unknown', async () => {
    server.clock.set(nightTime('23:00'));
    const { supervisor, ana, assign } = await createCrew(server);
    await assign(ana);
    await assign(ana, { date: '2026-02-09' });
    const month = { from: '2026-02-01', to: '2026-02-28' };
    expect(await reportOf(supervisor, month)).toMatchObject({
      compliance: { planned: 0, percent: null },
      scores: { compliance: { met: null }, time: { percent: null, met: null } },
      byNight: [],
      workedDates: [],
    });
    server.clock.set(nightTime('06:00'));
    expect((await reportOf(supervisor, month)).compliance).toMatchObject({
      planned: 4,
      percent: 0,
    });
  });

  test.each([
    ['22:35:00', 0],
    ['22:35:01', 1],
  ])('the second stop, due by 22:35 and reached at %s, makes %i late', async (time, late) => {
    const { supervisor, ana, rooms, assign } = await createCrew(server);
    await assign(ana);
    await work(ana, (shift) => [shift.arrive(rooms[0], '22:05'), shift.arrive(rooms[1], time)]);
    const { compliance, scores } = await reportOf(supervisor);
    expect(compliance).toMatchObject({ visited: 2, late });
    expect(scores.onTime).toMatchObject({ part: 2 - late, whole: 2 });
  });

  test('a route shared with a substitute is 90%, 4/4 and 5/6, also once they have left', async () => {
    server.clock.set(nightTime('00:30'));
    const { admin, ana, ben, rooms, assign, replace } = await createCrew(server, Array(10).fill(5));
    await assign(ana);
    await work(ana, through(rooms.slice(0, 4)), { end: '00:30' });
    await replace(ana, ben);
    server.clock.set(nightTime('09:00'));
    await work(ben, through(rooms.slice(4, 9), '01'), { start: '01:00' });
    await admin.api.updateUser({ params: ana, body: { active: false } });

    const { compliance, byPerson } = await reportOf(admin);
    expect(compliance.percent).toBe(90);
    expect(byPerson.map((person) => [person.name, person.active, fraction(person)])).toEqual([
      ['Ana', false, '4/4'],
      ['Ben', true, '5/6'],
    ]);
    expect(total(await reportOf(admin, { userId: ana.id }))).toBe(150);
  });

  test('actual against expected minutes uses measured visits, and follows the targets', async () => {
    const { admin, ana, rooms, assign } = await createCrew(server);
    await assign(ana);
    await work(ana, (shift) => [
      shift.arrive(rooms[0], '22:00'),
      shift.arrive(rooms[1], '22:25'),
      shift.arrive(rooms[2], '23:00'),
    ]);
    expect((await reportOf(admin)).scores).toMatchObject({
      compliance: { percent: 75, met: false },
      time: { part: 60, whole: 50, percent: 120, met: true },
    });
    const targets = { compliance: 75, onTime: 100, verified: 76, timeTolerance: 19 };
    await admin.api.updateOrganisation({ body: { targets } });
    const { scores } = await reportOf(admin);
    expect(Object.values(scores).map(({ met }) => met)).toEqual([true, true, false, false]);
  });
});

describe('time', () => {
  test('activities add up to the shift: in room 55, between 20, break 15', async () => {
    const { supervisor, ana, rooms } = await createCrew(server);
    const [a, b, c] = rooms;
    const shift = await work(
      ana,
      ({ arrive, done }) => [
        ...[arrive(a, '22:05'), done(a, '22:25'), arrive(b, '22:30')],
        ...[arrive(c, '23:00'), done(c, '23:20')],
      ],
      { end: '23:30' },
    );
    await shift.sendEvents(shift.event('break_start', '22:40', { minutes: 15 }));
    expect((await reportOf(supervisor)).time).toMatchObject({
      byActivity: { in_room: 55, between_rooms: 20, break: 15, unaccounted: 0 },
      byBuilding: [{ buildingId: a.buildingId, minutes: 55 }],
      byFloor: [{ buildingId: a.buildingId, floor: '1', minutes: 55 }],
    });
  });

  test.each([
    ['05:40', 20, 0],
    ['00:30', 240, 90],
    ['02:00', 240, 0],
  ])('a last arrive at %s gives %i min, and %i unaccounted', async (time, inRoom, unaccounted) => {
    const { supervisor, ana, rooms } = await createCrew(server, [10]);
    await work(ana, (shift) => [shift.arrive(rooms[0], time)]);
    const report = await reportOf(supervisor);
    expect(report.time.byActivity).toMatchObject({ in_room: inRoom, unaccounted });
    expect(total(report)).toBe(480);
  });

  test('a start at 00:20 is Monday’s, and a done elsewhere visits a room with no duration', async () => {
    const { supervisor, ana, rooms, assign } = await createCrew(server);
    await assign(ana);
    await work(ana, ({ arrive, done }) => [arrive(rooms[0], '00:20'), done(rooms[1], '00:35')], {
      start: '00:20',
    });
    expect(await reportOf(supervisor)).toMatchObject({
      compliance: { visited: 2 },
      time: { byActivity: { in_room: 15 } },
    });
  });

  test('three visits of 40 s are 2 min, and a forgotten break costs its chosen length', async () => {
    const { supervisor, ana, rooms } = await createCrew(server, [1, 1, 1]);
    const shift = await work(ana, ({ arrive, done }) =>
      rooms.flatMap((room, index) => [arrive(room, `22:0${index}`), done(room, `22:0${index}:40`)]),
    );
    await shift.sendEvents(shift.event('break_start', '04:30', { minutes: 30 }));
    expect((await reportOf(supervisor)).time.byActivity).toMatchObject({ in_room: 2, break: 30 });
  });

  test('an offline end that syncs after the auto-close gives 480 min', async () => {
    const { supervisor, ana, rooms } = await createCrew(server, [10]);
    const shift = await work(ana, through(rooms), { end: null });
    await server.travelTo(nightTime('21:50', '2026-02-03'));
    expect((await reportOf(supervisor)).time.byActivity).toMatchObject({ unaccounted: 839 });
    await shift.end('06:00');
    expect(total(await reportOf(supervisor))).toBe(480);
  });

  test('scans from a phone 2 h fast take 15 min and are not late', async () => {
    const { supervisor, ana, rooms, assign } = await createCrew(server);
    await assign(ana);
    const fast = { clockOffsetMs: -7_200_000 };
    await work(ana, ({ arrive, done }) => [
      arrive(rooms[0], '00:10', fast),
      done(rooms[0], '00:25', fast),
    ]);
    expect(await reportOf(supervisor)).toMatchObject({
      compliance: { visited: 1, late: 0 },
      time: { byActivity: { in_room: 15 } },
    });
  });

  test('a building counts only its own stops and room time, and bars come longest first', async () => {
    const { admin, ana, rooms, route, addRoom, assign } = await createCrew(server, [10, 10]);
    const annex = await admin.api.createBuilding({ body: { name: 'Annex' } });
    const gym = await addRoom('Gym', { buildingId: annex.id, floor: '2' });
    const stops = [...route.stops, { roomId: gym.id, order: 3, expectedMinutes: 30 }];
    await admin.api.updateRoute({ params: route, body: { stops } });
    await assign(ana);
    await work(ana, ({ arrive, done }) => [
      arrive(rooms[0], '22:00'),
      arrive(gym, '22:10'),
      done(gym, '22:40'),
    ]);

    expect((await reportOf(admin)).time.byBuilding).toMatchObject([
      { buildingName: 'Annex', minutes: 30 },
      { buildingName: 'Main Hall', minutes: 10 },
    ]);
    expect(await reportOf(admin, { buildingId: annex.id })).toMatchObject({
      compliance: { planned: 1, visited: 1 },
      time: {
        byActivity: { in_room: 30, between_rooms: 0, break: 0, unaccounted: 0 },
        byBuilding: [{ buildingId: annex.id, minutes: 30 }],
        byFloor: [{ floor: '2', minutes: 30 }],
      },
    });
  });
});

test('an employee gets only their own figures, and another company none', async () => {
  const { ana, ben, rooms, assign } = await createCrew(server);
  await Promise.all([assign(ana), assign(ben)]);
  await work(ana, through(rooms.slice(0, 1)), { end: '23:00' });
  await work(ben, through(rooms));
  const own = await reportOf(ana, { userId: ben.id });
  expect([fraction(own), total(own), own.byPerson.length]).toEqual(['1/4', 60, 1]);

  const stranger = await reportOf((await createCrew(server, [5])).admin, { userId: ben.id });
  expect([fraction(stranger), total(stranger)]).toEqual(['0/0', 0]);
});

test('a range with many rows gives the same report, from other threads on SQLite', async () => {
  const { orgId, supervisor, ana, ben, rooms, assign } = await createCrew(server);
  await assign(ana);
  await work(ana, through(rooms));
  const { id: shiftId } = await work(ben, through(rooms));
  const run = vi.spyOn(server.ctx.tasks, 'run');
  const small = await reportOf(supervisor, { userId: ana.id });
  expect(run).not.toHaveBeenCalled();

  const { buildingId } = rooms[0];
  const row = { orgId, shiftId, buildingId, userId: ben.id, workDate: MONDAY, inRoomMs: 1 };
  for (let batch = 0; batch < 30; batch += 1) {
    const rows = Array.from({ length: 1000 }, (_, n) => ({ ...row, floor: `${batch}.${n}` }));
    await server.ctx.write(({ db }) => db.insertInto('shiftTimes').values(rows).execute());
  }
  expect(await reportOf(supervisor, { userId: ana.id })).toEqual(small);
  expect(run).toHaveBeenCalledTimes(server.ctx.queriesBlock ? 2 : 0);
});

test.each([
  [{ from: '2026-02-03' }, /ends before it starts/, 'range_reversed'],
  [{ from: '2024-01-01' }, /two years at most/, 'range_too_long'],
  [{ from: '2026-02-30' }, /from/, 'bad_input'],
  [{ to: 'tomorrow' }, /to/, 'bad_input'],
  [{ to: undefined }, /to/, 'bad_input'],
  [{ buildingId: 'main' }, /buildingId/, 'bad_input'],
])('the range %o is refused with its cause', async (query, cause, code) => {
  const { supervisor } = await createCrew(server, [5]);
  await expect(reportOf(supervisor, query)).rejects.toMatchObject({
    status: 400,
    code,
    message: expect.stringMatching(cause),
  });
});
