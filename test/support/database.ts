import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const onPostgres = process.env.TEST_DIALECT === 'postgres';

export async function runSql(statement, url = process.env.TEST_DATABASE_URL) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database, by default of the kind that this run tests. */
export async function createTestDatabase(postgres = onPostgres, template = 'template0') {
  if (!postgres) {
    const folder = await mkdtemp(join(tmpdir(), 'ronde-'));
    return {
      address: { sqliteFile: join(folder, 'ronde.sqlite') },
      drop: () => rm(folder, { recursive: true }),
    };
  }
  const name = `ronde_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(`create database ${name} template ${template} encoding 'UTF8'`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    name,
    address: { postgresUrl: url.href },
    drop: () => runSql(`drop database ${name} with (force)`),
  };
}

/** On PostgreSQL, a copy of the run's template: far quicker than migrating for each test. */
export const createMigratedDatabase = () =>
  createTestDatabase(onPostgres, process.env.TEST_TEMPLATE_DATABASE);

/** Records a migration that this release doesn't have. */
export function markAsNewer({ ctx }) {
  const migration = { name: '999-later', timestamp: '2199-01-01T00:00:00.000Z' };
  return ctx.write(({ db }) => db.insertInto('kysely_migration').values(migration).execute());
}
