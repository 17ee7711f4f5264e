import type { ScheduleRow } from '@ronde/contract';
import type { HeldNight, RouteNight } from './route-night';

interface Tonight {
  unassigned: RouteNight[];
  held: HeldNight[];
}

/** Today's nights, and those of an earlier date that are still running after midnight. */
export function tonightOf(routes: readonly ScheduleRow[], today: string): Tonight {
  const nights = routes.flatMap((route) => route.nights.map((night) => ({ ...night, route })));
  return {
    unassigned: nights
      .filter(({ uncovered }) => uncovered)
      .map(({ route, date }) => ({ route, date })),
    held: nights
      .flatMap(({ route, date, assignments }) =>
        assignments.map((entry) => ({ route, date, entry })),
      )
      .filter(({ date, entry }) => date === today || entry.state !== 'over'),
  };
}
