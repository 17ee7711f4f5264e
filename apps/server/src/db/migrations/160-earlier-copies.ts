import type { Migration } from './schema-tools';

export const earlierCopies: Migration = async ({ alter }) => {
  await alter('assignments').addColumn('earlierCopies', 'json').execute();
};
