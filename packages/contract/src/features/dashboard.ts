import { SCAN_KINDS, STANDINGS } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { id, instant } from '../core/fields';
import { alert } from './alerts';
import { roomLabel } from './places';

const contactable = z.object({ userId: id, name: z.string(), phone: z.string().nullable() });

const staffMember = contactable.extend({
  shiftId: id,
  startAt: instant,
  /** That of their last scan or, before any, of their route. */
  buildingName: z.string().nullable(),
  standing: z.enum(STANDINGS),
  standingSince: instant,
  lastContactAt: instant,
  /** Percent, as of the last heartbeat. */
  battery: z.int().nullable(),
  breakUntil: instant.nullable(),
  lastScan: z
    .object({ room: roomLabel, noSignal: z.boolean(), kind: z.enum(SCAN_KINDS), at: instant })
    .nullable(),
  routes: z.array(
    z.object({ name: z.string(), planned: z.int(), visited: z.int(), late: z.int() }),
  ),
});
export type StaffMember = z.output<typeof staffMember>;

const expectedPerson = contactable.extend({
  assignmentId: id,
  routeName: z.string(),
  plannedStartAt: instant.nullable(),
  /** The planned start has passed. */
  awaited: z.boolean(),
});
export type ExpectedPerson = z.output<typeof expectedPerson>;

const dashboard = z.object({
  /** Every safety alert that is not resolved, and those about lateness in nights not yet over. */
  alerts: z.array(alert),
  /** Worst first. */
  staff: z.array(staffMember),
  /** They hold a route tonight and have not started, soonest first. */
  expected: z.array(expectedPerson),
});
export type Dashboard = z.output<typeof dashboard>;

export const dashboardEndpoints = defineEndpoints({
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: 'Who is in danger, who is on shift and where, and who has yet to start',
    access: 'supervisor',
    response: dashboard,
  },
});
