import type { Migration } from './schema-tools';

/** Null until the first change, so no row is rewritten. */
export const histories: Migration = async ({ alter }) => {
  await alter('users').addColumn('codeHistory', 'json').execute();
  await alter('rooms').addColumn('placeHistory', 'json').execute();
};
