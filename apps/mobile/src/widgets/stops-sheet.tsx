import { STOP_FILTERS, type AssignmentTrace, type StopTrace } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n';
import { useModule } from '../runtime';
import {
  ChoiceField,
  DoorPlate,
  EmptyState,
  List,
  ListRow,
  Loading,
  QueryView,
  Section,
  Sheet,
  space,
  Stack,
  Text,
} from '../ui';
import { describeRoom } from './room-sign';
import { ShiftSheet } from './shift-timeline';
import { shiftIdOf, StopOutcome } from './timeline/traces';
import { useReportStops, type StopScope } from '../features/reports/queries';

function NightHeading({ night }: { night: AssignmentTrace }): ReactNode {
  const format = useFormat();
  return (
    <Stack style={{ paddingTop: space.md }}>
      <Section title={night.routeName} aside={format.day(night.date)} />
    </Stack>
  );
}

function StopRow({
  stop,
  onOpen,
}: {
  stop: StopTrace;
  onOpen: (shiftId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { room, userName, visit, expectedMinutes } = stop;
  const shiftId = shiftIdOf(stop);
  return (
    <ListRow
      leading={<DoorPlate number={room.roomNumber} />}
      title={describeRoom(room, format).label}
      subtitle={`${format.floor(room.floor)} · ${userName}`}
      onPress={shiftId ? () => onOpen(shiftId) : undefined}
      trailing={
        visit && expectedMinutes !== null ? (
          <Stack gap="none" align="flex-end">
            <Text tabular>{format.duration(visit.minutes)}</Text>
            <Text variant="caption" color="muted" align="right">
              {t('reports.ofExpected', { duration: format.duration(expectedMinutes) })}
            </Text>
          </Stack>
        ) : null
      }
    >
      <StopOutcome stop={stop} />
    </ListRow>
  );
}

interface Props {
  title: string;
  scope: StopScope;
  onClose: () => void;
}

/** The stops behind a compliance figure, night by night. Each opens the shift that it was part of. */
export function StopsSheet({ title, scope, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasTime = useModule('time');
  const [only, setOnly] = useState(scope.only);
  const [shiftId, setShiftId] = useState<string>();
  const { query, loadMore } = useReportStops({ ...scope, only });
  const filters = STOP_FILTERS.filter((filter) => hasTime || filter !== 'measured');

  return (
    <Sheet wide fill title={title} subtitle={format.dateRange(scope)} onClose={onClose}>
      <ChoiceField
        inline
        hideLabel
        label={t('reports.whichStops')}
        options={(['all', ...filters] as const).map((value) => ({
          value,
          label: t(`reports.only.${value}`),
        }))}
        value={only ?? 'all'}
        onChange={(chosen) => setOnly(chosen === 'all' ? undefined : chosen)}
      />
      <QueryView query={query}>
        {(nights) => (
          <List<AssignmentTrace | StopTrace>
            key={only}
            data={nights.flatMap((night) => [night, ...night.stops])}
            getItemType={(item) => ('stops' in item ? 'night' : 'stop')}
            renderItem={({ item }) =>
              'stops' in item ? (
                <NightHeading night={item} />
              ) : (
                <StopRow stop={item} onOpen={setShiftId} />
              )
            }
            onEndReached={loadMore}
            ListEmptyComponent={<EmptyState icon="list-checks" title={t('reports.noSuchStops')} />}
            ListFooterComponent={query.isFetchingNextPage ? <Loading compact /> : null}
          />
        )}
      </QueryView>
      {shiftId && <ShiftSheet shiftId={shiftId} onClose={() => setShiftId(undefined)} />}
    </Sheet>
  );
}
