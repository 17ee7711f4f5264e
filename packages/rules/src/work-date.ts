import { addDays } from './calendar';
import { compareIds } from './facts';
import { holdsAt, windowHolds, type HeldShift, type Holders, type NightWindow } from './night';
import { isWithinShift, type ShiftSpan } from './shift-span';
import { HOUR } from './units';
import { localDate, type Zone } from './zone';

const HANDOVER_GAP = 2 * HOUR;

/** A work date is at most this many days from the local date of the shift's start. */
export const WORK_DATE_REACH = 2;

export interface DatedShift extends ShiftSpan {
  userId: string;
  workDate: string;
}

type DatedNight = NightWindow & Holders & { date: string };

function carriesOver(shift: ShiftSpan, at: number): boolean {
  if (isWithinShift(shift, at)) return true;
  return shift.state === 'ended' && shift.startAt <= at && at - (shift.endAt ?? at) < HANDOVER_GAP;
}

/**
 * The date that a shift belongs to. `earlierShifts` are those begun before it, by this person and
 * by whoever shares an assignment with them.
 */
export function workDateOf(
  { userId, startAt, endAt }: HeldShift,
  assignments: readonly DatedNight[],
  earlierShifts: readonly DatedShift[],
  zone: Zone,
): string {
  const held = assignments
    .filter((night) => holdsAt(night, { userId, startAt, endAt }))
    .sort((a, b) => compareIds(a.date, b.date));

  const distance = (night: DatedNight): number => Math.abs((night.plannedStartAt ?? 0) - startAt);
  const [planned] = held
    .filter((night) => windowHolds(night, startAt))
    .sort((a, b) => distance(a) - distance(b) || compareIds(a.date, b.date));
  if (planned) return planned.date;

  const today = localDate(zone, startAt);
  const recent = earlierShifts.filter((shift) => carriesOver(shift, startAt));
  const continued = held.find(
    (night) =>
      recent.some((shift) => shift.workDate === night.date && holdsAt(night, shift)) &&
      night.date >= addDays(today, -WORK_DATE_REACH),
  );
  return continued?.date ?? today;
}

/** Dates several shifts, oldest first, since each can carry its date over to the next. */
export function withWorkDates<T extends ShiftSpan & { id: string; userId: string }>(
  shifts: readonly T[],
  assignments: readonly DatedNight[],
  alreadyDated: readonly DatedShift[],
  zone: Zone,
): (T & DatedShift)[] {
  const known = [...alreadyDated];
  return [...shifts]
    .sort((a, b) => a.startAt - b.startAt || compareIds(a.id, b.id))
    .map((shift) => {
      const dated = { ...shift, workDate: workDateOf(shift, assignments, known, zone) };
      known.push(dated);
      return dated;
    });
}
