import type { Page, ReplacementQuery } from '@ronde/contract';
import type { Db } from '../../db/database';
import { readPage } from '../../db/page';
import type { ReplacementRow } from '../../db/tables/planning';

export interface NamedReplacement extends ReplacementRow {
  absentName: string;
  substituteName: string;
  routeName: string;
  /** The last replacement in force on the same assignment. */
  lastId: string | null;
}

/** One by `id`, undone or not, or else those in force. `partyId` is on either side of them. */
export function pageOfReplacements(
  db: Db,
  orgId: string,
  query: ReplacementQuery & { id?: string; partyId?: string },
): Promise<Page<NamedReplacement>> {
  const { id, partyId, date, from = date, to = date } = query;
  let rows = db
    .selectFrom('replacements')
    .innerJoin('assignments', 'assignments.id', 'replacements.assignmentId')
    .innerJoin('routes', 'routes.id', 'replacements.routeId')
    .innerJoin('users as absent', 'absent.id', 'replacements.absentUserId')
    .innerJoin('users as substitute', 'substitute.id', 'replacements.substituteUserId')
    .selectAll('replacements')
    .select(['absent.displayName as absentName', 'substitute.displayName as substituteName'])
    .select(['routes.name as routeName', 'assignments.replacementId as lastId'])
    .where('replacements.orgId', '=', orgId);
  rows = id ? rows.where('replacements.id', '=', id) : rows.where('undoneAt', 'is', null);
  if (from) rows = rows.where('replacements.date', '>=', from);
  if (to) rows = rows.where('replacements.date', '<=', to);
  if (partyId)
    rows = rows.where((eb) => eb.or({ absentUserId: partyId, substituteUserId: partyId }));
  return readPage(rows, query, {
    by: [
      ['replacements.date', 'text'],
      ['replacements.id', 'text'],
    ],
    descending: true,
  });
}

export async function insertReplacement(db: Db, row: ReplacementRow): Promise<void> {
  await db.insertInto('replacements').values(row).execute();
}

export async function markUndone(
  db: Db,
  { id, orgId }: ReplacementRow,
  undoneAt: number,
): Promise<void> {
  await db
    .updateTable('replacements')
    .set({ undoneAt })
    .where((eb) => eb.and({ id, orgId }))
    .execute();
}
