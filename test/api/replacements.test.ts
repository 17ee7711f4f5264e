import { beforeEach, expect, test } from 'vitest';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
beforeEach(() => server.clock.set(nightTime('21:00')));

const query = { date: MONDAY };
const nightsOf = async (person) => (await person.api.listAssignments({ query })).items;

test('the route moves to the substitute, who never sees the reason', async () => {
  const { supervisor, ana, ben, addPerson, assign, replace } = await createCrew(server);
  const night = await assign(ana);
  const replacement = await replace(ana, ben);
  expect(replacement).toMatchObject({ reason: 'Flu', createdBy: supervisor.id, warnings: [] });
  expect(await nightsOf(ana)).toEqual([]);
  expect(await nightsOf(ben)).toMatchObject([{ id: night.id, replacementId: replacement.id }]);

  const seen = [
    await ben.api.listReplacements({ query }),
    (await ben.api.getSnapshot({ query: {} })).work,
  ];
  expect(seen).toMatchObject([
    { items: [{ absentName: 'Ana' }] },
    { assignments: [{ coveringFor: 'Ana' }] },
  ]);
  expect(JSON.stringify(seen)).not.toContain('Flu');
  expect((await (await addPerson()).api.listReplacements({ query })).items).toEqual([]);
});

test('a busy substitute is a warning, before saving and after', async () => {
  const { supervisor, ana, ben, route, assign, replace } = await createCrew(server);
  await assign(ana);
  await assign(ben);
  const handover = { ...query, routeId: route.id, absentUserId: ana.id, substituteUserId: ben.id };
  const warned = { warnings: ['substitute_already_assigned'] };
  expect(await supervisor.api.checkReplacement({ query: handover })).toEqual(warned);
  expect(await replace(ana, ben)).toMatchObject(warned);
  expect(await nightsOf(ben)).toHaveLength(2);
});

test('only the holder can be replaced, by someone else, once, with the module on', async () => {
  const { admin, ana, ben, assign, replace } = await createCrew(server);
  await assign(ana);
  await expect(replace(ana, ana)).rejects.toMatchObject({ status: 400 });
  await expect(replace(ben, ana)).rejects.toMatchObject({ code: 'route_not_held' });
  const race = await Promise.allSettled([replace(ana, ben), replace(ana, admin)]);
  expect(race.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await admin.api.updateOrganisation({ body: { enabledModules: [] } });
  await expect(replace(ben, ana)).rejects.toMatchObject({ code: 'module_off' });
});

test('a chain is undone from its end', async () => {
  const { admin, supervisor, ana, ben, assign, replace } = await createCrew(server);
  const undo = (params) => supervisor.api.undoReplacement({ params });
  await assign(ana);
  const first = await replace(ana, ben);
  const second = await replace(ben, admin);
  await expect(undo(first)).rejects.toMatchObject({ code: 'replacement_superseded' });

  await undo(second);
  expect(await nightsOf(ben)).toMatchObject([{ replacementId: first.id }]);
  expect((await supervisor.api.listReplacements({ query })).items).toMatchObject([
    { id: first.id, canUndo: true },
  ]);
  await undo(first);
  expect(await nightsOf(ana)).toMatchObject([{ replacementId: null }]);
});

test('undone, it leaves the substitute what they did while it stood', async () => {
  const { supervisor, ana, ben, rooms, assign, replace } = await createCrew(server);
  await assign(ana);
  const replacement = await replace(ana, ben);
  server.clock.set(nightTime('01:00'));
  await supervisor.api.undoReplacement({ params: replacement });
  const shift = shiftOf(server, ben);
  await shift.sendEvents(shift.event('start', '00:10'), shift.event('end', '00:50'));
  await shift.sendScans(shift.arrive(rooms[0], '00:20'));
  expect(await nightsOf(ana)).toMatchObject([{ progress: { planned: 4, visited: 1 } }]);
});

test('recorded for a past night and undone, it leaves the substitute’s own day as it was', async () => {
  const { supervisor, ana, ben, rooms, assign, replace } = await createCrew(server);
  await assign(ana);
  const own = await assign(ben, { date: '2026-02-03', plannedStart: null, plannedEnd: null });
  server.clock.set(nightTime('11:00'));
  const shift = shiftOf(server, ben);
  await shift.sendEvents(shift.event('start', '05:00'), shift.event('end', '09:00'));
  await shift.sendScans(shift.arrive(rooms[0], '05:10'));

  await supervisor.api.undoReplacement({ params: await replace(ana, ben) });
  expect((await ben.api.getAssignment({ params: own })).progress.visited).toBe(1);
  expect(await nightsOf(ana)).toMatchObject([{ progress: { visited: 0 } }]);
});

test('made mid-shift, it gives the route 90%, and the two people 4/4 and 5/6', async () => {
  const { ana, ben, rooms, assign, replace } = await createCrew(server, Array(10).fill(10));
  const night = await assign(ana);
  const [first, second] = [shiftOf(server, ana), shiftOf(server, ben)];
  server.clock.set(nightTime('00:30'));
  await first.start('22:00');
  await replace(ana, ben);

  server.clock.set(nightTime('03:00'));
  await second.start('01:00');
  await Promise.all([
    first.sendScans(...rooms.slice(0, 4).map((room, index) => first.arrive(room, `22:${index}0`))),
    second.sendScans(
      ...rooms.slice(4, 9).map((room, index) => second.arrive(room, `01:${index}0`)),
    ),
  ]);

  expect(await nightsOf(ben)).toMatchObject([{ progress: { percent: 90, late: 0 } }]);
  const { stops } = await ben.api.getAssignment({ params: night });
  expect(stops.slice(3, 5).map(({ visit }) => visit.minutes)).toEqual([null, 10]);
  const shares = server.ctx.db
    .selectFrom('compliance')
    .selectAll()
    .where('assignmentId', '=', night.id);
  expect(await shares.orderBy('planned').execute()).toMatchObject([
    { userId: ana.id, visited: 4, planned: 4 },
    { userId: ben.id, visited: 5, planned: 6 },
  ]);
});
