import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { Problem } from '../problem';
import { unguardText } from './formula-guard';
import { MAX_ROWS, MAX_TITLE_ROWS, type Line } from './grid';

export const DELIMITERS = [',', ';', '\t', '|'] as const;

const LENIENT: Options = {
  record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

/** What Excel writes for a formula that failed. It is an empty cell, as it is in a workbook. */
const FAILED_FORMULA = /^#(?:N\/A|REF!|DIV\/0!|VALUE!|VALEUR!|NAME\?|NOM\?)$/;

/** Quotes that the parser leaves on: those of `="007"`, which keeps zeros in Excel, or with a space after. */
const STILL_QUOTED = /^(?:="([^"]*)"\s*|"(.*)"\s+)$/s;

function toCell(text: string): string {
  return unguardText(text.replace(STILL_QUOTED, '$1$2').trim().replace(FAILED_FORMULA, ''));
}

export function decodeText(bytes: Uint8Array, encoding = 'UTF-8'): string {
  if (!iconv.encodingExists(encoding)) throw new Problem('unknown_encoding');
  try {
    return iconv.decode(bytes, encoding, { fatal: true });
  } catch {
    throw new Problem('file_wrong_encoding', { encoding });
  }
}

function readLines(text: string, options: Options): Line[] {
  const lines: Line[] = [];
  parse(text, {
    ...LENIENT,
    ...options,
    on_record(record, { records, empty_lines }) {
      const cells = record.map(toCell);
      if (cells.some(Boolean)) lines.push({ row: records + empty_lines, cells });
      if (lines.length > MAX_ROWS + MAX_TITLE_ROWS) throw new Problem('too_many_rows');
      return null;
    },
  });
  return lines;
}

/** The first rows as one delimiter would split them, to judge whether it is the right one. */
export function peekCsv(text: string, delimiter: string): Line[] {
  return readLines(text.slice(0, 20_000), { delimiter, skip_records_with_error: true });
}

export function readCsv(text: string, delimiter: string): Line[] {
  try {
    return readLines(text, { delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw new Problem('file_damaged');
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new Problem('file_unclosed_quote', { row });
  }
}
