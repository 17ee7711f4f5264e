import type { Grade } from '../proof';
import { PAGE, type Pen } from './pen';

/** Up to this many nights each get a labelled column. */
export const NIGHTS_IN_DETAIL = 31;

/** A heading over an ink rule, never left alone at the foot of a page. */
export function drawHeading(pen: Pen, title: string, aside = ''): void {
  pen.y += 28;
  pen.needs(100);
  pen.y += 20;
  pen.text(title, PAGE.left, pen.y - 7, { size: 13, heavy: true });
  pen.text(aside, PAGE.right, pen.y - 7, { colour: 'muted', align: 'right' });
  pen.rule('ink', 1.5);
}

/** Each grade has its own shape, so that a copy in black and white still tells them apart. */
export function drawGrade(pen: Pen, grade: Grade, x: number, y: number, side: number): void {
  const inset = (by: number): Parameters<Pen['box']>[0] => ({
    x: x + by,
    y: y + by,
    width: side - 2 * by,
    height: side - 2 * by,
  });
  pen.box(inset(0), grade === 'missed' ? 'waitSoft' : 'accent');
  if (grade === 'corrected_time') pen.box(inset(side / 3), 'ground', side / 6);
  if (grade === 'manual') pen.box(inset(1.2), 'ground');
  if (grade === 'missed') {
    const [near, far] = [side * 0.2, side * 0.8];
    pen.line([x + near, y + near], [x + far, y + far], 'wait', 1);
    pen.line([x + near, y + far], [x + far, y + near], 'wait', 1);
  }
}

export function dayOfMonth(date: string): string {
  return String(Number(date.slice(-2)));
}
