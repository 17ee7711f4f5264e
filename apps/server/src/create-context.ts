import type { Context, Services } from './context';
import { isUnwritable } from './db/outage';
import { loadSessionTokens } from './features/sessions/service';
import { createUptime } from './jobs/uptime';
import { createRightOfWay } from './right-of-way';
import { createShutdown } from './shutdown';
import { createTasks } from './tasks/pool';

export async function createContext(services: Services): Promise<Context> {
  const { db, clock } = services;
  const uptime = createUptime(clock);

  function noteFailure(error: Error): never {
    if (isUnwritable(error)) uptime.noteRefusedWrite();
    throw error;
  }

  const write: Context['write'] = (work) =>
    db.transaction((tx) => work({ ...tx, now: clock.now() })).catch(noteFailure);
  return {
    ...services,
    db: db.reader,
    write,
    prepare: write,
    listen: db.listen,
    queriesBlock: db.queriesBlock,
    tasks: createTasks(services),
    tokens: await loadSessionTokens(services),
    shutdown: createShutdown(),
    rightOfWay: createRightOfWay(),
    uptime,
  };
}
