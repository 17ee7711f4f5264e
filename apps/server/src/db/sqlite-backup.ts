// A copy takes its name only once it is whole and on disk, so a crash or a full disk leaves no
// file that could be mistaken for a database.
import { existsSync } from 'node:fs';
import { link, mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { openSqlite } from './sqlite';

function check(source: Sqlite.Database): void {
  const verdict = source.pragma('integrity_check(1)', { simple: true }) as string;
  if (verdict !== 'ok') throw new Error(`it is damaged (${verdict})`);
  const tables = source.prepare('select name from sqlite_schema').pluck().all();
  if (!['kysely_migration', 'organisations', 'scans'].every((name) => tables.includes(name)))
    throw new Error('it is not a Ronde database');
}

function copyChecked(from: string, to: string): void {
  if (!existsSync(from)) throw new Error(`${from} does not exist.`);
  let source: Sqlite.Database | undefined;
  try {
    source = new Sqlite(from, { readonly: true });
    check(source);
    // One read transaction: the copy is of one instant, and the server goes on writing.
    source.prepare('vacuum into ?').run(to);
  } catch (cause) {
    throw new Error(`Could not copy ${from}: ${(cause as Error).message}.`, { cause });
  } finally {
    source?.close();
  }
}

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

async function copyThroughDraft(
  from: string,
  to: string,
  publish: (draft: string) => Promise<void>,
): Promise<void> {
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(dirname(to), '.unfinished-'));
  try {
    const draft = join(folder, 'draft');
    copyChecked(from, draft);
    await flush(draft);
    await publish(draft);
    await flush(dirname(to));
  } finally {
    await rm(folder, { recursive: true });
  }
}

export async function backUpSqlite(databaseFile: string, backupFile: string): Promise<void> {
  if (existsSync(backupFile)) throw new Error(`${backupFile} exists already. Choose a new name.`);
  await copyThroughDraft(databaseFile, backupFile, (draft) => rename(draft, backupFile));
}

export async function restoreSqlite(backupFile: string, databaseFile: string): Promise<void> {
  // A write-ahead log that was left behind would be played over the restored data.
  const existing = [databaseFile, `${databaseFile}-wal`].find((file) => existsSync(file));
  if (existing) throw new Error(`${existing} exists already. Restore into an empty DATA_DIR.`);
  await copyThroughDraft(backupFile, databaseFile, async (draft) => {
    // Opening brings it up to date, and refuses one from a newer release.
    await (await openSqlite(draft)).close();
    // Unlike a rename, a link fails if a server has made a database here meanwhile.
    await link(draft, databaseFile);
  });
}
