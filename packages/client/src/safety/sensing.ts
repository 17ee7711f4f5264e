import {
  isMoving,
  SECOND,
  withSample,
  type MotionWindows,
  type ProtectionState,
} from '@ronde/rules';
import type { ClientServices } from '../ports';
import { switchFor } from '../support/holds';

/** Long enough for an adapter to subscribe again a few times. */
export const SILENT_AFTER = 10 * SECOND;

interface Sensing {
  setOn(on: boolean): void;
  protection(): ProtectionState;
  /** Drops the motion seen so far. */
  forget(): void;
}

/** Turns samples into a protection state. `onNews` is called when a sample may have changed it. */
export function createSensing({ motion, clock }: ClientServices, onNews: () => void): Sensing {
  let windows: MotionWindows | null = null;
  let sampledAt = -Infinity;

  return {
    setOn: switchFor(() => {
      const unsubscribe = motion.subscribe((sample) => {
        const before = windows;
        sampledAt = clock.monotonic();
        windows = withSample(windows, sample, sampledAt);
        if (windows.openedAt !== before?.openedAt) onNews();
      });
      return () => {
        unsubscribe();
        windows = null;
        sampledAt = -Infinity;
      };
    }),
    protection() {
      if (clock.monotonic() - sampledAt >= SILENT_AFTER) return 'not_monitored';
      return isMoving(windows) ? 'moving' : 'still';
    },
    forget() {
      windows = null;
    },
  };
}
