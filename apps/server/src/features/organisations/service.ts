import {
  THRESHOLD_LIMITS,
  type AlertRule,
  type Organisation,
  type OrganisationChanges,
  type Retention,
} from '@ronde/contract';
import { MODULES, slugOf, unique, type RuleType } from '@ronde/rules';
import { hasModule } from '../../access';
import type { Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import { newId } from '../../ids';
import { Problem } from '../../problem';
import { getOrganisation, insertOrganisation, saveOrganisation } from './queries';
import { canonicalTimezone, nearbyYears, zoneOf } from './zones';

export { findOrganisations, getOrganisation } from './queries';
export { zoneOf } from './zones';

type StoredSettings = OrganisationRow['settings'];

function defaultSettings(): StoredSettings {
  const rule = (threshold: number): StoredSettings['alertRules'][RuleType] => ({
    id: newId(),
    threshold,
    notifyRoles: ['supervisor'],
    enabled: true,
  });
  return {
    enabledModules: [...MODULES],
    emergencyNumber: '911',
    targets: { compliance: 95, onTime: 85, verified: 90, timeTolerance: 20 },
    payRules: { overtimeAfterHours: 40, firstWeekday: 1, paidBreakMinutes: [15] },
    alertRules: {
      inactivity: rule(15),
      no_contact: rule(20),
      missed_stop: rule(15),
      late_start: rule(15),
      route_overrun: rule(30),
    },
  };
}

export async function createOrganisation(
  tx: Tx,
  name: string,
  timezone: string,
): Promise<OrganisationRow> {
  const stem = slugOf(name, 3) ?? 'team';
  const row = {
    id: newId(),
    slug: stem,
    name,
    timezone: canonicalTimezone(timezone),
    settings: defaultSettings(),
    placesVersion: newId(),
  };
  for (let suffix = 2; !(await insertOrganisation(tx.db, row)); suffix++)
    row.slug = `${stem}-${suffix}`;
  return row;
}

/** Set-up changes within one organisation take turns, so each sees what the last one left. */
export async function lockOrganisation(tx: Tx, orgId: string): Promise<OrganisationRow> {
  await tx.lock('organisations', orgId);
  return getOrganisation(tx.db, orgId);
}

/** Signalled when the module switches are saved, for open connections. */
export function modulesTopic(orgId: string): string {
  return `modules:${orgId}`;
}

export async function updateOrganisation(
  tx: Tx,
  orgId: string,
  changes: OrganisationChanges & { retention?: Retention },
): Promise<Organisation> {
  const row = await lockOrganisation(tx, orgId);
  const { name = row.name, timezone = row.timezone, inactivityMinutes, ...rest } = changes;
  const settings = { ...row.settings, ...rest };
  settings.enabledModules = unique(settings.enabledModules);
  if (inactivityMinutes) settings.alertRules.inactivity.threshold = inactivityMinutes;
  const updated = { ...row, name, timezone: canonicalTimezone(timezone), settings };
  await saveOrganisation(tx.db, updated);
  if (changes.enabledModules) tx.signal(modulesTopic(orgId));
  return toOrganisation(updated, tx.now);
}

export async function setAlertRule(
  tx: Tx,
  orgId: string,
  { type, ...rule }: Omit<AlertRule, 'id' | 'orgId'>,
): Promise<AlertRule> {
  const limits = THRESHOLD_LIMITS[type];
  if (rule.threshold < limits.min || rule.threshold > limits.max)
    throw new Problem('bad_threshold', limits);
  const row = await lockOrganisation(tx, orgId);
  Object.assign(row.settings.alertRules[type], rule);
  await saveOrganisation(tx.db, row);
  return toAlertRule(row, type);
}

export function toAlertRule({ id, settings }: OrganisationRow, type: RuleType): AlertRule {
  return { ...settings.alertRules[type], orgId: id, type };
}

/** Everything is kept until an admin says otherwise. */
export function retentionOf({ settings }: OrganisationRow): Retention {
  return {
    work: null,
    alerts: null,
    tickets: null,
    messages: null,
    notifications: null,
    audit: null,
    ...settings.retention,
  };
}

export function toOrganisation(row: OrganisationRow, now: number): Organisation {
  const { id, slug, name, timezone } = row;
  const { alertRules, ...settings } = row.settings;
  const zone = nearbyYears(zoneOf(row), now);
  return {
    id,
    slug,
    name,
    timezone,
    zone,
    ...settings,
    retention: retentionOf(row),
    inactivityMinutes: alertRules.inactivity.threshold,
    watchesInactivity: hasModule(row, 'inactivity') && alertRules.inactivity.enabled,
  };
}
