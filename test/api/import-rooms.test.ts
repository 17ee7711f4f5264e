import { randomBytes, randomUUID } from 'node:crypto';
import { zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { createCompany } from '../support/company';
import { filesOf, reasonsOf, workbookOf } from '../support/spreadsheets';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

async function newCompany() {
  const company = await createCompany(server);
  return { ...company, ...filesOf(company.admin) };
}

const summaryOf = (rooms) =>
  rooms.map((room) => [
    room.buildingName,
    room.floor,
    room.roomNumber,
    room.name,
    room.floorCovering,
  ]);
const manyRooms = (count) =>
  `Building,Floor,Room\n${Array.from({ length: count }, (_, n) => `Tower,${n % 40},${n}\n`).join('')}`;

describe('a file as people save it reads like a clean one', () => {
  const HEADER = ['Building', 'Floor', 'Room number', 'Name', 'Floor covering'];
  const ROWS = [
    ['Hôtel de ville', '1', '007', 'Hall, east', 'Carpet tiles'],
    ['Hôtel de ville', '2', '1E02', 'Chœur', 'Terrazzo'],
  ];
  const csv = (rows, delimiter = ';', end = '\n') =>
    rows.map((row) => row.join(delimiter) + end).join('');

  test.each([
    [
      'commas and quotes',
      csv(
        [HEADER, ...ROWS].map((row) => row.map((cell) => `"${cell}"`)),
        ', ',
      ),
    ],
    ['spaces around quotes', csv([HEADER, ...ROWS].map((row) => row.map((cell) => ` "${cell}" `)))],
    ['zeros kept by a formula', csv([HEADER, ...ROWS]).replace('007', '="007"')],
    [
      'subtotals',
      csv([
        HEADER,
        ROWS[0],
        ['Hôtel de ville', '1 Total', '1'],
        ROWS[1],
        ['Hôtel de ville', '2', 'Sous-total', '1'],
      ]),
    ],
    ['tabs, a BOM and old Mac line ends', `\ufeff${csv([HEADER, ...ROWS], '\t', '\r')}`],
    [
      'French headers in capitals',
      csv([['IMMEUBLE', 'NIVEAU', 'N° DU LOCAL', 'USAGE', 'COUVRE-PLANCHER'], ...ROWS]),
    ],
    [
      'titles, blanks, a repeated header and a total',
      csv(
        [
          ['Rooms, by floor'],
          ['Site', 'Downtown'],
          [],
          HEADER,
          ROWS[0],
          ['', '', ''],
          HEADER,
          ROWS[1],
          ['Total', '', '2'],
          ['---', '---', '---'],
          ['Printed on Monday'],
        ],
        ';',
        '\r\n',
      ),
    ],
    [
      'Windows-1252, when told so',
      Buffer.from(csv([HEADER, ...ROWS]).replace('œ', '\x9c'), 'latin1'),
      { encoding: 'windows-1252' },
    ],
    [
      'UTF-16, when told so',
      Buffer.from(`\ufeff${csv([HEADER, ...ROWS], '\t')}`, 'utf16le'),
      { encoding: 'UTF-16' },
    ],
    [
      'a workbook with a cover sheet',
      workbookOf({ Cover: [['Our rooms']], List: [['March'], [], HEADER, ...ROWS] }),
    ],
    [
      'headers of its own, once mapped',
      csv([['A', 'B', 'C', 'D', 'E'], ...ROWS]),
      { columns: { building: 'a', floor: 'B', roomNumber: 'C', name: 'D', floorCovering: 'E' } },
    ],
  ])('%s', async (_, file, options = {}) => {
    const { importRooms, allRooms } = await newCompany();
    expect(await importRooms(await file, options)).toEqual({
      created: 2,
      updated: 0,
      unchanged: 0,
      skipped: [],
    });
    expect(summaryOf(await allRooms())).toEqual([
      ['Hôtel de ville', '1', '007', 'Hall, east', 'carpet'],
      ['Hôtel de ville', '2', '1E02', 'Chœur', 'other'],
    ]);
  });
});

test('a COBie workbook gives its spaces, in the building that it names', async () => {
  const { importRooms, inspectRooms, allRooms } = await newCompany();
  const file = await workbookOf({
    Facility: [
      ['Name', 'SiteName'],
      ['Clinic', 'North'],
    ],
    Space: [
      ['Name', 'Category', 'FloorName', 'Description', 'RoomTag'],
      [1.1, 'Care', 'L1', 'n/a', 'T-9'],
    ],
  });
  expect(await inspectRooms(file)).toMatchObject({
    sheets: ['Facility', 'Space'],
    sheet: 'Space',
    columns: { roomNumber: 'Name', floor: 'FloorName' },
  });
  await importRooms(file);
  expect(summaryOf(await allRooms())).toEqual([['Clinic', 'L1', '1.1', null, 'other']]);
});

test('the options supply a building and a floor, and the status of new rooms only', async () => {
  const { importRooms, addRoom, allRooms } = await newCompany();
  await addRoom('101');
  await expect(importRooms('Room\n101\n102')).rejects.toMatchObject({
    status: 400,
    details: { field: 'building' },
  });
  await importRooms('Our list\nRoom\n101\n102\nTotal: 2', {
    building: 'main hall',
    floor: '1',
    rolloutStatus: 'planned',
  });
  expect((await allRooms()).map((room) => room.rolloutStatus)).toEqual(['active', 'planned']);
});

test('a building called Total is not taken for a total', async () => {
  const { importRooms } = await newCompany();
  expect(
    await importRooms('Building,Floor,Room\nTotal,1,1\nTotal,1,2\nTotal Fitness,1,1\nTotal,3,4'),
  ).toMatchObject({ created: 3, skipped: [] });
});

test('each skipped row has its place and its reason, and leaves nothing behind', async () => {
  const { admin, importRooms, addRoom } = await newCompany();
  const { sticker } = await addRoom('900');
  const result = await importRooms(
    await workbookOf({
      Rooms: [
        [],
        ['Building', 'Floor', 'Room', 'Tag UID'],
        ['Annex', 'G', 'A 1', '04:11:22:33:44:55:66'],
        [' ANNEX', 'g', 'a  1'],
        ['Shed', 'G', null],
        ['Shed', 'G', 'x'.repeat(61)],
        ['Shed', 'G', new Date('2026-03-12')],
        ['Shed', 'G', '2', 'none'],
        ['Shed', 'G', '3', '04112233445566'],
        ['Shed', 'G', '4', sticker.tagUid],
      ],
    }),
  );
  expect(reasonsOf(result)).toEqual({
    4: 'row_repeated',
    5: 'cell_empty',
    6: 'cell_too_long',
    7: 'cell_is_date',
    8: 'bad_tag_uid',
    9: 'tag_in_use',
    10: 'tag_in_use',
  });
  expect(result.skipped.slice(0, 2).map(({ reason }) => reason)).toEqual([
    'This repeats row 3.',
    '“Room” is empty.',
  ]);
  expect((await admin.api.listCoverage({ query: {} })).items).toMatchObject([
    { name: 'Annex', rooms: 1, tagged: 1 },
    { name: 'Main Hall' },
  ]);
});

test('a dry run says what each row would do, and a missing column leaves its field alone', async () => {
  const { importRooms, addRoom, allRooms } = await newCompany();
  await addRoom('101', { name: 'Office', instructions: 'Lock up' });
  await addRoom('102', { name: 'Store' });
  const before = await allRooms();
  const file =
    'Building,Floor,Room,Flooring\nMain Hall,1,101,Hardwood\nMain Hall,1,102,#N/A\nMain Hall,1,103,Asphalt';

  const { rows, ...promised } = await importRooms(file, { dryRun: true });
  expect(rows.map(({ outcome }) => outcome)).toEqual(['updated', 'unchanged', 'created']);
  expect(await allRooms()).toEqual(before);

  expect(await importRooms(file)).toEqual(promised);
  expect(await allRooms()).toMatchObject([
    { ...before[0], floorCovering: 'wood' },
    before[1],
    { floorCovering: 'outdoor', indoor: false },
  ]);
  expect(await importRooms(file)).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
});

describe('a bad file is refused with its cause', async () => {
  const { importRooms, allRooms } = await newCompany();
  const good = await workbookOf({
    Rooms: [
      ['Building', 'Floor', 'Room'],
      ['A', '1', '1'],
    ],
  });
  const swollen = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(300_000) }));
  // The size that the archive's directory gives for its one part.
  swollen.writeUInt32LE(201 * 1024 * 1024, swollen.indexOf('PK\x01\x02') + 24);

  test.each([
    ['file_empty', 400, '\n;;\n'],
    ['file_wrong_encoding', 400, Buffer.from(`${manyRooms(3)}Dépôt,1,1`, 'latin1')],
    ['unknown_encoding', 400, manyRooms(1), { encoding: 'klingon' }],
    ['file_unclosed_quote', 400, `${manyRooms(3)}"Annex,1,1\nAnnex,1,2`],
    ['file_damaged', 400, good.subarray(0, 900)],
    ['file_damaged', 400, zipSync({ 'letter.xml': new Uint8Array(9) })],
    ['file_old_excel', 400, Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['sheet_not_found', 400, good, { sheet: 'Spaces' }],
    ['column_not_found', 400, good, { columns: { name: 'Use' } }],
    ['column_needed', 400, 'Colour,Size\nRed,2'],
    ['bad_input', 400, good, { rolloutStatus: 'soon' }],
    ['too_many_rows', 413, manyRooms(100_001)],
    ['file_too_large', 413, Buffer.alloc(21 * 1024 * 1024, 'a')],
    ['file_unpacks_too_large', 413, swollen],
  ])('%s', async (code, status, file, options = {}) => {
    await expect(importRooms(file, options)).rejects.toMatchObject({ code, status });
    expect(await allRooms()).toEqual([]);
  });
});

test('a call that is not a form with a file is bad input', async () => {
  const { admin } = await newCompany();
  const formOf = (options) => {
    const form = new FormData();
    form.append('options', options);
    return form;
  };
  for (const body of [undefined, 'Room\n1', formOf('{'), formOf('{}')]) {
    const response = await fetch(`${server.url}/admin/imports/rooms`, {
      method: 'POST',
      headers: { authorization: `Bearer ${admin.token}` },
      body,
    });
    expect(response.status).toBe(400);
  }
});

test('the same file sent twice at once adds its rooms once, and phones get them', async () => {
  const { admin, importRooms } = await newCompany();
  const results = await Promise.all([importRooms(manyRooms(2100)), importRooms(manyRooms(2100))]);
  expect(results.map(({ created }) => created).sort()).toEqual([0, 2100]);
  expect((await admin.api.getSnapshot({ query: {} })).places.rooms).toHaveLength(2100);
});

describe('halfway through a large import', () => {
  /** Runs `event` once, between two of the import's transactions. */
  function halfway(admin, event) {
    const { write } = server.ctx;
    const spy = vi.spyOn(server.ctx, 'write').mockImplementation(async (work) => {
      if ((await admin.api.getImportProgress()).ready >= 1000) {
        spy.mockRestore();
        await event();
      }
      return write(work);
    });
  }

  test('an SOS is stored, no room shows yet, and a room added by hand is not doubled', async () => {
    const { admin, importRooms, allRooms, addRoom } = await newCompany();
    await server.runJobs();
    const seen = {};
    halfway(admin, async () => {
      const raisedAt = new Date(server.clock.now()).toISOString();
      seen.alert = await admin.api.raiseAlert({
        body: { id: randomUUID(), type: 'sos', raisedAt },
      });
      seen.rooms = await allRooms();
      const tower = await admin.api.createBuilding({ body: { name: 'Tower' } });
      await addRoom('1', { buildingId: tower.id });
    });
    expect(await importRooms(manyRooms(2000))).toMatchObject({ created: 1999, unchanged: 1 });
    expect(seen).toMatchObject({ alert: { state: 'open' }, rooms: [] });
    expect(await allRooms()).toHaveLength(2000);
  });

  test('a failure leaves nothing', async () => {
    const { admin, importRooms } = await newCompany();
    await server.runJobs();
    vi.spyOn(server.log, 'child').mockReturnValue(server.log.child({}, { level: 'silent' }));
    halfway(admin, () => Promise.reject(new Error('The disk is full.')));
    await expect(importRooms(manyRooms(2000))).rejects.toMatchObject({ status: 500 });
    await server.runJobs();
    expect((await admin.api.listBuildings({ query: {} })).items).toEqual([]);
    expect(await admin.api.getImportProgress()).toEqual({ ready: 0 });
  });
});
