import { daysBetween } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, date, dateRange, done, id } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems, failsAs } from '../core/problem';
import { assignment, plannedTimes } from './assignments';
import { weekdays } from './routes';

const MAX_SCHEDULE_DAYS = 42;

export const scheduleProblems = defineProblems({
  no_weekdays: { status: 400, message: 'Choose at least one day.', field: 'weekdays' },
  pattern_reversed: { status: 400, message: 'The pattern ends before it starts.', field: 'endsOn' },
  schedule_too_long: { status: 400, message: 'A schedule covers six weeks at most.', field: 'to' },
});

const someWeekdays = weekdays.refine(
  (days) => days.length > 0,
  failsAs(scheduleProblems, 'no_weekdays'),
);

export const patternInput = plannedTimes.safeExtend({
  routeId: id,
  userId: id,
  weekdays: someWeekdays,
  /** Today, if left out. A pattern never adds a night that is over. */
  startsOn: date.optional(),
  endsOn: date.nullish(),
});
export type PatternInput = z.output<typeof patternInput>;

const patternChanges = plannedTimes.safeExtend({
  userId: id.optional(),
  weekdays: someWeekdays.optional(),
  startsOn: date.optional(),
  endsOn: date.nullish(),
});
export type PatternChanges = z.output<typeof patternChanges>;

const pattern = assignment
  .pick({
    id: true,
    routeId: true,
    routeName: true,
    userId: true,
    userName: true,
    plannedStart: true,
    plannedEnd: true,
  })
  .extend({ weekdays: z.array(z.int()), startsOn: date, endsOn: date.nullable() });
export type Pattern = z.output<typeof pattern>;

const scheduleEntry = assignment
  .pick({
    userId: true,
    userName: true,
    plannedStart: true,
    plannedEnd: true,
    patternId: true,
    replacementId: true,
    state: true,
  })
  .extend({
    /** Null for a night so far ahead that its pattern has not made the assignment yet. */
    id: id.nullable(),
    planned: z.int(),
    visited: z.int(),
  });
export type ScheduleEntry = z.output<typeof scheduleEntry>;

const scheduleNight = z.object({
  date,
  /** Today or later, one of the route's weekdays, and nobody has it. */
  uncovered: z.boolean(),
  assignments: z.array(scheduleEntry),
});

const scheduleRow = z.object({
  routeId: id,
  routeName: z.string(),
  nights: z.array(scheduleNight),
});
export type ScheduleRow = z.output<typeof scheduleRow>;

const patternQuery = pageQuery.extend({ routeId: id.optional(), userId: id.optional() });
export type PatternQuery = z.output<typeof patternQuery>;

export const scheduleEndpoints = defineEndpoints({
  getSchedule: {
    method: 'GET',
    path: '/schedule',
    summary: 'Routes by night, with who has each and what is uncovered',
    access: 'supervisor',
    query: dateRange.refine(({ from, to }) => daysBetween(from, to) < MAX_SCHEDULE_DAYS, {
      ...failsAs(scheduleProblems, 'schedule_too_long'),
      path: ['to'],
    }),
    response: z.object({ routes: z.array(scheduleRow) }),
  },
  listPatterns: {
    method: 'GET',
    path: '/patterns',
    summary: 'List weekly patterns',
    access: 'supervisor',
    query: patternQuery,
    response: listOf(pattern),
  },
  createPattern: {
    method: 'POST',
    path: '/patterns',
    summary: 'Give someone a route on the same days every week',
    access: 'supervisor',
    body: patternInput,
    response: pattern,
  },
  updatePattern: {
    method: 'PATCH',
    path: '/patterns/:id',
    summary: 'Change a pattern’s coming nights, except those changed or replaced one by one',
    access: 'supervisor',
    params: byId,
    body: patternChanges,
    response: pattern,
  },
  deletePattern: {
    method: 'DELETE',
    path: '/patterns/:id',
    summary: 'End a pattern and remove its coming nights',
    access: 'supervisor',
    params: byId,
    response: done,
  },
});
