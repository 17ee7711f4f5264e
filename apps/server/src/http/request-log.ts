import { endpoints } from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import type { FastifyInstance, FastifyReply } from 'fastify';

const SLOW = SECOND;

function isNotable({ statusCode, elapsedTime, routeOptions }: FastifyReply): boolean {
  if (statusCode >= 400) return true;
  // A poll for events is slow on purpose.
  return elapsedTime > SLOW && routeOptions.url !== endpoints.listEvents.path;
}

/** Refused and slow requests are `info`. The rest, which are nearly all, cost a line only at `debug`. */
export function logRequests(app: FastifyInstance): void {
  const logsAll = ['debug', 'trace'].includes(app.log.level);
  app.addHook('onResponse', (request, reply, done) => {
    const notable = isNotable(reply);
    if (!notable && !logsAll) return done();
    const line = {
      method: request.method,
      // The pattern, since a URL can hold a link's secret or what someone searched for.
      path: request.routeOptions.url,
      status: reply.statusCode,
      problem: reply.problem ?? undefined,
      ms: Math.round(reply.elapsedTime),
      userId: request.caller?.userId,
      ip: request.ip,
    };
    request.log[notable ? 'info' : 'debug'](line, 'request');
    done();
  });
}
