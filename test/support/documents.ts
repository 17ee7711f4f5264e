import readWorkbook from 'read-excel-file/node';
import { getDocumentProxy } from 'unpdf';

/** All of a PDF's words, with one space between them. */
export async function pdfText(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const words = [];
  for (let page = 1; page <= pdf.numPages; page += 1) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    words.push(...items.map(({ str }) => str));
  }
  return words.join(' ').replace(/\s+/g, ' ');
}

/** Each sheet's rows, by its name. */
export async function sheetsOf(bytes) {
  const sheets = await readWorkbook(Buffer.from(bytes));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}
