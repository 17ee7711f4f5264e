import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { date, id, instant, text } from '../core/fields';

export const MAX_WAIT_SECONDS = 25;

/** As `since`, skips all that was sent so far. */
export const LATEST_CURSOR = 'latest';

/** What a notification is about. A push carries this as its data. */
export const eventSubject = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ticket'),
    ticketId: id,
    event: z.enum(['assigned', 'status', 'note']),
  }),
  z.object({ type: z.literal('alert'), alertId: id }),
  z.object({ type: z.literal('replacement'), replacementId: id, date }),
  z.object({ type: z.literal('message'), channelId: id }),
  z.object({ type: z.literal('shift_reminder'), shiftId: id }),
  z.object({ type: z.literal('hours'), shiftId: id }),
  z.object({ type: z.literal('session_reminder') }),
]);
export type EventSubject = z.output<typeof eventSubject>;

/** `loud` is for an alarm. Each is also the id of an Android notification channel. */
export const VOLUMES = ['loud', 'normal', 'quiet'] as const;
export type Volume = (typeof VOLUMES)[number];

/** The file in the app that a loud notification plays. */
export const ALARM_SOUND = 'alarm.wav';

const userEvent = eventSubject.and(
  z.object({
    sentAt: instant,
    /** In the recipient's language, and fit for a lock screen. */
    title: z.string(),
    body: z.string(),
    volume: z.enum(VOLUMES),
  }),
);
export type UserEvent = z.output<typeof userEvent>;

const eventBatch = z.object({ items: z.array(userEvent), cursor: z.string() });
export type EventBatch = z.output<typeof eventBatch>;

export const notificationEndpoints = defineEndpoints({
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: 'Send this session’s pushes to a phone; with no token, stop sending them',
    access: 'employee',
    body: z.object({ token: text(1, 500).nullish() }),
    response: z.object({ userId: id, token: z.string().nullable() }),
  },
  listEvents: {
    method: 'GET',
    path: '/events',
    summary: 'The notifications sent to this user, oldest first; `wait` holds an empty answer',
    access: 'employee',
    query: z.object({
      since: z.string().max(100).optional(),
      wait: z.coerce
        .number<number>()
        .min(0)
        .overwrite((seconds) => Math.min(seconds, MAX_WAIT_SECONDS))
        .default(0),
    }),
    response: eventBatch,
  },
});
