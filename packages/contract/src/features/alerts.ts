import { ALERT_STATES, ALERT_TYPES, ROLES, RULE_TYPES } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, droppedIfBad, id, instant, text } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems } from '../core/problem';
import { roomLabel } from './places';

export const alertProblems = defineProblems({
  alert_acknowledged: { status: 409, message: '{{name}} has already acknowledged this alert.' },
  alert_not_acknowledged: { status: 409, message: 'Acknowledge this alert before resolving it.' },
  alert_resolved: { status: 409, message: 'This alert is already resolved.' },
});

const alertInput = z.object({
  id,
  type: z.enum(['sos', 'inactivity']),
  /** By the phone's clock, as are the other times. One that can't be true is taken as now. */
  raisedAt: z.string().meta({ format: 'date-time' }),
  lastRoomId: droppedIfBad(id),
  /** When that room was scanned, since the scan itself may still be in the outbox. */
  lastRoomAt: droppedIfBad(instant),
  /** Server time minus phone time. Without it, `sentAt` is compared with the server's clock. */
  clockOffsetMs: droppedIfBad(z.number()),
  sentAt: droppedIfBad(instant),
  /** No motion sample arrived, so the person may well have been moving. */
  sensorSilent: droppedIfBad(z.boolean()),
  /** "I'm OK now": post the same alert again with this set. */
  okAt: droppedIfBad(instant),
});
export type AlertInput = z.output<typeof alertInput>;

const alertRoom = roomLabel.extend({ address: z.string().nullable() });
export type AlertRoom = z.output<typeof alertRoom>;

export const alert = z.object({
  id,
  userId: id,
  userName: z.string(),
  userPhone: z.string().nullable(),
  type: z.enum(ALERT_TYPES),
  ruleId: id.nullable(),
  /** Set when `type` is `rule`. */
  ruleType: z.enum(RULE_TYPES).nullable(),
  /** `ruleType` where there is one, else `type`. */
  kind: z.enum(['sos', ...RULE_TYPES]),
  /** A test, sent by the admin whom it names. */
  drill: z.boolean(),
  state: z.enum(ALERT_STATES),
  raisedAt: instant,
  receivedAt: instant,
  lastRoomId: id.nullable(),
  lastRoom: alertRoom.nullable(),
  lastRoomAt: instant.nullable(),
  nextRoom: alertRoom.nullable(),
  /** The route that a lateness alert is about. */
  routeName: z.string().nullable(),
  sensorSilent: z.boolean(),
  /** For `no_contact`: the last contact before the silence, and the first one after. */
  silentSince: instant.nullable(),
  contactRenewedAt: instant.nullable(),
  /** When the person said they were OK, or their silent phone showed them back at work. */
  okAt: instant.nullable(),
  /** Who acknowledged it. */
  handledBy: id.nullable(),
  handledByName: z.string().nullable(),
  acknowledgedAt: instant.nullable(),
  resolvedByName: z.string().nullable(),
  resolvedAt: instant.nullable(),
  note: z.string(),
});
export type Alert = z.output<typeof alert>;

const alertQuery = pageQuery.extend({
  state: z.enum([...ALERT_STATES, 'unresolved']).optional(),
  about: z.enum(['safety', 'lateness']).optional(),
});
export type AlertQuery = z.output<typeof alertQuery>;

export const resolution = z.object({ note: text(0, 2000) });

export const ALERT_CHANNELS = ['push', 'mail', 'sms'] as const;
export type AlertChannel = (typeof ALERT_CHANNELS)[number];

/** `no_address`: the person has no registered phone, e-mail address or number, as the case may be. */
const GAPS = ['not_set_up', 'no_address'] as const;

const delivery = z.object({
  state: z.enum(['sent', 'sending', 'retrying', 'failed', ...GAPS]),
  /** The sender's own words. */
  error: z.string().nullable(),
});
export type AlertDelivery = z.output<typeof delivery>;

const responder = z.object({ userId: id, name: z.string(), role: z.enum(ROLES) });

const recipient = responder.extend({
  toldAt: instant,
  /** Lateness goes by push alone. */
  channels: z.partialRecord(z.enum(ALERT_CHANNELS), delivery),
});
export type AlertRecipient = z.output<typeof recipient>;

const readiness = z.object({
  responders: z.array(
    responder.extend({
      joined: z.boolean(),
      channels: z.record(z.enum(ALERT_CHANNELS), z.enum(['ready', ...GAPS])),
    }),
  ),
  lastDrill: alert.nullable(),
  /** Some drill has been acknowledged. */
  drillPassed: z.boolean(),
});
export type AlertReadiness = z.output<typeof readiness>;
export type Reach = AlertReadiness['responders'][number]['channels'];

export const alertEndpoints = defineEndpoints({
  raiseAlert: {
    method: 'POST',
    path: '/alerts',
    summary: 'Raise an SOS or an inactivity alert; the same id again answers how it stands',
    access: 'employee',
    unlimited: true,
    urgent: true,
    body: alertInput,
    response: alert,
  },
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: 'List alerts, the last received first',
    access: 'supervisor',
    query: alertQuery,
    response: listOf(alert),
  },
  getAlert: {
    method: 'GET',
    path: '/alerts/:id',
    summary: 'An alert; an employee gets their own, and those that they were told of',
    access: 'employee',
    params: byId,
    response: alert,
  },
  listAlertRecipients: {
    method: 'GET',
    path: '/alerts/:id/recipients',
    summary: 'Who was told of an alert, how, and what failed',
    access: 'supervisor',
    params: byId,
    response: listOf(recipient),
  },
  acknowledgeAlert: {
    method: 'POST',
    path: '/alerts/:id/acknowledge',
    summary: 'Take charge of an open alert; the first to do so wins',
    access: 'supervisor',
    unlimited: true,
    params: byId,
    response: alert,
  },
  resolveAlert: {
    method: 'POST',
    path: '/alerts/:id/resolve',
    summary: 'Close an acknowledged alert',
    access: 'supervisor',
    params: byId,
    body: resolution,
    response: alert,
  },
  startDrill: {
    method: 'POST',
    path: '/admin/drills',
    summary: 'Send a test alert, marked as one, the way that an SOS goes',
    access: 'admin',
    response: alert,
  },
  getAlertReadiness: {
    method: 'GET',
    path: '/admin/alert-readiness',
    summary: 'Which channels can reach each supervisor and admin, and how the drills went',
    access: 'admin',
    response: readiness,
  },
});
