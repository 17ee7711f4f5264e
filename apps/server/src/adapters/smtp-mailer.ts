import { SECOND } from '@ronde/rules';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';

// Nodemailer waits for minutes by default, which would pile up sockets behind a hanging server.
const TIMEOUT = 15 * SECOND;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
