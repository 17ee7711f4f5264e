import Sqlite from 'better-sqlite3';
import { Kysely, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './database';
import { RondeSqliteDialect } from './dialects';
import { Json } from './json';

type Row = Record<string, unknown>;

/** By declared column type, so that rows look as PostgreSQL's do. */
const DECODERS: Record<string, (stored: unknown) => unknown> = {
  boolean: Boolean,
  json: (stored): unknown => JSON.parse(stored as string),
};

function bindable(parameters: readonly unknown[]): unknown[] {
  return parameters.map((value) => {
    if (value instanceof Json) return value.text;
    return typeof value === 'boolean' ? Number(value) : value;
  });
}

/** Naming the values here takes half the time that the driver needs for it. */
function rowReader(columns: Sqlite.ColumnDefinition[]): (values: unknown[]) => Row {
  const blank: Row = Object.fromEntries(columns.map(({ name }) => [name, null]));
  const decoders = columns.map(({ type }) => DECODERS[type?.toLowerCase() ?? '']);
  return (values) => {
    const row = { ...blank };
    columns.forEach(({ name }, index) => {
      const value = values[index];
      const decode = decoders[index];
      if (value !== null) row[name] = decode ? decode(value) : value;
    });
    return row;
  };
}

function prepare(connection: Sqlite.Database, sql: string): SqliteStatement {
  const statement = connection.prepare<[unknown[]], unknown[]>(sql);
  const toRow = rowReader(statement.reader ? statement.raw().columns() : []);
  const all = (parameters: readonly unknown[]): Row[] =>
    statement.all(bindable(parameters)).map(toRow);
  return {
    reader: statement.reader,
    all,
    run: (parameters) => statement.run(bindable(parameters)),
    iterate: (parameters) => all(parameters).values(),
  };
}

export function connectSqlite(
  file: string,
  { readonly } = { readonly: false },
): { connection: Sqlite.Database; db: Db } {
  const connection = new Sqlite(file, { fileMustExist: readonly });
  connection.pragma('journal_mode = WAL');
  // A phone deletes its copy on our word, so every commit must reach the disk.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Unlike a file opened for reading only, this still allows a checkpoint.
  if (readonly) connection.pragma('query_only = ON');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 1000,
    maxSize: 1_000_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => prepare(connection, sql),
  });
  function statementFor(sql: string): SqliteStatement {
    // A full disk can end a transaction. Work that went on would then commit piece by piece.
    if (!readonly && !connection.inTransaction) throw new Error('The transaction has ended.');
    return statements.memo(sql);
  }
  const dialect = new RondeSqliteDialect({
    database: { prepare: statementFor, close: () => connection.close() },
  });
  return { connection, db: new Kysely({ dialect }) };
}
