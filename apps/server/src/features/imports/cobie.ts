import type { Line, Sheet } from '../../files/grid';

/** COBie keeps a room's number in "Name", which anywhere else is what the room is called. */
const COLUMNS = { roomNumber: 'Name', floor: 'FloorName', name: 'Description' };

interface CobieSpaces {
  sheet: string;
  building: string | null;
  columns: typeof COLUMNS;
  lines: Line[];
}

/** The rooms of a COBie handover workbook; null for any other workbook. */
export function readCobie(sheets: Sheet[]): CobieSpaces | null {
  const spaces = sheets.find(({ name }) => name.toLowerCase() === 'space');
  const isCobie = spaces?.lines.some(
    ({ cells }) => cells.includes(COLUMNS.floor) && cells.includes(COLUMNS.roomNumber),
  );
  if (!spaces || !isCobie) return null;
  const facility = sheets.find(({ name }) => name.toLowerCase() === 'facility')?.lines[1]?.cells[0];
  return {
    sheet: spaces.name,
    building: typeof facility === 'string' ? facility : null,
    columns: COLUMNS,
    // COBie allows no empty cell, and writes "n/a" in its place.
    lines: spaces.lines.map(({ row, cells }) => ({
      row,
      cells: cells.map((cell) => (cell === 'n/a' ? '' : cell)),
    })),
  };
}
