import { localDate, localInstant, localTime, MINUTE } from '@ronde/rules';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { zoneOf } from './zones';

const toronto = zoneOf({ timezone: 'America/Toronto' });

test.each([
  ['2026-10-31', '2026-11-01', 540],
  ['2026-03-07', '2026-03-08', 420],
])('22:00 on %s to 06:00 on %s is %i minutes', (evening, morning, minutes) => {
  expect(localInstant(toronto, morning, '06:00') - localInstant(toronto, evening, '22:00')).toBe(
    minutes * MINUTE,
  );
});

test('a skipped time moves forward and a repeated one is the first', () => {
  expect(localTime(toronto, localInstant(toronto, '2026-03-08', '02:30'))).toBe('03:30');
  expect(localInstant(toronto, '2026-11-01', '01:30')).toBe(Date.parse('2026-11-01T05:30Z'));
});

test.each([
  'America/St_Johns',
  'Europe/Paris',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Asia/Kolkata',
])('the table for %s agrees with Temporal around each change', (timezone) => {
  const zone = zoneOf({ timezone });
  const property = fc.property(
    fc.constantFrom(...zone),
    fc.integer({ min: -900, max: 900 }),
    ([change], minutes) => {
      const [date, time] = new Date(change + minutes * MINUTE)
        .toISOString()
        .slice(0, 16)
        .split('T');
      const expected = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timezone);
      expect(localInstant(zone, date, time)).toBe(expected.epochMilliseconds);
      expect(localDate(zone, expected.epochMilliseconds)).toBe(expected.toPlainDate().toString());
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
