import { addDays } from '@ronde/rules';
import { beforeEach, expect, test } from 'vitest';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
beforeEach(() => server.clock.set(nightTime('21:00')));

/** Ana has the route from Monday to Friday. */
async function onWeeknights() {
  const crew = await createCrew(server);
  const { api } = crew.supervisor;
  const pattern = await api.createPattern({
    body: {
      routeId: crew.route.id,
      userId: crew.ana.id,
      weekdays: [1, 2, 3, 4, 5],
      startsOn: '2026-01-01',
      plannedStart: '22:00',
      plannedEnd: '06:00',
    },
  });
  const nightsOfWeek = async (weeksAhead = 0) => {
    const from = addDays(MONDAY, 7 * weeksAhead);
    return (await api.getSchedule({ query: { from, to: addDays(from, 6) } })).routes[0].nights;
  };
  /** One initial a night, or `!` where it is uncovered. */
  const week = async (weeksAhead) =>
    (await nightsOfWeek(weeksAhead))
      .map(({ assignments, uncovered }) =>
        uncovered ? '!' : assignments.map(({ userName }) => userName[0]).join('+') || '.',
      )
      .join('');
  return { ...crew, api, pattern, nightsOfWeek, week };
}

test('a pattern covers its weekdays from tonight on, and keeps making nights', async () => {
  const { api, route, week, nightsOfWeek } = await onWeeknights();
  await api.updateRoute({ params: route, body: { weekdays: [1, 2, 3, 4, 5, 6] } });
  expect([await week(-1), await week(0), await week(4), await week(9)]).toEqual([
    '.......',
    'AAAAA!.',
    'AAAAA!.',
    'AAAAA!.',
  ]);
  expect((await nightsOfWeek(4))[2].assignments).toMatchObject([{ id: null }]);

  await server.travelTo(nightTime('00:00'));
  await server.travelTo(nightTime('00:00', addDays(MONDAY, 1)));
  expect((await nightsOfWeek(4))[2].assignments).toMatchObject([
    { id: expect.any(String), planned: 4 },
  ]);
});

test('changing a pattern leaves past nights, and those that were handled one by one', async () => {
  const { api, ana, ben, addPerson, pattern, replace, week, nightsOfWeek } = await onWeeknights();
  const cy = await addPerson('employee', { displayName: 'Cy' });
  const [monday, , wednesday, thursday] = (await nightsOfWeek()).map(
    ({ assignments }) => assignments[0],
  );
  await api.deleteAssignment({ params: wednesday });
  await api.updateAssignment({ params: thursday, body: { userId: cy.id } });
  await replace(ana, cy, addDays(MONDAY, 4));

  await server.travelTo(nightTime('10:00'));
  await api.updatePattern({
    params: pattern,
    body: { userId: ben.id, weekdays: [1, 2, 3, 4, 5, 7] },
  });
  expect([await week(0), await week(1)]).toEqual(['AB!CC!B', 'BBBBB!B']);
  await expect(
    api.updateAssignment({ params: monday, body: { userId: cy.id } }),
  ).rejects.toMatchObject({
    code: 'night_over',
  });

  await api.deletePattern({ params: pattern });
  expect(await week(0)).toBe('A!!C!!!');
});

test('deactivating someone frees their coming nights, and not the one under way', async () => {
  const { api, admin, ana, week } = await onWeeknights();
  await shiftOf(server, ana).start('21:00');
  await admin.api.updateUser({ params: ana, body: { active: false } });
  expect([await week(0), await week(9)]).toEqual(['A!!!!!!', '!!!!!!!']);
  expect((await api.listPatterns({ query: {} })).items).toEqual([]);
});

test('a pattern does not bring back a single night that was replaced or removed', async () => {
  const {
    supervisor: { api },
    ana,
    ben,
    route,
    assign,
    replace,
  } = await createCrew(server);
  const [from, to] = [addDays(MONDAY, 2), addDays(MONDAY, 3)];
  await assign(ana, { date: from });
  const thursday = await assign(ana, { date: to });
  await api.createPattern({ body: { routeId: route.id, userId: ana.id, weekdays: [3, 4] } });
  await replace(ana, ben, from);
  await api.deleteAssignment({ params: thursday });

  await server.travelTo(nightTime('00:00'));
  const [{ nights }] = (await api.getSchedule({ query: { from, to } })).routes;
  expect(nights).toMatchObject([{ assignments: [{ userName: 'Ben' }] }, { assignments: [] }]);
});

test('a past night entered by mistake can be removed, and one with work on it can’t', async () => {
  const {
    supervisor: { api },
    ana,
    ben,
    rooms,
    assign,
  } = await createCrew(server);
  const stops = [{ roomId: rooms[3].id, order: 1, expectedMinutes: 10 }];
  const other = await api.createRoute({ body: { name: 'West wing', stops } });
  const worked = await assign(ana);
  const mistakes = [await assign(ben), await assign(ana, { routeId: other.id })];
  server.clock.set(nightTime('10:00'));
  const shift = shiftOf(server, ana);
  await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', '06:00'));
  await shift.sendScans(shift.arrive(rooms[0], '22:10'));
  const compliance = async () =>
    (await api.getReport({ query: { from: MONDAY, to: MONDAY } })).compliance;
  expect(await compliance()).toMatchObject({ planned: 9, visited: 1 });

  for (const params of mistakes) await api.deleteAssignment({ params });
  await expect(api.deleteAssignment({ params: worked })).rejects.toMatchObject({
    status: 409,
    code: 'night_worked',
  });
  expect(await compliance()).toMatchObject({ planned: 4, visited: 1, percent: 25 });
});

test('an archived route leaves the schedule until it is restored', async () => {
  const { api, ana, route, assign, week } = await onWeeknights();
  await api.updateRoute({ params: route, body: { archived: true } });
  expect(await api.getSchedule({ query: { from: MONDAY, to: MONDAY } })).toEqual({ routes: [] });
  await expect(assign(ana)).rejects.toMatchObject({ code: 'route_archived' });
  await api.updateRoute({ params: route, body: { archived: false } });
  expect(await week(0)).toBe('!!!!!!!');
});

test('a holiday months ahead can be covered', async () => {
  const { ana, ben, replace, week } = await onWeeknights();
  await replace(ana, ben, addDays(MONDAY, 71));
  expect(await week(10)).toBe('ABAAA!!');
});

test('a planned window follows the clock change', async () => {
  const { ana, assign } = await createCrew(server);
  expect(await assign(ana, { date: '2026-10-31' })).toMatchObject({
    plannedStartAt: '2026-11-01T02:00:00.000Z',
    plannedEndAt: '2026-11-01T11:00:00.000Z',
  });
  expect(await assign(ana, { date: '2026-03-08', plannedStart: '02:30' })).toMatchObject({
    plannedStartAt: '2026-03-08T07:30:00.000Z',
  });
});

test('coming nights keep their local times when the time zone is put right', async () => {
  const { admin, ana, assign } = await createCrew(server);
  const night = await assign(ana);
  await admin.api.updateOrganisation({ body: { timezone: 'America/Vancouver' } });
  expect(await ana.api.getAssignment({ params: night })).toMatchObject({
    plannedStartAt: '2026-02-03T06:00:00.000Z',
  });
});
