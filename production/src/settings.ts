import { resolve } from 'node:path';
import type { DatabaseAddress } from '@ronde/server';
import { z } from 'zod';
import type { TwilioAccount } from './twilio-sms';

const schema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected an address that starts with postgres://')
    .optional(),
  SESSION_SECRET: z.string().min(16).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Ronde <ronde@localhost>'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  TWILIO_ACCOUNT_SID: z.string().startsWith('AC').optional(),
  TWILIO_AUTH_TOKEN: z.string().optional(),
  TWILIO_FROM: z.string().optional(),
  TRUSTED_PROXIES: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
});
export type Environment = z.output<typeof schema>;

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}

export function databaseAddress({ DATABASE_URL, DATA_DIR }: Environment): DatabaseAddress {
  return DATABASE_URL
    ? { postgresUrl: DATABASE_URL }
    : { sqliteFile: resolve(DATA_DIR, 'ronde.sqlite') };
}

/** Null when SMS is not set up. Half an account is an error, lest an alert silently go without. */
export function twilioAccount(env: Environment): TwilioAccount | null {
  const { TWILIO_ACCOUNT_SID: accountSid, TWILIO_AUTH_TOKEN: authToken, TWILIO_FROM: from } = env;
  if (accountSid && authToken && from) return { accountSid, authToken, from };
  if (!accountSid && !authToken && !from) return null;
  throw new Error('TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN, TWILIO_FROM: Set all three, or none');
}
