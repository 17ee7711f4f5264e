import { sumBy } from './collections';
import type { ScanFact, ShiftEventFact } from './facts';
import { MINUTE } from './units';

export const BREAK_MINUTES = [15, 30, 60] as const;
const LATE_RETURN_GRACE = 5 * MINUTE;

export interface Break {
  startAt: number;
  /** For a break that is still running, when it will end by itself. */
  endAt: number;
  /** The length that was chosen, which decides whether it is paid. */
  minutes: number;
  /** "Back to work" came over five minutes late. */
  overlong: boolean;
}

/** `events` and `scans` are those within the shift, oldest first. */
export function breaksOf(
  events: readonly ShiftEventFact[],
  scans: readonly ScanFact[],
  shiftEndAt: number | null,
): Break[] {
  const starts = events.filter((event) => event.kind === 'break_start');
  let returns = events.filter((event) => event.kind === 'break_end');

  return starts.map((start, index) => {
    const minutes = start.minutes ?? 0;
    const dueAt = start.at + minutes * MINUTE;
    const nextBreakAt = starts[index + 1]?.at ?? Infinity;
    const nextScanAt = scans.find((scan) => scan.at > start.at)?.at ?? Infinity;
    const back = returns.find(({ at }) => at >= start.at && at <= nextBreakAt);
    returns = returns.filter((event) => event !== back);
    const resumedAt = Math.min(back?.at ?? Infinity, nextScanAt);
    return {
      startAt: start.at,
      endAt: Math.min(dueAt, resumedAt, nextBreakAt, shiftEndAt ?? Infinity),
      minutes,
      overlong: back !== undefined && resumedAt > dueAt + LATE_RETURN_GRACE,
    };
  });
}

export function breakAt(breaks: readonly Break[], at: number): Break | null {
  return breaks.find(({ startAt, endAt }) => startAt <= at && at < endAt) ?? null;
}

export function breakTimeBefore(breaks: readonly Break[], at: number): number {
  return sumBy(breaks, ({ startAt, endAt }) => Math.max(0, Math.min(endAt, at) - startAt));
}
