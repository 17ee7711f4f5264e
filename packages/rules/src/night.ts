import { addDays } from './calendar';
import { HOUR } from './units';
import { localInstant, type Zone } from './zone';

const EARLY_START = 4 * HOUR;

export interface NightWindow {
  plannedStartAt: number | null;
  plannedEndAt: number | null;
  /** The planned end or, without one, the end of the date. */
  closesAt: number;
}

export interface Holders {
  /** Who holds the assignment now. */
  userId: string;
  /** Who was replaced, and the substitutes who held it from `since` until that was undone. */
  formerHolders: readonly { userId: string; since?: number; until: number }[];
}

export interface HeldShift {
  userId: string;
  startAt: number;
  endAt?: number | null;
}

export interface Attendance {
  /** A shift for the night has started. */
  started: boolean;
  /** Someone is on shift for it. */
  onShift: boolean;
}

/** `awaited`: the planned start has passed and nobody came. `left`: they came and have gone. */
export const NIGHT_STATES = ['upcoming', 'awaited', 'in_progress', 'left', 'over'] as const;
export type NightState = (typeof NIGHT_STATES)[number];

/** Times are local `HH:MM`. The end is the first such time after the start. */
export function nightWindow(
  zone: Zone,
  date: string,
  plannedStart: string | null,
  plannedEnd: string | null,
): NightWindow {
  if (plannedStart === null || plannedEnd === null) {
    const closesAt = localInstant(zone, addDays(date, 1), '00:00');
    return { plannedStartAt: null, plannedEndAt: null, closesAt };
  }
  const plannedStartAt = localInstant(zone, date, plannedStart);
  const endDate = plannedEnd > plannedStart ? date : addDays(date, 1);
  // A start inside the spring clock change moves forward, possibly past the end.
  const plannedEndAt = Math.max(plannedStartAt, localInstant(zone, endDate, plannedEnd));
  return { plannedStartAt, plannedEndAt, closesAt: plannedEndAt };
}

export function windowHolds({ plannedStartAt, closesAt }: NightWindow, at: number): boolean {
  return plannedStartAt !== null && at >= plannedStartAt - EARLY_START && at <= closesAt;
}

/** A former holder keeps the assignment for the shifts that they worked while it was theirs. */
export function holdsAt(night: Holders, { userId, startAt, endAt }: HeldShift): boolean {
  return (
    night.userId === userId ||
    night.formerHolders.some(
      ({ userId: former, since = 0, until }) =>
        former === userId && startAt <= until && since <= (endAt ?? Infinity),
    )
  );
}

export function nightState(night: NightWindow & Attendance, now: number): NightState {
  if (night.onShift) return 'in_progress';
  if (now >= night.closesAt) return 'over';
  if (night.started) return 'left';
  return night.plannedStartAt !== null && now > night.plannedStartAt ? 'awaited' : 'upcoming';
}

/** Whether an edit made now, to the route, a room's status or the threshold, reaches this night. */
export function takesEdits(night: NightWindow & Attendance, now: number): boolean {
  const state = nightState(night, now);
  return state !== 'left' && state !== 'over';
}

/** The instant from which a night is part of the totals: at once if begun, else when it is over. */
export function countsFrom(night: NightWindow & Attendance): number {
  return night.started ? 0 : night.closesAt;
}
