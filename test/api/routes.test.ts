import { addDays } from '@ronde/rules';
import { beforeEach, expect, test } from 'vitest';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
beforeEach(() => server.clock.set(nightTime('23:30')));

const stopsIn = (rooms) =>
  rooms.map((room, order) => ({ roomId: room.id, order, expectedMinutes: 10 }));
const summary = ({ stops }) => stops.map(({ room, state }) => `${room.roomNumber} ${state}`);

test('a route is listed with its totals, keeps its order, and loses a deleted room', async () => {
  const { admin, supervisor, rooms, route } = await createCrew(server);
  const stops = stopsIn([rooms[1], rooms[1], rooms[0], rooms[2]]).reverse();
  await supervisor.api.updateRoute({ params: route, body: { stops } });
  await admin.api.deleteRoom({ params: rooms[0] });

  const saved = await supervisor.api.getRoute({ params: route });
  expect(saved.stops.map(({ room }) => room.roomNumber)).toEqual(['102', '102', '103']);
  expect((await supervisor.api.listRoutes({ query: {} })).items).toMatchObject([
    { name: 'East wing', stopCount: 3, expectedMinutes: 30, buildingNames: ['Main Hall'] },
  ]);
});

test('a bad route or assignment is refused with its cause', async () => {
  const { supervisor, ana, rooms, assign } = await createCrew(server);
  const others = await createCrew(server, [10]);
  const create = (stops) => supervisor.api.createRoute({ body: { name: 'West', stops } });
  await expect(create([])).rejects.toThrow('at least one stop');
  await expect(create(stopsIn(Array(501).fill(rooms[0])))).rejects.toThrow('500 stops at most');
  await expect(create(stopsIn(others.rooms))).rejects.toThrow('room is not in your organisation');
  expect((await supervisor.api.listRoutes({ query: {} })).items).toHaveLength(1);

  await expect(assign(others.ana)).rejects.toMatchObject({ code: 'person_not_found' });
  await expect(assign(ana, { routeId: others.route.id })).rejects.toMatchObject({
    code: 'route_not_found',
  });
  await expect(assign(ana, { plannedEnd: undefined })).rejects.toThrow('or neither');
  const night = await assign(ana);
  await expect(assign(ana)).rejects.toMatchObject({ code: 'already_assigned' });
  await expect(others.supervisor.api.deleteAssignment({ params: night })).rejects.toMatchObject({
    status: 404,
  });
});

test('an assignment shows each stop’s state, and why one was missed', async () => {
  const { ana, ben, rooms, assign } = await createCrew(server);
  await assign(ana);
  const shift = shiftOf(server, ana);
  await shift.start('22:00');
  await shift.sendScans(
    shift.arrive(rooms[0], '22:15:00'),
    shift.arrive(rooms[1], '22:35:01'),
    shift.arrive(rooms[2], '23:00', { stickerId: null }),
  );
  const locked = shift.skip(rooms[3], '23:10', 'locked');
  expect(await shift.sendSkips(locked)).toEqual(['stored']);
  expect(await shift.sendSkips(locked)).toEqual(['replayed']);

  const [listed] = (await ana.api.listAssignments({ query: { date: MONDAY } })).items;
  const night = await ana.api.getAssignment({ params: listed });
  expect(night).toEqual({ ...listed, stops: night.stops });
  expect(summary(night)).toEqual(['101 visited', '102 late', '103 visited', '104 pending']);
  expect(night.stops[3]).toMatchObject({ overdue: true, skip: { reason: 'locked' } });
  expect(night.progress).toEqual({ planned: 4, visited: 3, verified: 2, late: 1, percent: 75 });
  expect((await ben.api.listAssignments({ query: { date: MONDAY } })).items).toEqual([]);
  await expect(ben.api.getAssignment({ params: night })).rejects.toMatchObject({ status: 404 });
});

test('edits reach a night under way, where a stop visited offline stays', async () => {
  const { admin, supervisor, ana, rooms, route, assign } = await createCrew(server);
  const night = await assign(ana);
  const shift = shiftOf(server, ana);
  await shift.start('22:00');
  await supervisor.api.updateRoute({ params: route, body: { stops: stopsIn(rooms.slice(1)) } });
  for (const params of rooms.slice(1, 3))
    await admin.api.updateRoom({ params, body: { rolloutStatus: 'paused' } });
  expect((await ana.api.getAssignment({ params: night })).progress.planned).toBe(1);

  await shift.sendScans(shift.arrive(rooms[0], '22:05'), shift.arrive(rooms[1], '22:10'));
  expect(summary(await ana.api.getAssignment({ params: night }))).toEqual([
    '101 visited',
    '102 visited',
    '103 not_in_service',
    '104 pending',
  ]);
});

test('edits pass by a night that was left or is over, and reach the next', async () => {
  const { admin, supervisor, ana, rooms, route, assign, addRooms } = await createCrew(server);
  const nights = await Promise.all(
    [-1, 0, 1].map((days) => assign(ana, { date: addDays(MONDAY, days) })),
  );
  const shift = shiftOf(server, ana);
  await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', '23:00'));
  await shift.sendScans(shift.arrive(rooms[0], '22:10'));

  const stops = stopsIn([...rooms, ...(await addRooms('201', '202'))]);
  await supervisor.api.updateRoute({ params: route, body: { stops } });
  await admin.api.setAlertRule({
    params: { type: 'missed_stop' },
    body: { threshold: 5, notifyRoles: [], enabled: false },
  });
  server.clock.set(nightTime('23:00', nights[2].date));
  const next = shiftOf(server, ana, nights[2].date);
  await next.start('22:00');
  await next.sendScans(next.arrive(rooms[0], '22:10'));

  expect(
    await Promise.all(nights.map((params) => ana.api.getAssignment({ params }))),
  ).toMatchObject([
    { state: 'over', progress: { planned: 4, percent: 0 } },
    { state: 'over', progress: { planned: 4, visited: 1, late: 0 } },
    { state: 'in_progress', progress: { planned: 6, visited: 1, late: 1 } },
  ]);
});

test('a room’s median is offered from its fifth measured visit', async () => {
  const { supervisor, ana, rooms } = await createCrew(server);
  const typical = async () =>
    (await supervisor.api.findTypicalTimes({ body: { roomIds: rooms.map(({ id }) => id) } })).items;
  for (const [index, leftAt] of ['22:11', '22:50', '22:12', '22:14', '22:09'].entries()) {
    expect(await typical()).toEqual([]);
    const shift = shiftOf(server, ana, addDays(MONDAY, -index));
    await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', '23:00'));
    await shift.sendScans(shift.arrive(rooms[0], '22:00'), shift.arrive(rooms[1], leftAt));
  }
  expect(await typical()).toEqual([{ roomId: rooms[0].id, minutes: 12, visits: 5 }]);
});

test.each([
  ['06:00', '06:00', { planned: 4, late: 1, percent: 75 }],
  ['08:00', '06:00', { planned: 6, late: 1, percent: 50 }],
  ['06:00', '10:00', { planned: 4, late: 1, percent: 75 }],
])(
  'an End at %s of a night due to end at %s, sent late, undoes the edits after it',
  async (end, plannedEnd, expected) => {
    const { admin, supervisor, ana, rooms, route, assign } = await createCrew(server);
    const compliance = async () =>
      (await ana.api.getReport({ query: { from: MONDAY, to: MONDAY } })).compliance;
    await assign(ana, { plannedEnd });
    const shift = shiftOf(server, ana);
    await shift.start('22:00');
    await shift.sendScans(
      ...['22:16', '22:20', '22:30'].map((time, index) => shift.arrive(rooms[index], time)),
    );

    server.clock.set(nightTime('07:00'));
    await supervisor.api.updateRoute({
      params: route,
      body: { stops: stopsIn([...rooms, rooms[0], rooms[1]]) },
    });
    server.clock.set(nightTime('09:00'));
    await admin.api.updateRoom({ params: rooms[3], body: { rolloutStatus: 'paused' } });
    expect(await compliance()).toMatchObject({ planned: 5, percent: 60 });

    await shift.end(end);
    expect(await compliance()).toMatchObject(expected);
  },
);
