import { switchFor, type Clock, type MotionSensor } from '@ronde/client';
import { createStore, type StoreApi } from 'zustand';

const SAMPLE_EVERY_MS = 500;

export type MotionMode = 'moving' | 'still' | 'silent' | 'real';

export interface MotionSwitch {
  mode: StoreApi<MotionMode>;
  /** Makes up samples, which go through the real motion rule. */
  around(real: MotionSensor): MotionSensor;
}

export function createMotionSwitch(clock: Clock): MotionSwitch {
  const mode = createStore<MotionMode>(() => 'moving');
  return {
    mode,
    around: (real) => ({
      subscribe(listener) {
        let sway = 0.3;
        function sample(): void {
          cancel = clock.after(SAMPLE_EVERY_MS, sample);
          sway = -sway;
          if (mode.getState() === 'moving') listener({ x: sway, y: 0, z: 1 });
          if (mode.getState() === 'still') listener({ x: 0, y: 0, z: 1 });
        }
        let cancel = clock.after(0, sample);
        const setReal = switchFor(() => real.subscribe(listener));
        const stopFollowing = mode.subscribe((chosen) => setReal(chosen === 'real'));
        setReal(mode.getState() === 'real');
        return () => {
          cancel();
          stopFollowing();
          setReal(false);
        };
      },
    }),
  };
}
