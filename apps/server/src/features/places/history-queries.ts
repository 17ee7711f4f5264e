import type { Db } from '../../db/database';

/** Archives those of these rooms that are deleted and have scans. Answers with how many. */
export async function archiveDeletedRooms(
  db: Db,
  orgId: string,
  roomIds: string[],
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('rooms')
    .set({ archived: true })
    .where('orgId', '=', orgId)
    .where('id', 'in', roomIds)
    .where('deletedAt', 'is not', null)
    .where((eb) =>
      eb.exists(eb.selectFrom('scans').select('roomId').whereRef('roomId', '=', 'rooms.id')),
    )
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
