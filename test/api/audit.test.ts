import { allPages } from '@ronde/client';
import { auditedCalls, endpoints, isAudited } from '@ronde/contract';
import { DAY } from '@ronde/rules';
import { createLog } from '@ronde/server';
import { expect, test } from 'vitest';
import { calls } from '../support/calls';
import { createCompany, PASSWORD } from '../support/company';
import { MONDAY, nightTime } from '../support/night';
import { rawCall } from '../support/raw-call';
import { filesOf } from '../support/spreadsheets';
import { serverForFile, serverForTest } from '../support/vitest-server';
import { createWorld } from '../support/world';

const server = await serverForFile();
const world = await createWorld(server);
const logOf = async ({ api }, query = {}) => (await api.listAuditEntries({ query })).items;

test('every change under /admin is audited, except those that only read', () => {
  const unlogged = Object.entries(endpoints)
    .filter(
      ([name, { method, access }]) => access === 'admin' && method !== 'GET' && !isAudited(name),
    )
    .map(([name]) => name);
  expect(unlogged.sort()).toEqual(['inspectImport', 'previewRetention']);
});

test('each audited call leaves one entry that names its record, and no secret', async () => {
  const { admin } = world;
  const secrets = [PASSWORD, admin.token, 'Phone left at home', 'door log', 'Flu"'];
  const aboutNoRecord = [
    'organisation',
    'alertRule',
    'file',
    'approvals',
    'allPeople',
    'allRooms',
    'allRoutes',
  ];

  for (const action of Object.keys(endpoints).filter(isAudited)) {
    const input = await calls[action].input(world);
    if (action === 'listTimesheets') input.query.format = 'csv';
    const [last] = await logOf(admin, { limit: 1 });
    const { text } = await rawCall(server, admin, action, input);
    secrets.push(...(text.match(/(?<=token=|"code":")[\w-]+/g) ?? []));

    const [area, kind] = auditedCalls[action];
    const subject = aboutNoRecord.includes(kind)
      ? {}
      : { subject: expect.stringMatching(/^[A-Z]/) };
    expect(await logOf(admin, { limit: 2 }), action).toMatchObject([
      { action, area, actorName: 'Ada Admin', at: nightTime('21:00'), ...subject },
      last,
    ]);
  }

  const log = JSON.stringify(await logOf(admin, { limit: 1000 }));
  expect(secrets.length).toBeGreaterThan(7);
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('a correction shows who changed whose hours, from what to what', async () => {
  const { shiftId: id, workDate, version, endAt: before } = await world.spare.shift();
  const endAt = nightTime('05:00', workDate);
  const body = { ...world.spare.hours(workDate), endAt, version };
  await world.supervisor.api.correctShift({ params: { id }, body });

  expect((await logOf(world.admin, { language: 'fr' }))[0]).toMatchObject({
    actorName: 'The supervisor',
    summary: 'A corrigé un quart',
    subject: 'Ana',
    details: [
      { field: 'date', value: workDate },
      { field: 'endAt', before, value: endAt },
    ],
  });
});

test('an import shows each account that it changes or puts in charge, and voids a misdirected code', async () => {
  const { admin } = await createCompany(server);
  const body = { displayName: 'Dan', role: 'employee', phone: '+15145550100' };
  const { id, employeeCode } = await admin.api.createUser({ body });
  const { items } = await admin.api.issueActivationCodes({ body: { userIds: [id], bySms: true } });
  await filesOf(admin).importStaff(
    'Name,Role,Phone\nDan,admin,+15145550199\nEve,supervisor,\nFay,employee,',
  );

  expect(await logOf(admin, { limit: 3 })).toMatchObject([
    { action: 'createUser', subject: 'Eve' },
    {
      action: 'updateUser',
      subject: 'Dan',
      details: [
        { field: 'role', before: 'employee', value: 'admin' },
        { field: 'phone', before: '+15145550100', value: '+15145550199' },
      ],
    },
    { action: 'importStaff', details: [{ field: 'people', before: 2, value: 4 }] },
  ]);
  await expect(
    server.api.activate({ body: { employeeCode, code: items[0].code, password: PASSWORD } }),
  ).rejects.toMatchObject({ code: 'code_expired' });
});

test('an employee’s download is logged as their own, whomever they asked for', async () => {
  const query = { from: MONDAY, to: MONDAY, format: 'csv', userId: world.ana.id };
  await world.ben.api.download('listTimesheets', { query });
  expect((await logOf(world.admin))[0]).toMatchObject({ actorName: 'Ben', subject: 'Ben' });
});

test('a refusal, a dry run and a list on screen leave no entry', async () => {
  const { admin } = await createCompany(server);
  await expect(
    admin.api.updateUser({ params: admin, body: { role: 'employee' } }),
  ).rejects.toMatchObject({ status: 409 });
  await filesOf(admin).importRooms('Building,Floor,Room\nAnnex,1,101', { dryRun: true });
  await admin.api.listTimesheets({ query: { from: MONDAY, to: MONDAY } });
  expect(await logOf(admin)).toEqual([]);
});

test('when the entry can’t be written, nothing changes and no file leaves', async () => {
  const own = await serverForTest({ log: createLog('silent') });
  const { admin } = await createCompany(own);
  await own.ctx.write(({ db }) => db.schema.alterTable('auditEntries').renameTo('gone').execute());

  const failure = { status: 500 };
  await expect(admin.api.createBuilding({ body: { name: 'Annex' } })).rejects.toMatchObject(
    failure,
  );
  await expect(
    filesOf(admin).importRooms('Building,Floor,Room\nAnnex,1,101'),
  ).rejects.toMatchObject(failure);
  await expect(filesOf(admin).exported('staff', 'csv')).rejects.toMatchObject(failure);
  expect((await admin.api.listBuildings({ query: {} })).items).toEqual([]);
});

test('the log pages, and filters by area, author, local date and name', async () => {
  const { admin, addPerson, addRoom } = await createCompany(server);
  const deputy = await addPerson('admin', { displayName: 'Hélène' });
  await addRoom('101');
  await server.advance(DAY);
  await deputy.api.updateOrganisation({ body: { inactivityMinutes: 20 } });
  const actions = async (query) => (await logOf(admin, query)).map(({ action }) => action);

  const all = await allPages((page) =>
    admin.api.listAuditEntries({ query: { ...page, limit: 2 } }),
  );
  expect(all).toHaveLength(5);
  expect(all[0].details).toEqual([{ field: 'inactivityMinutes', before: 15, value: 20 }]);
  expect(await actions({ area: 'places' })).toEqual([
    'createSticker',
    'createRoom',
    'createBuilding',
  ]);
  expect(await actions({ actorId: deputy.id })).toEqual(['updateOrganisation']);
  expect(await actions({ from: '2026-02-03' })).toEqual(['updateOrganisation']);
  expect(await actions({ to: MONDAY, search: 'helene' })).toEqual(['invite']);
});
