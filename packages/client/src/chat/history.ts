// Messages come by socket, as the answer to a send, and in pages, in any order and more than once.
// Guarantee: a thread is an unbroken run of message numbers, so it has no gap and no repeat.
import type { Channel, Message, Page } from '@ronde/contract';

export interface Thread {
  /** Oldest first. */
  messages: Message[];
  /** The cursor of the page before these, or null at the channel's start. */
  earlier: string | null;
}

function lastNumberOf({ messages }: Thread): number {
  return messages.at(-1)?.number ?? 0;
}

/** Any message but the next is left out: it is a repeat, or history must first fill the gap. */
export function withMessage(thread: Thread, message: Message): Thread {
  const isNext = message.number === lastNumberOf(thread) + 1;
  return isNext ? { ...thread, messages: [...thread.messages, message] } : thread;
}

/** The page is newest first. What was held stays only if the page joins on to it. */
export function withLatestPage(thread: Thread | undefined, page: Page<Message>): Thread {
  const latest = [...page.items].reverse();
  const firstNumber = latest[0]?.number ?? 0;
  const before = thread?.messages.filter(({ number }) => number < firstNumber) ?? [];
  return thread && before.at(-1)?.number === firstNumber - 1
    ? { ...thread, messages: [...before, ...latest] }
    : { messages: latest, earlier: page.nextCursor };
}

export function withEarlierPage(thread: Thread, page: Page<Message>): Thread {
  return { messages: [...[...page.items].reverse(), ...thread.messages], earlier: page.nextCursor };
}

export function channelWithMessage(channel: Channel, message: Message, userId: string): Channel {
  if (message.channelId !== channel.id || message.number !== channel.lastNumber + 1) return channel;
  const unread = channel.unread + (message.senderId === userId ? 0 : 1);
  return { ...channel, lastNumber: message.number, lastMessage: message, unread };
}

export function channelReadUpTo(channel: Channel, number = 0): Channel {
  const unread = Math.max(0, channel.lastNumber - number);
  return unread < channel.unread ? { ...channel, unread } : channel;
}
