// The parser gives the value that each cell stores. People go by what the sheet shows: 007 for a 7
// with a format of three digits, and one floor beside all the rooms that its merged cell spans.
import { strFromU8, strToU8, type Unzipped } from 'fflate';
import { asBuffer } from './as-buffer';
import type { Line } from './grid';

type Attributes = Partial<Record<string, string>>;

/** The only format of bare zeros that Excel doesn't spell out in the file. */
const BUILT_IN_FORMAT = { numFmtId: '2', formatCode: '0.00' };
const BARE_ZEROS = /^(0{1,20})(?:\.(0{1,10}))?$/;
const CELL_WITH_NUMBER = /<c ([^<>]*)>(?:<f\b[^<]*(?:<\/f>)?)?<v>(\d+(?:\.\d+)?)<\/v>/g;

function attributesOf(markup: string): Attributes {
  const pairs = markup.matchAll(/(?<![\w:])([\w:]+)="([^"]*)"/g);
  return Object.fromEntries([...pairs].map(([, name = '', value]) => [name, value]));
}

function elementsOf(xml: string, tag: string): Attributes[] {
  return (xml.match(new RegExp(`<${tag} [^<>]*>`, 'g')) ?? []).map(attributesOf);
}

/** A part's text from one element onwards, since a sheet can be too large to decode for nothing. */
function xmlFrom(tag: string, part: Uint8Array = new Uint8Array()): string {
  const start = asBuffer(part).indexOf(`<${tag}`);
  return start < 0 ? '' : strFromU8(part.subarray(start));
}

/** The path of each sheet's part, in the workbook's order. */
export function sheetPaths(parts: Unzipped): string[] {
  const links = elementsOf(
    xmlFrom('Relationships', parts['xl/_rels/workbook.xml.rels']),
    'Relationship',
  );
  const targets = new Map(links.map(({ Id, Target = '' }) => [Id, Target.replace(/^\/xl\//, '')]));
  return elementsOf(xmlFrom('sheets', parts['xl/workbook.xml']), 'sheet').map(
    (sheet) => `xl/${targets.get(sheet['r:id'])}`,
  );
}

/** For each cell style, its format if that only pads a number with zeros. None of them rounds. */
function paddingByStyle(styles?: Uint8Array): (Intl.NumberFormat | undefined)[] {
  const paddings = new Map<string | undefined, Intl.NumberFormat>();
  const formats = elementsOf(xmlFrom('numFmts', styles).split('</numFmts>')[0] ?? '', 'numFmt');
  for (const { numFmtId, formatCode = '' } of [BUILT_IN_FORMAT, ...formats]) {
    const [, whole, decimals = ''] = BARE_ZEROS.exec(formatCode) ?? [];
    if (!whole) continue;
    const padding = new Intl.NumberFormat('en', {
      useGrouping: false,
      minimumIntegerDigits: whole.length,
      minimumFractionDigits: decimals.length,
      maximumFractionDigits: 10,
    });
    paddings.set(numFmtId, padding);
  }
  return elementsOf(xmlFrom('cellXfs', styles), 'xf').map(({ numFmtId }) => paddings.get(numFmtId));
}

/** The same workbook, in which each number that is padded with zeros has become that text. */
export function withPaddedNumbers(parts: Unzipped): Unzipped {
  const paddings = paddingByStyle(parts['xl/styles.xml']);
  if (!paddings.some(Boolean)) return parts;

  function pad(cell: string, markup: string, value: string): string {
    const { r, s, t = 'n' } = attributesOf(markup);
    const padding = paddings[Number(s)];
    return r && t === 'n' && padding
      ? `<c r="${r}" t="str"><v>${padding.format(Number(value))}</v>`
      : cell;
  }

  const padded = { ...parts };
  for (const path of new Set(sheetPaths(parts))) {
    const sheet = parts[path];
    if (sheet) padded[path] = strToU8(strFromU8(sheet).replace(CELL_WITH_NUMBER, pad));
  }
  return padded;
}

/** A is 0. */
function columnOf(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** Repeats the value of a cell that is merged downwards on each line that it spans. */
export function fillMergedCells(lines: Line[], sheet?: Uint8Array): void {
  const indexByRow = new Map(lines.map(({ row }, index) => [row, index]));
  for (const { ref = '' } of elementsOf(xmlFrom('mergeCells', sheet), 'mergeCell')) {
    const [, letters = '', first, last] = /^([A-Z]{1,3})(\d+):[A-Z]+(\d+)$/.exec(ref) ?? [];
    const column = columnOf(letters);
    const top = indexByRow.get(Number(first)) ?? -1;
    const value = lines[top]?.cells[column];
    if (!value) continue;
    for (let index = top + 1; ; index++) {
      const line = lines[index];
      if (!line || line.row > Number(last) || line.cells[column]) break;
      line.cells[column] = value;
    }
  }
}
