import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createCompany } from '../support/company';
import { filesOf, reasonsOf, workbookOf } from '../support/spreadsheets';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const newFiles = async () => filesOf((await createCompany(server)).admin);
const placesOf = (rooms) =>
  rooms.map((room) => `${room.buildingName}/${room.floor}/${room.roomNumber}`);

test('a number keeps the zeros that its format shows, and is never rounded', async () => {
  const { importRooms, allRooms } = await newFiles();
  const numbers = [
    { value: 1.1, format: '0.00' },
    { value: 2.125, format: '0.00' },
    { value: 7, format: '000' },
    { value: 8 },
    { value: 'B' },
  ];
  const file = await workbookOf({
    Cover: [['Ours']],
    List: [['Floor', 'Room'], ...numbers.map((cell) => [1, cell])],
  });
  await importRooms(file, { building: 'A' });
  expect((await allRooms()).map((room) => room.roomNumber)).toEqual([
    '1.10',
    '2.125',
    '007',
    '8',
    'B',
  ]);
});

test('a merged cell counts for each row that it spans, and no further', async () => {
  const { importRooms, allRooms } = await newFiles();
  const merged = (value, rowSpan) => ({ value, rowSpan });
  const file = await workbookOf({
    Cover: [['Ours']],
    List: [
      [merged('Building', 2), merged('Floor', 2), merged('Room', 2), 'Area'],
      [null, null, null, 'm²'],
      [merged('Annex', 3), merged(1, 2), 101, 20],
      [null, null, 102, 20],
      [null, 2, 201, 20],
      [null, 3, 301, 20],
    ],
  });
  expect(reasonsOf(await importRooms(file))).toEqual({ 6: 'cell_empty' });
  expect(placesOf(await allRooms())).toEqual(['Annex/1/101', 'Annex/1/102', 'Annex/2/201']);
});

test('a tab that holds a chart is passed over', async () => {
  const { importRooms, inspectRooms, allRooms } = await newFiles();
  const parts = unzipSync(
    await workbookOf({
      Chart: [['x']],
      List: [
        ['Building', 'Floor', 'Room'],
        ['A', 1, 101],
      ],
    }),
  );
  const links = 'xl/_rels/workbook.xml.rels';
  parts[links] = strToU8(strFromU8(parts[links]).replace('/worksheet"', '/chartsheet"'));
  await importRooms(zipSync(parts));
  expect(placesOf(await allRooms())).toEqual(['A/1/101']);
  expect((await inspectRooms(zipSync(parts))).sheets).toEqual(['List']);
});

test('a curly apostrophe or an invisible space makes no second building', async () => {
  const { importRooms, allRooms } = await newFiles();
  await importRooms("Building,Floor,Room\nL’Escale,1,1\nL'Escale,1,2\nL’Escale\u200b,1,3");
  expect(placesOf(await allRooms())).toEqual(['L’Escale/1/1', 'L’Escale/1/2', 'L’Escale/1/3']);
});

test('a sticker takes the place that a file gives it, and keeps it when a file gives none', async () => {
  const { importRooms, allRooms } = await newFiles();
  const at = (place) =>
    importRooms(`Building,Floor,Room,Tag UID,Sticker place\nA,1,1,04A1B2C3D4E580,${place}`);
  const stickers = async () => (await allRooms())[0].stickers;

  await at('Behind the fridge');
  const [{ id, ...first }] = await stickers();
  expect(first).toMatchObject({ mountedOn: 'other', label: 'Behind the fridge' });
  expect(await at('Mur : près du lavabo')).toMatchObject({ updated: 1 });
  expect(await at('')).toMatchObject({ unchanged: 1 });
  expect(await stickers()).toMatchObject([{ id, mountedOn: 'wall', label: 'près du lavabo' }]);
});
