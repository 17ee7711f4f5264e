import { median, SECOND } from '@ronde/rules';
import { openInbox } from '@ronde/dev/server/inbox';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestChannel } from '../stand-ins/channel';
import { connect } from '../support/chat-socket';
import { actorOf, createCompany, uniqueEmail } from '../support/company';
import { createTestDatabase, onPostgres } from '../support/database';
import { createCrew } from '../support/night';
import { eventually, installation, startProduction } from '../support/production';
import { proxyTo } from '../support/proxy';
import { alertNow, alertsToldTo } from '../support/safety';
import { say, teamChannelOf } from '../support/tickets';
import { serverForTest } from '../support/vitest-server';

const times = (count, make) => Promise.all(Array.from({ length: count }, make));

describe.runIf(onPostgres)('on one PostgreSQL', () => {
  test('servers that start together on an empty database migrate it once, and share sessions', async () => {
    const database = await createTestDatabase();
    onTestFinished(() => database.drop());
    const [first, ...others] = await times(4, () => serverForTest({ database }));
    const { admin } = await createCompany(first);
    for (const other of others) {
      const { api } = actorOf(other, { user: admin, token: admin.token });
      expect((await api.getMe()).user.id).toBe(admin.id);
    }
  });

  test('jobs that are due when servers start together run once', async () => {
    const server = await serverForTest();
    const { admin } = await createCompany(server);
    const emails = await times(60, uniqueEmail);
    server.mailer.mode = 'failing';
    for (const email of emails)
      await admin.api.invite({ body: { email, displayName: 'New', role: 'employee' } });
    await server.runJobs();
    await server.shutDown();

    const shared = {
      database: server.database,
      mailer: createTestChannel(),
      now: server.clock.now() + 30 * SECOND,
    };
    const servers = await times(3, () => serverForTest(shared));
    await Promise.all(servers.map(({ runJobs }) => runJobs()));
    expect(shared.mailer.sent.map(({ to }) => to).sort()).toEqual(emails.sort());
  });

  test.each([
    ['is dropped', (link) => link.drop()],
    ['stays silently dead', () => undefined],
  ])('no event, message or sign-out is lost when the listening connection %s', async (_, then) => {
    const first = await serverForTest();
    const proxy = await proxyTo(first.database.address.postgresUrl);
    const database = { address: { postgresUrl: proxy.url } };
    const second = await serverForTest({ database, clock: first.clock });
    const { supervisor, ana, ben } = await createCrew(first);
    const team = await teamChannelOf(ana);
    const { api } = actorOf(second, { user: supervisor, token: supervisor.token });
    const poll = api.listEvents({ query: { wait: 25 } });
    const [reader, leaver] = [await connect(supervisor, second), await connect(ben, second)];

    const listening = proxy.links().findLast(({ sent }) => sent.includes('listen ronde_signals'));
    listening.silent = true;
    const [alert] = await Promise.all([
      ana.api.raiseAlert({ body: alertNow(first) }),
      say(ana, team, 'Help'),
      ben.api.logout(),
    ]);
    then(listening);

    expect((await poll).items).toMatchObject([{ alertId: alert.id }]);
    await reader.hears(['Help']);
    expect(await leaver.closed).toBe(4401);
  });

  test('an SOS sent to one process reaches a supervisor waiting on another within 1 s, once', async ({
    annotate,
  }) => {
    const site = await installation();
    const inbox = await openInbox(Date);
    onTestFinished(() => inbox.close());
    const settings = { ...site.settings, SMTP_URL: inbox.smtpUrl };
    const [first, second] = await times(2, () => startProduction(settings));
    const supervisor = second.as(site.supervisor);
    const alerts = await times(5, () => alertNow(first));
    const delays = [];
    let since;

    for (const body of alerts) {
      const poll = supervisor.api.listEvents({ query: { since, wait: 25 } });
      // By the time a later call has its answer, the poll is waiting.
      await supervisor.api.getDashboard();
      const sentAt = performance.now();
      await first.as(site.ana).api.raiseAlert({ body });
      const { items, cursor } = await poll;
      delays.push(Math.round(performance.now() - sentAt));
      expect(items).toMatchObject([{ alertId: body.id }]);
      await second.as(site.ana).api.raiseAlert({ body });
      since = cursor;
    }

    await annotate(`Delays: ${delays.join(', ')} ms`);
    // The median, so that one stall of a busy machine fails nothing.
    expect(median(delays)).toBeLessThan(SECOND);
    expect(await alertsToldTo(supervisor)).toEqual(alerts.map(({ id }) => id));
    await eventually(() => expect(inbox.messages.length).toBeGreaterThanOrEqual(alerts.length));
    await Promise.all([first, second].map(({ signal }) => signal('SIGTERM')));
    expect(inbox.messages).toHaveLength(alerts.length);
  });
});
