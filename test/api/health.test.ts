import { MINUTE, SECOND } from '@ronde/rules';
import { expect, test } from 'vitest';
import { uniqueEmail } from '../support/company';
import { createCrew } from '../support/night';
import { alertNow } from '../support/safety';
import { serverForTest } from '../support/vitest-server';

const healthOf = ({ api }) =>
  api.getHealth().catch(({ status, details }) => ({ status, ...details }));

test('a safety delivery that is a minute late fails the check, and a late invitation does not', async () => {
  const server = await serverForTest();
  const { admin, ana } = await createCrew(server);
  server.mailer.mode = 'failing';
  await admin.api.invite({ body: { email: uniqueEmail(), displayName: 'New', role: 'employee' } });
  for (let retry = 0; retry < 6; retry++) await server.advance(5 * MINUTE);
  await ana.api.raiseAlert({ body: alertNow(server) });
  await server.advance(MINUTE);
  expect(await healthOf(server)).toEqual({ status: 'ok' });

  await server.advance(SECOND);
  expect(await healthOf(server)).toEqual({ status: 503, cause: 'safety_delivery', kind: 'mail' });
  server.mailer.mend();
  await server.advance(30 * SECOND);
  expect(await healthOf(server)).toEqual({ status: 'ok' });
});

test('a job that is a minute overdue fails the check until it has run', async () => {
  const server = await serverForTest();
  await server.runJobs();
  const leasedUntil = server.clock.now() + 3 * MINUTE;
  await server.ctx.write(({ db }) =>
    db.updateTable('jobs').set({ leasedUntil }).where('kind', '=', 'safety-patrol').execute(),
  );
  await server.advance(2 * MINUTE);
  expect(await healthOf(server)).toEqual({ status: 503, cause: 'job', kind: 'safety-patrol' });
  await server.travelTo(leasedUntil);
  expect(await healthOf(server)).toEqual({ status: 'ok' });
});

test('so does a job that runs on time, and fails each time', async () => {
  const server = await serverForTest();
  const rename = (from, to) =>
    server.ctx.write(({ db }) => db.schema.alterTable(from).renameTo(to).execute());
  await rename('watches', 'mislaid');
  for (let retry = 0; retry < 4; retry++) await server.advance(30 * SECOND);
  expect(await healthOf(server)).toEqual({ status: 503, cause: 'job', kind: 'safety-patrol' });
  await rename('mislaid', 'watches');
  await server.advance(5 * MINUTE);
  expect(await healthOf(server)).toEqual({ status: 'ok' });
});
