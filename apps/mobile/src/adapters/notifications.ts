import { ALARM_SOUND, eventSubject, VOLUMES, type Volume } from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../ports/notifications';

const CHANNELS: Record<Volume, Omit<Expo.NotificationChannelInput, 'name'>> = {
  loud: {
    importance: Expo.AndroidImportance.MAX,
    sound: ALARM_SOUND,
    // At the alarm's volume, which people leave up at night.
    audioAttributes: { usage: Expo.AndroidAudioUsage.ALARM },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800],
  },
  normal: { importance: Expo.AndroidImportance.HIGH, enableVibrate: true },
  quiet: { importance: Expo.AndroidImportance.LOW, sound: null },
};

const PRESENTATION: Record<Volume, Expo.NotificationContentInput> = {
  loud: { sound: ALARM_SOUND, interruptionLevel: 'timeSensitive' },
  normal: { sound: true, interruptionLevel: 'active' },
  quiet: { sound: false, interruptionLevel: 'passive' },
};

/** Android lets people switch one channel off, and still calls the permission granted. */
async function areAlarmsBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Expo.getNotificationChannelAsync('loud' satisfies Volume);
  return channel?.importance === Expo.AndroidImportance.NONE;
}

async function toPermission(
  status: Expo.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  if (status.granted) return (await areAlarmsBlocked()) ? 'denied' : 'granted';
  return status.canAskAgain ? 'unasked' : 'denied';
}

async function post(
  { id, title, body, volume, subject }: LocalNotification,
  trigger: Expo.NotificationTriggerInput,
): Promise<void> {
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { ...subject }, ...PRESENTATION[volume] },
    trigger,
  });
}

export function createNotifications(): Notifications {
  // Without a handler, what arrives while the app is open is dropped.
  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async nameChannels(names) {
      if (Platform.OS !== 'android') return;
      for (const volume of VOLUMES) {
        await Expo.setNotificationChannelAsync(volume, {
          ...CHANNELS[volume],
          name: names[volume],
        });
      }
    },
    getPermission: () => Expo.getPermissionsAsync().then(toPermission),
    requestPermission: () => Expo.requestPermissionsAsync().then(toPermission),
    openSettings: () => Linking.openSettings(),
    show: (notification) => post(notification, { channelId: notification.volume }),
    schedule: (notification, inMs) =>
      post(notification, {
        type: Expo.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(1, Math.ceil(inMs / SECOND)),
        channelId: notification.volume,
      }),
    async cancel(id) {
      await Expo.cancelScheduledNotificationAsync(id);
      await Expo.dismissNotificationAsync(id);
    },
    onTap(listener) {
      function take(response: Expo.NotificationResponse | null): void {
        if (!response) return;
        Expo.clearLastNotificationResponse();
        const { data } = eventSubject.safeParse(response.notification.request.content.data);
        if (data) listener(data);
      }
      const subscription = Expo.addNotificationResponseReceivedListener(take);
      take(Expo.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
