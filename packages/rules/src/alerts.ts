import { MINUTE } from './units';
import { hasRole, type Role, type RuleType } from './vocabulary';

export const ALERT_TYPES = ['sos', 'inactivity', 'rule'] as const;

export const ALERT_STATES = ['open', 'acknowledged', 'resolved'] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const PROTECTION_STATES = ['moving', 'still', 'not_monitored'] as const;
export type ProtectionState = (typeof PROTECTION_STATES)[number];

/** What raised an alert. */
export type AlertKind = 'sos' | RuleType;

/** These ring. The others are about lateness, and never do. */
export const SAFETY_KINDS: readonly AlertKind[] = ['sos', 'inactivity', 'no_contact'];

export const REPEAT_EVERY = MINUTE;

/** Unacknowledged for this long, an alert goes to the admins too. */
export const ESCALATE_AFTER = 3 * MINUTE;

export function isSafetyKind(kind: AlertKind): boolean {
  return SAFETY_KINDS.includes(kind);
}

interface Colleague {
  id: string;
  role: Role;
  /** Someone who has yet to accept their invitation is told, but could not acknowledge. */
  joined: boolean;
}

/** Who hears first of a safety alert. A drill has nobody in trouble. */
export function firstResponders<T extends Colleague>(
  staff: readonly T[],
  roles: readonly Role[],
  inTroubleId: string | null,
): T[] {
  const others = staff.filter(({ id }) => id !== inTroubleId);
  const named = others.filter(({ role }) => roles.includes(role));
  if (named.some(({ joined }) => joined)) return named;
  return others.filter(({ role }) => hasRole(role, 'supervisor'));
}
