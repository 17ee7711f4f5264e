import { Socket } from 'node:net';
import { SECOND } from '@ronde/rules';
import { asyncNoop, noop } from 'es-toolkit';
import { Kysely, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Db } from './database';
import { RondePostgresDialect } from './dialects';
import { preparing } from './postgres-prepared';

// Counts, sums and instants all fit a number, but pg hands them over as strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function configFor(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    application_name: 'ronde',
    types,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  };
}

/**
 * For connections that a firewall or a failover cuts without a word. The driver's `query_timeout`
 * won't do: it fails the query, and hands the dead connection to the next one.
 */
export function droppedAfterSilence(ms: number): pg.ClientConfig {
  return {
    stream() {
      const socket = new Socket();
      return socket.setTimeout(ms, () => {
        const error = new Error(`PostgreSQL was silent for ${ms / SECOND} s`);
        socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
      });
    },
  };
}

export function openPool(
  config: pg.PoolConfig,
  onError: (error: Error) => void = noop,
): PostgresPool {
  // Unheard, an error ends the process, and the pool hears only those of idle connections.
  const pool = new pg.Pool({ ...config, pipeline: true })
    .on('error', noop)
    .on('connect', (client) => client.on('error', onError));
  return preparing(pool);
}

export function queriesOn(pool: PostgresPool): Db {
  return new Kysely({ dialect: new RondePostgresDialect({ pool }) });
}

/** Kysely's own transaction holds a query back until the last is answered. This one's don't wait. */
export async function pipelinedTransaction<T>(
  pool: PostgresPool,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let broken = false;
  let ended = false;
  let cause: unknown;
  const lent = {
    // Every query behind one that failed fails too, and must not hide a deadlock from the retry.
    query: (text: string, values: unknown[]) =>
      client.query(text, values).catch((error: unknown) => {
        cause ??= error;
        throw cause;
      }),
    release: (discard = false) => void (broken ||= discard),
  } as PostgresPoolClient;
  const db = queriesOn({
    connect: () =>
      ended ? Promise.reject(new Error('The transaction has ended.')) : Promise.resolve(lent),
    end: asyncNoop,
  });
  try {
    return await db.transaction().execute(() => work(db));
  } finally {
    ended = true;
    client.release(broken);
  }
}

/** A connection with no limit on silence, for work that may take long. */
export function withOwnConnection<T>(url: string, work: (db: Db) => Promise<T>): Promise<T> {
  const pool = openPool(configFor(url));
  return work(queriesOn(pool)).finally(() => pool.end());
}
