import { createApi } from '@ronde/client';
import { HOUR, MINUTE } from '@ronde/rules';
import { describe, expect, test } from 'vitest';
import { actorOf, createCompany, PASSWORD, tokenIn, uniqueEmail } from '../support/company';
import { serverForFile, serverForTest } from '../support/vitest-server';

// At the real cost, which gives calls the time to overlap.
const server = await serverForFile({ settings: { passwordCost: undefined } });
const { admin, addPerson } = await createCompany(server);
const NEW_PASSWORD = 'a fresh bucket';

const login = ({ email }, password = PASSWORD, fields = {}, { api } = server) =>
  api.login({ body: { email, password, ...fields } });
const statusOf = (call) =>
  call.then(
    () => 200,
    ({ status }) => status,
  );

async function askForReset({ email }) {
  await server.api.requestPasswordReset({ body: { email } });
  await server.runJobs();
  return server.mailer.sentTo(email).filter(({ text }) => text.includes('/reset-password'));
}
const reset = (mail) =>
  server.api.resetPassword({ body: { token: tokenIn(mail.text), password: NEW_PASSWORD } });

describe('a forgotten password', () => {
  test('is replaced once by the mailed link, which ends every session and every other link', async () => {
    const person = await addPerson();
    await askForReset(person);
    const [first, second] = await askForReset(person);
    expect(await statusOf(person.api.getMe())).toBe(200);

    const race = await Promise.all([statusOf(reset(first)), statusOf(reset(first))]);
    expect(race.sort()).toEqual([200, 400]);
    await expect(reset(second)).rejects.toMatchObject({ code: 'link_expired' });
    expect(await statusOf(person.api.getMe())).toBe(401);
    expect(await statusOf(login(person))).toBe(401);
    expect(await statusOf(login(person, NEW_PASSWORD))).toBe(200);
  });

  test('gets the same answer whether or not the account exists', async () => {
    const stranger = uniqueEmail();
    const ask = (email) => server.api.requestPasswordReset({ body: { email } });
    expect(await ask(stranger)).toEqual(await ask((await addPerson()).email));
    await server.runJobs();
    expect(server.mailer.sentTo(stranger)).toEqual([]);
  });

  test('sends three links at most, each good for an hour', async () => {
    const person = await addPerson();
    let mails;
    for (let asked = 0; asked < 5; asked++) mails = await askForReset(person);
    expect(mails).toHaveLength(3);
    await server.advance(HOUR);
    await expect(reset(mails[2])).rejects.toMatchObject({ code: 'link_expired' });
  });
});

test('changing a password needs the old one, and keeps only this session', async () => {
  const person = await addPerson();
  const otherPhone = actorOf(server, await login(person));
  const change = (currentPassword) =>
    person.api.changePassword({ body: { currentPassword, newPassword: NEW_PASSWORD } });

  await expect(change('a guess')).rejects.toMatchObject({ status: 400, field: 'currentPassword' });
  await change(PASSWORD);
  expect(await statusOf(person.api.getMe())).toBe(200);
  expect(await statusOf(otherPhone.api.getMe())).toBe(401);
  expect(await statusOf(login(person, NEW_PASSWORD))).toBe(200);
});

test('of two changes made at once with the old password, only one stands', async () => {
  const owner = await addPerson();
  const intruder = actorOf(server, await login(owner));
  const passwords = [NEW_PASSWORD, 'someone else’s choice'];
  const statuses = await Promise.all(
    [owner, intruder].map(({ api }, index) =>
      statusOf(
        api.changePassword({ body: { currentPassword: PASSWORD, newPassword: passwords[index] } }),
      ),
    ),
  );
  expect(statuses.filter((status) => status === 200)).toHaveLength(1);
  expect(await statusOf(login(owner, passwords[statuses.indexOf(200)]))).toBe(200);
});

test('an admin signs one of their own people out everywhere, and nobody else’s', async () => {
  const person = await addPerson();
  const outsider = (await createCompany(server)).admin;
  expect(await statusOf(outsider.api.signOutUser({ params: person }))).toBe(404);
  expect(await statusOf(person.api.getMe())).toBe(200);
  await admin.api.signOutUser({ params: person });
  expect(await statusOf(person.api.getMe())).toBe(401);
});

describe('wrong guesses', () => {
  const guess = (person, times, through) =>
    Promise.all(
      Array.from({ length: times }, () => statusOf(login(person, 'a guess', {}, through))),
    );

  test('stop at ten across two servers, for a quarter of an hour', async () => {
    const second = await serverForTest({ database: server.database, clock: server.clock });
    const person = await addPerson();
    const statuses = (await Promise.all([guess(person, 8), guess(person, 8, second)])).flat();
    expect(statuses.filter((status) => status === 401)).toHaveLength(10);
    await expect(login(person)).rejects.toMatchObject({ status: 429, details: { seconds: 900 } });

    await server.advance(15 * MINUTE);
    expect(await statusOf(login(person))).toBe(200);
  });

  test('lock out neither the owner’s phone nor a colleague, on the same Wi-Fi', async () => {
    const [victim, colleague] = [await addPerson(), await addPerson()];
    const ownPhone = { deviceKey: 'the phone in her pocket' };
    await login(victim, PASSWORD, ownPhone);
    await guess(victim, 10);

    expect(await statusOf(login(victim, 'a guess', { deviceKey: 'a made-up device key' }))).toBe(
      429,
    );
    expect(await statusOf(login(victim, PASSWORD, ownPhone))).toBe(200);
    expect(await statusOf(login(colleague))).toBe(200);
  });

  test('get no allowance of their own from a device that knew only an earlier password', async () => {
    const person = await addPerson();
    const intruder = { deviceKey: 'the phone of an intruder' };
    await login(person, PASSWORD, intruder);
    await reset((await askForReset(person))[0]);
    await guess(person, 10);
    expect(await statusOf(login(person, 'a guess', intruder))).toBe(429);
  });

  test('are told apart by address, on the word of a trusted proxy alone', async () => {
    const proxied = await serverForTest({
      database: server.database,
      clock: server.clock,
      settings: { trustedProxies: 'loopback' },
    });
    const from = (address, { url }) => ({
      api: createApi({
        serverUrl: url,
        fetch: (path, init) =>
          fetch(path, { ...init, headers: { ...init.headers, 'x-forwarded-for': address } }),
      }),
    });
    const person = await addPerson();
    await guess(person, 10, from('192.0.2.1', proxied));
    expect(await statusOf(login(person, PASSWORD, {}, from('192.0.2.2', proxied)))).toBe(200);
    await guess(person, 10, from('192.0.2.3', server));
    expect(await statusOf(login(person, PASSWORD, {}, from('192.0.2.4', server)))).toBe(429);

    await guess(person, 10, from('2001:db8::1', proxied));
    expect(await statusOf(login(person, PASSWORD, {}, from('2001:db8::2', proxied)))).toBe(429);
  });

  test('are limited alike for an account that does not exist', async () => {
    const statuses = await guess({ email: uniqueEmail() }, 11);
    expect(statuses.filter((status) => status === 429)).toHaveLength(1);
  });
});
