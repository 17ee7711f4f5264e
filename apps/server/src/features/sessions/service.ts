import { DAY } from '@ronde/rules';
import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type { Caller, Context, Services, SessionTokens, Tx } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { newSecret } from '../../ids';
import { Problem } from '../../problem';
import { changeUser } from '../users/service';
import {
  deleteSessions,
  extendSession,
  findCallers,
  keepSecret,
  type SessionMatch,
} from './queries';
import { SESSION_LIFETIME } from './sign-in';
import { forgetDevices } from './throttle-queries';
import { createSessionTokens } from './tokens';

export { hashPassword, passwordMatches } from './passwords';
export { openSession, toMe } from './sign-in';
export { throttled, waitAfter } from './throttle';

/** Signalled when someone's sessions, role or membership change, for their open connections. */
export function accessTopic(userId: string): string {
  return `access:${userId}`;
}

export async function loadSessionTokens({ db, settings }: Services): Promise<SessionTokens> {
  return createSessionTokens(
    settings.sessionSecret ??
      (await db.transaction((tx) => keepSecret(tx.db, 'session', newSecret()))),
  );
}

/** Requests that arrive together share one query. Nothing is kept, so a revoked session ends at once. */
const callersIn = memoize(
  (db: Db) =>
    new DataLoader((sessionIds: readonly string[]) => findCallers(db, sessionIds), {
      cache: false,
      batchScheduleFn: setImmediate,
    }),
);

export async function authenticate(ctx: Context, token: string): Promise<Caller> {
  return authenticateSession(ctx, await ctx.tokens.sessionIdOf(token));
}

/** Also how a connection that stays open checks that its session still stands. */
export async function authenticateSession(ctx: Context, sessionId?: string): Promise<Caller> {
  const caller = sessionId && (await callersIn(ctx.db).load(sessionId));
  const now = ctx.clock.now();
  if (!caller || caller.session.expiresAt <= now) throw new Problem('unauthenticated');
  if (!caller.user.active) throw new Problem('not_linked');

  // Renewed once a day at most, so that a read seldom costs a write.
  const session = { ...caller.session, expiresAt: now + SESSION_LIFETIME };
  if (session.expiresAt - caller.session.expiresAt < DAY) return caller;
  await ctx.write((tx) => extendSession(tx.db, session));
  return { ...caller, session };
}

/** Ends the session named, or else all of that person's. */
export async function endSessions(tx: Tx, match: SessionMatch): Promise<void> {
  await deleteSessions(tx.db, match);
  tx.signal(accessTopic(match.userId));
}

/** Whoever knew the old password loses their sessions, and their devices' own allowances of guesses. */
export async function replacePassword(
  tx: Tx,
  user: UserRow,
  changes: Pick<UserRow, 'passwordHash'> & Partial<Pick<UserRow, 'language'>>,
  keptSessionId?: string,
): Promise<UserRow> {
  const changed = await changeUser(tx.db, user, changes);
  await endSessions(tx, { userId: user.id, except: keptSessionId });
  await forgetDevices(tx.db, user.id);
  return changed;
}
