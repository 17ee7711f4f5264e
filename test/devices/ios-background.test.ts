import { createBackground } from '@ronde/mobile/src/adapters/background.ios';
import { Linking } from 'react-native';
import { beforeEach, expect, it, vi } from 'vitest';

const ios = vi.hoisted(() => ({}));

// As the native modules do, the doubles refuse a start with no permission and a stop with no start.
vi.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({
    granted: ios.permission === 'granted',
    canAskAgain: ios.permission !== 'denied',
  }),
  requestForegroundPermissionsAsync: async () => (ios.permission = ios.answer),
  hasStartedLocationUpdatesAsync: async (task) => ios.updates?.task === task,
  async startLocationUpdatesAsync(task, options) {
    if (ios.permission !== 'granted') throw new Error('No permission');
    ios.updates = { task, pausesUpdatesAutomatically: true, ...options };
  },
  async stopLocationUpdatesAsync(task) {
    if (ios.updates?.task !== task) throw new Error('No such task');
    ios.updates = null;
  },
}));
vi.mock('expo-task-manager', () => ({ defineTask: (task) => (ios.definedTask = task) }));
vi.mock('react-native', () => ({ Linking: { openSettings: vi.fn() } }));

beforeEach(() => void Object.assign(ios, { permission: 'unasked', updates: null }));

it('once allowed, takes updates that stillness does not pause, until it is stopped', async () => {
  const background = createBackground();
  await background.stop();
  ios.answer = 'granted';
  await background.requestAccess();
  expect([await background.getAccess(), await background.start()]).toEqual(['allowed', true]);
  expect(ios.updates).toMatchObject({
    task: ios.definedTask,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
  await background.stop();
  expect(ios.updates).toBeNull();
});

it('after a refusal, says that it is not running, and next opens the settings', async () => {
  const background = createBackground();
  ios.answer = 'denied';
  await background.requestAccess();
  expect([await background.getAccess(), await background.start()]).toEqual(['restricted', false]);
  expect(Linking.openSettings).not.toHaveBeenCalled();
  await background.requestAccess();
  expect(Linking.openSettings).toHaveBeenCalledOnce();
});
