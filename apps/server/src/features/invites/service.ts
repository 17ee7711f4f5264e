import type { Invite, NewUser } from '@ronde/contract';
import { DAY, type Language } from '@ronde/rules';
import type { Context, Settings, Tx } from '../../context';
import type { OrganisationRow, UserRow } from '../../db/tables/accounts';
import { newSecret } from '../../ids';
import { Problem } from '../../problem';
import { createTeamChannel } from '../chat/service';
import { byMail } from '../deliveries/service';
import { createOrganisation } from '../organisations/service';
import { createUser, toUser } from '../users/service';
import { inviteMail } from './text';
import { deliverToken, issueToken, revokeTokens } from './tokens';

export {
  deliverToken,
  issueToken,
  readInvitations,
  redeemToken,
  revokeMisdirectedTokens,
  revokeTokens,
} from './tokens';

const INVITE_DAYS = 7;

type Invitee = NewUser & { language: Language };

/** Mails a new link, in place of any earlier link or code. */
export async function sendInvite(
  tx: Tx,
  settings: Settings,
  organisation: OrganisationRow,
  user: UserRow,
): Promise<Invite> {
  const { id: userId, displayName: name, email } = user;
  if (user.passwordHash) throw new Problem('already_joined', { name });
  if (!user.active) throw new Problem('deactivated', { name });
  if (!email) throw new Problem('no_email', { name });

  await revokeTokens(tx.db, { userId });
  const secret = newSecret();
  const token = await issueToken(tx, {
    userId,
    purpose: 'invite',
    secret,
    lifetime: INVITE_DAYS * DAY,
  });
  const url = `${settings.appUrl}/invite?token=${secret}`;
  const mail = inviteMail[user.language]({
    name,
    organisation: organisation.name,
    url,
    days: INVITE_DAYS,
  });
  await deliverToken(tx, token, byMail, { ...mail, to: email });
  return { user: toUser(user), inviteUrl: url };
}

export async function inviteUser(
  tx: Tx,
  settings: Settings,
  organisation: OrganisationRow,
  invitee: Invitee,
): Promise<Invite> {
  return sendInvite(tx, settings, organisation, await createUser(tx, organisation.id, invitee));
}

/** Creates an empty organisation and invites its first admin. */
export function foundOrganisation(
  ctx: Context,
  { name, timezone, admin }: { name: string; timezone: string; admin: Omit<Invitee, 'role'> },
): Promise<Invite> {
  return ctx.write(async (tx) => {
    const organisation = await createOrganisation(tx, name, timezone);
    await createTeamChannel(tx, organisation.id);
    return inviteUser(tx, ctx.settings, organisation, { ...admin, role: 'admin' });
  });
}
