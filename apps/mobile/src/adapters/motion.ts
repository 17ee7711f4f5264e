import type { MotionSensor } from '@ronde/client';
import { SECOND, type Acceleration } from '@ronde/rules';
import { Accelerometer } from 'expo-sensors';
import { AppState, Platform } from 'react-native';
import { sharedUse } from './shared-use';

const SAMPLE_EVERY_MS = 150;
const RENEW_AFTER = 3 * SECOND;

/**
 * On Android the library drops a sample unless the wall clock has passed the last one by the
 * interval, so a clock set back silences it. The lowest interval that it takes lets one through.
 */
const LET_ANY_THROUGH = -(2 ** 31);

/**
 * A foreground service doesn't keep expo-sensors on Android from letting go of the sensor at a screen
 * lock. It takes it again for a first listener, so there is just one, removed and added anew.
 * None of that is documented: read SensorProxy.kt and SensorSubscription.kt before an upgrade.
 */
export function createMotionSensor(): MotionSensor {
  const listeners = new Set<(sample: Acceleration) => void>();
  let subscription: { remove(): void } | undefined;
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let interval: number | undefined;

  function setPace(ms: number): void {
    if (interval !== ms) Accelerometer.setUpdateInterval(ms);
    interval = ms;
  }

  function expectSample(): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => {
      if (Platform.OS === 'android') setPace(LET_ANY_THROUGH);
      renew();
    }, RENEW_AFTER);
  }

  function renew(): void {
    subscription?.remove();
    subscription = Accelerometer.addListener((sample) => {
      setPace(SAMPLE_EVERY_MS);
      expectSample();
      listeners.forEach((listener) => listener(sample));
    });
    expectSample();
  }

  const open = sharedUse(() => {
    setPace(SAMPLE_EVERY_MS);
    renew();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') renew();
    });
    return () => {
      appState.remove();
      subscription?.remove();
      subscription = undefined;
      clearTimeout(watchdog);
    };
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      const close = open();
      return () => {
        listeners.delete(listener);
        close();
      };
    },
  };
}
