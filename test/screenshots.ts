// Pictures of the demo company's screens: npm run screenshots -- [options] WHO:PATH…
//
// WHO is a first name from dev/server/demo-people.ts, "newcomer" for the empty company's admin, or
// "nobody". Each ">Some text" after the path taps that text first: "helene:/employees>Invite".
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { seedDemo } from '@ronde/dev/server/demo/index.ts';
import { startDevServer } from '@ronde/dev/server/dev-server.ts';
import { DESK, devWebRoot, openApp, PHONE } from './support/browser';
import { launchOptions } from './support/chromium';

const { values: options, positionals: wanted } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string', default: '.cache/screenshots' },
    // Several of each, parted by commas. A size is phone, desk or WIDTHxHEIGHT.
    size: { type: 'string', default: 'phone,desk' },
    theme: { type: 'string', default: 'light' },
    language: { type: 'string', default: 'en' },
    scale: { type: 'string', default: '1' },
    panel: { type: 'string', default: 'hidden' },
  },
});

const SETTLE_MS = 600;

function viewportOf(size) {
  const [width, height] = size.split('x').map(Number);
  return { phone: PHONE, desk: DESK }[size] ?? { width, height };
}

async function settle(page) {
  await page.getByRole('main').first().waitFor();
  await page
    .getByLabel(/^(Loading|Chargement)$/)
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_MS);
}

function reportErrors(page) {
  page.setDefaultTimeout(15_000);
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
}

async function shoot(request, size, language) {
  const [, who, rest] = /^(\w+):(.*)$/.exec(request);
  if (!(who in actors)) throw new Error(`The demo has no "${who}".`);
  const [path, ...taps] = rest.split('>');
  const page = await openApp(browser, server, {
    as: actors[who],
    path,
    language,
    viewport: viewportOf(size),
    panel: options.panel,
    context: { deviceScaleFactor: Number(options.scale) },
    watch: reportErrors,
  });
  // A browser blocks sound until the first click, and the app would say so.
  await page.mouse.click(0, 0);
  for (const text of taps) {
    await settle(page);
    const front = page.locator('[role=main]:visible, [role=dialog]').last();
    await front.getByText(text).or(front.getByLabel(text)).first().click();
  }
  for (const colorScheme of options.theme.split(',')) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    const words = `${request} ${size} ${colorScheme} ${language}`.toLowerCase().match(/\w+/g);
    const file = resolve(options.out, `${words.join('-')}.png`);
    await page.screenshot({ path: file });
    console.log(file);
  }
  await page.context().close();
}

const server = await startDevServer({ webRoot: devWebRoot() });
const [demo, browser] = await Promise.all([seedDemo(server), chromium.launch(launchOptions)]);
const actors = { ...demo.people, newcomer: demo.newcomer, nobody: null };
try {
  for (const request of wanted)
    for (const size of options.size.split(','))
      for (const language of options.language.split(',')) await shoot(request, size, language);
} finally {
  await browser.close();
  await server.stop();
}
