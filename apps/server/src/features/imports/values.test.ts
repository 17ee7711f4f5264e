import { expect, test } from 'vitest';
import { coveringOf, minutesOf, phoneOf, weekdaysOf } from './values';

test.each([
  ['Carpet tile', 'carpet'],
  ['Wood-look vinyl plank', 'vinyl'],
  ['VCT-1', 'vinyl'],
  ['PRÉLART', 'vinyl'],
  ['Tuiles', 'tile'],
  ['Sealed concrete', 'concrete'],
  ['Textile', 'other'],
])('“%s” is %s', (text, covering) => {
  expect(coveringOf(text)).toBe(covering);
});

test('minutes that could be read two ways are not guessed', () => {
  expect(['15', '15,0', '15 min.', '1,000', '0:15'].map(minutesOf)).toEqual([
    15,
    15,
    15,
    undefined,
    undefined,
  ]);
});

test('nights are a list or a span, which may wrap round the week', () => {
  expect(weekdaysOf('lun., mer.')).toEqual([1, 3]);
  expect(weekdaysOf('Saturday to Monday')).toEqual([6, 7, 1]);
  expect(weekdaysOf('Mon-Wed-Fri')).toEqual([1, 3, 5]);
  expect(weekdaysOf('Monthly')).toBeUndefined();
});

test('a country code completes only the numbers that lack one', () => {
  expect(phoneOf('06 12 34 56 78', '+33')).toBe('+33612345678');
  expect(phoneOf('0033 6 12 34 56 78', '+1')).toBe('+33612345678');
  expect(phoneOf('+33612345678', '+1')).toBe('+33612345678');
});
