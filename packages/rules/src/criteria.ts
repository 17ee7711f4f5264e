import { sumBy } from './collections';
import type { StopTotals } from './compliance';
import { percentOf } from './statistics';
import { MINUTE } from './units';

export const CRITERIA = ['compliance', 'onTime', 'verified', 'time'] as const;
export type Criterion = (typeof CRITERIA)[number];

/** Percentages to reach, except `timeTolerance`: how far actual minutes may stray from expected. */
export type Targets = Record<'compliance' | 'onTime' | 'verified' | 'timeTolerance', number>;

export interface Score {
  part: number;
  whole: number;
  percent: number | null;
  /** Null when there is nothing to judge, or it is too early to tell. */
  met: boolean | null;
}

export function addTotals(rows: readonly StopTotals[]): StopTotals {
  const sum = (field: keyof StopTotals): number => sumBy(rows, (row) => row[field]);
  return {
    planned: sum('planned'),
    visited: sum('visited'),
    verified: sum('verified'),
    late: sum('late'),
    measured: sum('measured'),
    actualMs: sum('actualMs'),
    expectedMinutes: sum('expectedMinutes'),
  };
}

/** The rounded percentage is judged, so a verdict never contradicts the figure beside it. */
function score(part: number, whole: number, meets: (percent: number) => boolean): Score {
  const percent = percentOf(part, whole);
  return { part, whole, percent, met: percent === null ? null : meets(percent) };
}

/**
 * `remaining` counts the stops that people on shift have yet to visit. A target that those can
 * still reach is neither met nor missed.
 */
export function judgeTotals(
  totals: StopTotals,
  targets: Targets,
  remaining: number,
): Record<Criterion, Score> {
  const { planned, visited, verified, late, actualMs, expectedMinutes } = totals;
  const isNearExpected = (percent: number): boolean =>
    Math.abs(percent - 100) <= targets.timeTolerance;

  function atLeast(target: number, part: number, whole: number, finalWhole = whole): Score {
    const reaches = (percent: number): boolean => percent >= target;
    const soFar = score(part, whole, reaches);
    const atBest = score(part + remaining, finalWhole, reaches);
    return !soFar.met && atBest.met ? { ...soFar, met: null } : soFar;
  }

  return {
    compliance: atLeast(targets.compliance, visited, planned),
    onTime: atLeast(targets.onTime, visited - late, visited, visited + remaining),
    verified: atLeast(targets.verified, verified, planned),
    time: {
      ...score(actualMs, expectedMinutes * MINUTE, isNearExpected),
      part: actualMs / MINUTE,
      whole: expectedMinutes,
    },
  };
}
