import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { insertIfNew } from '../../db/rows';
import type { OrganisationRow } from '../../db/tables/accounts';

/** False when the slug is taken. */
export async function insertOrganisation(db: Db, row: OrganisationRow): Promise<boolean> {
  return insertIfNew(
    db.insertInto('organisations').values({ ...row, settings: json(row.settings) }),
  );
}

export function getOrganisation(db: Db, id: string): Promise<OrganisationRow> {
  return db.selectFrom('organisations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function saveOrganisation(
  db: Db,
  { id, name, timezone, settings }: OrganisationRow,
): Promise<void> {
  await db
    .updateTable('organisations')
    .set({ name, timezone, settings: json(settings) })
    .where('id', '=', id)
    .execute();
}

export function findOrganisations(db: Db): Promise<OrganisationRow[]> {
  return db.selectFrom('organisations').selectAll().orderBy('name').execute();
}
