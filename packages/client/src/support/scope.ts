import { DAY } from '@ronde/rules';
import type { Clock } from '../ports';

/** Platform timers fire at once when asked to wait over 24.8 days. */
const LONGEST_TIMER = 20 * DAY;

/** Timers and subscriptions that end together. `after` and `every` answer with their cancel. */
export interface Scope {
  readonly closed: boolean;
  after(ms: number, callback: () => void): () => void;
  every(ms: number, callback: () => void): () => void;
  onClose(callback: () => void): void;
  close(): void;
}

export function createScope(clock: Clock): Scope {
  const endings = new Set<() => void>();
  let closed = false;

  function schedule(ms: number, callback: () => void, repeats: boolean): () => void {
    let cancelTimer: (() => void) | undefined;
    function cancel(): void {
      cancelTimer?.();
      endings.delete(cancel);
    }
    function wait(left: number): void {
      cancelTimer = clock.after(Math.min(left, LONGEST_TIMER), () => {
        if (left > LONGEST_TIMER) return wait(left - LONGEST_TIMER);
        if (repeats) wait(ms);
        else endings.delete(cancel);
        callback();
      });
    }
    if (!closed) {
      endings.add(cancel);
      wait(Math.max(0, ms));
    }
    return cancel;
  }

  return {
    get closed() {
      return closed;
    },
    after: (ms, callback) => schedule(ms, callback, false),
    every: (ms, callback) => schedule(ms, callback, true),
    onClose: (callback) => (closed ? callback() : void endings.add(callback)),
    close() {
      closed = true;
      for (const end of endings) {
        endings.delete(end);
        end();
      }
    },
  };
}
