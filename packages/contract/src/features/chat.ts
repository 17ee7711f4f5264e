import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, clearable, done, id, instant, text } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems } from '../core/problem';

export const chatProblems = defineProblems({
  bad_direct_channel: {
    status: 400,
    message: 'A direct conversation is between you and one other person.',
    field: 'memberIds',
  },
  channel_fixed: { status: 409, message: 'The members of this conversation can’t be changed.' },
});

const message = z.object({
  id,
  channelId: id,
  /** Counts from 1 in each channel, with no holes. */
  number: z.number(),
  senderId: id,
  senderName: z.string(),
  body: z.string(),
  sentAt: instant,
});
export type Message = z.output<typeof message>;

export const messageInput = z.object({ id, body: text(1, 1000) });
export type MessageInput = z.output<typeof messageInput>;

const kind = z.enum(['team', 'direct']);

const channel = z.object({
  id,
  orgId: id,
  kind,
  /** `org:{orgId}:team`, `dm:{a}:{b}`, or `org:{orgId}:team:{id}` for a further team. */
  name: z.string(),
  title: z.string().nullable(),
  /** The whole organisation belongs to it. */
  everyone: z.boolean(),
  memberIds: z.array(id),
  /** In a direct channel, the other person. */
  otherName: z.string().nullable(),
  lastNumber: z.number(),
  lastMessage: message.nullable(),
  unread: z.number(),
});
export type Channel = z.output<typeof channel>;

const channelTitle = text(1, 60);

const channelInput = z.object({
  kind,
  memberIds: z.array(id).min(1).max(1000),
  title: clearable(channelTitle),
});
export type ChannelInput = z.output<typeof channelInput>;

export const channelChanges = z.object({
  memberIds: channelInput.shape.memberIds,
  title: channelTitle,
});
export type ChannelChanges = z.output<typeof channelChanges>;

const channelQuery = pageQuery.extend({
  /** `named` leaves `memberIds` empty where it would list the whole organisation. */
  members: z.enum(['all', 'named']).default('all'),
});
export type ChannelQuery = z.output<typeof channelQuery>;

const messageQuery = pageQuery.extend({ order: z.enum(['oldest', 'newest']).default('oldest') });
export type MessageQuery = z.output<typeof messageQuery>;

export const CHAT_SOCKET_PATH = '/chat';

/** A client's first frame. */
export const helloFrame = z.object({ token: z.string() });
export const pingFrame = z.object({ type: z.literal('ping') });
export type ClientFrame = z.output<typeof helloFrame | typeof pingFrame>;

export const serverFrame = z.discriminatedUnion('type', [
  /** From here on every new message comes. It is sent again when the person's channels may have changed. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('message'), channel: z.string(), message }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerFrame = z.output<typeof serverFrame>;

export function parseFrame<Frame>(schema: z.ZodType<Frame>, json: string): Frame | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

const call = { access: 'employee', module: 'chat' } as const;

export const chatEndpoints = defineEndpoints({
  listChannels: {
    ...call,
    method: 'GET',
    path: '/channels',
    summary: 'List the caller’s channels, with their unread counts',
    query: channelQuery,
    response: listOf(channel),
  },
  createChannel: {
    ...call,
    method: 'POST',
    path: '/channels',
    summary: 'Open a channel; two people always get the same direct one',
    body: channelInput,
    response: channel,
  },
  updateChannel: {
    ...call,
    method: 'PUT',
    path: '/channels/:id',
    summary:
      'Set the name and members of one of the caller’s team channels; the caller stays in it',
    access: 'supervisor',
    params: byId,
    body: channelChanges,
    response: channel,
  },
  listMessages: {
    ...call,
    method: 'GET',
    path: '/channels/:id/messages',
    summary: 'List a channel’s messages',
    params: byId,
    query: messageQuery,
    response: listOf(message),
  },
  sendMessage: {
    ...call,
    method: 'POST',
    path: '/channels/:id/messages',
    summary: 'Send a message, once for each id',
    params: byId,
    body: messageInput,
    response: message,
  },
  markChannelRead: {
    ...call,
    method: 'POST',
    path: '/channels/:id/read',
    summary: 'Mark the messages up to this number as read',
    params: byId,
    body: z.object({ number: z.int().min(0) }),
    response: done,
  },
});
