// The production build, while what it stands on fails and comes back.
import { execFileSync, spawnSync } from 'node:child_process';
import { openInbox } from '@ronde/dev/server/inbox';
import { expect, onTestFinished, test } from 'vitest';
import { onPostgres } from '../support/database';
import { MONDAY, shiftOf } from '../support/night';
import { eventually, installation, startProduction } from '../support/production';
import { proxyTo } from '../support/proxy';
import { alertNow, alertsToldTo } from '../support/safety';

const UNAVAILABLE = { status: 503, code: 'unavailable' };
const hasPrlimit = spawnSync('prlimit', ['--version']).status === 0;

const expectUnhealthy = (server, cause) =>
  expect(server.api.getHealth()).rejects.toMatchObject({ ...UNAVAILABLE, details: { cause } });

/** An upload and an SOS are refused during the outage, and each is stored once after it. */
async function expectToRideOut(server, site, { begin, during, end }) {
  const [ana, supervisor] = [site.ana, site.supervisor].map(server.as);
  const shift = shiftOf(server, ana);
  const scans = site.rooms.map((room, index) => shift.arrive(room, `22:1${index}`));
  const sos = { body: alertNow(server) };
  await shift.start('22:00');
  await shift.sendScans(scans[0]);

  begin();
  await expect(shift.sendScans(...scans)).rejects.toMatchObject(UNAVAILABLE);
  await expect(ana.api.raiseAlert(sos)).rejects.toMatchObject(UNAVAILABLE);
  await during();

  end();
  expect(await shift.sendScans(...scans)).toEqual(['replayed', 'stored', 'stored', 'stored']);
  await ana.api.raiseAlert(sos);
  expect(await alertsToldTo(supervisor)).toEqual([sos.body.id]);
  const { items } = await ana.api.listScans({ query: { from: MONDAY, to: MONDAY } });
  expect(items.map(({ id }) => id)).toEqual(scans.map(({ id }) => id));
  expect(server.output.stderr).toBe('');
}

test.runIf(!onPostgres && hasPrlimit)(
  'a disk that takes no more refuses writes, serves reads, and needs no restart',
  async () => {
    const site = await installation();
    const server = await startProduction(site.settings);
    // A limit on file size fails the process's writes as a full disk does, and needs no root.
    const limitFiles = (size) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);
    await expectToRideOut(server, site, {
      begin: () => limitFiles(0),
      async during() {
        await expectUnhealthy(server, 'storage');
        expect((await server.as(site.ana).api.listRooms({ query: {} })).items).toHaveLength(4);
      },
      end: () => limitFiles('unlimited'),
    });
  },
);

async function behindProxy() {
  const site = await installation();
  const proxy = await proxyTo(site.settings.DATABASE_URL);
  return { site, proxy, server: await startProduction({ DATABASE_URL: proxy.url }) };
}

test.runIf(onPostgres)(
  'while PostgreSQL restarts nothing succeeds, and afterwards all does',
  async () => {
    const { site, proxy, server } = await behindProxy();
    await expectToRideOut(server, site, {
      begin: proxy.goDown,
      during: () => expectUnhealthy(server, 'database'),
      end: proxy.comeBack,
    });
    expect(await server.api.getHealth()).toEqual({ status: 'ok' });
  },
);

test.runIf(onPostgres)(
  'a PostgreSQL that falls silent shows at once, and jobs run again after it',
  async () => {
    const { site, proxy, server } = await behindProxy();
    proxy.goSilent();
    const askedAt = performance.now();
    await expectUnhealthy(server, 'database');
    expect(performance.now() - askedAt).toBeLessThan(5000);

    // By now the job runner is waiting on a connection that will never answer.
    proxy.comeBack();
    const admin = server.as(site.admin);
    await eventually(
      () => expect(proxy.links().filter(({ silent }) => silent)).toEqual([]),
      30_000,
    );
    await admin.api.invite({
      body: { email: 'new@example.com', displayName: 'New', role: 'employee' },
    });
    await eventually(() => expect(server.output.stdout).toMatch(/"job":"mail:.*not_set_up/));
    expect(await server.api.getHealth()).toEqual({ status: 'ok' });
  },
);

/** An SOS has been raised, and its mail is stuck on a server that says nothing. */
async function sosWithMailHanging() {
  const site = await installation();
  const inbox = await openInbox(Date);
  onTestFinished(() => inbox.close());
  const smtp = await proxyTo(inbox.smtpUrl);
  smtp.goSilent();
  const settings = { ...site.settings, SMTP_URL: smtp.url };
  const server = await startProduction(settings);
  const alert = await server.as(site.ana).api.raiseAlert({ body: alertNow(server) });
  await eventually(() => expect(smtp.links()).toHaveLength(1));
  smtp.comeBack();
  const isMailed = () => expect(inbox.messages).toMatchObject([{ to: site.supervisor.email }]);
  return { server, settings, alert, isMailed, supervisor: server.as(site.supervisor) };
}

// It takes 20 s of real waiting, which the second database would only repeat.
test.skipIf(onPostgres)(
  'a mail server that hangs delays only the mail, which then goes',
  async () => {
    const { alert, supervisor, isMailed } = await sosWithMailHanging();
    expect(await alertsToldTo(supervisor)).toEqual([alert.id]);
    const shownState = async () =>
      (await supervisor.api.listAlertRecipients({ params: alert })).items[0].channels.mail.state;
    expect(await shownState()).toBe('sending');
    await eventually(isMailed, 40_000);
    await eventually(async () => expect(await shownState()).toBe('sent'));
  },
);

test('stopping waits only a moment for a hanging mail, and the next server sends it at once', async () => {
  const { server, settings, isMailed } = await sosWithMailHanging();
  const askedAt = performance.now();
  expect(await server.signal('SIGTERM')).toMatchObject({ status: 0, stderr: '' });
  expect(performance.now() - askedAt).toBeLessThan(5000);
  await startProduction(settings);
  await eventually(isMailed, 5000);
});
