import type { Notifications } from '../ports/notifications';
import type { PushChannel } from '../ports/push-channel';

/** Expo's service reaches no browser. An open tab raises the browser's notifications itself. */
export function createPushChannel(notifications: Notifications): PushChannel {
  return {
    getToken: () => Promise.resolve(null),
    open: ({ events }) =>
      events.subscribe((event) => void notifications.show({ ...event, subject: event })),
  };
}
