import type { Page, PageQuery } from '@ronde/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../context';
import { writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { readPage } from '../../db/page';
import type { Tables } from '../../db/tables';
import type { ChannelMemberRow, ChannelRow } from '../../db/tables/chat';

/** The one rule of who reads a channel. A role opens none. */
function channelsOf(
  db: Db,
  { orgId, userId }: Caller,
): SelectQueryBuilder<Tables, 'channels', ChannelRow> {
  const joined = db
    .selectFrom('channelMembers')
    .select('channelId as id')
    .where('userId', '=', userId);
  const forEveryone = db
    .selectFrom('channels')
    .select('id')
    .where((eb) => eb.and({ orgId, everyone: true }));
  return db.selectFrom('channels').selectAll().where('id', 'in', joined.union(forEveryone));
}

export function findChannel(db: Db, caller: Caller, id: string): Promise<ChannelRow | undefined> {
  return channelsOf(db, caller).where('id', '=', id).executeTakeFirst();
}

export function findChannels(db: Db, caller: Caller): Promise<ChannelRow[]> {
  return channelsOf(db, caller).execute();
}

export function pageOfChannels(db: Db, caller: Caller, page: PageQuery): Promise<Page<ChannelRow>> {
  return readPage(channelsOf(db, caller), page, { by: [['id', 'text']] });
}

/** Inserts it unless its name is taken, and returns whichever stands. */
export function keepChannel(db: Db, row: ChannelRow): Promise<ChannelRow> {
  return db
    .insertInto('channels')
    .values(row)
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ kind: row.kind }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function addMembers(db: Db, channelId: string, userIds: string[]): Promise<void> {
  return writeAll(userIds, (part) =>
    db
      .insertInto('channelMembers')
      .values(part.map((userId) => ({ channelId, userId, seen: 0 })))
      .onConflict((conflict) => conflict.doNothing()),
  );
}

export async function keepOnlyMembers(db: Db, channelId: string, userIds: string[]): Promise<void> {
  await db
    .deleteFrom('channelMembers')
    .where('channelId', '=', channelId)
    .where('userId', 'not in', userIds)
    .execute();
}

export async function renameChannel(db: Db, id: string, title: string): Promise<void> {
  await db.updateTable('channels').set({ title }).where('id', '=', id).execute();
}

export function findMembers(
  db: Db,
  channelIds: string[],
): Promise<{ channelId: string; userId: string; displayName: string }[]> {
  return db
    .selectFrom('channelMembers')
    .innerJoin('users', 'users.id', 'channelMembers.userId')
    .select(['channelId', 'userId', 'displayName'])
    .where('channelId', 'in', channelIds)
    .orderBy('userId')
    .execute();
}

export async function findActiveUserIds(
  db: Db,
  orgId: string,
  among?: string[],
): Promise<string[]> {
  let users = db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ orgId, active: true }));
  if (among) users = users.where('id', 'in', among);
  return (await users.orderBy('id').execute()).map(({ id }) => id);
}

/** By channel. */
export async function findSeen(
  db: Db,
  userId: string,
  channelIds: string[],
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('channelMembers')
    .select(['channelId', 'seen'])
    .where('userId', '=', userId)
    .where('channelId', 'in', channelIds)
    .execute();
  return new Map(rows.map(({ channelId, seen }) => [channelId, seen]));
}

/** The count never goes down, so a late call from a second phone undoes nothing. */
export async function raiseSeen(db: Db, row: ChannelMemberRow): Promise<void> {
  await db
    .insertInto('channelMembers')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['channelId', 'userId'])
        .doUpdateSet({ seen: row.seen })
        .where('channelMembers.seen', '<', row.seen),
    )
    .execute();
}
