/** A clock that moves only when told to. */
export function createTestClock(start) {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set(at) {
      now = new Date(at).getTime();
    },
  };
}
