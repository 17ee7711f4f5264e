import type { TableFormat, TimesheetRow } from '@ronde/contract';
import { localDate, localTime, sumHundredths, type Language, type Zone } from '@ronde/rules';
import { round } from 'es-toolkit';
import type { Db } from '../../db/database';
import type { Table } from '../../files/table';
import { writeTables } from '../../files/write-table';
import type { Period } from './queries';
import { timesheetText, type TimesheetText } from './text';
import { readTimesheets, type Timesheet } from './totals';

interface ExportRequest extends Period {
  format: TableFormat;
  language: Language;
  zone: Zone;
}

const FIGURES = [
  'breakMinutes',
  'paidMinutes',
  'regularHours',
  'overtimeHours',
  'paidHours',
] as const;
const WHO = ['name', 'code'] as const;
const OF_SHIFT = ['week', 'date', 'start', 'end', ...FIGURES, 'status', 'note'] as const;

type Column = keyof TimesheetText['columns'];
type Line = Partial<Record<Column, string | number | null>>;

function shiftLine(row: TimesheetRow, zone: Zone, text: TimesheetText): Line {
  const local = (at: string): string =>
    `${localDate(zone, Date.parse(at))} ${localTime(zone, Date.parse(at))}`;
  const line: Line = {
    line: text.lines.shift,
    week: row.weekStart,
    date: row.workDate,
    start: local(row.startAt),
    end: row.endAt && local(row.endAt),
    status: text.status[row.status],
    ...(row.corrected && { note: text.corrected }),
    ...(row.state === 'auto_closed' && { end: null, note: text.autoClosed }),
  };
  for (const figure of FIGURES) line[figure] = row[figure] && round(row[figure], 2);
  return line;
}

/** Adds the figures up as each shift's line shows them. */
function sumsOf(rows: TimesheetRow[]): Line {
  return Object.fromEntries(
    FIGURES.map((figure) => [figure, sumHundredths(rows, (row) => row[figure])]),
  );
}

function tablesOf(
  timesheets: Timesheet[],
  { format, language, zone }: ExportRequest,
): [Table, ...Table[]] {
  const text = timesheetText[language];
  const named = (linesOf: (timesheet: Timesheet) => Line[]): Line[] =>
    timesheets.flatMap((timesheet) => {
      const { displayName: name, employeeCode: code } = timesheet.payee;
      return linesOf(timesheet).map((line) => ({ name, code, ...line }));
    });

  const shifts = named(({ rows }) => rows.map((row) => shiftLine(row, zone, text)));
  const weeks = named((timesheet) =>
    timesheet.weeks.map(([week, rows]) => ({ line: text.lines.week, week, ...sumsOf(rows) })),
  );
  const people = named(({ rows }) => [{ line: text.lines.person, ...sumsOf(rows) }]);
  const everyone = timesheets.flatMap(({ rows }) => rows);
  const total = { name: text.lines.total, line: text.lines.total, ...sumsOf(everyone) };

  const table = (name: string, columns: Column[], lines: Line[]): Table => ({
    name,
    columns: columns.map((column) => ({
      title: text.columns[column],
      ...(FIGURES.some((figure) => figure === column) && { decimals: 2 }),
    })),
    rows: [...lines, total].map((line) => columns.map((column) => line[column] ?? null)),
  });

  // A CSV has one table, so a column tells its shifts from their totals.
  if (format === 'csv') {
    return [table(text.fileName, [...WHO, 'line', ...OF_SHIFT], [...shifts, ...weeks, ...people])];
  }
  return [
    table(text.sheets.shifts, [...WHO, ...OF_SHIFT], shifts),
    table(text.sheets.weeks, [...WHO, 'week', ...FIGURES], weeks),
    table(text.sheets.people, [...WHO, ...FIGURES], people),
  ];
}

export async function writeTimesheets(db: Db, request: ExportRequest): Promise<Uint8Array> {
  const tables = tablesOf(await readTimesheets(db, request), request);
  return writeTables(tables, request.format, request.language);
}
