import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './calendar';
import { groupBy, sumBy } from './collections';
import { paidTimeOf, payDependsFrom, payShifts, sumHundredths, type WorkedHours } from './pay';
import { HOUR, MINUTE } from './units';

const MONDAY = '2026-02-02';
const usual = { overtimeAfterHours: 40, firstWeekday: 1, paidBreakMinutes: [15] };
const always = { current: usual, past: [] };

function night(
  day: number,
  hours: number,
  userId = 'ana',
): WorkedHours & { userId: string; workDate: string } {
  const workDate = addDays(MONDAY, day);
  const startAt = Date.parse(workDate) + 22 * HOUR;
  return {
    userId,
    workDate,
    startAt,
    endAt: startAt + Math.round(hours * HOUR),
    state: 'ended',
    breaks: [],
  };
}

test('ten 7.5 h nights, six in one week and four in the next, are 70 regular hours and 5 overtime', () => {
  const paid = payShifts(
    [0, 1, 2, 3, 4, 5, 7, 8, 9, 10].map((day) => night(day, 7.5)),
    always,
  );
  expect(sumHundredths(paid, (shift) => shift.regularHours)).toBe(70);
  expect(paid.map((shift) => shift.overtimeHours)).toEqual([0, 0, 0, 0, 0, 5, 0, 0, 0, 0]);
});

test('the chosen length decides whether a break is paid, and the time taken is what comes off', () => {
  const shift = night(0, 8);
  const taken = (hour: number, minutes: number, lasted: number): WorkedHours['breaks'][number] => {
    const startAt = shift.startAt + hour * HOUR;
    return { startAt, endAt: startAt + lasted * MINUTE, minutes };
  };
  const breaks = [taken(1, 15, 15), taken(3, 30, 10), taken(5, 60, 60)];
  expect(paidTimeOf({ ...shift, breaks }, usual)).toBe(410 * MINUTE);
  expect(paidTimeOf({ ...shift, breaks }, { paidBreakMinutes: [] })).toBe(395 * MINUTE);
});

test('an auto-closed shift has no paid time, and brings nobody nearer to overtime', () => {
  const shifts = [
    { ...night(0, 14), state: 'auto_closed' as const },
    night(1, 14),
    night(2, 14),
    night(3, 14, 'ben'),
  ];
  const paid = payShifts(shifts, always);
  expect(paid[0]?.paidMs).toBeNull();
  expect(sumBy(paid, (shift) => shift.overtimeMs)).toBe(0);
});

test('moving the first weekday loses no overtime in the days that two weeks share', () => {
  const history = {
    current: { ...usual, firstWeekday: 4 },
    past: [{ until: addDays(MONDAY, 6), rules: usual }],
  };
  const paid = payShifts(
    [4, 5, 6, 7, 8].map((day) => night(day, 10)),
    history,
  );
  expect(paid.map((shift) => shift.overtimeHours)).toEqual([0, 0, 0, 0, 10]);
  expect(payDependsFrom(history, addDays(MONDAY, 8))).toBe(MONDAY);
});

const threeWeeks = fc
  .array(fc.integer({ min: 0, max: 14 * HOUR }), { minLength: 21, maxLength: 21 })
  .map((lengths) => lengths.map((ms, day) => night(day, ms / HOUR)));

test('a week’s rounded rows add up to its exact time, rounded once', () => {
  const rounded = (ms: number): number => Math.round(ms / 36_000) / 100;
  fc.assert(
    fc.property(threeWeeks, (shifts) => {
      for (const week of groupBy(payShifts(shifts, always), (shift) => shift.weekStart).values()) {
        const ms = sumBy(week, (shift) => shift.paidMs ?? 0);
        expect(sumHundredths(week, (shift) => shift.regularHours)).toBe(
          rounded(Math.min(ms, 40 * HOUR)),
        );
        expect(sumHundredths(week, (shift) => shift.overtimeHours)).toBe(
          rounded(Math.max(0, ms - 40 * HOUR)),
        );
      }
    }),
  );
});

test('wherever a period begins, its shifts are paid the same', () => {
  const weekday = fc.integer({ min: 1, max: 7 });
  fc.assert(
    fc.property(threeWeeks, fc.nat(20), weekday, (shifts, day, firstWeekday) => {
      const history = {
        current: { ...usual, firstWeekday },
        past: [{ until: addDays(MONDAY, 6), rules: usual }],
      };
      const from = addDays(MONDAY, day);
      const read = shifts.filter(({ workDate }) => workDate >= payDependsFrom(history, from));
      expect(payShifts(read, history).filter(({ workDate }) => workDate >= from)).toEqual(
        payShifts(shifts, history).slice(day),
      );
    }),
  );
});
