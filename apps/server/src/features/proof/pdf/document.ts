import { localDate, localeOf, localTime } from '@ronde/rules';
import { isolated } from '../../../files/pdf-line';
import { writePdf } from '../../../files/write-pdf';
import { tallyOf, type Proof } from '../proof';
import type { Wording } from '../text';
import { drawMisses } from './misses';
import { drawNightChart } from './night-chart';
import { createPen, PAGE, type Pen } from './pen';
import { drawRooms } from './rooms';
import { drawFigures, drawNotes, drawSign } from './summary';

function drawBody(pen: Pen, proof: Proof, words: Wording): void {
  drawSign(pen, proof, words);
  if (proof.stops.length === 0) {
    return pen.text(words.nothingPlanned, PAGE.left, pen.y + 12, { size: 12 });
  }
  drawFigures(pen, tallyOf(proof.stops), words);
  drawNightChart(pen, proof, words);
  drawNotes(pen, proof, words);
  drawRooms(pen, proof, words);
  drawMisses(pen, proof, words);
}

export function writeProofPdf(proof: Proof, words: Wording): Promise<Uint8Array> {
  const { building, company, from, to, madeAt, zone } = proof;
  const subject = `${isolated(building.name)}, ${words.period(from, to)}`;
  const madeOn = localDate(zone, madeAt);
  const issued = `${words.issued} ${words.period(madeOn, madeOn)}, ${localTime(zone, madeAt)}`;
  const info = {
    Title: `${words.title} – ${subject}`,
    Author: company,
    Creator: 'Ronde',
    CreationDate: new Date(madeAt),
  };

  return writePdf({ margin: 0, bufferPages: true, lang: localeOf(words.language), info }, (pdf) => {
    const pen = createPen(pdf);
    drawBody(pen, proof, words);

    const { count } = pdf.bufferedPageRange();
    const small = { size: 7.5, colour: 'muted' } as const;
    for (let page = 1; page <= count; page += 1) {
      pdf.switchToPage(page - 1);
      pen.text(subject, PAGE.left, PAGE.footer, { ...small, width: 290 });
      pen.text(issued, PAGE.right - 72, PAGE.footer, { ...small, align: 'right' });
      pen.text(words.page(page, count), PAGE.right, PAGE.footer, { ...small, align: 'right' });
    }
  });
}
