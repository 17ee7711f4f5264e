import {
  problems,
  type ErrorBody,
  type ProblemCode,
  type ProblemDefinition,
} from '@ronde/contract';
import type { FastifyError, FastifyInstance } from 'fastify';
import { isOutage } from '../db/outage';
import { Problem } from '../problem';

declare module 'fastify' {
  interface FastifyReply {
    problem: ProblemCode | null;
  }
}

type Answer = ErrorBody & { code: ProblemCode };

function describe({ code, message, details }: Problem): Answer {
  const { field }: ProblemDefinition = problems[code];
  return { code, message, field, details };
}

function answerFor(error: FastifyError | Problem): Answer {
  if (error instanceof Problem) return describe(error);
  // A path with a malformed id names no record.
  if (error.validationContext === 'params') return describe(new Problem('not_found'));
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    // A check made with `failsAs` has a code of its own, which the app can put into French.
    const { params } = issue.params as { params?: { problem?: ProblemCode } };
    return {
      code: params?.problem ?? 'bad_input',
      message: `${field ?? error.validationContext}: ${issue.message}`,
      field,
    };
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return describe(new Problem('too_large'));
  if (statusCode < 500) return { code: 'bad_input', message };
  return describe(new Problem(isOutage(error) ? 'unavailable' : 'server_error'));
}

export function answerErrors(app: FastifyInstance): void {
  app.decorateReply('problem', null);
  app.setErrorHandler<FastifyError | Problem>((error, request, reply) => {
    const answer = answerFor(error);
    const { status } = problems[answer.code];
    reply.problem = answer.code;
    if (status >= 500 && !(error instanceof Problem))
      request.log.error({ err: error, path: request.routeOptions.url }, 'a request failed');
    if (answer.code === 'too_fast') reply.header('retry-after', answer.details?.seconds);
    return reply.code(status).send(answer);
  });
}
