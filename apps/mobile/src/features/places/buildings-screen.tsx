import { allPages } from '@ronde/client';
import type { BuildingCoverage } from '@ronde/contract';
import { percentOf } from '@ronde/rules';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useApi } from '../../runtime';
import {
  DataTable,
  EmptyState,
  QueryView,
  Screen,
  space,
  Stack,
  Status,
  useAttempt,
  useConfirm,
  type Action,
  type Column,
} from '../../ui';
import { useAskedToAdd } from '../../widgets/use-asked-to-add';
import { BuildingSheet } from './building-sheet';
import { Share, Shares } from './coverage';
import { useRoomActions } from './use-room-actions';
import { usePlacesWrite } from './writing';

export function BuildingsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useApi();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const rooms = useRoomActions();
  const [editing, setEditing] = useState<{ building?: BuildingCoverage } | undefined>(
    useAskedToAdd() ? {} : undefined,
  );
  const buildings = useQuery({
    queryKey: ['places', 'coverage'],
    queryFn: () => allPages((query) => api.listCoverage({ query })),
  });
  const deletion = usePlacesWrite((id: string) => api.deleteBuilding({ params: { id } }));

  async function remove({ id, name }: BuildingCoverage): Promise<void> {
    const question = {
      title: t('places.deleteBuildingQuestion', { name }),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question))
      await attempt(deletion.mutateAsync(id), t('places.buildingDeleted'));
  }

  function actionsOf(building: BuildingCoverage): Action[] {
    const scope = { buildingId: building.id };
    const edit: Action = {
      label: t('places.editBuilding'),
      icon: 'pencil',
      onPress: () => setEditing({ building }),
    };
    if (building.rooms === 0) {
      return [
        edit,
        {
          label: t('places.deleteBuilding'),
          icon: 'trash',
          danger: true,
          onPress: () => remove(building),
        },
      ];
    }
    return [
      edit,
      { label: t('places.activateBuilding'), icon: 'play', onPress: () => rooms.activate(scope) },
      { label: t('places.pauseBuilding'), icon: 'pause', onPress: () => rooms.pause(scope) },
      {
        label: t('places.deleteAllRooms'),
        icon: 'trash',
        danger: true,
        onPress: () => rooms.remove(scope, building.rooms),
      },
    ];
  }

  const shareColumn = (part: 'tagged' | 'active'): Column<BuildingCoverage> => ({
    title: t(`places.${part}`),
    cell: (building) => <Share bare of={building} part={part} />,
    sortBy: (building) => percentOf(building[part], building.rooms),
  });
  const noAddress = <Status tone="wait" label={t('places.noAddress')} />;
  const importing: Action = {
    label: t('places.import'),
    icon: 'upload',
    onPress: () => router.push('/import'),
  };
  const walking: Action = {
    label: t('places.walk.title'),
    icon: 'footprints',
    onPress: () => router.push('/walk-and-tag'),
  };

  return (
    <Screen
      fill
      title={t('places.title')}
      actions={[importing, walking]}
      mainAction={{ label: t('places.addBuilding'), icon: 'plus', onPress: () => setEditing({}) }}
    >
      <QueryView query={buildings}>
        {(rows) => (
          <DataTable
            label={t('places.title')}
            rows={rows}
            rowKey={({ id }) => id}
            columns={[
              {
                title: t('common.building'),
                strong: true,
                flex: 1.3,
                cell: ({ name }) => name,
                sortBy: ({ name }) => name,
              },
              {
                title: t('places.address'),
                wideOnly: true,
                flex: 1.5,
                cell: ({ address }) => address ?? noAddress,
              },
              {
                title: t('places.rooms'),
                width: 100,
                cell: (building) => format.number(building.rooms),
                sortBy: (building) => building.rooms,
              },
              shareColumn('tagged'),
              shareColumn('active'),
            ]}
            phoneRow={(building) => ({
              title: building.name,
              subtitle: building.rooms > 0 ? (building.address ?? noAddress) : t('places.noRooms'),
              children: building.rooms > 0 && (
                <Stack style={{ paddingTop: space.xs }}>
                  <Shares of={building} />
                </Stack>
              ),
            })}
            searchText={({ name, address }) => `${name} ${address ?? ''}`}
            onOpen={({ id }) => router.push(`/buildings/${id}`)}
            actions={actionsOf}
            empty={
              <EmptyState
                icon="building"
                title={t('places.noBuildings')}
                message={t('places.noBuildingsHint')}
              />
            }
          />
        )}
      </QueryView>
      {editing && <BuildingSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
