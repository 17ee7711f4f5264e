import type { ScheduleRow } from '@ronde/contract';
import type { HeldNight, RouteNight } from '../../widgets/planning/route-night';

/** What the desk's grid and the phone's list both draw. */
export interface WeekProps {
  routes: readonly ScheduleRow[];
  dates: readonly string[];
  /** The day that a phone shows. */
  date: string;
  onDate: (date: string) => void;
  onAssign: (night: RouteNight) => void;
  onOpen: (night: HeldNight) => void;
}

/** On one date, or on all of them. */
export function countUncovered(routes: readonly ScheduleRow[], date?: string): number {
  return routes
    .flatMap(({ nights }) => nights)
    .filter((night) => night.uncovered && night.date === (date ?? night.date)).length;
}
