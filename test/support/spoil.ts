import { addDays } from '@ronde/rules';
import fc from 'fast-check';
import { MONDAY } from './night';

const NUMBERS = [
  0,
  -1,
  0.5,
  1e-320,
  840,
  2 ** 31,
  -(2 ** 31) - 1,
  6e12,
  -6e12,
  2 ** 53 - 1,
  1e21,
  -1e308,
];
const DATES = [
  '0000-01-01',
  '1969-12-01',
  '1970-01-01',
  '2026-02-30',
  '2026-03-08',
  '2199-12-31',
  '9999-12-31',
  MONDAY,
  addDays(MONDAY, -700),
  addDays(MONDAY, 700),
];
const INSTANTS = [
  ...DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59.999999999-23:59`]),
  '2016-12-31T23:59:60Z',
  '+275760-09-13T00:00:00Z',
];
// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', '\u0301', '\u200b', '\r\n', '%_!\\', "'\";--", '=1+1', '{{name}}', '$&',
  '__proto__', 'constructor', 'ﷺ'.repeat(60), '🧹'.repeat(60), '9'.repeat(60), '1 '.repeat(60), 'x'.repeat(3000),
];
const CURSORS = [
  [2 ** 53 - 1, 'a', 'a'],
  ['a', 2 ** 53 - 1, 'a'],
  ['\0', '\0'],
  ['a', 'a', 'a'],
  [-1, -1],
  null,
].map((keys) => Buffer.from(JSON.stringify(keys)).toString('base64url'));
const WRONG_TYPES = [
  undefined,
  null,
  true,
  false,
  [],
  [null],
  {},
  { length: 1 },
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
];

/** Values of a field's own sort. These are the likeliest to get past the input checks. */
function lookalikes(key, value, ids) {
  if (Array.isArray(value)) return [[], [...value, ...value], Array(500).fill(value[0])];
  if (key === 'cursor') return CURSORS;
  if (/^id$|Id$|Of$/.test(key) || /^[\da-f-]{36}$/.test(value)) return ids;
  if (/^at$|At$/.test(key)) return INSTANTS;
  if (/^(date|from|to)$|On$/.test(key)) return DATES;
  if (typeof value === 'number' || /Ms$|inutes$|^limit$/.test(key)) return NUMBERS;
  return key.startsWith('planned') ? ['00:00', '02:30', '23:59', '24:00'] : TEXTS;
}

function fieldsOf(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    { path: [...path, key], value: inner },
    ...fieldsOf(inner, [...path, key]),
  ]);
}

/** The input, with a blank for each optional field of the contract that it leaves out. */
function withBlanks({ query, body, item, multipart }, input) {
  const filled = (schema, given) => ({
    ...Object.fromEntries(Object.keys(schema.shape ?? {}).map((key) => [key, undefined])),
    ...given,
  });
  const whole = { ...(input.params && { params: input.params }) };
  if (query) whole.query = filled(query, input.query);
  if (body) whole.body = filled(body, input.body);
  if (item) whole.body.items = [filled(item, input.body.items[0])];
  if (multipart) whole.body.options = filled(body.shape.options.unwrap(), input.body.options);
  return whole;
}

/** Ways to spoil one field of a valid input. `ids` are real ones that don't belong there. */
export function spoilings(endpoint, input, ids) {
  // Only a body can be wrong as a whole, and a valid `wait` would just hold the test up.
  const fields = fieldsOf(withBlanks(endpoint, input)).filter(
    ({ path }) => !['query', 'params', 'query,wait'].includes(path.join()),
  );
  return fc.constantFrom(...fields).chain(({ path, value }) =>
    fc.record({
      path: fc.constant(path),
      value: fc.oneof(
        { weight: 6, arbitrary: fc.constantFrom(...lookalikes(path.at(-1), value, ids)) },
        fc.constantFrom(...WRONG_TYPES),
        fc.constantFrom(...NUMBERS, ...TEXTS),
        fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
      ),
    }),
  );
}

/** A range is checked as a whole, so an extreme start takes the end along. */
const PARTNERS = { from: 'to', startAt: 'endAt', startsOn: 'endsOn' };

export function spoil(input, { path, value }) {
  const copy = structuredClone(input);
  const key = path.at(-1);
  const parent = path.slice(0, -1).reduce((inner, step) => (inner[step] ??= {}), copy);
  parent[key] = value;
  if (key in PARTNERS) parent[PARTNERS[key]] = value;
  if (key === 'startAt' && parent.breaks) parent.breaks = [];
  return copy;
}
