import { SECOND } from '@ronde/rules';
import { createTransport } from 'nodemailer';
import { PermanentFailure } from '../jobs/job';
import type { Mailer } from '../ports/mailer';

// Nodemailer waits for minutes by default, which would pile up sockets behind a hanging server.
const TIMEOUT = 15 * SECOND;

const NO_SUCH_MAILBOX = /^5\d\d[ -]5\.1\.[1-3]\b/;

type SmtpError = Error & { code?: string; response?: string; responseCode?: number };

function explain(error: SmtpError): never {
  // A server that has read the message may quote it, and the reason goes into the log.
  if (error.code === 'EMESSAGE' && error.responseCode)
    throw new Error(`The mail server refused the message with code ${error.responseCode}`);
  throw NO_SUCH_MAILBOX.test(error.response ?? '') ? new PermanentFailure(error.message) : error;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch(explain);
    },
  };
}
