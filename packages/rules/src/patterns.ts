import { datesBetween, weekdayOf } from './calendar';

/** How many days ahead a weekly pattern's nights exist as assignments. */
export const PATTERN_HORIZON_DAYS = 28;

interface WeeklyPattern {
  weekdays: readonly number[];
  startsOn: string;
  endsOn: string | null;
  exceptDates: readonly string[];
}

export function patternDates(pattern: WeeklyPattern, from: string, to: string): string[] {
  return datesBetween(from, to).filter(
    (date) =>
      date >= pattern.startsOn &&
      date <= (pattern.endsOn ?? date) &&
      pattern.weekdays.includes(weekdayOf(date)) &&
      !pattern.exceptDates.includes(date),
  );
}
