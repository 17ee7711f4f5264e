import type { AlertRule, Organisation, User } from '@ronde/contract';
import type { History, RuleType } from '@ronde/rules';

export interface OrganisationRow {
  id: string;
  slug: string;
  name: string;
  timezone: string;
  settings: Pick<Organisation, 'enabledModules' | 'emergencyNumber' | 'targets' | 'payRules'> & {
    alertRules: Record<RuleType, Omit<AlertRule, 'orgId' | 'type'>>;
    /** Missing until an admin sets it. */
    retention?: Organisation['retention'];
  };
  /** Replaced whenever a building, room or sticker changes. */
  placesVersion: string;
}

export interface UserRow extends Omit<User, 'joined' | 'noticeSeenAt'> {
  noticeSeenAt: number | null;
  sortKey: string;
  passwordHash: string | null;
  /** Null while there is no earlier code. */
  codeHistory: History<Pick<User, 'employeeCode'>> | null;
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
  purpose: 'invite' | 'reset' | 'activation';
  expiresAt: number;
}

/** Recent guesses from one source at one account. */
export interface AttemptRow {
  source: string;
  target: string;
  count: number;
  forgottenAt: number;
}

/** A device on which the user has signed in. */
export interface KnownDeviceRow {
  /** The fingerprint of the user's id and the device's key. */
  id: string;
  userId: string;
}
