import { localDateTime, MINUTE, type Language, type Zone } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { Cell, Table } from '../../files/table';
import { codeWords, headings, sheetNames } from './text';

type Column = keyof typeof headings;
type Value = string | number | boolean | null | (string | number)[];

/** A column whose name ends in `At` holds instants, and one that ends in `Ms` durations. */
type Row = Partial<Record<Column, Value>>;

export interface Owner {
  orgId: string;
  userId: string;
}

export type ReadSheet = (db: Db, owner: Owner) => Promise<Row[]>;

export interface Reader {
  language: Language;
  zone: Zone;
}

// prettier-ignore
const CODED: Column[] = [
  'action', 'flags', 'kind', 'language', 'motion', 'part', 'problem', 'reason', 'role', 'state', 'status',
];

function toCell(column: Column, value: Value, reader: Reader): Cell {
  if (value === null) return null;
  if (Array.isArray(value)) return value.map((item) => toCell(column, item, reader)).join(', ');
  if (typeof value === 'boolean' || CODED.includes(column))
    return codeWords[String(value)]?.[reader.language] ?? String(value);
  if (typeof value === 'string') return value;
  if (column.endsWith('Ms')) return value / MINUTE;
  if (column !== 'at' && !column.endsWith('At')) return value;
  return localDateTime(reader.zone, value, { seconds: true });
}

export function toSheet(name: keyof typeof sheetNames, rows: Row[], reader: Reader): Table {
  const columns = Object.keys(rows[0] ?? {}) as Column[];
  return {
    name: sheetNames[name][reader.language],
    columns: columns.map((column) => ({
      title: headings[column][reader.language],
      decimals: column.endsWith('Ms') ? 1 : undefined,
    })),
    rows: rows.map((row) => columns.map((column) => toCell(column, row[column] ?? null, reader))),
  };
}
