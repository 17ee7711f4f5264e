import { toInstant, type Message, type MessageInput } from '@ronde/contract';
import type { Caller, Tx } from '../../context';
import { found } from '../../problem';
import { notify } from '../notifications/service';
import { isOnShift } from '../shifts/service';
import { findUser } from '../users/service';
import { appendMessage, findMessage, type SignedMessage } from './message-queries';
import { findChannel, findMembers, findSeen, raiseSeen } from './queries';
import { directMessageText } from './text';

export function messagesTopic(channelId: string): string {
  return `messages:${channelId}`;
}

export function toMessage(row: SignedMessage): Message {
  return { ...row, sentAt: toInstant(row.sentAt) };
}

async function tellOtherMember(tx: Tx, sender: Caller, channelId: string): Promise<void> {
  const { orgId } = sender;
  const members = await findMembers(tx.db, [channelId]);
  const { userId } = found(members.find((member) => member.userId !== sender.userId));
  if (!(await isOnShift(tx.db, { orgId, userId }))) return;
  await notify(tx, [found(await findUser(tx.db, { orgId, id: userId }))], {
    event: { type: 'message', channelId },
    cause: `channel:${channelId}`,
    text: (language) => directMessageText[language](sender.user.displayName),
  });
}

export async function sendMessage(
  tx: Tx,
  caller: Caller,
  channelId: string,
  { id, body }: MessageInput,
): Promise<Message> {
  const { userId } = caller;
  const senderName = caller.user.displayName;
  // A channel's messages take turns, so they commit in the order of their numbers.
  await tx.lock('channels', channelId);
  const channel = found(await findChannel(tx.db, caller, channelId));
  const content = { id, channelId, senderId: userId, body };
  const message = { ...content, number: channel.lastNumber + 1, sentAt: tx.now };
  if (!(await appendMessage(tx.db, message)))
    return toMessage({ ...found(await findMessage(tx.db, content), 'id_reused'), senderName });

  const seen = (await findSeen(tx.db, userId, [channelId])).get(channelId) ?? 0;
  await raiseSeen(tx.db, { channelId, userId, seen: seen + 1 });
  tx.signal(messagesTopic(channelId));
  if (channel.kind === 'direct') await tellOtherMember(tx, caller, channelId);
  return toMessage({ ...message, senderName });
}
