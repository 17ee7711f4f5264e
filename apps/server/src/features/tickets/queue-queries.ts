import { writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import type { TicketMoveRow, TicketReportRow } from '../../db/tables/tickets';

export function findMovesById(db: Db, ids: string[]): Promise<TicketMoveRow[]> {
  return db.selectFrom('ticketMoves').selectAll().where('id', 'in', ids).execute();
}

export function insertMoves(db: Db, moves: TicketMoveRow[]): Promise<void> {
  return writeAll(moves, (part) => db.insertInto('ticketMoves').values(part));
}

export function findReportsById(db: Db, ids: string[]): Promise<TicketReportRow[]> {
  return db.selectFrom('ticketReports').selectAll().where('id', 'in', ids).execute();
}

export function insertReports(db: Db, reports: TicketReportRow[]): Promise<void> {
  return writeAll(reports, (part) => db.insertInto('ticketReports').values(part));
}
