import {
  toInstant,
  type Ticket,
  type TicketDetail,
  type TicketNote,
  type TicketWithNotes,
} from '@ronde/contract';
import { groupBy, idsOf } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { TicketNoteRow, TicketRow } from '../../db/tables/tickets';
import { found } from '../../problem';
import { findRoomLabels } from '../places/service';
import { findNames } from '../users/service';
import { findHistory, findNotes } from './thread-queries';

export function toNote(note: TicketNoteRow, authorName: string): TicketNote {
  return { ...note, authorName, createdAt: toInstant(note.createdAt) };
}

export async function toTickets(db: Db, orgId: string, rows: TicketRow[]): Promise<Ticket[]> {
  const roomIds = rows.map(({ roomId }) => roomId);
  const userIds = rows.flatMap(({ createdBy, assigneeId }) => [createdBy, assigneeId ?? createdBy]);
  const rooms = await findRoomLabels(db, orgId, roomIds);
  const names = await findNames(db, orgId, userIds);
  return rows.map((row) => ({
    ...row,
    room: found(rooms.get(row.roomId)),
    assigneeName: row.assigneeId && found(names.get(row.assigneeId)),
    createdByName: found(names.get(row.createdBy)),
    createdAt: toInstant(row.createdAt),
    updatedAt: toInstant(row.updatedAt),
  }));
}

export async function withNotes(
  db: Db,
  orgId: string,
  rows: TicketRow[],
): Promise<TicketWithNotes[]> {
  if (rows.length === 0) return [];
  const notes = await findNotes(db, idsOf(rows));
  const authorIds = notes.map(({ authorId }) => authorId);
  const names = await findNames(db, orgId, authorIds);
  const threads = groupBy(
    notes.map((note) => toNote(note, found(names.get(note.authorId)))),
    ({ ticketId }) => ticketId,
  );
  const tickets = await toTickets(db, orgId, rows);
  return tickets.map((ticket) => ({ ...ticket, notes: threads.get(ticket.id) ?? [] }));
}

export async function toDetail(db: Db, row: TicketRow): Promise<TicketDetail> {
  const [ticket] = await withNotes(db, row.orgId, [row]);
  const changes = await findHistory(db, row.id);
  const userIds = changes.flatMap(({ actorId, assigneeId }) => [actorId, assigneeId ?? actorId]);
  const names = await findNames(db, row.orgId, userIds);
  const history = changes.map((change) => ({
    ...change,
    at: toInstant(change.at),
    actorName: found(names.get(change.actorId)),
    assigneeName: change.assigneeId && found(names.get(change.assigneeId)),
  }));
  return { ...found(ticket), history };
}
