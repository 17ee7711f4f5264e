import type { Page, RefusalQuery } from '@ronde/contract';
import { writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { readPage } from '../../db/page';
import type { RefusalRow } from '../../db/tables/facts';

export function insertRefusals(db: Db, refusals: RefusalRow[]): Promise<void> {
  return writeAll(refusals, (part) =>
    db
      .insertInto('refusals')
      .values(part)
      .onConflict((conflict) => conflict.doNothing()),
  );
}

export function pageOfRefusals(
  db: Db,
  orgId: string,
  { userId, call, reason, ...page }: RefusalQuery,
): Promise<Page<RefusalRow>> {
  const refusals = db
    .selectFrom('refusals')
    .selectAll()
    .where((eb) => eb.and({ orgId, userId, call, reason }));
  return readPage(refusals, page, {
    by: [
      ['refusedAt', 'number'],
      ['id', 'text'],
    ],
    descending: true,
  });
}
