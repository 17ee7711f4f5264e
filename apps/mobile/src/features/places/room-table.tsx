import type { RoomDetail, RoomScope } from '@ronde/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import {
  Band,
  Button,
  DataTable,
  DoorPlate,
  EmptyState,
  IconButton,
  QueryView,
  Row,
  SearchField,
  space,
  Stack,
  Status,
  Text,
  useIsDesk,
  useIsWide,
} from '../../ui';
import { useRooms } from './queries';
import { Rollout } from './rollout';
import { useRoomActions } from './use-room-actions';

interface Props {
  buildingId: string;
  floor?: string;
  /** Shown above the rooms. */
  summary: ReactNode;
}

export function RoomTable({ buildingId, floor, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isDesk = useIsDesk();
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set());
  const { query, loadMore } = useRooms({ buildingId, floor, search });
  const stickersOf = ({ stickers }: RoomDetail): string =>
    stickers.length > 0
      ? t('places.stickerCount', { count: stickers.length })
      : t('places.noSticker');
  const selectionBand = selected.size > 0 && (
    <SelectionBand
      scope={{ buildingId, roomIds: [...selected] }}
      count={selected.size}
      onDone={() => setSelected(new Set())}
    />
  );

  return (
    <>
      {isDesk && (selectionBand || summary)}
      <Stack style={isDesk && { width: 320 }}>
        <SearchField label={t('places.searchRooms')} value={search} onChange={setSearch} />
      </Stack>
      <QueryView query={query}>
        {(rooms) => (
          <DataTable
            label={t('places.rooms')}
            rows={rooms}
            rowKey={({ id }) => id}
            columns={[
              {
                title: t('common.room'),
                width: isWide ? 144 : 112,
                cell: (room) => <DoorPlate number={room.roomNumber} />,
              },
              { title: t('common.name'), strong: true, flex: 2, cell: (room) => room.name },
              {
                title: t('common.floor'),
                wideOnly: true,
                cell: (room) => format.floor(room.floor),
              },
              {
                title: t('places.covering'),
                wideOnly: true,
                cell: (room) => t(`vocabulary.covering.${room.floorCovering}`),
              },
              {
                title: t('places.stickers'),
                flex: 1.4,
                cell: (room) => (
                  <Status
                    label={stickersOf(room)}
                    {...(room.stickers.length > 0 ? { icon: 'nfc' } : { tone: 'wait' })}
                  />
                ),
              },
              {
                title: t('places.rollout'),
                flex: 1.2,
                cell: (room) => <Rollout status={room.rolloutStatus} />,
              },
            ]}
            phoneRow={(room) => ({
              leading: <DoorPlate number={room.roomNumber} />,
              title: room.name ?? t('places.room', { number: room.roomNumber }),
              subtitle: floor
                ? stickersOf(room)
                : `${format.floor(room.floor)} · ${stickersOf(room)}`,
              children: <Rollout status={room.rolloutStatus} />,
            })}
            phoneIntro={!search && summary}
            selection={{ keys: selected, onChange: setSelected }}
            onOpen={({ id }) => router.push(`/rooms/${id}`)}
            onEndReached={loadMore}
            loadingMore={query.isFetchingNextPage}
            empty={
              <EmptyState
                compact
                icon="search"
                title={t('ui.noMatch')}
                message={t('ui.noMatchHint')}
              />
            }
          />
        )}
      </QueryView>
      {!isDesk && selectionBand}
    </>
  );
}

function SelectionBand({
  scope,
  count,
  onDone,
}: {
  scope: RoomScope;
  count: number;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const { activate, pause, remove, busy } = useRoomActions();
  const finish = async (work: Promise<boolean>): Promise<void> => {
    if (await work) onDone();
  };
  return (
    <Band
      tone="accent"
      style={isDesk ? { flexDirection: 'row', alignItems: 'center' } : { marginBottom: space.md }}
    >
      <Text variant="heading" style={{ flexGrow: 1 }}>
        {t('places.selected', { count })}
      </Text>
      <Row>
        <Button
          icon="play"
          label={t('places.activate')}
          disabled={busy}
          onPress={() => finish(activate(scope))}
          style={{ flexGrow: 1 }}
        />
        <Button
          icon={isDesk ? 'pause' : undefined}
          label={t('places.pause')}
          disabled={busy}
          onPress={() => finish(pause(scope))}
        />
        <IconButton
          icon="trash"
          label={t('common.delete')}
          danger
          disabled={busy}
          onPress={() => finish(remove(scope, count))}
        />
      </Row>
    </Band>
  );
}
