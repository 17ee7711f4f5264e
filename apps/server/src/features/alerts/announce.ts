// Deliveries are rows in the alert's own transaction, so they outlast a crash and a stuck sender.
import type { User } from '@ronde/contract';
import {
  DAY,
  isSafetyKind,
  nextRepeatAt,
  respondersAfter,
  type Language,
  type Role,
} from '@ronde/rules';
import type { Context, Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { AlertRow } from '../../db/tables/safety';
import { together } from '../../db/together';
import { byMail, bySms, deliver } from '../deliveries/service';
import {
  findReachableByPush,
  notify,
  repeatPush,
  type Notification,
} from '../notifications/service';
import { zoneOf } from '../organisations/service';
import { findActiveUsers, toUser } from '../users/service';
import { findRecipients, insertRecipients } from './queries';
import { causeOf, reachOf } from './reach';
import { alertText, type AlertText } from './text';
import { describeAlert } from './views';

async function whoShouldKnow(
  tx: Tx,
  { settings }: OrganisationRow,
  alert: AlertRow,
): Promise<User[]> {
  const { kind, orgId, userId } = alert;
  const roles: Role[] = kind === 'sos' ? ['supervisor'] : settings.alertRules[kind].notifyRoles;
  const staff = (await findActiveUsers(tx.db, orgId, [...roles, 'supervisor', 'admin'])).map(
    toUser,
  );
  if (isSafetyKind(kind))
    return respondersAfter(tx.now - alert.receivedAt, staff, roles, alert.drill ? null : userId);
  // One employee's lateness is no other employee's business.
  return staff.filter(
    ({ id, role }) => roles.includes(role) && (role !== 'employee' || id === userId),
  );
}

/** Tells those who should know by now and don't, and pushes again to those who do. */
export async function announce(
  ctx: Context,
  tx: Tx,
  organisation: OrganisationRow,
  row: AlertRow,
): Promise<void> {
  const [alert, people, earlier] = await together([
    describeAlert(tx.db, organisation, row),
    whoShouldKnow(tx, organisation, row),
    findRecipients(tx.db, row.id),
  ]);
  const url = `${ctx.settings.appUrl}/alerts/${alert.id}`;
  const text = (language: Language): AlertText =>
    alertText(alert, language, zoneOf(organisation), url);
  const rings = isSafetyKind(alert.kind);
  const timing = { cause: causeOf(row), urgent: rings, giveUpAt: tx.now + DAY };
  const notification: Notification = {
    ...timing,
    event: { type: 'alert', alertId: alert.id },
    text(language) {
      const { title, body } = text(language);
      return { title, body };
    },
    volume: rings ? 'loud' : 'quiet',
  };

  const told = new Set(earlier.map(({ userId }) => userId));
  const newcomers = people.filter(({ id }) => !told.has(id));
  const withPhones = await findReachableByPush(tx.db, newcomers, tx.now);
  const recipients = newcomers.map((person) => {
    const reach = reachOf(ctx, person, withPhones);
    return {
      alertId: alert.id,
      userId: person.id,
      toldAt: tx.now,
      reach: rings ? reach : { push: reach.push },
    };
  });
  await insertRecipients(tx.db, recipients);

  // Late, since it locks the recipients' feeds against other alerts until the commit.
  await notify(tx, newcomers, notification);
  await repeatPush(
    tx,
    people.filter(({ id }) => told.has(id)),
    { ...notification, giveUpAt: nextRepeatAt(row.receivedAt, tx.now) },
  );
  if (!rings) return;
  const deliveries = newcomers.flatMap(({ id, language, email, phone }) => {
    const { title, full } = text(language);
    const envelope = { ...timing, recipientId: id };
    return [
      ctx.mailer &&
        email &&
        deliver(tx, byMail, { to: email, subject: title, text: full }, envelope),
      ctx.sms && phone && deliver(tx, bySms, { to: phone, text: full }, envelope),
    ];
  });
  await together(deliveries);
}
