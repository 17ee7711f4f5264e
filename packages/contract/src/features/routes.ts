import { unique } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, id, text } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems, failsAs } from '../core/problem';
import { roomLabel } from './places';

export const MAX_STOPS = 500;

export const routeProblems = defineProblems({
  no_stops: { status: 400, message: 'A route needs at least one stop.', field: 'stops' },
  too_many_stops: { status: 400, message: 'A route can have 500 stops at most.', field: 'stops' },
  stop_order_repeated: { status: 400, message: 'Two stops have the same order.', field: 'stops' },
  route_not_found: { status: 404, message: 'This route is not in your organisation.' },
  route_archived: { status: 409, message: 'This route is archived. Restore it first.' },
});

/** Monday is 1. */
export const weekdays = z
  .array(z.int().min(1).max(7))
  .max(7)
  .overwrite((days) => unique(days).sort());

export const routeStop = z.object({
  roomId: id,
  order: z.int().min(0).max(1_000_000),
  expectedMinutes: z.int().min(0).max(840),
});
export type RouteStop = z.output<typeof routeStop>;

export const routeInput = z.object({
  name: text(1, 120),
  stops: z
    .array(routeStop)
    .refine((stops) => stops.length > 0, failsAs(routeProblems, 'no_stops'))
    .refine((stops) => stops.length <= MAX_STOPS, failsAs(routeProblems, 'too_many_stops'))
    .refine(
      (stops) => unique(stops.map(({ order }) => order)).length === stops.length,
      failsAs(routeProblems, 'stop_order_repeated'),
    ),
  /** The nights on which it is uncovered if nobody is assigned. Every night, if left out. */
  weekdays: weekdays.optional(),
});
export type RouteInput = z.output<typeof routeInput>;

/** Archiving a route ends its patterns and removes its coming nights. */
const routeChanges = routeInput.extend({ archived: z.boolean() }).partial();
export type RouteChanges = z.output<typeof routeChanges>;

const routeSummary = z.object({
  id,
  orgId: id,
  name: z.string(),
  weekdays: z.array(z.int()),
  archived: z.boolean(),
  stopCount: z.int(),
  expectedMinutes: z.int(),
  buildingNames: z.array(z.string()),
});
export type RouteSummary = z.output<typeof routeSummary>;

const route = routeSummary.extend({
  stops: z.array(
    routeStop.extend({ room: roomLabel, inService: z.boolean(), noSignal: z.boolean() }),
  ),
});
export type Route = z.output<typeof route>;

const routeQuery = pageQuery.extend({ state: z.enum(['live', 'archived']).default('live') });
export type RouteQuery = z.output<typeof routeQuery>;

const typicalTime = z.object({ roomId: id, minutes: z.int(), visits: z.int() });
export type TypicalTime = z.output<typeof typicalTime>;

export const routeEndpoints = defineEndpoints({
  listRoutes: {
    method: 'GET',
    path: '/routes',
    summary: 'List routes by name',
    access: 'supervisor',
    query: routeQuery,
    response: listOf(routeSummary),
  },
  getRoute: {
    method: 'GET',
    path: '/routes/:id',
    summary: 'A route and its stops',
    access: 'supervisor',
    params: byId,
    response: route,
  },
  createRoute: {
    method: 'POST',
    path: '/routes',
    summary: 'Add a route',
    access: 'supervisor',
    body: routeInput,
    response: route,
  },
  updateRoute: {
    method: 'PATCH',
    path: '/routes/:id',
    summary: 'Change, archive or restore a route; past nights keep their own copy',
    access: 'supervisor',
    params: byId,
    body: routeChanges,
    response: route,
  },
  findTypicalTimes: {
    method: 'POST',
    path: '/routes/typical-times',
    summary: 'The median of recent measured visits, for those of the rooms that have enough',
    access: 'supervisor',
    body: z.object({ roomIds: z.array(id).max(MAX_STOPS) }),
    response: listOf(typicalTime),
  },
});
