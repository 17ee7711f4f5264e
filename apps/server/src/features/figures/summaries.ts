import { countsFrom, groupBy, idsOf, sharesOf, sumBy } from '@ronde/rules';
import { isEqual, zipWith } from 'es-toolkit';
import type { Tx } from '../../context';
import type {
  ComplianceRow,
  PlacedShift,
  ShiftRow,
  ShiftSummary,
  ShiftTimeRow,
} from '../../db/tables/figures';
import { together } from '../../db/together';
import { flagShifts } from '../review/service';
import { sendBackChanged } from '../timesheets/service';
import { rangeAround, type Crew } from './crews';
import { findShifts } from './queries';
import { judgeCrew, type AssignmentOutcome, type ShiftTimeline } from './reading';
import { replaceCompliance, replaceShiftTimes, saveShifts, setAttendance } from './summary-queries';

export function blankSummary({ startAt }: Pick<PlacedShift, 'startAt'>): ShiftSummary {
  return {
    inRoomMs: 0,
    betweenRoomsMs: 0,
    breakMs: 0,
    unaccountedMs: 0,
    breaks: [],
    flags: [],
    lastFactAt: startAt,
    lastRoomId: null,
    lastScanAt: null,
    lastScanKind: null,
    lastSyncAt: 0,
    factCount: 0,
  };
}

function shiftRowOf(row: PlacedShift, shift: ShiftTimeline): ShiftRow {
  const { events, scans, activityMs, lastScan } = shift;
  return {
    ...row,
    breaks: shift.breaks,
    flags: shift.flags,
    lastFactAt: shift.lastFactAt,
    inRoomMs: activityMs.in_room,
    betweenRoomsMs: activityMs.between_rooms,
    breakMs: activityMs.break,
    unaccountedMs: activityMs.unaccounted,
    lastRoomId: lastScan?.roomId ?? null,
    lastScanAt: lastScan?.at ?? null,
    lastScanKind: lastScan?.kind ?? null,
    lastSyncAt: [...events, ...scans].reduce((last, fact) => Math.max(last, fact.syncedAt), 0),
    factCount: events.length + scans.length,
  };
}

function timeRowsOf({
  id: shiftId,
  orgId,
  workDate,
  userId,
  scans,
  segments,
}: ShiftTimeline): ShiftTimeRow[] {
  const segmentsByScan = groupBy(segments, ({ scanId }) => scanId);
  const timed = scans.filter(({ id }) => segmentsByScan.has(id));
  const floors = groupBy(timed, ({ buildingId, floor }) => `${buildingId} ${floor}`);
  return [...floors.values()].map((arrives) => {
    const [{ buildingId, floor }] = arrives;
    const spent = arrives.flatMap(({ id }) => segmentsByScan.get(id) ?? []);
    const inRoomMs = sumBy(spent, ({ startAt, endAt }) => endAt - startAt);
    return { shiftId, buildingId, floor, orgId, workDate, userId, inRoomMs };
  });
}

function complianceRowsOf(outcome: AssignmentOutcome): ComplianceRow[] {
  const { assignment, started, onShift } = outcome;
  return sharesOf(outcome).map((share) => ({
    assignmentId: assignment.id,
    orgId: assignment.orgId,
    workDate: assignment.date,
    routeId: assignment.routeId,
    countsFrom: countsFrom({ ...assignment, started, onShift }),
    ...share,
  }));
}

/** Rewrites a locked crew's summaries from its facts. Nothing is ever added to a running total. */
export async function summarise(tx: Tx, crew: Crew): Promise<void> {
  const { db, now } = tx;
  const before = await findShifts(db, crew.orgId, crew);
  const { shifts, outcomes } = await judgeCrew(db, crew, before, now);

  const changed = zipWith(before, shifts, shiftRowOf).filter(
    (row, index) => !isEqual(row, before[index]),
  );
  const assignmentIds = outcomes.map(({ assignment }) => assignment.id);
  const times = shifts.flatMap(timeRowsOf);
  const shares = outcomes.flatMap(complianceRowsOf);
  await together([
    saveShifts(db, changed, 'summary'),
    replaceShiftTimes(db, idsOf(shifts), times),
    replaceCompliance(db, assignmentIds, shares),
  ]);

  for (const { assignment, started, onShift } of outcomes) {
    if (assignment.started === started && assignment.onShift === onShift) continue;
    await setAttendance(db, assignment.id, { started, onShift });
  }

  // Only a shift that is over is reviewed, so the scans of a running night pay for none of this.
  const over = shifts.filter(({ state }) => state !== 'active');
  if (over.length === 0) return;
  await flagShifts(tx, crew.orgId, over, outcomes);
  await sendBackChanged(tx, { ...crew, ...rangeAround(crew.dates) });
}
