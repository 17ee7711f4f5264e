import { SECOND } from '@ronde/rules';
import { sql } from 'kysely';
import pg from 'pg';
import type { Database, Db, Transaction } from './database';
import { migrate } from './migrate';
import {
  configFor,
  droppedAfterSilence,
  openPool,
  pipelinedTransaction,
  queriesOn,
  withOwnConnection,
} from './postgres-connection';
import { keepListening, SIGNAL_CHANNEL } from './postgres-listener';
import { createSignals } from './signals';

const DEADLOCK = '40P01';
/** Another transaction took the key after this one had looked. The next attempt will see it. */
const KEY_TAKEN = '23505';
const MAX_ATTEMPTS = 5;
const DEAD_AFTER = 20 * SECOND;

const POOL: pg.PoolConfig = {
  ...droppedAfterSilence(DEAD_AFTER),
  // An unused connection is closed before it can be taken for dead.
  idleTimeoutMillis: DEAD_AFTER / 2,
  // A server that vanishes in mid-transaction must not keep rows locked against the others.
  idle_in_transaction_session_timeout: DEAD_AFTER,
};

export function readPostgres<T>(url: string, work: (db: Db) => Promise<T>): Promise<T> {
  return withOwnConnection(url, (db) =>
    db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
  );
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
  // Compared byte by byte, as in SQLite, so that both sort and page alike.
  await withOwnConnection(url, (db) => migrate(db, sql`text collate "C"`));
  const pool = openPool({ ...configFor(url), ...POOL }, onError);
  const signals = createSignals();
  const stopListening = await keepListening(url, {
    onTopic: signals.wake,
    onConnected: signals.wakeAll,
    onError,
  });

  async function transaction<T>(work: (tx: Transaction) => Promise<T>, attempt = 1): Promise<T> {
    const topics = new Set<string>();
    try {
      const committed = await pipelinedTransaction(pool, async (db) => {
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
      const raced =
        error instanceof pg.DatabaseError && (error.code === DEADLOCK || error.code === KEY_TAKEN);
      if (raced && attempt < MAX_ATTEMPTS) return transaction(work, attempt + 1);
      throw error;
    }
  }

  return {
    address: { postgresUrl: url },
    reader: queriesOn(pool),
    queriesBlock: false,
    listen: signals.listen,
    transaction,
    async close() {
      await stopListening();
      await pool.end();
    },
  };
}
