// Every message reaches a socket the same way, whichever server took it: a signal says "look
// again", and this server reads the channel's new rows once for all of its sockets.
import type { ServerFrame } from '@ronde/contract';
import type { Context } from '../../context';
import type { ChannelRow } from '../../db/tables/chat';
import { oneAtATime } from '../../one-at-a-time';
import { findMessagesAfter } from './message-queries';
import { messagesTopic, toMessage } from './messages';

export interface Follower {
  send: (json: string) => void;
  fail: (error: unknown) => void;
}

export interface Hub {
  /** Passes on the messages after `lastNumber`. Returns the way to stop. */
  follow(channel: ChannelRow, follower: Follower): () => void;
}

interface Feed {
  followers: Set<Follower>;
  stopListening: () => void;
}

function openFeed(ctx: Context, { id, name, lastNumber }: ChannelRow): Feed {
  const followers = new Set<Follower>();
  let passedOn = lastNumber;

  async function passOn(): Promise<void> {
    for (const row of await findMessagesAfter(ctx.db, id, passedOn)) {
      const frame: ServerFrame = { type: 'message', channel: name, message: toMessage(row) };
      const json = JSON.stringify(frame);
      followers.forEach(({ send }) => send(json));
      passedOn = row.number;
    }
  }

  const look = oneAtATime(passOn, (error) => followers.forEach(({ fail }) => fail(error)));
  return { followers, stopListening: ctx.listen(messagesTopic(id), look.run) };
}

export function createHub(ctx: Context): Hub {
  const feeds = new Map<string, Feed>();
  return {
    follow(channel, follower) {
      const feed = feeds.get(channel.id) ?? openFeed(ctx, channel);
      feeds.set(channel.id, feed);
      feed.followers.add(follower);
      return () => {
        feed.followers.delete(follower);
        if (feed.followers.size > 0) return;
        feed.stopListening();
        feeds.delete(channel.id);
      };
    },
  };
}
