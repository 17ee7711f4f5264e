import { resolve } from 'node:path';
import type { DatabaseAddress } from '@ronde/server';
import { z } from 'zod';
import type { TwilioAccount } from './twilio-sms';

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

/** A range of everything would let any caller choose their own address. */
function isProxyList(list: string): boolean {
  return list
    .split(',')
    .map((entry) => entry.trim())
    .every((entry) => proxy.safeParse(entry).success && !entry.endsWith('/0'));
}

const schema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('Expected a number').int().min(0).max(65535).default(3000),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'Expected an address such as https://ronde.example.com',
      abort: true,
    })
    .regex(/^\w+:\/\/[^/?#]+\/*$/, 'Expected no path: Ronde needs a host name of its own')
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected an address that starts with postgres://')
    .optional(),
  SESSION_SECRET: z.string().min(16, 'Expected 16 characters or more').optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'Expected an address that starts with smtp:// or smtps://',
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'Expected an e-mail address')
    .default('Ronde <ronde@localhost>'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  TWILIO_ACCOUNT_SID: z.string().startsWith('AC').optional(),
  TWILIO_AUTH_TOKEN: z.string().optional(),
  TWILIO_FROM: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      isProxyList,
      'Expected addresses or ranges with commas between, such as 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number('Expected a number').int().min(1).default(6000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Environment = z.output<typeof schema>;

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}

/** For a setting that proves wrong only when it is used. */
export function blame(
  setting: keyof Environment,
  what: string,
): (cause: NodeJS.ErrnoException) => never {
  return (cause) => {
    // When every address of a host refuses, the error has a code and no message.
    throw new Error(`${setting}: ${what}. ${cause.message || cause.code}`, { cause });
  };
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
