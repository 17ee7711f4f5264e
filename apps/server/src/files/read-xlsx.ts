import { MEGABYTE } from '@ronde/contract';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import { Problem } from '../problem';
import { asBuffer } from './as-buffer';
import { MAX_ROWS, MAX_TITLE_ROWS, type Sheet } from './grid';
import { fillMergedCells, sheetPaths, withPaddedNumbers } from './xlsx-display';

const MAX_UNPACKED_MB = 200;
const ZIP = '504b0304';
/** The container of .xls files, and of workbooks that have a password. */
const COMPOUND_FILE = 'd0cf11e0';
const END_OF_FILLED_ROW = /<\/(?:v|is)><\/c>(?:<c [^>]*\/>)*<\/row>/g;

function signatureOf(bytes: Uint8Array): string {
  return asBuffer(bytes).toString('hex', 0, 4);
}

export function isWorkbook(bytes: Uint8Array): boolean {
  return [ZIP, COMPOUND_FILE].includes(signatureOf(bytes));
}

/** No part comes out larger than it says it is, so the sizes can be judged before any is unpacked. */
function unpack(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_MB * MEGABYTE) {
    throw new Problem('file_unpacks_too_large', { max: MAX_UNPACKED_MB });
  }
  return unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
}

/** The parser has no limits of its own, so it gets a copy that has passed ours. */
function withinLimits(bytes: Uint8Array): Unzipped {
  const parts = unpack(bytes);
  for (const part of Object.values(parts)) {
    const rows = asBuffer(part).toString('latin1').match(END_OF_FILLED_ROW)?.length ?? 0;
    if (rows > MAX_ROWS + MAX_TITLE_ROWS) throw new Problem('too_many_rows');
  }
  return parts;
}

function toCell(value: unknown): string | Date {
  if (typeof value === 'string' || value instanceof Date) return value;
  // Excel stores 1.1 as 1.1000000000000001, and shows 15 digits.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return typeof value === 'boolean' ? String(value) : '';
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  if (signatureOf(bytes) === COMPOUND_FILE) throw new Problem('file_old_excel');
  const { default: readXlsxFile } = await import('read-excel-file/node');
  try {
    const parts = withPaddedNumbers(withinLimits(bytes));
    const paths = sheetPaths(parts);
    const sheets = await readXlsxFile(asBuffer(zipSync(parts, { level: 0 })));
    return sheets.flatMap(({ sheet: name, data }, place) => {
      // A tab that holds only a chart has no data, whatever the parser's types say.
      if (!Array.isArray(data)) return [];
      const lines = data
        .map((values, index) => ({ row: index + 1, cells: values.map(toCell) }))
        .filter(({ cells }) => cells.some(Boolean));
      fillMergedCells(lines, parts[paths[place] ?? '']);
      return { name, lines };
    });
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('file_damaged');
  }
}
