import { sumBy } from './collections';
import { SECOND } from './units';

const WINDOW = 2 * SECOND;
const LIVELY_ABOVE_G = 0.05;
const WINDOWS_KEPT = 5;
const LIVELY_NEEDED = 3;

/** In g, gravity included. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface MotionWindows {
  /** When the window that is being filled began. */
  openedAt: number;
  samples: readonly Acceleration[];
  /** For each of the last few windows, whether the phone shook in it. */
  lively: readonly boolean[];
}

function variance(values: readonly number[]): number {
  const mean = sumBy(values, (value) => value) / values.length;
  return sumBy(values, (value) => (value - mean) ** 2) / values.length;
}

/** Variance leaves gravity out, whichever way the phone lies and however its sensor is biased. */
function isLively(samples: readonly Acceleration[]): boolean {
  const axes = ['x', 'y', 'z'] as const;
  const summed = sumBy(axes, (axis) => variance(samples.map((sample) => sample[axis])));
  return Math.sqrt(summed) > LIVELY_ABOVE_G;
}

/** Adds a sample, closing the windows that it comes after. One with no samples is not lively. */
export function withSample(
  windows: MotionWindows | null,
  sample: Acceleration,
  at: number,
): MotionWindows {
  if (!windows || at < windows.openedAt) return { openedAt: at, samples: [sample], lively: [] };
  const closed = Math.floor((at - windows.openedAt) / WINDOW);
  if (closed === 0) return { ...windows, samples: [...windows.samples, sample] };

  const empty = Array<boolean>(Math.min(closed - 1, WINDOWS_KEPT)).fill(false);
  return {
    openedAt: windows.openedAt + closed * WINDOW,
    samples: [sample],
    lively: [...windows.lively, isLively(windows.samples), ...empty].slice(-WINDOWS_KEPT),
  };
}

/** It takes several windows, so that a knock, a buzz or a fall is not mistaken for work. */
export function isMoving(windows: MotionWindows | null): boolean {
  return windows !== null && windows.lively.filter(Boolean).length >= LIVELY_NEEDED;
}
