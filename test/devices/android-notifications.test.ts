import { createNotifications } from '@ronde/mobile/src/adapters/notifications';
import { expect, it, vi } from 'vitest';

const { channels, AndroidImportance } = vi.hoisted(() => ({
  channels: new Map(),
  AndroidImportance: { NONE: 2, LOW: 4, HIGH: 6, MAX: 7 },
}));

vi.mock('expo-notifications', () => ({
  AndroidImportance,
  AndroidAudioUsage: { ALARM: 4 },
  setNotificationHandler: () => undefined,
  getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  setNotificationChannelAsync: async (id, channel) => channels.set(id, channel),
  getNotificationChannelAsync: async (id) => channels.get(id) ?? null,
}));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

it('counts notifications as denied when the alarms’ channel alone is switched off', async () => {
  const notifications = createNotifications();
  expect(await notifications.getPermission()).toBe('granted');
  await notifications.nameChannels({ loud: 'Alarms', normal: 'Work', quiet: 'Lateness' });
  channels.get('quiet').importance = AndroidImportance.NONE;
  expect(await notifications.getPermission()).toBe('granted');
  channels.get('loud').importance = AndroidImportance.NONE;
  expect(await notifications.getPermission()).toBe('denied');
});
