import type { CreateTableBuilder } from 'kysely';
import { belongsTo, ownedBy, primary, required, type Migration } from './schema-tools';

export const shifts: Migration = async ({ table, index, text }) => {
  await table('shifts')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, required)
    .addColumn('userId', text, belongsTo('users'))
    .addColumn('workDate', text, required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint')
    .addColumn('state', text, required)
    .addColumn('inRoomMs', 'bigint', required)
    .addColumn('betweenRoomsMs', 'bigint', required)
    .addColumn('breakMs', 'bigint', required)
    .addColumn('unaccountedMs', 'bigint', required)
    .addColumn('lastFactAt', 'bigint', required)
    .addColumn('lastRoomId', text)
    .addColumn('lastScanAt', 'bigint')
    .addColumn('lastScanKind', text)
    .addColumn('lastSyncAt', 'bigint', required)
    .addColumn('factCount', 'integer', required)
    .addColumn('breaks', 'json', required)
    .addColumn('flags', 'json', required)
    .addColumn('correction', 'json')
    .execute();
  await index('shifts', 'orgId', 'workDate').execute();
  await index('shifts', 'orgId', 'userId', 'workDate').execute();
  await index('shifts', 'orgId', 'userId', 'startAt').execute();
  await index('shifts', 'state', 'orgId', 'userId').execute();

  // The shift vouches for the person and the organisation, so uploads pay for no further key checks.
  const factTable = (name: string): CreateTableBuilder<string> =>
    table(name)
      .addColumn('id', text, primary)
      .addColumn('orgId', text, required)
      .addColumn('userId', text, required)
      .addColumn('shiftId', text, ownedBy('shifts'))
      .addColumn('reportedAt', 'bigint', required)
      .addColumn('at', 'bigint', required)
      .addColumn('clockSkew', 'boolean', required)
      .addColumn('syncedAt', 'bigint', required);

  await factTable('shiftEvents')
    .addColumn('kind', text, required)
    .addColumn('minutes', 'integer')
    .execute();
  await index('shiftEvents', 'shiftId').execute();

  await factTable('scans')
    .addColumn('kind', text, required)
    .addColumn('roomId', text, required)
    .addColumn('stickerId', text)
    .addColumn('followUpOf', text)
    .addColumn('employeeCode', text, required)
    .addColumn('buildingId', text, required)
    .addColumn('floor', text, required)
    .addColumn('inService', 'boolean', required)
    .execute();
  await index('scans', 'shiftId', 'at').execute();
  await index('scans', 'roomId', 'at').execute();

  await factTable('skips')
    .addColumn('roomId', text, required)
    .addColumn('reason', text, required)
    .addColumn('note', text)
    .execute();
  await index('skips', 'shiftId').execute();

  await table('shiftTimes')
    .addColumn('shiftId', text, ownedBy('shifts'))
    .addColumn('buildingId', text, required)
    .addColumn('floor', text, required)
    .addColumn('orgId', text, required)
    .addColumn('workDate', text, required)
    .addColumn('userId', text, required)
    .addColumn('inRoomMs', 'bigint', required)
    .addPrimaryKeyConstraint('shiftTimes_key', ['shiftId', 'buildingId', 'floor'])
    .execute();
  await index('shiftTimes', 'orgId', 'workDate').execute();

  await table('refusals')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, required)
    .addColumn('userId', text, belongsTo('users'))
    .addColumn('call', text, required)
    .addColumn('itemId', text)
    .addColumn('item', text, required)
    .addColumn('fingerprint', text, required)
    .addColumn('reason', text, required)
    .addColumn('message', text, required)
    .addColumn('refusedAt', 'bigint', required)
    .execute();
  await index('refusals', 'userId', 'fingerprint').unique().execute();
  await index('refusals', 'orgId', 'refusedAt').execute();
};
