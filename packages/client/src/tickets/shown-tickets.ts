import { toInstant, type Ticket, type TicketWithNotes } from '@ronde/contract';
import { correctTime, PROBLEM_TITLES, whyNotMove } from '@ronde/rules';
import type { AccountState } from '../account/core';
import { unsettledItems, type OutboxState } from '../outbox/outbox';

/** `pending` while the server has yet to hear of something that was done to it on this phone. */
export type Shown<T extends Ticket> = T & { pending: boolean };

type Held = Pick<AccountState, 'user' | 'places' | 'snapshot'>;
type Unsettled = Pick<OutboxState, 'pending' | 'sent'>;

function reportedTickets({ user, places }: Held, outbox: Unsettled): TicketWithNotes[] {
  return unsettledItems(outbox, 'uploadTicketReports').flatMap((report) => {
    const { id, roomId, problem, description = '' } = report;
    const room = places.room(roomId);
    // Only the server knows whether the room has a repair ticket already.
    if (!room || problem === 'sticker_missing') return [];
    return {
      id,
      orgId: user.orgId,
      roomId,
      room,
      title: PROBLEM_TITLES[problem][user.language],
      description,
      problem,
      status: 'open',
      assigneeId: null,
      assigneeName: null,
      createdBy: user.id,
      createdByName: user.displayName,
      createdAt: toInstant(correctTime(Date.parse(report.at), report.clockOffsetMs ?? 0).at),
      // Any copy from the server is later.
      updatedAt: toInstant(0),
      notes: [],
    };
  });
}

/** The latest copy of each ticket, newest ticket first. */
export function latestCopies<T extends Ticket>(copies: readonly T[]): T[] {
  const latest = new Map<string, T>();
  for (const copy of copies) {
    if (copy.updatedAt > (latest.get(copy.id)?.updatedAt ?? '')) latest.set(copy.id, copy);
  }
  const keyOf = ({ createdAt, id }: T): string => createdAt + id;
  return [...latest.values()].sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
}

/** The tickets that the phone can show with no network: the snapshot's, and those reported since. */
export function heldTickets(held: Held, outbox: Unsettled): TicketWithNotes[] {
  return latestCopies([...(held.snapshot?.tickets ?? []), ...reportedTickets(held, outbox)]);
}

/** Lays this phone's moves over the tickets, judged by the rule that the server will apply. */
export function withOwnMoves<T extends Ticket>(
  tickets: readonly T[],
  mover: Held['user'],
  outbox: Unsettled,
): Shown<T>[] {
  const moves = unsettledItems(outbox, 'uploadTicketMoves');
  const pendingIds = new Set(outbox.pending.map(({ item }) => item.id));
  return tickets.map((ticket) => {
    const shown = { ...ticket, pending: pendingIds.has(ticket.id) };
    for (const { id, ticketId, status, seenStatus } of moves) {
      if (ticketId !== ticket.id) continue;
      if (!whyNotMove(shown, status, mover, seenStatus)) shown.status = status;
      shown.pending ||= pendingIds.has(id);
    }
    return shown;
  });
}
