import type { AuditQuery, Page } from '@ronde/contract';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import { holdsEveryWord } from '../../db/search';
import type { AuditEntryRow } from '../../db/tables/audit';

export async function saveEntry(db: Db, entry: AuditEntryRow, userIds: string[]): Promise<void> {
  await db
    .insertInto('auditEntries')
    .values({ ...entry, details: json(entry.details) })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(incoming('details')))
    .execute();
  await writeAll(userIds, (some) =>
    db
      .insertInto('auditMentions')
      .values(some.map((userId) => ({ entryId: entry.id, userId })))
      .onConflict((conflict) => conflict.doNothing()),
  );
}

export function pageOfEntries(
  db: Db,
  orgId: string,
  { area, actorId, search, since, until, ...page }: AuditQuery & { since?: number; until?: number },
): Promise<Page<AuditEntryRow>> {
  let entries = db
    .selectFrom('auditEntries')
    .selectAll()
    .where((eb) => eb.and({ orgId, area, actorId }));
  if (since !== undefined) entries = entries.where('at', '>=', since);
  if (until !== undefined) entries = entries.where('at', '<', until);
  if (search) entries = entries.where((eb) => holdsEveryWord(eb.ref('searchKey'), search));
  return readPage(entries, page, {
    by: [
      ['at', 'number'],
      ['id', 'text'],
    ],
    descending: true,
  });
}
