import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { test as base, expect } from '@playwright/test';
import { PASSWORD, tokenIn } from '../support/company';
import { fill, heading, press, signIn } from '../support/gestures';

const built = (program) => resolve(import.meta.dirname, `../../production/dist/${program}.js`);

const test = base.extend({
  /** What `npm run build` made, run as `npm run admin` and `npm start` run it. */
  production: async ({ browserName: _ }, use) => {
    const env = { DATA_DIR: test.info().outputPath(), HOST: '127.0.0.1', PORT: '0' };
    const organisation = [
      '--name',
      'Boreal',
      '--timezone',
      'America/Toronto',
      '--email',
      'ada@example.com',
    ];
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [built('admin'), 'create-org', ...organisation],
      { env },
    );

    const server = spawn(process.execPath, [built('serve')], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    let log = '';
    server.stdout.on('data', (chunk) => (log += chunk));
    const address = () => /http:\/\/127\.0\.0\.1:\d+/.exec(log)?.[0];
    try {
      await expect.poll(address).toBeDefined();
      await use({ url: address(), inviteToken: tokenIn(stdout) });
    } finally {
      server.kill();
      await exited;
    }
  },
});

test('the production web build loads compressed, within its security policy, and signs in', async ({
  production,
  page,
}) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on(
    'console',
    (message) => ['error', 'warning'].includes(message.type()) && errors.push(message.text()),
  );
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      console.error(event.violatedDirective, event.blockedURI),
    ),
  );

  const script = page.waitForResponse(/index-\w+\.js$/);
  await page.goto(production.url);
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect((await script).headers()['content-encoding']).toBe('br');
  expect(await (await script).text()).not.toMatch(/standIns|Demo accounts/);

  await page.goto(`${production.url}/app/invite?token=${production.inviteToken}`);
  await fill(page, 'New password', PASSWORD);
  await press(page, 'Save and sign in');
  await page.getByRole('link', { name: 'Settings' }).click();
  expect(errors).toEqual([]);
  await press(page, 'Sign out');
  await signIn(page, 'ada@example.com');
  await expect(heading(page, 'Set-up checklist')).toBeVisible();
  // A read that is under way at sign-out may be refused, and Chromium itself logs that.
  expect(errors.filter((text) => !text.includes('status of 401'))).toEqual([]);
});
