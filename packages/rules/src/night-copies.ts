// Past its planned end a night takes edits only because someone seems to be on shift. Their End may
// still be on a phone, so the night keeps what each such edit replaced.
import { holdsAt, type Holders, type NightWindow } from './night';
import type { NightStop } from './night-stops';
import type { DatedShift } from './work-date';

interface Copy {
  stops: NightStop[];
  /** The missed_stop threshold. */
  lateAfterMinutes: number;
}

export interface NightCopies extends Copy {
  /** Oldest first. */
  earlierCopies: (Copy & { replacedAt: number })[] | null;
}

export function withCopy<N extends NightWindow & NightCopies>(
  night: N,
  copy: Copy,
  now: number,
): N {
  if (now < night.closesAt) return { ...night, ...copy };
  const { stops, lateAfterMinutes, earlierCopies } = night;
  const replaced = { stops, lateAfterMinutes, replacedAt: now };
  return { ...night, ...copy, earlierCopies: [...(earlierCopies ?? []), replaced] };
}

/** The night without the edits that, by these shifts, were made when it was already over. */
export function asItEnded<N extends Holders & NightCopies & { date: string }>(
  night: N,
  shifts: readonly DatedShift[],
): N {
  if (!night.earlierCopies) return night;
  const ends = shifts
    .filter((shift) => shift.workDate === night.date && holdsAt(night, shift))
    .map(({ endAt }) => endAt ?? Infinity);
  const last = night.earlierCopies.find(({ replacedAt }) => replacedAt > Math.max(...ends));
  return last ? { ...night, stops: last.stops, lateAfterMinutes: last.lateAfterMinutes } : night;
}
