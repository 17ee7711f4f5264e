import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { connect } from '../support/chat-socket';
import { createCompany, PASSWORD } from '../support/company';
import { markAsNewer, onPostgres } from '../support/database';
import {
  eventually,
  failedStart,
  folderForTest,
  installation,
  settingsFor,
  startProduction,
} from '../support/production';
import { proxyTo } from '../support/proxy';
import { alertNow } from '../support/safety';
import { serverForTest } from '../support/vitest-server';

async function expectRefusal(settings, reason) {
  const ending = await failedStart(settings);
  expect(ending).toMatchObject({ status: 1, stderr: expect.stringMatching(reason) });
  return ending;
}

describe('a start is refused, naming the setting, for', () => {
  test.skipIf(onPostgres)('a port in use', async () => {
    const { port } = new URL((await serverForTest()).url);
    await expectRefusal({ DATA_DIR: await folderForTest(), PORT: port }, /^PORT: .*already in use/);
  });

  test.skipIf(onPostgres)('a DATA_DIR that can’t be written', async () => {
    const file = join(await folderForTest(), 'a-file');
    await writeFile(file, '');
    await expectRefusal({ DATA_DIR: join(file, 'data') }, /^DATA_DIR: Could not open/);
  });

  test.runIf(onPostgres)('a database out of reach, whose password stays unsaid', async () => {
    const proxy = await proxyTo(process.env.TEST_DATABASE_URL);
    proxy.goDown();
    const { href } = Object.assign(new URL(proxy.url), { password: 'not-for-the-log' });
    const { stdout, stderr } = await expectRefusal(
      { DATABASE_URL: href },
      /^DATABASE_URL: Could not open/,
    );
    expect(stdout + stderr).not.toContain('not-for-the-log');
  });

  test('a database from a newer release', async () => {
    const server = await serverForTest();
    await markAsNewer(server);
    await expectRefusal(settingsFor(server.database), /^DATA.*newer release/);
  });
});

/** An SOS of which the server has the headers, and not yet the body. */
async function beginSos(server, { token }) {
  const call = request(`${server.url}/alerts`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  const outcome = once(call, 'response').then(
    ([answer]) => answer.resume().statusCode,
    ({ code }) => code,
  );
  await once(call, 'continue');
  return { outcome, finish: () => call.end(JSON.stringify(alertNow(server))) };
}

test('signalled through npm start, it ends polls and sockets, and finishes what it had begun', async () => {
  const { settings, ana, ben, supervisor } = await installation();
  const server = await startProduction(settings, ['npm', 'start', '--no-update-notifier']);
  const poll = server.as(supervisor).api.listEvents({ query: { wait: 25 } });
  const socket = await connect(ben, server);
  const [slow, stuck] = [await beginSos(server, ana), await beginSos(server, ben)];

  const askedAt = performance.now();
  const ended = server.signal('SIGTERM');
  await eventually(() => expect(server.output.stdout).toContain('"stopping"'));
  void server.signal('SIGINT');
  slow.finish();

  expect((await poll).items).toEqual([]);
  expect(await socket.closed).not.toBe(1006);
  expect([await slow.outcome, await stuck.outcome]).toEqual([200, 'ECONNRESET']);
  expect(await ended).toMatchObject({ status: 0, stdout: expect.stringContaining('"stopped"') });
  expect(performance.now() - askedAt).toBeLessThan(7000);
});

test('the production server stores a password as Argon2id, with 19 MiB and two passes', async () => {
  const server = await serverForTest({ now: Date.now() });
  const { admin } = await createCompany(server);
  const production = await startProduction(settingsFor(server.database));
  const body = { currentPassword: PASSWORD, newPassword: 'a fresh bucket' };
  await production.as(admin).api.changePassword({ body });
  expect(await server.ctx.db.selectFrom('users').select('passwordHash').execute()).toEqual([
    { passwordHash: expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/) },
  ]);
});
