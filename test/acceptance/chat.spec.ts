import { say, teamChannelOf } from '../support/tickets';
import { expect, expectAccessible, test } from './fixtures';

const messagesOn = (page) => page.getByRole('log', { name: 'Messages' });

async function write(page, text) {
  await page.getByLabel('Write a message').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('two people chat, and lose nothing across a server restart', async ({
  company,
  server,
  open,
  advance,
}) => {
  const supervisor = await company.addPerson('supervisor', { displayName: 'Sam Roy' });
  const ana = await company.addPerson('employee', { displayName: 'Ana Silva' });
  const [phone, desk] = await Promise.all([open(ana, '/home'), open(supervisor, '/chat')]);

  await desk.getByRole('button', { name: 'New message' }).click();
  await desk.getByRole('dialog').getByText('Ana Silva').click();
  await desk.getByLabel('Write a message').fill('Où es-tu? <i>🧹</i>');
  await desk.keyboard.press('Enter');
  await phone.getByRole('button', { name: /Chat.*1 unread/ }).click();
  await phone.getByRole('button', { name: /Sam Roy/ }).click();
  await expect(messagesOn(phone)).toContainText('Où es-tu? <i>🧹</i>');
  await Promise.all([expectAccessible(phone), expectAccessible(desk)]);

  await server.shutDown();
  await expect(desk.getByText('Reconnecting')).toBeVisible();
  await write(phone, 'Third floor');
  await expect(messagesOn(phone)).toContainText(/Not sent.*Third floor/);
  await server.boot();
  await messagesOn(phone).getByRole('button', { name: 'Try again' }).click();
  await expect(messagesOn(phone)).not.toContainText(/Not sent|Sending/);
  await advance(8000);

  await expect(desk.getByText('Reconnecting')).toBeHidden();
  await write(desk, 'On my way');
  for (const page of [phone, desk]) {
    await expect(messagesOn(page).getByText(/Où es-tu|Third floor|On my way/)).toHaveCount(3);
  }
});

test('a long conversation opens at its end, follows new messages, and pages back', async ({
  company,
  open,
}) => {
  const { admin } = company;
  const team = await teamChannelOf(admin);
  for (let number = 1; number <= 60; number++) await say(admin, team, `Line ${number}`);
  const phone = await open(await company.addPerson(), `/chat/${team.id}`);
  const line = (number) => messagesOn(phone).getByText(`Line ${number}`, { exact: true });
  await expect(line(60)).toBeInViewport();
  await say(admin, team, 'Line 61');
  await expect(line(61)).toBeInViewport();

  await phone.getByRole('button', { name: 'Show earlier messages' }).click();
  await expect(async () => {
    await phone.mouse.wheel(0, -2000);
    await expect(line(1)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a supervisor hands a team channel from one person to another', async ({ company, open }) => {
  const supervisor = await company.addPerson('supervisor');
  const ana = await company.addPerson('employee', { displayName: 'Ana Silva' });
  const ben = await company.addPerson('employee', { displayName: 'Ben Roy' });
  const body = { kind: 'team', title: 'Tower', memberIds: [ana.id] };
  const path = `/chat/${(await supervisor.api.createChannel({ body })).id}`;
  const [phone, desk] = await Promise.all([open(ana, path), open(supervisor, path)]);
  await expect(phone.getByLabel('Write a message')).toBeVisible();

  await desk.getByRole('button', { name: 'Edit channel' }).click();
  await desk.getByRole('button', { name: /^Members/ }).click();
  const picker = desk.getByRole('dialog', { name: 'Members' });
  for (const name of ['Ana Silva', 'Ben Roy', 'Done']) await picker.getByText(name).click();
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(phone.getByText('You are not in this conversation')).toBeVisible();
  expect((await ben.api.listChannels({ query: {} })).items).toHaveLength(2);
});
