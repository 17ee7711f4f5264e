import { belongsTo, ownedBy, primary, required, type Migration } from './schema-tools';

export const safety: Migration = async ({ table, index, text }) => {
  await table('alerts')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('userId', text, belongsTo('users'))
    .addColumn('kind', text, required)
    .addColumn('drill', 'boolean', required)
    .addColumn('state', text, required)
    .addColumn('raisedAt', 'bigint', required)
    .addColumn('receivedAt', 'bigint', required)
    .addColumn('shiftId', text)
    .addColumn('assignmentId', text)
    .addColumn('lastRoomId', text)
    .addColumn('lastRoomAt', 'bigint')
    .addColumn('nextRoomId', text)
    .addColumn('sensorSilent', 'boolean', required)
    .addColumn('silentSince', 'bigint')
    .addColumn('contactRenewedAt', 'bigint')
    .addColumn('okAt', 'bigint')
    .addColumn('handledBy', text)
    .addColumn('acknowledgedAt', 'bigint')
    .addColumn('resolvedBy', text)
    .addColumn('resolvedAt', 'bigint')
    .addColumn('note', text, required)
    .execute();
  await index('alerts', 'orgId', 'receivedAt').execute();
  await index('alerts', 'state', 'orgId').execute();
  await index('alerts', 'orgId', 'state').execute();
  await index('alerts', 'assignmentId', 'kind').unique().execute();
  await index('alerts', 'shiftId', 'silentSince').unique().execute();

  await table('alertRecipients')
    .addColumn('alertId', text, ownedBy('alerts'))
    .addColumn('userId', text, belongsTo('users'))
    .addColumn('toldAt', 'bigint', required)
    .addColumn('reach', 'json', required)
    .addPrimaryKeyConstraint('alertRecipients_key', ['alertId', 'userId'])
    .execute();

  await table('watches')
    .addColumn('shiftId', text, (column) => ownedBy('shifts')(column).primaryKey())
    .addColumn('contactAt', 'bigint')
    .addColumn('heartbeatAt', 'bigint')
    .addColumn('motion', text)
    .addColumn('motionSince', 'bigint')
    .addColumn('battery', 'integer')
    .addColumn('movedAt', 'bigint')
    .addColumn('caughtUpAt', 'bigint')
    .addColumn('judgedUpTo', 'bigint')
    .addColumn('remindedAt', 'bigint')
    .execute();
  // The patrols then pass over a running night without reading its long row.
  await index('assignments', 'closesAt', 'started', 'orgId', 'userId', 'date').execute();

  await table('uptimes')
    .addColumn('startAt', 'bigint', primary)
    .addColumn('endAt', 'bigint', required)
    .execute();
};
