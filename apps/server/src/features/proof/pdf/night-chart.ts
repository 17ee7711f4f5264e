import { datesBetween, groupBy } from '@ronde/rules';
import { tallyOf, type Proof } from '../proof';
import type { Wording } from '../text';
import { dayOfMonth, drawHeading, NIGHTS_IN_DETAIL } from './parts';
import { PAGE, type Pen } from './pen';

const PLOT_LEFT = PAGE.left + 40;
const PLOT_HEIGHT = 140;
const WIDEST_BAR = 40;
const WIDTH_PER_DATE_LABEL = 44;

/** A column for every date of the period, so that a night with nothing planned shows as a gap. */
export function drawNightChart(pen: Pen, { from, to, stops }: Proof, words: Wording): void {
  drawHeading(pen, words.byNight);
  const dates = datesBetween(from, to);
  const stopsByDate = groupBy(stops, ({ date }) => date);
  const inDetail = dates.length <= NIGHTS_IN_DETAIL;
  const step = (PAGE.right - PLOT_LEFT) / dates.length;
  const width = Math.min(step * 0.72, WIDEST_BAR);
  const labelEvery = Math.ceil(WIDTH_PER_DATE_LABEL / step);
  const top = pen.y + 26;
  const foot = top + PLOT_HEIGHT;
  const axis = { size: 7.5, colour: 'muted' } as const;
  const column = { size: labelEvery === 1 ? 8.5 : 6.5, align: 'center', width: step - 2 } as const;

  for (const percent of [0, 50, 100]) {
    const y = foot - (PLOT_HEIGHT * percent) / 100;
    pen.line([PLOT_LEFT, y], [PAGE.right, y], percent === 0 ? 'muted' : 'rule');
    pen.text(words.percent(percent), PAGE.left, y + 2.5, axis);
  }
  (inDetail ? [words.night, words.scanned, words.planned] : []).forEach((title, row) =>
    pen.text(title, PAGE.left, foot + 14 * (row + 1), axis),
  );

  dates.forEach((date, index) => {
    const middle = PLOT_LEFT + (index + 0.5) * step;
    if (inDetail) {
      const label = labelEvery === 1 ? words.shortDate(date) : dayOfMonth(date);
      pen.text(label, middle, foot + 14, { ...column, heavy: true });
    } else if (index % labelEvery === 0) {
      pen.line([middle, foot], [middle, foot + 4], 'muted');
      pen.text(words.shortDate(date), middle, foot + 14, { ...axis, align: 'center' });
    }

    const { scanned, planned, percent } = tallyOf(stopsByDate.get(date) ?? []);
    if (percent === null) return;
    const height = (PLOT_HEIGHT * scanned) / planned;
    const x = middle - width / 2;
    pen.box({ x, y: top, width, height: PLOT_HEIGHT }, 'waitSoft');
    if (scanned > 0) pen.box({ x, y: foot - height, width, height }, 'accent');
    if (!inDetail) return;
    pen.text(labelEvery === 1 ? words.percent(percent) : String(percent), middle, top - 5, column);
    pen.text(String(scanned), middle, foot + 28, column);
    pen.text(String(planned), middle, foot + 42, { ...column, colour: 'muted' });
  });
  pen.y = foot + (inDetail ? 42 : 14);
}
