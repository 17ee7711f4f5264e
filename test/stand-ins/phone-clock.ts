/**
 * A phone's clock, driven by the true time of `source`. Its timers fire only in `runDue`, and
 * `setError` is its owner changing it.
 */
export function createPhoneClock(source) {
  const timers = new Set<{ dueAt: number; callback: () => void }>();
  let error = 0;
  let slept = 0;
  const nextDueAt = () => Math.min(...[...timers].map(({ dueAt }) => dueAt));
  return {
    now: () => source.now() + error,
    monotonic: () => source.now() - slept,
    after(ms, callback) {
      const timer = { dueAt: source.now() + Math.ceil(ms), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Positive for a clock that is fast. */
    setError(ms) {
      error = ms;
    },
    /** Says that the monotonic clock missed this much of the time that has passed. */
    sleptFor(ms) {
      slept += ms;
    },
    nextDueAt,
    runDue() {
      for (let dueAt = nextDueAt(); dueAt <= source.now(); dueAt = nextDueAt()) {
        const timer = [...timers].find((candidate) => candidate.dueAt === dueAt);
        timers.delete(timer);
        timer.callback();
      }
    },
    clearTimers: () => timers.clear(),
  };
}
