import type { Replacement, ScheduleRow } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import type { UseQueryResult } from '@tanstack/react-query';
import { useReplacements } from '../../features/replacements/queries';
import { useSchedule } from '../../features/schedule/queries';
import { useToday } from '../../i18n';
import { useModule } from '../../runtime';
import { needsSubstitute, type HeldNight, type RouteNight } from './route-night';

interface Tonight {
  schedule: UseQueryResult<ScheduleRow[]>;
  unassigned: RouteNight[];
  held: HeldNight[];
  /** Those of `held` that need a substitute. */
  missing: HeldNight[];
  replacements: Replacement[];
}

/** Today's nights, and those of an earlier date that are still running after midnight. */
export function useTonight(): Tonight {
  const today = useToday();
  const range = { from: addDays(today, -1), to: today };
  const schedule = useSchedule(range);
  const recorded = useReplacements(range).data ?? [];
  const canReplace = useModule('replacements');
  const nights = (schedule.data ?? []).flatMap((route) =>
    route.nights.map((night) => ({ ...night, route })),
  );
  const unassigned = nights
    .filter(({ uncovered }) => uncovered)
    .map(({ route, date }) => ({ route, date }));
  const held = nights
    .flatMap(({ route, date, assignments }) => assignments.map((entry) => ({ route, date, entry })))
    .filter(({ date, entry }) => date === today || entry.state !== 'over');
  return {
    schedule,
    unassigned,
    held,
    missing: held.filter(({ entry }) => needsSubstitute(entry)),
    replacements: recorded.filter(
      ({ assignmentId }) => canReplace && held.some(({ entry }) => entry.id === assignmentId),
    ),
  };
}
