import { PASSWORD } from '../support/company';
import { expect, expectAccessible, setOnline, test } from './fixtures';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const fill = (page, label, text) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);
const heading = (page, name) => page.getByRole('heading', { level: 1, name });

async function signIn(page, email, password = PASSWORD) {
  await fill(page, 'E-mail', email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
}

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
