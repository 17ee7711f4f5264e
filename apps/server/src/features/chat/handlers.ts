import { chatEndpoints } from '@ronde/contract';
import { mapPage } from '../../db/page';
import { implement } from '../../http/handlers';
import { found } from '../../problem';
import { createChannel, toChannels, updateChannel } from './channels';
import { pageOfMessages } from './message-queries';
import { sendMessage, toMessage } from './messages';
import { findChannel, pageOfChannels, raiseSeen } from './queries';

export const chatHandlers = implement(chatEndpoints, {
  async listChannels({ db }, { caller, query }) {
    const { items, nextCursor } = await pageOfChannels(db, caller, query);
    return { items: await toChannels(db, caller, items, query.members), nextCursor };
  },

  async createChannel(ctx, { caller, body }) {
    const row = await ctx.write((tx) => createChannel(tx, caller, body));
    const [channel] = await toChannels(ctx.db, caller, [row], 'named');
    return found(channel);
  },

  async updateChannel(ctx, { caller, params, body }) {
    const row = await ctx.write((tx) => updateChannel(tx, caller, params.id, body));
    const [channel] = await toChannels(ctx.db, caller, [row], 'named');
    return found(channel);
  },

  async listMessages({ db }, { caller, params, query }) {
    const { id } = found(await findChannel(db, caller, params.id));
    return mapPage(await pageOfMessages(db, id, query), toMessage);
  },

  sendMessage: (ctx, { caller, params, body }) =>
    ctx.write((tx) => sendMessage(tx, caller, params.id, body)),

  markChannelRead: (ctx, { caller, params, body }) =>
    ctx.write(async ({ db }) => {
      const { id: channelId, lastNumber } = found(await findChannel(db, caller, params.id));
      const seen = Math.min(body.number, lastNumber);
      await raiseSeen(db, { channelId, userId: caller.userId, seen });
    }),
});
