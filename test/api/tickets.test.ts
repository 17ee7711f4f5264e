import { allPages } from '@ronde/client';
import { TICKET_STATUSES } from '@ronde/rules';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { createCompany } from '../support/company';
import { createCrew, nightTime, shiftOf } from '../support/night';
import { eventsOf, registerPhone } from '../support/notifications';
import { raiseTicket, switchOff } from '../support/tickets';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

const item = (fields) => ({ id: v7(), at: nightTime('20:30'), ...fields });
const move = (ticket, status, more) => item({ ticketId: ticket.id, status, ...more });
const report = (room, problem) => item({ roomId: room.id, problem });

const sender =
  (call) =>
  async (person, ...items) => {
    const { results } = await person.api[call]({ body: { sentAt: nightTime('21:00'), items } });
    return results.map(({ outcome, reason }) => reason ?? outcome);
  };
const sendMoves = sender('uploadTicketMoves');
const sendReports = sender('uploadTicketReports');

const change = (person, ticket, body) => person.api.updateTicket({ params: ticket, body });
const read = (person, ticket) => person.api.getTicket({ params: ticket });
const list = async (person, query = {}) => (await person.api.listTickets({ query })).items;
const note = (person, ticket, fields) =>
  person.api.addTicketNote({ params: ticket, body: { body: 'Key 12', internal: true, ...fields } });
const statusOf = (call) =>
  call.then(
    () => 200,
    ({ status }) => status,
  );

const ALLOWED_MOVES = {
  'open → cancelled': ['raiser', 'supervisor', 'admin'],
  'assigned → in_progress': ['assignee', 'supervisor', 'admin'],
  'assigned → cancelled': ['assignee', 'raiser', 'supervisor', 'admin'],
  'in_progress → done': ['assignee', 'supervisor', 'admin'],
  'in_progress → cancelled': ['assignee', 'raiser', 'supervisor', 'admin'],
  'done → in_progress': ['supervisor', 'admin'],
};

test.each([
  [
    'PATCH',
    async (person, ticket, status) => {
      const answer = await statusOf(change(person, ticket, { status }));
      // A 403 would sign them out.
      expect([200, 404, 409]).toContain(answer);
      return answer === 200;
    },
  ],
  [
    'the queue',
    async (person, ticket, status) =>
      (await sendMoves(person, move(ticket, status)))[0] === 'stored',
  ],
])('every move by every role, through %s', async (_way, attempt) => {
  const {
    admin,
    supervisor,
    ana: assignee,
    ben: raiser,
    rooms,
    addPerson,
  } = await createCrew(server);
  const colleague = await addPerson();
  const outsider = (await createCompany(server)).admin;
  const people = { assignee, raiser, colleague, supervisor, admin, outsider };
  const assign = { assigneeId: assignee.id };
  const start = { ...assign, status: 'in_progress' };
  const stepsTo = {
    open: [],
    assigned: [assign],
    in_progress: [start],
    done: [start, { status: 'done' }],
    cancelled: [{ ...assign, status: 'cancelled' }],
  };
  async function ticketIn(status) {
    const ticket = await raiseTicket(raiser, rooms[0]);
    for (const step of stepsTo[status]) await change(admin, ticket, step);
    return ticket;
  }

  const accepted = {};
  for (const from of TICKET_STATUSES) {
    let ticket = await ticketIn(from);
    for (const to of TICKET_STATUSES.filter((status) => status !== from)) {
      for (const [role, person] of Object.entries(people)) {
        const moved = await attempt(person, ticket, to);
        expect((await read(admin, ticket)).status).toBe(moved ? to : from);
        if (!moved) continue;
        (accepted[`${from} → ${to}`] ??= []).push(role);
        ticket = await ticketIn(from);
      }
    }
  }
  expect(accepted).toEqual(ALLOWED_MOVES);
});

test('a new assignee makes a ticket assigned, none makes it open, and cancelled is final', async () => {
  const { supervisor, ana, ben, rooms } = await createCrew(server);
  const ticket = await raiseTicket(supervisor, rooms[0], { assigneeId: ana.id });
  await sendMoves(ana, move(ticket, 'in_progress'));
  await change(supervisor, ticket, { assigneeId: ana.id, title: 'Torn carpet' });
  await change(supervisor, ticket, { assigneeId: ben.id });
  await change(supervisor, ticket, { assigneeId: null });
  const { history } = await change(supervisor, ticket, { status: 'cancelled' });
  expect(history).toMatchObject([
    { kind: 'created', status: 'open', actorId: supervisor.id },
    { kind: 'assigneeId', status: 'assigned', assigneeName: 'Ana' },
    { kind: 'status', status: 'in_progress', actorName: 'Ana', at: nightTime('20:30') },
    { kind: 'title', status: 'in_progress' },
    { kind: 'assigneeId', status: 'assigned', assigneeName: 'Ben' },
    { kind: 'assigneeId', status: 'open', assigneeName: null },
    { kind: 'status', status: 'cancelled' },
  ]);
  expect(await statusOf(change(supervisor, ticket, { assigneeId: ana.id }))).toBe(409);
});

test('an offline move that arrives too late is refused with its reason', async () => {
  const { supervisor, ana, rooms } = await createCrew(server);
  const cancelled = await raiseTicket(supervisor, rooms[0], { assigneeId: ana.id });
  const done = await raiseTicket(supervisor, rooms[0], { assigneeId: ana.id });
  await change(supervisor, cancelled, { status: 'cancelled' });
  expect(
    await sendMoves(ana, move(cancelled, 'done'), move(done, 'in_progress'), move(done, 'done')),
  ).toEqual(['ticket_cancelled', 'stored', 'stored']);
  const lateStart = move(done, 'in_progress', { seenStatus: 'assigned' });
  expect(await sendMoves(supervisor, lateStart)).toEqual(['ticket_done']);
  expect(await list(ana)).toMatchObject([{ status: 'done' }, { status: 'cancelled' }]);
});

test('the assignee is told of an assignment, a move and an internal note, only on shift', async () => {
  const { supervisor, ana, rooms } = await createCrew(server);
  const phone = await registerPhone(ana);
  await note(supervisor, await raiseTicket(supervisor, rooms[0], { assigneeId: ana.id }));
  expect(await eventsOf(ana)).toEqual([]);

  await shiftOf(server, ana).start('20:00');
  const ticket = await raiseTicket(supervisor, rooms[0], { assigneeId: ana.id });
  await note(supervisor, ticket);
  await note(supervisor, ticket, { internal: false });
  await note(ana, ticket);
  await sendMoves(ana, move(ticket, 'in_progress'));
  const cancel = move(ticket, 'cancelled');
  const outcomes = await Promise.all(
    Array.from({ length: 10 }, () => sendMoves(supervisor, cancel)),
  );
  await server.runJobs();

  expect(outcomes.flat().sort()).toEqual([...Array(9).fill('replayed'), 'stored']);
  const events = ['assigned', 'note', 'status'].map((event) => ({
    type: 'ticket',
    ticketId: ticket.id,
    event,
  }));
  expect(await eventsOf(ana)).toMatchObject(events);
  expect(server.push.sentTo(phone).map(({ data }) => data)).toEqual(events);
  expect(JSON.stringify(server.push.sentTo(phone))).not.toContain('Key 12');
});

test('a substitute is told of a replacement and its undoing, off shift too, without its reason', async () => {
  const { supervisor, ana, ben, assign, replace } = await createCrew(server);
  await assign(ana);
  const { id } = await replace(ana, ben);
  await supervisor.api.undoReplacement({ params: { id } });
  const event = { type: 'replacement', replacementId: id, body: 'East wing · Monday, February 2' };
  expect(await eventsOf(ben)).toMatchObject([
    { ...event, title: 'You are covering a route' },
    { ...event, title: 'You are no longer covering a route' },
  ]);
});

test('an employee sees the tickets that they hold or raised, everywhere alike', async () => {
  const { supervisor, ana, ben, rooms } = await createCrew(server);
  const held = await raiseTicket(supervisor, rooms[0], { assigneeId: ana.id });
  const raised = await raiseTicket(ana, rooms[0]);
  const other = await raiseTicket(supervisor, rooms[0], { assigneeId: ben.id });
  await note(supervisor, held);

  const idsOf = (tickets) => tickets.map(({ id }) => id).sort();
  const paged = await allPages(({ cursor }) =>
    ana.api.listTickets({ query: { cursor, limit: 1 } }),
  );
  const { tickets: onPhone } = await ana.api.getSnapshot({ query: {} });
  expect([idsOf(paged), idsOf(onPhone)]).toEqual([idsOf([held, raised]), idsOf([held, raised])]);
  expect(await ana.api.countTickets()).toEqual({ live: 2 });
  expect((await read(ana, held)).notes).toMatchObject([{ body: 'Key 12', internal: true }]);
  expect([await statusOf(read(ana, other)), await statusOf(note(ana, other))]).toEqual([404, 404]);
  expect(idsOf(await list(supervisor, { status: 'assigned' }))).toEqual(idsOf([held, other]));
  expect(await statusOf(change(ana, held, { title: 'Mine' }))).toBe(409);
  expect(await statusOf(change(ana, raised, { assigneeId: ben.id }))).toBe(409);
});

test('a ticket names only its own organisation’s rooms and people', async () => {
  const [ours, theirs] = [await createCrew(server), await createCrew(server)];
  const { supervisor, rooms } = ours;
  expect(await statusOf(raiseTicket(supervisor, theirs.rooms[0]))).toBe(404);
  expect(await statusOf(raiseTicket(supervisor, rooms[0], { assigneeId: theirs.ana.id }))).toBe(
    404,
  );
  expect(await sendReports(supervisor, report(theirs.rooms[0], 'leak'))).toEqual([
    'room_not_found',
  ]);
  expect(await list(supervisor)).toEqual([]);
});

test.each(['é', '🧹'])('lengths count each %s as one character', async (letter) => {
  const { supervisor, rooms } = await createCrew(server);
  const ticket = await raiseTicket(supervisor, rooms[0], { title: letter.repeat(120) });
  expect(ticket.title).toBe(letter.repeat(120));
  const answers = [
    change(supervisor, ticket, { title: letter.repeat(121) }),
    change(supervisor, ticket, { title: ' ' }),
    note(supervisor, ticket, { body: letter.repeat(2001) }),
    note(supervisor, ticket, { body: letter.repeat(2000) }),
  ];
  expect(await Promise.all(answers.map(statusOf))).toEqual([400, 400, 400, 200]);
});

test('a note sent again is added once', async () => {
  const { supervisor, rooms } = await createCrew(server);
  const ticket = await raiseTicket(supervisor, rooms[0]);
  const first = await note(supervisor, ticket, { id: v7() });
  expect(await note(supervisor, ticket, { id: first.id })).toEqual(first);
  expect(await statusOf(note(supervisor, ticket, { id: first.id, body: 'Other' }))).toBe(409);
  expect((await read(supervisor, ticket)).notes).toEqual([first]);
});

test('"Sticker missing" keeps one repair ticket open for each room', async () => {
  const { supervisor, ana, ben, rooms } = await createCrew(server);
  const missing = (room) => report(room, 'sticker_missing');
  await Promise.all([
    sendReports(ana, missing(rooms[0]), missing(rooms[0]), missing(rooms[1])),
    sendReports(ben, missing(rooms[0])),
  ]);
  const tickets = await list(supervisor);
  expect(tickets.map(({ room, title }) => `${room.roomNumber} ${title}`).sort()).toEqual([
    '101 Sticker missing',
    '102 Sticker missing',
  ]);
  await change(supervisor, tickets[0], { status: 'cancelled' });
  await sendReports(ben, missing(tickets[0].room));
  expect(await list(supervisor, { status: 'live' })).toHaveLength(2);
});

test('only an admin deletes a ticket, and its report sent again does not bring it back', async () => {
  const { admin, supervisor, ana, rooms } = await createCrew(server);
  const leak = report(rooms[0], 'leak');
  await sendReports(ana, leak);
  await note(ana, leak);
  expect(await statusOf(supervisor.api.deleteTicket({ params: leak }))).toBe(403);
  await admin.api.deleteTicket({ params: leak });
  expect(await sendReports(ana, leak)).toEqual(['replayed']);
  expect(await list(admin)).toEqual([]);
});

test('switched off, tickets take no new use and notify nobody, but queued work is kept', async () => {
  const { admin, supervisor, ana, rooms } = await createCrew(server);
  const ticket = await raiseTicket(supervisor, rooms[0], { assigneeId: ana.id });
  await shiftOf(server, ana).start('20:00');
  await switchOff(admin, 'tickets');

  await expect(raiseTicket(supervisor, rooms[0])).rejects.toMatchObject({ code: 'module_off' });
  expect((await ana.api.getSnapshot({ query: {} })).tickets).toEqual([]);
  expect(await sendMoves(supervisor, move(ticket, 'in_progress'))).toEqual(['stored']);
  expect(await sendReports(ana, report(rooms[1], 'damage'))).toEqual(['stored']);
  expect(await eventsOf(ana)).toEqual([]);

  await admin.api.updateOrganisation({ body: { enabledModules: ['tickets'] } });
  expect(await list(ana)).toMatchObject([{ status: 'in_progress' }, { title: 'Damage' }]);
});
