import { z } from 'zod';

export interface ProblemDefinition {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;
  /** English, fit to show to the user. `{{name}}` is filled from the problem's details. */
  message: string;
  /** The form field that the message belongs beside. */
  field?: string;
}

export const problemDetails = z.record(z.string(), z.union([z.string(), z.number()]));
export type ProblemDetails = z.output<typeof problemDetails>;

export function defineProblems<const T extends Record<string, ProblemDefinition>>(problems: T): T {
  return problems;
}

export const commonProblems = defineProblems({
  bad_input: { status: 400, message: 'Some of what was sent is not valid.' },
  bad_characters: { status: 400, message: 'This holds characters that can’t be stored.' },
  bad_cursor: { status: 400, message: 'This cursor does not belong to this list.' },
  bad_year: { status: 400, message: 'Choose a date between 1970 and 2199.' },
  range_reversed: { status: 400, message: 'The range ends before it starts.', field: 'to' },
  range_too_long: { status: 400, message: 'A range can cover two years at most.', field: 'to' },
  unauthenticated: { status: 401, message: 'Your session has ended. Sign in again.' },
  forbidden: { status: 403, message: 'Your role does not allow this.' },
  not_found: { status: 404, message: 'This was not found. It may have been deleted.' },
  module_off: { status: 409, message: 'This module is switched off for your organisation.' },
  too_large: { status: 413, message: 'This is larger than the server accepts.' },
  too_fast: { status: 429, message: 'Too many attempts. Try again in {{seconds}} s.' },
  server_error: { status: 500, message: 'Something went wrong on the server. Try again.' },
  unavailable: { status: 503, message: 'The server is not available. Try again shortly.' },
});

/** Options for a zod check, so that a form can show the problem in the user's language. */
export function failsAs<T extends Record<keyof T, ProblemDefinition>>(
  problems: T,
  code: keyof T & string,
): { error: string; params: { problem: string } } {
  return { error: problems[code].message, params: { problem: code } };
}
