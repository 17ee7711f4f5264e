import { ticketEndpoints } from '@ronde/contract';
import type { Caller, Tx } from '../../context';
import { implement } from '../../http/handlers';
import { found } from '../../problem';
import { receiveUpload } from '../uploads/service';
import { lockTicket, type Act } from './changes';
import { addNote, createTicket, updateTicket } from './editing';
import { countLiveTickets, deleteTicket, findTicket, pageOfTickets } from './queries';
import { moveQueue, reportQueue } from './queues';
import { toDetail, toNote, toTickets } from './views';

const actNow = (tx: Tx, caller: Caller): Act => ({ tx, caller, at: tx.now });

export const ticketHandlers = implement(ticketEndpoints, {
  async listTickets({ db }, { caller, query }) {
    const { items, nextCursor } = await pageOfTickets(db, caller, query);
    return { items: await toTickets(db, caller.orgId, items), nextCursor };
  },

  countTickets: ({ db }, { caller }) => countLiveTickets(db, caller),

  getTicket: async ({ db }, { caller, params }) =>
    toDetail(db, found(await findTicket(db, caller, params.id), 'ticket_not_found')),

  createTicket: (ctx, { caller, body }) =>
    ctx.write(async (tx) => toDetail(tx.db, await createTicket(actNow(tx, caller), body))),

  updateTicket: (ctx, { caller, params, body }) =>
    ctx.write(async (tx) =>
      toDetail(tx.db, await updateTicket(actNow(tx, caller), params.id, body)),
    ),

  deleteTicket: (ctx, { caller, params }) =>
    ctx.write(async (tx) => {
      const ticket = found(await lockTicket(actNow(tx, caller), params.id), 'ticket_not_found');
      await deleteTicket(tx.db, ticket);
    }),

  async addTicketNote(ctx, { caller, params, body }) {
    const note = await ctx.write((tx) => addNote(actNow(tx, caller), params.id, body));
    return toNote(note, caller.user.displayName);
  },

  uploadTicketMoves: (ctx, { caller, body }) =>
    ctx.write((tx) => receiveUpload(tx, caller, body, moveQueue)),

  uploadTicketReports: (ctx, { caller, body }) =>
    ctx.write((tx) => receiveUpload(tx, caller, body, reportQueue)),
});
