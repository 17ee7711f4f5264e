import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MINUTE } from '@ronde/rules';
import { backUpSqlite, restoreSqlite } from '@ronde/server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { PASSWORD, tokenIn } from '../support/company';
import { markAsNewer, onPostgres } from '../support/database';
import { createCrew, MONDAY, shiftOf } from '../support/night';
import { phoneOf } from '../support/phone';
import { eventually, folderForTest, runAdmin, settingsFor } from '../support/production';
import { alertNow, alertsSeenBy } from '../support/safety';
import { readSummaries, wipeSummaries } from '../support/summaries';
import { say, teamChannelOf } from '../support/tickets';
import { serverForTest } from '../support/vitest-server';

/** A running server, and `admin` to run a command beside it that must succeed. */
async function operating(options) {
  const server = await serverForTest(options);
  const settings = settingsFor(server.database);
  async function admin(...args) {
    const { status, stdout, stderr } = await runAdmin(settings, ...args);
    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    return stdout;
  }
  return { server, settings, admin };
}

/** Answers with the way to restore that backup and start the server, once it is shut down. */
async function backUp(server) {
  const live = server.database.address.sqliteFile;
  const file = join(await folderForTest(), 'backup');
  await backUpSqlite(live, file);
  return async () => {
    await rm(dirname(live), { recursive: true });
    await restoreSqlite(file, live);
    await server.boot();
  };
}

test('create-org lets the first admin in, and password-link lets them back in', async () => {
  const { server, settings, admin } = await operating({ now: Date.now() });
  const created = await admin(
    'create-org',
    '--name=Boréal',
    '--timezone=America/Toronto',
    '--email=ada@example.com',
  );
  await server.api.acceptInvite({ body: { token: tokenIn(created), password: 'soon forgotten' } });

  const body = {
    token: tokenIn(await admin('password-link', '--email=ADA@example.com')),
    password: PASSWORD,
  };
  expect(await server.api.resetPassword({ body })).toMatchObject({
    user: { role: 'admin' },
    organisation: { name: 'Boréal' },
  });
  await expect(server.api.resetPassword({ body })).rejects.toMatchObject({ code: 'link_expired' });
  expect(await runAdmin(settings, 'password-link', '--email=nobody@example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^--email: No active account/),
  });
});

test('rebuild-figures brings back summaries that were lost', async () => {
  const { server, admin } = await operating({ now: Date.now() });
  const { ana, rooms, assign } = await createCrew(server);
  const shift = shiftOf(server, ana);
  await assign(ana);
  await shift.start('22:00');
  await shift.sendScans(shift.arrive(rooms[0], '22:05'), shift.done(rooms[0], '22:25'));
  await shift.end('23:00');
  const summaries = await readSummaries(server.ctx);

  await wipeSummaries(server.ctx);
  expect(await readSummaries(server.ctx)).not.toEqual(summaries);
  await admin('rebuild-figures');
  expect(await readSummaries(server.ctx)).toEqual(summaries);
});

describe.skipIf(onPostgres)('on SQLite', () => {
  test('phones, their event cursors and their chat carry on after a restore', async () => {
    const { server, settings, admin } = await operating();
    const { supervisor, ana, ben, rooms } = await createCrew(server);
    const team = await teamChannelOf(ana);
    const [cleaner, desk] = [await phoneOf(server, ana), await phoneOf(server, supervisor)];
    onTestFinished(() => [cleaner, desk].forEach((phone) => phone.kill()));
    const heard = [];
    desk.account.events.subscribe(({ alertId }) => heard.push(alertId));
    desk.account.chat.connect();
    desk.account.chat.watch(team.id);
    const thread = () => desk.account.chat.state.getState().threads[team.id].messages;
    const shows = (...bodies) =>
      eventually(() => expect(thread().map(({ body }) => body)).toEqual(bodies));
    const sos = async () => (await ben.api.raiseAlert({ body: alertNow(server) })).id;

    await cleaner.night.startShift();
    await cleaner.tap(rooms[0]);
    await say(ben, team, 'kept');
    const file = join(await folderForTest(), 'backup.sqlite');
    await admin('backup', file);
    expect((await stat(file)).mode & 0o777).toBe(0o600);

    await cleaner.advance(MINUTE);
    await cleaner.tap(rooms[1]);
    await say(ben, team, 'lost');
    const alerts = [await sos(), await sos()];
    await shows('kept', 'lost');
    await eventually(() => expect(heard).toEqual(alerts));

    await server.shutDown();
    await cleaner.tap(rooms[2]);
    await rm(settings.DATA_DIR, { recursive: true });
    await admin('restore', file);
    server.clock.set(server.clock.now() + 5 * MINUTE);
    await server.boot();

    await say(ben, team, 'new');
    alerts.push(await sos());
    await Promise.all([cleaner.settle(), desk.settle()]);
    await shows('kept', 'new');
    await eventually(() => expect(heard).toEqual(alerts));
    const { items } = await ana.api.listScans({ query: { from: MONDAY, to: MONDAY } });
    const roomsIn = (scans) => scans.map(({ roomId }) => roomId);
    expect(roomsIn(items)).toEqual(rooms.slice(0, 3).map(({ id }) => id));
    expect(roomsIn(cleaner.night.activeShift.scans)).toEqual(roomsIn(items));
  });

  test('a phone gives back a shift begun after the backup, stays on it, and is watched again', async () => {
    const server = await serverForTest();
    const { supervisor, ana, rooms } = await createCrew(server);
    const phone = await phoneOf(server, ana);
    onTestFinished(() => phone.kill());
    const scans = async () =>
      (await ana.api.listScans({ query: { from: MONDAY, to: MONDAY } })).items.map(
        ({ syncedAt, ...scan }) => scan,
      );
    const restore = await backUp(server);

    phone.clock.setError(-10 * MINUTE);
    await phone.night.startShift();
    await phone.advance(MINUTE);
    await phone.tap(rooms[0]);
    phone.night.skip(rooms[1].id, 'locked');
    await phone.advance(MINUTE);
    const [acknowledged] = await scans();
    const shiftIds = new Set();
    phone.account.night.state.subscribe(({ activeShift }) => shiftIds.add(activeShift?.id));

    await server.shutDown();
    await phone.tap(rooms[2]);
    await restore();
    await phone.advance(2 * MINUTE);

    expect([...shiftIds]).toEqual([acknowledged.shiftId]);
    expect(phone.outbox).toMatchObject({ pending: [], sent: [], refused: [] });
    expect(acknowledged.flags).toEqual(['clock_skew']);
    expect(await scans()).toMatchObject([acknowledged, { roomId: rooms[2].id }]);
    expect((await ana.api.getSnapshot({ query: {} })).work.skips).toMatchObject([
      { reason: 'locked' },
    ]);

    phone.kill();
    await server.advance(21 * MINUTE);
    expect(await alertsSeenBy(supervisor)).toMatchObject([
      { kind: 'no_contact', userId: ana.id, lastRoomId: rooms[2].id },
    ]);
  });

  test('a phone whose session was lost too gives back its shift and its SOS at the next sign-in', async () => {
    const server = await serverForTest();
    const { supervisor, ana } = await createCrew(server);
    const restore = await backUp(server);
    const phone = await phoneOf(server, ana);
    onTestFinished(() => phone.kill());
    await phone.night.startShift();
    phone.account.safety.raiseSos();
    await phone.settle();
    const shiftId = phone.night.activeShift.id;

    await server.shutDown();
    await restore();
    await phone.advance(MINUTE);
    expect(phone.account.state.getState().expired).toBe(true);
    await phone.signIn(ana);
    expect(await supervisor.api.getDashboard()).toMatchObject({
      staff: [{ shiftId }],
      alerts: [{ kind: 'sos', userId: ana.id }],
    });
  });

  test('neither command overwrites, and restore takes only a sound file of this release or an earlier one', async () => {
    const server = await serverForTest();
    const live = server.database.address.sqliteFile;
    const [folder, dataDir] = [await folderForTest(), await folderForTest()];
    const [good, bad] = [join(folder, 'good'), join(folder, 'bad')];
    await createCrew(server);
    await backUpSqlite(live, good);
    await expect(backUpSqlite(live, good)).rejects.toThrow('exists already');
    await expect(restoreSqlite(good, live)).rejects.toThrow('Restore into an empty DATA_DIR');

    const restoring = () => restoreSqlite(bad, join(dataDir, 'ronde.sqlite'));
    await expect(restoring()).rejects.toThrow('does not exist');
    const bytes = await readFile(good);
    for (const [content, reason] of [
      ['', 'not a Ronde database'],
      ['Building,Floor,Room\n'.repeat(100), 'not a database'],
      [bytes.subarray(0, bytes.length / 2), /malformed|damaged/],
      [Buffer.from(bytes).fill(7, 20 * 4096, 21 * 4096), /malformed|damaged/],
    ]) {
      await writeFile(bad, content);
      await expect(restoring()).rejects.toThrow(reason);
    }
    await markAsNewer(server);
    await rm(bad);
    await backUpSqlite(live, bad);
    await expect(restoring()).rejects.toThrow('newer release');
    expect(await readdir(dataDir)).toEqual([]);
  });
});

test.runIf(onPostgres)('on PostgreSQL, backup points to its own tools', async () => {
  const file = join(await folderForTest(), 'backup');
  expect(
    await runAdmin({ DATABASE_URL: process.env.TEST_DATABASE_URL }, 'backup', file),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('pg_dump'),
  });
});
