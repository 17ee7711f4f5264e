import type { RoomNight } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../i18n';
import { DateRangeField, List, ListRow, Loading, QueryView, Screen } from '../../ui';
import { RoomSign } from '../../widgets/room-sign';
import { StopOutcome } from '../../widgets/timeline/traces';
import { useReportFilters } from '../../widgets/use-report-filters';
import { useRoom } from '../places/queries';
import { useRoomNights } from '../reports/queries';
import { NightCalendar } from './night-calendar';
import { NightSheet } from './night-sheet';

function NightRow({
  night: { date, stops },
  onOpen,
}: {
  night: RoomNight;
  onOpen: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (stops.length === 0) {
    return <ListRow title={format.day(date)} subtitle={t('roomHistory.nothing')} />;
  }
  const timed = stops.flatMap(({ visit }) => visit?.minutes ?? []);
  return (
    <ListRow
      title={format.day(date)}
      trailing={timed.length > 0 ? format.duration(timed.reduce((a, b) => a + b)) : null}
      onPress={onOpen}
    >
      {stops.map((stop, index) => (
        <StopOutcome key={index} stop={stop} />
      ))}
    </ListRow>
  );
}

/** A room night by night, from the latest. The list itself says whether each was done. */
export function RoomHistory({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [{ from, to }, change] = useReportFilters({ from: addDays(today, -89), to: today });
  const { data: room } = useRoom(roomId);
  const { query, loadMore } = useRoomNights(roomId, { from, to });
  const [opened, open] = useState<RoomNight>();
  return (
    <>
      {room && <RoomSign room={room} size="medium" />}
      <DateRangeField label={t('common.period')} hideLabel value={{ from, to }} onChange={change} />
      <QueryView query={query}>
        {(nights) => (
          <List
            data={nights}
            keyExtractor={({ date }) => date}
            renderItem={({ item }) => <NightRow night={item} onOpen={() => open(item)} />}
            onEndReached={loadMore}
            ListHeaderComponent={<NightCalendar nights={nights} onOpen={open} />}
            ListFooterComponent={query.isFetchingNextPage ? <Loading compact /> : null}
          />
        )}
      </QueryView>
      {opened && <NightSheet night={opened} onClose={() => open(undefined)} />}
    </>
  );
}

export function RoomHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen fill title={t('navigation.room-history')} back="/room-history">
      <RoomHistory roomId={id} />
    </Screen>
  );
}
