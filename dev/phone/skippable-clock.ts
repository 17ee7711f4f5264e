import type { Clock } from '@ronde/client';
import { SECOND } from '@ronde/rules';

/** Short enough that heartbeats keep coming, and that neither side finds the other's clock wrong. */
const STEP = 30 * SECOND;

interface Timer {
  dueAt: number;
  fire: () => void;
}

export interface SkippableClock extends Clock {
  /** Lives through this much time with the server: every timer and job runs in its turn. */
  skip(serverUrl: string, ms: number): Promise<void>;
  /** Takes up the skips that the server made before this page was loaded. */
  catchUp(serverUrl: string): Promise<void>;
}

export function createSkippableClock(real: Clock): SkippableClock {
  const timers = new Map<Timer, () => void>();
  let skipped = 0;
  let skippedEarlier = 0;
  const monotonic = (): number => real.monotonic() + skipped;

  function arm(timer: Timer): void {
    timers.get(timer)?.();
    timers.set(timer, real.after(timer.dueAt - monotonic(), timer.fire));
  }

  function advance(ms: number): void {
    const total = skipped + ms;
    const end = monotonic() + ms;
    for (;;) {
      const [next] = [...timers.keys()].sort((a, b) => a.dueAt - b.dueAt);
      if (!next || next.dueAt > end) break;
      skipped = Math.min(total, skipped + Math.max(0, Math.ceil(next.dueAt - monotonic())));
      next.fire();
    }
    skipped = total;
    [...timers.keys()].forEach(arm);
  }

  return {
    now: () => real.now() + skipped + skippedEarlier,
    monotonic,
    after(ms, callback) {
      function cancel(): void {
        timers.get(timer)?.();
        timers.delete(timer);
      }
      function fire(): void {
        cancel();
        callback();
      }
      const timer = { dueAt: monotonic() + ms, fire };
      arm(timer);
      return cancel;
    },
    async skip(serverUrl, ms) {
      for (let left = ms; left > 0; left -= STEP) {
        const step = Math.min(left, STEP);
        await fetch(`${serverUrl}/dev/clock/skip`, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ ms: step }),
        });
        advance(step);
      }
    },
    async catchUp(serverUrl) {
      const { now } = (await (await fetch(`${serverUrl}/dev/clock`)).json()) as { now: number };
      const behind = now - this.now();
      if (behind >= STEP) skippedEarlier += behind;
    },
  };
}
