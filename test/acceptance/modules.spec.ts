import { MINUTE } from '@ronde/rules';
import { heading, press } from '../support/gestures';
import { expect, expectAccessible, test } from './fixtures';

test('acceptance check 12: with the chat module off, Home has no Chat entry', async ({
  company,
  open,
  advance,
}) => {
  const cleaner = await company.addPerson();
  const phone = await open(cleaner, '/home');
  await phone.getByRole('tab', { name: 'Chat' }).click();
  await expect(heading(phone, 'Chat')).toBeVisible();

  const desk = await open(company.admin, '/modules');
  await desk.getByRole('switch', { name: /^Chat/ }).click();
  await expect(desk.getByText('Saved')).toBeVisible();
  await expectAccessible(desk);

  await advance(MINUTE);
  await expect(phone.getByRole('button', { name: 'Start shift' })).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Tickets' })).toBeVisible();
  await expect(phone.getByText(/chat|messages/i).filter({ visible: true })).toHaveCount(0);

  await phone.goto('./chat');
  await expect(phone).toHaveURL(/\/home$/);
  await expect(cleaner.api.listChannels({ query: {} })).rejects.toMatchObject({
    code: 'module_off',
  });
});

test('a preset trims the sidebar, which keeps the browser’s history', async ({ company, open }) => {
  const desk = await open(company.admin, '/organisation');
  const link = (name) => desk.getByRole('navigation').getByRole('link', { name });
  for (const name of ['Tickets', 'Chat', 'Employees', 'Tickets', 'Organisation']) {
    await link(name).click();
    await expect(heading(desk, name)).toBeVisible();
  }
  for (const name of ['Tickets', 'Employees', 'Chat', 'Tickets', 'Organisation']) {
    await desk.goBack();
    await expect(heading(desk, name)).toBeVisible();
  }

  await desk.getByRole('button', { name: /^Modules/ }).click();
  await desk.getByRole('radio', { name: /^Simple/ }).click();
  await expect(link(/Tickets|Chat|Timesheets|Replacements/)).toHaveCount(0);
  expect((await company.admin.api.getMe()).organisation.enabledModules).toEqual(['inactivity']);

  await desk.goto('./no-such-screen');
  await expect(desk.getByRole('button', { name: /SOS/ })).toBeVisible();
  await press(desk, 'Go to my first screen');
  await expect(heading(desk, 'Set-up checklist')).toBeVisible();
});
