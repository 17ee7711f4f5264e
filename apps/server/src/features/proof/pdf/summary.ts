import { percentOf } from '@ronde/rules';
import { GRADES, type Proof, type Tally } from '../proof';
import type { Wording } from '../text';
import { drawGrade, drawHeading } from './parts';
import { PAGE, TEXT_WIDTH, type Pen } from './pen';

const SIGN_HEIGHT = 150;
const BAND = { width: 200, height: 118 };
const LINE_HEIGHT = 14;

/** An overhead sign: who did the work, where, and when. */
export function drawSign(pen: Pen, { company, building, from, to }: Proof, words: Wording): void {
  const [light, dim] = [{ colour: 'ground' }, { colour: 'onSignMuted' }] as const;
  pen.box({ x: 0, y: 0, width: PAGE.width, height: SIGN_HEIGHT }, 'sign');
  pen.box({ x: 0, y: SIGN_HEIGHT, width: PAGE.width, height: 5 }, 'accent');
  pen.text(words.title, PAGE.left, 50, { ...light, size: 13, heavy: true });
  pen.text(company, PAGE.right, 50, { ...dim, size: 13, align: 'right', width: 370 });
  pen.text(building.name, PAGE.left, 102, { ...light, size: 30, heavy: true, width: TEXT_WIDTH });
  pen.text(words.period(from, to), PAGE.left, 125, { ...light, size: 12 });
  pen.text(building.address ?? '', PAGE.right, 125, {
    ...dim,
    size: 10,
    align: 'right',
    width: 270,
  });
  pen.y = SIGN_HEIGHT + 32;
}

/** The headline figure, and beside it the evidence that it rests on. */
export function drawFigures(pen: Pen, tally: Tally, words: Wording): void {
  const top = pen.y;
  const left = PAGE.left + 16;
  pen.box({ x: PAGE.left, y: top, ...BAND }, 'band', 3);
  pen.text(words.compliance, left, top + 24, { size: 11, heavy: true, colour: 'muted' });
  pen.text(words.percent(tally.percent), left, top + 69, { size: 46, heavy: true });
  pen.text(words.fraction(tally), left, top + 90, { size: 12, heavy: true });
  pen.text(words.scannedOfPlanned, left, top + 104, { colour: 'muted' });

  const tableLeft = PAGE.left + BAND.width + 24;
  const rowHeight = (BAND.height - 20) / GRADES.length;
  pen.text(words.evidence, tableLeft, top + 13, { size: 13, heavy: true });
  pen.line([tableLeft, top + 20], [PAGE.right, top + 20], 'ink', 1.5);
  GRADES.forEach((grade, index) => {
    const foot = top + 20 + (index + 1) * rowHeight;
    const share = words.percent(percentOf(tally[grade], tally.planned));
    const figure = { size: 10, align: 'right' } as const;
    drawGrade(pen, grade, tableLeft, foot - 17, 10);
    pen.text(words.grade[grade], tableLeft + 18, foot - 8.5, { size: 10 });
    pen.text(words.number(tally[grade]), PAGE.right - 52, foot - 8.5, { ...figure, heavy: true });
    pen.text(share, PAGE.right, foot - 8.5, { ...figure, colour: 'muted' });
    pen.line([tableLeft, foot], [PAGE.right, foot], 'rule');
  });
  pen.y = top + BAND.height;
}

export function drawNotes(pen: Pen, { stops }: Proof, words: Wording): void {
  const isUnderWay = stops.some(({ reason }) => reason === 'pending');
  const reading = isUnderWay ? `${words.reading} ${words.pendingNote}` : words.reading;
  drawHeading(pen, words.howToRead);
  pen.y += 4;
  for (const line of pen.wrap(reading.split(' '), { width: TEXT_WIDTH })) {
    pen.y += LINE_HEIGHT;
    pen.text(line, PAGE.left, pen.y);
  }
  pen.y += 6;
  for (const grade of GRADES) {
    pen.y += LINE_HEIGHT;
    drawGrade(pen, grade, PAGE.left, pen.y - 7, 8);
    pen.text(words.grade[grade], PAGE.left + 14, pen.y, { heavy: true });
    pen.text(words.gradeMeaning[grade], PAGE.left + 120, pen.y, { colour: 'muted' });
  }
}
