import { setImmediate } from 'node:timers/promises';
import pTimeout from 'p-timeout';

/** An alert that is stuck, or a flood of them, must not stop the other work. */
const LONGEST_WAIT_MS = 250;

/** Lets an alert pass the uploads, behind which it would otherwise wait at each of its steps. */
export interface RightOfWay {
  take: <T>(step: Promise<T>) => Promise<T>;
  /** Resolves once no alert is passing. */
  give: () => Promise<void>;
}

export function createRightOfWay(): RightOfWay {
  const passing = new Set<Promise<unknown>>();

  async function allPassed(): Promise<void> {
    while (passing.size > 0) {
      await Promise.allSettled(passing);
      // Time for the alert's next step to begin.
      await setImmediate();
    }
  }

  return {
    take(step) {
      passing.add(step);
      return step.finally(() => passing.delete(step));
    },
    async give() {
      if (passing.size > 0) {
        await pTimeout(allPassed(), { milliseconds: LONGEST_WAIT_MS, message: false });
      }
    },
  };
}
