import {
  NEEDED_FIELDS,
  SHARED_FIELDS,
  type ImportField,
  type ImportKind,
  type ProblemCode,
} from '@ronde/contract';
import { searchKey } from '@ronde/rules';
import type { z } from 'zod';
import { MAX_ROWS, type Line } from '../../files/grid';
import { Problem } from '../../problem';
import { findTable, type FoundTable, type Upload } from './layout';

type SharedValues = Partial<Record<ImportField, string>>;

/** One row of the table, read by field. */
export class Entry<Kind extends ImportKind = ImportKind> {
  readonly row: number;

  constructor(
    private readonly line: Line,
    private readonly table: FoundTable,
    private readonly shared: SharedValues,
  ) {
    this.row = line.row;
  }

  has(field: ImportField<Kind>): boolean {
    return this.table.columns.has(field);
  }

  /** Unchecked, and empty where the file has nothing. */
  text(field: ImportField<Kind>): string {
    const cell = this.cell(field);
    return typeof cell === 'string' ? cell : '';
  }

  /** Names the row in a preview. */
  label(...fields: ImportField<Kind>[]): string {
    return fields.flatMap((field) => this.text(field).slice(0, 120) || []).join(' · ');
  }

  /** `interpret` turns what people write into what `schema` takes. Throws the row's reason. */
  read<T>(
    field: ImportField<Kind>,
    schema: z.ZodType<T>,
    interpret?: (text: string) => unknown,
  ): T {
    const cell = this.cell(field);
    const column = this.table.titles[this.table.columns.get(field) ?? -1] ?? field;
    if (cell instanceof Date) throw new Problem('cell_is_date', { column });
    const result = schema.safeParse(interpret ? interpret(cell) : cell);
    if (result.success) return result.data;

    const [issue] = result.error.issues;
    if (cell === '') throw new Problem('cell_empty', { column });
    if (issue?.code === 'custom') throw new Problem(issue.params?.problem as ProblemCode);
    if (issue?.code === 'too_big' && issue.origin === 'string') {
      throw new Problem('cell_too_long', { column, max: Number(issue.maximum) });
    }
    throw new Problem('cell_not_understood', { column, value: cell.slice(0, 60) });
  }

  /** Undefined where the cell is empty or the file has no such column. */
  optional<T>(
    field: ImportField<Kind>,
    schema: z.ZodType<T>,
    interpret?: (text: string) => unknown,
  ): T | undefined {
    return this.cell(field) === '' ? undefined : this.read(field, schema, interpret);
  }

  private cell(field: ImportField): string | Date {
    const index = this.table.columns.get(field);
    return (index === undefined ? this.shared[field] : this.line.cells[index]) ?? '';
  }
}

const TOTAL = /\b(?:sub)?(?:totals?|totaux)\b/;
const ONLY_TOTAL =
  /^(?:grand |sub[ -]?|sous[ -])?(?:totals?|totaux)(?: general)?\s*(?::.*|\(.*|\d*)$/;

/** A floor or a room that says "total" and is followed by figures alone, as in "Tower, 2 Total, 14". */
function isSubtotal({ cells }: Line, { columns }: FoundTable): boolean {
  const lastWords = cells.findLastIndex((cell) => /\p{L}/u.test(String(cell)));
  return (
    [columns.get('floor'), columns.get('roomNumber')].includes(lastWords) &&
    TOTAL.test(searchKey(String(cells[lastWords])))
  );
}

/** A ruled line, a total, a group's heading, a note under the table, or the header again on a new page. */
function isDecoration(line: Line, index: number, table: FoundTable, kind: ImportKind): boolean {
  const { cells } = line;
  if (!/[\p{L}\d]/u.test(cells.join(''))) return true;
  const start = cells.findIndex(Boolean);
  const needed = NEEDED_FIELDS[kind].flatMap((field) => table.columns.get(field) ?? []);
  const isComplete = needed.every((column) => cells[column]);
  const isTitle = (column: number): boolean =>
    !!cells[column] && cells[column] === table.header.cells[column];
  if ([...table.columns.values()].every(isTitle)) return true;
  if (kind === 'rooms' && isSubtotal(line, table)) return true;

  const isAlone =
    cells.findLastIndex(Boolean) === start && start <= table.header.cells.findIndex(Boolean);
  if (isAlone && !isComplete && start !== needed[0]) return true;

  const opening = searchKey(String(cells[start]));
  if (!isComplete) return TOTAL.test(opening);
  // A building may really be called Total, and then opens the rows around it too.
  const isInRun = [index - 1, index + 1].some(
    (near) => table.lines[near]?.cells[start] === cells[start],
  );
  return ONLY_TOTAL.test(opening) && !isInRun;
}

/** The rows of a file that are about a room, a person or a stop. */
export async function readEntries(upload: Upload): Promise<Entry[]> {
  const { kind, options } = upload;
  const table = await findTable(upload);
  const shared: SharedValues = Object.fromEntries(
    SHARED_FIELDS.map((field) => [field, options[field]?.toString()]),
  );
  shared.building ??= table.building ?? undefined;

  const field = NEEDED_FIELDS[kind].find((needed) => !table.columns.has(needed) && !shared[needed]);
  if (field) throw new Problem(field in shared ? 'value_needed' : 'column_needed', { field });
  const lines = table.lines.filter((line, index) => !isDecoration(line, index, table, kind));
  if (lines.length > MAX_ROWS) throw new Problem('too_many_rows');
  return lines.map((line) => new Entry(line, table, shared));
}
