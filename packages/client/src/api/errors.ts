import type { ErrorBody, ProblemDetails } from '@ronde/contract';

/** The server itself said no. */
export class ApiError extends Error {
  readonly status: number;
  /** A ProblemCode, unless the server is newer than this app. */
  readonly code: string;
  readonly field?: string;
  readonly details?: ProblemDetails;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.field = body.field;
    this.details = body.details;
  }
}

/** No answer came from the server, so the call may or may not have taken effect. */
export class UnreachableError extends Error {
  constructor(cause?: unknown) {
    super('The server did not answer.', { cause });
  }
}
