/** Each row of these tables, or else of all, as "table JSON", in a fixed order. */
export async function dump({ ctx: { db } }, only) {
  const tables = only ?? (await db.introspection.getTables()).map(({ name }) => name);
  const read = async (table) =>
    (await db.selectFrom(table).selectAll().execute()).map(
      (row) => `${table} ${JSON.stringify(row)}`,
    );
  return (await Promise.all(tables.map(read))).flat().sort();
}

export function idsIn(value) {
  return [...new Set(JSON.stringify(value).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g))];
}
