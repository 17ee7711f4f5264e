import { expect, test } from 'vitest';
import { datesBetween, startOfWeek } from './calendar';

test('a range of dates crosses a leap day', () => {
  expect(datesBetween('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('a week starts on the chosen day', () => {
  expect(startOfWeek('2026-11-01', 1)).toBe('2026-10-26');
  expect(startOfWeek('2026-11-01', 7)).toBe('2026-11-01');
});
