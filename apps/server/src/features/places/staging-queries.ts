import type { Db } from '../../db/database';
import { incoming, writeAll } from '../../db/bulk';
import { json } from '../../db/json';
import type { Staged } from '../../db/tables/places';
import type { Batch } from './batches';

const CHANGEABLE = [
  'name',
  'floorCovering',
  'indoor',
  'instructions',
  'noSignal',
  'rolloutStatus',
  'statusHistory',
  'searchKey',
] as const;
const ROOM_COLUMNS = [
  ...CHANGEABLE,
  'id',
  'orgId',
  'buildingId',
  'floor',
  'roomNumber',
  'matchKey',
  'sortKey',
  'archived',
] as const;
const STICKER_COLUMNS = [
  'id',
  'orgId',
  'roomId',
  'tagUid',
  'mountedOn',
  'label',
  'createdAt',
] as const;

export async function stageBatch(
  db: Db,
  { importId, batch }: Staged,
  { rooms, stickers }: Batch,
): Promise<void> {
  await writeAll(
    rooms.map(({ deletedAt, placeHistory, ...room }) => ({
      importId,
      batch,
      ...room,
      statusHistory: json(room.statusHistory),
    })),
    (rows) => db.insertInto('stagedRooms').values(rows),
  );
  await writeAll(
    stickers.map(({ deletedAt, ...sticker }) => ({ importId, batch, ...sticker })),
    (rows) => db.insertInto('stagedStickers').values(rows),
  );
}

/** Answers how many rows it wrote. */
export async function copyStaged(db: Db, importId: string): Promise<number> {
  const rooms = await db
    .insertInto('rooms')
    .columns(ROOM_COLUMNS)
    .expression(db.selectFrom('stagedRooms').select(ROOM_COLUMNS).where('importId', '=', importId))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(incoming(...CHANGEABLE)))
    .executeTakeFirst();
  const stickers = await db
    .insertInto('stickers')
    .columns(STICKER_COLUMNS)
    .expression(
      db.selectFrom('stagedStickers').select(STICKER_COLUMNS).where('importId', '=', importId),
    )
    .onConflict((conflict) => conflict.column('id').doUpdateSet(incoming('mountedOn', 'label')))
    .executeTakeFirst();
  return Number(rooms.numInsertedOrUpdatedRows) + Number(stickers.numInsertedOrUpdatedRows);
}

export async function discardBatch(db: Db, place: Staged): Promise<void> {
  await db
    .deleteFrom('stagedRooms')
    .where((eb) => eb.and(place))
    .execute();
  await db
    .deleteFrom('stagedStickers')
    .where((eb) => eb.and(place))
    .execute();
}

/** Of the organisation's latest import. */
export async function countStagedRooms(db: Db, orgId: string): Promise<number> {
  const latest = await db
    .selectFrom('stagedRooms')
    .select(({ fn }) => fn.countAll<number>().as('rooms'))
    .where('orgId', '=', orgId)
    .groupBy('importId')
    .orderBy('importId', 'desc')
    .executeTakeFirst();
  return latest?.rooms ?? 0;
}
