// A night that was left, or is over, takes no edits. But an End may still be on a phone, so once
// a shift has started the night keeps what each edit replaced.
import type { WorkedShift } from './filling';
import { holdsAt, takesEdits, type Attendance, type Holders, type NightWindow } from './night';
import type { NightStop } from './night-stops';
import { isStruckOut } from './shift-span';

interface Copy {
  stops: NightStop[];
  /** The missed_stop threshold. */
  lateAfterMinutes: number;
}

export interface NightCopies extends Copy {
  /** Oldest first. */
  earlierCopies: (Copy & { replacedAt: number })[] | null;
}

export function withCopy<N extends Attendance & NightCopies>(
  night: N,
  copy: Partial<Copy>,
  now: number,
): N {
  if (!night.started) return { ...night, ...copy };
  const { stops, lateAfterMinutes, earlierCopies } = night;
  const replaced = { stops, lateAfterMinutes, replacedAt: now };
  return { ...night, ...copy, earlierCopies: [...(earlierCopies ?? []), replaced] };
}

/** The night as of the last edit that, by these shifts, it was open to. */
export function asItEnded<N extends NightWindow & Holders & NightCopies & { date: string }>(
  night: N,
  shifts: readonly WorkedShift[],
): N {
  if (!night.earlierCopies) return night;
  const own = shifts.filter(
    (shift) => shift.workDate === night.date && holdsAt(night, shift) && !isStruckOut(shift),
  );
  const wereTaken = night.earlierCopies.map(({ replacedAt }) => {
    const begun = own.filter(({ startAt }) => startAt <= replacedAt);
    const onShift = begun.some(({ endAt }) => replacedAt <= (endAt ?? Infinity));
    return takesEdits({ ...night, started: begun.length > 0, onShift }, replacedAt);
  });
  const copy = night.earlierCopies[wereTaken.lastIndexOf(true) + 1];
  return copy ? { ...night, stops: copy.stops, lateAfterMinutes: copy.lateAfterMinutes } : night;
}
