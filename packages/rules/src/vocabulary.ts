export const ROLES = ['employee', 'supervisor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** Each role may do all that the ones before it may. */
export function hasRole(role: Role, needed: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(needed);
}

export const MODULES = ['time', 'charts', 'chat', 'tickets', 'inactivity', 'replacements'] as const;
export type Module = (typeof MODULES)[number];

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export function localeOf(language: Language): string {
  return `${language}-CA`;
}

export const FLOOR_COVERINGS = [
  'carpet',
  'tile',
  'vinyl',
  'concrete',
  'wood',
  'outdoor',
  'other',
] as const;
export type FloorCovering = (typeof FLOOR_COVERINGS)[number];

export const ROLLOUT_STATUSES = ['planned', 'active', 'paused'] as const;
export type RolloutStatus = (typeof ROLLOUT_STATUSES)[number];

export const MOUNTS = ['door', 'equipment', 'tool', 'wall', 'other'] as const;
export type Mount = (typeof MOUNTS)[number];

export const RULE_TYPES = [
  'inactivity',
  'no_contact',
  'missed_stop',
  'late_start',
  'route_overrun',
] as const;
export type RuleType = (typeof RULE_TYPES)[number];
