import { MINUTE } from '@ronde/rules';
import type { Phone } from '../account/core';
import { SILENT_AFTER } from './sensing';

export const POCKET_TEST_LENGTH = 2 * MINUTE;

export interface PocketReport {
  verdict: 'passed' | 'interrupted' | 'silent' | 'not_locked';
  samples: number;
  longestGapMs: number;
  lockedMs: number;
}

function verdictOf(seen: Omit<PocketReport, 'verdict'>): PocketReport['verdict'] {
  if (seen.samples === 0) return 'silent';
  if (seen.longestGapMs >= SILENT_AFTER) return 'interrupted';
  return seen.lockedMs < POCKET_TEST_LENGTH / 2 ? 'not_locked' : 'passed';
}

/** Counts samples as a shift would take them. Answers with the way to cancel. */
export function startPocketTest(
  { services: { clock, motion }, foreground, awake }: Phone,
  onDone: (report: PocketReport) => void,
): () => void {
  const seen = { samples: 0, longestGapMs: 0, lockedMs: 0 };
  // By the wall clock: the monotonic one stops in the very sleep that this looks for.
  let lastAt = clock.now();

  function closeGap(): void {
    const gap = clock.now() - lastAt;
    lastAt += gap;
    seen.longestGapMs = Math.max(seen.longestGapMs, gap);
    if (!foreground.getState()) seen.lockedMs += gap;
  }

  const stops = [
    awake.hold(),
    motion.subscribe(() => {
      seen.samples += 1;
      closeGap();
    }),
    clock.after(POCKET_TEST_LENGTH, () => {
      closeGap();
      onDone({ ...seen, verdict: verdictOf(seen) });
      stop();
    }),
  ];
  const stop = (): void => stops.splice(0).forEach((end) => end());
  return stop;
}
