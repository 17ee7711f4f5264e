import { sumBy, type WorkedHours } from '@ronde/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Owner, ReadSheet } from './sheet';

function ownShifts(db: Db, owner: Owner): SelectQueryBuilder<Tables, 'shifts', object> {
  return db
    .selectFrom('shifts')
    .where('shifts.orgId', '=', owner.orgId)
    .where('shifts.userId', '=', owner.userId)
    .orderBy('shifts.startAt');
}

function breakMsOf(hours: WorkedHours | null): number | null {
  return hours && sumBy(hours.breaks, ({ startAt, endAt }) => endAt - startAt);
}

export const workSheets = {
  shifts: (db, owner) =>
    ownShifts(db, owner)
      .select(['workDate as date', 'startAt', 'endAt', 'state'])
      .select(['inRoomMs', 'betweenRoomsMs', 'breakMs', 'unaccountedMs', 'flags'])
      .execute(),

  shiftEvents: (db, owner) =>
    ownShifts(db, owner)
      .innerJoin('shiftEvents', 'shiftEvents.shiftId', 'shifts.id')
      .select(['at', 'kind', 'minutes', 'reportedAt', 'syncedAt'])
      .orderBy('at')
      .execute(),

  scans: (db, owner) =>
    ownShifts(db, owner)
      .innerJoin('scans', 'scans.shiftId', 'shifts.id')
      .innerJoin('rooms', 'rooms.id', 'scans.roomId')
      .innerJoin('buildings', 'buildings.id', 'scans.buildingId')
      .leftJoin('stickers', 'stickers.id', 'scans.stickerId')
      .select(['at', 'kind', 'buildings.name as building', 'scans.floor', 'roomNumber', 'tagUid'])
      .select(['inService', 'employeeCode', 'reportedAt', 'syncedAt'])
      .orderBy('at')
      .execute(),

  skips: (db, owner) =>
    ownShifts(db, owner)
      .innerJoin('skips', 'skips.shiftId', 'shifts.id')
      .innerJoin('rooms', 'rooms.id', 'skips.roomId')
      .innerJoin('buildings', 'buildings.id', 'rooms.buildingId')
      .select(['at', 'buildings.name as building', 'roomNumber', 'reason', 'note'])
      .orderBy('at')
      .execute(),

  watches: (db, owner) =>
    ownShifts(db, owner)
      .innerJoin('watches', 'watches.shiftId', 'shifts.id')
      .select(['workDate as date', 'contactAt', 'motion', 'motionSince as motionAt'])
      .select(['movedAt', 'battery'])
      .execute(),

  async shiftHistory(db, owner) {
    const entries = await ownShifts(db, owner)
      .innerJoin('shiftHistory', 'shiftHistory.shiftId', 'shifts.id')
      .leftJoin('users', 'users.id', 'shiftHistory.authorId')
      .select(['workDate as date', 'at', 'kind', 'displayName as by', 'note', 'before', 'after'])
      .orderBy('at')
      .execute();
    return entries.map(({ before, after, ...entry }) => ({
      ...entry,
      startAt: after?.startAt,
      endAt: after?.endAt,
      breakMs: breakMsOf(after),
      formerStartAt: before?.startAt,
      formerEndAt: before?.endAt,
      formerBreakMs: breakMsOf(before),
    }));
  },

  async reviewItems(db, owner) {
    const items = await db
      .selectFrom('reviewItems')
      .select(['raisedAt as at', 'kind', 'settledAt', 'detail'])
      .where((eb) => eb.and(owner))
      .orderBy('raisedAt')
      .execute();
    return items.map((item) => ({ ...item, detail: JSON.stringify(item.detail) }));
  },

  refusals: (db, owner) =>
    db
      .selectFrom('refusals')
      .select(['refusedAt as at', 'message as note', 'item as detail'])
      .where((eb) => eb.and(owner))
      .orderBy('refusedAt')
      .execute(),

  assignments: (db, { orgId, userId }) =>
    db
      .selectFrom('assignments')
      .innerJoin('routes', 'routes.id', 'assignments.routeId')
      .select(['date', 'name as route', 'plannedStart', 'plannedEnd'])
      .where((eb) => eb.and({ 'assignments.orgId': orgId, userId }))
      .orderBy('date')
      .execute(),

  compliance: (db, { orgId, userId }) =>
    db
      .selectFrom('compliance')
      .innerJoin('routes', 'routes.id', 'compliance.routeId')
      .innerJoin('buildings', 'buildings.id', 'compliance.buildingId')
      .select(['workDate as date', 'routes.name as route', 'buildings.name as building'])
      .select(['planned', 'visited', 'verified', 'late', 'actualMs', 'expectedMinutes'])
      .where((eb) => eb.and({ 'compliance.orgId': orgId, userId }))
      .orderBy('workDate')
      .execute(),

  patterns: (db, { orgId, userId }) =>
    db
      .selectFrom('patterns')
      .innerJoin('routes', 'routes.id', 'patterns.routeId')
      .select(['name as route', 'patterns.weekdays', 'startsOn', 'endsOn'])
      .select(['plannedStart', 'plannedEnd'])
      .where((eb) => eb.and({ 'patterns.orgId': orgId, userId }))
      .orderBy('startsOn')
      .execute(),

  /** Without the reason, which is for supervisors only. */
  async replacements(db, { orgId, userId }) {
    const replacements = await db
      .selectFrom('replacements')
      .innerJoin('routes', 'routes.id', 'replacements.routeId')
      .select(['date', 'name as route', 'absentUserId', 'createdAt', 'undoneAt'])
      .where('replacements.orgId', '=', orgId)
      .where((eb) => eb.or({ absentUserId: userId, substituteUserId: userId }))
      .orderBy('date')
      .execute();
    return replacements.map(({ absentUserId, ...replacement }) => ({
      ...replacement,
      part: absentUserId === userId ? 'absent' : 'substitute',
    }));
  },
} satisfies Record<string, ReadSheet>;
