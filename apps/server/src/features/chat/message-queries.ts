// Callers have found the channel first, and so have the right to its messages.
import type { MessageQuery, Page } from '@ronde/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { readPage } from '../../db/page';
import { insertIfNew } from '../../db/rows';
import type { Tables } from '../../db/tables';
import type { MessageRow } from '../../db/tables/chat';

export type SignedMessage = MessageRow & { senderName: string };

function messages(db: Db): SelectQueryBuilder<Tables, 'messages' | 'users', SignedMessage> {
  return db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select('users.displayName as senderName');
}

export function pageOfMessages(
  db: Db,
  channelId: string,
  { order, ...page }: MessageQuery,
): Promise<Page<SignedMessage>> {
  return readPage(messages(db).where('channelId', '=', channelId), page, {
    by: [['messages.number', 'number']],
    descending: order === 'newest',
  });
}

export function findMessagesAfter(
  db: Db,
  channelId: string,
  number: number,
): Promise<SignedMessage[]> {
  return messages(db)
    .where('channelId', '=', channelId)
    .where('number', '>', number)
    .orderBy('number')
    .execute();
}

export function findLastMessages(db: Db, channelIds: string[]): Promise<SignedMessage[]> {
  return messages(db)
    .innerJoin('channels', 'channels.id', 'messages.channelId')
    .whereRef('messages.number', '=', 'channels.lastNumber')
    .where('channels.id', 'in', channelIds)
    .execute();
}

/** How many messages each channel still has. Retention takes the oldest, so it leaves no holes. */
export async function countKept(db: Db, channelIds: string[]): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('channels')
    .select((eb) => [
      'id',
      'lastNumber',
      eb
        .selectFrom('messages')
        .select(({ fn }) => fn.min('number').as('first'))
        .whereRef('channelId', '=', 'channels.id')
        .as('first'),
    ])
    .where('id', 'in', channelIds)
    .execute();
  return new Map(rows.map(({ id, lastNumber, first }) => [id, first ? lastNumber - first + 1 : 0]));
}

export function findMessage(
  db: Db,
  match: Omit<MessageRow, 'number' | 'sentAt'>,
): Promise<MessageRow | undefined> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirst();
}

/** False when the id is taken. */
export async function appendMessage(db: Db, row: MessageRow): Promise<boolean> {
  if (!(await insertIfNew(db.insertInto('messages').values(row)))) return false;
  await db
    .updateTable('channels')
    .set({ lastNumber: row.number })
    .where('id', '=', row.channelId)
    .execute();
  return true;
}
