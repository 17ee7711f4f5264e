import { belongsTo, ownedBy, primary, required, type Migration } from './schema-tools';

export const accounts: Migration = async ({ table, index, text }) => {
  await table('secrets')
    .addColumn('name', text, primary)
    .addColumn('value', text, required)
    .execute();

  await table('organisations')
    .addColumn('id', text, primary)
    .addColumn('slug', text, required)
    .addColumn('name', text, required)
    .addColumn('timezone', text, required)
    .addColumn('settings', 'json', required)
    .addColumn('placesVersion', text, required)
    .execute();
  await index('organisations', 'slug').unique().execute();

  await table('users')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('email', text)
    .addColumn('phone', text)
    .addColumn('displayName', text, required)
    .addColumn('sortKey', text, required)
    .addColumn('role', text, required)
    .addColumn('employeeCode', text, required)
    .addColumn('language', text, required)
    .addColumn('active', 'boolean', required)
    .addColumn('passwordHash', text)
    .addColumn('noticeSeenAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index('users', 'email').unique().execute();
  await index('users', 'orgId', 'employeeCode').unique().execute();
  await index('users', 'orgId', 'role').execute();

  await table('sessions')
    .addColumn('id', text, primary)
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index('sessions', 'userId').execute();

  await table('accountTokens')
    .addColumn('id', text, primary)
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('purpose', text, required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index('accountTokens', 'userId').execute();
};
