import { z } from 'zod';
import { commonProblems, type ProblemDetails } from './core/problem';
import { inviteProblems } from './features/invites';
import { organisationProblems } from './features/organisations';
import { placeProblems } from './features/places';
import { sessionProblems } from './features/sessions';
import { userProblems } from './features/users';

/** Every `code` that an error or a refusal can carry. */
export const problems = {
  ...commonProblems,
  ...inviteProblems,
  ...organisationProblems,
  ...placeProblems,
  ...sessionProblems,
  ...userProblems,
};

export type ProblemCode = keyof typeof problems;

export function problemMessage(code: ProblemCode, details: ProblemDetails = {}): string {
  return problems[code].message.replace(/{{(\w+)}}/g, (_, name: string) => String(details[name]));
}

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ErrorBody = z.output<typeof errorBody>;
