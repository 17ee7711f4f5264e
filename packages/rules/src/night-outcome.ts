import { breakTimeBefore } from './breaks';
import { groupBy } from './collections';
import {
  blankSheet,
  fillSheets,
  type NightPlan,
  type Sheet,
  type Slot,
  type StopWork,
  type WorkedShift,
} from './filling';
import type { Attendance } from './night';
import { MINUTE } from './units';

export const STOP_STATES = ['pending', 'visited', 'late', 'not_in_service'] as const;
export type StopState = (typeof STOP_STATES)[number];

export interface StopOutcome extends StopWork {
  /** Its place in the night's list, from 1. */
  order: number;
  /** Where it is in the assignment's copy, which also holds the stops that were removed. */
  index: number;
  roomId: string;
  buildingId: string;
  expectedMinutes: number;
  /** Every state but `not_in_service` is a planned stop, and `late` counts as visited. */
  state: StopState;
  /** Still pending, and past its deadline. */
  overdue: boolean;
}

export interface NightOutcome<P extends NightPlan = NightPlan> extends Attendance {
  assignment: P;
  stops: StopOutcome[];
  /** The shifts worked for it, oldest first. */
  shiftIds: string[];
  /** When the holder's latest shift should be through it: all expected minutes, and breaks. */
  expectedEndAt: number | null;
}

type Service = { shift: WorkedShift; sheet: Sheet; expectedEndAt: number };

/**
 * Sets the deadlines that one shift owes on one route, `owedBefore` ms of work into the shift.
 * Answers with the work owed once this route is done as well.
 */
function setDeadlines(sheet: Sheet, shift: WorkedShift, owedBefore: number, now: number): number {
  const { userId, lateAfterMinutes } = sheet.plan;
  let owed = owedBefore;
  for (const slot of sheet.slots) {
    const { stop, visit } = slot;
    if (visit ? visit.shiftStartAt < shift.startAt : stop.plan !== 'planned') continue;
    if (visit ? visit.shiftId === shift.id : userId === shift.userId) {
      const rested = breakTimeBefore(shift.breaks, visit?.startAt ?? now);
      slot.deadline = shift.startAt + owed + lateAfterMinutes * MINUTE + rested;
    }
    owed += stop.expectedMinutes * MINUTE;
  }
  return owed;
}

function stateOf({ stop, visit, deadline }: Slot): StopState {
  if (visit) return deadline !== null && visit.startAt > deadline ? 'late' : 'visited';
  return stop.plan === 'planned' ? 'pending' : 'not_in_service';
}

function stopsOf({ slots }: Sheet, now: number): StopOutcome[] {
  return slots
    .map((slot, index) => ({ slot, index }))
    .filter(({ slot }) => slot.visit !== null || slot.stop.plan !== 'removed')
    .map(({ slot, index }, position) => ({
      order: position + 1,
      index,
      roomId: slot.stop.roomId,
      buildingId: slot.stop.buildingId,
      expectedMinutes: slot.stop.expectedMinutes,
      state: stateOf(slot),
      overdue: slot.visit === null && slot.deadline !== null && now > slot.deadline,
      deadline: slot.deadline,
      visit: slot.visit,
      skip: slot.skip,
    }));
}

/**
 * Judges assignments stop by stop, and answers in their order. Pass all the assignments and shifts
 * of the people and dates concerned, since a visit fills only one stop on one route. `now` moves
 * only the deadlines of pending stops: no count depends on it.
 */
export function judgeNights<P extends NightPlan>(
  assignments: readonly P[],
  shifts: readonly WorkedShift[],
  now: number,
): NightOutcome<P>[] {
  const sheets = assignments.map(blankSheet);
  const shiftsByDate = groupBy(shifts, (shift) => shift.workDate);
  const services: Service[] = [];

  for (const [date, ofDate] of groupBy(sheets, ({ plan }) => plan.date)) {
    for (const { shift, served } of fillSheets(ofDate, shiftsByDate.get(date) ?? [])) {
      let owed = 0;
      for (const sheet of served) {
        owed = setDeadlines(sheet, shift, owed, now);
        const expectedEndAt = shift.startAt + owed + breakTimeBefore(shift.breaks, now);
        services.push({ shift, sheet, expectedEndAt });
      }
    }
  }

  const servicesBySheet = groupBy(services, ({ sheet }) => sheet);
  return sheets.map((sheet) => {
    const own: Service[] = servicesBySheet.get(sheet) ?? [];
    const byHolder = own.filter(({ shift }) => shift.userId === sheet.plan.userId);
    return {
      assignment: sheet.plan,
      stops: stopsOf(sheet, now),
      shiftIds: own.map(({ shift }) => shift.id),
      started: own.length > 0,
      onShift: own.some(({ shift }) => shift.state === 'active'),
      expectedEndAt: byHolder.pop()?.expectedEndAt ?? null,
    };
  });
}

/** Where to go next: the first pending stop, leaving those that could not be cleaned for last. */
export function nextStop<S extends { state: StopState; skip: object | null }>(
  stops: readonly S[],
): S | null {
  const pending = stops.filter(({ state }) => state === 'pending');
  return pending.find(({ skip }) => skip === null) ?? pending[0] ?? null;
}
