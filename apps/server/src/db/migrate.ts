import { Migrator, type Expression } from 'kysely';
import type { Db } from './database';
import { migrations } from './migrations';
import { schemaTools } from './migrations/schema-tools';

export async function migrate(db: Db, textType: Expression<unknown>): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, migration]) =>
      [name, { up: (handle: Db) => migration(schemaTools(handle, textType)) }] as const,
  );
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!(error instanceof Error)) return;
  if (!/previously executed migration .* is missing/.test(error.message)) throw error;
  throw new Error(
    'This database was written by a newer release of Ronde. Run that release or a later one.',
  );
}
