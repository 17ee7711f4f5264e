import { breakAt, type Break } from './breaks';
import { groupBy, unique } from './collections';
import { isPlanned, progressOf, type Progress } from './compliance';
import type { ScanFact, ShiftCorrection, ShiftEventFact, SkipFact } from './facts';
import type { NightPlan } from './filling';
import { judgeNights, nextStop, type NightOutcome, type StopOutcome } from './night-outcome';
import { resolveShifts } from './shift-span';
import { stopTakenBack } from './skips';
import { timelineOf, type ShiftFacts, type Timeline } from './timeline';
import { withWorkDates, workDateOf, type DatedShift } from './work-date';
import type { Zone } from './zone';

/** What one person's phone knows. A fact may be listed twice: the first with an id is used. */
export interface OwnWork<P extends NightPlan = NightPlan> {
  events: readonly ShiftEventFact[];
  scans: readonly ScanFact[];
  skips: readonly SkipFact[];
  corrections: readonly (ShiftCorrection & { shiftId: string })[];
  assignments: readonly P[];
  /** Others' shifts on those assignments. */
  colleagueShifts: readonly DatedShift[];
}

export type OwnShift = { id: string; skips: readonly SkipFact[] } & DatedShift &
  ShiftFacts &
  Timeline;

export interface OwnNight<P extends NightPlan = NightPlan> {
  /** Oldest first. */
  shifts: OwnShift[];
  activeShift: OwnShift | null;
  currentBreak: Break | null;
  /** The date that work done now counts for, on shift or not. */
  today: string;
  /** Today's routes that this person holds, in the order in which they are worked. */
  routes: NightOutcome<P>[];
  progress: Progress;
  nextStop: StopOutcome | null;
}

function byShift<T extends { id: string; shiftId: string }>(facts: readonly T[]): Map<string, T[]> {
  const distinct = [...groupBy(facts, ({ id }) => id).values()].map(([first]) => first);
  return groupBy(distinct, ({ shiftId }) => shiftId);
}

function workOrder({ expectedEndAt, assignment }: NightOutcome): number {
  return expectedEndAt ?? assignment.plannedStartAt ?? assignment.closesAt;
}

/** A person's shift, route and progress, by the functions that the server's figures come from. */
export function ownNight<P extends NightPlan>(
  work: OwnWork<P>,
  { userId, zone, now }: { userId: string; zone: Zone; now: number },
): OwnNight<P> {
  const events = byShift(work.events);
  const scans = byShift(work.scans);
  const skips = byShift(work.skips);
  const shiftIds = unique([...events.keys(), ...work.corrections.map(({ shiftId }) => shiftId)]);
  const spans = resolveShifts(
    shiftIds.map((id) => ({
      id,
      userId,
      events: events.get(id) ?? [],
      scans: scans.get(id) ?? [],
      skips: skips.get(id) ?? [],
      correction: work.corrections.find(({ shiftId }) => shiftId === id),
    })),
    now,
  );
  const shifts = withWorkDates(spans, work.assignments, work.colleagueShifts, zone).map(
    (shift) => ({ ...shift, ...timelineOf(shift) }),
  );

  const activeShift = shifts.find(({ state }) => state === 'active') ?? null;
  const everyShift = [...shifts, ...work.colleagueShifts];
  const today =
    activeShift?.workDate ??
    workDateOf({ userId, startAt: now }, work.assignments, everyShift, zone);

  const todays = work.assignments.filter(({ date }) => date === today);
  const routes = judgeNights(todays, shifts, now)
    .filter(({ assignment }) => assignment.userId === userId)
    .sort((a, b) => workOrder(a) - workOrder(b));
  const stops = routes.flatMap((route) => route.stops);
  const underWay = routes.filter(({ onShift }) => onShift).flatMap((route) => route.stops);

  return {
    shifts,
    activeShift,
    currentBreak: activeShift && breakAt(activeShift.breaks, now),
    today,
    routes,
    progress: progressOf(stops),
    nextStop: nextStop(underWay) ?? nextStop(stops),
  };
}

/** The visited stop that "Can't clean" would empty, if it were pressed for this room now. */
export function stopToTakeBack(
  { routes, activeShift }: OwnNight,
  roomId: string,
): StopOutcome | null {
  const ofRoom = routes
    .flatMap(({ stops }) => stops)
    .filter((stop) => stop.roomId === roomId && isPlanned(stop));
  return activeShift && stopTakenBack(ofRoom, activeShift, Infinity);
}
