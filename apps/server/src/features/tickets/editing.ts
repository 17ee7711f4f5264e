import type { NoteInput, TicketChanges, TicketInput } from '@ronde/contract';
import { statusOnAssigning, whyNotMove } from '@ronde/rules';
import { isEqual } from 'es-toolkit';
import { supervises } from '../../access';
import type { TicketNoteRow, TicketRow } from '../../db/tables/tickets';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { assertCanWork } from '../assignments/service';
import { findLiveRoom } from '../places/service';
import {
  applyMove,
  lockTicket,
  openTicket,
  saveChange,
  tellAssignee,
  touched,
  type Act,
} from './changes';
import { saveTicket } from './queries';
import { findNote, insertNote } from './thread-queries';

const DETAILS = ['roomId', 'title', 'description'] as const;

async function assertRoomExists({ tx, caller }: Act, id: string): Promise<void> {
  found(await findLiveRoom(tx.db, { orgId: caller.orgId, id }), 'room_not_found');
}

async function edit(
  act: Act,
  ticket: TicketRow,
  detail: (typeof DETAILS)[number],
  value = ticket[detail],
): Promise<TicketRow> {
  if (value === ticket[detail]) return ticket;
  if (!supervises(act.caller) && ticket.createdBy !== act.caller.userId)
    throw new Problem('ticket_not_raised');
  if (ticket.status === 'cancelled') throw new Problem('ticket_cancelled');
  if (detail === 'roomId') await assertRoomExists(act, value);
  return saveChange(act, { ...ticket, [detail]: value }, detail);
}

async function assign(act: Act, from: TicketRow, assigneeId = from.assigneeId): Promise<TicketRow> {
  if (assigneeId === from.assigneeId) return from;
  if (!supervises(act.caller)) throw new Problem('ticket_not_assignable');
  if (from.status === 'cancelled') throw new Problem('ticket_cancelled');
  if (assigneeId) await assertCanWork(act.tx.db, from.orgId, assigneeId);
  const status = statusOnAssigning(assigneeId);
  const ticket = await saveChange(act, { ...from, assigneeId, status }, 'assigneeId');
  await tellAssignee(act, ticket, 'assigned');
  return ticket;
}

export async function createTicket(
  act: Act,
  { assigneeId, ...details }: TicketInput,
): Promise<TicketRow> {
  await assertRoomExists(act, details.roomId);
  const ticket = await openTicket(act, { ...details, id: newId(), problem: null });
  return assign(act, found(ticket), assigneeId);
}

export async function updateTicket(
  act: Act,
  id: string,
  changes: TicketChanges,
): Promise<TicketRow> {
  let ticket = found(await lockTicket(act, id), 'ticket_not_found');
  for (const detail of DETAILS) ticket = await edit(act, ticket, detail, changes[detail]);
  ticket = await assign(act, ticket, changes.assigneeId);

  const { status = ticket.status } = changes;
  const refusal = whyNotMove(ticket, status, act.caller.user);
  if (refusal) throw new Problem(refusal);
  return applyMove(act, ticket, status);
}

export async function addNote(
  act: Act,
  ticketId: string,
  { id = newId(), body, internal }: NoteInput,
): Promise<TicketNoteRow> {
  const { tx, caller } = act;
  const ticket = touched(found(await lockTicket(act, ticketId), 'ticket_not_found'), tx.now);
  const createdAt = ticket.updatedAt;
  const note = { id, ticketId, authorId: caller.userId, body, internal, createdAt };
  if (!(await insertNote(tx.db, note))) {
    const earlier = await findNote(tx.db, id);
    if (!isEqual({ ...earlier, createdAt }, note)) throw new Problem('id_reused');
    return earlier;
  }
  await saveTicket(tx.db, ticket);
  if (internal) await tellAssignee(act, ticket, 'note');
  return note;
}
