import type { Notifications } from '@ronde/mobile/src/ports/notifications';
import type { PushChannel } from '@ronde/mobile/src/ports/push-channel';

/** Needs no push service: while the app runs, what polling `/events` brings is raised locally. */
export function createLocalPush(notifications: Notifications, token: string): PushChannel {
  return {
    getToken: () => Promise.resolve(token),
    open: ({ events }) =>
      events.subscribe((event) => void notifications.show({ ...event, subject: event })),
  };
}
