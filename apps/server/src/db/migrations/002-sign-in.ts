import { ownedBy, primary, required, type Migration } from './schema-tools';

export const signIn: Migration = async ({ table, index, text }) => {
  await table('attempts')
    .addColumn('source', text, required)
    .addColumn('target', text, required)
    .addColumn('count', 'integer', required)
    .addColumn('forgottenAt', 'bigint', required)
    .addPrimaryKeyConstraint('attempts_key', ['source', 'target'])
    .execute();
  await index('attempts', 'forgottenAt').execute();

  await table('knownDevices')
    .addColumn('id', text, primary)
    .addColumn('userId', text, ownedBy('users'))
    .execute();
  await index('knownDevices', 'userId').execute();
};
