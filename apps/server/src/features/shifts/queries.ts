import type { Page, WorkQuery } from '@ronde/contract';
import { writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { readPage } from '../../db/page';
import type { ShiftEventRow } from '../../db/tables/facts';
import type { ShiftRow } from '../../db/tables/figures';

export function findEventsById(db: Db, ids: string[]): Promise<ShiftEventRow[]> {
  return db.selectFrom('shiftEvents').selectAll().where('id', 'in', ids).execute();
}

export function insertEvents(db: Db, events: ShiftEventRow[]): Promise<void> {
  return writeAll(events, (part) => db.insertInto('shiftEvents').values(part));
}

/** A person has one at most. */
export function findActiveShifts(
  db: Db,
  of: { orgId: string; userId?: string },
): Promise<ShiftRow[]> {
  const { orgId, userId } = of;
  return db
    .selectFrom('shifts')
    .selectAll()
    .where((eb) => eb.and({ state: 'active', orgId, userId }))
    .execute();
}

export function pageOfShifts(db: Db, orgId: string, query: WorkQuery): Promise<Page<ShiftRow>> {
  const shifts = db
    .selectFrom('shifts')
    .selectAll()
    .where((eb) => eb.and({ orgId, userId: query.userId }))
    .where((eb) => eb.between('workDate', query.from, query.to));
  return readPage(shifts, query, {
    by: [
      ['startAt', 'number'],
      ['id', 'text'],
    ],
  });
}
