import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

const page = { schema: { hide: true } };

/** The app lives under /app because its screens have the same paths as the API's calls. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });

  function send(
    request: FastifyRequest<{ Params: { '*'?: string } }>,
    reply: FastifyReply,
  ): FastifyReply {
    const path = request.params['*'] ?? '';
    // These files have their content's hash in their names.
    if (/^(_expo|assets)\//.test(path))
      return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(path.includes('.') ? path : 'index.html');
  }

  app.get('/', page, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', page, send);
  app.get('/app/*', page, send);
}
