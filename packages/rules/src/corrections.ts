import type { ShiftCorrection } from './facts';
import type { ShiftSpan } from './shift-span';
import { HOUR } from './units';

export const LONGEST_SHIFT_HOURS = 18;

type CorrectionFault =
  | 'ends_before_start'
  | 'shift_too_long'
  | 'ends_in_future'
  | 'break_outside_shift'
  | 'breaks_overlap';

/** Why these hours can't be right, or null. A shift of no length says that it was not worked. */
export function faultOf(
  { startAt, endAt, breaks }: ShiftCorrection,
  now: number,
): CorrectionFault | null {
  if (endAt < startAt) return 'ends_before_start';
  if (endAt - startAt > LONGEST_SHIFT_HOURS * HOUR) return 'shift_too_long';
  if (endAt > now) return 'ends_in_future';
  const inside = breaks.every(
    (taken) => startAt <= taken.startAt && taken.startAt < taken.endAt && taken.endAt <= endAt,
  );
  if (!inside) return 'break_outside_shift';
  const clash = breaks.some((a, index) => breaks.slice(index + 1).some((b) => overlap(a, b)));
  return clash ? 'breaks_overlap' : null;
}

type Span = Pick<ShiftSpan, 'startAt' | 'endAt'>;

/** One may start just as the other ends. One with no end runs on. */
export function overlap(a: Span, b: Span): boolean {
  const [first, second] = a.startAt < b.startAt ? [a, b] : [b, a];
  return first.startAt === second.startAt || second.startAt < (first.endAt ?? Infinity);
}
