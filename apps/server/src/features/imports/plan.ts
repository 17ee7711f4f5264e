import type { ImportKind, ImportOptions } from '@ronde/contract';
import { isEqual, pickBy } from 'es-toolkit';
import { Problem } from '../../problem';
import type { Entry } from './entries';
import type { Report } from './report';

/** People and routes are saved one by one in a single transaction, which must stay short. */
const MAX_CHANGES = 500;

export interface Requester {
  orgId: string;
  userId: string;
  now: number;
}

/** What an importer works from. It writes nothing, so a dry run is a real one that stops early. */
export interface Planning<Kind extends ImportKind> extends Requester {
  entries: Entry<Kind>[];
  options: ImportOptions;
  report: Report;
}

/** The fields that a row gives and that differ from the record's. */
export function changesTo<Fields extends object>(
  record: NoInfer<Fields>,
  wanted: Partial<Fields>,
): Partial<Fields> {
  return pickBy(
    wanted,
    (value, field) => value !== undefined && !isEqual(value, record[field as keyof Fields]),
  );
}

export function fewEnough<Change>(changes: Change[]): Change[] {
  if (changes.length > MAX_CHANGES) throw new Problem('too_many_changes', { max: MAX_CHANGES });
  return changes;
}
