import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1366, height: 768 };

/** The web export of the entry that hands in stand-ins. */
export function devWebRoot() {
  const folder = resolve(import.meta.dirname, '../../dev/dist');
  if (!existsSync(folder)) throw new Error('Run "npm run build:dev" first.');
  return folder;
}

/**
 * One person's device: a browser profile of its own, whose clock agrees with the server's.
 * `as` is an actor with a `token`; without one, nobody is signed in.
 */
export async function openApp(browser, server, options = {}) {
  const { as, path = '/', language = 'en', colorScheme = 'light', panel = 'hidden' } = options;
  const { viewport = as && as.role !== 'employee' ? DESK : PHONE } = options;
  const context = await browser.newContext({
    baseURL: `${server.url}/app/`,
    viewport,
    colorScheme,
    locale: `${language}-CA`,
    // Far from the organisation's zone, which is the only one that a screen may use.
    timezoneId: 'Asia/Tokyo',
    permissions: ['notifications'],
    // This build is not compressed beforehand, and the server would do it for every page.
    extraHTTPHeaders: { 'accept-encoding': 'identity' },
    ...options.context,
  });
  await context.clock.install({ time: server.clock.now() });
  await context.addInitScript((state) => {
    if (location.protocol === 'http:') localStorage.setItem('dev-panel', state);
  }, panel);
  const page = await context.newPage();
  options.watch?.(page);

  await page.goto(`.${path}`);
  await page.waitForFunction(() => 'client' in globalThis);
  if (as) {
    await page.waitForURL(/sign-in/);
    const session = { token: as.token, ...(await as.api.getMe()) };
    await page.evaluate(async (session) => {
      await (await globalThis.client.signIn(async () => session)).refresh();
    }, session);
    await page.waitForURL((url) => !url.pathname.endsWith('sign-in'));
  }
  return page;
}

/** Airplane mode, by the stand-in's switch. */
export function setOnline(page, online) {
  return page.evaluate((online) => globalThis.standIns.network.online.setState(online), online);
}
