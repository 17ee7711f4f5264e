import type { Background } from '../ports/background';

/** A hidden page gets no motion samples. The most that it can do is to keep the screen on. */
export function createBackground(): Background {
  let lock: WakeLockSentinel | undefined;
  return {
    async start() {
      await lock?.release();
      lock = await navigator.wakeLock?.request('screen').catch(() => undefined);
      return false;
    },
    async stop() {
      await lock?.release();
    },
    getAccess: () => Promise.resolve('impossible'),
    requestAccess: () => Promise.resolve(),
  };
}
