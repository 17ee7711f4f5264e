// What hangs from a ticket. Callers have found the ticket first, and so have the right to it.
import type { Db } from '../../db/database';
import { insertIfNew } from '../../db/rows';
import type { TicketChangeRow, TicketNoteRow } from '../../db/tables/tickets';

export function findNotes(db: Db, ticketIds: string[]): Promise<TicketNoteRow[]> {
  return db
    .selectFrom('ticketNotes')
    .selectAll()
    .where('ticketId', 'in', ticketIds)
    .orderBy('createdAt')
    .execute();
}

export function findNote(db: Db, id: string): Promise<TicketNoteRow> {
  return db.selectFrom('ticketNotes').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** False when the id is taken. */
export async function insertNote(db: Db, row: TicketNoteRow): Promise<boolean> {
  return insertIfNew(db.insertInto('ticketNotes').values(row));
}

export function findHistory(db: Db, ticketId: string): Promise<TicketChangeRow[]> {
  return db
    .selectFrom('ticketChanges')
    .selectAll()
    .where('ticketId', '=', ticketId)
    .orderBy('appliedAt')
    .execute();
}

export async function insertChange(db: Db, row: TicketChangeRow): Promise<void> {
  await db.insertInto('ticketChanges').values(row).execute();
}
