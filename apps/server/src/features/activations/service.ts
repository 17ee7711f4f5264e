import { toInstant, type ActivationCode } from '@ronde/contract';
import { DAY, unique } from '@ronde/rules';
import type { Settings, Tx } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import { newReadableCode } from '../../ids';
import { found, Problem } from '../../problem';
import { bySms } from '../deliveries/service';
import { deliverToken, issueToken, revokeTokens } from '../invites/service';
import { findUser } from '../users/service';
import { activationSms } from './text';

/** Long enough for a slip to reach someone who works one night a week. */
const LIFETIME = 14 * DAY;

export type IssuedCode = ActivationCode & { user: UserRow };

/** An activation code works only beside its owner's employee code, however it is spaced or cased. */
export function secretOf({ employeeCode, code }: { employeeCode: string; code: string }): string {
  return `${employeeCode}:${code.replace(/[^a-z\d]/gi, '').toUpperCase()}`;
}

export async function issueCode(
  tx: Tx,
  { appUrl }: Settings,
  user: UserRow,
  { lifetime, smsTo }: { lifetime: number; smsTo: string | null },
): Promise<IssuedCode> {
  const { id: userId, employeeCode } = user;
  const code = `${newReadableCode(5)}-${newReadableCode(5)}`;
  const secret = secretOf({ employeeCode, code });
  const token = await issueToken(tx, { userId, purpose: 'activation', secret, lifetime });
  const url = `${appUrl}/activate?employee=${employeeCode}&code=${code}`;
  if (smsTo) {
    const text = activationSms[user.language]({ employeeCode, code, url });
    await deliverToken(tx, token, bySms, { to: smsTo, text });
  }
  return { user, userId, code, url, expiresAt: toInstant(token.expiresAt) };
}

/** For an admin. A code replaces a password only for someone who has no e-mail to reset it by. */
export async function issueCodes(
  tx: Tx,
  settings: Settings,
  orgId: string,
  request: { userIds: string[]; bySms?: boolean },
): Promise<IssuedCode[]> {
  const issued: IssuedCode[] = [];
  for (const id of unique(request.userIds)) {
    const user = found(await findUser(tx.db, { orgId, id }), 'person_not_found');
    const who = { name: user.displayName };
    if (!user.active) throw new Problem('deactivated', who);
    if (user.passwordHash && user.email) throw new Problem('resets_by_mail', who);
    if (request.bySms && !user.phone) throw new Problem('no_phone', who);
    await revokeTokens(tx.db, { userId: id });
    const smsTo = request.bySms ? user.phone : null;
    issued.push(await issueCode(tx, settings, user, { lifetime: LIFETIME, smsTo }));
  }
  return issued;
}
