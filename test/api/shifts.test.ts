import { beforeEach, expect, test } from 'vitest';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
beforeEach(() => server.clock.set(nightTime('03:00')));

const TUESDAY = '2026-02-03';
const noon = nightTime('12:00', TUESDAY);
const untimed = { plannedStart: null, plannedEnd: null };
const shiftsSeenBy = async (person, from = MONDAY, to = TUESDAY) =>
  (await person.api.listShifts({ query: { from, to } })).items;

test('a night belongs to the date on which it began', async () => {
  const { supervisor, ana, ben } = await createCrew(server);
  const shift = shiftOf(server, ana, '2026-01-31');
  await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', '06:00'));
  expect(await shiftsSeenBy(supervisor, '2026-01-01', '2026-01-31')).toMatchObject([
    { id: shift.id, userId: ana.id, state: 'ended', endAt: '2026-02-01T11:00:00.000Z' },
  ]);
  expect(await shiftsSeenBy(supervisor, '2026-02-01')).toEqual([]);
  expect(await shiftsSeenBy(ben, '2026-01-01')).toEqual([]);
  await expect(shiftsSeenBy(ana, TUESDAY, MONDAY)).rejects.toThrow('ends before it starts');
});

test('auto-close comes after 14 h, and gives way only to an end within them', async () => {
  const { ana } = await createCrew(server);
  const shift = shiftOf(server, ana);
  await shift.start('22:00');
  await server.travelTo(nightTime('11:59:59'));
  expect(await shiftsSeenBy(ana)).toMatchObject([{ state: 'active', endAt: null }]);
  await server.travelTo(noon);
  expect(await shiftsSeenBy(ana)).toMatchObject([{ state: 'auto_closed', endAt: noon }]);

  await server.travelTo(nightTime('21:50', TUESDAY));
  expect(await shift.end(nightTime('13:00', TUESDAY))).toEqual(['stored']);
  expect(await shiftsSeenBy(ana)).toMatchObject([{ state: 'auto_closed', endAt: noon }]);
  await shift.end('06:00');
  expect(await shiftsSeenBy(ana)).toMatchObject([{ state: 'ended', endAt: nightTime('06:00') }]);
});

test('two phones’ shifts never overlap, whichever is heard of first', async () => {
  const { ana, rooms, assign } = await createCrew(server);
  await assign(ana, untimed);
  const [first, second] = [shiftOf(server, ana), shiftOf(server, ana)];
  await second.start('01:00');
  await first.start('22:00');
  expect(await shiftsSeenBy(ana)).toMatchObject([
    { id: first.id, state: 'auto_closed', endAt: nightTime('01:00') },
    { id: second.id, state: 'active', workDate: MONDAY },
  ]);
  expect(await first.sendScans(first.arrive(rooms[0], '01:30'))).toEqual(['outside_shift']);
});

test('an assignment made afterwards takes a 00:20 start back to its night', async () => {
  const { ana, assign } = await createCrew(server);
  await shiftOf(server, ana).start('00:20');
  expect(await shiftsSeenBy(ana)).toMatchObject([{ workDate: TUESDAY }]);
  await assign(ana);
  expect(await shiftsSeenBy(ana)).toMatchObject([{ workDate: MONDAY }]);
});

test('a substitute’s 01:00 start becomes Monday’s when the cleaner’s shift syncs', async () => {
  const { ana, ben, assign, replace } = await createCrew(server);
  await assign(ana, untimed);
  await replace(ana, ben);
  await shiftOf(server, ben).start('01:00');
  expect(await shiftsSeenBy(ben)).toMatchObject([{ workDate: TUESDAY }]);

  const left = shiftOf(server, ana);
  await left.sendEvents(left.event('start', '22:00'), left.event('end', '00:30'));
  expect(await shiftsSeenBy(ben)).toMatchObject([{ workDate: MONDAY }]);
});

test('events that make no sense are refused one by one', async () => {
  const { ana, ben } = await createCrew(server);
  const shift = shiftOf(server, ana);
  const expected = [
    [shift.event('end', '02:00'), 'shift_not_found'],
    [shift.event('start', '22:00'), 'stored'],
    [shift.event('start', '21:00'), 'shift_already_started'],
    [shift.event('break_start', '23:00'), 'bad_input'],
    [shift.event('break_start', '23:00', { minutes: 45 }), 'bad_input'],
    [shift.event('break_start', '23:00', { minutes: 30 }), 'stored'],
    [shift.event('end', '21:59'), 'outside_shift'],
  ];
  expect(await shift.sendEvents(...expected.map(([item]) => item))).toEqual(
    expected.map(([, outcome]) => outcome),
  );
  expect(
    await shiftOf(server, ben).sendEvents(
      shift.event('start', '22:00'),
      shift.event('end', '02:00'),
    ),
  ).toEqual(['shift_not_found', 'shift_not_found']);
  expect(await shiftsSeenBy(ana)).toMatchObject([{ state: 'active', startAt: nightTime('22:00') }]);
});

test('lists take a range of any length', async () => {
  const { ana, rooms, assign } = await createCrew(server);
  await assign(ana);
  const shift = shiftOf(server, ana);
  await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', '23:00'));
  await shift.sendScans(shift.arrive(rooms[0], '22:10'));

  const query = { from: '2000-01-01', to: '2100-01-01' };
  expect((await ana.api.listShifts({ query })).items).toMatchObject([{ id: shift.id }]);
  expect((await ana.api.listScans({ query })).items).toMatchObject([{ roomId: rooms[0].id }]);
  expect((await ana.api.listTimesheets({ query })).items).toMatchObject([{ paidMinutes: 60 }]);
});

test('an id that several people send at once is stored for one and refused for the rest', async () => {
  const { supervisor, ana, ben } = await createCrew(server);
  for (const time of ['22:00', '22:10', '22:20', '22:30', '22:40']) {
    const start = shiftOf(server, ana).event('start', time);
    const outcomes = await Promise.all(
      [supervisor, ana, ben].map((person) => shiftOf(server, person).sendEvents(start)),
    );
    expect(outcomes.flat().filter((outcome) => outcome === 'stored')).toHaveLength(1);
  }
});
