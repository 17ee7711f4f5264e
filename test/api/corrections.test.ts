import { addDays, sumBy } from '@ronde/rules';
import { rebuildFigures } from '@ronde/server';
import { describe, expect, test } from 'vitest';
import { hoursDesk, workFullNight } from '../support/hours';
import { createCrew, MONDAY, nightTime, shiftOf } from '../support/night';
import { eventsOf } from '../support/notifications';
import { phoneOf } from '../support/phone';
import { serverForFile } from '../support/vitest-server';

const [TUESDAY, WEDNESDAY] = [addDays(MONDAY, 1), addDays(MONDAY, 2)];

const server = await serverForFile();
server.clock.set(nightTime('23:30', WEDNESDAY));

const pause = (start, end, minutes = 30) => ({
  startAt: nightTime(start),
  endAt: nightTime(end),
  minutes,
});
const kindsIn = ({ history }) => history.map(({ kind }) => kind);

async function setUp() {
  const crew = await createCrew(server);
  const reportOf = async (date = MONDAY) => {
    const { compliance, time } = await crew.supervisor.api.getReport({
      query: { from: date, to: date },
    });
    return {
      ...compliance,
      ...time.byActivity,
      minutes: sumBy(Object.values(time.byActivity), Number),
    };
  };
  return { ...crew, reportOf, desk: hoursDesk(crew.supervisor) };
}

describe('corrections', () => {
  test('correcting an auto-closed shift pays it, keeps the original and moves the report', async () => {
    const { desk, ana, rooms, assign, reportOf } = await setUp();
    await assign(ana);
    const shift = shiftOf(server, ana);
    await shift.start('22:00');
    await shift.sendScans(shift.arrive(rooms[0], '05:40'));
    await shift.end(nightTime('15:00', TUESDAY));
    expect(await desk.read(shift)).toMatchObject({
      paidMinutes: null,
      endPressedAt: nightTime('15:00', TUESDAY),
    });
    await expect(desk.approve(shift)).rejects.toMatchObject({ code: 'end_unknown' });

    await desk.correct(shift, '22:00', '06:00', {
      breaks: [pause('03:00', '03:15', 15), pause('01:00', '01:30')],
    });
    expect(await hoursDesk(ana).read(shift)).toMatchObject({
      paidMinutes: 450,
      breakMinutes: 45,
      needsReview: false,
      history: [
        {
          kind: 'corrected',
          authorName: 'The supervisor',
          note: 'Confirmed by the guard',
          before: { state: 'auto_closed', paidMinutes: null },
          after: { endAt: nightTime('06:00'), paidMinutes: 450 },
        },
      ],
    });
    expect(await reportOf()).toMatchObject({
      minutes: 480,
      in_room: 20,
      break: 45,
      unaccounted: 0,
      visited: 1,
    });
    expect(await desk.inbox()).toEqual([]);
    expect((await eventsOf(ana)).filter(({ type }) => type === 'hours')).toMatchObject([
      { title: 'Your hours were corrected' },
    ]);
  });

  test('a shift moved to another night leaves nothing behind, and outranks a late End', async () => {
    const { desk, ana, reportOf } = await setUp();
    const shift = shiftOf(server, ana);
    await shift.start('22:00');
    await desk.correct(shift, nightTime('22:00', TUESDAY), nightTime('02:00', TUESDAY));
    await shift.end(nightTime('01:00', TUESDAY));
    expect(await desk.rows()).toMatchObject([{ workDate: TUESDAY, paidMinutes: 240 }]);
    expect([(await reportOf()).minutes, (await reportOf(TUESDAY)).minutes]).toEqual([0, 240]);
  });

  test('an added shift takes its assignment’s date, and can be struck out', async () => {
    const { desk, ana, assign, reportOf } = await setUp();
    const night = await assign(ana);
    const added = await desk.add(ana, '00:20', '06:00');
    expect(added).toMatchObject({
      workDate: MONDAY,
      paidMinutes: 340,
      history: [{ kind: 'added', before: null }],
    });

    const struck = await desk.correct({ id: added.shiftId }, '00:20', '00:20');
    expect([struck.paidMinutes, (await reportOf()).minutes]).toEqual([0, 0]);
    const query = { from: night.date, to: night.date };
    const [{ stops }] = (await ana.api.listReportStops({ query })).items;
    expect(stops[0].miss.reason).toBe('no_show');
  });

  test('scans that arrive after a correction left them out are kept for the next one', async () => {
    const { desk, ana, rooms, assign, reportOf } = await setUp();
    await assign(ana);
    const shift = shiftOf(server, ana);
    await shift.start('22:00');
    await desk.correct(shift, '22:00', '02:00');
    await desk.approve(shift);

    const scans = [shift.arrive(rooms[0], '05:00'), shift.arrive(rooms[1], '21:00')];
    expect(await shift.sendScans(...scans)).toEqual(['stored', 'outside_shift']);
    expect(await desk.rows()).toMatchObject([{ doubts: ['after_approval'], paidMinutes: 240 }]);
    expect((await reportOf()).visited).toBe(0);
    await desk.correct(shift, '22:00', '06:00');
    expect(await reportOf()).toMatchObject({ visited: 1, in_room: 60 });
  });

  test('a night that syncs after it was added by hand counts once that is struck out', async () => {
    const { desk, ana, rooms, assign, reportOf } = await setUp();
    await assign(ana);
    const added = await desk.add(ana, '22:00', '06:00');
    const shift = shiftOf(server, ana);
    await shift.sendEvents(shift.event('start', '21:58'), shift.event('end', '06:00'));
    expect(await shift.sendScans(shift.arrive(rooms[0], '22:10'))).toEqual(['stored']);
    expect(await desk.inbox()).toMatchObject([{ kind: 'auto_closed', shiftId: shift.id }]);

    await desk.correct({ id: added.shiftId }, '22:00', '22:00');
    expect(await desk.rows()).toMatchObject([{ paidMinutes: 482 }, { paidMinutes: 0 }]);
    expect(await reportOf()).toMatchObject({ visited: 1, minutes: 482 });
    expect(await desk.inbox()).toEqual([]);
    expect((await desk.correct(shift, '21:30', '06:00')).paidMinutes).toBe(510);
  });

  test('ending a shift that is still running ends it on the phone', async () => {
    const { desk, ana } = await setUp();
    const shift = shiftOf(server, ana, WEDNESDAY);
    await shift.start('18:00');
    await desk.correct(shift, nightTime('18:00', WEDNESDAY), nightTime('22:00', WEDNESDAY));
    const { night } = await phoneOf(server, ana);
    expect(night.state.getState()).toMatchObject({
      activeShift: null,
      shifts: [{ id: shift.id, state: 'ended' }],
    });
  });

  test.each([
    ['ends_before_start', '22:00', '21:00', {}],
    ['shift_too_long', '12:00', '06:01', {}],
    ['ends_in_future', nightTime('22:00', WEDNESDAY), nightTime('06:00', WEDNESDAY), {}],
    ['break_outside_shift', '22:00', '06:00', { breaks: [pause('05:45', '06:15')] }],
    ['break_outside_shift', '22:00', '06:00', { breaks: [pause('02:30', '02:00')] }],
    [
      'breaks_overlap',
      '22:00',
      '06:00',
      { breaks: [pause('02:20', '02:50'), pause('02:00', '02:30')] },
    ],
    ['bad_input', '22:00', '06:00', { reason: '  ' }],
  ])('%s is refused, and changes nothing', async (code, start, end, more) => {
    const { desk, ana } = await setUp();
    const shift = await workFullNight(server, ana);
    await expect(desk.correct(shift, start, end, more)).rejects.toMatchObject({
      status: 400,
      code,
    });
    expect(await desk.read(shift)).toMatchObject({ paidMinutes: 450, history: [] });
  });

  test('an overlap is refused and names the other shift; touching it is fine', async () => {
    const { desk, ana, ben } = await setUp();
    await workFullNight(server, ana);
    const next = await workFullNight(server, ana, TUESDAY);
    await shiftOf(server, ben, WEDNESDAY).start('20:00');

    const overlap = 'overlaps their shift from 22:00 to 06:00';
    await expect(desk.add(ana, '05:59', '09:00')).rejects.toThrow(overlap);
    await expect(desk.add(ana, '21:00', '07:00')).rejects.toThrow(overlap);
    await expect(desk.correct(next, '01:00', '02:00')).rejects.toThrow(overlap);
    await expect(
      desk.add(ben, nightTime('21:00', WEDNESDAY), nightTime('22:00', WEDNESDAY)),
    ).rejects.toThrow('from 20:00');
    expect((await desk.add(ana, '06:00', '09:00')).paidMinutes).toBe(180);
  });

  test('of two supervisors who change one shift at once, one gets a conflict', async () => {
    const { desk, admin, ana } = await setUp();
    const shift = await workFullNight(server, ana);
    const { version } = await desk.read(shift);
    const codesOf = async (...calls) =>
      (await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? 'saved').sort();

    expect(
      await codesOf(
        desk.correct(shift, '22:00', '05:00', { version }),
        hoursDesk(admin).correct(shift, '22:00', '07:00', { version }),
      ),
    ).toEqual(['saved', 'shift_changed']);
    const { history, endAt } = await desk.read(shift);
    expect(history).toMatchObject([{ after: { endAt } }]);
    await expect(desk.approve(shift, { version })).rejects.toMatchObject({ status: 409 });
    expect(
      await codesOf(desk.add(ana, '12:00', '14:00'), hoursDesk(admin).add(ana, '12:00', '14:00')),
    ).toEqual(['saved', 'shifts_overlap']);
  });
});

describe('approval', () => {
  test('a supervisor’s own hours wait for someone else, and an admin’s need not', async () => {
    const { desk, admin, supervisor, ana } = await setUp();
    const own = await workFullNight(server, supervisor);
    await workFullNight(server, ana);
    await expect(desk.approve(own)).rejects.toMatchObject({ status: 409, code: 'own_hours' });
    expect(await desk.approveAll()).toEqual({ approved: 1, changed: [] });
    await workFullNight(server, admin);
    expect(await hoursDesk(admin).approveAll()).toEqual({ approved: 2, changed: [] });
  });

  test('in bulk it passes by what needs review, and whoever’s hours changed since they were read', async () => {
    const { desk, ana, ben } = await setUp();
    await workFullNight(server, ana);
    await shiftOf(server, ana, TUESDAY).start('22:00');
    await workFullNight(server, ben);
    const seen = await desk.totals();
    await workFullNight(server, ben, TUESDAY);

    expect(await desk.approveAll(seen)).toEqual({ approved: 1, changed: [ben.id] });
    expect(await desk.approveAll()).toEqual({ approved: 2, changed: [] });
    expect((await desk.totals()).shifts).toEqual({
      active: 0,
      needs_review: 1,
      ready: 0,
      approved: 3,
    });
    expect((await desk.totals({ from: WEDNESDAY })).leftBehind).toEqual({
      count: 1,
      from: TUESDAY,
    });
  });

  test.each([
    ['a late scan', ({ shift, rooms }) => shift.sendScans(shift.arrive(rooms[0], '23:00'))],
    [
      'a late break',
      ({ shift }) => shift.sendEvents(shift.event('break_start', '04:00', { minutes: 60 })),
    ],
    ['a second phone’s start', ({ ana }) => shiftOf(server, ana).start('03:00')],
    ['a correction', ({ desk, shift }) => desk.correct(shift, '22:00', '05:00')],
  ])('%s sends an approved shift back', async (_name, change) => {
    const crew = await setUp();
    const shift = await workFullNight(server, crew.ana);
    await crew.desk.approveAll();
    await change({ ...crew, shift });

    const sentBack = await crew.desk.read(shift);
    expect(sentBack).toMatchObject({ status: 'needs_review', needsReview: true });
    expect(sentBack.history[0]).toMatchObject({ kind: 'approved', after: { paidMinutes: 450 } });
    expect(kindsIn(sentBack).at(-1)).toBe('sent_back');
    expect(await crew.desk.inbox({ kind: 'after_approval' })).toMatchObject([
      { shiftId: shift.id },
    ]);
  });

  test('it outlasts a replay, the next night and a rebuild, and approving again settles it', async () => {
    const { desk, orgId, ana, rooms } = await setUp();
    const shift = await workFullNight(server, ana);
    const scan = shift.arrive(rooms[0], '23:00');
    await desk.approve(shift);
    await shift.sendScans(scan);
    await desk.correct(shift, '22:00', '06:30');
    await desk.approve(shift);
    await desk.approve(shift);

    expect(await shift.sendScans(scan)).toEqual(['replayed']);
    await workFullNight(server, ana, TUESDAY);
    await rebuildFigures(server.ctx, orgId);
    const settled = await desk.read(shift);
    expect(settled).toMatchObject({ status: 'approved', paidMinutes: 510 });
    expect(kindsIn(settled)).toEqual(['approved', 'sent_back', 'corrected', 'approved']);
    expect(await desk.inbox()).toEqual([]);
  });
});

test('a dispute holds up approval until an answer or a correction settles it', async () => {
  const { desk, ana, ben } = await setUp();
  const own = hoursDesk(ana);
  const shift = await workFullNight(server, ana);
  await expect(own.dispute(shift, ' ')).rejects.toMatchObject({ status: 400 });
  await expect(hoursDesk(ben).dispute(shift, 'Not mine')).rejects.toMatchObject({ status: 404 });
  await expect(desk.answer(shift, 'To what?')).rejects.toMatchObject({ code: 'no_dispute' });

  expect(await own.dispute(shift, 'I took no break')).toMatchObject({
    paidMinutes: 450,
    needsReview: true,
  });
  const inbox = await desk.inbox();
  expect(inbox).toMatchObject([
    { kind: 'dispute', name: 'Ana', workDate: MONDAY, detail: { note: 'I took no break' } },
  ]);
  await expect(own.dispute(shift, 'Again')).rejects.toMatchObject({ code: 'dispute_open' });
  await expect(desk.approve(shift)).rejects.toMatchObject({ code: 'dispute_open' });
  await expect(desk.dismiss(inbox)).rejects.toMatchObject({ code: 'needs_decision' });

  expect(await desk.answer(shift, 'You pressed Break at 02:00')).toMatchObject({ status: 'ready' });
  await own.dispute(shift, 'By mistake');
  await desk.correct(shift, '22:00', '06:00');
  expect(kindsIn(await own.read(shift))).toEqual(['disputed', 'answered', 'disputed', 'corrected']);
  expect(await desk.inbox()).toEqual([]);
  expect((await eventsOf(ana)).filter(({ type }) => type === 'hours')).toHaveLength(2);
});
