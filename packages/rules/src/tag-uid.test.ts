import { expect, test } from 'vitest';
import { isRandomTagUid, normaliseTagUid } from './tag-uid';

test.each([
  ['04:a1:b2:c3:d4:e5:80', '04A1B2C3D4E580'],
  [' 04 A1 b2-c3 ', '04A1B2C3'],
  ['D4C3B2A1500104E0', 'E0040150A1B2C3D4'],
  ['E0040150A1B2C3E0', 'E0040150A1B2C3E0'],
  ['04A1B2C3D4E5E0', '04A1B2C3D4E5E0'],
  ['', null],
  ['04A1B2C3D', null],
  ['room 304', null],
])('the UID %j is stored as %j', (text, stored) => {
  expect(normaliseTagUid(text)).toBe(stored);
});

test('only a four-byte UID starting 08 is random', () => {
  expect(['08A1B2C3', '08A1B2C3D4E580', '04A1B2C3'].map(isRandomTagUid)).toEqual([
    true,
    false,
    false,
  ]);
});
