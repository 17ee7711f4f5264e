import { CLOCK_TOLERANCE } from './clock-skew';
import { compareIds, type ShiftCorrection, type ShiftEventFact } from './facts';
import { HOUR } from './units';

export const AUTO_CLOSE_AFTER = 14 * HOUR;

export const SHIFT_STATES = ['active', 'ended', 'auto_closed'] as const;
export type ShiftState = (typeof SHIFT_STATES)[number];

export interface ShiftSpan {
  startAt: number;
  /** Null while the shift is active. */
  endAt: number | null;
  state: ShiftState;
}

interface ShiftSource {
  id: string;
  events: readonly Pick<ShiftEventFact, 'kind' | 'at'>[];
  correction?: ShiftCorrection | null;
}

/** Infinity when there is none. */
function firstEventAt({ events }: ShiftSource, kind: 'start' | 'end'): number {
  return Math.min(...events.filter((event) => event.kind === kind).map((event) => event.at));
}

/** Corrected to no length, which says that it was not worked. It then stands in no other's way. */
export function isStruckOut({ correction }: Pick<ShiftSource, 'correction'>): boolean {
  return correction != null && correction.endAt === correction.startAt;
}

function spanOf(shift: ShiftSource, startAt: number, nextStartAt: number, now: number): ShiftSpan {
  if (shift.correction) {
    return { startAt, endAt: Math.min(shift.correction.endAt, nextStartAt), state: 'ended' };
  }
  const limit = Math.min(startAt + AUTO_CLOSE_AFTER, nextStartAt);
  const endAt = Math.max(startAt, firstEventAt(shift, 'end'));
  if (endAt <= limit) return { startAt, endAt, state: 'ended' };
  if (now >= limit || limit === nextStartAt) return { startAt, endAt: limit, state: 'auto_closed' };
  return { startAt, endAt: null, state: 'active' };
}

/**
 * Gives one person's shifts their start, end and state, oldest first. They never overlap, none has
 * a negative length, and an auto-close is worked out afresh each time, so a late End replaces it.
 * A shift with no start is left out.
 */
export function resolveShifts<T extends ShiftSource>(
  shifts: readonly T[],
  now: number,
): (T & ShiftSpan)[] {
  return shifts
    .map((shift) => ({ shift, startAt: shift.correction?.startAt ?? firstEventAt(shift, 'start') }))
    .filter(({ startAt }) => Number.isFinite(startAt))
    .sort((a, b) => a.startAt - b.startAt || compareIds(a.shift.id, b.shift.id))
    .map(({ shift, startAt }, index, all) => {
      const next = all.find((later, position) => position > index && !isStruckOut(later.shift));
      return { ...shift, ...spanOf(shift, startAt, next?.startAt ?? Infinity, now) };
    });
}

function latestEndOf({ startAt, endAt }: ShiftSpan): number {
  return endAt ?? startAt + AUTO_CLOSE_AFTER;
}

export function isWithinShift(shift: ShiftSpan, at: number): boolean {
  return at >= shift.startAt && at <= latestEndOf(shift);
}

/**
 * The fact as its shift counts it, or null if it lies outside. A corrected time is an estimate that
 * varies from one upload to the next, so one that just misses the shift is moved to its edge.
 */
export function placeInShift<F extends { at: number; clockSkew?: boolean }>(
  shift: ShiftSpan,
  fact: F,
): F | null {
  if (isWithinShift(shift, fact.at)) return fact;
  const at = fact.at < shift.startAt ? shift.startAt : latestEndOf(shift);
  return fact.clockSkew && Math.abs(fact.at - at) <= CLOCK_TOLERANCE ? { ...fact, at } : null;
}
