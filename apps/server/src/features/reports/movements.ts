import {
  toInstant,
  type Movement,
  type Page,
  type PageQuery,
  type RoomLabel,
  type ShiftShare,
  type ShiftsQuery,
  type ShiftTrace,
} from '@ronde/contract';
import { inTimeOrder, MINUTE, placeInShift, unique } from '@ronde/rules';
import { mapValues } from 'es-toolkit';
import type { Db } from '../../db/database';
import { mapPage } from '../../db/page';
import type { ShiftRow } from '../../db/tables/figures';
import { found } from '../../problem';
import { readTimelines, type ShiftTimeline } from '../figures/service';
import { findRoomLabels } from '../places/service';
import { toShift } from '../shifts/service';
import { findNames } from '../users/service';
import type { ReportScope } from './queries';
import { pageOfShiftShares } from './trace-queries';
import { toScanTrace, toVisitTrace } from './views';

const MOVEMENTS_PER_PAGE = 25;

interface Labels {
  nameOf: (userId: string) => string;
  roomOf: (roomId: string) => RoomLabel;
}

async function findLabels(db: Db, orgId: string, shifts: ShiftTimeline[]): Promise<Labels> {
  const roomIds = shifts.flatMap(({ scans, skips }) =>
    [...scans, ...skips].map(({ roomId }) => roomId),
  );
  const rooms = await findRoomLabels(db, orgId, unique(roomIds));
  const names = await findNames(db, orgId, unique(shifts.map(({ userId }) => userId)));
  return { nameOf: (id) => found(names.get(id)), roomOf: (id) => found(rooms.get(id)) };
}

function toMovement(shift: ShiftTimeline, { nameOf, roomOf }: Labels): Movement {
  return {
    ...toShift(shift),
    userName: nameOf(shift.userId),
    segments: shift.segments.map(({ activity, startAt, endAt, roomId, flags }) => ({
      activity,
      startAt: toInstant(startAt),
      endAt: toInstant(endAt),
      room: roomId === null ? null : roomOf(roomId),
      flags,
    })),
  };
}

export async function listShiftShares(
  db: Db,
  scope: ReportScope & ShiftsQuery,
): Promise<Page<ShiftShare>> {
  const page = await pageOfShiftShares(db, scope);
  const names = await findNames(db, scope.orgId, unique(page.items.map(({ userId }) => userId)));
  return mapPage(page, (shift) => ({
    ...toShift(shift),
    userName: found(names.get(shift.userId)),
    minutes: shift.shareMs / MINUTE,
  }));
}

export async function listMovements(
  db: Db,
  scope: ReportScope & PageQuery,
): Promise<Page<Movement>> {
  const limit = Math.min(scope.limit, MOVEMENTS_PER_PAGE);
  const page = await pageOfShiftShares(db, { ...scope, limit });
  const shifts = await readTimelines(db, page.items);
  const labels = await findLabels(db, scope.orgId, shifts);
  return { ...page, items: shifts.map((shift) => toMovement(shift, labels)) };
}

export async function traceShift(db: Db, row: ShiftRow, showsTime: boolean): Promise<ShiftTrace> {
  const shift = found((await readTimelines(db, [row]))[0]);
  const labels = await findLabels(db, row.orgId, [shift]);
  return {
    ...toMovement(shift, labels),
    byActivity: showsTime ? mapValues(shift.activityMs, (ms) => ms / MINUTE) : null,
    visits: shift.visits.map((visit) => ({
      ...toVisitTrace(visit, shift, showsTime),
      room: labels.roomOf(visit.roomId),
    })),
    breaks: shift.breaks.map(({ startAt, endAt, overlong }) => ({
      startAt: toInstant(startAt),
      endAt: toInstant(endAt),
      overlong,
    })),
    skips: inTimeOrder(shift.skips).map(({ roomId, reason, at }) => ({
      room: labels.roomOf(roomId),
      reason,
      at: toInstant(at),
    })),
    scansOutside: inTimeOrder(shift.scans.filter((scan) => !placeInShift(shift, scan))).map(
      (scan) => ({ ...toScanTrace(scan), room: labels.roomOf(scan.roomId) }),
    ),
  };
}
