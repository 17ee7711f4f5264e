import type { Migration } from './schema-tools';

/** For what is asked every few seconds, or on the way to an SOS. */
export const watchIndexes: Migration = async ({ index, dropIndex }) => {
  await index('alerts', 'orgId', 'state').execute();
  await index('users', 'orgId', 'role').execute();
  // The patrols then pass over a running night without reading its long row.
  await index('assignments', 'closesAt', 'started', 'orgId', 'userId', 'date').execute();
  await dropIndex('assignments_closesAt');
};
