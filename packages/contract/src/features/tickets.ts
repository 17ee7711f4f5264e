import { ROOM_PROBLEMS, TICKET_STATUSES } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, done, id, instant, text } from '../core/fields';
import { MEGABYTE } from '../core/limits';
import { listOf, pageQuery } from '../core/list';
import { defineProblems } from '../core/problem';
import { roomLabel } from './places';
import { queuedCall, queuedItem } from './uploads';

export const ticketProblems = defineProblems({
  ticket_not_found: { status: 404, message: 'This ticket was deleted, or is no longer yours.' },
  ticket_cancelled: { status: 409, message: 'This ticket was cancelled.' },
  ticket_done: { status: 409, message: 'This ticket is done. Only a supervisor can reopen it.' },
  move_out_of_order: {
    status: 409,
    message: 'A ticket is first assigned, then started, then done.',
  },
  ticket_not_held: { status: 409, message: 'This ticket is assigned to someone else.' },
  ticket_not_assignable: { status: 409, message: 'Only a supervisor can assign a ticket.' },
  ticket_not_raised: {
    status: 409,
    message: 'Only a supervisor or the person who raised a ticket can edit it.',
  },
});

const status = z.enum(TICKET_STATUSES);

const ticket = z.object({
  id,
  orgId: id,
  roomId: id,
  room: roomLabel,
  title: z.string(),
  description: z.string(),
  /** The ready choice that it was reported with. */
  problem: z.enum(ROOM_PROBLEMS).nullable(),
  status,
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  createdBy: id,
  createdByName: z.string(),
  createdAt: instant,
  /** It rises with every change and note, so of two copies the later one is right. */
  updatedAt: instant,
});
export type Ticket = z.output<typeof ticket>;

const ticketNote = z.object({
  id,
  ticketId: id,
  authorId: id,
  authorName: z.string(),
  body: z.string(),
  /** For staff only: it never appears in anything made for a customer. */
  internal: z.boolean(),
  createdAt: instant,
});
export type TicketNote = z.output<typeof ticketNote>;

const ticketChange = z.object({
  id,
  actorId: id,
  actorName: z.string(),
  at: instant,
  kind: z.enum(['created', 'title', 'description', 'roomId', 'assigneeId', 'status']),
  /** These two are as the change left them. */
  status,
  assigneeName: z.string().nullable(),
});
export type TicketChange = z.output<typeof ticketChange>;

export const ticketWithNotes = ticket.extend({ notes: z.array(ticketNote) });
export type TicketWithNotes = z.output<typeof ticketWithNotes>;

const ticketDetail = ticketWithNotes.extend({ history: z.array(ticketChange) });
export type TicketDetail = z.output<typeof ticketDetail>;

export const ticketInput = z.object({
  roomId: id,
  title: text(1, 120),
  description: text(0, 10_000),
  assigneeId: id.nullish(),
});
export type TicketInput = z.output<typeof ticketInput>;

const ticketChanges = ticketInput.extend({ status }).partial();
export type TicketChanges = z.output<typeof ticketChanges>;

export const noteInput = z.object({
  /** Given one, sending the note again adds nothing. */
  id: id.optional(),
  body: text(1, 2000),
  internal: z.boolean(),
});
export type NoteInput = z.output<typeof noteInput>;

const ticketQuery = pageQuery.extend({
  /** `live` stands for open, assigned and in progress. */
  status: z.enum([...TICKET_STATUSES, 'live']).optional(),
});
export type TicketQuery = z.output<typeof ticketQuery>;

const moveItem = queuedItem.extend({
  ticketId: id,
  status,
  at: instant,
  /** The status that the phone showed, so that a late "start" is not taken for reopening. */
  seenStatus: status.nullable().default(null),
});
export type TicketMoveItem = z.output<typeof moveItem>;

export const reportItem = queuedItem.extend({
  roomId: id,
  problem: z.enum(ROOM_PROBLEMS),
  description: text(0, 2000).default(''),
  at: instant,
});
export type TicketReportItem = z.output<typeof reportItem>;

const call = { access: 'employee', module: 'tickets' } as const;

export const ticketEndpoints = defineEndpoints({
  listTickets: {
    ...call,
    method: 'GET',
    path: '/tickets',
    summary: 'List tickets, newest first; an employee gets those they hold or raised',
    query: ticketQuery,
    response: listOf(ticket),
  },
  countTickets: {
    ...call,
    method: 'GET',
    path: '/tickets/count',
    summary: 'How many of those tickets still need work',
    response: z.object({ live: z.number() }),
  },
  getTicket: {
    ...call,
    method: 'GET',
    path: '/tickets/:id',
    summary: 'A ticket with its notes and history',
    params: byId,
    response: ticketDetail,
  },
  createTicket: {
    ...call,
    method: 'POST',
    path: '/tickets',
    summary: 'Raise a ticket; only a supervisor may name an assignee',
    body: ticketInput,
    response: ticketDetail,
  },
  updateTicket: {
    ...call,
    method: 'PATCH',
    path: '/tickets/:id',
    summary: 'Edit, assign or move a ticket',
    params: byId,
    body: ticketChanges,
    response: ticketDetail,
  },
  deleteTicket: {
    ...call,
    method: 'DELETE',
    path: '/tickets/:id',
    summary: 'Delete a ticket with its notes and history',
    access: 'admin',
    params: byId,
    response: done,
  },
  addTicketNote: {
    ...call,
    method: 'POST',
    path: '/tickets/:id/notes',
    summary: 'Add a note to a ticket',
    params: byId,
    body: noteInput,
    response: ticketNote,
  },
  // These two name no module: a phone may have queued them before tickets were switched off.
  uploadTicketMoves: {
    ...queuedCall,
    path: '/ticket-moves',
    summary: 'Upload changes of status',
    item: moveItem,
  },
  uploadTicketReports: {
    ...queuedCall,
    path: '/ticket-reports',
    summary: 'Upload problems found in rooms; each opens a ticket with the item’s id',
    item: reportItem,
    maxBodyBytes: 5 * MEGABYTE,
  },
});
