import type { Page, PageQuery } from '@ronde/contract';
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

export function pageOfRefusals(db: Db, orgId: string, page: PageQuery): Promise<Page<RefusalRow>> {
  const refusals = db.selectFrom('refusals').selectAll().where('orgId', '=', orgId);
  return readPage(refusals, page, {
    by: [
      ['refusedAt', 'number'],
      ['id', 'text'],
    ],
    descending: true,
  });
}
