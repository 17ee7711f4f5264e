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

const REPEAT_EVERY = MINUTE;

/** Unacknowledged for this long, an alert goes to the admins too. */
const ESCALATE_AFTER = 3 * MINUTE;

export function isSafetyKind(kind: AlertKind): boolean {
  return SAFETY_KINDS.includes(kind);
}

interface Colleague {
  id: string;
  role: Role;
  /** Someone who has yet to accept their invitation is told, but could not acknowledge. */
  joined: boolean;
}

/** Who should know of a safety alert that has gone unacknowledged for `waited` ms. */
export function respondersAfter<T extends Colleague>(
  waited: number,
  staff: readonly T[],
  roles: readonly Role[],
  inTroubleId: string | null,
): T[] {
  const others = staff.filter(({ id }) => id !== inTroubleId);
  const nobodyNamed = !others.some(({ role, joined }) => joined && roles.includes(role));
  return others.filter(
    ({ role }) =>
      roles.includes(role) ||
      (nobodyNamed && hasRole(role, 'supervisor')) ||
      (waited >= ESCALATE_AFTER && role === 'admin'),
  );
}

/** Counted from the alert's arrival, so that one slow repeat delays neither the next nor escalation. */
export function nextRepeatAt(receivedAt: number, now: number): number {
  return now + REPEAT_EVERY - ((now - receivedAt) % REPEAT_EVERY);
}
