import type { Invite, NewUser, SignedIn } from '@ronde/contract';
import { DAY, type Language } from '@ronde/rules';
import type { Context, Settings, Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import { fingerprint, newSecret } from '../../ids';
import { Problem } from '../../problem';
import { byMail, deliver } from '../deliveries/service';
import { createOrganisation } from '../organisations/service';
import { hashPassword, openSession } from '../sessions/service';
import { changeUser, createUser, toUser } from '../users/service';
import { insertToken, spendToken } from './queries';
import { inviteMail } from './text';

const INVITE_DAYS = 7;

type Invitee = NewUser & { language: Language };

export async function inviteUser(
  tx: Tx,
  settings: Settings,
  organisation: OrganisationRow,
  invitee: Invitee,
): Promise<Invite> {
  const user = await createUser(tx, organisation.id, invitee);
  const token = newSecret();
  await insertToken(tx.db, {
    id: fingerprint(token),
    userId: user.id,
    purpose: 'invite',
    expiresAt: tx.now + INVITE_DAYS * DAY,
  });
  const url = `${settings.appUrl}/invite?token=${token}`;
  const mail = inviteMail[user.language]({
    name: user.displayName,
    organisation: organisation.name,
    url,
    days: INVITE_DAYS,
  });
  await deliver(
    tx,
    byMail,
    { ...mail, to: invitee.email },
    { cause: `invite:${user.id}`, recipientId: user.id, giveUpAt: tx.now + DAY },
  );
  return { user: toUser(user), inviteUrl: url };
}

/** Creates an empty organisation and invites its first admin. */
export function foundOrganisation(
  ctx: Context,
  { name, timezone, admin }: { name: string; timezone: string; admin: Omit<Invitee, 'role'> },
): Promise<Invite> {
  return ctx.write(async (tx) => {
    const organisation = await createOrganisation(tx, name, timezone);
    return inviteUser(tx, ctx.settings, organisation, { ...admin, role: 'admin' });
  });
}

export async function acceptInvite(
  ctx: Context,
  token: string,
  password: string,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return openSession(ctx, async ({ db, now }) => {
    const user = await spendToken(db, { id: fingerprint(token), purpose: 'invite' }, now);
    if (!user || user.passwordHash) throw new Problem('link_expired');
    return changeUser(db, user, { passwordHash });
  });
}
