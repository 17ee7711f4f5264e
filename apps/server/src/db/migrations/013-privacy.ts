import { belongsTo, ownedBy, primary, required, type Migration } from './schema-tools';

export const privacy: Migration = async ({ table, index, text }) => {
  await table('auditEntries')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('at', 'bigint', required)
    .addColumn('actorId', text, required)
    .addColumn('actorName', text, required)
    .addColumn('area', text, required)
    .addColumn('action', text, required)
    .addColumn('subject', text)
    .addColumn('searchKey', text, required)
    .addColumn('details', 'json', required)
    .execute();
  await index('auditEntries', 'orgId', 'at', 'id').execute();

  await table('auditMentions')
    .addColumn('entryId', text, ownedBy('auditEntries'))
    .addColumn('userId', text, required)
    .addPrimaryKeyConstraint('auditMentions_key', ['entryId', 'userId'])
    .execute();

  // Retention finds each batch through these, and so never scans a table while it holds the writer.
  await index('events', 'userId', 'sentAt').execute();
  await index('messages', 'channelId', 'sentAt').execute();
  await index('ticketMoves', 'orgId', 'syncedAt').execute();
  await index('ticketReports', 'orgId', 'syncedAt').execute();
};
