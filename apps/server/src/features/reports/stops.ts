import {
  date as isoDate,
  toInstant,
  type AssignmentTrace,
  type Page,
  type PageQuery,
  type RoomLabel,
  type RoomNight,
  type StopFilter,
  type StopsQuery,
  type StopTrace,
} from '@ronde/contract';
import {
  addDays,
  answerableFor,
  datesBetween,
  fillsAStop,
  groupBy,
  isPlanned,
  indexById,
  missReasonOf,
  skipAfter,
  unique,
  type StopOutcome,
  type StopSkip,
  type Visit,
} from '@ronde/rules';
import { sortBy } from 'es-toolkit';
import type { Db } from '../../db/database';
import { found, Problem } from '../../problem';
import {
  readNights,
  type AssignmentOutcome,
  type CrewWork,
  type ShiftTimeline,
} from '../figures/service';
import { findRoomLabels } from '../places/service';
import { findPeople, findRoutes } from './queries';
import type { ReportRequest } from './totals';
import { findNightsOfRoom, pageOfCountedNights } from './trace-queries';
import { toScanTraces, toVisitTrace } from './views';

/** These pages are worked out from scans, on the thread that takes an SOS, so they stay short. */
const ASSIGNMENTS_PER_PAGE = 25;
const DATES_PER_PAGE = 31;

const MATCHES: Record<StopFilter, (stop: StopOutcome) => boolean> = {
  missed: ({ visit }) => visit === null,
  late: ({ state }) => state === 'late',
  manual: ({ visit }) => visit?.verified === false,
  measured: ({ visit }) => visit?.measured === true,
};

interface Tracer {
  nameOf: (routeOrUserId: string) => string;
  ofStop: (stop: StopOutcome, night: AssignmentOutcome, room: RoomLabel) => StopTrace;
  ofExtraVisit: (visit: Visit, shift: ShiftTimeline, room: RoomLabel) => StopTrace;
}

async function tracerOf(
  db: Db,
  { shifts, outcomes }: CrewWork,
  { now, showsTime }: ReportRequest,
): Promise<Tracer> {
  const assignments = outcomes.map(({ assignment }) => assignment);
  const named = [
    ...(await findRoutes(db, unique(assignments.map(({ routeId }) => routeId)))),
    ...(await findPeople(db, unique([...assignments, ...shifts].map(({ userId }) => userId)))),
  ];
  const names = new Map(named.map(({ id, name }) => [id, name]));
  const shiftsById = indexById(shifts);
  const nameOf = (id: string): string => found(names.get(id));

  function saidOf(
    skip: StopSkip | null,
    room: RoomLabel,
  ): Pick<NonNullable<StopTrace['miss']>, 'note' | 'at' | 'scans'> {
    if (!skip) return { note: null, at: null, scans: [] };
    const shift = found(shiftsById.get(skip.shiftId));
    const takenBack = shift.visits.find(
      (visit) =>
        visit.roomId === room.id &&
        skipAfter(visit, shift)?.at === skip.at &&
        !outcomes.some(({ stops }) => fillsAStop(visit, stops)),
    );
    const scans = takenBack ? toScanTraces(takenBack, shift) : [];
    return { note: skip.note ?? null, at: toInstant(skip.at), scans };
  }

  return {
    nameOf,
    ofStop(stop, { assignment, shiftIds }, room) {
      const { visit, skip } = stop;
      const miss = {
        reason: missReasonOf(stop, assignment, now),
        shiftId:
          shiftIds.findLast((id) => shiftsById.get(id)?.userId === assignment.userId) ?? null,
        ...saidOf(skip, room),
      };
      return {
        room,
        routeName: nameOf(assignment.routeId),
        userName: nameOf(answerableFor(stop, assignment)),
        expectedMinutes: showsTime ? stop.expectedMinutes : null,
        deadline: toInstant(stop.deadline),
        late: stop.state === 'late',
        visit: visit && toVisitTrace(visit, found(shiftsById.get(visit.shiftId)), showsTime),
        miss: visit ? null : miss,
      };
    },
    ofExtraVisit(visit, shift, room) {
      const skip = skipAfter(visit, shift);
      return {
        room,
        routeName: null,
        userName: nameOf(shift.userId),
        expectedMinutes: null,
        deadline: null,
        late: false,
        visit: skip ? null : toVisitTrace(visit, shift, showsTime),
        miss: skip && { reason: skip.reason, shiftId: shift.id, ...saidOf(skip, room) },
      };
    },
  };
}

/** Over all its pages, exactly the stops that the same report counts. */
export async function traceStops(
  db: Db,
  request: ReportRequest & StopsQuery,
): Promise<Page<AssignmentTrace>> {
  const { orgId, userId, buildingId, only, now } = request;
  const limit = Math.min(request.limit, ASSIGNMENTS_PER_PAGE);
  const page = await pageOfCountedNights(db, { ...request, limit });
  const work = await readNights(db, orgId, page.items, now);
  const tracer = await tracerOf(db, work, request);

  const nights = page.items
    .flatMap(
      ({ assignmentId }) => work.outcomes.find((one) => one.assignment.id === assignmentId) ?? [],
    )
    .map((night) => ({
      ...night,
      stops: night.stops.filter(
        (stop) =>
          isPlanned(stop) &&
          (!buildingId || stop.buildingId === buildingId) &&
          (!userId || answerableFor(stop, night.assignment) === userId) &&
          (!only || MATCHES[only](stop)),
      ),
    }));
  const roomIds = unique(nights.flatMap(({ stops }) => stops.map(({ roomId }) => roomId)));
  const rooms = await findRoomLabels(db, orgId, roomIds);

  const items = nights.map((night) => ({
    id: night.assignment.id,
    date: night.assignment.date,
    routeName: tracer.nameOf(night.assignment.routeId),
    stops: night.stops.map((stop) => tracer.ofStop(stop, night, found(rooms.get(stop.roomId)))),
  }));
  return { items, nextCursor: page.nextCursor };
}

/** Every date is listed, since "nothing was planned" is an answer too. The cursor is the next date. */
export async function traceRoom(
  db: Db,
  request: ReportRequest & PageQuery,
  roomId: string,
): Promise<Page<RoomNight>> {
  const { orgId, cursor, now } = request;
  const room = found((await findRoomLabels(db, orgId, [roomId])).get(roomId));
  const to = cursor || request.to;
  if (!isoDate.safeParse(to).success || to < request.from || to > request.to) {
    throw new Problem('bad_cursor');
  }
  const dates = datesBetween(request.from, to).slice(-Math.min(request.limit, DATES_PER_PAGE));
  const from = found(dates[0]);

  const nights = await findNightsOfRoom(db, { orgId, from, to, now }, roomId);
  const work = await readNights(db, orgId, nights, now);
  const tracer = await tracerOf(db, work, request);
  const stops = work.outcomes.flatMap((night) =>
    night.stops
      .filter((stop) => stop.roomId === roomId && isPlanned(stop))
      .map((stop) => ({ date: night.assignment.date, ...tracer.ofStop(stop, night, room) })),
  );
  const shown = new Set(stops.map(({ visit, miss }) => (visit ?? miss)?.scans[0]?.id));
  const extras = work.shifts.flatMap((shift) =>
    shift.visits
      .filter((visit) => visit.roomId === roomId && !shown.has(visit.scanIds[0]))
      .map((visit) => ({ date: shift.workDate, ...tracer.ofExtraVisit(visit, shift, room) })),
  );

  const visitsFirst = sortBy(
    [...stops, ...extras],
    [({ visit }) => (visit ? Date.parse(visit.startAt) : Infinity)],
  );
  const byDate = groupBy(visitsFirst, ({ date }) => date);
  return {
    items: dates.reverse().map((date) => ({ date, stops: byDate.get(date) ?? [] })),
    nextCursor: from > request.from ? addDays(from, -1) : null,
  };
}
