import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createLog,
  createServer,
  createSmtpMailer,
  openDatabase,
  type Server,
  type Settings,
} from '@ronde/server';
import { createDevClock, type DevClock } from './clock';
import { addDevRoutes, type SkipListeners } from './dev-routes';
import { openInbox, type Inbox } from './inbox';
import { localPush } from './local-push';

interface Options extends Partial<Pick<Settings, 'publicUrl' | 'appUrl' | 'webRoot'>> {
  host?: string;
  /** A free one, if left out. */
  port?: number;
  /** Left out, the data is in a temporary SQLite file that goes when the server stops. */
  postgresUrl?: string;
}

export interface DevServer extends Server {
  /** Where this computer reaches it. */
  url: string;
  clock: DevClock;
  inbox: Inbox;
  /** Run after each skip in time, before the jobs that it made due. */
  afterSkip: SkipListeners;
  stop(): Promise<void>;
}

/** The real server, with stand-ins for all that would leave this computer. */
export async function startDevServer(options: Options = {}): Promise<DevServer> {
  const { host = '127.0.0.1', port = 0, postgresUrl, webRoot } = options;
  const addressesAt = (url: string): Pick<Settings, 'publicUrl' | 'appUrl'> => ({
    publicUrl: options.publicUrl ?? url,
    appUrl: options.appUrl ?? `${url}/app`,
  });
  const settings = {
    ...addressesAt(`http://localhost:${port}`),
    webRoot,
    rateLimitPerMinute: 1_000_000,
  };
  const log = createLog('warn');
  const clock = createDevClock();
  const inbox = await openInbox(clock);
  const folder = await mkdtemp(join(tmpdir(), 'ronde-dev-'));
  const db = await openDatabase(
    postgresUrl ? { postgresUrl } : { sqliteFile: join(folder, 'ronde.sqlite') },
    log,
  );
  const server = await createServer({
    db,
    clock,
    log,
    settings,
    mailer: createSmtpMailer(inbox.smtpUrl, 'Ronde <ronde@example.com>'),
    sms: inbox.sms,
    push: localPush,
    workerFile: join(import.meta.dirname, 'source-worker.mjs'),
  });
  const afterSkip: SkipListeners = new Set();
  addDevRoutes(server, clock, inbox, afterSkip);
  await server.http.listen({ host, port });

  const url = `http://127.0.0.1:${(server.http.server.address() as AddressInfo).port}`;
  Object.assign(settings, addressesAt(url));
  return {
    ...server,
    url,
    clock,
    inbox,
    afterSkip,
    async stop() {
      await server.http.close();
      await Promise.all([db.close(), inbox.close()]);
      await rm(folder, { recursive: true });
    },
  };
}
