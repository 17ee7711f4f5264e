import type { ServerResponse } from 'node:http';
import { LATEST_CURSOR, toInstant, type EventBatch } from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import type { Caller, Context } from '../../context';
import { Problem } from '../../problem';
import { accessTopic, authenticateSession } from '../sessions/service';
import { findEventsAfter, findLatestPosition } from './queries';
import { eventsTopic } from './service';

export async function positionOf(ctx: Context, userId: string, cursor = ''): Promise<number> {
  if (cursor === LATEST_CURSOR) return findLatestPosition(ctx.db, userId);
  if (!/^\d{0,15}$/.test(cursor)) throw new Problem('bad_cursor');
  const position = Number(cursor);
  // Ahead of both the clock and the counter, it would hide new events. Repeats are the lesser harm.
  const isLost =
    position > ctx.clock.now() && position > (await findLatestPosition(ctx.db, userId));
  return isLost ? 0 : position;
}

export async function readEvents(ctx: Context, userId: string, after: number): Promise<EventBatch> {
  const rows = await findEventsAfter(ctx.db, userId, after);
  return {
    items: rows.map(({ subject, title, body, volume, sentAt }) => ({
      ...subject,
      title,
      body,
      volume,
      sentAt: toInstant(sentAt),
    })),
    cursor: String(rows.at(-1)?.position ?? after),
  };
}

/** While it waits, a request holds a timer and a few listeners, and makes no query. */
export async function awaitEvents(
  ctx: Context,
  { userId, session }: Caller,
  { after, seconds, response }: { after: number; seconds: number; response: ServerResponse },
): Promise<EventBatch> {
  let over = ctx.shutdown.begun || response.closed;
  let wake = (): void => undefined;
  const end = (): void => {
    over = true;
    wake();
  };
  const timer = setTimeout(end, seconds * SECOND);
  response.once('close', end);
  const listeners = [
    ctx.listen(eventsTopic(userId), () => wake()),
    ctx.listen(accessTopic(userId), () => wake()),
    ctx.shutdown.listen(end),
  ];
  try {
    for (;;) {
      // Armed before the read, so that a signal that comes during it is not missed.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const batch = await readEvents(ctx, userId, after);
      if (batch.items.length > 0 || over) return batch;
      await woken;
      if (over) return batch;
      await authenticateSession(ctx, session.id);
    }
  } finally {
    clearTimeout(timer);
    listeners.forEach((stopListening) => stopListening());
  }
}
