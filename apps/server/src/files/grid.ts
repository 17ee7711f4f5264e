export const MAX_ROWS = 100_000;

/** How far down a header is looked for. */
export const MAX_TITLE_ROWS = 50;

/** A row that holds something. `row` counts from the file's first, blank ones included. */
export interface Line {
  row: number;
  cells: (string | Date)[];
}

export interface Sheet {
  name: string;
  lines: Line[];
}
