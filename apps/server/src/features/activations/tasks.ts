import { localeOf } from '@ronde/rules';
import { encode } from 'uqr';
import type { OrganisationRow } from '../../db/tables/accounts';
import { fontFor } from '../../files/pdf-fonts';
import { drawLine } from '../../files/pdf-line';
import { writePdf, type Pdf } from '../../files/write-pdf';
import { defineTask } from '../../tasks/task';
import type { IssuedCode } from './service';
import { slipText } from './text';

interface Slips {
  codes: IssuedCode[];
  organisation: OrganisationRow;
  serverUrl: string;
}

// In points, on a Letter page.
const SLIPS_PER_PAGE = 4;
const SLIP_HEIGHT = 186;
const MARGIN = 40;
const TOP = 24;
const QR_SIDE = 120;
const WORDS_LEFT = MARGIN + QR_SIDE + 24;
const WORDS_WIDTH = 388;

interface Lettering {
  size: number;
  width: number;
  heavy?: boolean;
}

function drawQrCode(pdf: Pdf, url: string, top: number): void {
  const { data, size } = encode(url, { ecc: 'M', border: 0 });
  const cell = QR_SIDE / size;
  data.forEach((row, y) =>
    row.forEach((isDark, x) => isDark && pdf.rect(MARGIN + x * cell, top + y * cell, cell, cell)),
  );
  pdf.fill('black');
}

function drawSlip(
  pdf: Pdf,
  top: number,
  { user, code, url, expiresAt }: IssuedCode,
  { organisation, serverUrl }: Slips,
): void {
  const words = slipText[user.language];

  /** What must be typed is shrunk to fit, and never cut. */
  function line(text: string, x: number, y: number, { size, width, heavy }: Lettering): void {
    pdf.font(fontFor(text, heavy ? 'heavy' : 'regular')).fontSize(size);
    pdf.fontSize(size * Math.min(1, width / pdf.widthOfString(text)));
    drawLine(pdf, text, x, top + y);
  }
  function fact(label: string, value: string, column: number, y: number, size: number): void {
    const x = WORDS_LEFT + (column * WORDS_WIDTH) / 2;
    const width = WORDS_WIDTH / 2 - 8;
    line(label, x, y, { size: 8, width });
    line(value, x, y + size + 3, { size, width, heavy: true });
  }

  drawQrCode(pdf, url, top + 20);
  const lastDay = new Date(expiresAt).toLocaleDateString(localeOf(user.language), {
    dateStyle: 'long',
    timeZone: organisation.timezone,
  });
  line(words.until, MARGIN, 154, { size: 8, width: QR_SIDE });
  line(lastDay, MARGIN, 168, { size: 11, width: QR_SIDE, heavy: true });

  line(organisation.name, WORDS_LEFT, 27, { size: 9.5, width: WORDS_WIDTH });
  line(user.displayName, WORDS_LEFT, 47, { size: 17, width: WORDS_WIDTH, heavy: true });
  pdf
    .font(fontFor(words.howTo))
    .fontSize(9.5)
    .text(words.howTo, WORDS_LEFT, top + 59, { width: WORDS_WIDTH, lineGap: 2 });
  fact(words.employeeCode, user.employeeCode, 0, 108, 19);
  fact(words.code, code, 1, 108, 19);
  fact(words.organisation, organisation.slug, 0, 154, 11);
  fact(words.server, serverUrl, 1, 154, 11);

  const cut = top + SLIP_HEIGHT;
  pdf.moveTo(0, cut).lineTo(pdf.page.width, cut).dash(4, {}).lineWidth(0.5).stroke('gray');
}

export const slipsTask = defineTask('activation-slips', (_db, slips: Slips) =>
  writePdf({ margin: 0 }, (pdf) =>
    slips.codes.forEach((code, index) => {
      const place = index % SLIPS_PER_PAGE;
      if (place === 0 && index > 0) pdf.addPage();
      drawSlip(pdf, TOP + place * SLIP_HEIGHT, code, slips);
    }),
  ),
);
