import type { Page, TicketQuery } from '@ronde/contract';
import { LIVE_STATUSES } from '@ronde/rules';
import { expressionBuilder, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { supervises } from '../../access';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import { readPage } from '../../db/page';
import { findsAny, insertIfNew } from '../../db/rows';
import type { Tables } from '../../db/tables';
import type { TicketRow } from '../../db/tables/tickets';

const KEPT_ON_PHONE = 200;

const eb = expressionBuilder<Tables, 'tickets'>();
const isLive = eb('status', 'in', LIVE_STATUSES);

function heldOrRaisedBy(userId: string): Expression<SqlBool> {
  return eb.or({ assigneeId: userId, createdBy: userId });
}

/** The one rule of who sees a ticket. */
function visibleTo(db: Db, caller: Caller): SelectQueryBuilder<Tables, 'tickets', object> {
  const tickets = db.selectFrom('tickets');
  return supervises(caller)
    ? tickets.where('orgId', '=', caller.orgId)
    : tickets.where(heldOrRaisedBy(caller.userId));
}

export function findTicket(db: Db, caller: Caller, id: string): Promise<TicketRow | undefined> {
  return visibleTo(db, caller).selectAll().where('id', '=', id).executeTakeFirst();
}

export function pageOfTickets(
  db: Db,
  caller: Caller,
  { status, ...page }: TicketQuery,
): Promise<Page<TicketRow>> {
  let tickets = visibleTo(db, caller).selectAll();
  if (status) tickets = tickets.where(status === 'live' ? isLive : eb('status', '=', status));
  return readPage(tickets, page, {
    by: [
      ['createdAt', 'number'],
      ['id', 'text'],
    ],
    descending: true,
  });
}

export function countLiveTickets(db: Db, caller: Caller): Promise<{ live: number }> {
  return visibleTo(db, caller)
    .select(eb.fn.countAll<number>().as('live'))
    .where(isLive)
    .executeTakeFirstOrThrow();
}

/** Those that the caller holds or raised, if they still need work or have changed lately. */
export function findOwnTickets(db: Db, caller: Caller, since: number): Promise<TicketRow[]> {
  return db
    .selectFrom('tickets')
    .selectAll()
    .where(heldOrRaisedBy(caller.userId))
    .where(isLive.or('updatedAt', '>', since))
    .orderBy('updatedAt', 'desc')
    .orderBy('id')
    .limit(KEPT_ON_PHONE)
    .execute();
}

/** For a supervisor, who still sees a ticket whoever holds it now. */
export function findTicketsMovedBy(db: Db, caller: Caller, since: number): Promise<TicketRow[]> {
  const moved = db
    .selectFrom('ticketMoves')
    .select('ticketId')
    .where('userId', '=', caller.userId)
    .where('syncedAt', '>', since);
  return db.selectFrom('tickets').selectAll().where('id', 'in', moved).orderBy('id').execute();
}

export function hasLiveStickerTicket(db: Db, roomId: string): Promise<boolean> {
  const tickets = db
    .selectFrom('tickets')
    .select('id')
    .where(eb.and({ roomId, problem: 'sticker_missing' }))
    .where(isLive);
  return findsAny(tickets);
}

/** False when the id is taken. */
export async function insertTicket(db: Db, row: TicketRow): Promise<boolean> {
  return insertIfNew(db.insertInto('tickets').values(row));
}

export async function saveTicket(db: Db, { id, orgId, ...values }: TicketRow): Promise<void> {
  await db.updateTable('tickets').set(values).where(eb.and({ id, orgId })).execute();
}

export async function deleteTicket(db: Db, { id, orgId }: TicketRow): Promise<void> {
  await db.deleteFrom('tickets').where(eb.and({ id, orgId })).execute();
}
