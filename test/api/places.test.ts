import { allPages } from '@ronde/client';
import { expect, test } from 'vitest';
import { createCompany } from '../support/company';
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
