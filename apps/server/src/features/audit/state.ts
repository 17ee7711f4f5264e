import type { AuditDetail, AuditField, AuditValue } from '@ronde/contract';
import { searchKey, type RuleType } from '@ronde/rules';
import { isEqual } from 'es-toolkit';
import type { Db } from '../../db/database';

type Fields = Partial<Record<AuditField, AuditValue>>;

/** A record as the log may know it. */
export interface State {
  name: string | null;
  /** Whom it is about. */
  userIds?: string[];
  /** These help to say which record it is, so they are always logged. */
  facts?: Fields;
  /** These are logged where the call changed them, and all of them if it made the record. */
  fields?: Fields;
}

/** What may say which record a call is about, among its checked params, query and body. */
export interface Target {
  orgId: string;
  id?: string;
  ids?: string[];
  userId?: string;
  userIds?: string[];
  buildingId?: string;
  floor?: string;
  type?: RuleType;
  kind?: string;
  format?: string;
  from?: string;
  to?: string;
}

export type ReadState = (db: Db, target: Target) => Promise<State | undefined>;

export function nameFrom(...parts: (string | null | undefined)[]): string | null {
  return parts.filter(Boolean).join(' · ') || null;
}

/** An entry is found by its record's name, and by the people in a night or a replacement. */
export function searchKeyOf(state?: State): string {
  const { person, substitute } = { ...state?.facts, ...state?.fields };
  return searchKey([state?.name, person, substitute].join(' '));
}

function listed(fields: Fields = {}): AuditDetail[] {
  return Object.entries(fields).map(([field, value]) => ({ field: field as AuditField, value }));
}

export function detailsOf(before?: State, after?: State): AuditDetail[] {
  const { name, facts, fields } = after ?? before ?? {};
  const addsToName = ({ value }: AuditDetail): boolean => value != null && value !== name;
  if (!before || !after) return listed({ ...facts, ...fields }).filter(addsToName);
  const changes = listed(fields)
    .map((detail) => ({ ...detail, before: before.fields?.[detail.field] ?? null }))
    .filter((detail) => !isEqual(detail.before, detail.value));
  return [...listed(facts).filter(addsToName), ...changes];
}
