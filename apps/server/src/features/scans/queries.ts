import type { Page, WorkQuery } from '@ronde/contract';
import { DAY, DUPLICATE_WINDOW, groupBy, indexById, unique } from '@ronde/rules';
import { writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { decodeCursor, readPage } from '../../db/page';
import type { ScanRow, SkipRow } from '../../db/tables/facts';
import type { RoomRow } from '../../db/tables/places';
import { together } from '../../db/together';

const ROOM = [
  'id',
  'orgId',
  'buildingId',
  'floor',
  'statusHistory',
  'placeHistory',
  'deletedAt',
] as const;
type ScannedRoom = Pick<RoomRow, (typeof ROOM)[number]>;

export function findScansById(db: Db, ids: string[]): Promise<ScanRow[]> {
  return db.selectFrom('scans').selectAll().where('id', 'in', ids).execute();
}

export function findSkipsById(db: Db, ids: string[]): Promise<SkipRow[]> {
  return db.selectFrom('skips').selectAll().where('id', 'in', ids).execute();
}

// These two include what was deleted. They test the organisation afterwards, since SQLite would
// otherwise walk its index on that column rather than look up the ids.
export async function findRooms(
  db: Db,
  orgId: string,
  named: { roomId: string }[],
): Promise<Map<string, ScannedRoom>> {
  const ids = unique(named.map(({ roomId }) => roomId));
  const rooms = await db.selectFrom('rooms').select(ROOM).where('id', 'in', ids).execute();
  return indexById(rooms.filter((room) => room.orgId === orgId));
}

export async function findStickerIds(
  db: Db,
  orgId: string,
  named: { stickerId: string | null }[],
): Promise<Set<string>> {
  const ids = unique(named.flatMap(({ stickerId }) => stickerId ?? []));
  const stickers = await db
    .selectFrom('stickers')
    .select(['id', 'orgId'])
    .where('id', 'in', ids)
    .execute();
  return new Set(stickers.filter((sticker) => sticker.orgId === orgId).map(({ id }) => id));
}

export type Neighbour = Pick<ScanRow, 'userId' | 'at' | 'stickerId' | 'followUpOf'>;

type Read = Pick<ScanRow, 'userId' | 'at'>;

/** These people's scans from the first read to the last, and all follow-ups in those shifts. */
function findScansAround(db: Db, orgId: string, reads: Read[]): Promise<Neighbour[]> {
  const times = reads.map(({ at }) => at);
  const from = Math.min(...times) - DUPLICATE_WINDOW;
  const until = Math.max(...times) + DUPLICATE_WINDOW;
  const shifts = db
    .selectFrom('shifts')
    .select('id')
    .where('orgId', '=', orgId)
    .where('userId', 'in', unique(reads.map(({ userId }) => userId)))
    .where((eb) => eb.between('startAt', from - DAY, until))
    .where((eb) => eb('endAt', 'is', null).or('endAt', '>=', from));
  return db
    .selectFrom('scans')
    .select(['userId', 'at', 'stickerId', 'followUpOf'])
    .where('shiftId', 'in', shifts)
    .where((eb) => eb.between('at', from, until).or('followUpOf', 'is not', null))
    .execute();
}

/**
 * The stored scans that these reads could repeat. They are sought a day at a time, or one old read
 * would bring all that everyone in its transaction has scanned since.
 */
export async function findNeighbours(db: Db, orgId: string, reads: Read[]): Promise<Neighbour[]> {
  const latest = Math.max(...reads.map(({ at }) => at));
  const days = [...groupBy(reads, ({ at }) => Math.floor((latest - at) / DAY)).values()];
  return (await together(days.map((ofDay) => findScansAround(db, orgId, ofDay)))).flat();
}

export function insertScans(db: Db, scans: ScanRow[]): Promise<void> {
  return writeAll(scans, (part) => db.insertInto('scans').values(part));
}

export function insertSkips(db: Db, skips: SkipRow[]): Promise<void> {
  return writeAll(skips, (part) => db.insertInto('skips').values(part));
}

export async function pageOfScans(
  db: Db,
  orgId: string,
  query: WorkQuery,
): Promise<Page<ScanRow & { workDate: string }>> {
  const [after = 0] = query.cursor ? (decodeCursor(query.cursor, ['number']) as number[]) : [];
  const shifts = db
    .selectFrom('shifts')
    .where((eb) => eb.and({ 'shifts.orgId': orgId, 'shifts.userId': query.userId }))
    .where((eb) => eb.between('workDate', query.from, query.to))
    .where('lastFactAt', '>=', after - DAY);

  // By the time that this many shifts have made their last scan the page is full, so the scans
  // of later shifts, which can be millions, need not be sorted.
  const full = await shifts
    .select('lastFactAt')
    .where('lastScanAt', '>', after)
    .orderBy('lastFactAt')
    .limit(1)
    .offset(query.limit)
    .executeTakeFirst();
  const scans = (full ? shifts.where('lastFactAt', '<=', full.lastFactAt + DAY) : shifts)
    .innerJoin('scans', 'scans.shiftId', 'shifts.id')
    .selectAll('scans')
    .select('workDate');
  return readPage(scans, query, {
    by: [
      ['at', 'number'],
      ['scans.id', 'text'],
    ],
  });
}
