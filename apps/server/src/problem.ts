import { problemMessage, type ProblemCode, type ProblemDetails } from '@ronde/contract';

/** A refusal that the caller can understand. Throwing one rolls the transaction back. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details?: ProblemDetails,
  ) {
    super(problemMessage(code, details));
  }
}

export function found<T>(record: T | null | undefined, code: ProblemCode = 'not_found'): T {
  if (record == null) throw new Problem(code);
  return record;
}
