import {
  createContext,
  createLog,
  createSmtpMailer,
  openDatabase,
  type Context,
  type PushChannel,
  type Services,
  type SmsSender,
} from '@ronde/server';
import { openLogOutput } from './log-output';
import { WEB_ROOT, WORKER_FILE } from './paths';
import { blame, databaseAddress, twilioAccount, type Environment } from './settings';

// The vendors' libraries are large, so each is loaded only where it is set up.
async function openSms(env: Environment): Promise<SmsSender | null> {
  const account = twilioAccount(env);
  if (!account) return null;
  const { createTwilioSms } = await import('./twilio-sms');
  return createTwilioSms(account);
}

async function openPush(env: Environment): Promise<PushChannel | null> {
  if (!env.EXPO_ACCESS_TOKEN) return null;
  const { createExpoPush } = await import('./expo-push');
  const { Agent } = await import('undici');
  return createExpoPush({ accessToken: env.EXPO_ACCESS_TOKEN, dispatcher: new Agent() });
}

export async function openServices(env: Environment): Promise<Services> {
  const log = createLog(env.LOG_LEVEL, openLogOutput());
  const publicUrl = (env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).replace(/\/+$/, '');
  return {
    clock: { now: Date.now },
    mailer: env.SMTP_URL ? createSmtpMailer(env.SMTP_URL, env.MAIL_FROM) : null,
    sms: await openSms(env),
    push: await openPush(env),
    db: await openDatabase(databaseAddress(env), log).catch(
      blame(env.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR', 'Could not open the database'),
    ),
    log,
    workerFile: WORKER_FILE,
    settings: {
      publicUrl,
      appUrl: `${publicUrl}/app`,
      webRoot: WEB_ROOT,
      sessionSecret: env.SESSION_SECRET,
      rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
      trustedProxies: env.TRUSTED_PROXIES,
    },
  };
}

/** For an admin command, which may run beside the server. */
export async function withContext<T>(
  env: Environment,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  const services = await openServices(env);
  try {
    return await work(await createContext(services));
  } finally {
    await services.db.close();
  }
}
