// The real client's tickets, event feed and push registration against the real server.
import { heldTickets, withOwnMoves } from '@ronde/client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCrew, shiftOf } from '../support/night';
import { phoneOf } from '../support/phone';
import { raiseTicket } from '../support/tickets';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

async function anaOnShift() {
  const crew = await createCrew(server);
  await shiftOf(server, crew.ana).start('20:00');
  const give = (title) =>
    raiseTicket(crew.supervisor, crew.rooms[0], { title, assigneeId: crew.ana.id });
  const ticket = await give('Before sign-in');
  const phone = await phoneOf(server, crew.ana);
  onTestFinished(() => phone.kill());
  return { ...crew, give, ticket, phone };
}

test('offline, moves and reports show as pending, then give way to the server’s word', async () => {
  const { supervisor, rooms, ticket, phone } = await anaOnShift();
  const queue = (call, fields) =>
    phone.account.outbox.add(call, { ...phone.account.stamp(), ...fields });
  function shown() {
    const held = phone.account.state.getState();
    return withOwnMoves(heldTickets(held, phone.outbox), held.user, phone.outbox);
  }

  await phone.setOnline(false);
  queue('uploadTicketMoves', { ticketId: ticket.id, status: 'in_progress' });
  queue('uploadTicketReports', { roomId: rooms[1].id, problem: 'leak' });
  await phone.restart();
  expect(shown()).toMatchObject([
    { title: 'Leak', status: 'open', pending: true, room: { roomNumber: '102' } },
    { id: ticket.id, status: 'in_progress', pending: true },
  ]);

  await supervisor.api.updateTicket({ params: ticket, body: { status: 'cancelled' } });
  await phone.setOnline(true);
  expect(shown()).toMatchObject([
    { title: 'Leak', status: 'open', pending: false },
    { id: ticket.id, status: 'cancelled', pending: false },
  ]);
  expect(phone.outbox.refused).toMatchObject([{ reason: 'ticket_cancelled' }]);
});

test('the feed replays nothing at sign-in, and misses nothing offline or across a restart', async () => {
  const { give, phone } = await anaOnShift();
  const heard = [];
  const listen = () =>
    phone.account.events.subscribe(({ body }) => heard.push(body.split(' · ')[1]));
  const hears = (titles) => vi.waitFor(() => expect(heard).toEqual(titles), { timeout: 5000 });
  listen();
  await phone.settle();
  await give('Live');
  await hears(['Live']);

  await phone.setOnline(false);
  await phone.restart();
  listen();
  await give('Meanwhile');
  await phone.setOnline(true);
  await hears(['Live', 'Meanwhile']);
});

test('a phone registers once it has signal, and withdraws at sign-out while its session lingers', async () => {
  const { give, phone } = await anaOnShift();
  await phone.setOnline(false);
  phone.account.registerForPush(async () => 'ana-phone');
  await phone.settle();
  await phone.setOnline(true);
  await phone.advance(2000);
  await give('Signed in');
  await server.runJobs();

  phone.account.holdSession();
  phone.client.signOut();
  await phone.settle();
  await give('Signed out');
  await server.runJobs();
  expect(server.push.sentTo('ana-phone')).toMatchObject([{ body: 'Room 101 · Signed in' }]);
});
