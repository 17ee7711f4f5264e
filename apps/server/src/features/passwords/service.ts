import type { AccountName, PasswordChange } from '@ronde/contract';
import { HOUR } from '@ronde/rules';
import type { Caller, Context, Settings, Tx } from '../../context';
import type { AccountTokenRow } from '../../db/tables/accounts';
import { newSecret } from '../../ids';
import type { JobKind } from '../../jobs/job';
import { Problem } from '../../problem';
import { issueCode } from '../activations/service';
import { byMail } from '../deliveries/service';
import { deliverToken, issueToken, revokeTokens } from '../invites/service';
import {
  hashPassword,
  passwordMatches,
  replacePassword,
  throttled,
  waitAfter,
} from '../sessions/service';
import { findAccount, lockUser } from '../users/service';
import { resetMail } from './text';

const RESET_LIFETIME = HOUR;

/** In a quarter of an hour. Earlier links stay good, so a stranger's requests lock nobody out. */
const MOST_RESETS = 3;

/** A job, so that the time an answer takes doesn't tell whether the account exists. */
export const resetRequest: JobKind<AccountName> = { name: 'password-reset' };

async function issueResetLink(
  tx: Tx,
  settings: Settings,
  userId: string,
): Promise<{ token: AccountTokenRow; url: string }> {
  const secret = newSecret();
  const token = await issueToken(tx, {
    userId,
    purpose: 'reset',
    secret,
    lifetime: RESET_LIFETIME,
  });
  return { token, url: `${settings.appUrl}/reset-password?token=${secret}` };
}

/** For an operator to pass on by hand, where mail can't. Null if no active account has the address. */
export function createPasswordLink(ctx: Context, email: string): Promise<string | null> {
  return ctx.write(async (tx) => {
    const user = await findAccount(tx.db, { email });
    return user?.active ? (await issueResetLink(tx, ctx.settings, user.id)).url : null;
  });
}

export async function sendReset(tx: Tx, settings: Settings, name: AccountName): Promise<void> {
  const user = await findAccount(tx.db, name);
  if (!user?.active) return;
  if (await waitAfter(tx, { source: user.id, target: 'reset' }, MOST_RESETS)) return;

  if (user.email) {
    const { token, url } = await issueResetLink(tx, settings, user.id);
    const mail = resetMail[user.language](user.displayName, url);
    await deliverToken(tx, token, byMail, { ...mail, to: user.email });
  } else if (user.phone && user.passwordHash) {
    await issueCode(tx, settings, user, { lifetime: RESET_LIFETIME, smsTo: user.phone });
  }
}

export async function changePassword(
  ctx: Context,
  { user, session }: Caller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await throttled(ctx, { source: session.id, target: user.id }, async () => {
    if (!(await passwordMatches(ctx, currentPassword, user.passwordHash)))
      throw new Problem('wrong_password');
  });
  const passwordHash = await hashPassword(ctx, newPassword);
  await ctx.write(async (tx) => {
    // An intruder's change that was already under way must not undo the owner's reset.
    const current = await lockUser(tx, user);
    if (current.passwordHash !== user.passwordHash) throw new Problem('wrong_password');
    await revokeTokens(tx.db, { userId: user.id });
    await replacePassword(tx, user, { passwordHash }, session.id);
  });
}
