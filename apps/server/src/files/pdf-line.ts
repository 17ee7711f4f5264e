// PDFKit shapes Arabic and Hebrew, but knows nothing of the order of a line that holds them.
import createBidi from 'bidi-js';
import { once, sortBy } from 'es-toolkit';
import type { Pdf } from './write-pdf';

const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const WORD = String.raw`(?:(?=\p{L})[\p{scx=Arabic}\p{scx=Hebrew}][\p{M}\p{Join_Control}]*)+`;

/** Words that read from the right, a Latin word, or else one visible character. */
const PIECES = new RegExp(String.raw`${WORD}(?: ${WORD})*|\p{sc=Latin}+|\P{Cf}`, 'gu');

const loadBidi = once(createBidi);

function fromLeftToRight(text: string): string[] {
  const bidi = loadBidi();
  const embedding = bidi.getEmbeddingLevels(text);
  const order = bidi.getReorderedIndices(text, embedding);
  const mirrored = bidi.getMirroredCharactersMap(text, embedding.levels);
  const pieces = sortBy([...text.matchAll(PIECES)], [({ index }) => order.indexOf(index)]);
  return pieces.map((piece) => mirrored.get(piece.index) ?? piece[0]);
}

/** Keeps a name that reads from the right from drawing the numbers beside it into its own order. */
export function isolated(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name;
}

/** One unbroken line, in the font that is chosen. */
export function drawLine(pdf: Pdf, text: string, left: number, baseline: number): void {
  const options: PDFKit.Mixins.TextOptions = { lineBreak: false, baseline: 'alphabetic' };
  if (!RIGHT_TO_LEFT.test(text)) return void pdf.text(text, left, baseline, options);

  // Given a list of features, PDFKit shapes a piece whole, and not word by word from the left.
  options.features = [];
  let x = left;
  for (const piece of fromLeftToRight(text)) {
    pdf.text(piece, x, baseline, options);
    x += pdf.widthOfString(piece, options);
  }
}
