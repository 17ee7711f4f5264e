import { allPages } from '@ronde/client';
import writeXlsxFile from 'write-excel-file/node';

/** `{Sheet: rows}` as the bytes of a workbook. */
export function workbookOf(sheets) {
  const list = Object.entries(sheets).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'd-mmm',
  }));
  return writeXlsxFile(list).toBuffer();
}

/** Imports and exports as this admin. A file is text or bytes. */
export function filesOf({ api }) {
  const upload = (call) => (content, options) =>
    api[call]({ params: { kind: 'rooms' }, body: { options, file: new Blob([content]) } });
  return {
    importRooms: upload('importRooms'),
    importStaff: upload('importStaff'),
    importRoutes: upload('importRoutes'),
    inspectRooms: upload('inspectImport'),
    exported: async (kind, format) =>
      (await api.download('exportTable', { params: { kind }, query: { format } })).bytes,
    allRooms: () => allPages((query) => api.listRooms({ query })),
  };
}

export const reasonsOf = ({ skipped }) =>
  Object.fromEntries(skipped.map(({ row, code }) => [row, code]));
