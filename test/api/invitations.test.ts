import { openInbox } from '@ronde/dev/server/inbox';
import { DAY, MINUTE } from '@ronde/rules';
import { createSmtpMailer } from '@ronde/server';
import { expect, onTestFinished, test } from 'vitest';
import { createCompany, PASSWORD, tokenIn, uniqueEmail } from '../support/company';
import { serverForTest } from '../support/vitest-server';

async function setUp(services) {
  const server = await serverForTest(services);
  const { admin } = await createCompany(server);
  return {
    server,
    admin,
    invite: (fields) =>
      admin.api.invite({
        body: { email: uniqueEmail(), displayName: 'Émile', role: 'employee', ...fields },
      }),
    accept: (link) =>
      server.api.acceptInvite({ body: { token: tokenIn(link), password: PASSWORD } }),
    async invitationOf(user) {
      await server.runJobs();
      const { items } = await admin.api.listUsers({ query: {} });
      return items.find(({ id }) => id === user.id).invitation;
    },
  };
}

test('an invitation crosses real SMTP with its accents and its link whole', async () => {
  const inbox = await openInbox(Date);
  onTestFinished(() => inbox.close());
  const { invite, accept, invitationOf } = await setUp({
    mailer: createSmtpMailer(inbox.smtpUrl, 'ronde@example.com'),
  });

  const { user, inviteUrl } = await invite({ language: 'fr' });
  expect(await invitationOf(user)).toEqual({ by: 'mail', state: 'sent' });
  const mail = inbox.messages.find(({ to }) => to === user.email);
  expect(mail.subject).toBe('Rejoignez Boreal Cleaning sur Ronde');
  expect(mail.text).toContain('Bonjour Émile');
  expect(mail.text).toContain(inviteUrl);

  await accept(mail.text);
  expect(await invitationOf(user)).toBeNull();
});

test('the admin sees a mail being retried, given up, and its link expiring', async () => {
  const { server, invite, invitationOf } = await setUp();
  server.mailer.mode = 'failing';
  const { user } = await invite();
  expect(await invitationOf(user)).toMatchObject({ state: 'retrying' });
  await server.advance(DAY + MINUTE);
  expect(await invitationOf(user)).toMatchObject({ state: 'failed' });
  await server.advance(6 * DAY);
  expect(await invitationOf(user)).toMatchObject({ state: 'expired' });
});

test('a server with no mailer says so, and the link still works', async () => {
  const { server, invite, accept, invitationOf } = await setUp({ mailer: null });
  const { user, inviteUrl } = await invite();
  expect(await invitationOf(user)).toMatchObject({ state: 'not_set_up' });
  await expect(accept(inviteUrl)).resolves.toMatchObject({ user: { joined: true } });
  expect(await server.api.requestPasswordReset({ body: { email: user.email } })).toEqual({
    canSend: false,
  });
});

test('resending or correcting the address voids the earlier link, and never replaces a password', async () => {
  const { admin, invite, accept } = await setUp();
  const first = await invite();
  const resend = () => admin.api.resendInvite({ params: first.user });
  const second = await resend();
  await expect(accept(first.inviteUrl)).rejects.toMatchObject({ code: 'link_expired' });

  const correct = (email) => admin.api.updateUser({ params: first.user, body: { email } });
  await expect(correct(admin.email)).rejects.toMatchObject({ code: 'email_in_use' });
  await correct(uniqueEmail());
  await expect(accept(second.inviteUrl)).rejects.toMatchObject({ code: 'link_expired' });

  await accept((await resend()).inviteUrl);
  await expect(resend()).rejects.toMatchObject({ code: 'already_joined' });
});
