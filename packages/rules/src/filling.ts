import type { Break } from './breaks';
import { groupBy } from './collections';
import { compareIds, inTimeOrder, type ShiftCorrection, type SkipFact } from './facts';
import { holdsAt, windowHolds, type Holders, type NightWindow } from './night';
import { wasPlannedAt, type NightStop } from './night-stops';
import { isStruckOut, placeInShift } from './shift-span';
import { stopTakenBack, type ShiftWork } from './skips';
import type { Visit } from './visits';
import type { DatedShift } from './work-date';

/** The visit that fills a stop. */
export interface StopVisit extends Visit {
  userId: string;
  shiftId: string;
  shiftStartAt: number;
}

export type StopSkip = Pick<SkipFact, 'shiftId' | 'reason' | 'note' | 'at'>;

/** What happened at a stop. */
export interface StopWork {
  visit: StopVisit | null;
  /** Null while no shift gives it one. */
  deadline: number | null;
  skip: StopSkip | null;
}

/** An assignment, as the rules see it. */
export interface NightPlan extends NightWindow, Holders {
  id: string;
  date: string;
  /** The missed_stop threshold, frozen with the night. */
  lateAfterMinutes: number;
  /** A phone has no colleague's scans, so their work comes to it already judged. */
  stops: readonly (NightStop & { byColleague?: StopWork })[];
}

export interface WorkedShift extends DatedShift, ShiftWork {
  id: string;
  lastFactAt: number;
  breaks: readonly Break[];
  correction?: ShiftCorrection | null;
}

export interface Slot extends StopWork {
  stop: NightStop;
}

/** One assignment's stops while they are being filled. */
export interface Sheet<P extends NightPlan = NightPlan> {
  plan: P;
  slots: Slot[];
  slotsByRoom: Map<string, Slot[]>;
}

/** A shift with the routes that it may serve, and those it has begun, in that order. */
interface Round {
  shift: WorkedShift;
  held: Sheet[];
  begun: Sheet[];
}

export function blankSheet<P extends NightPlan>(plan: P): Sheet<P> {
  const slots = plan.stops.map((stop) => ({
    stop,
    visit: null,
    deadline: null,
    skip: null,
    ...stop.byColleague,
  }));
  return { plan, slots, slotsByRoom: groupBy(slots, ({ stop }) => stop.roomId) };
}

/** 0 for a route that is due in this shift, 1 for one at another time of day, 2 if handed over. */
function remoteness(plan: NightPlan, shift: WorkedShift): number {
  if (plan.userId !== shift.userId) return 2;
  const { plannedStartAt } = plan;
  if (plannedStartAt === null || windowHolds(plan, shift.startAt)) return 0;
  const reached = plannedStartAt <= (shift.endAt ?? shift.lastFactAt);
  return reached && plannedStartAt >= shift.startAt ? 0 : 1;
}

function startRound(shift: WorkedShift, sheets: readonly Sheet[]): Round {
  const held = sheets
    .filter(({ plan }) => holdsAt(plan, shift))
    .sort(
      ({ plan: a }, { plan: b }) =>
        remoteness(a, shift) - remoteness(b, shift) ||
        (a.plannedStartAt ?? a.closesAt) - (b.plannedStartAt ?? b.closesAt) ||
        compareIds(a.id, b.id),
    );
  return { shift, held, begun: [] };
}

function emptySlots(sheet: Sheet, roomId: string, at: number): Slot[] {
  const slots = sheet.slotsByRoom.get(roomId) ?? [];
  return slots.filter(({ stop, visit }) => visit === null && wasPlannedAt(stop, at));
}

function fill({ shift, held, begun }: Round, visit: Visit): void {
  for (const sheet of [...begun, ...held]) {
    const [slot] = emptySlots(sheet, visit.roomId, visit.startAt);
    if (!slot) continue;
    slot.visit = { userId: shift.userId, shiftId: shift.id, shiftStartAt: shift.startAt, ...visit };
    slot.skip = null;
    if (!begun.includes(sheet)) begun.push(sheet);
    return;
  }
}

function takeBack({ shift, held }: Round, { roomId, at }: SkipFact): void {
  const slots = held
    .flatMap(({ slotsByRoom }) => slotsByRoom.get(roomId) ?? [])
    .filter(({ stop, visit }) => visit !== null || wasPlannedAt(stop, at));
  const slot = stopTakenBack(slots, shift, at);
  if (slot) slot.visit = null;
}

/** A reason goes to the first missed stop of its room that has none, or else replaces the last. */
function explain({ held }: Round, { shiftId, roomId, reason, note, at }: SkipFact): void {
  const slots = held.flatMap((sheet) => emptySlots(sheet, roomId, at));
  const slot = slots.find(({ skip }) => skip === null) ?? slots[slots.length - 1];
  if (slot && at >= (slot.skip?.at ?? at)) slot.skip = { shiftId, reason, note, at };
}

/**
 * Writes one work date's visits and reasons onto its sheets. Answers with the routes that each
 * shift serves, in the order in which they follow on from one another.
 */
export function fillSheets(
  sheets: readonly Sheet[],
  shifts: readonly WorkedShift[],
): { shift: WorkedShift; served: Sheet[] }[] {
  const rounds = shifts
    .filter((shift) => !isStruckOut(shift))
    .sort((a, b) => a.startAt - b.startAt || compareIds(a.id, b.id))
    .map((shift) => startRound(shift, sheets));

  const visits = rounds
    .flatMap((round) => round.shift.visits.map((visit) => ({ round, visit, at: visit.startAt })))
    .filter(({ visit }) => visit.inService);
  const skips = rounds.flatMap((round) =>
    inTimeOrder(round.shift.skips)
      .filter((skip) => placeInShift(round.shift, skip))
      .map((skip) => ({ round, skip, at: skip.at })),
  );

  for (const step of [...visits, ...skips].sort((a, b) => a.at - b.at)) {
    if ('visit' in step) fill(step.round, step.visit);
    else takeBack(step.round, step.skip);
  }
  for (const { round, skip } of skips) explain(round, skip);

  return rounds.map(({ shift, held, begun }) => {
    const nearest = Math.min(...held.map(({ plan }) => remoteness(plan, shift)));
    const waiting = held.filter(
      (sheet) => !begun.includes(sheet) && remoteness(sheet.plan, shift) === nearest,
    );
    return { shift, served: [...begun, ...waiting] };
  });
}
