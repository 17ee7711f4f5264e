import { expect, test } from 'vitest';
import { longSilences } from './no-signal';

const basement = (expectedMinutes: number) => ({ noSignal: true, expectedMinutes });
const lobby = { noSignal: false, expectedMinutes: 90 };

test('an hour of silence, margin included, draws no warning', () => {
  expect(longSilences([lobby, basement(25), basement(25)])).toEqual([]);
});

test('a longer run is named by its first and last stops', () => {
  expect(longSilences([lobby, basement(25), basement(26), lobby, basement(55)])).toEqual([
    { first: 1, last: 2, minutes: 61 },
    { first: 4, last: 4, minutes: 65 },
  ]);
});

test('a room with signal breaks the run', () => {
  expect(longSilences([basement(40), lobby, basement(40)])).toEqual([]);
});
