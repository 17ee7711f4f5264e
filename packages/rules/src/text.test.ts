import { expect, test } from 'vitest';
import { compareFloors, compareNaturally, matchKey, searchKey } from './text';

test('rooms sort as people count', () => {
  expect(['10', 'B-10', '2', 'b-4', '101A', '101'].sort(compareNaturally)).toEqual([
    '2',
    '10',
    '101',
    '101A',
    'b-4',
    'B-10',
  ]);
});

test('floors sort from the lowest basement up', () => {
  expect(['10', 'RDC', 'Roof', '2', 'SS1', 'SS2', '1'].sort(compareFloors)).toEqual([
    'SS2',
    'SS1',
    'RDC',
    '1',
    '2',
    '10',
    'Roof',
  ]);
  expect(['1', '-1', '0', '-2'].sort(compareFloors)).toEqual(['-2', '-1', '0', '1']);
});

test('names match without case or stray spaces, and searches without accents too', () => {
  expect(matchKey(' école  CÔTÉ ')).toBe(matchKey('École Côté'));
  expect(matchKey('Cote')).not.toBe(matchKey('Côté'));
  expect(searchKey('École Côté, atelier d’œuvres')).toBe("ecole cote, atelier d'oeuvres");
});
