import type { WorkedHours } from '@ronde/rules';
import { fingerprint } from '../../ids';
import type { PaidShift } from './paid-shifts';
import type { ShiftToPay } from './queries';

function digest(value: unknown): string {
  return fingerprint(JSON.stringify(value)).slice(0, 22);
}

/** The hours alone, with their fields in a fixed order. */
export function workedHoursOf({ startAt, endAt, state, breaks }: WorkedHours): WorkedHours {
  return {
    startAt,
    endAt,
    state,
    breaks: breaks.map((taken) => ({
      startAt: taken.startAt,
      endAt: taken.endAt,
      minutes: taken.minutes,
    })),
  };
}

function contentOf(shift: ShiftToPay): unknown[] {
  const { id, workDate, factCount, correction } = shift;
  return [id, workDate, workedHoursOf(shift), factCount, correction !== null];
}

/** Changes with the shift's hours or date, and whenever data for it arrives. */
export function versionOf(shift: ShiftToPay): string {
  return digest(contentOf(shift));
}

/** What an approval vouches for. */
export function sealOf(shift: PaidShift): string {
  return digest([versionOf(shift), shift.paidMs, shift.overtimeMs]);
}

/** Names exactly what approving these shifts in bulk would approve. */
export function versionOfAll(shifts: PaidShift[]): string {
  return digest(shifts.map((shift) => [contentOf(shift), shift.paidMs, shift.overtimeMs]));
}
