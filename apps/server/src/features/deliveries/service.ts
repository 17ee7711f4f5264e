import type { Tx } from '../../context';
import type { JobKind } from '../../jobs/job';
import { schedule, type Timing } from '../../jobs/schedule';
import type { Mail } from '../../ports/mailer';
import type { Sms } from '../../ports/sms-sender';

export { cancelDeliveries, findDeliveries, markUndelivered, stopRetrying } from './queries';

export const byMail: JobKind<Mail> = { name: 'mail' };
export const bySms: JobKind<Sms> = { name: 'sms' };

type Envelope = Timing & Required<Pick<Timing, 'cause' | 'recipientId' | 'giveUpAt'>>;

/** Written in the same transaction as its cause, so neither exists without the other. */
export function deliver<Message extends object>(
  tx: Tx,
  channel: JobKind<Message>,
  message: NoInfer<Message>,
  envelope: Envelope,
): Promise<void> {
  return schedule(tx, channel, message, envelope);
}
