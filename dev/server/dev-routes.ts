import type { Server } from '@ronde/server';
import { z } from 'zod';
import type { DevClock } from './clock';
import type { Inbox } from './inbox';
import { inboxPage } from './inbox-page';

const undocumented = { schema: { hide: true } };
const skip = z.object({ ms: z.int().min(0) });

export type SkipListeners = Set<() => Promise<void>>;

/** What the stand-ins' panel and a developer's browser call. Production has none of it. */
export function addDevRoutes(
  { http, jobs, ctx }: Server,
  clock: DevClock,
  inbox: Inbox,
  afterSkip: SkipListeners,
): void {
  http.get('/dev/inbox', undocumented, (_request, reply) =>
    reply.type('text/html').send(inboxPage(inbox.messages)),
  );

  http.get('/dev/clock', undocumented, () => ({ now: clock.now() }));

  http.post('/dev/clock/skip', undocumented, async ({ body }) => {
    clock.set(clock.now() + skip.parse(body).ms);
    for (const listener of afterSkip) await listener();
    await jobs.settle();
    return { now: clock.now() };
  });

  // The app may be opened as localhost, as 127.0.0.1 or by this computer's address.
  http.addHook('onSend', ({ headers: { origin } }, reply, _payload, done) => {
    if (origin && URL.parse(origin)?.port === new URL(ctx.settings.appUrl).port)
      reply.header('access-control-allow-origin', origin);
    done();
  });
}
