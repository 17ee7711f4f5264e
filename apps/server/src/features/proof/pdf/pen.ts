import { fontFor } from '../../../files/pdf-fonts';
import { drawLine } from '../../../files/pdf-line';
import type { Pdf } from '../../../files/write-pdf';

/** The light values of LOOK.md. */
const COLOURS = {
  ground: '#FFFFFF',
  band: '#F1F3F6',
  ink: '#14181F',
  muted: '#525B68',
  rule: '#D6DBE2',
  sign: '#1B212B',
  onSignMuted: '#B4BDCA',
  accent: '#0050C8',
  good: '#12683A',
  wait: '#7D4B00',
  waitSoft: '#FFF0CC',
};
type Colour = keyof typeof COLOURS;

// In points, on a Letter page.
export const PAGE = { width: 612, left: 48, right: 564, top: 48, bottom: 736, footer: 764 };
export const TEXT_WIDTH = PAGE.right - PAGE.left;

interface Lettering {
  size?: number;
  heavy?: boolean;
  colour?: Colour;
  /** Which part of the text stands at `x`. */
  align?: 'left' | 'center' | 'right';
  /** Longer text is set smaller, and then cut. */
  width?: number;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Pen {
  /** Where the next thing goes, from the top of the page. */
  y: number;
  /** Turns the page unless this much is left of it, and says whether it did. */
  needs: (height: number) => boolean;
  /** One line, standing on `baseline`. */
  text: (text: string, x: number, baseline: number, lettering?: Lettering) => void;
  widthOf: (text: string, lettering?: Lettering) => number;
  /** Breaks words into lines no wider than `width`. */
  wrap: (words: string[], lettering: Lettering & { width: number }) => string[];
  box: (box: Box, fill: Colour, corner?: number) => void;
  line: (from: [number, number], to: [number, number], colour: Colour, weight?: number) => void;
  /** Across the page, at `y`. */
  rule: (colour?: Colour, weight?: number) => void;
}

const SHIFT_BY_ALIGNMENT = { left: 0, center: 0.5, right: 1 };
const SMALLEST_SCALE = 0.7;

export function createPen(pdf: Pdf): Pen {
  /** Also leaves that font chosen. */
  function widthOf(text: string, { size = 9, heavy }: Lettering = {}): number {
    pdf.font(fontFor(text, heavy ? 'heavy' : 'regular')).fontSize(size);
    return pdf.widthOfString(text);
  }

  function fitted(text: string, lettering: Lettering): string {
    const { size = 9, width = Infinity } = lettering;
    const scale = width / widthOf(text, lettering);
    if (scale < 1) pdf.fontSize(size * Math.max(scale, SMALLEST_SCALE));
    if (scale >= SMALLEST_SCALE) return text;
    const letters = [...text];
    while (letters.length > 0 && pdf.widthOfString(`${letters.join('')}…`) > width) letters.pop();
    return `${letters.join('')}…`;
  }

  const pen: Pen = {
    y: PAGE.top,
    widthOf,
    needs(height) {
      if (pen.y + height <= PAGE.bottom) return false;
      pdf.addPage();
      pen.y = PAGE.top;
      return true;
    },
    text(text, x, baseline, lettering = {}) {
      const { colour = 'ink', align = 'left' } = lettering;
      const shown = fitted(text.normalize().replace(/\s+/g, ' '), lettering);
      const left = x - pdf.widthOfString(shown) * SHIFT_BY_ALIGNMENT[align];
      pdf.fillColor(COLOURS[colour]);
      drawLine(pdf, shown, left, baseline);
    },
    wrap(words, lettering) {
      const lines: string[][] = [];
      let room = 0;
      for (const word of words) {
        const width = widthOf(`${word} `, lettering);
        if (width > room) {
          lines.push([]);
          room = lettering.width;
        }
        lines.at(-1)?.push(word);
        room -= width;
      }
      return lines.map((line) => line.join(' '));
    },
    box({ x, y, width, height }, fill, corner) {
      if (corner) pdf.roundedRect(x, y, width, height, corner);
      else pdf.rect(x, y, width, height);
      pdf.fill(COLOURS[fill]);
    },
    line(from, to, colour, weight = 0.5) {
      pdf.moveTo(...from).lineTo(...to);
      pdf.lineWidth(weight).stroke(COLOURS[colour]);
    },
    rule: (colour = 'rule', weight) =>
      pen.line([PAGE.left, pen.y], [PAGE.right, pen.y], colour, weight),
  };
  return pen;
}
