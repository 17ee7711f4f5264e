// Each release keeps a folder here: a database of each kind, and what went with it.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { backUpSqlite } from '@ronde/server';
import { runSql } from '../support/database';

export const storedReleases = () =>
  readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

function filesOf(release, { postgresUrl }) {
  const folder = join(import.meta.dirname, release);
  const kind = postgresUrl ? 'postgres' : 'sqlite';
  return { folder, database: join(folder, `${kind}.gz`), notes: join(folder, `${kind}.json`) };
}

async function dump({ postgresUrl, sqliteFile }) {
  if (sqliteFile) {
    await backUpSqlite(sqliteFile, `${sqliteFile}.backup`);
    return readFile(`${sqliteFile}.backup`);
  }
  const script = execFileSync('pg_dump', [
    '--no-owner',
    '--no-privileges',
    '--inserts',
    postgresUrl,
  ]);
  // What begins with a backslash is for psql, and no server takes it.
  return script.toString().replace(/^\\.*$/gm, '');
}

export async function store(release, address, notes) {
  const files = filesOf(release, address);
  await mkdir(files.folder, { recursive: true });
  await writeFile(files.database, gzipSync(await dump(address)));
  await writeFile(files.notes, `${JSON.stringify(notes)}\n`);
}

/** Fills an empty database as that release left it, and answers with its notes. */
export async function load(release, address) {
  const files = filesOf(release, address);
  const content = gunzipSync(await readFile(files.database));
  if (address.sqliteFile) await writeFile(address.sqliteFile, content);
  else await runSql(content.toString(), address.postgresUrl);
  return JSON.parse(await readFile(files.notes, 'utf8'));
}
