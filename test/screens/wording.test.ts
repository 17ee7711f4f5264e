import { expect, test } from '@jest/globals';
import { createI18n } from '@ronde/mobile/src/i18n';
import * as en from '@ronde/mobile/src/i18n/en';
import { createFormat } from '@ronde/mobile/src/i18n/format';
import * as fr from '@ronde/mobile/src/i18n/fr';
import { DAY, MINUTE } from '@ronde/rules';

const NOW = Date.parse('2026-03-08T07:30:00Z');
const zone = [
  [0, -300],
  [Date.parse('2026-03-08T07:00:00Z'), -240],
];
const formatIn = (language) =>
  createFormat(createI18n(language).t, language, { zone, now: () => NOW });
const plain = (text) => text.replace(/\s/g, ' ');

function placeholders(texts) {
  if (typeof texts === 'string') return [...new Set(texts.match(/{{\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(texts)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, inner]) => [key, placeholders(inner)]),
  );
}

test('French fills in the same values as English', () => {
  expect(placeholders(fr)).toEqual(placeholders(en));
});

test('French punctuation can’t be parted from its word at the end of a line', () => {
  expect(JSON.stringify(fr).match(/[^"]*(« | [:»%])[^"]*/g)).toBeNull();
});

test('times and dates are the organisation’s, on both sides of a clock change', () => {
  const format = formatIn('en');
  expect(format.dateTime('2026-03-08T03:00:00Z')).toBe('Mar 7, 22:00');
  expect(format.dateTime(NOW)).toBe('Mar 8, 03:30');
  expect(formatIn('fr').longDate('2026-03-01')).toBe('dimanche 1er mars 2026');
  expect(formatIn('fr').date('2021-03-21')).toBe('21 mars 2021');
});

test('durations round only for display, and unknown is never zero', () => {
  const { duration, percent } = formatIn('en');
  expect([0, 40 / 60, 59.6, 450, null].map(duration).map(plain)).toEqual([
    '0 min',
    '40 s',
    '1 h',
    '7 h 30 min',
    '—',
  ]);
  expect([0, null].map(percent)).toEqual(['0%', '—']);
});

test('an age is never negative', () => {
  const { age } = formatIn('fr');
  expect([-5 * MINUTE, 24.9 * MINUTE, 3 * DAY].map((ago) => plain(age(NOW - ago)))).toEqual([
    'à l’instant',
    'il y a 24 min',
    'il y a 3 jours',
  ]);
});
