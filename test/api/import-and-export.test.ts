import readXlsxFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createCompany, uniqueEmail } from '../support/company';
import { filesOf, reasonsOf } from '../support/spreadsheets';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

async function newCompany() {
  const company = await createCompany(server);
  return { ...company, ...filesOf(company.admin) };
}

async function stopsOf({ api }, name) {
  const { items } = await api.listRoutes({ query: {} });
  const { stops } = await api.getRoute({ params: items.find((route) => route.name === name) });
  return stops.map(({ room, expectedMinutes }) => [room.roomNumber, expectedMinutes]);
}

test('staff come in with or without an address, once, and only those with one are mailed', async () => {
  const { admin, importStaff } = await newCompany();
  const email = uniqueEmail();
  const file = `Nom;Prénom;Courriel;Cellulaire;Rôle;Langue\nRoy;Léa;${email.toUpperCase()};(514) 555-0100;Superviseure;Français\nDiaz;Omar;;15145550101;;`;
  expect(await importStaff(file, { countryCode: '+1' })).toMatchObject({ created: 2, skipped: [] });
  expect(await importStaff(file, { countryCode: '+1' })).toMatchObject({
    created: 0,
    unchanged: 2,
  });
  expect(await importStaff('Name,Language\nOmar Diaz,fr')).toMatchObject({ updated: 1 });

  expect((await admin.api.listUsers({ query: {} })).items.slice(1)).toMatchObject([
    { displayName: 'Léa Roy', email, phone: '+15145550100', role: 'supervisor', language: 'fr' },
    {
      displayName: 'Omar Diaz',
      email: null,
      phone: '+15145550101',
      role: 'employee',
      language: 'fr',
    },
  ]);
  await server.runJobs();
  expect(server.mailer.sent.filter(({ to }) => to === email)).toHaveLength(1);
});

test('a staff row that would take what is another’s is skipped', async () => {
  const { admin, addPerson, importStaff } = await newCompany();
  const stranger = (await newCompany()).admin;
  const [left] = await Promise.all([addPerson(), addPerson()]);
  await admin.api.updateUser({ params: left, body: { active: false } });
  const result = await importStaff(
    [
      'Name,Email,Code,Role,Phone',
      `Eve,${stranger.email},,,`,
      `Eve,${uniqueEmail()},${admin.employeeCode},,`,
      `Ada,${admin.email},,Employee,`,
      'The employee,,,,',
      `Gone,${left.email},,,`,
      'Max,,,Boss,',
      'Max,,,,555 0100',
      'Sam,,SAM001,,',
      'Sam,,SAM002,,',
      'Pam,,sam001,,',
    ].join('\n'),
  );
  expect(result).toMatchObject({ created: 2, updated: 0 });
  expect(reasonsOf(result)).toEqual({
    2: 'email_in_use',
    3: 'code_in_use',
    4: 'own_role',
    5: 'person_ambiguous',
    6: 'person_inactive',
    7: 'cell_not_understood',
    8: 'bad_phone',
    11: 'row_repeated',
  });
});

test('a route takes its stops in their order, and keeps its minutes when a file has none', async () => {
  const { admin, addRooms, importRoutes } = await newCompany();
  await addRooms('101', '102', '103');
  expect(
    await importRoutes(
      'Route,Order,Room,Minutes,Days\nEast,2,102,15 min,\neast,1,101,20,Sun-Tue\nEast,3,101,5,',
    ),
  ).toMatchObject({ created: 1 });
  expect(await stopsOf(admin, 'East')).toEqual([
    ['101', 20],
    ['102', 15],
    ['101', 5],
  ]);
  const [{ id: routeId }] = (await admin.api.listRoutes({ query: {} })).items;
  const body = { routeId, userId: admin.id, date: '2026-02-09' };
  const night = await admin.api.createAssignment({ body });

  expect(
    await importRoutes('Room\n101\n103\n101', { route: 'East', expectedMinutes: 9 }),
  ).toMatchObject({ updated: 1 });
  expect(await stopsOf(admin, 'East')).toEqual([
    ['101', 20],
    ['103', 9],
    ['101', 5],
  ]);
  expect((await admin.api.listRoutes({ query: {} })).items).toMatchObject([
    { weekdays: [1, 2, 7] },
  ]);
  const { stops } = await admin.api.getAssignment({ params: night });
  expect(stops.map(({ room }) => room.roomNumber)).toEqual(['101', '103', '101']);
});

test('a route with a bad stop is left out whole', async () => {
  const { addRoom, importRoutes } = await newCompany();
  await Promise.all([addRoom('1'), addRoom('1', { floor: '2' })]);
  const result = await importRoutes(
    'Route,Floor,Room,Minutes\nA,1,1,5\nA,1,9,5\nB,,1,5\nC,2,1,5\n,2,1,5',
  );
  expect(result.created).toBe(1);
  expect(reasonsOf(result)).toEqual({
    2: 'route_has_bad_row',
    3: 'room_not_found',
    4: 'room_ambiguous',
    6: 'cell_empty',
  });
});

test('a stop saved as 101.0 is room 101, unless a room has that very number', async () => {
  const { addRoom, importRoutes } = await newCompany();
  await Promise.all([addRoom('101'), addRoom('2'), addRoom('2.0')]);
  const result = await importRoutes(
    'Route,Floor,Room,Minutes\nA,1.0,101.0,5.0\nB,1,2.0,5\nC,1,101.5,5',
  );
  expect(result.created).toBe(2);
  expect(reasonsOf(result)).toEqual({ 4: 'room_not_found' });
});

const AWKWARD = ['007', '1E02', '=1+1', "'=A1", '+B2', '-3 West', '@desk', 'a;b,"c"', 'Total'];

async function awkwardCompany(language) {
  const company = await newCompany();
  const { admin, addRoom, addPerson } = company;
  await admin.api.updateUser({ params: admin, body: { language } });
  await addPerson('supervisor', {
    displayName: '=Lee',
    phone: '+15145550123',
    employeeCode: '001E02',
  });
  const fields = {
    floor: '-1',
    instructions: '- Mop\n- Lock',
    rolloutStatus: 'paused',
    noSignal: true,
  };
  const rooms = await Promise.all(AWKWARD.map((text) => addRoom(text, { ...fields, name: text })));
  await admin.api.createSticker({
    body: {
      roomId: rooms[0].id,
      tagUid: '04000000000123',
      mountedOn: 'equipment',
      label: 'Soap: left, top',
    },
  });
  for (const [name, visited] of [
    ['+Night', rooms],
    ['+Night', [rooms[1], rooms[1]]],
    ['Total', rooms],
  ]) {
    const stops = visited.map(({ id }, index) => ({
      roomId: id,
      order: index * 10,
      expectedMinutes: index,
    }));
    await admin.api.createRoute({ body: { name, stops, weekdays: [2, 6] } });
  }
  return company;
}

test.each(['en', 'fr'])(
  'exports in %s import back unchanged, and rebuild another organisation',
  async (language) => {
    const from = await awkwardCompany(language);
    for (const format of ['csv', 'xlsx']) {
      const [rooms, staff, routes] = await Promise.all(
        ['rooms', 'staff', 'routes'].map((kind) => from.exported(kind, format)),
      );
      const same = (unchanged) => ({ created: 0, updated: 0, unchanged, skipped: [] });
      expect(await from.importRooms(rooms)).toEqual(same(AWKWARD.length));
      expect(await from.importStaff(staff)).toEqual(same(2));
      expect(await from.importRoutes(routes)).toEqual(same(3));

      const to = await newCompany();
      await to.admin.api.updateUser({ params: to.admin, body: { language } });
      await to.importRooms(rooms);
      await to.importRoutes(routes);
      expect((await to.allRooms()).flatMap(({ stickers }) => stickers)).toContainEqual(
        expect.objectContaining({
          tagUid: '04000000000123',
          mountedOn: 'equipment',
          label: 'Soap: left, top',
        }),
      );
      for (const kind of ['rooms', 'routes']) {
        expect(await to.exported(kind, 'csv')).toEqual(await from.exported(kind, 'csv'));
      }
    }
  },
);

test('exported text stays text in Excel', async () => {
  const { admin, exported } = await awkwardCompany('fr');
  const [{ data }] = await readXlsxFile(Buffer.from(await exported('rooms', 'xlsx')));
  expect(
    data
      .slice(1)
      .map((row) => row[2])
      .sort(),
  ).toEqual([...AWKWARD].sort());

  const file = await admin.api.download('exportTable', { params: { kind: 'staff' }, query: {} });
  expect(file).toMatchObject({ name: 'personnel.csv', type: 'text/csv' });
  const [header, lee] = Buffer.from(file.bytes).toString().split('\r\n');
  expect(header).toMatch(/^\ufeffNom;Courriel;/);
  expect(lee).toMatch(/^'=Lee;.*;'\+15145550123;Superviseur;/);
});
