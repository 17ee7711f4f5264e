import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { List, ListRow, Loading, QueryView, Sheet } from '../../ui';
import { ShiftSheet } from '../../widgets/shift-timeline';
import { hoursOf, ShiftFlags } from '../../widgets/timeline/flags';
import { useReportShifts, type ShiftScope } from './queries';

interface Props {
  title: string;
  scope: ShiftScope;
  onClose: () => void;
}

/** The shifts whose minutes add up to a figure. Each opens its rooms and scans. */
export function ShiftsSheet({ title, scope, onClose }: Props): ReactNode {
  const format = useFormat();
  const [shiftId, setShiftId] = useState<string>();
  const { query, loadMore } = useReportShifts(scope);
  return (
    <Sheet wide fill title={title} subtitle={format.dateRange(scope)} onClose={onClose}>
      <QueryView query={query}>
        {(shifts) => (
          <List
            data={shifts}
            keyExtractor={({ id }) => id}
            renderItem={({ item: shift }) => (
              <ListRow
                title={shift.userName}
                subtitle={`${format.day(shift.workDate)} · ${hoursOf(shift, format)}`}
                trailing={format.duration(shift.minutes)}
                onPress={() => setShiftId(shift.id)}
              >
                <ShiftFlags shift={shift} />
              </ListRow>
            )}
            onEndReached={loadMore}
            ListFooterComponent={query.isFetchingNextPage ? <Loading compact /> : null}
          />
        )}
      </QueryView>
      {shiftId && <ShiftSheet shiftId={shiftId} onClose={() => setShiftId(undefined)} />}
    </Sheet>
  );
}
