import { DAY, MINUTE } from '@ronde/rules';
import type { Tx } from '../../context';
import type { DeviceRow } from '../../db/tables/notifications';
import { onJob, PermanentFailure, type JobKind } from '../../jobs/job';
import { schedule } from '../../jobs/schedule';
import { UndeliverablePush } from '../../ports/push-channel';
import { markUndelivered } from '../deliveries/service';
import { deleteDevice, findDevices } from './queries';
import { byPush } from './service';
import { remindOfSession } from './session-reminder';

const RECEIPT_DELAY = 15 * MINUTE;
const RECEIPT_LIFETIME = DAY;

/** With its time, so that old news of a dead token can't drop a phone that has registered again. */
type Registration = Pick<DeviceRow, 'token' | 'registeredAt'>;

const receiptCheck: JobKind<{
  receiptId: string;
  key: string;
  registration: Registration;
  expiresAt: number;
}> = { name: 'push-receipt' };

async function dropIfDead(tx: Tx, error: UndeliverablePush, device: Registration): Promise<void> {
  if (error.deadToken) await deleteDevice(tx.db, device);
}

const sendPush = onJob(byPush, async (ctx, { key, userId, push }) => {
  if (!ctx.push) throw new PermanentFailure('not_set_up');
  // The phone may have changed hands while this waited.
  const devices = await findDevices(ctx.db, [userId], ctx.clock.now());
  const device = devices.find(({ token }) => token === push.to);
  if (!device) throw new PermanentFailure('signed_out');
  const registration = { token: device.token, registeredAt: device.registeredAt };

  const accepted = await ctx.push.send(push).catch(async (error: unknown) => {
    if (!(error instanceof UndeliverablePush)) throw error;
    await ctx.write((tx) => dropIfDead(tx, error, registration));
    throw new PermanentFailure(error.message);
  });
  if (!accepted) return;
  await ctx.write((tx) => {
    const expiresAt = tx.now + RECEIPT_LIFETIME;
    const check = { receiptId: accepted.receiptId, key, registration, expiresAt };
    return schedule(tx, receiptCheck, check, {
      dueAt: tx.now + RECEIPT_DELAY,
      giveUpAt: expiresAt,
    });
  });
});

const checkReceipt = onJob(receiptCheck, async (ctx, check) => {
  try {
    const receipt = await ctx.push?.checkReceipt?.(check.receiptId);
    const againAt = ctx.clock.now() + RECEIPT_DELAY;
    return receipt === 'pending' && againAt < check.expiresAt ? { againAt } : undefined;
  } catch (error) {
    if (!(error instanceof UndeliverablePush)) throw error;
    ctx.log.warn({ push: check.key, reason: error.message }, 'a push was not delivered');
    return ctx.write(async (tx) => {
      await dropIfDead(tx, error, check.registration);
      await markUndelivered(tx.db, `${byPush.name}:${check.key}`, error.message);
    });
  }
});

export const notificationJobs = [sendPush, checkReceipt, remindOfSession];
