import { date, id, type DateRange, type ReportQuery } from '@ronde/contract';
import { router, useLocalSearchParams } from 'expo-router';

type Changes = { [Name in keyof ReportQuery]?: string | null };

/** Filters kept in the address, so that a view can be reloaded or sent. One that is garbled is ignored. */
export function useReportFilters(usual: DateRange): [ReportQuery, (changes: Changes) => void] {
  const params = useLocalSearchParams();
  const filters = {
    from: date.safeParse(params.from).data ?? usual.from,
    to: date.safeParse(params.to).data ?? usual.to,
    userId: id.safeParse(params.userId).data,
    buildingId: id.safeParse(params.buildingId).data,
  };
  return [
    filters,
    (changes) =>
      router.setParams(
        Object.fromEntries(
          Object.entries(changes).map(([name, value]) => [name, value ?? undefined]),
        ),
      ),
  ];
}
