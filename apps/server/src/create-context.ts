import type { Context, Services } from './context';
import { loadSessionTokens } from './features/sessions/service';
import { createUptime } from './jobs/uptime';
import { createShutdown } from './shutdown';
import { createTasks } from './tasks/pool';

export async function createContext(services: Services): Promise<Context> {
  const { db, clock } = services;
  const write: Context['write'] = (work) =>
    db.transaction((tx) => work({ ...tx, now: clock.now() }));
  return {
    ...services,
    db: db.reader,
    write,
    prepare: write,
    listen: db.listen,
    tasks: createTasks(services),
    tokens: await loadSessionTokens(services),
    shutdown: createShutdown(),
    uptime: createUptime(clock),
  };
}
