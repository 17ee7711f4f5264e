import { expect, test } from 'vitest';
import { at, TORONTO } from '../test/builders';
import { instantInShift, instantNear, isShownTwice, typedTimeOf } from './typed-times';
import { MINUTE } from './units';

test.each([
  ['2026-01-31', '23:30', false, 90],
  ['2026-01-31', '06:00', false, 480],
  ['2026-01-31', '21:00', false, -60],
  ['2026-03-07', '06:00', false, 420],
  ['2026-10-31', '06:00', false, 540],
  ['2026-10-31', '01:30', false, 210],
  ['2026-10-31', '01:30', true, 270],
])('from 22:00 on %s, %s (repeated: %s) is %i minutes on', (date, time, repeated, minutes) => {
  const startAt = at('22:00', date);
  const endAt = instantInShift(TORONTO, { time, repeated }, startAt);
  expect(endAt - startAt).toBe(minutes * MINUTE);
  expect(typedTimeOf(TORONTO, endAt)).toEqual({ time, repeated });
  expect(isShownTwice(TORONTO, endAt)).toBe(time === '01:30');
});

test('a start moves back across midnight, and keeps its seconds if it is left alone', () => {
  const was = at('00:20:40');
  const start = (time: string): number =>
    instantNear(TORONTO, { time, repeated: false }, was, [was]);
  expect([start('23:50'), start('00:20')]).toEqual([at('23:50'), was]);
});
