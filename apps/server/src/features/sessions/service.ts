import { toInstant, type Credentials, type Me, type SignedIn } from '@ronde/contract';
import { DAY } from '@ronde/rules';
import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type { Caller, Context, Services, SessionTokens, Tx } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { fingerprint, newSecret } from '../../ids';
import { Problem } from '../../problem';
import { getOrganisation, toOrganisation } from '../organisations/service';
import { findAccount, findUser, toUser } from '../users/service';
import { hashPassword, passwordMatches } from './passwords';
import {
  deleteSessions,
  extendSession,
  findCallers,
  insertSession,
  keepSecret,
  type SessionMatch,
} from './queries';
import { throttled } from './throttle';
import { findKnownDevice, rememberDevice } from './throttle-queries';
import { createSessionTokens } from './tokens';

export { hashPassword, passwordMatches };
export { throttled, waitAfter } from './throttle';

const SESSION_LIFETIME = 30 * DAY;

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

function deviceIdOf(user: UserRow, deviceKey: string): string {
  return fingerprint(`${user.id}:${deviceKey}`);
}

/** Opens a session for the user whom `identify` vouches for, in the same transaction. */
export async function openSession(
  ctx: Context,
  deviceKey: string | undefined,
  identify: (tx: Tx) => Promise<UserRow>,
): Promise<SignedIn> {
  const { token, sessionId } = await ctx.tokens.issue();
  return ctx.write(async (tx) => {
    const user = await identify(tx);
    if (!user.active) throw new Problem('not_linked');
    const session = {
      id: sessionId,
      userId: user.id,
      createdAt: tx.now,
      expiresAt: tx.now + SESSION_LIFETIME,
    };
    await insertSession(tx.db, session);
    if (deviceKey)
      await rememberDevice(tx.db, { id: deviceIdOf(user, deviceKey), userId: user.id });
    const organisation = await getOrganisation(tx.db, user.orgId);
    return { token, ...toMe({ user, organisation, session }, tx.now) };
  });
}

export async function signIn(
  ctx: Context,
  { password, deviceKey, ...name }: Credentials,
  address: string,
): Promise<SignedIn> {
  const user = await findAccount(ctx.db, name);
  const device =
    user && deviceKey ? await findKnownDevice(ctx.db, deviceIdOf(user, deviceKey)) : undefined;
  const attempt = { source: device?.id ?? address, target: Object.values(name).join(' ') };
  const { id, orgId, passwordHash } = await throttled(ctx, attempt, async () => {
    if (!(await passwordMatches(password, user?.passwordHash)) || !user)
      throw new Problem('wrong_credentials');
    return user;
  });
  return openSession(ctx, deviceKey, async ({ db }) => {
    // The password may have been changed while this one was being checked.
    const current = await findUser(db, { orgId, id });
    if (current?.passwordHash !== passwordHash) throw new Problem('wrong_credentials');
    return current;
  });
}

/** Ends the session named, or else all of that person's. */
export async function endSessions(tx: Tx, match: SessionMatch): Promise<void> {
  await deleteSessions(tx.db, match);
  tx.signal(accessTopic(match.userId));
}

export function toMe(
  { user, organisation, session }: Pick<Caller, 'user' | 'organisation' | 'session'>,
  now: number,
): Me {
  return {
    user: toUser(user),
    organisation: toOrganisation(organisation, now),
    sessionExpiresAt: toInstant(session.expiresAt),
  };
}
