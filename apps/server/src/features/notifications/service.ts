import type { EventSubject, Volume } from '@ronde/contract';
import { groupBy, HOUR, idsOf, SECOND, type Language } from '@ronde/rules';
import { uniqBy } from 'es-toolkit';
import type { Tx } from '../../context';
import { writeAll } from '../../db/bulk';
import type { UserRow } from '../../db/tables/accounts';
import { together } from '../../db/together';
import { newId } from '../../ids';
import type { JobKind } from '../../jobs/job';
import type { Push } from '../../ports/push-channel';
import { deliver } from '../deliveries/service';
import { appendEvents, findDevices } from './queries';

export { deleteDevicesOf, findReachableByPush } from './queries';

export const byPush: JobKind<{ key: string; userId: string; push: Push }> = { name: 'push' };

/** It shows on a locked phone, so it holds no note and no message. */
export interface NotificationText {
  title: string;
  body: string;
}

export interface Notification {
  event: EventSubject;
  text: (language: Language) => NotificationText;
  volume?: Volume;
  /** Its pushes never queue behind ordinary ones. */
  urgent?: boolean;
  /** What its deliveries are filed under, such as `ticket:ID`. */
  cause: string;
  /** When it is no longer worth ringing for. Left out, it keeps, and sending is tried for an hour. */
  giveUpAt?: number;
}

type Recipient = Pick<UserRow, 'id' | 'language' | 'active'>;

/** Writes each recipient's event, and a push for each of their phones, along with the cause. */
export async function notify(
  tx: Tx,
  recipients: Recipient[],
  notification: Notification,
): Promise<void> {
  const { event: subject, text, volume = 'normal' } = notification;
  // Counters are locked in one order, so that two notifications don't wait for each other.
  const present = uniqBy(recipients, ({ id }) => id)
    .filter(({ active }) => active)
    .sort((a, b) => a.id.localeCompare(b.id));
  const events = present.map(({ id: userId, language }) => ({
    userId,
    subject,
    ...text(language),
    volume,
    sentAt: tx.now,
  }));
  await writeAll(events, (part) => ({ execute: () => appendEvents(tx.db, part) }));
  for (const { id } of present) tx.signal(eventsTopic(id));
  await repeatPush(tx, present, notification);
}

/** Pushes to the recipients' phones without adding an event. */
export async function repeatPush(
  tx: Tx,
  recipients: Recipient[],
  { event, text, volume = 'normal', urgent, cause, giveUpAt }: Notification,
): Promise<void> {
  if (recipients.length === 0) return;
  const devices = groupBy(
    await findDevices(tx.db, idsOf(recipients), tx.now),
    ({ userId }) => userId,
  );
  const ttl = giveUpAt && Math.ceil((giveUpAt - tx.now) / SECOND);
  const timing = { cause, urgent, giveUpAt: giveUpAt ?? tx.now + HOUR };
  const pushes = recipients.flatMap(({ id: userId, language }) =>
    (devices.get(userId) ?? []).map(({ token }) => {
      const key = newId();
      const push = { to: token, ...text(language), data: event, volume, ttl };
      return deliver(tx, byPush, { key, userId, push }, { key, recipientId: userId, ...timing });
    }),
  );
  await together(pushes);
}

export function eventsTopic(userId: string): string {
  return `events:${userId}`;
}
