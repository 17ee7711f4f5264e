import { belongsTo, ownedBy, primary, required, type Migration } from './schema-tools';

export const chat: Migration = async ({ table, index, text }) => {
  await table('channels')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('kind', text, required)
    .addColumn('name', text, required)
    .addColumn('title', text)
    .addColumn('everyone', 'boolean', required)
    .addColumn('lastNumber', 'bigint', required)
    .execute();
  await index('channels', 'name').unique().execute();
  await index('channels', 'orgId', 'everyone').execute();

  await table('channelMembers')
    .addColumn('channelId', text, ownedBy('channels'))
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('seen', 'bigint', required)
    .addPrimaryKeyConstraint('channelMembers_key', ['channelId', 'userId'])
    .execute();
  await index('channelMembers', 'userId').execute();

  await table('messages')
    .addColumn('id', text, primary)
    .addColumn('channelId', text, ownedBy('channels'))
    .addColumn('number', 'bigint', required)
    .addColumn('senderId', text, belongsTo('users'))
    .addColumn('body', text, required)
    .addColumn('sentAt', 'bigint', required)
    .execute();
  await index('messages', 'channelId', 'number').unique().execute();
};
