import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { seedDemo } from '@ronde/dev/server/demo/index.ts';
import { startDevServer } from '@ronde/dev/server/dev-server.ts';
import { devWebRoot } from '../support/browser';
import { test as base, DESK, expect, PHONE, START, violationsOn } from './fixtures';

const ROUTES = resolve(import.meta.dirname, '../../apps/mobile/src/app');

/** Read from the route files, so that a new screen is checked without being listed here. */
const SCREENS = readdirSync(ROUTES, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => ({
    signedIn: file.startsWith('(signed-in)'),
    path: `/${file}`.replaceAll('\\', '/').replace(/\/\(.+?\)|(\/index)?\.tsx$/g, ''),
  }))
  // The root only leads on to another screen.
  .filter(({ path }) => path !== '');

const test = base.extend({
  server: async ({ browser: _outlivesTheServer }, use) => {
    const server = await startDevServer({ webRoot: devWebRoot() });
    server.clock.set(START);
    await use(server);
    await server.stop();
  },
});

/** The screens that need a record or a link to show anything. */
async function addressesIn({ server, people: { helene }, buildings: { tower } }) {
  const firstOf = async (list) => (await helene.api[list]({ query: {} })).items[0].id;
  const room = tower.rooms.find(({ roomNumber }) => roomNumber === '304');
  async function mailedLink(pattern) {
    const mail = () => server.inbox.messages.map(({ text }) => text).join('\n');
    await expect.poll(mail).toMatch(pattern);
    return pattern.exec(mail())[0];
  }

  await helene.api.requestPasswordReset({ body: { email: helene.email } });
  return {
    '/+not-found': '/nowhere',
    '/alerts/[id]': `/alerts/${await firstOf('listAlerts')}`,
    '/buildings/[id]': `/buildings/${tower.id}`,
    '/chat/[id]': `/chat/${await firstOf('listChannels')}`,
    '/room-history/[id]': `/room-history/${room.id}`,
    '/rooms/[id]': `/rooms/${room.id}`,
    '/routes/[id]': `/routes/${await firstOf('listRoutes')}`,
    '/tickets/[id]': `/tickets/${await firstOf('listTickets')}`,
    '/invite': await mailedLink(/\/invite\?\S+/),
    '/reset-password': await mailedLink(/\/reset-password\?\S+/),
  };
}

const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

async function check(page, address) {
  // Loading the page afresh for each screen would nearly double the test's time.
  await page.evaluate((address) => globalThis.router.replace(address), address);
  await page.waitForURL(({ pathname }) => pathname === `/app${address.split('?')[0]}`);
  const main = page.getByRole('main');
  await expect(main.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(main.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(main).not.toContainText(/could not be loaded|ran into a problem/);
  expect(page.url(), 'no guard has led away from it').toContain(`/app${address}`);

  expect.soft(await violationsOn(page), `${address}, light`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  // The themes differ only in their colours.
  expect.soft(await violationsOn(page, COLOUR_RULES), `${address}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}

/** An admin may open every screen, but has nothing of their own to show on these. */
const OF_A_CLEANER = ['/home', '/scan', '/route', '/hours', '/figures'];

for (const [shape, viewport] of Object.entries({ 'at a desk': DESK, 'on a phone': PHONE })) {
  test(`every screen passes axe in both themes, with a clean console, ${shape}`, async ({
    server,
    open,
  }) => {
    test.setTimeout(SCREENS.length * 10_000);
    const demo = await seedDemo(server);
    const addresses = await addressesIn(demo);
    const [stranger, cleaner, admin] = await Promise.all(
      [null, demo.people.rosa, demo.people.helene].map((as) => open(as, '/', { viewport })),
    );
    await cleaner.getByRole('button', { name: 'Start shift' }).click();
    await expect(cleaner.getByRole('button', { name: 'End shift' })).toBeVisible();

    for (const { path, signedIn } of SCREENS) {
      const address = addresses[path] ?? path;
      expect(address, 'a record of the demo to show').not.toContain('[');
      const member = OF_A_CLEANER.includes(path) ? cleaner : admin;
      await test.step(path, () => check(signedIn ? member : stranger, address));
    }
  });
}
