import type { BuildingDetail } from '@ronde/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Band,
  Button,
  EmptyState,
  QueryView,
  Row,
  Screen,
  Stack,
  useIsDesk,
  type Action,
} from '../../ui';
import { BuildingSheet } from './building-sheet';
import { Shares } from './coverage';
import { FloorFilter } from './floor-filter';
import { useBuilding } from './queries';
import { RoomSheet } from './room-sheet';
import { RoomTable } from './room-table';
import { useRoomActions } from './use-room-actions';

export function BuildingScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBuilding(id);
  const [chosenFloor, setFloor] = useState<string>();
  const [sheet, setSheet] = useState<'building' | 'room'>();
  const close = (): void => setSheet(undefined);
  // A floor goes when its last room does.
  const floor = query.data?.floors.find((one) => one.floor === chosenFloor)?.floor;

  const importing: Action = {
    label: t('places.import'),
    icon: 'upload',
    onPress: () => router.push({ pathname: '/import', params: { building: query.data?.name } }),
  };
  const actions: Action[] = [
    {
      label: t('places.walk.title'),
      icon: 'footprints',
      onPress: () =>
        router.push({
          pathname: '/walk-and-tag',
          params: { buildingId: id, ...(floor && { floor }) },
        }),
    },
    { label: t('places.editBuilding'), icon: 'pencil', onPress: () => setSheet('building') },
  ];

  return (
    <Screen
      fill
      back="/buildings"
      title={query.data?.name ?? t('common.building')}
      subtitle={query.data?.address ?? undefined}
      actions={query.data && actions}
      mainAction={
        query.data && { label: t('places.addRoom'), icon: 'plus', onPress: () => setSheet('room') }
      }
    >
      <QueryView query={query}>
        {(building) =>
          building.rooms === 0 ? (
            <EmptyState
              icon="door-closed"
              title={t('places.noRooms')}
              message={t('places.noRoomsHint')}
              action={importing}
            />
          ) : (
            <>
              <FloorFilter floors={building.floors} value={floor} onChange={setFloor} />
              <RoomTable
                key={floor}
                buildingId={id}
                floor={floor}
                summary={<RolloutBand building={building} floor={floor} />}
              />
            </>
          )
        }
      </QueryView>
      {sheet === 'building' && <BuildingSheet building={query.data} onClose={close} />}
      {sheet === 'room' && (
        <RoomSheet
          room={{ buildingId: id, floor }}
          onAdded={(room) => router.push(`/rooms/${room.id}`)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

function RolloutBand({ building, floor }: { building: BuildingDetail; floor?: string }): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const { activate, pause, busy } = useRoomActions();
  const coverage = building.floors.find((one) => one.floor === floor) ?? building;
  const scope = { buildingId: building.id, floor };
  return (
    <Band
      gap={isDesk ? 'xxl' : 'md'}
      style={isDesk && { flexDirection: 'row', alignItems: 'center' }}
    >
      <Stack grow={isDesk}>
        <Shares of={coverage} />
      </Stack>
      <Row>
        <Button
          icon="play"
          label={t(floor ? 'places.activateFloor' : 'places.activateBuilding')}
          disabled={busy || coverage.active === coverage.rooms}
          onPress={() => activate(scope)}
          style={{ flexGrow: 1, flexShrink: 1 }}
        />
        <Button
          icon={isDesk ? 'pause' : undefined}
          label={t('places.pause')}
          disabled={busy || coverage.active === 0}
          onPress={() => pause(scope)}
        />
      </Row>
    </Band>
  );
}
