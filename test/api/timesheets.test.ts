import { allPages } from '@ronde/client';
import { addDays, sumBy } from '@ronde/rules';
import readXlsxFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { FORTNIGHT, hoursDesk, linesOf, workFullNight } from '../support/hours';
import { createCrew, MONDAY, shiftOf } from '../support/night';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
server.clock.set('2026-11-10T17:00:00Z');

const day = (days) => addDays(MONDAY, days);
const hundredths = (figure) => Math.round(Number(figure) * 100);

async function tenNights() {
  const crew = await createCrew(server);
  const shifts = [];
  for (const days of [0, 1, 2, 3, 4, 5, 7, 8, 9, 10]) {
    shifts.push(await workFullNight(server, crew.ana, day(days)));
  }
  return { ...crew, shifts, desk: hoursDesk(crew.supervisor) };
}

describe('paid time', () => {
  test('ten 7.5 h nights, six and then four, are 70 regular hours and 5 overtime', async () => {
    const { desk, ana, shifts } = await tenNights();
    expect((await desk.rows())[0]).toMatchObject({
      shiftId: shifts[0].id,
      userId: ana.id,
      workDate: MONDAY,
      startAt: '2026-02-03T03:00:00.000Z',
      endAt: '2026-02-03T11:00:00.000Z',
      breakMinutes: 30,
      paidMinutes: 450,
      needsReview: false,
    });
    const weeks = [
      { weekStart: MONDAY, regularHours: 40, overtimeHours: 5 },
      { weekStart: day(7), regularHours: 30, overtimeHours: 0 },
    ];
    expect(await desk.totals()).toMatchObject({
      regularHours: 70,
      overtimeHours: 5,
      paidHours: 75,
      people: [{ name: 'Ana', weeks }],
    });
  });

  test('neither a period nor a page that cuts a week changes its overtime', async () => {
    const { desk, supervisor } = await tenNights();
    expect(await desk.totals({ to: day(3) })).toMatchObject({ regularHours: 30, overtimeHours: 0 });
    expect(await desk.totals({ from: day(4) })).toMatchObject({
      regularHours: 40,
      overtimeHours: 5,
    });
    const paged = await allPages(({ cursor }) =>
      supervisor.api.listTimesheets({ query: { ...FORTNIGHT, cursor, limit: 1 } }),
    );
    expect(paged).toEqual(await desk.rows());
  });

  test('an approved shift goes back for review when an earlier one moves its overtime', async () => {
    const { desk, shifts } = await tenNights();
    await desk.approveAll();
    await desk.correct(shifts[0], '22:00', '06:00');
    expect((await desk.rows()).filter(({ status }) => status !== 'approved')).toMatchObject([
      { workDate: MONDAY, paidHours: 8, doubts: ['after_approval'] },
      { workDate: day(5), overtimeHours: 5.5, doubts: ['after_approval'] },
    ]);
  });

  test('a paid break shows in the break minutes, and an unknown end is never zero', async () => {
    const { supervisor, ana, ben } = await createCrew(server);
    const desk = hoursDesk(supervisor);
    const shift = shiftOf(server, ana);
    await shift.sendEvents(
      shift.event('start', '22:00'),
      shift.event('break_start', '01:00', { minutes: 15 }),
      shift.event('end', '06:00'),
    );
    await shiftOf(server, ben).start('23:00');
    await shiftOf(server, ana).start('2026-11-10T16:00:00Z');

    expect(await desk.rows({ to: '2026-11-10' })).toMatchObject([
      { breakMinutes: 15, paidMinutes: 480, status: 'ready' },
      { paidMinutes: null, paidHours: null, needsReview: true, doubts: ['auto_closed'] },
      { paidMinutes: null, endAt: null, needsReview: false, status: 'active' },
    ]);
    expect(await desk.totals()).toMatchObject({ paidHours: 8, uncounted: 1 });
  });

  test.each([
    ['the clocks going back', '2026-10-31', '2026-11-01T02:00:00Z', '2026-11-01T11:00:00Z', 540],
    ['the clocks going forward', '2026-03-07', '2026-03-08T03:00:00Z', '2026-03-08T10:00:00Z', 420],
    ['a month’s end', '2026-01-31', '2026-02-01T03:00:00Z', '2026-02-01T11:00:00Z', 480],
  ])(
    'report, timesheet and both files agree across %s',
    async (_name, date, start, end, minutes) => {
      const { supervisor, ana, ben } = await createCrew(server);
      const desk = hoursDesk(supervisor);
      const shift = shiftOf(server, ana);
      await shift.sendEvents(shift.event('start', start), shift.event('end', end));
      await desk.add(ben, start, end);

      for (const { id: userId } of [ana, ben]) {
        const query = { from: date, to: date, userId };
        const { time } = await supervisor.api.getReport({ query });
        expect(sumBy(Object.values(time.byActivity), Number)).toBe(minutes);
        expect(await desk.rows(query)).toMatchObject([{ paidMinutes: minutes }]);
        const cells = [date, `${date} 22:00`, `${addDays(date, 1)} 06:00`];
        const [line] = linesOf(await desk.file('csv', query));
        expect([line['Work date'], line.Start, line.End, line['Paid minutes']]).toEqual([
          ...cells,
          `${minutes}.00`,
        ]);
        const [{ data }] = await readXlsxFile(Buffer.from(await desk.file('xlsx', query)));
        expect(data[1].slice(3, 9)).toEqual([...cells, 0, minutes, minutes / 60]);
      }
      expect(await desk.rows({ from: addDays(date, 1), to: addDays(date, 28) })).toEqual([]);
    },
  );
});

describe('the files', () => {
  test('rows add up to every total, however awkward the seconds', async () => {
    const { supervisor, ana, ben } = await createCrew(server);
    const desk = hoursDesk(supervisor);
    for (const [person, end] of [
      [ana, '05:20:00'],
      [ben, '05:47:17.300'],
    ]) {
      for (let days = 0; days < 9; days++) {
        const shift = shiftOf(server, person, day(days));
        await shift.sendEvents(shift.event('start', '22:00'), shift.event('end', end));
      }
    }

    const lines = linesOf(await desk.file('csv'));
    const { paidHours, regularHours, overtimeHours } = await desk.totals();
    const sumOf = (column) => sumBy(lines, (line) => hundredths(line[column])) / 100;
    expect(lines).toHaveLength(18);
    expect([paidHours, regularHours, overtimeHours]).toEqual([136.1, 110.25, 25.85]);
    expect(['Paid hours', 'Regular hours', 'Overtime hours'].map(sumOf)).toEqual([
      136.1, 110.25, 25.85,
    ]);
    for (const total of ['Week total', 'Period total']) {
      expect([`${total} (regular)`, `${total} (overtime)`].map(sumOf)).toEqual([110.25, 25.85]);
    }
    // They make 66 hours, where nine times 7.33 would be 65.97.
    expect(lines[8]).toMatchObject({
      Employee: 'Ana',
      Code: ana.employeeCode,
      'Period total (regular)': '54.67',
      'Period total (overtime)': '11.33',
    });

    const sheets = await readXlsxFile(Buffer.from(await desk.file('xlsx')));
    expect(sheets.map(({ sheet }) => sheet)).toEqual(['Shifts', 'Weeks', 'People']);
    for (const {
      data: [headings, ...rows],
    } of sheets) {
      const figures = rows.map((row) => row[headings.indexOf('Paid hours')]);
      expect(figures.pop()).toBe(paidHours);
      expect(sumBy(figures, hundredths)).toBe(hundredths(paidHours));
    }
  });

  test('they speak the user’s language, keep those who have left, and hold no formula', async () => {
    const { admin, supervisor, addPerson } = await createCrew(server);
    const odd = await addPerson('employee', { displayName: '=1+1' });
    await workFullNight(server, odd);
    await admin.api.updateUser({ params: { id: odd.id }, body: { active: false } });
    await supervisor.api.updateMe({ body: { language: 'fr' } });
    const [line] = linesOf(await hoursDesk(supervisor).file('csv'), ';');
    expect(line).toMatchObject({
      Employé: "'=1+1",
      'Heures payées': '7,50',
      État: 'Pas encore approuvé',
    });
  });
});

describe('pay rules', () => {
  const rules = (changes) => ({
    body: {
      payRules: { overtimeAfterHours: 40, firstWeekday: 1, paidBreakMinutes: [15], ...changes },
    },
  });

  test('before anything is approved, a change reaches every date', async () => {
    const { admin, desk } = await tenNights();
    await admin.api.updateOrganisation(rules({ firstWeekday: 6 }));
    expect(await desk.totals()).toMatchObject({ regularHours: 75, overtimeHours: 0 });
    expect(await admin.api.getPayRuleDates()).toEqual({ changesApplyFrom: null, past: [] });
  });

  test('a week with an approved shift keeps its rules through any number of changes', async () => {
    const { admin, desk, shifts } = await tenNights();
    await desk.approve(shifts[2]);
    const approvedWeek = await desk.rows({ to: day(6) });
    expect((await admin.api.getPayRuleDates()).changesApplyFrom).toBe(day(7));

    await admin.api.updateOrganisation(rules({ overtimeAfterHours: 10 }));
    await admin.api.updateOrganisation(rules({ overtimeAfterHours: 30, paidBreakMinutes: [30] }));
    expect(await desk.rows({ to: day(6) })).toEqual(approvedWeek);
    expect(await desk.totals({ from: day(7) })).toMatchObject({
      regularHours: 30,
      overtimeHours: 2,
    });

    await desk.approveAll();
    const paid = await desk.rows();
    await admin.api.updateOrganisation(rules({ firstWeekday: 7 }));
    expect(await desk.rows()).toEqual(paid);
    expect((await admin.api.getPayRuleDates()).past.map(({ until }) => until)).toEqual([
      day(6),
      day(13),
    ]);
  });
});

describe('access', () => {
  test('an employee reads only their own hours, and a stranger none', async () => {
    const { supervisor, ana, ben } = await createCrew(server);
    const [own, other] = [await workFullNight(server, ana), await workFullNight(server, ben)];
    const desk = hoursDesk(ana);
    expect(await desk.rows({ userId: ben.id })).toMatchObject([{ shiftId: own.id }]);
    expect((await desk.totals()).people).toMatchObject([{ name: 'Ana' }]);
    expect(linesOf(await desk.file('csv')).map((line) => line.Employee)).not.toContain('Ben');
    await expect(desk.read(other)).rejects.toMatchObject({ status: 404 });
    await expect(desk.approve(own)).rejects.toMatchObject({ status: 403 });
    await expect(desk.correct(own, '21:00', '06:00')).rejects.toMatchObject({ status: 403 });

    const stranger = hoursDesk((await createCrew(server)).supervisor);
    const seen = await hoursDesk(supervisor).totals();
    expect(await stranger.rows({ userId: ana.id })).toEqual([]);
    await expect(stranger.approve(own, await desk.read(own))).rejects.toMatchObject({
      status: 404,
    });
    await expect(stranger.add(ana, '12:00', '13:00')).rejects.toMatchObject({ status: 404 });
    await expect(stranger.approveAll(seen)).rejects.toMatchObject({ status: 404 });
  });

  test('with the time module off the calls are refused, and the hours are kept', async () => {
    const { admin, ana } = await createCrew(server);
    const desk = hoursDesk(admin);
    await admin.api.updateOrganisation({ body: { enabledModules: [] } });
    const shift = await workFullNight(server, ana);
    const calls = [
      desk.rows,
      desk.totals,
      () => desk.file('csv'),
      () => desk.read(shift),
      () => desk.add(ana, '12:00', '13:00'),
      () => hoursDesk(ana).dispute(shift, 'Too short'),
    ];
    for (const call of calls) await expect(call()).rejects.toMatchObject({ code: 'module_off' });

    await admin.api.updateOrganisation({ body: { enabledModules: ['time'] } });
    expect((await desk.totals()).paidHours).toBe(7.5);
  });
});
