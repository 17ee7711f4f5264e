import { useTranslation } from 'react-i18next';
import { useReplacements } from '../../features/replacements/queries';
import { useSchedule } from '../../features/schedule/queries';
import { plannedTimesText } from './planned-times';

/** Who is away on a date, or already has a route, in words and by user id. */
export function useUnavailable(date: string): Map<string, string> {
  const { t } = useTranslation();
  const range = { from: date, to: date };
  const unavailable = new Map<string, string>();
  const { data: replacements = [] } = useReplacements(range);
  const { data: routes = [] } = useSchedule(range);

  for (const { absentUserId } of replacements) unavailable.set(absentUserId, t('schedule.away'));
  for (const { routeName, nights } of routes) {
    for (const entry of nights.flatMap(({ assignments }) => assignments)) {
      const route = [routeName, plannedTimesText(entry)].filter(Boolean).join(' · ');
      unavailable.set(entry.userId, t('schedule.busy', { route }));
    }
  }
  return unavailable;
}
