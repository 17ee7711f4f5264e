import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { attempt } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database, Db } from './database';
import { createGroupCommit } from './group-commit';
import { migrate } from './migrate';
import { createSignals } from './signals';
import { connectSqlite } from './sqlite-connection';

export async function openSqlite(file: string): Promise<Database> {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const writer = connectSqlite(file);
  // Otherwise each unit of work copies the pages that it changes to a temporary file.
  writer.connection.pragma('temp_store = MEMORY');
  // A page that many commits change is then moved from the log to the database only once.
  writer.connection.pragma('wal_autocheckpoint = 4000');
  const commits = createGroupCommit(writer.connection);
  await commits
    .run(() => migrate(writer.db, sql`text`))
    .catch((error: unknown) => {
      writer.connection.close();
      throw error;
    });
  // Reads have their own connection, so they neither wait for a write nor see half of one.
  const reader = connectSqlite(file, { readonly: true });
  const signals = createSignals();

  return {
    address: { sqliteFile: file },
    reader: reader.db,
    queriesBlock: true,
    listen: signals.listen,
    async transaction(work) {
      const topics = new Set<string>();
      const result = await commits.run(() =>
        // There is one writer at a time, so every row is as good as locked.
        work({
          db: writer.db,
          lock: () => Promise.resolve(),
          // Its planner goes by the indexes alone.
          remeasure: () => Promise.resolve(),
          signal: (topic) => topics.add(topic),
        }),
      );
      topics.forEach(signals.wake);
      return result;
    },
    async close() {
      await commits.idle();
      reader.connection.close();
      writer.connection.close();
    },
  };
}

export async function readSqlite<T>(file: string, work: (db: Db) => Promise<T>): Promise<T> {
  const { db, connection } = connectSqlite(file, { readonly: true });
  connection.exec('begin');
  try {
    return await work(db);
  } finally {
    // The log has grown behind this reader. Left to the writer, catching up would hold up an SOS.
    attempt(() => connection.exec('commit; pragma wal_checkpoint(passive)'));
    connection.close();
  }
}
