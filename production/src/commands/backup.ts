import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { backUpSqlite, restoreSqlite } from '@ronde/server';
import { databaseAddress, type Environment } from '../settings';

function databaseFile(env: Environment): string {
  const address = databaseAddress(env);
  if ('sqliteFile' in address) return address.sqliteFile;
  throw new Error('DATABASE_URL is set: use pg_dump and pg_restore, as docs/operating.md shows.');
}

function backupFile(args: string[]): string {
  const [file, ...others] = parseArgs({ args, allowPositionals: true }).positionals;
  if (!file || others.length > 0) throw new Error('Name one backup file.');
  // npm runs a script in the project's root, and tells here where the operator was.
  return resolve(process.env.INIT_CWD ?? '', file);
}

export async function backup(env: Environment, args: string[]): Promise<void> {
  const file = backupFile(args);
  await backUpSqlite(databaseFile(env), file);
  console.log(`Backed up to ${file}.`);
}

export async function restore(env: Environment, args: string[]): Promise<void> {
  const file = databaseFile(env);
  await restoreSqlite(backupFile(args), file);
  console.log(`Restored to ${file}.`);
}
