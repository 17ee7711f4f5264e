/** An accelerometer whose `mode` is 'moving', 'still' or 'silent'. It reports only in `sample`. */
export function createTestMotion() {
  const listeners = new Set<(sample: object) => void>();
  let sway = 0.3;
  const motion = {
    mode: 'moving',
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Once a second is enough for the motion rule. */
    sample() {
      if (motion.mode === 'silent') return;
      sway = -sway;
      const sample = { x: motion.mode === 'moving' ? sway : 0, y: 0, z: 1 };
      for (const listener of [...listeners]) listener(sample);
    },
    isSampled: () => listeners.size > 0,
  };
  return motion;
}
