import { once } from 'node:events';
import { createLog, createSmtpMailer } from '@ronde/server';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../support/chat-socket';
import { PASSWORD, tokenIn, uniqueEmail } from '../support/company';
import { createCrew } from '../support/night';
import { say, teamChannelOf } from '../support/tickets';
import { serverForTest } from '../support/vitest-server';

const PRIVATE = 'migraine';

async function logging(level, services) {
  const lines = [];
  const log = createLog(level, { write: (line) => lines.push(JSON.parse(line)) });
  const server = await serverForTest({ log, ...services });
  const logged = (msg) => lines.filter((line) => line.msg === msg);
  const leaked = (...secrets) => secrets.filter((secret) => JSON.stringify(lines).includes(secret));
  return { server, logged, leaked, ...(await createCrew(server)) };
}

test('at its fullest, the log holds no token, password, link secret or message text', async () => {
  const { server, admin, ana, ben, logged, leaked } = await logging('trace');
  const { inviteUrl } = await admin.api.invite({
    body: { email: uniqueEmail(), displayName: 'New', role: 'employee' },
  });
  const login = (password) => server.api.login({ body: { email: ana.email, password } });
  const { token } = await login(PASSWORD);
  await expect(login('nearly my password')).rejects.toMatchObject({ status: 401 });
  await fetch(inviteUrl.replace(server.settings.publicUrl, server.url));
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${PASSWORD}}`,
  });
  await admin.api.listRooms({ query: { search: PRIVATE } });
  await say(ana, await teamChannelOf(ana), `I have a ${PRIVATE}`);
  const socket = await connect(ben, server);
  socket.send(PRIVATE.repeat(1000));
  await socket.closed;
  await server.runJobs();

  expect(logged('request')).toContainEqual(
    expect.objectContaining({
      level: 'debug',
      method: 'POST',
      path: '/channels/:id/messages',
      status: 200,
      userId: ana.id,
    }),
  );
  const tokens = [token, admin.token, ana.token, ben.token, tokenIn(inviteUrl)];
  expect(leaked(...tokens, PASSWORD, 'nearly my password', PRIVATE)).toEqual([]);
});

test('at the usual level, a request gets a line only if it is refused or slow', async () => {
  const { ana, logged } = await logging('info');
  await expect(ana.api.getDashboard()).rejects.toMatchObject({ status: 403 });
  await ana.api.getMe();
  expect(logged('request').filter(({ status, ms }) => status !== 200 || ms < 1000)).toMatchObject([
    { level: 'info', path: '/dashboard', status: 403, problem: 'forbidden', ip: '127.0.0.1' },
  ]);
});

test('a database error is logged with its cause, and without the row or value that it quotes', async () => {
  const { server, ana, logged, leaked } = await logging('error');
  const { ctx } = server;
  const team = await teamChannelOf(ana);
  await ctx.write(({ db }) =>
    db.schema
      .alterTable('messages')
      .addColumn('unknown', 'text', (column) => column.notNull())
      .execute(),
  );
  await expect(say(ana, team, PRIVATE)).rejects.toMatchObject({ status: 500 });
  // PostgreSQL refuses this text as JSON, and SQLite's driver fails to read it back.
  await ctx
    .write(({ db }) => db.updateTable('jobs').set({ payload: PRIVATE }).returningAll().execute())
    .catch((err) => ctx.log.error({ err }, 'bad JSON'));
  await ctx.db
    .selectFrom('jobs')
    .select('id')
    .where('dueAt', '=', PRIVATE)
    .execute()
    .catch((err) => ctx.log.error({ err }, 'a bad number'));

  expect(logged('a request failed')).toMatchObject([
    {
      path: '/channels/:id/messages',
      err: { message: expect.stringMatching(/not.null/i), stack: expect.any(Array) },
    },
  ]);
  expect(logged('bad JSON')).toHaveLength(1);
  expect(leaked(PRIVATE)).toEqual([]);
});

test('a mail server’s refusal is logged without what it quotes, and an unknown mailbox is final', async () => {
  const refusal = (responseCode, text) => Object.assign(new Error(text), { responseCode });
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('typo') ? refusal(550, '5.1.1 No such user') : null),
    onData: (mail, _, done) =>
      mail.resume().on('end', () => done(refusal(554, `Spam word: ${PRIVATE}`))),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtp.close());
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${listener.address().port}`,
    'ronde@example.com',
  );
  const { server, admin, logged, leaked } = await logging('warn', { mailer });
  const invite = (email) =>
    admin.api.invite({ body: { email, displayName: PRIVATE, role: 'employee' } });
  const [spam, typo] = [await invite(uniqueEmail()), await invite('typo@example.com')];
  await server.runJobs();

  const about = ({ user }, msg) => logged(msg).find(({ recipientId }) => recipientId === user.id);
  expect(about(spam, 'a job failed, and will be retried').err.message).toContain('554');
  expect(about(typo, 'gave a job up').err.message).toContain('No such user');
  expect(leaked(PRIVATE, tokenIn(spam.inviteUrl))).toEqual([]);
});
