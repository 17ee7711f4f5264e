import {
  ACTIVITIES,
  EVIDENCE,
  MISS_REASONS,
  SCAN_KINDS,
  SKIP_REASONS,
  TIME_FLAGS,
} from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { boundedDateRange, byId, date, id, instant, text } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { progress } from './assignments';
import { targets } from './organisations';
import { roomLabel } from './places';
import { shift } from './shifts';

/** Null when unknown, and while the `time` module is off. */
const minutes = z.number().nullable();
const minutesByActivity = z.record(z.enum(ACTIVITIES), z.number());
const timeFlags = z.array(z.enum(TIME_FLAGS));

/** An employee gets their own figures, whatever `userId` says. */
const reportQuery = boundedDateRange.safeExtend({
  userId: id.optional(),
  buildingId: id.optional(),
});
export type ReportQuery = z.output<typeof reportQuery>;

const score = z.object({
  part: z.number(),
  whole: z.number(),
  percent: z.int().nullable(),
  met: z.boolean().nullable(),
});

/** `time` is actual against expected minutes. */
const scores = z.object({
  compliance: score,
  onTime: score,
  verified: score,
  time: score.nullable(),
});
export type Scores = z.output<typeof scores>;

const standing = z.object({ id, name: z.string(), active: z.boolean(), scores });
/** A route's or a person's figures. One that is archived, or has left, is not `active`. */
export type Standing = z.output<typeof standing>;

const buildingTime = z.object({ buildingId: id, buildingName: z.string(), minutes: z.number() });

const reportTime = z.object({
  byActivity: minutesByActivity,
  /** Longest first, as is `byFloor`. */
  byBuilding: z.array(buildingTime),
  byFloor: z.array(buildingTime.extend({ floor: z.string() })),
});
export type ReportTime = z.output<typeof reportTime>;

const report = z.object({
  compliance: progress,
  time: reportTime.nullable(),
  targets,
  scores,
  /** A night is `underWay` while someone on shift has stops left, which count as not visited. */
  byNight: z.array(z.object({ date, underWay: z.boolean(), scores })),
  byRoute: z.array(standing),
  byPerson: z.array(standing),
  /** The dates that have a shift for the timeline, oldest first. */
  workedDates: z.array(date),
});
export type Report = z.output<typeof report>;

const scanTrace = z.object({
  id,
  kind: z.enum(SCAN_KINDS),
  /** By the phone's clock. */
  scannedAt: instant,
  correctedAt: instant,
  syncedAt: instant,
  manual: z.boolean(),
});
export type ScanTrace = z.output<typeof scanTrace>;

const visitTrace = z.object({
  shiftId: id,
  startAt: instant,
  minutes,
  evidence: z.enum(EVIDENCE),
  inService: z.boolean(),
  flags: timeFlags,
  scans: z.array(scanTrace),
});
export type VisitTrace = z.output<typeof visitTrace>;

/** A planned stop, which has a `visit` or a `miss`. With no `routeName`, a visit that filled none. */
const stopTrace = z.object({
  room: roomLabel,
  routeName: z.string().nullable(),
  /** Whoever it counts for. */
  userName: z.string(),
  expectedMinutes: minutes,
  deadline: instant.nullable(),
  late: z.boolean(),
  visit: visitTrace.nullable(),
  miss: z
    .object({
      reason: z.enum(MISS_REASONS),
      note: z.string().nullable(),
      /** When "Can't clean" was pressed. */
      at: instant.nullable(),
      /** Those of the visit that it took back. */
      scans: z.array(scanTrace),
      /** The latest shift of the person that it counts for. */
      shiftId: id.nullable(),
    })
    .nullable(),
});
export type StopTrace = z.output<typeof stopTrace>;

export const STOP_FILTERS = ['missed', 'late', 'manual', 'measured'] as const;
export type StopFilter = (typeof STOP_FILTERS)[number];

const stopsQuery = reportQuery.safeExtend({
  routeId: id.optional(),
  only: z.enum(STOP_FILTERS).optional(),
  ...pageQuery.shape,
});
export type StopsQuery = z.output<typeof stopsQuery>;

const roomNight = z.object({ date, stops: z.array(stopTrace) });
export type RoomNight = z.output<typeof roomNight>;

const assignmentTrace = roomNight.extend({ id, routeName: z.string() });
export type AssignmentTrace = z.output<typeof assignmentTrace>;

const shiftsQuery = reportQuery.safeExtend({
  floor: text(1, 60).optional(),
  activity: z.enum(ACTIVITIES).optional(),
  ...pageQuery.shape,
});
export type ShiftsQuery = z.output<typeof shiftsQuery>;

const namedShift = shift.extend({ userName: z.string() });

/** `minutes` is the shift's part of the figure that was asked about. */
const shiftShare = namedShift.extend({ minutes: z.number() });
export type ShiftShare = z.output<typeof shiftShare>;

const movement = namedShift.extend({
  segments: z.array(
    z.object({
      activity: z.enum(ACTIVITIES),
      startAt: instant,
      endAt: instant,
      room: roomLabel.nullable(),
      flags: timeFlags,
    }),
  ),
});
export type Movement = z.output<typeof movement>;

const shiftTrace = movement.extend({
  byActivity: minutesByActivity.nullable(),
  visits: z.array(visitTrace.extend({ room: roomLabel })),
  breaks: z.array(z.object({ startAt: instant, endAt: instant, overlong: z.boolean() })),
  skips: z.array(z.object({ room: roomLabel, reason: z.enum(SKIP_REASONS), at: instant })),
  /** Stored, but timed outside the shift, and so in no figure. */
  scansOutside: z.array(scanTrace.extend({ room: roomLabel })),
});
export type ShiftTrace = z.output<typeof shiftTrace>;

export const reportEndpoints = defineEndpoints({
  getReport: {
    method: 'GET',
    path: '/reports',
    summary: 'Compliance, performance criteria and time for a range of work dates',
    access: 'employee',
    query: reportQuery,
    response: report,
  },
  listReportStops: {
    method: 'GET',
    path: '/reports/stops',
    summary: 'The stops and scans behind a report, newest first, 25 assignments a page at most',
    access: 'employee',
    query: stopsQuery,
    response: listOf(assignmentTrace),
  },
  listReportShifts: {
    method: 'GET',
    path: '/reports/shifts',
    summary: 'The shifts behind a report’s minutes, newest first',
    access: 'employee',
    module: 'time',
    query: shiftsQuery,
    response: listOf(shiftShare),
  },
  listMovements: {
    method: 'GET',
    path: '/reports/timeline',
    summary: 'Each shift’s rooms in sequence, newest first, 25 shifts a page at most',
    access: 'employee',
    module: 'charts',
    query: reportQuery.safeExtend(pageQuery.shape),
    response: listOf(movement),
  },
  getShiftTrace: {
    method: 'GET',
    path: '/shifts/:id/timeline',
    summary: 'One shift’s rooms, scans, breaks and flags',
    access: 'employee',
    params: byId,
    response: shiftTrace,
  },
  listRoomNights: {
    method: 'GET',
    path: '/rooms/:id/history',
    summary: 'What happened in a room on each date, newest first, 31 dates a page at most',
    access: 'supervisor',
    params: byId,
    query: boundedDateRange.safeExtend(pageQuery.shape),
    response: listOf(roomNight),
  },
});
