import type { ImportKind, ImportOptions } from '@ronde/contract';
import { pickBy } from 'es-toolkit';
import type { Entry } from './entries';
import type { Report } from './report';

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

/** A Mac may save "é" as two characters, which is no change. */
function composed(value: unknown): unknown {
  return typeof value === 'string' ? value.normalize('NFC') : value;
}

/** The fields that a row gives and that differ from the record's. */
export function changesTo<Fields extends object>(
  record: NoInfer<Fields>,
  wanted: Partial<Fields>,
): Partial<Fields> {
  return pickBy(
    wanted,
    (value, field) =>
      value !== undefined && composed(value) !== composed(record[field as keyof Fields]),
  );
}
