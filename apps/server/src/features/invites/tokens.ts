import type { Invitation, PasswordChoice, ProblemCode, SignedIn } from '@ronde/contract';
import { DAY } from '@ronde/rules';
import type { Context, Tx } from '../../context';
import type { Db } from '../../db/database';
import type { AccountTokenRow, UserRow } from '../../db/tables/accounts';
import type { JobRow } from '../../db/tables/jobs';
import { fingerprint } from '../../ids';
import type { JobKind } from '../../jobs/job';
import { found, Problem } from '../../problem';
import { bySms, cancelDeliveries, deliver, findDeliveries } from '../deliveries/service';
import { hashPassword, openSession, replacePassword } from '../sessions/service';
import { deleteTokens, findOffers, findTokenHolder, insertToken } from './queries';

type Purpose = AccountTokenRow['purpose'];

const causeOf = (tokenId: string): string => `account-token:${tokenId}`;

export async function issueToken(
  tx: Tx,
  {
    secret,
    lifetime,
    ...holder
  }: { userId: string; purpose: Purpose; secret: string; lifetime: number },
): Promise<AccountTokenRow> {
  const token = { ...holder, id: fingerprint(secret), expiresAt: tx.now + lifetime };
  await insertToken(tx.db, token);
  return token;
}

export function deliverToken<Message extends object>(
  tx: Tx,
  { id, userId, expiresAt }: AccountTokenRow,
  channel: JobKind<Message>,
  message: NoInfer<Message>,
): Promise<void> {
  const giveUpAt = Math.min(expiresAt, tx.now + DAY);
  return deliver(tx, channel, message, { cause: causeOf(id), recipientId: userId, giveUpAt });
}

/** Voids a person's links and codes, with the messages that have yet to carry them. */
export async function revokeTokens(
  db: Db,
  match: { userId: string; purpose?: Purpose },
): Promise<string[]> {
  const ids = await deleteTokens(db, match);
  for (const id of ids) await cancelDeliveries(db, causeOf(id));
  return ids;
}

/** A link or a code that went to an address or a number since corrected may be in the wrong hands. */
export async function revokeMisdirectedTokens(
  db: Db,
  before: UserRow,
  after: UserRow,
): Promise<void> {
  const userId = after.id;
  if (!after.active || (before.email && after.email !== before.email))
    await revokeTokens(db, { userId });
  else if (
    (before.phone && after.phone !== before.phone) ||
    after.employeeCode !== before.employeeCode
  )
    await revokeTokens(db, { userId, purpose: 'activation' });
}

/** Sets the password of a token's holder, ends their sessions, and opens a new one. */
export async function redeemToken(
  ctx: Context,
  { secret, purpose }: { secret: string; purpose: Purpose },
  { password, language, deviceKey }: PasswordChoice,
): Promise<SignedIn> {
  const id = fingerprint(secret);
  const refusal: ProblemCode = purpose === 'activation' ? 'code_expired' : 'link_expired';
  const user = found(await findTokenHolder(ctx.db, { id, purpose }, ctx.clock.now()), refusal);
  if (purpose === 'invite' && user.passwordHash) throw new Problem(refusal);
  const passwordHash = await hashPassword(ctx, password);

  return openSession(ctx, deviceKey, async (tx) => {
    await tx.lock('users', user.id);
    // Deleting is what spends a token, so of two requests only one gets past this line.
    if (!(await revokeTokens(tx.db, { userId: user.id })).includes(id)) throw new Problem(refusal);
    return replacePassword(tx, user, { passwordHash, language });
  });
}

function stateOf(delivery?: JobRow): Invitation['state'] {
  if (!delivery || delivery.state === 'done') return 'sent';
  if (delivery.state === 'pending') return delivery.failures > 0 ? 'retrying' : 'sending';
  return delivery.lastError === 'not_set_up' ? 'not_set_up' : 'failed';
}

/** What became of each person's unused invitation or activation code, by user id. */
export async function readInvitations(
  { db, clock }: Context,
  orgId: string,
  userIds: string[],
): Promise<Map<string, Invitation>> {
  const offers = await findOffers(db, userIds);
  const deliveries = await findDeliveries(
    db,
    orgId,
    offers.map(({ id }) => causeOf(id)),
  );
  const byCause = new Map(deliveries.map((delivery) => [delivery.cause, delivery]));
  return new Map(
    offers.map(({ id, userId, expiresAt }) => {
      const delivery = byCause.get(causeOf(id));
      const channel = delivery?.kind === bySms.name ? 'sms' : 'mail';
      const state = expiresAt > clock.now() ? stateOf(delivery) : 'expired';
      return [userId, { by: delivery ? channel : 'hand', state }];
    }),
  );
}
