import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { ReadSheet } from './sheet';

/** A date that is already there stands. */
export function keepNoticeSeenAt(db: Db, userId: string, seenAt: number): Promise<UserRow> {
  return db
    .updateTable('users')
    .set((eb) => ({ noticeSeenAt: eb.fn.coalesce('noticeSeenAt', eb.val(seenAt)) }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const accountSheets = {
  async users(db, { userId }) {
    const { codeHistory, ...account } = await db
      .selectFrom('users')
      .select(['displayName', 'email', 'phone', 'role', 'employeeCode', 'language', 'active'])
      .select(['createdAt', 'noticeSeenAt', 'codeHistory'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    const formerCodes = codeHistory?.slice(0, -1).map(({ employeeCode }) => employeeCode) ?? null;
    return [{ ...account, formerCodes }];
  },

  sessions: (db, { userId }) =>
    db
      .selectFrom('sessions')
      .leftJoin('devices', 'devices.sessionId', 'sessions.id')
      .select(['createdAt', 'expiresAt', 'registeredAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute(),
} satisfies Record<string, ReadSheet>;
