import type { NightOutcome } from './night-outcome';
import { MINUTE } from './units';

/** `night` is judged as of `caughtUpAt`: the last contact at which the phone had nothing pending. */
export function brokenRouteRules(
  { stops, expectedEndAt }: Pick<NightOutcome, 'stops' | 'expectedEndAt'>,
  caughtUpAt: number,
  overrunMinutes: number,
): ('missed_stop' | 'route_overrun')[] {
  const broken = {
    missed_stop: stops.some(({ state, overdue }) => state === 'late' || overdue),
    route_overrun:
      stops.some(({ state }) => state === 'pending') &&
      caughtUpAt > (expectedEndAt ?? Infinity) + overrunMinutes * MINUTE,
  };
  return (['missed_stop', 'route_overrun'] as const).filter((rule) => broken[rule]);
}

export function startsLate(plannedStartAt: number, thresholdMinutes: number, now: number): boolean {
  return now > plannedStartAt + thresholdMinutes * MINUTE;
}
