// The steps that the direct and the queued calls share, so that both leave the same history and
// send the same notifications.
import { ticketTitle, type TicketStatus } from '@ronde/rules';
import { hasModule } from '../../access';
import type { Caller, Tx } from '../../context';
import type { TicketChangeRow, TicketRow } from '../../db/tables/tickets';
import { newId } from '../../ids';
import { found } from '../../problem';
import { notify } from '../notifications/service';
import { findRoomLabels } from '../places/service';
import { isOnShift } from '../shifts/service';
import { findUser } from '../users/service';
import { findTicket, insertTicket, saveTicket } from './queries';
import { ticketText, type TicketEvent } from './text';
import { insertChange } from './thread-queries';

/** Who acts, and when they did. */
export interface Act {
  tx: Tx;
  caller: Caller;
  at: number;
}

type ChangeKind = TicketChangeRow['kind'];

function record({ tx, caller, at }: Act, ticket: TicketRow, kind: ChangeKind): Promise<void> {
  const { id: ticketId, status, assigneeId, updatedAt: appliedAt } = ticket;
  const change = { ticketId, actorId: caller.userId, kind, status, assigneeId, at, appliedAt };
  return insertChange(tx.db, { id: newId(), ...change });
}

export async function lockTicket({ tx, caller }: Act, id: string): Promise<TicketRow | undefined> {
  await tx.lock('tickets', id);
  return findTicket(tx.db, caller, id);
}

/** Undefined when the id is taken. */
export async function openTicket(
  act: Act,
  fields: Pick<TicketRow, 'id' | 'roomId' | 'title' | 'description' | 'problem'>,
): Promise<TicketRow | undefined> {
  const { tx, caller, at } = act;
  const ticket: TicketRow = {
    ...fields,
    orgId: caller.orgId,
    status: 'open',
    assigneeId: null,
    createdBy: caller.userId,
    createdAt: at,
    updatedAt: tx.now,
  };
  if (!(await insertTicket(tx.db, ticket))) return undefined;
  await record(act, ticket, 'created');
  return ticket;
}

export function touched(ticket: TicketRow, now: number): TicketRow {
  return { ...ticket, updatedAt: Math.max(now, ticket.updatedAt + 1) };
}

export async function saveChange(
  act: Act,
  changed: TicketRow,
  kind: ChangeKind,
): Promise<TicketRow> {
  const ticket = touched(changed, act.tx.now);
  await saveTicket(act.tx.db, ticket);
  await record(act, ticket, kind);
  return ticket;
}

/** The move must have been judged allowed. */
export async function applyMove(
  act: Act,
  from: TicketRow,
  status: TicketStatus,
): Promise<TicketRow> {
  if (status === from.status) return from;
  const ticket = await saveChange(act, { ...from, status }, 'status');
  await tellAssignee(act, ticket, 'status');
  return ticket;
}

/** Only while they are on shift, and never of their own action. */
export async function tellAssignee(
  { tx, caller }: Act,
  ticket: TicketRow,
  event: TicketEvent,
): Promise<void> {
  const { id: ticketId, orgId, roomId, assigneeId: userId } = ticket;
  if (!userId || userId === caller.userId) return;
  if (!hasModule(caller.organisation, 'tickets')) return;
  if (!(await isOnShift(tx.db, { orgId, userId }))) return;

  const room = found((await findRoomLabels(tx.db, orgId, [roomId])).get(roomId));
  await notify(tx, [found(await findUser(tx.db, { orgId, id: userId }))], {
    event: { type: 'ticket', ticketId, event },
    cause: `ticket:${ticketId}`,
    text(language) {
      const text = ticketText[language];
      return {
        title: event === 'status' ? text.status[ticket.status] : text[event],
        body: text.body(ticketTitle(ticket, language), room.roomNumber),
      };
    },
  });
}
