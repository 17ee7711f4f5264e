import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE, SECOND } from '@ronde/rules';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Problem } from '../problem';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Those whom the endpoint lets in are not counted. */
    unlimited?: boolean;
  }
}

/** Whom to count a stranger's calls against. One IPv6 subscriber has a whole /64 to call from. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export async function limitRequests(app: FastifyInstance, perMinute: number): Promise<void> {
  await app.register(rateLimit, {
    max: perMinute,
    timeWindow: MINUTE,
    // By session, so that a crew behind one Wi-Fi doesn't share an allowance.
    keyGenerator: (request) => request.caller?.session.id ?? addressOf(request),
    allowList: ({ routeOptions, refusal }) => routeOptions.config.unlimited === true && !refusal,
    errorResponseBuilder: (_request, { ttl }) =>
      new Problem('too_fast', { seconds: Math.ceil(ttl / SECOND) }),
  });
}
