import { addDays } from '@ronde/rules';
import { beforeEach, expect, test } from 'vitest';
import { pdfText, sheetsOf } from '../support/documents';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { alertNow } from '../support/safety';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
beforeEach(() => server.clock.set(nightTime('09:00')));

async function proofsOf({ supervisor, rooms }, fields) {
  const query = { buildingId: rooms[0].buildingId, from: MONDAY, to: MONDAY, ...fields };
  const file = (format) => supervisor.api.download('getProof', { query: { ...query, format } });
  return {
    pdf: await pdfText((await file('pdf')).bytes),
    sheets: await sheetsOf((await file('xlsx')).bytes),
  };
}

test.each([
  ['an ordinary night', '2026-02-02', '-05:00', '-05:00', 480],
  ['a month’s end', '2026-01-31', '-05:00', '-05:00', 480],
  ['the spring clock change', '2026-03-07', '-05:00', '-04:00', 420],
  ['the autumn clock change', '2026-10-31', '-04:00', '-05:00', 540],
])('report, room history, xlsx and PDF agree on %s', async (_, date, before, after, minutes) => {
  const morrow = addDays(date, 1);
  const evening = (time) => `${date}T${time}:00${before}`;
  const morning = (time) => `${morrow}T${time}:00${after}`;
  server.clock.set(morning('09:00'));
  const crew = await createCrew(server);
  const { supervisor, ana, rooms } = crew;
  await crew.assign(ana, { date });
  const shift = shiftOf(server, ana);
  await shift.start(evening('22:00'));
  await shift.sendScans(
    shift.arrive(rooms[0], evening('22:30')),
    shift.arrive(rooms[1], evening('23:40'), { stickerId: null }),
    shift.arrive(rooms[2], morning('03:20')),
    shift.arrive(rooms[3], morning('03:59')),
  );
  await shift.sendSkips(shift.skip(rooms[3], morning('04:00'), 'locked'));
  await shift.end(morning('06:00'));

  const query = { from: `${date.slice(0, 8)}01`, to: date };
  const { compliance, time } = await supervisor.api.getReport({ query });
  expect(compliance).toMatchObject({ planned: 4, visited: 3, verified: 2, percent: 75 });
  expect(Object.values(time.byActivity).reduce((a, b) => a + b)).toBe(minutes);

  const histories = await Promise.all(
    rooms.map((params) => supervisor.api.listRoomNights({ params, query })),
  );
  const visited = (evidence, at) => ({ visit: { evidence, startAt: new Date(at).toISOString() } });
  expect(histories.map(({ items }) => items[0])).toMatchObject(
    [
      visited('nfc', evening('22:30')),
      visited('manual', evening('23:40')),
      visited('nfc', morning('03:20')),
      { visit: null, miss: { reason: 'locked', scans: [{ kind: 'arrive' }] } },
    ].map((stop) => ({ date, stops: [stop] })),
  );

  const { pdf, sheets } = await proofsOf(crew, query);
  expect(sheets.Nights.slice(1)).toEqual([[date, 4, 3, 75, 2, 0, 1, 1]]);
  expect(sheets.Stops.slice(1)).toEqual([
    [date, '1', '101', null, 'NFC sticker', `${date} 22:30`],
    [date, '1', '102', null, 'Manual entry', `${date} 23:40`],
    [date, '1', '103', null, 'NFC sticker', `${morrow} 03:20`],
    [date, '1', '104', null, 'Missed', null],
  ]);
  expect(pdf).toContain('Compliance 75% 3 / 4');
  expect(pdf).toContain('NFC sticker 2 50% NFC, corrected time 0 0% Manual entry 1 25%');
  expect(pdf).toContain(`${Number(date.slice(8))}, 2026 Locked Floor 1 104`);

  const later = { from: morrow, to: addDays(morrow, 27) };
  expect(await supervisor.api.getReport({ query: later })).toMatchObject({
    compliance: { percent: null },
    workedDates: [],
  });
  const empty = await proofsOf(crew, later);
  expect(empty.pdf).toContain('No stops were planned');
  expect(empty.pdf).not.toContain('%');
});

test.each([
  ['en', 'NFC, corrected time 1 25%', /clean/i],
  ['fr', 'NFC, heure corrigée 1 25 %', /nettoy/i],
])('the %s proof holds no names, hours, alerts or notes', async (language, graded, overclaim) => {
  const crew = await createCrew(server);
  const { admin, ana, rooms, route, addPerson, assign, replace } = crew;
  const cleaner = await addPerson('employee', { displayName: 'Zoltan Quiroga' });
  await admin.api.updateOrganisation({ body: { name: 'Boreal' } });
  await admin.api.updateRoute({ params: route, body: { name: 'Zoltan’s round' } });
  await assign(ana);
  await replace(ana, cleaner);

  const shift = shiftOf(server, cleaner);
  const fast = { clockOffsetMs: -3_600_000 };
  await shift.start('21:53');
  await shift.sendScans(shift.arrive(rooms[0], '23:10', fast), shift.done(rooms[0], '23:47', fast));
  await shift.sendSkips({ ...shift.skip(rooms[1], '23:00', 'other'), note: 'Rude tenant' });
  await shift.end('05:41');
  await cleaner.api.raiseAlert({ body: alertNow(server, { lastRoomId: rooms[0].id }) });
  const ticket = await admin.api.createTicket({
    body: { roomId: rooms[0].id, title: 'Wasp nest', description: '' },
  });
  await admin.api.addTicketNote({ params: ticket, body: { body: 'Bill extra', internal: true } });

  const { pdf, sheets } = await proofsOf(crew, { language });
  expect(pdf).toContain(graded);
  const everything = pdf + JSON.stringify(sheets);
  const staff = ['Zoltan', 'Quiroga', 'Ana', 'Ada', cleaner.employeeCode, cleaner.email];
  const hours = ['21:53', '05:41', '22:47', '37', '468'];
  const remarks = ['SOS', 'Flu', 'Rude', 'Wasp', 'Bill'];
  expect([...staff, ...hours, ...remarks].filter((word) => everything.includes(word))).toEqual([]);
  expect(everything).not.toMatch(overclaim);
});

test('a proof spells the names people type, and keeps to its own building', async () => {
  const crew = await createCrew(server, [10, 10, 10]);
  const { admin, ana, rooms, route, addRoom, assign } = crew;
  const names = ['Phòng họp Łódź', 'Αίθουσα Їдальня', '=SUM(A1) 会議室'];
  for (const [index, name] of names.entries()) {
    await admin.api.updateRoom({ params: rooms[index], body: { name } });
  }
  const school = 'בית הספר הישן';
  await admin.api.updateBuilding({ params: { id: rooms[0].buildingId }, body: { name: school } });
  const annex = await admin.api.createBuilding({ body: { name: 'Annex' } });
  const vault = await addRoom('Vault', { buildingId: annex.id });
  const stops = [...route.stops, { roomId: vault.id, order: 4, expectedMinutes: 5 }];
  await admin.api.updateRoute({ params: route, body: { stops } });
  await assign(ana);

  const { pdf, sheets } = await proofsOf(crew);
  expect(names.filter((name) => pdf.includes(name))).toEqual(names);
  expect(pdf).toContain('Route not begun Floor 1 101, 102, 103');
  expect(pdf).toContain(school);
  expect(pdf).not.toContain('Vault');
  expect(sheets.Rooms.slice(1).map((row) => row[2])).toEqual(names);
});

test('a proof is for supervisors, their own buildings and a sound range', async () => {
  const { supervisor, ana, rooms } = await createCrew(server, [10]);
  const stranger = (await createCrew(server, [10])).admin;
  const query = { buildingId: rooms[0].buildingId, from: MONDAY, to: MONDAY, format: 'pdf' };
  const ask = (person, fields) =>
    person.api.download('getProof', { query: { ...query, ...fields } });
  expect(await ask(supervisor)).toMatchObject({
    name: 'proof-of-service-main-hall-2026-02-02-2026-02-02.pdf',
    type: 'application/pdf',
  });
  await expect(ask(ana)).rejects.toMatchObject({ status: 403 });
  await expect(ask(stranger)).rejects.toMatchObject({ status: 404 });
  await expect(ask(supervisor, { to: '2026-02-01' })).rejects.toMatchObject({ status: 400 });
  await expect(ask(supervisor, { from: '2024-01-01' })).rejects.toThrow('two years at most');
  await expect(ask(supervisor, { format: 'csv' })).rejects.toMatchObject({ status: 400 });
});
