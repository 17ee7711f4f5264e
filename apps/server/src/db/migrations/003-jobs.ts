import { primary, required, type Migration } from './schema-tools';

export const jobs: Migration = async ({ table, index, text }) => {
  await table('jobs')
    .addColumn('id', text, primary)
    .addColumn('kind', text, required)
    .addColumn('payload', 'json', required)
    .addColumn('urgent', 'boolean', required)
    .addColumn('cause', text)
    .addColumn('recipientId', text)
    .addColumn('state', text, required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('giveUpAt', 'bigint')
    .addColumn('leaseId', text)
    .addColumn('leasedUntil', 'bigint', required)
    .addColumn('failures', 'integer', required)
    .addColumn('lastError', text)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('finishedAt', 'bigint')
    .execute();
  await index('jobs', 'state', 'dueAt').execute();
  await index('jobs', 'cause').execute();
};
