import type { CreateTableBuilder } from 'kysely';
import { belongsTo, ownedBy, primary, required, type Migration } from './schema-tools';

export const tickets: Migration = async ({ table, index, text }) => {
  await table('tickets')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('roomId', text, belongsTo('rooms'))
    .addColumn('title', text, required)
    .addColumn('description', text, required)
    .addColumn('problem', text)
    .addColumn('status', text, required)
    .addColumn('assigneeId', text, (column) => column.references('users.id'))
    .addColumn('createdBy', text, belongsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await index('tickets', 'orgId', 'createdAt').execute();
  await index('tickets', 'orgId', 'status', 'createdAt').execute();
  await index('tickets', 'assigneeId').execute();
  await index('tickets', 'createdBy').execute();
  await index('tickets', 'roomId').execute();

  await table('ticketNotes')
    .addColumn('id', text, primary)
    .addColumn('ticketId', text, ownedBy('tickets'))
    .addColumn('authorId', text, belongsTo('users'))
    .addColumn('body', text, required)
    .addColumn('internal', 'boolean', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index('ticketNotes', 'ticketId').execute();

  await table('ticketChanges')
    .addColumn('id', text, primary)
    .addColumn('ticketId', text, ownedBy('tickets'))
    .addColumn('actorId', text, belongsTo('users'))
    .addColumn('kind', text, required)
    .addColumn('status', text, required)
    .addColumn('assigneeId', text)
    .addColumn('at', 'bigint', required)
    .addColumn('appliedAt', 'bigint', required)
    .execute();
  await index('ticketChanges', 'ticketId').execute();

  const queuedTable = (name: string): CreateTableBuilder<string> =>
    table(name)
      .addColumn('id', text, primary)
      .addColumn('orgId', text, required)
      .addColumn('userId', text, belongsTo('users'))
      .addColumn('reportedAt', 'bigint', required)
      .addColumn('at', 'bigint', required)
      .addColumn('clockSkew', 'boolean', required)
      .addColumn('syncedAt', 'bigint', required);

  await queuedTable('ticketMoves')
    .addColumn('ticketId', text, required)
    .addColumn('status', text, required)
    .addColumn('seenStatus', text)
    .execute();
  await index('ticketMoves', 'userId', 'syncedAt').execute();

  await queuedTable('ticketReports')
    .addColumn('roomId', text, required)
    .addColumn('problem', text, required)
    .addColumn('description', text, required)
    .execute();
};
