import { groupBy, sumBy } from './collections';
import type { NightOutcome, StopOutcome } from './night-outcome';
import { percentOf } from './statistics';

export interface StopCounts {
  planned: number;
  /** Late visits included. */
  visited: number;
  verified: number;
  late: number;
}

export interface Progress extends StopCounts {
  percent: number | null;
}

export interface StopTotals extends StopCounts {
  /** How many stops have a measured visit, the time that those took, and the time expected. */
  measured: number;
  actualMs: number;
  expectedMinutes: number;
}

/** One person's part of an assignment in one building. */
export interface ComplianceShare extends StopTotals {
  userId: string;
  buildingId: string;
}

export function isPlanned(stop: StopOutcome): boolean {
  return stop.state !== 'not_in_service';
}

function countStops(stops: readonly StopOutcome[]): StopCounts {
  return {
    planned: stops.filter(isPlanned).length,
    visited: stops.filter(({ visit }) => visit).length,
    verified: stops.filter(({ visit }) => visit?.verified).length,
    late: stops.filter(({ state }) => state === 'late').length,
  };
}

export function sumProgress(parts: readonly StopCounts[]): Progress {
  const sum = (count: keyof StopCounts): number => sumBy(parts, (part) => part[count]);
  const [planned, visited] = [sum('planned'), sum('visited')];
  const percent = percentOf(visited, planned);
  return { planned, visited, verified: sum('verified'), late: sum('late'), percent };
}

export function progressOf(stops: readonly StopOutcome[]): Progress {
  return sumProgress([countStops(stops)]);
}

/** A visited stop is its visitor's. The rest fall to whoever holds the assignment now. */
export function answerableFor(stop: StopOutcome, assignment: { userId: string }): string {
  return stop.visit?.userId ?? assignment.userId;
}

export function sharesOf({ assignment, stops }: NightOutcome): ComplianceShare[] {
  const groups = groupBy(
    stops.filter(isPlanned),
    (stop) => `${answerableFor(stop, assignment)} ${stop.buildingId}`,
  );
  return [...groups.values()].map((group) => {
    const measured = group.filter(({ visit }) => visit?.measured);
    return {
      userId: answerableFor(group[0], assignment),
      buildingId: group[0].buildingId,
      ...countStops(group),
      measured: measured.length,
      actualMs: sumBy(measured, ({ visit }) => visit?.durationMs ?? 0),
      expectedMinutes: sumBy(measured, (stop) => stop.expectedMinutes),
    };
  });
}
