export { createSmtpMailer } from './adapters/smtp-mailer';
export type { Context, Services, Settings } from './context';
export { createContext } from './create-context';
export { createServer, type Server } from './create-server';
export { openDatabase, type DatabaseAddress } from './db/open';
export { foundOrganisation } from './features/invites/service';
export type { Clock } from './ports/clock';
export type { Mail, Mailer } from './ports/mailer';
export type { Sms, SmsSender } from './ports/sms-sender';
