import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { startExpo } from '@ronde/production/expo';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from './demo-people';
import { seedDemo } from './demo';
import { startDevServer } from './dev-server';

const { HOST, PORT, APP_PORT, PUBLIC_URL, DATABASE_URL, DISPLAY, WAYLAND_DISPLAY } = process.env;
const port = Number(PORT || 3000);
const appPort = APP_PORT || '8081';
const publicUrl = PUBLIC_URL || `http://localhost:${port}`;
const appUrl = `http://${new URL(publicUrl).hostname}:${appPort}`;

const server = await startDevServer({
  // The demo's password is public, so other devices get in only when they are given an address.
  host: HOST || (PUBLIC_URL ? '0.0.0.0' : '127.0.0.1'),
  port,
  publicUrl,
  appUrl,
  postgresUrl: DATABASE_URL,
});
console.log('Making the demo companies…');
await seedDemo(server);

const hasNoDisplay = process.platform === 'linux' && !DISPLAY && !WAYLAND_DISPLAY;
const expo = startExpo('dev', ['start', '--port', appPort], {
  EXPO_PUBLIC_SERVER_URL: publicUrl,
  ...(!DATABASE_URL && { EXPO_PUBLIC_DEMO_RUN: randomUUID() }),
  ...(hasNoDisplay && { EXPO_UNSTABLE_HEADLESS: '1' }),
});

const signIns = DEMO_SIGN_INS.map(
  ({ description, name }) => `  ${description.padEnd(34)}${Object.values(name).join(', code ')}`,
);
console.log(`
  App            ${appUrl}   (the first load takes a minute or two)
  API            ${publicUrl}/docs
  Mail and SMS   ${publicUrl}/dev/inbox

Sign in from the app's side panel, or with the password "${DEMO_PASSWORD}":

${signIns.join('\n')}
`);

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
await once(expo, 'exit');
await server.stop();
process.exitCode = expo.exitCode ?? 0;
