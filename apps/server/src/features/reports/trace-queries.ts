// Summaries tell which assignments and shifts lie behind a figure, so only a page's facts are read.
import type { Page, ShiftsQuery, StopFilter, StopsQuery } from '@ronde/contract';
import { DAY, WORK_DATE_REACH } from '@ronde/rules';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../../db/database';
import { decodeCursor, readPage } from '../../db/page';
import type { Tables } from '../../db/tables';
import type { ShiftRow } from '../../db/tables/figures';
import { ACTIVITY_COLUMNS, countedShares, workedShifts, type ReportScope } from './queries';

interface Night {
  userId: string;
  date: string;
}

const share = expressionBuilder<Tables, 'compliance'>();

const HOLDS_SOME: Record<StopFilter, Expression<SqlBool>> = {
  missed: share('visited', '<', share.ref('planned')),
  late: share('late', '>', 0),
  manual: share('verified', '<', share.ref('visited')),
  measured: share('measured', '>', 0),
};

/** Ends the range at the cursor's date, so that a late page costs no more than the first. */
function fromCursor<Scope extends { to: string; cursor?: string }>(scope: Scope): Scope {
  if (!scope.cursor) return scope;
  const [date] = decodeCursor(scope.cursor, ['text']) as [string];
  return date < scope.to ? { ...scope, to: date } : scope;
}

export async function pageOfCountedNights(
  db: Db,
  scope: ReportScope & StopsQuery,
): Promise<Page<Night & { assignmentId: string }>> {
  const { routeId, only } = scope;
  // Repeats only shorten a page, whereas `distinct` would make SQLite read the whole range.
  const nights = countedShares(db, fromCursor(scope))
    .where((eb) => eb.and([eb.and({ routeId }), ...(only ? [HOLDS_SOME[only]] : [])]))
    .select(['workDate', 'assignmentId']);
  const page = await readPage(nights, scope, {
    by: [
      ['workDate', 'text'],
      ['assignmentId', 'text'],
    ],
    descending: true,
  });
  const items = await db
    .selectFrom('assignments')
    .select(['id as assignmentId', 'userId', 'date'])
    .where(
      'id',
      'in',
      page.items.map(({ assignmentId }) => assignmentId),
    )
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return { ...page, items };
}

/** A shift's part of the figure, as `sumTimeByFloor` and `sumTimeByNight` count it. */
function shareMs(db: Db, { buildingId, floor, activity }: ShiftsQuery): Expression<number> {
  if (buildingId === undefined && floor === undefined) {
    const columns = activity ? [ACTIVITY_COLUMNS[activity]] : Object.values(ACTIVITY_COLUMNS);
    return sql`(${sql.join(
      columns.map((column) => sql.ref(column)),
      sql` + `,
    )})`;
  }
  if (activity && activity !== 'in_room') return sql.lit(0);
  return db
    .selectFrom('shiftTimes')
    .select((eb) => eb.fn.sum<number>('shiftTimes.inRoomMs').as('ms'))
    .where('shiftId', '=', sql.ref<string>('shifts.id'))
    .where((eb) => eb.and({ buildingId, floor }))
    .$asScalar();
}

export function pageOfShiftShares(
  db: Db,
  scope: ReportScope & ShiftsQuery,
): Promise<Page<ShiftRow & { shareMs: number }>> {
  const ms = sql<number>`${shareMs(db, scope)}`;
  const isNarrowed = (scope.buildingId ?? scope.floor ?? scope.activity) !== undefined;
  const shifts = workedShifts(db, fromCursor(scope))
    .selectAll()
    .select(ms.as('shareMs'))
    .$if(isNarrowed, (query) => query.where(ms, '>', 0));
  return readPage(shifts, scope, {
    by: [
      ['workDate', 'text'],
      ['startAt', 'number'],
      ['id', 'text'],
    ],
    descending: true,
  });
}

/** The nights on which a room was on someone's route, or was scanned. */
export async function findNightsOfRoom(
  db: Db,
  scope: ReportScope,
  roomId: string,
): Promise<Night[]> {
  const { orgId, from, to } = scope;
  const room = await db
    .selectFrom('rooms')
    .select(['buildingId', 'placeHistory'])
    .where('id', '=', roomId)
    .executeTakeFirstOrThrow();
  const buildingIds = (room.placeHistory ?? [room]).map(({ buildingId }) => buildingId);
  const inItsBuildings = db
    .selectFrom('compliance')
    .select('assignmentId')
    .where('orgId', '=', orgId)
    .where('buildingId', 'in', buildingIds)
    .where((eb) => eb.between('workDate', from, to));
  const planned = await db
    .selectFrom('assignments')
    .select(['userId', 'date'])
    .where('id', 'in', inItsBuildings)
    .where((eb) => eb(eb.cast<string>('stops', 'text'), 'like', `%${roomId}%`))
    .execute();

  const margin = (WORK_DATE_REACH + 3) * DAY;
  const scannedIn = db
    .selectFrom('scans')
    .select('shiftId')
    .where('roomId', '=', roomId)
    .where((eb) => eb.between('at', Date.parse(from) - margin, Date.parse(to) + margin));
  const scanned = await db
    .selectFrom('shifts')
    .select(['userId', 'workDate as date'])
    .where('id', 'in', scannedIn)
    .execute();
  return [...planned, ...scanned.filter(({ date }) => date >= from && date <= to)];
}
