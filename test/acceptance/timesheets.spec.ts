import { readFile } from 'node:fs/promises';
import { addDays } from '@ronde/rules';
import { fill } from '../support/gestures';
import { hoursDesk, linesOf, workFullNight } from '../support/hours';
import { createCrew, nightTime, shiftOf } from '../support/night';
import { button } from './cleaner';
import { DESK, expect, expectAccessible, PHONE, test } from './fixtures';

const LAST_MONDAY = '2026-01-26';

const press = (page, name) => button(page, name).last().click();
const text = (page, words) => page.getByText(words).filter({ visible: true }).last();

test('a supervisor corrects a forgotten End, approves the week and exports what the screen shows', async ({
  server,
  open,
}) => {
  const { supervisor, ana } = await createCrew(server);
  for (const days of [0, 1, 2, 3, 4]) await workFullNight(server, ana, addDays(LAST_MONDAY, days));
  await shiftOf(server, ana, '2026-01-31').start('22:00');

  const page = await open(supervisor, '/review', { viewport: DESK });
  await press(page, 'Enter the end: Ana');
  await fill(page, 'End', '2100');
  await expect(text(page, 'This shift ends before it starts.')).toBeVisible();
  await fill(page, 'End', '0600');
  await expect(text(page, 'Sun, Feb 1')).toBeVisible();
  await press(page, 'Add a break');
  await fill(page, 'From', '0200');
  await fill(page, 'To', '0230');
  await fill(page, 'Reason', 'Left at six, says the guard');
  await expect(text(page, '7 h 30 min')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(text(page, 'Before: Started 22:00 · no end')).toBeVisible();
  await press(page, 'Approve');
  await expect(text(page, 'Nothing to review')).toBeVisible();
  await expect(page.locator(':focus')).toContainText('Nothing to review');

  await text(page, 'Timesheets').click();
  await press(page, 'Approve 5 shifts');
  await press(page, 'Approve');
  await expect(page.getByRole('row', { name: '40.00 5.00 45.00 Approved' })).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  const lines = linesOf(await readFile(await (await download).path()));
  expect(lines[5]).toMatchObject({
    Employee: 'Ana',
    End: '2026-02-01 06:00',
    Status: 'Approved',
    Note: 'Corrected',
  });
  expect(lines.at(-1)).toMatchObject({
    'Period total (regular)': '40.00',
    'Period total (overtime)': '5.00',
  });
});

test('a cleaner disputes a shift, and its correction survives a colleague’s edit', async ({
  server,
  open,
}) => {
  const { admin, supervisor, ana } = await createCrew(server);
  const shift = await workFullNight(server, ana, LAST_MONDAY);

  const phone = await open(ana, '/hours', { viewport: PHONE });
  await text(phone, 'Mon, Jan 26').click();
  await press(phone, 'This is wrong');
  await fill(phone, 'What is wrong?', 'I took no break');
  await press(phone, 'Send');
  await expect(text(phone, 'Your supervisor will check this shift.')).toBeVisible();
  await expectAccessible(phone);

  const desk = await open(supervisor, '/review', { viewport: DESK });
  await expect(text(desk, 'I took no break')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Answer: Ana');
  await press(desk, 'Correct');
  await press(desk, 'Remove');
  await fill(desk, 'Reason', 'Break pressed by mistake');
  await hoursDesk(admin).correct(
    shift,
    nightTime('22:00', LAST_MONDAY),
    nightTime('05:00', LAST_MONDAY),
  );
  await press(desk, 'Save');
  await expect(text(desk, 'It now reads: 22:00 – 05:00')).toBeVisible();
  await press(desk, 'Go on with mine');
  await press(desk, 'Save');
  await expect(text(desk, 'Corrected by The supervisor')).toBeVisible();

  await phone.reload();
  await text(phone, 'Mon, Jan 26').click();
  await expect(text(phone, 'Before: 22:00 – 06:00 · 30 min unpaid break')).toBeVisible();
  await expect(text(phone, 'After: 22:00 – 06:00 · 8 h paid')).toBeVisible();
  await expect(text(phone, 'Break pressed by mistake')).toBeVisible();
});

test('a shift added by hand follows the pay rules, and can’t be added twice', async ({
  server,
  open,
}) => {
  const { admin, ben } = await createCrew(server);
  const page = await open(admin, '/pay-rules', { viewport: DESK });
  await fill(page, 'Overtime starts after', '3');
  await press(page, 'Save');
  await expect(text(page, 'Saved')).toBeVisible();

  await text(page, 'Timesheets').click();
  for (const outcome of ['Shift added', 'overlaps their shift from 13:00 to 17:00']) {
    await press(page, 'Add a shift');
    await page.getByRole('button', { name: 'Employee: ' }).click();
    await page.getByRole('radio', { name: 'Ben' }).click();
    await fill(page, 'Start', '1300');
    await fill(page, 'End', '1700');
    await fill(page, 'Reason', 'Phone left at home');
    await press(page, 'Save');
    await expect(text(page, outcome)).toBeVisible();
  }
  expect(await hoursDesk(ben).totals({ from: LAST_MONDAY })).toMatchObject({
    regularHours: 3,
    overtimeHours: 1,
  });
});

test('the hour that comes twice can be told apart, and a shift can be struck out', async ({
  server,
  open,
}) => {
  const { supervisor, ana } = await createCrew(server);
  const shift = shiftOf(server, ana);
  await shift.start('2025-11-02T02:00:20Z');

  const page = await open(supervisor, '/review', { viewport: PHONE });
  await press(page, 'Enter the end: Ana');
  await fill(page, 'End', '0130');
  await expect(text(page, '3 h 30 min')).toBeVisible();
  await page.getByRole('checkbox', { name: 'The second 01:30' }).click();
  await fill(page, 'Reason', 'Left after the clocks went back');
  await press(page, 'Save');
  await expect(text(page, 'After: 22:00 – 01:30 · 4 h 30 min paid')).toBeVisible();

  await press(page, 'Correct');
  await press(page, 'Not worked');
  await fill(page, 'Reason', 'Started by mistake');
  await press(page, 'Save');
  await expect(text(page, 'After: 22:00 – 22:00 · 0 min paid')).toBeVisible();
});

test('of two stickers in doubt, one gets a repair ticket and the other is dismissed', async ({
  server,
  open,
}) => {
  const { supervisor, ana, rooms } = await createCrew(server);
  for (const days of [0, 1, 2]) {
    const shift = shiftOf(server, ana, addDays(LAST_MONDAY, days));
    await shift.start('22:00');
    await shift.sendScans(
      shift.arrive(rooms[2], '22:10'),
      shift.arrive(rooms[0], '23:00', { stickerId: null }),
      shift.arrive(rooms[1], '23:30', { stickerId: null }),
    );
    await shift.end('00:30');
  }

  const page = await open(supervisor, '/review', { viewport: DESK });
  await page.getByRole('button', { name: 'Open a ticket: 101' }).click();
  await expect(text(page, 'Ticket opened')).toBeVisible();
  await page.getByRole('button', { name: 'Dismiss: 102' }).click();
  await expect(text(page, 'Nothing to review')).toBeVisible();
  expect((await supervisor.api.listTickets({ query: {} })).items).toMatchObject([
    { title: 'Replace the sticker', roomId: rooms[0].id },
  ]);
});
