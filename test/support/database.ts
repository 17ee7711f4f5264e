import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const onPostgres = process.env.TEST_DIALECT === 'postgres';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the kind that this run tests. */
export async function createTestDatabase() {
  if (!onPostgres) {
    const folder = await mkdtemp(join(tmpdir(), 'ronde-'));
    return {
      address: { sqliteFile: join(folder, 'ronde.sqlite') },
      drop: () => rm(folder, { recursive: true }),
    };
  }
  const name = `ronde_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    address: { postgresUrl: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
