import type { FastifyInstance } from 'fastify';
import type { Context, Services } from './context';
import { createContext } from './create-context';
import { handlers, jobHandlers } from './features';
import { withAudit } from './features/audit/recording';
import { serveChatSocket } from './features/chat/socket';
import { startRetention } from './features/retention/jobs';
import { authenticate } from './features/sessions/service';
import { startPatrols } from './features/watch/jobs';
import { serveApiDocs } from './http/api-docs';
import { createHttp } from './http/create-http';
import { mountHandlers } from './http/mount';
import { serveWebApp } from './http/web-app';
import { createJobRunner, type JobRunner } from './jobs/runner';

export interface Server {
  /** Jobs run while it listens. Closing it leaves the database open. */
  http: FastifyInstance;
  jobs: JobRunner;
  ctx: Context;
}

export async function createServer(services: Services): Promise<Server> {
  const ctx = await createContext(services);
  await ctx.write(startPatrols);
  await ctx.write(startRetention);
  const jobs = createJobRunner(ctx, jobHandlers);
  const http = await createHttp(ctx);
  await serveChatSocket(http, ctx);
  await serveApiDocs(http);
  mountHandlers(http, ctx, handlers.map(withAudit), (token) => authenticate(ctx, token));
  if (ctx.settings.webRoot) await serveWebApp(http, ctx.settings.webRoot);
  http.addHook('onListen', () => jobs.start());
  http.addHook('preClose', () => ctx.shutdown.begin());
  http.addHook('onClose', () => jobs.stop());
  http.addHook('onClose', () => ctx.tasks.close());
  return { http, jobs, ctx };
}
