import { shiftOf } from '../support/night';
import { eventsOf } from '../support/notifications';
import { raiseTicket } from '../support/tickets';
import { expect, expectAccessible, setOnline, test } from './fixtures';
import { watchNotifications } from './notifications';

const ticketOn = (page) => page.getByRole('region', { name: 'Ticket' });
const press = (page, name) => page.getByRole('button', { name }).click();

async function staff(company, server) {
  const [supervisor, ana, room] = await Promise.all([
    company.addPerson('supervisor', { displayName: 'Sam Roy' }),
    company.addPerson('employee', { displayName: 'Ana Silva' }),
    company.addRoom('304'),
  ]);
  const startShift = () => shiftOf(server, ana).start(new Date(server.clock.now()).toISOString());
  return { supervisor, ana, room, startShift };
}

test('acceptance check 8: a ticket assigned on shift is pushed, and shows as assigned', async ({
  company,
  server,
  open,
}) => {
  const { supervisor, ana, startShift } = await staff(company, server);
  await startShift();
  const [phone, desk] = await Promise.all([open(ana, '/home'), open(supervisor, '/tickets')]);
  const notifications = await watchNotifications(phone);

  await press(desk, 'New ticket');
  await desk.getByRole('dialog').getByLabel(/^Room/).click();
  await desk.getByRole('dialog').getByText('304').click();
  await desk.getByLabel('Title').fill('Stained carpet');
  await desk
    .getByRole('dialog')
    .getByLabel(/^Assigned to/)
    .click();
  await desk.getByRole('dialog').getByText('Ana Silva').click();
  await press(desk, 'Create ticket');

  await expect.poll(notifications.shown).toEqual(['New ticket for you: Room 304 · Stained carpet']);
  await expect
    .poll(() => server.push.sent)
    .toMatchObject([{ data: { type: 'ticket', event: 'assigned' } }]);
  await expect(phone.getByRole('button', { name: /Tickets.*1 to do/ })).toBeVisible();
  await notifications.tapLatest();
  await expect(ticketOn(phone).getByText('Assigned', { exact: true })).toBeVisible();
  await Promise.all([expectAccessible(phone), expectAccessible(desk)]);

  await press(phone, 'Start work');
  await expect(ticketOn(desk).getByText('In progress', { exact: true })).toBeVisible();
});

test('acceptance check 9: an internal note off shift shows in the app, with no push', async ({
  company,
  server,
  open,
}) => {
  const { supervisor, ana, room } = await staff(company, server);
  const ticket = await raiseTicket(supervisor, room, { assigneeId: ana.id });
  const [phone, desk] = await Promise.all([
    open(ana, '/tickets'),
    open(supervisor, `/tickets/${ticket.id}`),
  ]);
  const notifications = await watchNotifications(phone);

  await expect(desk.getByRole('checkbox', { name: 'Internal note' })).toBeChecked();
  await desk.getByLabel('Write a note').fill('The key is at <b>security</b>');
  await press(desk, 'Add note');
  await expect(desk.getByLabel('Write a note')).toHaveValue('');

  await press(phone, /Stained carpet/);
  await expect(ticketOn(phone).getByText('The key is at <b>security</b>')).toBeVisible();
  await server.runJobs();
  expect([await eventsOf(ana), server.push.sent, await notifications.shown()]).toEqual([
    [],
    [],
    [],
  ]);
});

test('with no signal, a report takes three taps, and it and a move wait as pending', async ({
  company,
  server,
  open,
}) => {
  const { supervisor, ana, room, startShift } = await staff(company, server);
  await raiseTicket(supervisor, room, { assigneeId: ana.id });
  await startShift();
  const phone = await open(ana, '/scan');
  await setOnline(phone, false);

  await press(phone, 'Sticker missing');
  await phone.getByRole('dialog').getByText('304').click();
  await press(phone, 'Report a problem');
  await phone.getByRole('radio', { name: 'Leak' }).click();
  await press(phone, 'Send report');

  await press(phone, 'Back');
  await press(phone, /Tickets.*1 to do/);
  await expect(phone.getByRole('main')).toContainText(/Stained carpet.*Reported by you.*Leak/);
  await expect(phone.getByRole('button', { name: /Leak.*Pending/ })).toBeVisible();
  await press(phone, /Stained carpet/);
  await press(phone, 'Start work');
  await expect(ticketOn(phone)).toContainText(/In progress.*Pending/);

  await setOnline(phone, true);
  await expect(ticketOn(phone).getByText('Pending')).toBeHidden();
  const { items } = await supervisor.api.listTickets({ query: {} });
  expect(items.map(({ title, status }) => `${title}: ${status}`).sort()).toEqual([
    'Leak: open',
    'Stained carpet: in_progress',
    'Sticker missing: open',
  ]);

  await press(phone, 'Back');
  await expect(phone.getByRole('button', { name: /Sticker missing/ })).toBeVisible();
  await press(phone, /Stained carpet/);
  await press(phone, 'Mark as done');
  await press(phone.getByRole('dialog'), 'Mark as done');
  await press(phone, 'Back');
  await expect(phone.getByRole('button', { name: /^304/ })).toHaveCount(2);
});

test('at a desk, an admin assigns, edits and deletes a ticket beside the list', async ({
  company,
  server,
  open,
}) => {
  const { ana, room } = await staff(company, server);
  await raiseTicket(ana, room);
  const desk = await open(company.admin, '/tickets');
  async function choose(name) {
    await ticketOn(desk).getByRole('button', { name: /More/ }).click();
    await desk.getByRole('menuitem', { name }).click();
  }
  await press(desk, /Stained carpet/);
  await ticketOn(desk).getByRole('button', { name: 'Assign' }).click();
  await desk.getByRole('dialog').getByText('Ana Silva').click();
  await expect(ticketOn(desk)).toContainText('Assigned to Ana Silva');

  await choose('Edit');
  await desk.getByLabel('Title').fill('Torn carpet');
  await press(desk, 'Save');
  await expect(desk.getByRole('button', { name: /Torn carpet.*Ana Silva/ })).toBeVisible();
  await expect(ticketOn(desk)).toContainText(/Title changed.*Ada Admin/);

  await choose('Delete');
  await press(desk, 'Delete');
  await expect(desk.getByText('No open tickets')).toBeVisible();
  await expect(desk.getByText('Choose a ticket')).toBeVisible();
});
