import type { RoomDetail } from '@ronde/contract';
import type { RolloutStatus } from '@ronde/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../runtime';
import {
  Banner,
  Facts,
  goBack,
  QueryView,
  Screen,
  Section,
  Segmented,
  Text,
  useAttempt,
  type Action,
} from '../../ui';
import { RoomSign } from '../../widgets/room-sign';
import { useRoom } from './queries';
import { useRolloutOptions } from './rollout';
import { RoomSheet } from './room-sheet';
import { RoomStickers } from './room-stickers';
import { useRoomActions } from './use-room-actions';
import { usePlacesWrite } from './writing';

export function RoomScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRoom(useLocalSearchParams<{ id: string }>().id);
  const { remove } = useRoomActions();
  const [sheet, setSheet] = useState<'edit' | 'add'>();
  const close = (): void => setSheet(undefined);
  const live = query.data?.archived ? undefined : query.data;

  const actionsOf = ({ id, buildingId }: RoomDetail): Action[] => [
    { label: t('places.editRoom'), icon: 'pencil', onPress: () => setSheet('edit') },
    {
      label: t('places.deleteRoom'),
      icon: 'trash',
      danger: true,
      async onPress() {
        if (await remove({ buildingId, roomIds: [id] }, 1)) goBack(`/buildings/${buildingId}`);
      },
    },
  ];

  return (
    <Screen
      narrow
      back={query.data ? `/buildings/${query.data.buildingId}` : '/buildings'}
      title={query.data ? t('places.room', { number: query.data.roomNumber }) : t('common.room')}
      actions={live && actionsOf(live)}
      mainAction={
        live && { label: t('places.addAnotherRoom'), icon: 'plus', onPress: () => setSheet('add') }
      }
    >
      <QueryView query={query}>
        {(room) => (
          <>
            <RoomSign room={room} size="medium" />
            {room.archived ? (
              <Banner
                icon="archive"
                title={t('common.archived')}
                message={t('places.archivedHint')}
              />
            ) : (
              <>
                <RoomStickers room={room} covered={sheet !== undefined} />
                <RolloutSection room={room} />
              </>
            )}
            <Section title={t('places.details')}>
              <Facts
                items={[
                  {
                    label: t('places.covering'),
                    value: t(`vocabulary.covering.${room.floorCovering}`),
                  },
                  {
                    label: t('places.where'),
                    value: t(room.indoor ? 'places.indoor' : 'places.outdoor'),
                  },
                  { label: t('places.network'), value: room.noSignal && t('places.noSignal') },
                  { label: t('places.instructions'), value: room.instructions },
                ]}
              />
            </Section>
            {sheet === 'edit' && <RoomSheet room={room} onClose={close} />}
            {sheet === 'add' && (
              <RoomSheet
                room={{
                  buildingId: room.buildingId,
                  floor: room.floor,
                  floorCovering: room.floorCovering,
                }}
                onAdded={({ id }) => router.replace(`/rooms/${id}`)}
                onClose={close}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RolloutSection({ room }: { room: RoomDetail }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const attempt = useAttempt();
  const change = usePlacesWrite((rolloutStatus: RolloutStatus) =>
    api.updateRoom({ params: room, body: { rolloutStatus } }),
  );
  const status = change.isPending ? change.variables : room.rolloutStatus;
  return (
    <Section title={t('places.rollout')} gap="md">
      <Segmented
        label={t('places.rollout')}
        options={useRolloutOptions()}
        value={status}
        onChange={(value) => void attempt(change.mutateAsync(value))}
      />
      <Text color="muted">{t(`places.rolloutHint.${status}`)}</Text>
    </Section>
  );
}
