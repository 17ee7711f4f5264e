import { ALARM_SOUND, type Volume } from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import { UndeliverablePush, type PushChannel } from '@ronde/server';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import type { Dispatcher } from 'undici';

const PRESENTATION: Record<Volume, Partial<ExpoPushMessage>> = {
  loud: { priority: 'high', sound: ALARM_SOUND, interruptionLevel: 'time-sensitive' },
  normal: { priority: 'high', sound: 'default', interruptionLevel: 'active' },
  quiet: { priority: 'normal', interruptionLevel: 'passive' },
};

/** The same push would be refused again. */
const FINAL_ERRORS = ['DeviceNotRegistered', 'InvalidCredentials', 'MessageTooBig'];

interface Options {
  accessToken: string;
  /** Makes the connections. */
  dispatcher: Dispatcher;
  timeoutMs?: number;
}

// Expo's own message quotes the token, which must stay out of the log.
function toError({ details }: ExpoPushErrorReceipt): UndeliverablePush {
  const reason = details?.error ?? 'ExpoError';
  return new UndeliverablePush(reason, reason === 'DeviceNotRegistered');
}

export function createExpoPush({
  accessToken,
  dispatcher,
  timeoutMs = 10 * SECOND,
}: Options): PushChannel {
  const timeouts = { headersTimeout: timeoutMs, bodyTimeout: timeoutMs };
  const expo = new Expo({
    accessToken,
    // The SDK has no timeout of its own.
    httpAgent: dispatcher.compose(
      (dispatch) => (request, handler) => dispatch({ ...request, ...timeouts }, handler),
    ),
    // The job lanes already limit these. A second queue would put an alert behind ticket news.
    maxConcurrentRequests: Infinity,
  });

  return {
    async send({ volume, ...message }) {
      if (!Expo.isExpoPushToken(message.to)) throw new UndeliverablePush('NotAnExpoToken', true);
      // A repeat takes the last one's place, since Android drops an app's new notifications once it
      // shows a few dozen. No `collapseId`: Google may delay collapsible messages that come often.
      const tag = message.data.type === 'alert' ? message.data.alertId : undefined;
      const [ticket] = await expo.sendPushNotificationsAsync([
        { ...message, ...PRESENTATION[volume], channelId: volume, tag },
      ]);
      if (ticket?.status !== 'error') return ticket && { receiptId: ticket.id };
      const error = toError(ticket);
      throw FINAL_ERRORS.includes(error.message) ? error : new Error(error.message);
    },

    async checkReceipt(receiptId) {
      const receipt = (await expo.getPushNotificationReceiptsAsync([receiptId]))[receiptId];
      if (receipt?.status === 'error') throw toError(receipt);
      return receipt ? 'delivered' : 'pending';
    },
  };
}
