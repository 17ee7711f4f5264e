import { randomUUID } from 'node:crypto';
import { allPages } from '@ronde/client';
import { HOUR } from '@ronde/rules';
import { beforeEach, expect, test } from 'vitest';
import { actorOf, PASSWORD, tokenIn, uniqueEmail } from '../support/company';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { filesOf } from '../support/spreadsheets';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
beforeEach(() => server.clock.set(nightTime('23:30')));

const monday = { from: MONDAY, to: MONDAY };
const scansSeenBy = async (person, query) =>
  (await person.api.listScans({ query: { ...monday, ...query } })).items;

async function onShift() {
  const crew = await createCrew(server);
  const shift = shiftOf(server, crew.ana);
  await shift.start('22:00');
  return { ...crew, shift };
}

test('a scan keeps its time, and the code that the signed-in person had', async () => {
  const { admin, supervisor, ana, ben, rooms, shift } = await onShift();
  await shift.sendScans(
    shift.arrive(rooms[1], '22:20', { stickerId: null }),
    shift.arrive(rooms[0], '22:10', { employeeCode: ben.employeeCode, userId: ben.id }),
  );
  await admin.api.updateUser({ params: ana, body: { employeeCode: 'NEW123' } });

  const scans = await allPages(({ cursor }) =>
    supervisor.api.listScans({ query: { ...monday, cursor, limit: 1 } }),
  );
  const own = { userId: ana.id, employeeCode: ana.employeeCode, syncedAt: nightTime('23:30') };
  expect(scans).toMatchObject([
    { ...own, scannedAt: nightTime('22:10'), manual: false, inService: true },
    { ...own, scannedAt: nightTime('22:20'), manual: true },
  ]);
  expect(await scansSeenBy(ben, { userId: ana.id })).toEqual([]);
});

test('a late scan gets the code of its time, whether a form or an import changed it', async () => {
  server.clock.set(nightTime('22:30'));
  const { admin, ana, rooms, shift } = await onShift();
  server.clock.set(nightTime('23:30'));
  await admin.api.updateUser({ params: ana, body: { employeeCode: 'SECOND' } });
  server.clock.set(nightTime('01:00'));
  await filesOf(admin).importStaff(`Name,Email,Employee code\nAna,${ana.email},THIRD3`);
  await admin.api.updateUser({ params: ana, body: { displayName: 'Ana B.' } });
  await ana.api.updateMe({ body: { language: 'fr' } });

  const beforeTheAccount = '22:10';
  await shift.sendScans(
    ...[beforeTheAccount, '23:00', '23:30', '00:59', '01:00'].map((time) =>
      shift.arrive(rooms[0], time),
    ),
  );
  const codes = (await scansSeenBy(ana)).map(({ employeeCode }) => employeeCode);
  expect(codes).toEqual(['THIRD3', ana.employeeCode, 'SECOND', 'SECOND', 'THIRD3']);
});

test('a code that was replaced before its owner joined is on no scan', async () => {
  const { admin, rooms } = await createCrew(server);
  const { user, inviteUrl } = await admin.api.invite({
    body: { email: uniqueEmail(), displayName: 'Cleo', role: 'employee' },
  });
  await admin.api.updateUser({ params: user, body: { employeeCode: 'PAY042' } });
  const body = { token: tokenIn(inviteUrl), password: PASSWORD };
  const cleo = actorOf(server, await server.api.acceptInvite({ body }));
  const shift = shiftOf(server, cleo);
  await shift.start('22:00');
  await shift.sendScans(shift.arrive(rooms[0], '22:10'));
  expect(await scansSeenBy(cleo)).toMatchObject([{ employeeCode: 'PAY042' }]);
});

test('time in a room counts where the room was, however late the scans arrive', async () => {
  const {
    admin,
    rooms: [room],
    shift,
  } = await onShift();
  const annex = await admin.api.createBuilding({ body: { name: 'Annex' } });
  await admin.api.updateRoom({ params: room, body: { floor: '7' } });
  server.clock.set(nightTime('00:30'));
  await admin.api.updateRoom({ params: room, body: { buildingId: annex.id } });
  const renamed = await filesOf(admin).importRooms('Building,Floor,Room,Name\nAnnex,7,101,Gym');
  expect(renamed).toMatchObject({ updated: 1 });

  server.clock.set(nightTime('01:00'));
  const visit = (from, to) => [shift.arrive(room, from), shift.done(room, to)];
  await shift.sendScans(
    ...visit('23:00', '23:05'),
    ...visit('23:40', '23:50'),
    ...visit('00:40', '01:00'),
  );
  const { byFloor } = (await admin.api.getReport({ query: monday })).time;
  expect(byFloor.sort((a, b) => a.minutes - b.minutes)).toMatchObject([
    { buildingId: room.buildingId, floor: room.floor, minutes: 5 },
    { buildingId: room.buildingId, floor: '7', minutes: 10 },
    { buildingId: annex.id, floor: '7', minutes: 20 },
  ]);
});

test('the 30 s rule holds within a batch and across batches, for one person', async () => {
  const {
    ben,
    rooms: [room],
    shift,
  } = await onShift();
  const read = shift.arrive(room, '22:10:00');
  const followUp = (time) => shift.done(room, time, { followUpOf: read.id });
  expect(await shift.sendScans(read, shift.done(room, '22:10:05'))).toEqual([
    'stored',
    'duplicate',
  ]);
  expect(
    await shift.sendScans(
      followUp('22:10:20'),
      shift.done(room, '22:10:29'),
      shift.arrive(room, '22:10:30'),
    ),
  ).toEqual(['stored', 'duplicate', 'stored']);
  expect(await shift.sendScans(followUp('22:20'))).toEqual(['already_followed_up']);

  const colleague = shiftOf(server, ben);
  await colleague.start('22:00');
  expect(await colleague.sendScans(colleague.arrive(room, '22:10:10'))).toEqual(['stored']);
});

test('a follow-up is kept although its read, made on a second phone, was a duplicate', async () => {
  const { rooms, shift } = await onShift();
  const reads = ['22:10:00', '22:10:05'].map((time) => shift.arrive(rooms[0], time));
  const done = shift.done(rooms[0], '22:10:20', { followUpOf: reads[1].id });
  expect(await shift.sendScans(...reads, done)).toEqual(['stored', 'duplicate', 'stored']);
});

test('an item sent ten times at once is stored once, and its id can’t be reused', async () => {
  const { ana, ben, rooms, shift } = await onShift();
  const scan = shift.arrive(rooms[0], '22:10');
  const outcomes = await Promise.all(Array.from({ length: 5 }, () => shift.sendScans(scan, scan)));
  expect(outcomes.flat().sort()).toEqual([...Array(9).fill('replayed'), 'stored']);
  expect(await shift.sendScans({ ...scan, kind: 'done' })).toEqual(['id_reused']);
  expect(await shiftOf(server, ben).sendScans(scan)).toEqual(['id_reused']);
  expect(await scansSeenBy(ana)).toMatchObject([{ id: scan.id, kind: 'arrive' }]);
});

test('bad items block nothing, and are kept once for a supervisor', async () => {
  const { supervisor, ben, rooms, shift } = await onShift();
  const {
    rooms: [foreign],
  } = await createCrew(server, [10]);
  const colleague = shiftOf(server, ben);
  await colleague.start('22:00');
  const expected = [
    [shift.arrive(rooms[0], '22:01'), 'stored'],
    [shift.arrive(rooms[1], '22:02', { kind: 'mop\0' }), 'bad_input'],
    [null, 'bad_input'],
    [{ id: '\0' }, 'bad_input'],
    [shift.arrive(rooms[1], '0001-01-01T00:00:00Z'), 'bad_year'],
    [shift.arrive(rooms[1], '21:59'), 'outside_shift'],
    [shift.arrive(rooms[1], '23:32:01'), 'in_future'],
    [shift.arrive(rooms[1], '22:03', { clockOffsetMs: 1e300 }), 'bad_input'],
    [colleague.arrive(rooms[1], '22:03'), 'shift_not_found'],
    [shift.arrive(foreign, '22:04'), 'room_not_found'],
    [shift.arrive(rooms[1], '22:05', { stickerId: foreign.sticker.id }), 'sticker_not_found'],
    [shift.arrive(rooms[1], '23:32:00', { id: randomUUID().toUpperCase() }), 'stored'],
  ];
  const items = expected.map(([item]) => item);
  expect(await shift.sendScans(...items)).toEqual(expected.map(([, outcome]) => outcome));
  await shift.sendScans(...items);

  const refusals = (await supervisor.api.listRefusals({ query: {} })).items;
  expect(refusals).toHaveLength(10);
  expect(refusals.at(-1)).toMatchObject({
    call: '/scans',
    itemId: items[1].id,
    message: expect.stringContaining('kind'),
  });
});

test('later changes don’t alter the verdict on an earlier scan', async () => {
  const {
    admin,
    ana,
    addRoom,
    rooms: [room],
    shift,
  } = await onShift();
  const notRolledOut = await addRoom('201', { rolloutStatus: 'planned' });
  await admin.api.updateRoom({ params: room, body: { rolloutStatus: 'paused' } });
  await admin.api.deleteSticker({ params: room.sticker });

  server.clock.set(nightTime('01:00'));
  await shift.sendScans(
    shift.arrive(notRolledOut, '22:30'),
    shift.arrive(room, '23:00'),
    shift.done(room, '23:45'),
  );
  expect((await scansSeenBy(ana)).map(({ inService }) => inService)).toEqual([false, true, false]);
});

test('a room with scans is archived, even if they arrive after it was deleted', async () => {
  const {
    admin,
    rooms: [scanned, late],
    shift,
  } = await onShift();
  await shift.sendScans(shift.arrive(scanned, '22:10'));
  expect(await admin.api.deleteRoom({ params: scanned })).toMatchObject({ archived: true });
  expect(await admin.api.deleteRoom({ params: late })).toMatchObject({ archived: false });
  await expect(admin.api.getRoom({ params: late })).rejects.toMatchObject({ status: 404 });

  expect(await shift.sendScans(shift.arrive(late, '22:20'))).toEqual(['stored']);
  expect(await admin.api.getRoom({ params: late })).toMatchObject({ archived: true });
});

test('figures correct a phone that was 2 h fast, and `scannedAt` stays as sent', async () => {
  const {
    ana,
    rooms: [room],
    shift,
    assign,
  } = await onShift();
  const fast = { clockOffsetMs: -2 * HOUR };
  await shift.sendScans(shift.arrive(room, '00:10', fast), shift.done(room, '00:25', fast));

  expect((await scansSeenBy(ana))[0]).toMatchObject({
    scannedAt: nightTime('00:10'),
    correctedAt: nightTime('22:10'),
  });
  expect((await assign(ana)).stops[0]).toMatchObject({
    state: 'visited',
    visit: { startAt: nightTime('22:10'), minutes: 15, flags: ['clock_skew'] },
  });
});

test('without an offset, `sentAt` shows a wrong clock, and a late sync is no wrong clock', async () => {
  const { ana, rooms, shift } = await onShift();
  const skewed = shift.arrive(rooms[0], '00:10');
  await ana.api.uploadScans({ body: { sentAt: nightTime('01:30'), items: [skewed] } });
  await server.advance(72 * HOUR);
  expect(await shift.sendScans(skewed, shift.arrive(rooms[1], '22:30'))).toEqual([
    'replayed',
    'stored',
  ]);
  expect(await scansSeenBy(ana)).toMatchObject([
    { correctedAt: nightTime('22:10'), flags: ['clock_skew'] },
    { correctedAt: nightTime('22:30'), flags: [] },
  ]);
});

test('a full batch is taken, and a larger one is not', async () => {
  const { rooms, shift } = await onShift();
  const scans = Array.from({ length: 501 }, (_, index) =>
    shift.arrive(
      rooms[index % 4],
      new Date(Date.parse(nightTime('22:00')) + index * 10_000).toISOString(),
    ),
  );
  await expect(shift.sendScans(...scans)).rejects.toMatchObject({ status: 400 });
  expect(await shift.sendScans(...scans.slice(1))).toEqual(Array(500).fill('stored'));
});

test('uploads that arrive together are each judged as their own sender’s', async () => {
  const { supervisor, ana, ben, rooms, shift } = await onShift();
  const colleague = shiftOf(server, ben);
  await colleague.start('22:00');
  const outcomes = await Promise.all(
    rooms.flatMap((room, index) => [
      shift.sendScans(shift.arrive(room, `22:1${index}`), null),
      colleague.sendScans(shift.done(room, '22:30'), colleague.arrive(room, `22:1${index}:05`)),
    ]),
  );
  expect(outcomes).toEqual(
    rooms.flatMap(() => [
      ['stored', 'bad_input'],
      ['shift_not_found', 'stored'],
    ]),
  );
  expect((await scansSeenBy(supervisor)).map(({ employeeCode }) => employeeCode)).toEqual(
    rooms.flatMap(() => [ana.employeeCode, ben.employeeCode]),
  );
  const { items } = await supervisor.api.listShifts({ query: monday });
  expect(items.map(({ lastRoomId }) => lastRoomId)).toEqual([rooms[3].id, rooms[3].id]);
});

test('an item nested too deeply to keep is still only refused', async () => {
  const { ana } = await onShift();
  const response = await fetch(`${server.url}/scans`, {
    method: 'POST',
    headers: { authorization: `Bearer ${ana.token}`, 'content-type': 'application/json' },
    body: `{"sentAt":"${nightTime('23:30')}","items":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  });
  expect(await response.json()).toMatchObject({ results: [{ id: null, outcome: 'refused' }] });
});
