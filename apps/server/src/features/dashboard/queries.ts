import type { Db } from '../../db/database';
import { findsMoreThan } from '../../db/rows';
import type { UserRow } from '../../db/tables/accounts';
import type { ComplianceRow, ShiftRow } from '../../db/tables/figures';
import type { AssignmentRow } from '../../db/tables/planning';
import type { WatchRow } from '../../db/tables/safety';

type Named = Pick<UserRow, 'displayName' | 'phone'>;

const OF_SHIFT = ['userId', 'workDate', 'startAt', 'breaks', 'lastSyncAt'] as const;
const LAST_SCAN = ['lastRoomId', 'lastScanAt', 'lastScanKind'] as const;
const SHIFT_COLUMNS = ['id', ...OF_SHIFT, ...LAST_SCAN] as const;

export type ActiveShift = Pick<ShiftRow, (typeof SHIFT_COLUMNS)[number]> &
  Named &
  Pick<WatchRow, 'contactAt' | 'heartbeatAt' | 'motion' | 'motionSince' | 'battery'> & {
    noSignal: boolean | null;
  };

export function hasMoreOnShiftThan(db: Db, orgId: string, count: number): Promise<boolean> {
  const active = db
    .selectFrom('shifts')
    .select('userId')
    .where((eb) => eb.and({ state: 'active', orgId }));
  return findsMoreThan(count, active);
}

/** By name. */
export function findActiveShifts(db: Db, orgId: string): Promise<ActiveShift[]> {
  return db
    .selectFrom('shifts')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .leftJoin('watches', 'watches.shiftId', 'shifts.id')
    .leftJoin('rooms', 'rooms.id', 'shifts.lastRoomId')
    .select(SHIFT_COLUMNS.map((column) => `shifts.${column}` as const))
    .select(['displayName', 'phone', 'noSignal'])
    .select(['contactAt', 'heartbeatAt', 'motion', 'motionSince', 'battery'])
    .where('shifts.orgId', '=', orgId)
    .where('state', '=', 'active')
    .orderBy('users.sortKey')
    .execute();
}

export type RouteShare = Pick<ComplianceRow, 'assignmentId' | 'planned' | 'visited' | 'late'> & {
  holderId: string;
  routeName: string;
  buildingName: string;
};

/** The stored counts of the routes that someone is on shift for, the largest share first. */
export function findSharesUnderWay(db: Db, orgId: string, dates: string[]): Promise<RouteShare[]> {
  return db
    .selectFrom('assignments')
    .innerJoin('compliance', 'compliance.assignmentId', 'assignments.id')
    .innerJoin('routes', 'routes.id', 'assignments.routeId')
    .innerJoin('buildings', 'buildings.id', 'compliance.buildingId')
    .select(['assignments.userId as holderId', 'assignmentId', 'planned', 'visited', 'late'])
    .select(['routes.name as routeName', 'buildings.name as buildingName'])
    .where('assignments.orgId', '=', orgId)
    .where('date', 'in', dates)
    .where('onShift', '=', true)
    .orderBy('planned', 'desc')
    .orderBy('assignmentId')
    .execute();
}

type UnstartedNight = Named & { routeName: string } & Pick<
    AssignmentRow,
    | 'id'
    | 'userId'
    | 'date'
    | 'plannedStartAt'
    | 'plannedEndAt'
    | 'closesAt'
    | 'started'
    | 'onShift'
  >;

export function findUnstartedNights(
  db: Db,
  orgId: string,
  dates: string[],
): Promise<UnstartedNight[]> {
  return db
    .selectFrom('assignments')
    .innerJoin('users', 'users.id', 'assignments.userId')
    .innerJoin('routes', 'routes.id', 'assignments.routeId')
    .select(['assignments.id', 'userId', 'date', 'plannedStartAt', 'plannedEndAt', 'closesAt'])
    .select(['started', 'onShift', 'displayName', 'phone', 'routes.name as routeName'])
    .where('assignments.orgId', '=', orgId)
    .where('date', 'in', dates)
    .where('started', '=', false)
    .orderBy('plannedStartAt', (order) => order.asc().nullsLast())
    .orderBy('users.sortKey')
    .execute();
}
