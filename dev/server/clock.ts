import type { Clock } from '@ronde/server';

export interface DevClock extends Clock {
  /** Moves to an instant, and runs on from there. */
  set(at: number): void;
}

export function createDevClock(): DevClock {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set(at) {
      offset = at - Date.now();
    },
  };
}
