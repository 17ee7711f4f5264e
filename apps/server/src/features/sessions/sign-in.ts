import { toInstant, type Credentials, type Me, type SignedIn } from '@ronde/contract';
import { DAY } from '@ronde/rules';
import type { Caller, Context, Tx } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import { fingerprint } from '../../ids';
import { Problem } from '../../problem';
import { getOrganisation, toOrganisation } from '../organisations/service';
import { findAccount, lockUser, toUser } from '../users/service';
import { passwordMatches } from './passwords';
import { insertSession } from './queries';
import { throttled } from './throttle';
import { findKnownDevice, rememberDevice } from './throttle-queries';

export const SESSION_LIFETIME = 30 * DAY;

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
  const checked = await throttled(ctx, attempt, async () => {
    if (!(await passwordMatches(ctx, password, user?.passwordHash)) || !user)
      throw new Problem('wrong_credentials');
    return user;
  });
  return openSession(ctx, deviceKey, async (tx) => {
    // The password may have been changed while this one was being checked.
    const current = await lockUser(tx, checked);
    if (current.passwordHash !== checked.passwordHash) throw new Problem('wrong_credentials');
    return current;
  });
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
