import type { ImportResult, ProblemCode } from '@ronde/contract';
import { Problem } from '../../problem';

type AcceptedRow = NonNullable<ImportResult['rows']>[number];
export type Outcome = AcceptedRow['outcome'];

/** Collects what becomes of each row. */
export class Report {
  private readonly rows: AcceptedRow[] = [];
  private readonly skipped: ImportResult['skipped'] = [];

  /** A Problem thrown by `read` skips the row. */
  attempt<T>(row: number, label: string, read: () => T): T | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      this.skip(row, label, error);
      return undefined;
    }
  }

  judge(row: number, label: string, decide: () => Outcome): void {
    const outcome = this.attempt(row, label, decide);
    if (outcome) this.rows.push({ row, label, outcome });
  }

  skip(row: number, label: string, { message, code, details }: Problem): void {
    this.skipped.push({ row, label, reason: message, code, details });
  }

  /** Ready to send, since it may list 100,000 rows and the main thread has no time for that. */
  toJson(withRows = false): string {
    const count = (wanted: Outcome): number =>
      this.rows.filter(({ outcome }) => outcome === wanted).length;
    return JSON.stringify({
      created: count('created'),
      updated: count('updated'),
      unchanged: count('unchanged'),
      skipped: this.skipped.toSorted((a, b) => a.row - b.row),
      rows: withRows ? this.rows : undefined,
    } satisfies ImportResult);
  }
}

/** `firstRows` holds the row that each accepted key came from. */
export function refuseRepeat(
  firstRows: Map<string, number>,
  key: string,
  code: ProblemCode = 'row_repeated',
): void {
  const row = firstRows.get(key);
  if (row) throw new Problem(code, { row });
}
