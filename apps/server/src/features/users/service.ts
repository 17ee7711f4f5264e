import { toInstant, type User, type UserChanges, type UserInput } from '@ronde/contract';
import { asItStoodAt, naturalKey, withChange, type Language } from '@ronde/rules';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { newId, newReadableCode } from '../../ids';
import { found, Problem } from '../../problem';
import { changeUser, findActiveUsers, findUser, insertUser } from './queries';

export {
  changeUser,
  findAccount,
  findActiveUsers,
  findNames,
  findPeople,
  findUser,
  type Person,
} from './queries';

/** The account as it is now, which then stays so until the transaction ends. */
export async function lockUser(tx: Tx, { orgId, id }: UserRow): Promise<UserRow> {
  await tx.lock('users', id);
  return found(await findUser(tx.db, { orgId, id }));
}

async function unusedCode(db: Db, orgId: string): Promise<string> {
  const employeeCode = newReadableCode(6);
  return (await findUser(db, { orgId, employeeCode })) ? unusedCode(db, orgId) : employeeCode;
}

async function assertCodeIsFree(db: Db, orgId: string, employeeCode?: string): Promise<void> {
  if (employeeCode && (await findUser(db, { orgId, employeeCode })))
    throw new Problem('code_in_use');
}

export async function createUser(
  tx: Tx,
  orgId: string,
  input: UserInput & { language: Language },
): Promise<UserRow> {
  await tx.lock('organisations', orgId);
  await assertCodeIsFree(tx.db, orgId, input.employeeCode);
  const user = await insertUser(tx.db, {
    ...input,
    id: newId(),
    orgId,
    email: input.email ?? null,
    phone: input.phone ?? null,
    employeeCode: input.employeeCode ?? (await unusedCode(tx.db, orgId)),
    sortKey: naturalKey(input.displayName),
    active: true,
    passwordHash: null,
    codeHistory: null,
    noticeSeenAt: null,
    createdAt: tx.now,
  });
  return found(user, 'email_in_use');
}

/** An admin who has yet to accept their invitation can't stand in for the last one. */
async function assertAnotherAdmin(db: Db, user: UserRow): Promise<void> {
  const admins = await findActiveUsers(db, user.orgId, ['admin']);
  if (!admins.some(({ id, passwordHash }) => id !== user.id && passwordHash))
    throw new Problem('last_admin');
}

/**
 * Earlier codes are kept for the scans that are still on a phone. Someone who has yet to join has
 * made none, and a new code for someone who has left is how an admin erases the old ones.
 */
function codeHistoryAfter(
  user: UserRow,
  { employeeCode = user.employeeCode, active = user.active }: UserChanges,
  now: number,
): UserRow['codeHistory'] {
  if (employeeCode !== user.employeeCode && !(active && user.passwordHash)) return null;
  return withChange(user.codeHistory, { employeeCode: user.employeeCode }, { employeeCode }, now);
}

/** Work from before the account existed had no code, and takes the present one. */
export function employeeCodeAt(user: UserRow, at: number): string {
  const history = at < user.createdAt ? null : user.codeHistory;
  return (asItStoodAt(history, at) ?? user).employeeCode;
}

export async function updateUser(
  tx: Tx,
  orgId: string,
  id: string,
  changes: UserChanges,
): Promise<UserRow> {
  await tx.lock('organisations', orgId);
  const user = found(await findUser(tx.db, { orgId, id }));
  const { role, active, displayName, employeeCode, email } = { ...user, ...changes };
  if (email && email !== user.email && (await findUser(tx.db, { email })))
    throw new Problem('email_in_use');
  if (employeeCode !== user.employeeCode) await assertCodeIsFree(tx.db, orgId, employeeCode);
  if (user.role === 'admin' && !(active && role === 'admin')) await assertAnotherAdmin(tx.db, user);
  const codeHistory = codeHistoryAfter(user, changes, tx.now);
  return changeUser(tx.db, user, { ...changes, codeHistory, sortKey: naturalKey(displayName) });
}

export function toUser({ passwordHash, codeHistory, sortKey, createdAt, ...user }: UserRow): User {
  return { ...user, joined: passwordHash !== null, noticeSeenAt: toInstant(user.noticeSeenAt) };
}
