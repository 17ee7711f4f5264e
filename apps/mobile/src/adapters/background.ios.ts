import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import type { Background } from '../ports/background';

const TASK = 'stay-awake';

/** iOS lets an app run on while it takes location updates. The positions are never read. */
export function createBackground(): Background {
  defineTask(TASK, () => Promise.resolve());
  const isGranted = async (): Promise<boolean> =>
    (await Location.getForegroundPermissionsAsync()).granted;

  return {
    async start() {
      if (!(await isGranted())) return false;
      await Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.Balanced,
        showsBackgroundLocationIndicator: true,
        // The native default would pause the updates, and the app, once the person lies still.
        pausesUpdatesAutomatically: false,
      });
      return true;
    },
    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
        await Location.stopLocationUpdatesAsync(TASK);
      }
    },
    getAccess: async () => ((await isGranted()) ? 'allowed' : 'restricted'),
    async requestAccess() {
      const { canAskAgain } = await Location.getForegroundPermissionsAsync();
      await (canAskAgain ? Location.requestForegroundPermissionsAsync() : Linking.openSettings());
    },
  };
}
