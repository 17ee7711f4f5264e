import { HOUR } from '@ronde/rules';
import { shiftOf } from '../support/night';
import { button, shown } from './cleaner';
import { expect, expectAccessible, setOnline, test } from './fixtures';

test('the notice comes before a first shift, with no network, and its date reaches the admin', async ({
  company,
  open,
}) => {
  const rosa = await company.addPerson('employee', { displayName: 'Rosa', seenNotice: false });
  const page = await open(rosa, '/home');
  await expect(button(page, 'Start shift')).toBeVisible();
  await setOnline(page, false);
  await button(page, 'Start shift').click();
  await expect(shown(page, 'What is never recorded')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'I understand, start shift').click();
  await expect(button(page, 'End shift')).toBeVisible();

  await setOnline(page, true);
  await expect.poll(async () => (await rosa.api.getMe()).user.noticeSeenAt).not.toBeNull();
  await page.goto('./settings');
  await expect(page.getByText(/Seen on Feb \d, 2026/)).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByText('Download my data').click();
  expect((await download).suggestedFilename()).toMatch(/^my-data-2026-02-0\d\.xlsx$/);

  const desk = await open(company.admin, '/employees');
  await expect(desk.getByRole('row', { name: /Rosa/ })).toContainText(/Feb \d, 2026/);
});

test('retention says what will go and asks first, and the audit log shows the change', async ({
  server,
  company,
  open,
}) => {
  const { admin } = company;
  const old = shiftOf(server, await company.addPerson(), '2024-12-02');
  await old.sendEvents(old.event('start', '22:00'), old.event('end', '02:00'));
  const query = { from: '2024-12-01', to: '2024-12-31' };

  const page = await open(admin, '/retention');
  await page.getByRole('button', { name: /Shifts, scans and hours/ }).click();
  await page.getByRole('radio', { name: '1 year' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'Delete older data?' })).toContainText('1 shift');
  await expectAccessible(page);
  expect((await admin.api.getMe()).organisation.retention.work).toBeNull();
  await button(page, 'Save and delete').click();
  await expect(shown(page, 'Saved')).toBeVisible();

  await page.goto('./audit-log');
  await expect(shown(page, 'Invited a person')).toBeVisible();
  await page.getByRole('radio', { name: 'Settings' }).click();
  await expect(shown(page, 'Invited a person')).toBeHidden();
  await expect(shown(page, 'Shifts, scans and hours: No time limit → 1 year')).toBeVisible();
  await expectAccessible(page);

  await server.advance(HOUR);
  expect((await admin.api.listShifts({ query })).items).toEqual([]);
});
