import { existsSync } from 'node:fs';
import { SECOND } from '@ronde/rules';
import { createServer } from '@ronde/server';
import { WEB_ROOT } from './paths';
import { runProgram } from './run-program';
import { openServices } from './services';
import { blame, readEnvironment, type Environment } from './settings';

/** Only a database that hangs makes stopping take this long. */
const STOP_DEADLINE = 8 * SECOND;

/** After a restart every phone connects at once, and Node's usual queue of 511 would drop most. */
const BACKLOG = 16_384;

function warningsAbout(env: Environment): string[] {
  return [
    !env.PUBLIC_URL && 'PUBLIC_URL is not set: links in invitations and alerts lead to localhost',
    !env.SMTP_URL && 'SMTP_URL is not set: no invitation or alert goes out by e-mail',
    !env.EXPO_ACCESS_TOKEN && 'EXPO_ACCESS_TOKEN is not set: no push reaches a phone',
    !env.TWILIO_ACCOUNT_SID && 'TWILIO_ACCOUNT_SID is not set: no alert goes out by SMS',
    !existsSync(WEB_ROOT) && 'The web app is missing: run "npm run build"',
  ].filter((warning) => warning !== false);
}

/** It goes on listening, since Ctrl-C under npm comes twice: from the terminal, and from npm. */
function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

runProgram(async () => {
  const env = readEnvironment(process.env);
  const services = await openServices(env);
  const { log, db } = services;
  for (const warning of warningsAbout(env)) log.warn(warning);
  const { http } = await createServer(services);
  const stopping = stopSignal();
  await http
    .listen({ host: env.HOST, port: env.PORT, backlog: BACKLOG })
    .catch((error: NodeJS.ErrnoException) => {
      const isPort = error.code === 'EADDRINUSE' || error.code === 'EACCES';
      blame(isPort ? 'PORT' : 'HOST', 'Could not listen')(error);
    });

  log.info({ signal: await stopping }, 'stopping');
  setTimeout(() => {
    log.error('could not stop in time');
    process.exit(1);
  }, STOP_DEADLINE);
  await http.close();
  await db.close();
  log.info('stopped');
  // A connection to a channel that hangs would keep the process alive.
  process.exit(0);
});
