import type { Migration } from './schema-tools';

/** Without constraints, which the real tables apply when the rows are copied there. */
export const staging: Migration = async ({ table, index, text }) => {
  await table('stagedRooms')
    .addColumn('importId', text)
    .addColumn('batch', 'integer')
    .addColumn('id', text)
    .addColumn('orgId', text)
    .addColumn('buildingId', text)
    .addColumn('floor', text)
    .addColumn('roomNumber', text)
    .addColumn('name', text)
    .addColumn('floorCovering', text)
    .addColumn('indoor', 'boolean')
    .addColumn('instructions', text)
    .addColumn('noSignal', 'boolean')
    .addColumn('rolloutStatus', text)
    .addColumn('statusHistory', 'json')
    .addColumn('matchKey', text)
    .addColumn('searchKey', text)
    .addColumn('sortKey', text)
    .addColumn('archived', 'boolean')
    .execute();
  await index('stagedRooms', 'importId', 'batch').execute();

  await table('stagedStickers')
    .addColumn('importId', text)
    .addColumn('batch', 'integer')
    .addColumn('id', text)
    .addColumn('orgId', text)
    .addColumn('roomId', text)
    .addColumn('tagUid', text)
    .addColumn('mountedOn', text)
    .addColumn('label', text)
    .addColumn('createdAt', 'bigint')
    .execute();
  await index('stagedStickers', 'importId', 'batch').execute();
};
