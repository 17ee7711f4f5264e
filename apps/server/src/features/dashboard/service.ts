import {
  toInstant,
  type Dashboard,
  type ExpectedPerson,
  type RoomLabel,
  type StaffMember,
} from '@ronde/contract';
import {
  addDays,
  breakAt,
  groupBy,
  isSafetyKind,
  lastContactAt,
  localDate,
  nightState,
  standingOf,
  STANDINGS,
  sumBy,
  unique,
  windowHolds,
} from '@ronde/rules';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { AlertRow } from '../../db/tables/safety';
import { describeAlerts, findCurrentAlerts } from '../alerts/service';
import { zoneOf } from '../organisations/service';
import { findRoomLabels } from '../places/service';
import {
  findActiveShifts,
  findSharesUnderWay,
  findUnstartedNights,
  type ActiveShift,
  type RouteShare,
} from './queries';

function lastScanOf(shift: ActiveShift, room?: RoomLabel): StaffMember['lastScan'] {
  const { lastScanAt, lastScanKind: kind, noSignal } = shift;
  if (!room || !kind || lastScanAt === null) return null;
  return { room, kind, noSignal: noSignal === true, at: toInstant(lastScanAt) };
}

function routesOf(shares: RouteShare[]): StaffMember['routes'] {
  return [...groupBy(shares, ({ assignmentId }) => assignmentId).values()].map((parts) => ({
    name: parts[0].routeName,
    planned: sumBy(parts, ({ planned }) => planned),
    visited: sumBy(parts, ({ visited }) => visited),
    late: sumBy(parts, ({ late }) => late),
  }));
}

async function readStaff(
  db: Db,
  orgId: string,
  alerts: AlertRow[],
  now: number,
): Promise<StaffMember[]> {
  const shifts = await findActiveShifts(db, orgId);
  const dates = unique(shifts.map(({ workDate }) => workDate));
  const sharesByHolder = groupBy(
    await findSharesUnderWay(db, orgId, dates),
    ({ holderId }) => holderId,
  );
  const rooms = await findRoomLabels(
    db,
    orgId,
    shifts.flatMap(({ lastRoomId }) => lastRoomId ?? []),
  );
  const dangers = groupBy(
    alerts.filter(({ kind, drill }) => isSafetyKind(kind) && !drill),
    ({ userId }) => userId,
  );

  return shifts
    .map((shift) => {
      const room = rooms.get(shift.lastRoomId ?? '');
      const shares = sharesByHolder.get(shift.userId) ?? [];
      const alertRaisedAt = dangers.get(shift.userId)?.[0].raisedAt ?? null;
      const { standing, since } = standingOf({ alertRaisedAt, ...shift }, now);
      return {
        userId: shift.userId,
        name: shift.displayName,
        phone: shift.phone,
        shiftId: shift.id,
        startAt: toInstant(shift.startAt),
        buildingName: (room ?? shares[0])?.buildingName ?? null,
        standing,
        standingSince: toInstant(since),
        lastContactAt: toInstant(lastContactAt(shift)),
        battery: shift.battery,
        breakUntil: toInstant(breakAt(shift.breaks, now)?.endAt ?? null),
        lastScan: lastScanOf(shift, room),
        routes: routesOf(shares),
      };
    })
    .sort((a, b) => STANDINGS.indexOf(a.standing) - STANDINGS.indexOf(b.standing));
}

async function readExpected(
  db: Db,
  organisation: OrganisationRow,
  now: number,
): Promise<ExpectedPerson[]> {
  const today = localDate(zoneOf(organisation), now);
  const dates = [addDays(today, -1), today, addDays(today, 1)];
  const nights = await findUnstartedNights(db, organisation.id, dates);
  return nights
    .filter((night) =>
      night.plannedStartAt === null ? night.date === today : windowHolds(night, now),
    )
    .map((night) => ({
      userId: night.userId,
      name: night.displayName,
      phone: night.phone,
      assignmentId: night.id,
      routeName: night.routeName,
      plannedStartAt: toInstant(night.plannedStartAt),
      awaited: nightState(night, now) === 'awaited',
    }));
}

/** From stored summaries alone, in a fixed number of queries: every open dashboard asks often. */
export async function readDashboard(
  db: Db,
  organisation: OrganisationRow,
  now: number,
): Promise<Dashboard> {
  const alerts = await findCurrentAlerts(db, organisation.id, now);
  return {
    alerts: await describeAlerts(db, organisation, alerts),
    staff: await readStaff(db, organisation.id, alerts, now),
    expected: await readExpected(db, organisation, now),
  };
}
