import { SECOND } from '@ronde/rules';
import { noop } from 'es-toolkit';
import { Kysely, sql } from 'kysely';
import pg from 'pg';
import type { Database, Db, Transaction } from './database';
import { RondePostgresDialect } from './dialects';
import { migrate } from './migrate';
import { keepListening, SIGNAL_CHANNEL } from './postgres-listener';
import { createSignals } from './signals';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 5;

// Counts, sums and instants all fit a number, but pg hands them over as strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function connect(
  url: string,
  onError: (error: unknown) => void,
): { config: pg.ClientConfig; root: Db } {
  const config = {
    connectionString: url,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  };
  const pool = new pg.Pool(config).on('error', onError);
  // The pool stops watching a connection while it is lent out; unheard, its error ends the process.
  pool.on('connect', (client) => client.on('error', onError));
  return { config, root: new Kysely({ dialect: new RondePostgresDialect({ pool }) }) };
}

export async function readPostgres<T>(url: string, work: (db: Db) => Promise<T>): Promise<T> {
  // A lost connection also fails the next query, which is report enough.
  const { root } = connect(url, noop);
  try {
    return await root
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(work);
  } finally {
    await root.destroy();
  }
}

/** Locks in the order of the ids, which avoids most deadlocks, and asks for each row only once. */
function rowLocker(db: Db): Transaction['lock'] {
  const held = new Set<string>();
  return async (table, ...ids) => {
    const wanted = ids.filter((id) => !held.has(`${table} ${id}`));
    if (wanted.length === 0) return;
    const rows = sql`select from ${sql.table(table)} where id = any(${wanted}) order by id`;
    await sql`${rows} for no key update`.execute(db);
    for (const id of wanted) held.add(`${table} ${id}`);
  };
}

export async function openPostgres(
  url: string,
  onError: (error: unknown) => void,
): Promise<Database> {
  const { config, root } = connect(url, onError);
  // Compared byte by byte, as in SQLite, so that both sort and page alike.
  await migrate(root, sql`text collate "C"`).catch(async (error: unknown) => {
    await root.destroy();
    throw error;
  });
  const signals = createSignals();
  const stopListening = await keepListening(config, {
    onTopic: signals.wake,
    onConnected: signals.wakeAll,
    onError,
  });

  async function transaction<T>(work: (tx: Transaction) => Promise<T>, attempt = 1): Promise<T> {
    const topics = new Set<string>();
    try {
      const committed = await root.transaction().execute(async (db) => {
        const result = await work({
          db,
          signal: (topic) => topics.add(topic),
          async remeasure(table) {
            await sql`analyze (skip_locked) ${sql.table(table)}`.execute(db);
          },
          lock: rowLocker(db),
        });
        if (topics.size > 0) {
          await sql`select pg_notify(${SIGNAL_CHANNEL}, unnest(${[...topics]}::text[]))`.execute(
            db,
          );
        }
        return result;
      });
      // This server's own listeners must not depend on the listening connection.
      topics.forEach(signals.wake);
      return committed;
    } catch (error) {
      const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (deadlocked && attempt < MAX_ATTEMPTS) return transaction(work, attempt + 1);
      throw error;
    }
  }

  return {
    address: { postgresUrl: url },
    reader: root,
    listen: signals.listen,
    transaction,
    async close() {
      await stopListening();
      await root.destroy();
    },
  };
}
