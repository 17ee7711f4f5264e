import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

export type Pdf = PDFKit.PDFDocument;

const fontFile = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

/** A Letter document with the fonts `regular` and `bold`. PDF's own fonts can't spell many names. */
export async function writePdf(
  options: PDFKit.PDFDocumentOptions,
  draw: (pdf: Pdf) => void,
): Promise<Uint8Array> {
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({ size: 'LETTER', ...options });
  pdf.registerFont('regular', fontFile('DejaVuSans'));
  pdf.registerFont('bold', fontFile('DejaVuSans-Bold'));
  draw(pdf.font('regular'));
  pdf.end();
  return buffer(pdf);
}
