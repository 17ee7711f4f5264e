import { belongsTo, ownedBy, primary, required, type Migration } from './schema-tools';

export const planning: Migration = async ({ table, index, text }) => {
  await table('routes')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('name', text, required)
    .addColumn('sortKey', text, required)
    .addColumn('weekdays', 'json', required)
    .addColumn('archived', 'boolean', required)
    .execute();
  await index('routes', 'orgId', 'sortKey').execute();

  await table('routeStops')
    .addColumn('routeId', text, ownedBy('routes'))
    .addColumn('order', 'integer', required)
    .addColumn('roomId', text, belongsTo('rooms'))
    .addColumn('expectedMinutes', 'integer', required)
    .addPrimaryKeyConstraint('routeStops_key', ['routeId', 'order'])
    .execute();
  await index('routeStops', 'roomId').execute();

  await table('patterns')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, required)
    .addColumn('routeId', text, belongsTo('routes'))
    .addColumn('userId', text, belongsTo('users'))
    .addColumn('weekdays', 'json', required)
    .addColumn('startsOn', text, required)
    .addColumn('endsOn', text)
    .addColumn('plannedStart', text)
    .addColumn('plannedEnd', text)
    .addColumn('exceptDates', 'json', required)
    .execute();
  await index('patterns', 'orgId', 'routeId').execute();

  await table('assignments')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, required)
    .addColumn('routeId', text, belongsTo('routes'))
    .addColumn('userId', text, belongsTo('users'))
    .addColumn('date', text, required)
    .addColumn('plannedStart', text)
    .addColumn('plannedEnd', text)
    .addColumn('plannedStartAt', 'bigint')
    .addColumn('plannedEndAt', 'bigint')
    .addColumn('closesAt', 'bigint', required)
    .addColumn('lateAfterMinutes', 'integer', required)
    .addColumn('patternId', text, (column) => column.references('patterns.id').onDelete('set null'))
    .addColumn('replacementId', text)
    .addColumn('started', 'boolean', required)
    .addColumn('onShift', 'boolean', required)
    // Last, so that SQLite reads the other columns without walking through them.
    .addColumn('stops', 'json', required)
    .addColumn('earlierCopies', 'json')
    .execute();
  await index('assignments', 'orgId', 'date').execute();
  await index('assignments', 'orgId', 'userId', 'date').execute();
  await index('assignments', 'orgId', 'routeId', 'date').execute();
  await index('assignments', 'patternId', 'orgId', 'date').execute();

  await table('replacements')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, required)
    .addColumn('assignmentId', text, ownedBy('assignments'))
    .addColumn('routeId', text, required)
    .addColumn('date', text, required)
    .addColumn('absentUserId', text, belongsTo('users'))
    .addColumn('substituteUserId', text, belongsTo('users'))
    .addColumn('reason', text, required)
    .addColumn('previousId', text)
    .addColumn('createdBy', text, belongsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('undoneAt', 'bigint')
    .execute();
  await index('replacements', 'orgId', 'date').execute();
  await index('replacements', 'assignmentId').execute();

  await table('compliance')
    .addColumn('assignmentId', text, ownedBy('assignments'))
    .addColumn('userId', text, required)
    .addColumn('buildingId', text, required)
    .addColumn('orgId', text, required)
    .addColumn('workDate', text, required)
    .addColumn('routeId', text, required)
    .addColumn('countsFrom', 'bigint', required)
    .addColumn('planned', 'integer', required)
    .addColumn('visited', 'integer', required)
    .addColumn('verified', 'integer', required)
    .addColumn('late', 'integer', required)
    .addColumn('measured', 'integer', required)
    .addColumn('actualMs', 'bigint', required)
    .addColumn('expectedMinutes', 'integer', required)
    .addPrimaryKeyConstraint('compliance_key', ['assignmentId', 'userId', 'buildingId'])
    .execute();
  await index('compliance', 'orgId', 'workDate').execute();
};
