import type { AccountName, Page, PageQuery } from '@ronde/contract';
import type { Role } from '@ronde/rules';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import type { UserRow } from '../../db/tables/accounts';

type UserKey =
  { email: string } | { orgId: string; id: string } | { orgId: string; employeeCode: string };

export function findUser(db: Db, key: UserKey): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export function findAccount(db: Db, name: AccountName): Promise<UserRow | undefined> {
  if ('email' in name) return findUser(db, { email: name.email });
  return db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .selectAll('users')
    .where('slug', '=', name.organisation)
    .where('employeeCode', '=', name.employeeCode)
    .executeTakeFirst();
}

export function findActiveUsers(db: Db, orgId: string, roles: readonly Role[]): Promise<UserRow[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and({ orgId, active: true }))
    .where('role', 'in', roles)
    .execute();
}

export function pageOfUsers(db: Db, orgId: string, page: PageQuery): Promise<Page<UserRow>> {
  const users = db.selectFrom('users').selectAll().where('orgId', '=', orgId);
  return readPage(users, page, {
    by: [
      ['sortKey', 'text'],
      ['id', 'text'],
    ],
  });
}

/** Undefined when the e-mail address is taken. */
export function insertUser(db: Db, row: UserRow): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function changeUser(
  db: Db,
  { id, orgId }: UserRow,
  { codeHistory, ...changes }: Partial<UserRow>,
): Promise<UserRow> {
  return db
    .updateTable('users')
    .set({ codeHistory: codeHistory && json(codeHistory), ...changes })
    .where((eb) => eb.and({ id, orgId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export type Person = Pick<UserRow, 'id' | 'displayName' | 'employeeCode' | 'phone' | 'active'>;

/** By name, those who have left included. */
export async function findPeople(db: Db, orgId: string, ids: string[]): Promise<Person[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'orgId', 'displayName', 'employeeCode', 'phone', 'active'])
    .where('id', 'in', ids)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  // Given the organisation as a condition, SQLite would read all of its users.
  return users.filter((user) => user.orgId === orgId);
}

/** By id. */
export async function findNames(
  db: Db,
  orgId: string,
  ids: string[],
): Promise<Map<string, string>> {
  return new Map(
    (await findPeople(db, orgId, ids)).map(({ id, displayName }) => [id, displayName]),
  );
}
