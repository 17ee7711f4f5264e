// What each release left on a server's disk and on a phone, opened by this one.
import { DAY } from '@ronde/rules';
import { createLog, openDatabase } from '@ronde/server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestSecrets, createTestStorage } from '../stand-ins/storage';
import { countRows, readAnswers } from '../stored/contents';
import { load, storedReleases } from '../stored/files';
import { PASSWORD } from '../support/company';
import { createTestDatabase } from '../support/database';
import { createPhone } from '../support/phone';
import { serverForTest } from '../support/vitest-server';

async function installed(release) {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return { database, ...(await load(release, database.address)) };
}

async function storedActions({ db }) {
  const tables = ['shiftEvents', 'scans', 'skips', 'ticketMoves', 'ticketReports'];
  const rows = await Promise.all(tables.map((name) => db.selectFrom(name).select('id').execute()));
  return rows.flat().map(({ id }) => id);
}

describe.each(storedReleases())('from release %s', (release) => {
  test('the database keeps every row, answer, session and password', async () => {
    const { database, now, rows, admin, answers } = await installed(release);
    const db = await openDatabase(database.address, createLog('error'));
    expect(await countRows(db.reader).finally(db.close)).toMatchObject(rows);

    const server = await serverForTest({ database, now });
    expect(await readAnswers(server, admin.token, Object.keys(answers))).toMatchObject(answers);
    const { user } = await server.api.login({ body: { email: admin.email, password: PASSWORD } });
    expect(user.role).toBe('admin');
  });

  test('the jobs that were waiting still run', async () => {
    const { database, now } = await installed(release);
    const server = await serverForTest({ database, now });
    await server.advance(DAY);
    const jobs = await server.ctx.db.selectFrom('jobs').selectAll().execute();
    expect(jobs.filter(({ failures }) => failures > 0)).toEqual([]);
    expect(await server.api.getHealth()).toEqual({ status: 'ok' });
  });

  test('a phone stays signed in, and sends its whole outbox and its SOS', async () => {
    const { database, now, phone: held } = await installed(release);
    const server = await serverForTest({ database, now });
    const [storage, secrets] = [createTestStorage(), createTestSecrets()];
    for (const [key, value] of held.storage)
      storage.set(key, value.replaceAll(held.serverUrl, server.url));
    for (const [key, value] of held.secrets) await secrets.set(key, value);
    const arrived = async () =>
      (await storedActions(server.ctx)).filter((id) => held.pending.includes(id));
    expect(await arrived()).toEqual([]);

    const phone = await createPhone(server, { storage, secrets });
    onTestFinished(() => phone.kill());
    await phone.settle();
    expect(phone.outbox).toMatchObject({ pending: [], refused: [] });
    expect(held.pending.length).toBeGreaterThan(5);
    expect(await arrived()).toHaveLength(held.pending.length);
    expect(await phone.account.api.getAlert({ params: { id: held.alertId } })).toMatchObject({
      type: 'sos',
      state: 'open',
    });
  });
});
