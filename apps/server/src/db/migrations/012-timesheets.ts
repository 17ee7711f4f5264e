import { belongsTo, ownedBy, primary, required, type Migration } from './schema-tools';

export const timesheets: Migration = async ({ table, index, text }) => {
  await table('shiftHistory')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, required)
    .addColumn('shiftId', text, ownedBy('shifts'))
    .addColumn('kind', text, required)
    .addColumn('at', 'bigint', required)
    .addColumn('authorId', text)
    .addColumn('note', text)
    .addColumn('before', 'json')
    .addColumn('after', 'json')
    .execute();
  await index('shiftHistory', 'shiftId').execute();

  await table('approvals')
    .addColumn('shiftId', text, (column) => ownedBy('shifts')(column).primaryKey())
    .addColumn('orgId', text, required)
    .addColumn('workDate', text, required)
    .addColumn('seal', text)
    .execute();
  await index('approvals', 'orgId', 'workDate').execute();

  await table('pastPayRules')
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('until', text, required)
    .addColumn('rules', 'json', required)
    .addPrimaryKeyConstraint('pastPayRules_key', ['orgId', 'until'])
    .execute();

  await table('reviewItems')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, required)
    .addColumn('kind', text, required)
    .addColumn('subject', text, required)
    .addColumn('userId', text)
    .addColumn('shiftId', text, (column) => column.references('shifts.id').onDelete('cascade'))
    .addColumn('detail', 'json', required)
    .addColumn('raisedAt', 'bigint', required)
    .addColumn('settledAt', 'bigint')
    .addColumn('settledBy', text)
    .execute();
  await index('reviewItems', 'subject', 'kind').unique().execute();
  await index('reviewItems', 'shiftId').execute();
  await index('reviewItems', 'orgId', 'settledAt', 'raisedAt', 'id', 'kind').execute();
};
