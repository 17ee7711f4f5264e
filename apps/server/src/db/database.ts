import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

type TableWithId = {
  [Name in keyof Tables]: Tables[Name] extends { id: string } ? Name : never;
}[keyof Tables];

export interface Transaction {
  db: Db;
  /** Makes other transactions that lock these rows wait, so that check-then-write is safe. */
  lock: (table: TableWithId, ...ids: string[]) => Promise<void>;
  /** Call after adding many rows, or queries are planned for the table as it was before. */
  remeasure: (table: keyof Tables) => Promise<void>;
  /** Once committed, tells the topic's listeners on every server to look at their rows again. */
  signal: (topic: string) => void;
}

export type DatabaseAddress = { sqliteFile: string } | { postgresUrl: string };

export interface Database {
  address: DatabaseAddress;
  reader: Db;
  /** A query runs on the thread that makes it, and holds up all else there. */
  queriesBlock: boolean;
  transaction: <T>(work: (tx: Transaction) => Promise<T>) => Promise<T>;
  /** `look` may be called when nothing has changed. Returns the way to stop listening. */
  listen: (topic: string, look: () => void) => () => void;
  close: () => Promise<void>;
}
