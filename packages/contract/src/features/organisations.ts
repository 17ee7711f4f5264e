import { BREAK_MINUTES, MODULES, ROLES, RULE_TYPES, type RuleType } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { id, text } from '../core/fields';
import { listOf } from '../core/list';
import { defineProblems, failsAs } from '../core/problem';
import { retention } from './retention';

export const organisationProblems = defineProblems({
  unknown_timezone: {
    status: 400,
    message: 'This is not a time zone. Use a name such as America/Toronto.',
    field: 'timezone',
  },
  bad_threshold: {
    status: 400,
    message: 'Choose between {{min}} and {{max}} minutes.',
    field: 'threshold',
  },
  bad_emergency_number: { status: 400, message: 'Enter the digits to dial, such as 911.' },
});

/** In minutes. */
export const THRESHOLD_LIMITS: Record<RuleType, { min: number; max: number }> = {
  inactivity: { min: 5, max: 60 },
  no_contact: { min: 3, max: 840 },
  missed_stop: { min: 0, max: 840 },
  late_start: { min: 0, max: 840 },
  route_overrun: { min: 0, max: 840 },
};

export const alertRuleInput = z.object({
  threshold: z.int(),
  notifyRoles: z.array(z.enum(ROLES)).max(ROLES.length),
  enabled: z.boolean(),
});

const alertRule = alertRuleInput.extend({ id, orgId: id, type: z.enum(RULE_TYPES) });
export type AlertRule = z.output<typeof alertRule>;

const share = z.int().min(0).max(100);

/** Percentages to reach, except `timeTolerance`: how far actual minutes may stray from expected. */
export const targets = z.object({
  compliance: share,
  onTime: share,
  verified: share,
  timeTolerance: share,
});

export const payRules = z.object({
  overtimeAfterHours: z.number().min(1).max(168),
  /** Monday is 1. */
  firstWeekday: z.int().min(1).max(7),
  /** The chosen lengths at which a break is paid. */
  paidBreakMinutes: z.array(z.literal(BREAK_MINUTES)).max(BREAK_MINUTES.length),
});

const settings = z.object({
  name: text(1, 120),
  timezone: text(1, 64),
  enabledModules: z.array(z.enum(MODULES)).max(50),
  inactivityMinutes: z
    .int()
    .min(THRESHOLD_LIMITS.inactivity.min)
    .max(THRESHOLD_LIMITS.inactivity.max),
  emergencyNumber: z
    .string()
    .trim()
    .refine(
      (number) => /^\+?\d[\d -]{1,18}$/.test(number),
      failsAs(organisationProblems, 'bad_emergency_number'),
    ),
  targets,
  payRules,
});

export const organisationChanges = settings.partial();
export type OrganisationChanges = z.output<typeof organisationChanges>;

export const organisation = settings.extend({
  id,
  /** Names the organisation at sign-in, for staff with no e-mail. */
  slug: z.string(),
  /** The inactivity module and the inactivity rule are both on. */
  watchesInactivity: z.boolean(),
  retention,
  /** The time zone's changes of offset in recent and coming years: epoch ms, then minutes. */
  zone: z.array(z.tuple([z.number(), z.number()])),
});
export type Organisation = z.output<typeof organisation>;

export const SETUP_STEPS = [
  'building',
  'rooms',
  'stickers',
  'rollout',
  'employees',
  'route',
  'night',
  'drill',
] as const;

const setup = z.record(z.enum(SETUP_STEPS), z.boolean());
export type Setup = z.output<typeof setup>;

export const organisationEndpoints = defineEndpoints({
  getSetup: {
    method: 'GET',
    path: '/admin/setup',
    summary: 'Which steps of the set-up checklist are done',
    access: 'admin',
    response: setup,
  },
  updateOrganisation: {
    method: 'PATCH',
    path: '/admin/organisation',
    summary: 'Change the organisation’s modules and settings',
    access: 'admin',
    body: organisationChanges,
    response: organisation,
  },
  listTimezones: {
    method: 'GET',
    path: '/admin/timezones',
    summary: 'List the time zones that this server knows',
    access: 'admin',
    response: listOf(z.string()),
  },
  listAlertRules: {
    method: 'GET',
    path: '/admin/alert-rules',
    summary: 'List the alert rules',
    access: 'admin',
    response: listOf(alertRule),
  },
  setAlertRule: {
    method: 'PUT',
    path: '/admin/alert-rules/:type',
    summary: 'Set an alert rule',
    access: 'admin',
    params: alertRule.pick({ type: true }),
    body: alertRuleInput,
    response: alertRule,
  },
});
