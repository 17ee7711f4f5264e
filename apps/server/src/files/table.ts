/** Text always stays text: only a number is written as one. Null leaves the cell empty. */
export type Cell = string | number | null;

export interface Table {
  /** Names the sheet in a workbook. */
  name: string;
  /** `decimals` rounds a CSV's numbers. In xlsx it only sets how they show. */
  columns: { title: string; decimals?: number }[];
  rows: Cell[][];
}
