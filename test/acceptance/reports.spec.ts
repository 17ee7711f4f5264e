import { readFile } from 'node:fs/promises';
import { pdfText } from '../support/documents';
import { fill, press } from '../support/gestures';
import { createCrew, shiftOf } from '../support/night';
import { shown, tapTag } from './cleaner';
import { DESK, expect, expectAccessible, PHONE, test } from './fixtures';

const THE_12TH = '2026-01-12';
const JANUARY = 'from=2026-01-01&to=2026-01-31';

const figure = (page, name) => page.getByRole('button', { name });
const sheet = (page, name) => page.getByRole('dialog', { name });

/** On the 12th Ana scans 101, picks 102 by hand, finds 103 locked, and never scans out of 104. */
async function workThe12th(server) {
  const crew = await createCrew(server);
  const { ana, rooms } = crew;
  await crew.assign(ana, { date: THE_12TH });
  const shift = shiftOf(server, ana, THE_12TH);
  await shift.start('22:00');
  await shift.sendScans(
    shift.arrive(rooms[0], '22:05'),
    shift.arrive(rooms[1], '23:50', { stickerId: null }),
    shift.done(rooms[1], '00:20', { stickerId: null }),
    shift.arrive(rooms[3], '05:00'),
  );
  await shift.sendSkips(shift.skip(rooms[2], '00:30', 'locked'));
  await shift.end('06:00');
  return crew;
}

test('acceptance check 10: three of four active stops show as 75% compliance', async ({
  server,
  open,
}) => {
  const { supervisor, ana, rooms, assign } = await createCrew(server);
  const night = await assign(ana);
  const phone = await open(ana, '/home', { viewport: PHONE });
  await press(phone, 'Start shift');
  await press(phone, 'Scan');
  for (const [index, { sticker }] of rooms.slice(0, 3).entries()) {
    await tapTag(phone, sticker.tagUid);
    await expect
      .poll(async () => (await supervisor.api.getAssignment({ params: night })).progress.visited)
      .toBe(index + 1);
  }

  const page = await open(supervisor, '/reports', { viewport: DESK });
  await expect(page.getByRole('row', { name: /East wing.*75% 3 \/ 4/ })).toBeVisible();
  await expect(page.getByRole('row', { name: /Ana.*75% 3 \/ 4/ })).toBeVisible();
  await figure(page, 'Compliance 75% 3 / 4').click();
  await expect(sheet(page, 'Compliance').getByText('Visited', { exact: true })).toHaveCount(3);
  await page.getByRole('radio', { name: 'Not visited' }).click();
  await expect(sheet(page, 'Compliance').getByText(/^10\d$/)).toHaveText(['104']);
});

test('charts draw, open their scans by keyboard, and keep their filters in the address', async ({
  server,
  open,
}) => {
  const { supervisor, ben } = await workThe12th(server);
  const page = await open(supervisor, `/reports?${JANUARY}`, { viewport: DESK });
  const timeline = page.getByRole('group', { name: 'Movement timeline' });
  await expect(timeline.locator('svg text').filter({ hasText: ':' })).toHaveText(
    [22, 23, 0, 1, 2, 3, 4, 5, 6].map((hour) => `${String(hour).padStart(2, '0')}:00`),
  );
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Floor' }).click();
  await figure(page, /Floor 1.*3\sh 15\smin/).press('Enter');
  await sheet(page, 'Floor 1').getByRole('button', { name: 'Ana' }).press('Enter');
  await expect(sheet(page, 'Ana')).toContainText(/Picked by hand.*Arrived 23:50.*Done 00:20/);
  await expect(sheet(page, 'Ana')).toContainText(/Arrived 05:00.*Estimated/);
  await expectAccessible(page);

  await page.reload();
  await press(page, 'Employee: Everyone');
  await page.getByRole('radio', { name: 'Ben' }).click();
  await expect(page).toHaveURL(new RegExp(`userId=${ben.id}`));
  await page.reload();
  await expect(shown(page, 'Nothing in this period')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('%');
  await press(page, 'Employee: Ben');
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await expect(figure(page, 'Compliance 75%')).toBeVisible();
  await expect(page).not.toHaveURL(/userId/);
});

test('My figures follows the targets, and keeps compliance with no charts or minutes', async ({
  server,
  open,
}) => {
  const { admin, ana } = await workThe12th(server);
  const desk = await open(admin, '/targets', { viewport: DESK });
  await fill(desk, 'Compliance', '70');
  await press(desk, 'Save');
  await expect(shown(desk, 'Saved')).toBeVisible();

  await admin.api.updateOrganisation({ body: { enabledModules: [] } });
  const page = await open(ana, `/figures?${JANUARY}`, { viewport: PHONE });
  await expect(figure(page, 'Compliance 75% 3 / 4 70% target met')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/Movement timeline|\d\smin/);
  await expectAccessible(page);
  await figure(page, 'January 12, 2026').click();
  await figure(page, /^102/).click();
  await expect(sheet(page, 'Ana')).toContainText('Arrived 23:50');
  await expect(page.locator('body')).not.toContainText(/\d\smin/);
});

test('a room dispute takes a search and two taps, and ends in a proof to send', async ({
  server,
  open,
}) => {
  const { supervisor } = await workThe12th(server);
  const page = await open(supervisor, '/room-history', { viewport: DESK });
  await page.getByRole('searchbox').fill('103');
  await expect(figure(page, /^101/)).toBeHidden();
  await figure(page, /^103/).click();
  const the12th = figure(page, 'Monday, January 12, 2026, Missed: locked');
  await expect(the12th).toBeInViewport({ ratio: 1 });
  await the12th.click();
  await expect(sheet(page, 'Monday, January 12, 2026')).toContainText(
    /Missed: locked.*Noted at 00:30.*Ana.*East wing/,
  );
  await expectAccessible(page);

  await press(page, 'Proof for this night');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(shown(page, '75%')).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await press(page, 'Download PDF');
  const proof = await pdfText(await readFile(await (await download).path()));
  expect(proof).toContain('Conformité 75 % 3 / 4');
  expect(proof).toContain('12 janv. 2026 Verrouillé Étage 1 103');
});
