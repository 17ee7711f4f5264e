import { test as base, expect } from '@playwright/test';
import { createDevClock } from '@ronde/dev/server/clock.ts';
import axe from 'axe-core';
import { devWebRoot, openApp } from '../support/browser';
import { createCompany } from '../support/company';
import { startServer } from '../support/server';

export { expect };
export { DESK, PHONE, setOnline } from '../support/browser';

/** A Monday in Toronto. Every check must hold at any hour, and across midnight. */
export const START = Date.parse(`2026-02-02T${process.env.TEST_TIME_OF_DAY || '22:00'}:00-05:00`);

/** Chromium itself logs each refusal and each lost connection, which the app is there to handle. */
const NETWORK_NOISE = /^Failed to load resource: (net::|.* status of 4)|^WebSocket connection to/;

export const test = base.extend({
  /** Services to replace, as `startServer` takes them: `test.use({ services: { sms: null } })`. */
  services: [{}, { option: true }],

  /** The real server, on a database of its own, serving the app. Its clock runs. */
  server: async ({ services }, use) => {
    const running = createDevClock();
    const clock = { now: running.now, set: (at) => running.set(new Date(at).getTime()) };
    clock.set(START);
    const server = await startServer({
      clock,
      ...services,
      settings: services.settings ?? { webRoot: devWebRoot() },
    });
    Object.assign(server.settings, { publicUrl: server.url, appUrl: `${server.url}/app` });
    await use(server);
    await server.stop();
  },

  company: ({ server }, use) => createCompany(server).then(use),

  /** Every page that the test has opened. It fails if one of them logs an error or throws. */
  pages: async ({ server: _outlivesThePages }, use) => {
    const pages = { all: [], errors: [] };
    await use(pages);
    await Promise.all(pages.all.map((page) => page.context().close()));
    expect(pages.errors, 'the browser’s console').toEqual([]);
  },

  /** `open(person, path, {viewport, language, colorScheme, panel})`; `null` is nobody. */
  open: ({ browser, server, pages }, use) =>
    use((as, path, options) =>
      openApp(browser, server, {
        as,
        path,
        ...options,
        watch(page) {
          pages.all.push(page);
          page.on('pageerror', (error) => pages.errors.push(error.stack ?? error.message));
          page.on('console', (message) => {
            if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
              pages.errors.push(message.text());
          });
        },
      }),
    ),

  /** Moves the server and every browser on, `step` ms at a time. A timer fires once in each step. */
  advance: ({ server, pages }, use) =>
    use(async (ms, step = ms) => {
      for (let left = ms; left > 0; left -= step) {
        const jump = Math.min(step, left);
        server.clock.set(server.clock.now() + jump);
        const open = pages.all.filter((page) => !page.isClosed());
        await Promise.all(open.map((page) => page.clock.fastForward(jump)));
        await server.runJobs();
      }
    }),
});

/** What axe finds against WCAG 2.1 AA, or against some of its rules. */
export async function violationsOn(page, rules) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  const runOnly = rules ?? ['wcag2a', 'wcag2aa', 'wcag21aa'];
  return page.evaluate(async (runOnly) => {
    const { violations } = await globalThis.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)]);
  }, runOnly);
}

export async function expectAccessible(page) {
  expect(await violationsOn(page)).toEqual([]);
}
