import type { MotionSensor } from '@ronde/client';

/** In m/s². */
const G = 9.80665;

/** Safari sends nothing until it is asked, and can be asked only during a tap. */
function askSafari(): void {
  const sensor = window.DeviceMotionEvent as
    { requestPermission?: () => Promise<unknown> } | undefined;
  // A refusal needs no handling: with no samples, the screen says "Not monitored".
  sensor?.requestPermission?.().catch(() => undefined);
}

/** expo-sensors is of no use here: its web accelerometer reports angles. */
export function createMotionSensor(): MotionSensor {
  return {
    subscribe(listener) {
      function onMotion({ accelerationIncludingGravity }: DeviceMotionEvent): void {
        const { x, y, z } = accelerationIncludingGravity ?? {};
        // A computer with no sensor sends one event, of nulls.
        if (x != null && y != null && z != null) listener({ x: x / G, y: y / G, z: z / G });
      }
      askSafari();
      window.addEventListener('click', askSafari, { capture: true, once: true });
      window.addEventListener('devicemotion', onMotion);
      return () => {
        window.removeEventListener('click', askSafari, { capture: true });
        window.removeEventListener('devicemotion', onMotion);
      };
    },
  };
}
