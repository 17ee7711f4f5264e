import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { SERVER_TIME_HEADER } from '@ronde/contract';
import { MINUTE, SECOND } from '@ronde/rules';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { Problem } from '../problem';
import { answerErrors } from './errors';

const MAX_BODY_BYTES = 1024 * 1024;

/** Many HTTP clients say "JSON" on every call, also on those that have no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parse(request, body || '{}', done);
    },
  );
}

/** Fastify with all that every call shares: checks, limits, headers and the shape of errors. */
export async function createHttp({ log, clock, settings }: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustedProxies ?? false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  acceptEmptyJson(app);
  answerErrors(app);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });

  // Upgrading requests would blank the app on a server reached by plain HTTP.
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  await app.register(multipart);
  await app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: MINUTE,
    // By session, so that a crew behind one Wi-Fi doesn't share an allowance.
    keyGenerator: (request) => request.caller?.session.id ?? request.ip,
    errorResponseBuilder: (_request, { ttl }) =>
      new Problem('too_fast', { seconds: Math.ceil(ttl / SECOND) }),
  });
  const appOrigin = new URL(settings.appUrl).origin;
  if (appOrigin !== new URL(settings.publicUrl).origin) {
    await app.register(cors, {
      origin: appOrigin,
      methods: '*',
      exposedHeaders: '*',
      maxAge: 3600,
    });
  }
  return app;
}
