import type { Coverage, FloorCoverage } from '@ronde/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { findsMoreThan } from '../../db/rows';
import type { Tables } from '../../db/tables';

function countRooms(
  db: Db,
  key: { orgId: string; buildingId?: string },
): SelectQueryBuilder<Tables, 'rooms', Coverage> {
  return db
    .selectFrom('rooms')
    .select((eb) => {
      const count = eb.fn.countAll<number>();
      const sticker = eb
        .selectFrom('stickers')
        .select('id')
        .whereRef('roomId', '=', 'rooms.id')
        .where('stickers.deletedAt', 'is', null);
      return [
        count.as('rooms'),
        count.filterWhere(eb.exists(sticker)).as('tagged'),
        count.filterWhere('rolloutStatus', '=', 'active').as('active'),
      ];
    })
    .where((eb) => eb.and(key))
    .where('deletedAt', 'is', null);
}

export async function countByBuilding(db: Db, orgId: string): Promise<Map<string, Coverage>> {
  const rows = await countRooms(db, { orgId }).select('buildingId').groupBy('buildingId').execute();
  return new Map(rows.map(({ buildingId, ...coverage }) => [buildingId, coverage]));
}

/** One row for each spelling of a floor. */
export function countByFloor(db: Db, orgId: string, buildingId: string): Promise<FloorCoverage[]> {
  return countRooms(db, { orgId, buildingId })
    .select('floor')
    .groupBy('floor')
    .orderBy('floor')
    .execute();
}

export function hasMoreRoomsThan(db: Db, orgId: string, count: number): Promise<boolean> {
  return findsMoreThan(count, db.selectFrom('rooms').select('orgId').where('orgId', '=', orgId));
}
