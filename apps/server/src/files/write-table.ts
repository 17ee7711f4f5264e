import type { TableFormat } from '@ronde/contract';
import type { Language } from '@ronde/rules';
import { stringify } from 'csv-stringify/sync';
import { clamp } from 'es-toolkit';
import type { Cell as XlsxCell } from 'write-excel-file/node';
import { guardText } from './formula-guard';
import type { Cell, Table } from './table';

/** Excel splits a CSV and reads its numbers by the language that it runs in. */
const CSV_MARKS: Record<Language, { delimiter: string; decimal: string }> = {
  en: { delimiter: ',', decimal: '.' },
  fr: { delimiter: ';', decimal: ',' },
};

function toCsv({ columns, rows }: Table, language: Language): Uint8Array {
  const { delimiter, decimal } = CSV_MARKS[language];
  const spell = (cell: Cell, index: number): string => {
    if (typeof cell !== 'number') return guardText(cell ?? '');
    const decimals = columns[index]?.decimals;
    return (decimals === undefined ? String(cell) : cell.toFixed(decimals)).replace('.', decimal);
  };
  const lines = [columns.map(({ title }) => title), ...rows].map((row) => row.map(spell));
  // Without the BOM, Excel reads UTF-8 as the computer's own code page.
  return Buffer.from(
    stringify(lines, { delimiter, bom: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ }),
  );
}

function toXlsxCell(value: Cell, decimals?: number): XlsxCell {
  if (value === null || value === '') return null;
  // The text format keeps 007 as it is even after someone edits the cell.
  if (typeof value === 'string') return { value, type: String, format: '@' };
  return { value, type: Number, ...(decimals !== undefined && { format: (0).toFixed(decimals) }) };
}

function widthOf({ columns, rows }: Table, index: number): number {
  const longest = rows.reduce((most, { [index]: cell }) => {
    return typeof cell === 'string' ? Math.max(most, cell.length) : most;
  }, columns[index]?.title.length ?? 0);
  return clamp(longest + 2, 10, 60);
}

async function toXlsx(tables: Table[]): Promise<Uint8Array> {
  const sheets = tables.map((table) => ({
    sheet: table.name.replace(/[[\]/\\:*?']/g, ' ').slice(0, 31),
    stickyRowsCount: 1,
    columns: table.columns.map((_, index) => ({ width: widthOf(table, index) })),
    data: [
      table.columns.map(({ title }): XlsxCell => ({ value: title, fontWeight: 'bold' })),
      ...table.rows.map((row) =>
        row.map((cell, index) => toXlsxCell(cell, table.columns[index]?.decimals)),
      ),
    ],
  }));
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  return writeXlsxFile(sheets).toBuffer();
}

/** A workbook has a sheet for each table; a CSV holds only the first. Call it from a task. */
export async function writeTables(
  tables: [Table, ...Table[]],
  format: TableFormat,
  language: Language,
): Promise<Uint8Array> {
  return format === 'csv' ? toCsv(tables[0], language) : toXlsx(tables);
}
