import { errorBody, type Endpoint } from '@ronde/contract';
import { hasRole } from '@ronde/rules';
import { identity } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { hasModule } from '../access';
import type { Caller, Context } from '../context';
import { Problem } from '../problem';
import type { Handler } from './handlers';
import { readMultipartBody } from './multipart';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
    /** Why the caller is not let in. It waits here until the request limit has counted the call. */
    refusal: Problem | null;
  }
}

type Authenticate = (token: string) => Promise<Caller>;

async function admit(
  request: FastifyRequest,
  { access, module }: Endpoint,
  authenticate: Authenticate,
): Promise<void> {
  if (access === 'public') return;
  const caller = await authenticate(
    /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '',
  );
  request.caller = caller;
  if (!hasRole(caller.role, access)) throw new Problem('forbidden');
  if (module && !hasModule(caller.organisation, module)) throw new Problem('module_off');
}

export function mountHandlers(
  app: FastifyInstance,
  ctx: Context,
  handlers: Handler[],
  authenticate: Authenticate,
): void {
  app.decorateRequest('caller', null);
  app.decorateRequest('refusal', null);
  for (const { name, endpoint, handle } of handlers) {
    const run = endpoint.urgent ? ctx.rightOfWay.take : identity;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes,
      config: { unlimited: endpoint.unlimited },
      schema: {
        operationId: name,
        summary: endpoint.summary,
        tags: [endpoint.access],
        security: endpoint.access === 'public' ? [] : [{ session: [] }],
        ...(endpoint.params && { params: endpoint.params }),
        ...(endpoint.query && { querystring: endpoint.query }),
        ...(endpoint.body && { body: endpoint.body }),
        ...(endpoint.multipart && { consumes: ['multipart/form-data'] }),
        response: { 200: endpoint.response, '4xx': errorBody },
      },
      onRequest: (request) =>
        run(admit(request, endpoint, authenticate)).catch((error: unknown) => {
          if (!(error instanceof Problem)) throw error;
          request.refusal = error;
        }),
      // Before the body is read, so that a stranger learns nothing from the input checks.
      preParsing: (request, _reply, payload, done) => done(request.refusal, payload),
      preValidation: endpoint.multipart ? [readMultipartBody] : [],
      async handler(request, reply) {
        const { caller, params, query, body } = request;
        const result = await run(
          Promise.resolve(handle(ctx, { caller, params, query, body, request, reply })),
        );
        return reply.sent ? reply : (result ?? {});
      },
    });
  }
}
