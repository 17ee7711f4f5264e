import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import {
  DoorPlate,
  EmptyState,
  List,
  ListRow,
  QueryView,
  Screen,
  SearchField,
  useIsDesk,
} from '../../ui';
import { ListAndDetail, useSelection } from '../../widgets/list-and-detail';
import { describeRoom } from '../../widgets/room-sign';
import { useRooms } from '../places/queries';
import { RoomHistory } from './room-history';

export function RoomSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [roomId, open] = useSelection('/room-history');
  const { query, loadMore } = useRooms({ search });

  const nothingFound = search ? (
    <EmptyState icon="search" title={t('ui.noMatch')} message={t('ui.noMatchHint')} />
  ) : (
    <EmptyState
      icon="door-closed"
      title={t('roomHistory.noRooms')}
      message={t('roomHistory.noRoomsHint')}
    />
  );

  const list = (
    <>
      <SearchField
        label={t('roomHistory.search')}
        value={search}
        onChange={setSearch}
        autoFocus={useIsDesk()}
      />
      <QueryView query={query}>
        {(rooms) => (
          <List
            data={rooms}
            keyExtractor={({ id }) => id}
            renderItem={({ item: room }) => {
              const { label, detail } = describeRoom(room, format);
              const current = room.id === roomId;
              return (
                <ListRow
                  leading={<DoorPlate number={room.roomNumber} current={current} />}
                  title={label}
                  subtitle={detail}
                  current={current}
                  onPress={() => open(room.id)}
                />
              );
            }}
            onEndReached={loadMore}
            ListEmptyComponent={nothingFound}
          />
        )}
      </QueryView>
    </>
  );

  const detail = roomId ? (
    <RoomHistory key={roomId} roomId={roomId} />
  ) : (
    <EmptyState
      icon="history"
      title={t('roomHistory.choose')}
      message={t('roomHistory.chooseHint')}
    />
  );

  return (
    <Screen fill title={t('navigation.room-history')}>
      <ListAndDetail list={list} detail={detail} />
    </Screen>
  );
}
