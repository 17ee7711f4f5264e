import { DAY, MINUTE } from '@ronde/rules';
import { expect, test } from 'vitest';
import { createCompany, PASSWORD, tokenIn, uniqueEmail } from '../support/company';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

const invite = (admin, email = uniqueEmail()) =>
  admin.api.invite({ body: { email, displayName: 'Émile', role: 'employee' } });
const accept = (link) =>
  server.api.acceptInvite({ body: { token: tokenIn(link), password: PASSWORD } });
const login = (email, password = PASSWORD) => server.api.login({ body: { email, password } });

test('the mailed link works once, and then the password does, in any letter case', async () => {
  const { admin } = await createCompany(server);
  const { user } = await invite(admin);
  await server.runJobs();
  const [mail] = server.mailer.sentTo(user.email);

  await expect(accept(mail.text)).resolves.toMatchObject({ user: { joined: true } });
  await expect(accept(mail.text)).rejects.toMatchObject({ code: 'link_expired' });
  await expect(login(user.email.toUpperCase())).resolves.toMatchObject({
    user: { id: user.id, role: 'employee' },
    organisation: { name: 'Boreal Cleaning', inactivityMinutes: 15 },
  });
  await expect(login(user.email, 'something else')).rejects.toMatchObject({ status: 401 });
});

test('an invitation expires after a week', async () => {
  const { inviteUrl } = await invite((await createCompany(server)).admin);
  await server.advance(7 * DAY);
  await expect(accept(inviteUrl)).rejects.toMatchObject({ code: 'link_expired' });
});

test('a failed mail is sent again', async () => {
  const { admin } = await createCompany(server);
  server.mailer.mode = 'failing';
  const { user } = await invite(admin);
  await server.runJobs();
  server.mailer.mend();
  expect(server.mailer.sentTo(user.email)).toHaveLength(0);
  await server.advance(MINUTE);
  expect(server.mailer.sentTo(user.email)).toHaveLength(1);
});

test('an address names one account across organisations', async () => {
  const [first, second] = [await createCompany(server), await createCompany(server)];
  await expect(invite(second.admin, first.admin.email.toUpperCase())).rejects.toMatchObject({
    status: 409,
    field: 'email',
  });
});

test('signing out and deactivation take effect on the next request', async () => {
  const { admin, addPerson } = await createCompany(server);
  const [leaver, sleeper] = [await addPerson(), await addPerson()];
  await sleeper.api.logout();
  await expect(sleeper.api.getMe()).rejects.toMatchObject({ status: 401 });

  await admin.api.updateUser({ params: leaver, body: { active: false } });
  await expect(leaver.api.getMe()).rejects.toMatchObject({ status: 403 });
  await expect(login(leaver.email)).rejects.toThrow('Account not linked to an organisation.');
  await admin.api.updateUser({ params: leaver, body: { active: true } });
  await expect(leaver.api.getMe()).rejects.toMatchObject({ status: 401 });
});

test('a session is renewed on contact, and expires without it', async () => {
  const { admin, addPerson } = await createCompany(server);
  const away = await addPerson();
  await server.advance(20 * DAY);
  await admin.api.getMe();
  await server.advance(20 * DAY);
  await expect(admin.api.getMe()).resolves.toMatchObject({ user: { id: admin.id } });
  await expect(away.api.getMe()).rejects.toMatchObject({ status: 401 });
});

test('two admins who step down at once leave one', async () => {
  const { admin, addPerson } = await createCompany(server);
  const admins = [admin, await addPerson('admin')];
  const results = await Promise.allSettled(
    admins.map((each) => each.api.updateUser({ params: each, body: { role: 'employee' } })),
  );
  expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['last_admin', undefined]);
});
