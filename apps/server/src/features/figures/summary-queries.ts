import type { Attendance } from '@ronde/rules';
import { sql } from 'kysely';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import type { ComplianceRow, ShiftRow, ShiftTimeRow } from '../../db/tables/figures';
import { together } from '../../db/together';

const SUMMARY = {
  ...incoming('inRoomMs', 'betweenRoomsMs', 'breakMs', 'unaccountedMs', 'breaks', 'flags'),
  ...incoming('lastFactAt', 'lastRoomId', 'lastScanAt', 'lastScanKind', 'lastSyncAt', 'factCount'),
};

/** SQLite rewrites the index of every column that is set, even to the value that it had. */
const SHIFT_COLUMNS = {
  summary: SUMMARY,
  all: { ...SUMMARY, ...incoming('workDate', 'startAt', 'endAt', 'state', 'correction') },
};

const TIME = incoming('workDate', 'inRoomMs');

/** An assignment keeps its date and its route. */
const SHARE = {
  ...incoming('countsFrom', 'planned', 'visited', 'verified', 'late'),
  ...incoming('measured', 'actualMs', 'expectedMinutes'),
};

export function saveShifts(
  db: Db,
  shifts: ShiftRow[],
  columns: keyof typeof SHIFT_COLUMNS = 'all',
): Promise<void> {
  const rows = shifts.map((shift) => ({
    ...shift,
    breaks: json(shift.breaks),
    flags: json(shift.flags),
    correction: shift.correction && json(shift.correction),
  }));
  return writeAll(rows, (part) =>
    db
      .insertInto('shifts')
      .values(part)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(SHIFT_COLUMNS[columns])
          .whereRef('shifts.userId', '=', 'excluded.userId'),
      ),
  );
}

// These two change a row that stays where it is, which spares its indexes and its key check.
export async function replaceShiftTimes(
  db: Db,
  shiftIds: string[],
  rows: ShiftTimeRow[],
): Promise<void> {
  if (shiftIds.length === 0) return;
  const kept = rows.map((row) => row.shiftId + row.buildingId + row.floor);
  await together([
    db
      .deleteFrom('shiftTimes')
      .where('shiftId', 'in', shiftIds)
      .where(sql`"shiftId" || "buildingId" || floor`, 'not in', kept)
      .execute(),
    writeAll(rows, (part) =>
      db
        .insertInto('shiftTimes')
        .values(part)
        .onConflict((conflict) =>
          conflict.columns(['shiftId', 'buildingId', 'floor']).doUpdateSet(TIME),
        ),
    ),
  ]);
}

export async function replaceCompliance(
  db: Db,
  assignmentIds: string[],
  rows: ComplianceRow[],
): Promise<void> {
  if (assignmentIds.length === 0) return;
  const kept = rows.map((row) => row.assignmentId + row.userId + row.buildingId);
  await together([
    db
      .deleteFrom('compliance')
      .where('assignmentId', 'in', assignmentIds)
      .where(sql`"assignmentId" || "userId" || "buildingId"`, 'not in', kept)
      .execute(),
    writeAll(rows, (part) =>
      db
        .insertInto('compliance')
        .values(part)
        .onConflict((conflict) =>
          conflict.columns(['assignmentId', 'userId', 'buildingId']).doUpdateSet(SHARE),
        ),
    ),
  ]);
}

export async function setAttendance(
  db: Db,
  id: string,
  { started, onShift }: Attendance,
): Promise<void> {
  await db.updateTable('assignments').set({ started, onShift }).where('id', '=', id).execute();
}
