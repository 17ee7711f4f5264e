import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export type DatabaseAddress = { sqliteFile: string } | { postgresUrl: string };

/** Opens the database and brings its tables up to date. */
export function openDatabase(address: DatabaseAddress, log: FastifyBaseLogger): Promise<Database> {
  if ('sqliteFile' in address) return openSqlite(address.sqliteFile);
  return openPostgres(address.postgresUrl, (error) =>
    // The error itself carries the connection, password included.
    log.warn({ reason: String(error) }, 'lost a connection to PostgreSQL'),
  );
}
