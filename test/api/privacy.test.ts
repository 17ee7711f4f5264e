import { HOUR } from '@ronde/rules';
import { v7 } from 'uuid';
import { describe, expect, onTestFinished, test } from 'vitest';
import { actorOf, createCompany, PASSWORD } from '../support/company';
import { sheetsOf } from '../support/documents';
import { createCrew, nightTime, shiftOf } from '../support/night';
import { phoneOf } from '../support/phone';
import { alertNow } from '../support/safety';
import { serverForFile, serverForTest } from '../support/vitest-server';
import { createWorld } from '../support/world';

const server = await serverForFile();

describe('the notice', () => {
  test('holds up no shift, keeps its first date, and takes none in the future', async () => {
    const { admin, addPerson } = await createCompany(server);
    const rosa = await addPerson('employee', { seenNotice: false });
    expect(rosa.noticeSeenAt).toBeNull();
    expect(await shiftOf(server, rosa).start('20:00')).toEqual(['stored']);

    await rosa.api.markNoticeSeen({ body: { seenAt: '2031-01-01T00:00:00Z' } });
    await server.advance(1000);
    await rosa.api.markNoticeSeen({ body: {} });
    const { items } = await admin.api.listUsers({ query: {} });
    expect(items.find(({ id }) => id === rosa.id).noticeSeenAt).toBe(nightTime('21:00'));
  });

  test('seen offline, it reaches the server after a restart with its own time', async () => {
    const own = await serverForTest();
    const rosa = await (await createCompany(own)).addPerson('employee', { seenNotice: false });
    const phone = await phoneOf(own, rosa);
    onTestFinished(() => phone.kill());
    await phone.setOnline(false);
    await phone.advance(HOUR);
    phone.account.privacyNotice.markSeen();
    await phone.advance(HOUR);
    await phone.restart();
    expect(phone.account.privacyNotice.seenAt.getState()).toBe(nightTime('22:00'));

    await phone.setOnline(true);
    await expect
      .poll(async () => (await rosa.api.getMe()).user.noticeSeenAt)
      .toBe(nightTime('22:00'));
  });
});

describe('a colleague', () => {
  test('who was told of an alert doesn’t see the note that resolves it', async () => {
    const { admin, supervisor, ana, ben } = await createCrew(server);
    await admin.api.setAlertRule({
      params: { type: 'inactivity' },
      body: { threshold: 15, notifyRoles: ['employee', 'supervisor'], enabled: true },
    });
    const params = await ana.api.raiseAlert({ body: alertNow(server, { type: 'inactivity' }) });
    await supervisor.api.acknowledgeAlert({ params });
    await supervisor.api.resolveAlert({ params, body: { note: 'Fainted' } });
    const noteFor = async ({ api }) => (await api.getAlert({ params })).note;
    expect([await noteFor(ana), await noteFor(ben)]).toEqual(['Fainted', '']);
  });

  test('who takes over a night sees neither the minutes nor the flags of the other’s visits', async () => {
    const { supervisor, ana, ben, rooms, assign, replace } = await createCrew(server);
    const params = await assign(ana, { plannedStart: '18:00' });
    const shift = shiftOf(server, ana);
    await shift.start('18:00');
    await shift.sendScans(shift.arrive(rooms[0], '18:10'));
    await shift.end('19:00');
    await replace(ana, ben);
    const visitFor = async ({ api }) => (await api.getAssignment({ params })).stops[0].visit;
    expect(await visitFor(supervisor)).toMatchObject({ minutes: 50, flags: ['estimated'] });
    expect(await visitFor(ben)).toMatchObject({ minutes: null, flags: [] });
  });
});

describe('one’s own data', async () => {
  const { ana, ben, cleo, supervisor, channel, ticket } = await createWorld(server);
  await cleo.api.sendMessage({ params: channel, body: { id: v7(), body: 'Cleo’s reply' } });
  await supervisor.api.addTicketNote({
    params: ticket,
    body: { body: 'Plumber called', internal: true },
  });

  async function exportOf({ api }) {
    const { bytes } = await api.download('exportOwnData', {});
    const sheets = Object.entries(await sheetsOf(bytes));
    const named = ([titles, ...rows]) =>
      rows.map((row) => Object.fromEntries(titles.map((title, index) => [title, row[index]])));
    return Object.fromEntries(sheets.map(([sheet, data]) => [sheet, named(data)]));
  }

  test('holds what they did and what was done about them, in local time and in words', async () => {
    const sheets = await exportOf(ana);
    expect(sheets).toMatchObject({
      Account: [{ Name: 'Ana', 'E-mail': ana.email, Role: 'Employee', Active: 'Yes' }],
      Shifts: [
        { State: 'Ended', 'Minutes of break': 30 },
        { 'Minutes in rooms': 20 },
        { End: null },
      ],
      Scans: [
        { Time: '2026-02-01 22:10:00', Kind: 'Arrived', Room: '101', 'In service': 'Yes' },
        { Kind: 'Done' },
      ],
      'Rooms not cleaned': [{ Room: '102', Reason: 'Locked' }],
      'Phone status': [{ Motion: 'Moving', 'Battery (%)': 64 }],
      'History of hours': [
        { Kind: 'Added', By: 'The supervisor' },
        { Note: 'I stayed until five' },
      ],
      Replacements: [{ 'Your part': 'Replaced' }],
      Alerts: [{ Kind: 'SOS' }],
      'Ticket notes': [{ Text: 'Bucket placed' }],
      'Messages sent': [{ Conversation: 'Cleo', Text: 'Between us two' }],
    });
    expect(sheets['Actions about you']).toContainEqual(
      expect.objectContaining({ Action: 'Added a shift', By: 'The supervisor' }),
    );
    expect(JSON.stringify(sheets)).not.toMatch(/Cleo’s reply|Plumber|Flu"|argon/);
  });

  test('holds nothing of a colleague’s, not even for their supervisor', async () => {
    expect(Object.keys(await exportOf(ben))).toEqual(['Account', 'Sign-ins', 'Actions about you']);
    const sheets = await exportOf(supervisor);
    expect(sheets['Alerts received']).toMatchObject([{ Kind: 'SOS' }]);
    expect(JSON.stringify(sheets)).not.toMatch(/Ana|Cleo|Between us|Bucket/);
  });

  test('lists their earlier codes, until the code is changed after they have left', async () => {
    const { admin, addPerson } = await createCompany(server);
    const rosa = await addPerson('employee');
    const change = (body) => admin.api.updateUser({ params: rosa, body });
    async function earlierCodesOnReturn() {
      await change({ active: true });
      const session = await server.api.login({ body: { email: rosa.email, password: PASSWORD } });
      const { Account } = await exportOf(actorOf(server, session));
      return Account[0]['Earlier employee codes'];
    }
    await change({ employeeCode: 'SECOND' });
    await change({ employeeCode: 'THIRD3' });
    await change({ active: false });
    expect(await earlierCodesOnReturn()).toBe(`${rosa.employeeCode}, SECOND`);

    await change({ active: false });
    await change({ employeeCode: 'GONE01' });
    expect(await earlierCodesOnReturn()).toBeFalsy();
  });

  test('is in their language', async () => {
    await cleo.api.updateMe({ body: { language: 'fr' } });
    expect(await exportOf(cleo)).toMatchObject({ Remplacements: [{ 'Votre rôle': 'Remplaçant' }] });
  });
});
