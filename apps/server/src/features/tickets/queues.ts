import { ticketEndpoints, type TicketMoveItem, type TicketReportItem } from '@ronde/contract';
import { idsOf, PROBLEM_TITLES, whyNotMove } from '@ronde/rules';
import { findRoomLabels } from '../places/service';
import type { Queue } from '../uploads/service';
import { applyMove, lockTicket, openTicket } from './changes';
import { hasLiveStickerTicket } from './queries';
import { findMovesById, findReportsById, insertMoves, insertReports } from './queue-queries';

export const moveQueue: Queue<TicketMoveItem> = {
  endpoint: ticketEndpoints.uploadTicketMoves,
  open: async (tx, caller, moves) => ({
    known: await findMovesById(tx.db, idsOf(moves)),
    async judge({ ticketId, status, seenStatus, at }) {
      const act = { tx, caller, at };
      const ticket = await lockTicket(act, ticketId);
      if (!ticket) return 'ticket_not_found';
      const refusal = whyNotMove(ticket, status, caller.user, seenStatus);
      if (refusal) return refusal;
      await applyMove(act, ticket, status);
      return 'stored';
    },
    save: (stored) => insertMoves(tx.db, stored),
  }),
};

export const reportQueue: Queue<TicketReportItem> = {
  endpoint: ticketEndpoints.uploadTicketReports,
  async open(tx, caller, reports) {
    // Deleted rooms count too: the phone still showed them.
    const roomIds = reports.map(({ roomId }) => roomId);
    const rooms = await findRoomLabels(tx.db, caller.orgId, roomIds);
    return {
      known: await findReportsById(tx.db, idsOf(reports)),
      async judge({ id, roomId, problem, description, at }) {
        if (!rooms.has(roomId)) return 'room_not_found';
        if (problem === 'sticker_missing') {
          await tx.lock('rooms', roomId);
          if (await hasLiveStickerTicket(tx.db, roomId)) return 'stored';
        }
        const title = PROBLEM_TITLES[problem][caller.user.language];
        const fields = { id, roomId, title, description, problem };
        return (await openTicket({ tx, caller, at }, fields)) ? 'stored' : 'id_reused';
      },
      save: (stored) => insertReports(tx.db, stored),
    };
  },
};
