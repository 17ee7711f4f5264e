import { primary, required, type Migration } from './schema-tools';

export const contact: Migration = async ({ table, alter }) => {
  // Renamed, so that running shifts keep their last contact through the upgrade.
  await alter('watches').renameColumn('heartbeatAt', 'contactAt').execute();
  await alter('watches').addColumn('heartbeatAt', 'bigint').execute();

  await table('uptimes')
    .addColumn('startAt', 'bigint', primary)
    .addColumn('endAt', 'bigint', required)
    .execute();
};
