// Which channels can reach whom, and what came of trying.
import {
  ALERT_CHANNELS,
  toInstant,
  type AlertChannel,
  type AlertDelivery,
  type AlertReadiness,
  type AlertRecipient,
  type Reach,
} from '@ronde/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { OrganisationRow, UserRow } from '../../db/tables/accounts';
import type { JobRow } from '../../db/tables/jobs';
import type { AlertRow } from '../../db/tables/safety';
import { findDeliveries } from '../deliveries/service';
import { findReachableByPush } from '../notifications/service';
import { findActiveUsers, toUser } from '../users/service';
import { findDrills, findRecipients } from './queries';
import { describeAlert } from './views';

export function causeOf({ id }: AlertRow): string {
  return `alert:${id}`;
}

export function reachOf(
  { push, mailer, sms }: Context,
  user: Pick<UserRow, 'id' | 'email' | 'phone'>,
  withPhones: Set<string>,
): Reach {
  const state = (sender: object | null, hasAddress: boolean): Reach[AlertChannel] => {
    if (!sender) return 'not_set_up';
    return hasAddress ? 'ready' : 'no_address';
  };
  return {
    push: state(push, withPhones.has(user.id)),
    mail: state(mailer, user.email !== null),
    sms: state(sms, user.phone !== null),
  };
}

/** Of several phones and repeats, one that got through is enough. */
function outcomeOf(attempts: JobRow[]): AlertDelivery {
  if (attempts.some(({ state }) => state === 'done')) return { state: 'sent', error: null };
  const error = attempts.findLast(({ lastError }) => lastError)?.lastError ?? null;
  if (attempts.every(({ state }) => state === 'failed')) return { state: 'failed', error };
  return { state: error ? 'retrying' : 'sending', error };
}

export async function readRecipients(db: Db, alert: AlertRow): Promise<AlertRecipient[]> {
  const recipients = await findRecipients(db, alert.id);
  const deliveries = await findDeliveries(db, alert.orgId, [causeOf(alert)]);
  return recipients.map(({ userId, displayName, role, toldAt, reach }) => {
    const channels: AlertRecipient['channels'] = {};
    for (const channel of ALERT_CHANNELS) {
      const state = reach[channel];
      const attempts = deliveries.filter(
        (job) => job.recipientId === userId && job.kind === channel,
      );
      if (state)
        channels[channel] = state === 'ready' ? outcomeOf(attempts) : { state, error: null };
    }
    return { userId, name: displayName, role, toldAt: toInstant(toldAt), channels };
  });
}

export async function readReadiness(
  ctx: Context,
  organisation: OrganisationRow,
): Promise<AlertReadiness> {
  const { db, clock } = ctx;
  const users = await findActiveUsers(db, organisation.id, ['supervisor', 'admin']);
  const withPhones = await findReachableByPush(db, users, clock.now());
  const drills = await findDrills(db, organisation.id);
  return {
    responders: users
      .sort((a, b) => a.sortKey.localeCompare(b.sortKey))
      .map(toUser)
      .map((user) => ({
        userId: user.id,
        name: user.displayName,
        role: user.role,
        joined: user.joined,
        channels: reachOf(ctx, user, withPhones),
      })),
    lastDrill: drills[0] ? await describeAlert(db, organisation, drills[0]) : null,
    drillPassed: drills.some(({ state }) => state !== 'open'),
  };
}
