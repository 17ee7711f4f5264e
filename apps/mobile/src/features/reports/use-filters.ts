import { addDays } from '@ronde/rules';
import { useToday } from '../../i18n';
import { useReportFilters } from '../../widgets/use-report-filters';

/** A report opens on the last seven days. */
export function useFilters(): ReturnType<typeof useReportFilters> {
  const today = useToday();
  return useReportFilters({ from: addDays(today, -6), to: today });
}
