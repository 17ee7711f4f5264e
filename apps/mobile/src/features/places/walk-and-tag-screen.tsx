import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { EmptyState, ListRow, QueryView, Screen, Section, Status, Text } from '../../ui';
import { BuildingField } from '../../widgets/building-field';
import { useBuilding, useBuildings, useOnlyBuildingId } from './queries';
import { Walk } from './walk';

export function WalkAndTagScreen(): ReactNode {
  const { t } = useTranslation();
  const onlyBuildingId = useOnlyBuildingId();
  const hasNoBuilding = useBuildings().data?.length === 0;
  const { buildingId = onlyBuildingId, floor } = useLocalSearchParams<{
    buildingId?: string;
    floor?: string;
  }>();
  if (buildingId && floor) return <Walk key={floor} buildingId={buildingId} floor={floor} />;
  return (
    <Screen narrow back="/buildings" title={t('places.walk.title')}>
      <Text color="muted">{t('places.walk.intro')}</Text>
      {hasNoBuilding ? (
        <EmptyState
          icon="building"
          title={t('places.noBuildings')}
          message={t('places.noBuildingsHint')}
          action={{
            label: t('places.addBuilding'),
            icon: 'plus',
            onPress: () => router.replace('/buildings?add=1'),
          }}
        />
      ) : (
        <BuildingField
          label={t('common.building')}
          value={buildingId}
          onChange={(id) => router.setParams({ buildingId: id })}
        />
      )}
      {buildingId && <Floors buildingId={buildingId} />}
    </Screen>
  );
}

function Floors({ buildingId }: { buildingId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('places.walk.pickFloor')}>
      <QueryView compact query={useBuilding(buildingId)}>
        {({ floors }) =>
          floors.length === 0 ? (
            <EmptyState
              compact
              icon="door-closed"
              title={t('places.noRooms')}
              message={t('places.noRoomsHint')}
            />
          ) : (
            floors.map(({ floor, rooms, tagged }) => (
              <ListRow
                key={floor}
                icon="layers"
                title={format.floor(floor)}
                trailing={
                  tagged === rooms ? (
                    <Status tone="good" label={t('places.walk.allTagged')} />
                  ) : (
                    t('places.walk.left', { count: rooms - tagged })
                  )
                }
                onPress={() => router.setParams({ floor })}
              />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}
