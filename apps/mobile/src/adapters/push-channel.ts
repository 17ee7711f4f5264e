import { addPushTokenListener, getExpoPushTokenAsync } from 'expo-notifications';
import type { Notifications } from '../ports/notifications';
import type { PushChannel } from '../ports/push-channel';

/** Expo's push service. The system shows what arrives, whether or not the app is running. */
export function createPushChannel(_notifications: Notifications): PushChannel {
  let deviceToken: unknown;
  return {
    getToken: async () => (await getExpoPushTokenAsync()).data,
    open({ onTokenChange }) {
      // Asking for the token calls this listener too, so only a new value counts.
      const subscription = addPushTokenListener(({ data }) => {
        if (data === deviceToken) return;
        deviceToken = data;
        onTokenChange();
      });
      return () => subscription.remove();
    },
  };
}
