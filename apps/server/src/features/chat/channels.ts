import type { Channel, ChannelChanges, ChannelInput, ChannelQuery } from '@ronde/contract';
import { groupBy, idsOf, unique } from '@ronde/rules';
import { clamp } from 'es-toolkit';
import type { Caller, Tx } from '../../context';
import type { Db } from '../../db/database';
import type { ChannelRow } from '../../db/tables/chat';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { countKept, findLastMessages } from './message-queries';
import { toMessage } from './messages';
import {
  addMembers,
  findActiveUserIds,
  findChannel,
  findMembers,
  findSeen,
  keepChannel,
  keepOnlyMembers,
  renameChannel,
} from './queries';
import { teamChannelName } from './service';

/** Signalled when this person has joined or left a channel, or one of theirs has changed. */
export function channelsTopic(userId: string): string {
  return `channels:${userId}`;
}

async function assertColleagues(db: Db, orgId: string, userIds: string[]): Promise<void> {
  const colleagues = await findActiveUserIds(db, orgId, userIds);
  if (colleagues.length < userIds.length) throw new Problem('person_not_found');
}

export async function createChannel(
  tx: Tx,
  { orgId, userId }: Caller,
  { kind, memberIds: named, title = null }: ChannelInput,
): Promise<ChannelRow> {
  const memberIds = unique([...named, userId]).sort();
  const isDirect = kind === 'direct';
  if (isDirect && memberIds.length !== 2) throw new Problem('bad_direct_channel');
  await assertColleagues(tx.db, orgId, memberIds);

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

export async function updateChannel(
  tx: Tx,
  caller: Caller,
  id: string,
  { memberIds, title }: ChannelChanges,
): Promise<ChannelRow> {
  await tx.lock('channels', id);
  const channel = found(await findChannel(tx.db, caller, id));
  if (channel.kind === 'direct' || channel.everyone) throw new Problem('channel_fixed');
  const before = (await findMembers(tx.db, [id])).map(({ userId }) => userId);
  const newcomers = unique(memberIds).filter((userId) => !before.includes(userId));
  await assertColleagues(tx.db, caller.orgId, newcomers);

  await keepOnlyMembers(tx.db, id, [...memberIds, caller.userId]);
  await addMembers(tx.db, id, newcomers);
  await renameChannel(tx.db, id, title);
  for (const userId of [...before, ...newcomers]) tx.signal(channelsTopic(userId));
  return { ...channel, title };
}

export async function toChannels(
  db: Db,
  { orgId, userId }: Caller,
  rows: ChannelRow[],
  listed: ChannelQuery['members'],
): Promise<Channel[]> {
  const ids = idsOf(rows);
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
