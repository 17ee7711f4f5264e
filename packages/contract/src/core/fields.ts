import { daysBetween } from '@ronde/rules';
import { z } from 'zod';
import { commonProblems, failsAs } from './problem';

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

/** For a call whose success says it all. */
export const done = z.object({});

/** `YYYY-MM-DD` */
export const date = z.iso
  .date({ abort: true })
  .refine((value) => value >= '1969-12' && value < '2200', failsAs(commonProblems, 'bad_year'));

/** Local `HH:MM` */
export const timeOfDay = z.iso.time({ precision: -1 });

export const instant = z.iso.datetime({ offset: true });

/** Rules and tables hold milliseconds; the API speaks ISO 8601. */
export function toInstant(at: number): string;
export function toInstant(at: number | null): string | null;
export function toInstant(at: number | null): string | null {
  return at === null ? null : new Date(at).toISOString();
}

// PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const storable = z
  .string()
  .refine((value) => !UNSTORABLE.test(value), failsAs(commonProblems, 'bad_characters'));

/** Trimmed text. An accented letter or a simple emoji counts as one character. */
export function text(minimum: number, maximum: number): z.ZodString {
  return storable
    .trim()
    .check(({ value: input, issues }) => {
      const length = [...input.normalize('NFC')].length;
      const issue = { origin: 'string', inclusive: true, input };
      if (length < minimum) issues.push({ ...issue, code: 'too_small', minimum });
      if (length > maximum) issues.push({ ...issue, code: 'too_big', maximum });
    })
    .meta({ minLength: minimum, maxLength: maximum });
}

type Clearable<T> = z.ZodOptional<z.ZodType<T | null, string | null>>;

/** A field that may be left out. A blank one becomes null, which clears it. */
export function clearable<T>(field: z.ZodType<T, string>): Clearable<T> {
  return z
    .string()
    .nullable()
    .transform((value) => value?.trim() || null)
    .pipe(field.nullable())
    .optional();
}

/** An optional field of a call that matters too much to be refused over it. */
export function droppedIfBad<T extends z.ZodType>(field: T): z.ZodCatch<z.ZodOptional<T>> {
  return field.optional().catch(undefined);
}

/** Inclusive work dates. Add fields with `safeExtend`, which keeps these checks. */
export const dateRange = z.object({ from: date, to: date }).refine(({ from, to }) => from <= to, {
  ...failsAs(commonProblems, 'range_reversed'),
  path: ['to'],
});
export type DateRange = z.output<typeof dateRange>;

const MAX_RANGE_DAYS = 731;

/** For reports and proofs, which are laid out night by night. */
export const boundedDateRange = dateRange.refine(
  ({ from, to }) => daysBetween(from, to) <= MAX_RANGE_DAYS,
  {
    ...failsAs(commonProblems, 'range_too_long'),
    path: ['to'],
  },
);
