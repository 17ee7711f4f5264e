import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Clock, SmsSender } from '@ronde/server';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMessage {
  channel: 'mail' | 'sms';
  to: string;
  subject?: string;
  text: string;
  at: number;
}

export interface Inbox {
  /** Oldest first. */
  messages: CaughtMessage[];
  smtpUrl: string;
  sms: SmsSender;
  close(): Promise<void>;
}

/** A real SMTP server on the loopback address and an SMS sender, which keep what they are given. */
export async function openInbox(clock: Clock): Promise<Inbox> {
  const messages: CaughtMessage[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        for (const { address } of envelope.rcptTo)
          messages.push({ channel: 'mail', to: address, subject, text, at: clock.now() });
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    messages,
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    sms: {
      send(sms) {
        messages.push({ channel: 'sms', ...sms, at: clock.now() });
        return Promise.resolve();
      },
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
