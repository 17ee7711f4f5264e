import { z } from 'zod';
import { fileProblems } from './core/files';
import { commonProblems, problemDetails, type ProblemDetails } from './core/problem';
import { activationProblems } from './features/activations';
import { alertProblems } from './features/alerts';
import { assignmentProblems } from './features/assignments';
import { chatProblems } from './features/chat';
import { importProblems } from './features/imports';
import { inviteProblems } from './features/invites';
import { organisationProblems } from './features/organisations';
import { passwordProblems } from './features/passwords';
import { placeProblems } from './features/places';
import { proofProblems } from './features/proof';
import { replacementProblems } from './features/replacements';
import { reviewProblems } from './features/review';
import { routeProblems } from './features/routes';
import { scanProblems } from './features/scans';
import { scheduleProblems } from './features/schedule';
import { sessionProblems } from './features/sessions';
import { shiftProblems } from './features/shifts';
import { ticketProblems } from './features/tickets';
import { timesheetProblems } from './features/timesheets';
import { uploadProblems } from './features/uploads';
import { userProblems } from './features/users';

/** Every `code` that an error or a refusal can carry. */
export const problems = {
  ...activationProblems,
  ...alertProblems,
  ...assignmentProblems,
  ...chatProblems,
  ...commonProblems,
  ...fileProblems,
  ...importProblems,
  ...inviteProblems,
  ...organisationProblems,
  ...passwordProblems,
  ...placeProblems,
  ...proofProblems,
  ...replacementProblems,
  ...reviewProblems,
  ...routeProblems,
  ...scanProblems,
  ...scheduleProblems,
  ...sessionProblems,
  ...shiftProblems,
  ...ticketProblems,
  ...timesheetProblems,
  ...uploadProblems,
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
  details: problemDetails.optional(),
});
export type ErrorBody = z.output<typeof errorBody>;
