import { DAY, HOUR } from '@ronde/rules';
import { expect, test } from 'vitest';
import { findLost } from './lost';

const NOW = 10 * DAY;
const NOTHING = { events: [], scans: [], skips: [] };

const fact = (id, shiftId, ago) => ({ id, shiftId, at: NOW - ago, reportedAt: NOW - ago });
const entry = (id, shiftId, more) => ({
  call: 'uploadScans',
  item: { id, shiftId, scannedAt: new Date(NOW).toISOString() },
  ...more,
});
const lostOf = (memory, latest = NOTHING) =>
  findLost({ sent: [], refused: [], ...memory }, latest, NOW).map(({ item }) => item.id);

test('a recent shift is given back whole and once, and one that has aged out is not', () => {
  const work = {
    ...NOTHING,
    events: [fact('old start', 'old', 3 * DAY), fact('start', 'last', 30 * HOUR)],
    scans: [fact('scan', 'last', 23 * HOUR)],
  };
  const refused = [
    entry('orphan', 'last', { reason: 'shift_not_found' }),
    entry('bad', 'last', { reason: 'room_not_found' }),
  ];
  const sent = [entry('scan', 'last')];
  expect(lostOf({ work, sent, refused })).toEqual(['start', 'scan', 'orphan']);
  expect(lostOf({ work, sent, refused }, work)).toEqual([]);
});

test('what no snapshot shows is sent again only once', () => {
  expect(lostOf({ sent: [entry('a', 'last'), entry('b', 'last', { resent: true })] })).toEqual([
    'a',
  ]);
});
