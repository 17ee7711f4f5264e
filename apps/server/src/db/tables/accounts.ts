import type { AlertRule, Organisation, User } from '@ronde/contract';
import type { RuleType } from '@ronde/rules';

export interface OrganisationRow {
  id: string;
  slug: string;
  name: string;
  timezone: string;
  settings: Pick<Organisation, 'enabledModules' | 'emergencyNumber' | 'targets' | 'payRules'> & {
    alertRules: Record<RuleType, Omit<AlertRule, 'orgId' | 'type'>>;
  };
  /** Replaced whenever a building, room or sticker changes. */
  placesVersion: string;
}

export interface UserRow extends Omit<User, 'joined'> {
  sortKey: string;
  passwordHash: string | null;
  createdAt: number;
}

export interface SessionRow {
  /** The fingerprint of the secret in the token. */
  id: string;
  userId: string;
  createdAt: number;
  expiresAt: number;
}

/** Lets its holder set the account's password, once. */
export interface AccountTokenRow {
  /** The fingerprint of the token. */
  id: string;
  userId: string;
  purpose: 'invite';
  expiresAt: number;
}
