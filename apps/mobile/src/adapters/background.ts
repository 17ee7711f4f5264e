import { SECOND } from '@ronde/rules';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import Service from 'react-native-background-actions';
import type { Background } from '../ports/background';

const START_LIMIT = 10 * SECOND;

/** Android: a foreground service, which holds a wake lock and keeps JavaScript's timers running. */
export function createBackground(): Background {
  return {
    async start({ title, body }) {
      await Service.stop();
      // Only the task's own start proves anything, since the library swallows Android's refusal.
      // Waiting for it also keeps a stop from overtaking the start, which Android treats as a crash.
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => resolve(false), START_LIMIT);
        const untilStopped = (): Promise<void> => {
          clearTimeout(timer);
          resolve(true);
          return new Promise(() => undefined);
        };
        Service.start(untilStopped, {
          taskName: 'watch',
          taskTitle: title,
          taskDesc: body,
          taskIcon: { type: 'drawable', name: 'notification_icon' },
          // `dataSync` would be ended after six hours.
          foregroundServiceType: ['specialUse'],
        }).catch(reject);
      });
    },
    stop: () => Service.stop(),
    getAccess: async () => ((await isBatteryOptimizationEnabledAsync()) ? 'restricted' : 'allowed'),
    async requestAccess() {
      await startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },
  };
}
