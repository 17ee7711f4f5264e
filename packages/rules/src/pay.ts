// Guarantees: a shift's pay depends only on itself and on the same person's earlier shifts, never
// on the period that is asked for, and a week's rounded hours add up to its exact time, rounded once.
import { startOfWeek } from './calendar';
import { groupBy, sumBy } from './collections';
import { compareIds, type ShiftCorrection } from './facts';
import type { ShiftSpan } from './shift-span';
import { HOUR } from './units';

export interface PayRules {
  overtimeAfterHours: number;
  /** Monday is 1. */
  firstWeekday: number;
  /** The chosen lengths at which a break is paid. */
  paidBreakMinutes: readonly number[];
}

export interface PayRuleHistory {
  current: PayRules;
  /** Oldest first, each with the last work date that it covers. */
  past: readonly { until: string; rules: PayRules }[];
}

export type WorkedHours = ShiftSpan & Pick<ShiftCorrection, 'breaks'>;

export interface Pay {
  weekStart: string;
  /** Null while the end is unknown. Such a shift adds nothing to its week. */
  paidMs: number | null;
  regularMs: number;
  overtimeMs: number;
  /** To the hundredth, as payroll takes them. Add them with `sumHundredths`. */
  regularHours: number;
  overtimeHours: number;
}

export function payRulesOn({ current, past }: PayRuleHistory, date: string): PayRules {
  return past.find(({ until }) => date <= until)?.rules ?? current;
}

export function payWeekOf(history: PayRuleHistory, date: string): string {
  return startOfWeek(date, payRulesOn(history, date).firstWeekday);
}

/** The first work date whose shifts can bear on the overtime of `date` and after. */
export function payDependsFrom(history: PayRuleHistory, date: string): string {
  const weekStart = payWeekOf(history, date);
  return weekStart === date ? date : payDependsFrom(history, weekStart);
}

export function paidTimeOf(
  { startAt, endAt, state, breaks }: WorkedHours,
  { paidBreakMinutes }: Pick<PayRules, 'paidBreakMinutes'>,
): number | null {
  if (state !== 'ended' || endAt === null) return null;
  const unpaid = breaks.filter(({ minutes }) => !paidBreakMinutes.includes(minutes));
  return endAt - startAt - sumBy(unpaid, (taken) => taken.endAt - taken.startAt);
}

/** Adds numbers of two decimals without the error that binary fractions bring. */
export function sumHundredths<T>(items: readonly T[], valueOf: (item: T) => number | null): number {
  return sumBy(items, (item) => Math.round((valueOf(item) ?? 0) * 100)) / 100;
}

/** Rounds the running total and not the shift, so that what one shift loses the next gets back. */
function hoursAdded(beforeMs: number, addedMs: number): number {
  const hundredths = (ms: number): number => Math.round(ms / (HOUR / 100));
  return (hundredths(beforeMs + addedMs) - hundredths(beforeMs)) / 100;
}

type DatedShift = WorkedHours & { userId: string; workDate: string };

function payOnePerson<T extends DatedShift>(
  shifts: T[],
  history: PayRuleHistory,
  weekOf: (date: string) => string,
): (T & Pay)[] {
  let week: (T & Pay)[] = [];
  return shifts
    .sort((a, b) => compareIds(a.workDate, b.workDate) || a.startAt - b.startAt)
    .map((shift) => {
      const rules = payRulesOn(history, shift.workDate);
      const weekStart = weekOf(shift.workDate);
      // After a change of first weekday two weeks overlap, and the shared days count towards both.
      week = week.filter(({ workDate }) => workDate >= weekStart);
      const regularBefore = sumBy(week, (earlier) => earlier.regularMs);
      const overtimeBefore = sumBy(week, (earlier) => earlier.overtimeMs);
      const regularLeft = Math.max(0, Math.round(rules.overtimeAfterHours * HOUR) - regularBefore);

      const paidMs = paidTimeOf(shift, rules);
      const regularMs = Math.min(paidMs ?? 0, regularLeft);
      const overtimeMs = (paidMs ?? 0) - regularMs;
      const paid = {
        weekStart,
        paidMs,
        regularMs,
        overtimeMs,
        regularHours: hoursAdded(regularBefore, regularMs),
        overtimeHours: hoursAdded(overtimeBefore, overtimeMs),
        ...shift,
      };
      week.push(paid);
      return paid;
    });
}

/**
 * Splits paid time into regular and overtime, person by person and oldest first. A whole shift falls
 * in the week of its work date. `shifts` must reach back to `payDependsFrom`.
 */
export function payShifts<T extends DatedShift>(
  shifts: readonly T[],
  history: PayRuleHistory,
): (T & Pay)[] {
  const people = groupBy(shifts, ({ userId }) => userId);
  const weeks: Record<string, string> = {};
  const weekOf = (date: string): string => (weeks[date] ??= payWeekOf(history, date));
  return [...people.values()].flatMap((own) => payOnePerson(own, history, weekOf));
}
