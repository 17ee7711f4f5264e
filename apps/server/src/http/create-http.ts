import { maxHeaderSize } from 'node:http';
import compress from '@fastify/compress';
import cors from '@fastify/cors';

import multipart from '@fastify/multipart';
import { MAX_BODY_BYTES, SERVER_TIME_HEADER } from '@ronde/contract';
import { MINUTE, SECOND } from '@ronde/rules';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { z } from 'zod';
import { toJson } from '../compiled';
import type { Context } from '../context';
import { Problem } from '../problem';
import type { Shutdown } from '../shutdown';
import { answerErrors } from './errors';
import { limitRequests } from './request-limit';
import { logRequests } from './request-log';

/** For a request to arrive whole: enough for the largest file on a poor connection. */
const TIME_TO_ARRIVE = 5 * MINUTE;

/** For the requests that are under way when the server stops. */
const TIME_TO_FINISH = 3 * SECOND;

function cutOffStragglers({ server }: FastifyInstance, shutdown: Shutdown): void {
  shutdown.listen(() => {
    const timer = setTimeout(() => server.closeAllConnections(), TIME_TO_FINISH);
    server.once('close', () => clearTimeout(timer));
  });
}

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
export async function createHttp({
  log,
  clock,
  settings,
  shutdown,
}: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: TIME_TO_ARRIVE,
    // What has reached a stopping server is still served: it may be an SOS.
    return503OnClosing: false,
    // The router would answer an overlong id with a 414 of its own, before the session is checked.
    routerOptions: { maxParamLength: maxHeaderSize },
    trustProxy: settings.trustedProxies ?? false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (answer) =>
        toJson(schema, answer),
  );
  acceptEmptyJson(app);
  answerErrors(app);
  logRequests(app);
  cutOffStragglers(app, shutdown);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // Kept alive, the connection would hold the shutdown up.
    if (shutdown.begun) reply.header('connection', 'close');
    done();
  });

  // Upgrading requests would blank the app on a server reached by plain HTTP.
  const setHeaders = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  await app.register(multipart);
  await limitRequests(app, settings.rateLimitPerMinute);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new Problem('not_found');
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
