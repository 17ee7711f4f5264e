import { createStore } from 'zustand/vanilla';
import type { Readable } from './store';

export interface Holds {
  /** Whether anyone holds it. */
  state: Readable<boolean>;
  /** Answers with the function that lets go. */
  hold: () => () => void;
}

export function createHolds(): Holds {
  const holds = new Set<object>();
  const state = createStore(() => false);
  return {
    state,
    hold() {
      const hold = {};
      holds.add(hold);
      state.setState(true);
      return () => {
        holds.delete(hold);
        state.setState(holds.size > 0);
      };
    },
  };
}

/** Makes an on and off switch of something that starts, and answers with the way to stop it. */
export function switchFor(start: () => () => void): (on: boolean) => void {
  let isOn = false;
  let stop: (() => void) | undefined;
  return (on) => {
    if (on === isOn) return;
    isOn = on;
    if (on) stop = start();
    else stop?.();
  };
}
