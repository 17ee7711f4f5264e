import type { FastifyBaseLogger } from 'fastify';
import type { Database, DatabaseAddress, Db } from './database';
import { openPostgres, readPostgres } from './postgres';
import { openSqlite, readSqlite } from './sqlite';

/** Opens the database and brings its tables up to date. */
export function openDatabase(address: DatabaseAddress, log: FastifyBaseLogger): Promise<Database> {
  if ('sqliteFile' in address) return openSqlite(address.sqliteFile);
  return openPostgres(address.postgresUrl, (error) =>
    log.warn({ err: error }, 'lost a connection to PostgreSQL'),
  );
}

/** Gives `work` one unchanging view of the database, on a read-only connection of its own. */
export function readDatabase<T>(
  address: DatabaseAddress,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  return 'sqliteFile' in address
    ? readSqlite(address.sqliteFile, work)
    : readPostgres(address.postgresUrl, work);
}
