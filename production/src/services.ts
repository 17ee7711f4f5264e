import { createSmtpMailer, openDatabase, type Services } from '@ronde/server';
import { pino } from 'pino';
import { Agent } from 'undici';
import { createExpoPush } from './expo-push';
import { WEB_ROOT, WORKER_FILE } from './paths';
import { databaseAddress, twilioAccount, type Environment } from './settings';
import { createTwilioSms } from './twilio-sms';

export async function openServices(env: Environment): Promise<Services> {
  const log = pino();
  const publicUrl = (env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).replace(/\/+$/, '');
  const twilio = twilioAccount(env);
  return {
    db: await openDatabase(databaseAddress(env), log),
    clock: { now: Date.now },
    mailer: env.SMTP_URL ? createSmtpMailer(env.SMTP_URL, env.MAIL_FROM) : null,
    sms: twilio && createTwilioSms(twilio),
    push: env.EXPO_ACCESS_TOKEN
      ? createExpoPush({ accessToken: env.EXPO_ACCESS_TOKEN, dispatcher: new Agent() })
      : null,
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
