import { DAY, HOUR } from '@ronde/rules';
import { expect, test } from 'vitest';
import { actorOf, createCompany, PASSWORD } from '../support/company';
import { pdfText } from '../support/documents';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const { admin, addPerson } = await createCompany(server, { name: 'Entretien Léger' });

const hire = (fields) =>
  admin.api.createUser({ body: { displayName: 'Nguyễn Thị Linh', role: 'employee', ...fields } });
const issue = async (user, bySms) =>
  (await admin.api.issueActivationCodes({ body: { userIds: [user.id], bySms } })).items[0];
const activate = ({ employeeCode }, { code }, password = PASSWORD) =>
  server.api.activate({ body: { employeeCode, code, password } });
const login = ({ employeeCode }, password, organisation = 'entretien-leger') =>
  server.api.login({ body: { organisation, employeeCode, password } });

async function lastTextedCode({ phone }) {
  await server.runJobs();
  return /code=(?<code>[\w-]+)/.exec(server.sms.sentTo(phone).at(-1).text).groups;
}

test('a code sets a password once; then organisation, employee code and password sign in', async () => {
  const [user, colleague] = [await hire(), await hire()];
  const issued = await issue(user);
  expect(issued.url).toBe(
    `http://ronde.test/app/activate?employee=${user.employeeCode}&code=${issued.code}`,
  );
  await expect(login(user, issued.code)).rejects.toMatchObject({ status: 401 });
  await expect(activate(colleague, issued)).rejects.toMatchObject({ code: 'code_expired' });

  const asTyped = { code: issued.code.toLowerCase().replace('-', ' ') };
  await expect(activate(user, asTyped)).resolves.toMatchObject({
    user: { email: null, joined: true },
  });
  await expect(activate(user, issued)).rejects.toMatchObject({ code: 'code_expired' });
  await expect(login(user, PASSWORD, ' Entretien Léger ')).resolves.toMatchObject({
    user: { id: user.id },
  });
  await expect(login(user, user.employeeCode)).rejects.toMatchObject({ status: 401 });
  await expect(login(user, PASSWORD, 'another-company')).rejects.toMatchObject({ status: 401 });
});

test('a code ends when another is issued, and after two weeks', async () => {
  const user = await hire();
  const [first, second] = [await issue(user), await issue(user)];
  await expect(activate(user, first)).rejects.toMatchObject({ code: 'code_expired' });
  await server.advance(14 * DAY);
  await expect(activate(user, second)).rejects.toMatchObject({ code: 'code_expired' });
});

test('guessing at a code is throttled', async () => {
  const user = await hire();
  for (let guess = 0; guess < 10; guess++)
    await expect(activate(user, { code: `GUESS${guess}` })).rejects.toMatchObject({ status: 400 });
  await expect(activate(user, { code: 'ONE MORE' })).rejects.toMatchObject({ status: 429 });
});

test('a code goes by SMS, and so does the way back from a forgotten password', async () => {
  await expect(issue(await hire(), true)).rejects.toMatchObject({ code: 'no_phone' });
  const user = await hire({ phone: '+1 514 555 0190', language: 'fr' });
  await issue(user, true);
  const oldPhone = actorOf(server, await activate(user, await lastTextedCode(user)));
  expect(server.sms.sentTo(user.phone)[0].text).toContain('mot de passe');

  const body = { organisation: 'entretien-leger', employeeCode: user.employeeCode };
  await server.api.requestPasswordReset({ body });
  const late = await lastTextedCode(user);
  await server.advance(HOUR);
  await expect(activate(user, late)).rejects.toMatchObject({ code: 'code_expired' });

  await server.api.requestPasswordReset({ body });
  await activate(user, await lastTextedCode(user), 'un seau tout neuf');
  await expect(login(user, 'un seau tout neuf')).resolves.toMatchObject({ user: { id: user.id } });
  await expect(oldPhone.api.getMe()).rejects.toMatchObject({ status: 401 });
});

test('no code is issued for another organisation, or over a password that mail can reset', async () => {
  await expect(issue((await createCompany(server)).admin)).rejects.toMatchObject({ status: 404 });
  await expect(issue(await addPerson())).rejects.toMatchObject({ code: 'resets_by_mail' });
});

test('a slip names the company, and keeps the order of a name that reads from the right', async () => {
  const { id } = await hire({ displayName: 'محمد بن يوسف' });
  const { bytes } = await admin.api.download('printActivationSlips', { body: { userIds: [id] } });
  expect(await pdfText(bytes)).toContain('Entretien Léger محمد بن يوسف');
});

test('120 slips come as one PDF, four to a page', async () => {
  const crew = await Promise.all(Array.from({ length: 120 }, () => hire()));
  const userIds = crew.map(({ id }) => id);
  const { type, bytes } = await admin.api.download('printActivationSlips', { body: { userIds } });
  expect(type).toBe('application/pdf');
  expect(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/\/Type \/Page\n/g),
  ).toHaveLength(30);

  const { items } = await admin.api.listUsers({ query: {} });
  const invitations = items
    .filter(({ id }) => userIds.includes(id))
    .map(({ invitation }) => invitation);
  expect(invitations).toEqual(Array(120).fill({ by: 'hand', state: 'sent' }));
});
