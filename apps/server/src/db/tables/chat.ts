import type { Channel, Message } from '@ronde/contract';

export type ChannelRow = Pick<
  Channel,
  'id' | 'orgId' | 'kind' | 'name' | 'title' | 'everyone' | 'lastNumber'
>;

/** In the channel for everyone, a person has a row only once they have read or written. */
export interface ChannelMemberRow {
  channelId: string;
  userId: string;
  /** How many of its messages they have read or written. */
  seen: number;
}

export interface MessageRow extends Omit<Message, 'senderName' | 'sentAt'> {
  sentAt: number;
}
