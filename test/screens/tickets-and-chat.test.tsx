import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../stand-ins/api';
import { createTestNotifications } from '../stand-ins/notifications';
import { aRoom, aSession } from './records';
import { pass, press, renderApp, type } from './render-app';
import { aTeamChannel, aTicket } from './team-records';

function cleanerWithTicket() {
  const session = aSession();
  const room = aRoom('304');
  const ticket = aTicket(session.user, room);
  return { ticket, session, snapshot: { rooms: [room], tickets: [ticket] } };
}

test('a tap that started the app opens its ticket', async () => {
  const { ticket, ...cleaner } = cleanerWithTicket();
  const notifications = createTestNotifications();
  notifications.tap({ type: 'ticket', ticketId: ticket.id, event: 'assigned' });
  const { path } = await renderApp('/', { ...cleaner, services: { notifications } });
  expect(path()).toBe(`/tickets/${ticket.id}`);
  expect(screen.getByText('By the window')).toBeVisible();
});

test.each([
  ['granted', 'ExponentPushToken[test]', false],
  ['denied', null, true],
])('Home says why before it asks, and permission is %s', async (answer, token, warns) => {
  const session = aSession();
  const notifications = createTestNotifications({ permission: 'unasked', answer });
  const { api } = await renderApp('/home', {
    session,
    services: { notifications },
    handlers: { registerDevice: ({ body }) => ({ ...body, userId: session.user.id }) },
  });
  expect(screen.getByText(/tickets, chat and safety checks/)).toBeVisible();
  expect(notifications.permission).toBe('unasked');
  await press(/^Allow notifications/);
  expect(api.callsTo('registerDevice').at(-1).body).toEqual({ token });
  expect(screen.queryByText('Notifications are off') !== null).toBe(warns);
});

test('a cleaner starts and finishes a ticket with no signal, and can’t reopen it', async () => {
  const { ticket, ...cleaner } = cleanerWithTicket();
  const { api, network } = await renderApp(`/tickets/${ticket.id}`, cleaner);
  act(() => network.setConnected(false));
  await press('Start work');
  await press('Mark as done');
  expect(screen.getByText('Is the work done?')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Mark as done' }).at(-1));
  await pass();
  expect(screen.getByText('Done')).toBeVisible();
  expect(screen.getByText('Pending')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Reopen|More/ })).toBeNull();

  act(() => network.setConnected(true));
  await pass();
  expect(api.callsTo('uploadTicketMoves').at(-1).body.items).toMatchObject([
    { ticketId: ticket.id, status: 'in_progress' },
    { ticketId: ticket.id, status: 'done' },
  ]);
});

test('a note that fails keeps its text, and goes again under the same id', async () => {
  const { ticket, ...cleaner } = cleanerWithTicket();
  const handlers = { addTicketNote: () => Promise.reject(new Refusal('server_error')) };
  const { api } = await renderApp(`/tickets/${ticket.id}`, { ...cleaner, handlers });
  type('Write a note', 'é'.repeat(2001));
  expect(screen.getByRole('button', { name: 'Add note' })).toBeDisabled();
  type('Write a note', 'Needs a plumber');
  await press('Add note');
  expect(screen.getByText(/Something went wrong/)).toBeVisible();
  await press('Add note');
  const [first, second] = api.callsTo('addTicketNote');
  expect(first.body).toMatchObject({ body: 'Needs a plumber', internal: true });
  expect(second.body).toEqual(first.body);
});

test('a supervisor filters tickets by status', async () => {
  const session = aSession({ role: 'supervisor' });
  const done = aTicket(aSession().user, aRoom('304'), { status: 'done' });
  const listTickets = ({ query }) => ({
    items: query.status === 'done' ? [done] : [],
    nextCursor: null,
  });
  await renderApp('/tickets', { session, handlers: { listTickets } });
  expect(screen.getByText('No open tickets')).toBeVisible();
  await press('Done', 'radio');
  await pass();
  expect(screen.getByText('Stained carpet')).toBeOnTheScreen();
});

test('a message from the socket counts on Home until it is read', async () => {
  const session = aSession();
  const { add, handlers } = aTeamChannel(session.user);
  const { api, chatSocket } = await renderApp('/home', { session, handlers });
  expect(chatSocket.received).toEqual([{ token: session.token }]);
  act(() => chatSocket.emit({ type: 'message', channel: 'team', message: add('Mats are out') }));
  await press(/1 unread/);
  await press(/Whole team/);
  await pass();
  expect(screen.getByText('Mats are out')).toBeOnTheScreen();
  expect(api.callsTo('markChannelRead')).toMatchObject([{ body: { number: 1 } }]);
});

test('with its socket cut, chat says "Reconnecting" and reads history', async () => {
  const session = aSession();
  const { id, add, handlers } = aTeamChannel(session.user);
  const { chatSocket } = await renderApp(`/chat/${id}`, { session, handlers });
  act(() => chatSocket.cut());
  add('Sent meanwhile');
  await pass(5000);
  expect(screen.getByText('Reconnecting')).toBeVisible();
  expect(screen.getByText('Sent meanwhile')).toBeOnTheScreen();

  chatSocket.reachable = true;
  await pass(10_000);
  expect(screen.queryByText('Reconnecting')).toBeNull();
  expect(screen.getAllByText('Sent meanwhile')).toHaveLength(1);
});
