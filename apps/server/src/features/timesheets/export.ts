import type { TableFormat, TimesheetRow } from '@ronde/contract';
import { localDateTime, sumHundredths, type Language, type Zone } from '@ronde/rules';
import { round } from 'es-toolkit';
import type { Db } from '../../db/database';
import type { Table } from '../../files/table';
import { writeTables } from '../../files/write-table';
import type { Person } from '../users/service';
import type { Period } from './queries';
import { toRow } from './rows';
import { timesheetText, type TimesheetText } from './text';
import { byWeek, readTimesheets } from './totals';

interface ExportRequest extends Period {
  format: TableFormat;
  language: Language;
  zone: Zone;
}

interface Timesheet {
  payee: Person;
  rows: TimesheetRow[];
  weeks: [weekStart: string, rows: TimesheetRow[]][];
}

const FIGURES = [
  'breakMinutes',
  'paidMinutes',
  'regularHours',
  'overtimeHours',
  'paidHours',
] as const;
const TOTALS = ['weekRegular', 'weekOvertime', 'periodRegular', 'periodOvertime'] as const;
const WHO = ['name', 'code'] as const;
const OF_SHIFT = ['week', 'date', 'start', 'end', ...FIGURES, 'status', 'note'] as const;

type Column = keyof TimesheetText['columns'];
type Line = Partial<Record<Column, string | number | null>>;

function shiftLine(row: TimesheetRow, zone: Zone, text: TimesheetText): Line {
  const local = (at: string): string => localDateTime(zone, Date.parse(at));
  const line: Line = {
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

/** A total sits in columns of its own, on the last line that it covers, so every column adds up. */
function csvLines({ rows, weeks }: Timesheet, zone: Zone, text: TimesheetText): Line[] {
  const period = sumsOf(rows);
  return weeks.flatMap(([, ofWeek]) => {
    const week = sumsOf(ofWeek);
    return ofWeek.map((row) => ({
      ...shiftLine(row, zone, text),
      ...(row === ofWeek.at(-1) && {
        weekRegular: week.regularHours,
        weekOvertime: week.overtimeHours,
      }),
      ...(row === rows.at(-1) && {
        periodRegular: period.regularHours,
        periodOvertime: period.overtimeHours,
      }),
    }));
  });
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
  const table = (name: string, columns: Column[], lines: Line[]): Table => ({
    name,
    columns: columns.map((column) => ({
      title: text.columns[column],
      ...([...FIGURES, ...TOTALS].some((figure) => figure === column) && { decimals: 2 }),
    })),
    rows: lines.map((line) => columns.map((column) => line[column] ?? null)),
  });

  if (format === 'csv') {
    const lines = named((timesheet) => csvLines(timesheet, zone, text));
    return [table(text.fileName, [...WHO, ...OF_SHIFT, ...TOTALS], lines)];
  }

  const shifts = named(({ rows }) => rows.map((row) => shiftLine(row, zone, text)));
  const weeks = named((timesheet) =>
    timesheet.weeks.map(([week, rows]) => ({ week, ...sumsOf(rows) })),
  );
  const people = named(({ rows }) => [sumsOf(rows)]);
  const total = { name: text.total, ...sumsOf(timesheets.flatMap(({ rows }) => rows)) };
  return [
    table(text.sheets.shifts, [...WHO, ...OF_SHIFT], [...shifts, total]),
    table(text.sheets.weeks, [...WHO, 'week', ...FIGURES], [...weeks, total]),
    table(text.sheets.people, [...WHO, ...FIGURES], [...people, total]),
  ];
}

export async function writeTimesheets(db: Db, request: ExportRequest): Promise<Uint8Array> {
  const timesheets = (await readTimesheets(db, request)).map(({ payee, shifts }) => {
    const rows = shifts.map(toRow);
    return { payee, rows, weeks: byWeek(rows) };
  });
  const tables = tablesOf(timesheets, request);
  return writeTables(tables, request.format, request.language);
}
