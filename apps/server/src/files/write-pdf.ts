import { buffer } from 'node:stream/consumers';

export type Pdf = PDFKit.PDFDocument;

/** On Letter paper. */
export async function writePdf(
  options: PDFKit.PDFDocumentOptions,
  draw: (pdf: Pdf) => void,
): Promise<Uint8Array> {
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({ size: 'LETTER', ...options });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}
