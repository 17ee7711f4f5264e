import type { Channel, ChannelInput, Message, Page } from '@ronde/contract';
import { createStore } from 'zustand/vanilla';
import type { AccountCore } from '../account/core';
import { allPages } from '../api/create-api';
import { ApiError } from '../api/errors';
import { retrying } from '../support/retry';
import type { Readable } from '../support/store';
import {
  channelReadUpTo,
  channelWithMessage,
  withEarlierPage,
  withLatestPage,
  withMessage,
  type Thread,
} from './history';

const PAGE_SIZE = 50;

export interface InboxState {
  /** Undefined until the server has answered. */
  channels?: Channel[];
  /** By channel, for those that have been opened. */
  threads: Partial<Record<string, Thread>>;
  /** Why the latest catching up failed. */
  error: Error | null;
}

export interface Inbox {
  state: Readable<InboxState>;
  receive: (message: Message) => void;
  /** Reads from history whatever the socket may have missed. */
  catchUp: () => void;
  /** Keeps this channel's thread up to date, until the function that it answers with is called. */
  watch: (channelId: string) => () => void;
  createChannel: (input: ChannelInput) => Promise<Channel>;
  loadEarlier: (channelId: string) => Promise<void>;
  markRead: (channelId: string, number: number) => void;
}

export function createInbox({ api, scope, userId }: AccountCore, isWanted: () => boolean): Inbox {
  const state = createStore<InboxState>(() => ({ threads: {}, error: null }));
  const watched = new Set<{ channelId: string }>();
  /** By channel, what has been read here and is not yet known to the server. */
  const unreported = new Map<string, number>();
  /** What has arrived while catching up, which an answer on its way may not hold. */
  let arrivals: Message[] | undefined;

  function setThread(channelId: string, thread: Thread): void {
    state.setState(({ threads }) => ({ threads: { ...threads, [channelId]: thread } }));
  }

  function readPage(id: string, cursor?: string): Promise<Page<Message>> {
    return api.listMessages({
      params: { id },
      query: { order: 'newest', limit: PAGE_SIZE, cursor },
    });
  }

  function setChannels(channels: Channel[], messages: Message[] = []): void {
    const current = channels
      .map((channel) =>
        messages.reduce((held, next) => channelWithMessage(held, next, userId), channel),
      )
      .map((channel) => channelReadUpTo(channel, unreported.get(channel.id)));
    state.setState({ channels: current });
  }

  function isBehind({ id, lastMessage }: Channel): boolean {
    const thread = state.getState().threads[id];
    const isWatched = [...watched].some(({ channelId }) => channelId === id);
    // By id, since a restored server gives the numbers of the messages that it lost to new ones.
    return isWatched && (!thread || thread.messages.at(-1)?.id !== lastMessage?.id);
  }

  async function reportReads(): Promise<void> {
    for (const [id, number] of [...unreported]) {
      await api.markChannelRead({ params: { id }, body: { number } }).catch((error: unknown) => {
        // They may have been taken out of the channel since.
        if (!(error instanceof ApiError && error.status === 404)) throw error;
      });
      if (unreported.get(id) === number) unreported.delete(id);
    }
  }

  async function readHistory(arrived: Message[]): Promise<void> {
    const channels = await allPages((page) =>
      api.listChannels({ query: { ...page, members: 'named' } }),
    );
    setChannels(channels, arrived);
    for (const { id } of state.getState().channels?.filter(isBehind) ?? []) {
      const page = await readPage(id);
      const thread = withLatestPage(state.getState().threads[id], page);
      setThread(
        id,
        arrived.filter(({ channelId }) => channelId === id).reduce(withMessage, thread),
      );
    }
  }

  // Reads and history share one lane, so that no list of channels predates a read that was reported.
  let isStale = false;
  const sync = retrying(scope, async () => {
    if (!isWanted()) return;
    try {
      await reportReads();
      if (!isStale) return;
      isStale = false;
      await readHistory((arrivals = []));
      state.setState({ error: null });
    } catch (error) {
      isStale = true;
      state.setState({ error: error as Error });
      throw error;
    } finally {
      arrivals = undefined;
    }
  });

  function catchUp(): void {
    isStale = true;
    sync();
  }

  return {
    state,
    catchUp,
    receive(message) {
      arrivals?.push(message);
      const { channels, threads } = state.getState();
      const thread = threads[message.channelId];
      if (thread) setThread(message.channelId, withMessage(thread, message));
      if (channels) setChannels(channels, [message]);
      const channel = channels?.find(({ id }) => id === message.channelId);
      if (!channel || message.number > channel.lastNumber + 1) catchUp();
    },
    watch(channelId) {
      const watcher = { channelId };
      watched.add(watcher);
      catchUp();
      return () => void watched.delete(watcher);
    },
    async createChannel(body) {
      const channel = await api.createChannel({ body });
      const { channels } = state.getState();
      if (channels?.every(({ id }) => id !== channel.id)) setChannels([...channels, channel]);
      return channel;
    },
    async loadEarlier(channelId) {
      const cursor = state.getState().threads[channelId]?.earlier;
      if (!cursor) return;
      const page = await readPage(channelId, cursor);
      const thread = state.getState().threads[channelId];
      if (thread?.earlier === cursor) setThread(channelId, withEarlierPage(thread, page));
    },
    markRead(channelId, number) {
      unreported.set(channelId, number);
      setChannels(state.getState().channels ?? []);
      sync();
    },
  };
}
