import { heading } from '../support/gestures';
import { createCrew } from '../support/night';
import { button } from './cleaner';
import { expect, test, violationsOn } from './fixtures';

const MOST_TABS = 40;

const hasFocus = (control) => control.evaluate((node) => node === node.ownerDocument.activeElement);

/** Tabs to a control, which must then show a ring, and presses Enter on it. */
async function reach(page, control, key = 'Tab') {
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus(control)); tabs++)
    await page.keyboard.press(key);
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press('Enter');
}

test('the focus follows the sidebar into a screen, a table, a row’s menu and back', async ({
  server,
  open,
}) => {
  const { supervisor } = await createCrew(server);
  const page = await open(supervisor, '/dashboard');
  await reach(page, page.getByRole('link', { name: 'Routes' }), 'Shift+Tab');
  const row = page.getByRole('row', { name: 'East wing' });
  await expect(row).toBeVisible();

  for (const [role, name] of [
    ['button', 'New route'],
    ['button', 'SOS'],
    ['radio', 'In use'],
    ['radio', 'Archived'],
    ['searchbox', 'Search routes'],
    ['button', 'Name'],
  ]) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole(role, { name, exact: true })).toBeFocused();
  }

  const menu = row.getByRole('button');
  await reach(page, menu);
  await expect(page.getByRole('menuitem', { name: 'Duplicate' })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('menuitem', { name: 'Archive' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(menu).toBeFocused();

  await reach(page, row, 'Shift+Tab');
  await expect(heading(page, 'East wing')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
});

test('a dialog holds the focus, and each one hands it back to what opened it', async ({
  server,
  open,
}) => {
  const { supervisor, ana, assign } = await createCrew(server);
  const night = await assign(ana);
  const page = await open(supervisor, '/replacements');
  const opener = button(page, 'Replace Ana on East wing');
  const dialog = page.getByRole('dialog');

  await reach(page, opener);
  await expect(button(dialog, 'Close')).toBeFocused();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses < 12; presses++) {
      await page.keyboard.press(key);
      await expect(dialog.locator(':focus')).toHaveCount(1);
    }
  }
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();

  await page.keyboard.press('Enter');
  await reach(page, page.getByRole('button', { name: 'Substitute: ' }));
  // A free cleaner comes before Ada, the administrator.
  await expect(dialog.getByRole('radio').first()).toContainText('Ben');
  await reach(page, page.getByRole('radio', { name: 'Ben' }));
  await expect(button(page, 'Substitute: Ben')).toBeFocused();
  await reach(page, button(page, 'Save'));
  await expect
    .poll(() => supervisor.api.getAssignment({ params: night }))
    .toMatchObject({ userName: 'Ben' });
});

test('the accessibility check finds an unnamed button, and faint text by its colour rule', async ({
  open,
}) => {
  const page = await open(null, '/sign-in');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.getByRole('main').evaluate((main) => {
    const faint = '<p style="color: #ccc; background: #fff">Faint</p>';
    main.insertAdjacentHTML('afterbegin', `<button></button>${faint}`);
  });
  const broken = async (rules) => (await violationsOn(page, rules)).map(([rule]) => rule);
  expect(await broken()).toEqual(['button-name', 'color-contrast']);
  expect(await broken(['color-contrast'])).toEqual(['color-contrast']);
});
