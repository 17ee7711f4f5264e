import { createLog, openDatabase } from '@ronde/server';
import { createTestDatabase } from './database';

/** Migrates the one database that `createMigratedDatabase` copies, and drops it after the run. */
export default async function createTemplate() {
  const template = await createTestDatabase(true);
  await (await openDatabase(template.address, createLog('error'))).close();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
