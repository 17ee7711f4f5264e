// Finds the table in a file: which sheet or delimiter, which row heads it, and what each column holds.
import type { ImportField, ImportKind, ImportLayout, ImportOptions } from '@ronde/contract';
import { matchKey, unique } from '@ronde/rules';
import { countBy, maxBy } from 'es-toolkit';
import { MAX_TITLE_ROWS, type Line, type Sheet } from '../../files/grid';
import { decodeText, DELIMITERS, peekCsv, readCsv } from '../../files/read-csv';
import { isWorkbook, readWorkbook } from '../../files/read-xlsx';
import { found, Problem } from '../../problem';
import { readCobie } from './cobie';
import { HEADER_KEYS, headerKey } from './headers';
import { numberRepeats } from './number-repeats';

export interface Upload {
  kind: ImportKind;
  file: Blob;
  options: ImportOptions;
}

type Choices = ImportOptions['columns'];

interface Source extends Pick<ImportLayout, 'sheets' | 'sheet' | 'building'> {
  lines: Line[];
  columns?: Choices;
}

export interface FoundTable extends Omit<Source, 'columns'> {
  header: Line;
  titles: string[];
  /** Each field's place in a line. */
  columns: Map<ImportField, number>;
}

function titlesOf({ cells }: Line): string[] {
  return numberRepeats(
    cells.map((cell, index) => (typeof cell === 'string' && cell) || `(${index + 1})`),
  );
}

function matchColumns(
  titles: string[],
  kind: ImportKind,
  chosen: Choices = {},
): FoundTable['columns'] {
  const columns: FoundTable['columns'] = new Map();
  // A bare "#" numbers the rows, not the rooms.
  const free = titles.map((title) => (title === '#' ? '' : headerKey(title)));
  const take = (field: ImportField, index: number): void => {
    if (index < 0) return;
    columns.set(field, index);
    free[index] = '';
  };
  for (const { field } of HEADER_KEYS[kind]) {
    const title = chosen[field];
    if (title) take(field, titles.map(matchKey).indexOf(matchKey(title)));
  }
  for (const { field, keys } of HEADER_KEYS[kind]) {
    const key = keys.find((candidate) => free.includes(candidate));
    if (key && chosen[field] === undefined) take(field, free.indexOf(key));
  }
  return columns;
}

/** The line that names the most fields; where none names two, the first that is as wide as most. */
function findHeader(
  lines: Line[],
  kind: ImportKind,
  chosen: Choices,
): { header?: Line; score: number } {
  const top = lines.slice(0, MAX_TITLE_ROWS).map((line) => ({
    line,
    width: line.cells.filter(Boolean).length,
    named: matchColumns(titlesOf(line), kind, chosen).size,
  }));
  const widths = countBy(top, ({ width }) => width);
  const usual = maxBy([...top].reverse(), ({ width }) => widths[width] ?? 0)?.width ?? 0;
  const best = maxBy(top, ({ named }) => named);
  const header =
    best && best.named >= Math.min(2, usual) ? best : top.find(({ width }) => width >= usual);
  // Width only settles a tie.
  return { header: header?.line, score: (header?.named ?? 0) + usual / (usual + 1) };
}

function fromCsv(bytes: Uint8Array, { kind, options }: Upload): Source {
  const text = decodeText(bytes, options.encoding);
  if (!/[\p{L}\d]/u.test(text)) throw new Problem('file_empty');
  const delimiter = maxBy(
    DELIMITERS,
    (mark) => findHeader(peekCsv(text, mark), kind, options.columns).score,
  );
  return { sheets: [], sheet: null, building: null, lines: readCsv(text, delimiter) };
}

function sheetNamed(sheets: Sheet[], wanted: string): Sheet {
  const sheet = sheets.find(({ name }) => matchKey(name) === matchKey(wanted));
  if (!sheet) throw new Problem('sheet_not_found', { sheet: wanted });
  return sheet;
}

function fromWorkbook(sheets: Sheet[], { kind, options }: Upload): Source {
  const names = sheets.map(({ name }) => name);
  const chosen = options.sheet ? sheetNamed(sheets, options.sheet) : undefined;
  const cobie = kind === 'rooms' ? readCobie(sheets) : null;
  if (cobie && (!chosen || chosen.name === cobie.sheet)) return { ...cobie, sheets: names };
  const { name, lines } = found(
    chosen ?? maxBy(sheets, (sheet) => findHeader(sheet.lines, kind, options.columns).score),
    'file_empty',
  );
  return { sheets: names, sheet: name, building: null, lines };
}

export async function findTable(upload: Upload): Promise<FoundTable> {
  const bytes = new Uint8Array(await upload.file.arrayBuffer());
  const source = isWorkbook(bytes)
    ? fromWorkbook(await readWorkbook(bytes), upload)
    : fromCsv(bytes, upload);
  const chosen = { ...source.columns, ...upload.options.columns };
  const header = found(findHeader(source.lines, upload.kind, chosen).header, 'file_empty');
  const titles = titlesOf(header);
  const column = Object.values(upload.options.columns ?? {}).find(
    (title) => title && !titles.map(matchKey).includes(matchKey(title)),
  );
  if (column) throw new Problem('column_not_found', { column });
  return {
    ...source,
    header,
    titles,
    columns: matchColumns(titles, upload.kind, chosen),
    lines: source.lines.filter(({ row }) => row > header.row),
  };
}

export function describeTable({
  sheets,
  sheet,
  building,
  titles,
  columns,
  lines,
}: FoundTable): ImportLayout {
  const samplesOf = (index: number): string[] => {
    const cells = lines.slice(0, 20).map((line) => line.cells[index]);
    return unique(
      cells.flatMap((cell) => (cell && typeof cell === 'string' ? cell.slice(0, 40) : [])),
    ).slice(0, 3);
  };
  return {
    sheets,
    sheet,
    building,
    headers: titles.map((title, index) => ({ title, samples: samplesOf(index) })),
    columns: Object.fromEntries([...columns].map(([field, index]) => [field, titles[index] ?? ''])),
  };
}
