import { createMotionSensor } from '@ronde/mobile/src/adapters/motion';
import { HOUR, SECOND } from '@ronde/rules';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

const android = vi.hoisted(() => ({ sensor: null, onAppState: null }));

vi.mock('expo-sensors', () => ({
  get Accelerometer() {
    return android.sensor;
  },
}));
vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: {
    addEventListener(_event, listener) {
      android.onAppState = listener;
      return { remove: () => (android.onAppState = null) };
    },
  },
}));

/** Behaves as SensorProxy.kt and SensorSubscription.kt in expo-sensors do. */
function createSensorDouble() {
  const listeners = new Set<(sample: object) => void>();
  let lastUpdate = 0;
  const sensor = {
    registered: false,
    interval: 100,
    setUpdateInterval: (ms) => (sensor.interval = ms),
    addListener(listener) {
      if (listeners.add(listener).size === 1) sensor.registered = true;
      return {
        remove() {
          if (listeners.delete(listener) && listeners.size === 0) sensor.registered = false;
        },
      };
    },
    onHostPause: () => (sensor.registered = false),
  };
  setInterval(() => {
    if (!sensor.registered || Date.now() - lastUpdate <= sensor.interval) return;
    lastUpdate = Date.now();
    for (const listener of [...listeners]) listener({ x: 0, y: 0, z: 1 });
  }, 100);
  return sensor;
}

let motion, listener, unsubscribe;

function samplesIn(ms) {
  listener.mockClear();
  vi.advanceTimersByTime(ms);
  return listener.mock.calls.length;
}

function lockScreen() {
  android.sensor.onHostPause();
  android.onAppState('background');
}

beforeEach(() => {
  vi.useFakeTimers();
  android.sensor = createSensorDouble();
  motion = createMotionSensor();
  listener = vi.fn();
  unsubscribe = motion.subscribe(listener);
  vi.advanceTimersByTime(SECOND);
});
afterEach(() => vi.useRealTimers());

it('keeps sampling when the screen locks', () => {
  lockScreen();
  expect(samplesIn(SECOND)).toBe(5);
});

it('does so while the pocket test listens too', () => {
  motion.subscribe(() => undefined);
  lockScreen();
  expect(samplesIn(SECOND)).toBe(5);
});

it('recovers in 3 s from a pause that it was not told of', () => {
  android.sensor.onHostPause();
  expect(samplesIn(2.8 * SECOND)).toBe(0);
  expect(samplesIn(SECOND)).toBeGreaterThan(3);
});

it('recovers in 3 s from a clock that is set back, at its usual pace', () => {
  vi.setSystemTime(Date.now() - 2 * HOUR);
  samplesIn(3 * SECOND);
  expect(samplesIn(SECOND)).toBe(5);
});

it('leaves the sensor off once nobody listens', () => {
  unsubscribe();
  expect(samplesIn(10 * SECOND)).toBe(0);
  expect([android.sensor.registered, android.onAppState]).toEqual([false, null]);
});
