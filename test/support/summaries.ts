/** Every row that is worked out from the facts, in one order. */
export async function readSummaries({ db }) {
  const summaries = {};
  for (const table of ['shifts', 'shiftTimes', 'compliance', 'assignments']) {
    const rows = await db.selectFrom(table).selectAll().execute();
    summaries[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return summaries;
}

/** So that a rebuild can't pass by leaving things as they are. */
export function wipeSummaries(ctx) {
  return ctx.write(async ({ db }) => {
    await db.deleteFrom('shiftTimes').execute();
    await db.deleteFrom('compliance').execute();
    await db
      .updateTable('shifts')
      .set({ inRoomMs: 0, betweenRoomsMs: 0, unaccountedMs: 0, lastRoomId: null })
      .execute();
  });
}
