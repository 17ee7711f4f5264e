import { belongsTo, primary, required, type Migration } from './schema-tools';

export const places: Migration = async ({ table, index, text }) => {
  await table('buildings')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('name', text, required)
    .addColumn('address', text)
    .addColumn('matchKey', text, required)
    .addColumn('searchKey', text, required)
    .addColumn('sortKey', text, required)
    .addColumn('deletedAt', 'bigint')
    .execute();
  await index('buildings', 'orgId', 'matchKey').unique().where('deletedAt', 'is', null).execute();

  await table('rooms')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('buildingId', text, belongsTo('buildings'))
    .addColumn('floor', text, required)
    .addColumn('roomNumber', text, required)
    .addColumn('name', text)
    .addColumn('floorCovering', text, required)
    .addColumn('indoor', 'boolean', required)
    .addColumn('instructions', text)
    .addColumn('noSignal', 'boolean', required)
    .addColumn('rolloutStatus', text, required)
    .addColumn('statusHistory', 'json', required)
    .addColumn('matchKey', text, required)
    .addColumn('searchKey', text, required)
    .addColumn('sortKey', text, required)
    .addColumn('deletedAt', 'bigint')
    .addColumn('archived', 'boolean', required)
    .execute();
  await index('rooms', 'buildingId', 'matchKey').unique().where('deletedAt', 'is', null).execute();
  await index('rooms', 'orgId', 'buildingId', 'sortKey').execute();

  await table('stickers')
    .addColumn('id', text, primary)
    .addColumn('orgId', text, belongsTo('organisations'))
    .addColumn('roomId', text, belongsTo('rooms'))
    .addColumn('tagUid', text, required)
    .addColumn('mountedOn', text, required)
    .addColumn('label', text, required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .execute();
  await index('stickers', 'orgId', 'tagUid').unique().where('deletedAt', 'is', null).execute();
  await index('stickers', 'roomId', 'orgId').execute();
};
