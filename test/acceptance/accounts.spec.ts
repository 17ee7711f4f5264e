import { PASSWORD } from '../support/company';
import { fill, heading, press, signIn } from '../support/gestures';
import { expect, expectAccessible, setOnline, test } from './fixtures';

const pathIn = ({ text }) => /\/app(\/\S+)/.exec(text)[1];

test('sign-in says why it fails, then opens the link that was asked for', async ({
  company,
  open,
}) => {
  const [cleaner, leaver] = [await company.addPerson(), await company.addPerson()];
  await company.admin.api.updateUser({ params: leaver, body: { active: false } });
  const page = await open(null, '/settings');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);

  await signIn(page, cleaner.email, 'not the password');
  await expect(page.getByText('These sign-in details are not right.')).toBeVisible();
  await signIn(page, leaver.email);
  await expect(page.getByText('Account not linked to an organisation.')).toBeVisible();
  await setOnline(page, false);
  await signIn(page, cleaner.email);
  await expect(page.getByText('Sign-in unavailable, retry')).toBeVisible();

  await setOnline(page, true);
  await press(page, 'Sign in');
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page).toHaveTitle('Réglages · Ronde');
  await expect.poll(async () => (await cleaner.api.getMe()).user.language).toBe('fr');
  await page.reload();
  await expect(heading(page, 'Réglages')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('an admin invites from the checklist, and the cleaner joins by the mailed link', async ({
  server,
  company,
  open,
}) => {
  const desk = await open(company.admin, '/');
  await expect(heading(desk, 'Set-up checklist')).toBeVisible();
  await expect(desk.getByText('0 / 8')).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole('button', { name: /Invite employees/ }).click();
  await fill(desk, 'Name', 'Rosa Quispe');
  await fill(desk, 'E-mail', company.admin.email);
  await press(desk, 'Send invitation');
  await expect(desk.getByText('This e-mail address already has an account.')).toBeVisible();
  await fill(desk, 'E-mail', 'rosa@example.com');
  await press(desk, 'Send invitation');
  await expect(desk.getByRole('dialog').getByText('Invitation mailed')).toBeVisible();
  await press(desk, 'Done');
  await expectAccessible(desk);
  await desk.goBack();
  await expect(desk.getByText('1 / 8')).toBeVisible();

  const invitation = pathIn(server.mailer.sentTo('rosa@example.com')[0]);
  const phone = await open(null, invitation);
  await expect(
    phone.getByText(/Rosa Quispe, choose a password to join Boreal Cleaning/),
  ).toBeVisible();
  await fill(phone, 'New password', PASSWORD);
  await press(phone, 'Save and sign in');
  await expect(phone.getByRole('button', { name: 'Start shift' })).toBeVisible();

  const laptop = await open(null, invitation);
  await expect(laptop.getByText(/expired or was already used/)).toBeVisible();
  await press(laptop, 'Mail me a new link');
  await fill(laptop, 'E-mail', 'rosa@example.com');
  await press(laptop, 'Send');
  await expect.poll(() => server.mailer.sentTo('rosa@example.com')).toHaveLength(2);
  await laptop.goto(`.${pathIn(server.mailer.sentTo('rosa@example.com')[1])}`);
  await fill(laptop, 'New password', 'a fresh bucket');
  await press(laptop, 'Save and sign in');
  await expect(laptop.getByRole('button', { name: 'Start shift' })).toBeVisible();
  await expect(phone.getByText('Your session has ended. Sign in again.')).toBeVisible();
});

test('a cleaner without e-mail joins by SMS, and a shared phone remembers her', async ({
  server,
  company,
  open,
}) => {
  const desk = await open(company.admin, '/employees');
  await press(desk, 'Invite');
  await fill(desk, 'Name', 'Linh Nguyen');
  await fill(desk, 'Mobile number', '+1 514 555 0190');
  await press(desk, 'Add without e-mail');
  await desk.getByRole('button', { name: /Send it by SMS/ }).click();
  await expect(desk.getByRole('dialog').getByText('Code texted')).toBeVisible();
  await press(desk, 'Done');

  const phone = await open(null, pathIn(server.sms.sentTo('+15145550190')[0]));
  await fill(phone, 'New password', PASSWORD);
  await press(phone, 'Save and sign in');
  await expect(phone.getByText('boreal-cleaning')).toBeVisible();
  await press(phone, 'Continue');
  await phone.getByRole('tab', { name: 'More' }).click();
  await press(phone, 'Settings');
  await press(phone, 'Sign out');

  await phone.getByRole('radio', { name: 'Linh Nguyen' }).click();
  await fill(phone, 'Password', PASSWORD);
  await press(phone, 'Sign in');
  await expect(phone.getByRole('button', { name: 'Start shift' })).toBeVisible();

  await press(desk, 'Actions for Linh Nguyen');
  await desk.getByRole('menuitem', { name: 'Deactivate' }).click();
  await press(desk, 'Deactivate');
  await expect(phone.getByText('Account not linked to an organisation.')).toBeVisible();
});

test('a browser’s tabs follow a sign-in made in one of them', async ({ company, open }) => {
  const body = { email: 'rosa@example.com', displayName: 'Rosa Quispe', role: 'employee' };
  const { inviteUrl } = await company.admin.api.invite({ body });
  const first = await open(company.admin, '/employees');
  const second = await first.context().newPage();
  await second.goto(inviteUrl);
  await expect(second.getByText('Ada Admin is signed in here')).toBeVisible();
  await fill(second, 'New password', PASSWORD);
  await press(second, 'Save and sign in');

  await expect(first.getByRole('link', { name: /Rosa Quispe/ })).toBeVisible();
  await second.reload();
  await expect(second.getByRole('link', { name: /Rosa Quispe/ })).toBeVisible();
});
