import { LANGUAGES } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { date, id, instant, text } from '../core/fields';
import { listOf, pageQuery } from '../core/list';

export const AUDIT_AREAS = [
  'people',
  'places',
  'planning',
  'hours',
  'tickets',
  'settings',
  'exports',
] as const;
export type AuditArea = (typeof AUDIT_AREAS)[number];

/** All that an entry can hold beside names. No secret, reason, note or message is among them. */
// prettier-ignore
const auditField = z.enum([
  'name', 'role', 'active', 'employeeCode', 'email', 'phone', 'language', 'people', 'members',
  'address', 'building', 'floor', 'roomNumber', 'floorCovering', 'indoor', 'noSignal',
  'rolloutStatus', 'tagUid', 'mountedOn', 'rooms', 'activeRooms', 'stickers',
  'routes', 'stops', 'expectedMinutes', 'weekdays', 'archived', 'person', 'substitute',
  'date', 'from', 'to', 'plannedStart', 'plannedEnd',
  'startAt', 'endAt', 'breakMinutes', 'approvedShifts',
  'timezone', 'enabledModules', 'emergencyNumber', 'inactivityMinutes',
  'rule', 'threshold', 'notifyRoles', 'enabled',
  'compliance', 'onTime', 'verified', 'timeTolerance',
  'overtimeAfterHours', 'firstWeekday', 'paidBreakMinutes',
  'work', 'alerts', 'tickets', 'messages', 'notifications', 'audit',
  'table', 'format',
]);
export type AuditField = z.output<typeof auditField>;

const auditValue = z
  .union([z.string(), z.number(), z.boolean(), z.array(z.union([z.string(), z.number()]))])
  .nullable();
export type AuditValue = z.output<typeof auditValue>;

/** `before` is there when the call changed the field. */
const auditDetail = z.object({
  field: auditField,
  value: auditValue,
  before: auditValue.optional(),
});
export type AuditDetail = z.output<typeof auditDetail>;

const auditEntry = z.object({
  id,
  at: instant,
  actorId: id,
  /** As it was at the time, and so is `subject`. */
  actorName: z.string(),
  area: z.enum(AUDIT_AREAS),
  /** The call's `operationId`. */
  action: z.string(),
  /** The same in words. */
  summary: z.string(),
  /** Names the record. Null when that is the organisation itself. */
  subject: z.string().nullable(),
  details: z.array(auditDetail),
});
export type AuditEntry = z.output<typeof auditEntry>;

const auditQuery = pageQuery.extend({
  area: z.enum(AUDIT_AREAS).optional(),
  actorId: id.optional(),
  /** Local dates, both included. */
  from: date.optional(),
  to: date.optional(),
  /** Words of the record's name. */
  search: text(0, 120).optional(),
  /** Of the summaries. The caller's own, if left out. */
  language: z.enum(LANGUAGES).optional(),
});
export type AuditQuery = z.output<typeof auditQuery>;

export const auditEndpoints = defineEndpoints({
  listAuditEntries: {
    method: 'GET',
    path: '/admin/audit-log',
    summary: 'List who changed, approved or exported what, newest first',
    access: 'admin',
    query: auditQuery,
    response: listOf(auditEntry),
  },
});
