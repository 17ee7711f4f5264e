import { ownedBy, primary, required, type Migration } from './schema-tools';

export const notifications: Migration = async ({ table, index, text }) => {
  await table('devices')
    .addColumn('token', text, primary)
    .addColumn('sessionId', text, ownedBy('sessions'))
    .addColumn('registeredAt', 'bigint', required)
    .execute();
  await index('devices', 'sessionId').unique().execute();

  await table('eventCounters')
    .addColumn('userId', text, (column) => ownedBy('users')(column).primaryKey())
    .addColumn('position', 'bigint', required)
    .execute();

  await table('events')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('position', 'bigint', required)
    .addColumn('subject', 'json', required)
    .addColumn('title', text, required)
    .addColumn('body', text, required)
    .addColumn('volume', text, required)
    .addColumn('sentAt', 'bigint', required)
    .addPrimaryKeyConstraint('events_key', ['userId', 'position'])
    .execute();
};
