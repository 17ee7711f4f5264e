import type { DateRange } from '@ronde/contract';
import { addDays } from '@ronde/rules';

const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;

/** The first and last days of the month that holds a date. */
export function monthOf(date: string): DateRange {
  const from = firstOfMonth(date);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}
