import { Socket } from 'node:net';
import { SECOND } from '@ronde/rules';
import { noop } from 'es-toolkit';
import { Kysely } from 'kysely';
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

export function connectPostgres(config: pg.PoolConfig, onError: (error: Error) => void = noop): Db {
  // Unheard, an error ends the process, and the pool hears only those of idle connections.
  const pool = new pg.Pool(config)
    .on('error', noop)
    .on('connect', (client) => client.on('error', onError));
  return new Kysely({ dialect: new RondePostgresDialect({ pool: preparing(pool) }) });
}

/** A connection with no limit on silence, for work that may take long. */
export function withOwnConnection<T>(url: string, work: (db: Db) => Promise<T>): Promise<T> {
  const db = connectPostgres(configFor(url));
  return work(db).finally(() => db.destroy());
}
