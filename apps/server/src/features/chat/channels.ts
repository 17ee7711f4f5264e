import type { Channel, ChannelInput, ChannelQuery } from '@ronde/contract';
import { groupBy, unique } from '@ronde/rules';
import { clamp } from 'es-toolkit';
import type { Caller, Tx } from '../../context';
import type { Db } from '../../db/database';
import type { ChannelRow } from '../../db/tables/chat';
import { newId } from '../../ids';
import { Problem } from '../../problem';
import { countKept, findLastMessages } from './message-queries';
import { toMessage } from './messages';
import { addMembers, findActiveUserIds, findMembers, findSeen, keepChannel } from './queries';
import { teamChannelName } from './service';

/** Signalled when this person has joined a channel. */
export function channelsTopic(userId: string): string {
  return `channels:${userId}`;
}

export async function createChannel(
  tx: Tx,
  { orgId, userId }: Caller,
  { kind, memberIds: named, title = null }: ChannelInput,
): Promise<ChannelRow> {
  const memberIds = unique([...named, userId]).sort();
  const isDirect = kind === 'direct';
  if (isDirect && memberIds.length !== 2) throw new Problem('bad_direct_channel');
  const colleagues = await findActiveUserIds(tx.db, orgId, memberIds);
  if (colleagues.length < memberIds.length) throw new Problem('person_not_found');

  const id = newId();
  const channel = await keepChannel(tx.db, {
    id,
    orgId,
    kind,
    name: isDirect ? `dm:${memberIds.join(':')}` : `${teamChannelName(orgId)}:${id}`,
    title: isDirect ? null : title,
    everyone: false,
    lastNumber: 0,
  });
  if (channel.id === id) {
    await addMembers(tx.db, id, memberIds);
    for (const memberId of memberIds) tx.signal(channelsTopic(memberId));
  }
  return channel;
}

export async function toChannels(
  db: Db,
  { orgId, userId }: Caller,
  rows: ChannelRow[],
  listed: ChannelQuery['members'],
): Promise<Channel[]> {
  const ids = rows.map(({ id }) => id);
  const withNamedMembers = rows.filter(({ everyone }) => !everyone).map(({ id }) => id);
  const members = groupBy(await findMembers(db, withNamedMembers), ({ channelId }) => channelId);
  const lastMessages = groupBy(await findLastMessages(db, ids), ({ channelId }) => channelId);
  const seen = await findSeen(db, userId, ids);
  const kept = await countKept(db, ids);
  const everyone = listed === 'all' ? await findActiveUserIds(db, orgId) : [];

  return rows.map((row) => {
    const people = members.get(row.id) ?? [];
    const other = people.find((member) => row.kind === 'direct' && member.userId !== userId);
    const lastMessage = lastMessages.get(row.id)?.[0];
    return {
      ...row,
      memberIds: row.everyone ? everyone : people.map((member) => member.userId),
      otherName: other?.displayName ?? null,
      lastMessage: lastMessage ? toMessage(lastMessage) : null,
      unread: clamp(row.lastNumber - (seen.get(row.id) ?? 0), 0, kept.get(row.id) ?? 0),
    };
  });
}
