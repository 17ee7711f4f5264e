import { allPages } from '@ronde/client';
import { expect, test } from 'vitest';
import { createCompany } from '../support/company';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

const register = (admin, room, tagUid) =>
  admin.api.createSticker({ body: { roomId: room.id, tagUid, mountedOn: 'wall', label: '' } });
const numbersOf = (rooms) => rooms.map(({ roomNumber }) => roomNumber);

test('rooms come in natural order, page by page, and can be searched', async () => {
  const { admin, addRoom, addRooms } = await createCompany(server);
  await addRooms('10', '2', '101');
  await addRoom('B-4', { floor: 'SS1', name: 'Dépôt 100%' });
  const rooms = await allPages(({ cursor }) =>
    admin.api.listRooms({ query: { cursor, limit: 3 } }),
  );
  expect(numbersOf(rooms)).toEqual(['B-4', '2', '10', '101']);
  for (const search of ['main DEPOT', '%']) {
    expect(numbersOf((await admin.api.listRooms({ query: { search } })).items)).toEqual(['B-4']);
  }
  expect(await admin.api.listRooms({ query: { search: 'attic' } })).toEqual({
    items: [],
    nextCursor: null,
  });
});

test('a search puts the room of that very number first, page by page', async () => {
  const { admin, addRoom, addRooms } = await createCompany(server);
  await addRooms('A-304', '1304');
  await addRoom('304', { floor: '3' });
  for (const search of ['304', 'main 304']) {
    const rooms = await allPages(({ cursor }) =>
      admin.api.listRooms({ query: { search, cursor, limit: 1 } }),
    );
    expect(numbersOf(rooms)).toEqual(['304', '1304', 'A-304']);
  }
});

test('the checklist waits for a tagged room to be activated', async () => {
  const { admin, addRoom } = await createCompany(server);
  const room = await addRoom('101', { rolloutStatus: 'planned' });
  expect(await admin.api.getSetup()).toMatchObject({ stickers: true, rollout: false });
  await admin.api.updateRoom({ params: room, body: { rolloutStatus: 'active' } });
  expect(await admin.api.getSetup()).toMatchObject({ rollout: true });
});

test('a tag stands for one room until its sticker is deleted', async () => {
  const { admin, addRooms } = await createCompany(server);
  const [first, second] = await addRooms('101', '102');
  const sticker = await register(admin, first, '04:a1:b2:c3:d4:e5:80');
  expect(sticker.tagUid).toBe('04A1B2C3D4E580');
  await expect(register(admin, second, '04A1B2C3D4E580')).rejects.toThrow('room 101');
  await admin.api.deleteSticker({ params: sticker });
  await expect(register(admin, second, '04A1B2C3D4E580')).resolves.toMatchObject({
    roomId: second.id,
  });
  await expect(register(admin, second, '08A1B2C3')).rejects.toThrow('at every tap');
});

test('changing one field of a room keeps the others', async () => {
  const { admin, addRoom } = await createCompany(server);
  const room = await addRoom('101', { name: 'Office', instructions: 'Lock up' });
  const changed = await admin.api.updateRoom({
    params: room,
    body: { instructions: '', indoor: false },
  });
  expect(changed).toMatchObject({
    name: 'Office',
    instructions: null,
    indoor: false,
    rolloutStatus: 'active',
  });
});

test('another organisation’s room is not found', async () => {
  const room = await (await createCompany(server)).addRoom('101');
  const { admin } = await createCompany(server);
  await expect(admin.api.deleteRoom({ params: room })).rejects.toMatchObject({ status: 404 });
  await expect(register(admin, room, '04A1B2C3')).rejects.toMatchObject({ status: 404 });
});

test('a selection, a floor or a building is rolled out at once, and counted', async () => {
  const { admin, addRoom } = await createCompany(server);
  const planned = (roomNumber, floor) => addRoom(roomNumber, { floor, rolloutStatus: 'planned' });
  const rooms = await Promise.all([
    planned('1', 'RDC'),
    planned('2', 'rdc'),
    planned('3', '1'),
    planned('4', '10'),
  ]);
  const { buildingId } = rooms[0];
  await admin.api.deleteSticker({ params: rooms[0].sticker });
  await register(admin, rooms[1], '04A1B2C3');
  const roll = async (rolloutStatus, scope) =>
    (await admin.api.setRollout({ body: { buildingId, rolloutStatus, ...scope } })).changed;

  expect(await roll('active', { floor: 'RDC' })).toBe(2);
  expect(await roll('active', { floor: '1' })).toBe(1);
  expect(await roll('paused', { roomIds: [rooms[0].id] })).toBe(1);
  expect((await admin.api.getBuilding({ params: { id: buildingId } })).floors).toEqual([
    { floor: 'RDC', rooms: 2, tagged: 1, active: 1 },
    { floor: '1', rooms: 1, tagged: 1, active: 1 },
    { floor: '10', rooms: 1, tagged: 1, active: 0 },
  ]);
  expect(await roll('active')).toBe(2);
  expect((await admin.api.listCoverage({ query: {} })).items).toMatchObject([
    { rooms: 4, tagged: 3, active: 4 },
  ]);

  const stranger = (await createCompany(server)).admin;
  await expect(stranger.api.deleteRooms({ body: { buildingId } })).rejects.toMatchObject({
    status: 404,
  });
});

test('pausing a floor leaves its earlier scans in service, and deleting it archives what was scanned', async () => {
  const { admin, ana, rooms } = await createCrew(server);
  const floor = { buildingId: rooms[0].buildingId, floor: '1' };
  const shift = shiftOf(server, ana);
  await server.travelTo(nightTime('23:30'));
  await admin.api.setRollout({ body: { ...floor, rolloutStatus: 'paused' } });
  await server.travelTo(nightTime('01:00'));
  await shift.start('22:00');
  await shift.sendScans(shift.arrive(rooms[0], '23:00'), shift.arrive(rooms[1], '23:45'));

  const { items } = await ana.api.listScans({ query: { from: MONDAY, to: MONDAY } });
  expect(items.map(({ inService }) => inService)).toEqual([true, false]);
  expect(await admin.api.deleteRooms({ body: floor })).toEqual({ removed: 4, archived: 2 });
  expect((await admin.api.listRooms({ query: {} })).items).toEqual([]);
});
