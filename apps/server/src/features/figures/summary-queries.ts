import type { Attendance } from '@ronde/rules';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import type { ComplianceRow, ShiftRow, ShiftTimeRow } from '../../db/tables/figures';

const DERIVED = {
  ...incoming('workDate', 'startAt', 'endAt', 'state', 'correction'),
  ...incoming('inRoomMs', 'betweenRoomsMs', 'breakMs', 'unaccountedMs', 'breaks', 'flags'),
  ...incoming('lastFactAt', 'lastRoomId', 'lastScanAt', 'lastScanKind', 'lastSyncAt', 'factCount'),
};

export function saveShifts(db: Db, shifts: ShiftRow[]): Promise<void> {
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
          .doUpdateSet(DERIVED)
          .whereRef('shifts.userId', '=', 'excluded.userId'),
      ),
  );
}

export async function replaceShiftTimes(
  db: Db,
  shiftIds: string[],
  rows: ShiftTimeRow[],
): Promise<void> {
  if (shiftIds.length === 0) return;
  await db.deleteFrom('shiftTimes').where('shiftId', 'in', shiftIds).execute();
  await writeAll(rows, (part) => db.insertInto('shiftTimes').values(part));
}

export async function replaceCompliance(
  db: Db,
  assignmentIds: string[],
  rows: ComplianceRow[],
): Promise<void> {
  if (assignmentIds.length === 0) return;
  await db.deleteFrom('compliance').where('assignmentId', 'in', assignmentIds).execute();
  await writeAll(rows, (part) => db.insertInto('compliance').values(part));
}

export async function setAttendance(
  db: Db,
  id: string,
  { started, onShift }: Attendance,
): Promise<void> {
  await db.updateTable('assignments').set({ started, onShift }).where('id', '=', id).execute();
}
