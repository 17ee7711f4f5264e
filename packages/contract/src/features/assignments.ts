import { NIGHT_STATES, SKIP_REASONS, STOP_STATES, TIME_FLAGS } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, date, done, id, instant, timeOfDay } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems, failsAs } from '../core/problem';
import { roomLabel } from './places';

export const assignmentProblems = defineProblems({
  planned_times_incomplete: {
    status: 400,
    message: 'Give both a planned start and a planned end, or neither.',
    field: 'plannedEnd',
  },
  person_inactive: { status: 409, message: 'This person’s account is deactivated.' },
  already_assigned: {
    status: 409,
    message: 'This person already has this route on this date.',
    field: 'userId',
  },
  night_over: { status: 409, message: 'This night is over, and past nights don’t change.' },
  night_replaced: {
    status: 409,
    message: 'A substitute has this night. Undo the replacement, or record another.',
  },
  night_started: { status: 409, message: 'This night has begun. Record a replacement instead.' },
  night_worked: {
    status: 409,
    message: 'Work was recorded on this night, so it can’t be removed.',
  },
});

/** Local times. The end is the first such time after the start. */
export const plannedTimes = z
  .object({ plannedStart: timeOfDay.nullish(), plannedEnd: timeOfDay.nullish() })
  .refine(({ plannedStart, plannedEnd }) => !plannedStart === !plannedEnd, {
    ...failsAs(assignmentProblems, 'planned_times_incomplete'),
    path: ['plannedEnd'],
  });

export const assignmentInput = plannedTimes.safeExtend({ routeId: id, userId: id, date });
export type AssignmentInput = z.output<typeof assignmentInput>;

const assignmentChanges = plannedTimes.safeExtend({ userId: id.optional() });
export type AssignmentChanges = z.output<typeof assignmentChanges>;

export const progress = z.object({
  planned: z.int(),
  visited: z.int(),
  verified: z.int(),
  late: z.int(),
  percent: z.int().nullable(),
});

const assignmentStop = z.object({
  /** Its place in this night's list, from 1. */
  order: z.int(),
  roomId: id,
  room: roomLabel,
  expectedMinutes: z.int(),
  state: z.enum(STOP_STATES),
  overdue: z.boolean(),
  deadline: instant.nullable(),
  visit: z
    .object({
      userId: id,
      shiftId: id,
      startAt: instant,
      /** Null when unknown, a colleague's, or while the `time` module is off. */
      minutes: z.number().nullable(),
      verified: z.boolean(),
      flags: z.array(z.enum(TIME_FLAGS)),
    })
    .nullable(),
  skip: z
    .object({ reason: z.enum(SKIP_REASONS), note: z.string().nullable(), at: instant })
    .nullable(),
});
export type AssignmentStop = z.output<typeof assignmentStop>;

export const assignment = z.object({
  id,
  routeId: id,
  routeName: z.string(),
  userId: id,
  userName: z.string(),
  date,
  plannedStart: z.string().nullable(),
  plannedEnd: z.string().nullable(),
  plannedStartAt: instant.nullable(),
  plannedEndAt: instant.nullable(),
  patternId: id.nullable(),
  /** The replacement by which its holder has it. */
  replacementId: id.nullable(),
  state: z.enum(NIGHT_STATES),
  progress,
  stops: z.array(assignmentStop),
});
export type Assignment = z.output<typeof assignment>;

const assignmentSummary = assignment.omit({ stops: true });
export type AssignmentSummary = z.output<typeof assignmentSummary>;

const assignmentQuery = pageQuery.extend({
  /** The organisation's date now, if left out. */
  date: date.optional(),
  userId: id.optional(),
  routeId: id.optional(),
});
export type AssignmentQuery = z.output<typeof assignmentQuery>;

export const assignmentEndpoints = defineEndpoints({
  listAssignments: {
    method: 'GET',
    path: '/assignments',
    summary: 'List a date’s assignments with their progress; an employee gets their own',
    access: 'employee',
    query: assignmentQuery,
    response: listOf(assignmentSummary),
  },
  getAssignment: {
    method: 'GET',
    path: '/assignments/:id',
    summary: 'An assignment, stop by stop',
    access: 'employee',
    params: byId,
    response: assignment,
  },
  createAssignment: {
    method: 'POST',
    path: '/assignments',
    summary: 'Give someone a route for one date, which may be past',
    access: 'supervisor',
    body: assignmentInput,
    response: assignment,
  },
  updateAssignment: {
    method: 'PATCH',
    path: '/assignments/:id',
    summary: 'Change a night’s times until it is over, or its person until it has begun',
    access: 'supervisor',
    params: byId,
    body: assignmentChanges,
    response: assignment,
  },
  deleteAssignment: {
    method: 'DELETE',
    path: '/assignments/:id',
    summary: 'Remove a night, past or coming, on which no stop was visited or explained',
    access: 'supervisor',
    params: byId,
    response: done,
  },
});
