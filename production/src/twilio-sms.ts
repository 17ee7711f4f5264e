import { SECOND } from '@ronde/rules';
import { PermanentFailure, type SmsSender } from '@ronde/server';
import twilio from 'twilio';

const TIMEOUT = 15 * SECOND;

export interface TwilioAccount {
  accountSid: string;
  authToken: string;
  /** One of the account's numbers. */
  from: string;
}

export function createTwilioSms(
  { accountSid, authToken, from }: TwilioAccount,
  httpClient = new twilio.RequestClient({ timeout: TIMEOUT }),
): SmsSender {
  const { messages } = twilio(accountSid, authToken, { httpClient });
  return {
    async send({ to, text }) {
      try {
        await messages.create({ from, to, body: text });
      } catch (error) {
        // Such as a landline, or a number that has opted out.
        const hopeless = error instanceof twilio.RestException && error.status === 400;
        throw hopeless ? new PermanentFailure(error.message) : error;
      }
    },
  };
}
