import type { RoomDetail } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import {
  Button,
  Row,
  EmptyState,
  ListRow,
  Loading,
  PickerSheet,
  QueryView,
  Sheet,
  Stack,
  useAttempt,
  type Option,
} from '../../ui';
import { BuildingField } from '../../widgets/building-field';
import { describeRoom } from '../../widgets/room-sign';
import { usePickerStatus } from '../../widgets/use-picker-status';
import { useBuilding, useBuildings, useRooms } from '../places/queries';
import type { DraftStop } from './draft';
import { useReadFloor } from './queries';

interface Props {
  stops: readonly DraftStop[];
  onAdd: (rooms: readonly RoomDetail[]) => void;
}

type SheetProps = Props & { onClose: () => void };

export function AddStops({ stops, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const [adding, setAdding] = useState<'rooms' | 'floor'>();
  const sheet: SheetProps = {
    stops,
    onClose: () => setAdding(undefined),
    onAdd: (rooms) => {
      onAdd(rooms);
      setAdding(undefined);
    },
  };
  return (
    <>
      <Row wrap>
        <Button
          style={{ flexGrow: 1 }}
          icon="search"
          label={t('routes.addRooms')}
          onPress={() => setAdding('rooms')}
        />
        <Button
          style={{ flexGrow: 1 }}
          icon="layers"
          label={t('routes.addFloor')}
          onPress={() => setAdding('floor')}
        />
      </Row>
      {adding === 'rooms' && <RoomsSheet {...sheet} />}
      {adding === 'floor' && <FloorSheet {...sheet} />}
    </>
  );
}

function RoomsSheet({ stops, onAdd, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<readonly RoomDetail[]>([]);
  const { query, loadMore } = useRooms({ search });
  const rooms = query.data ?? [];
  const onRoute = new Set(stops.map(({ roomId }) => roomId));

  function toOption(room: RoomDetail): Option {
    const { label, detail } = describeRoom(room, format);
    return {
      value: room.id,
      plate: room.roomNumber,
      label,
      detail: onRoute.has(room.id) ? `${detail} · ${t('routes.alreadyOn')}` : detail,
    };
  }

  function toggle(roomId: string): void {
    const others = picked.filter(({ id }) => id !== roomId);
    setPicked(
      others.length < picked.length
        ? others
        : [...picked, ...rooms.filter(({ id }) => id === roomId)],
    );
  }

  return (
    <PickerSheet
      multiple
      title={t('routes.addRooms')}
      subtitle={t('routes.pickInOrder')}
      options={rooms.map(toOption)}
      chosen={picked.map(({ id }) => id)}
      onPick={({ value }) => toggle(value)}
      onSearch={setSearch}
      onEndReached={loadMore}
      {...usePickerStatus(query)}
      onClose={onClose}
      mainAction={{
        label: picked.length > 0 ? t('routes.addCount', { count: picked.length }) : t('common.add'),
        disabled: picked.length === 0,
        onPress: () => onAdd(picked),
      }}
    />
  );
}

function FloorSheet({ stops, onAdd, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(stops.at(-1)?.room.buildingId ?? null);
  const first = useBuildings().data?.[0];
  const buildingId = chosen ?? first?.id;
  return (
    <Sheet title={t('routes.addFloor')} onClose={onClose}>
      <BuildingField label={t('common.building')} value={buildingId} onChange={setChosen} />
      {buildingId && <Floors buildingId={buildingId} onAdd={onAdd} />}
    </Sheet>
  );
}

function Floors({ buildingId, onAdd }: Pick<Props, 'onAdd'> & { buildingId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const building = useBuilding(buildingId);
  const reading = useReadFloor(buildingId);
  if (reading.isPending) return <Loading />;
  return (
    <QueryView query={building} compact>
      {({ floors }) => (
        <Stack gap="none">
          {floors.length === 0 && (
            <EmptyState compact icon="layers" title={t('ui.nothingToChoose')} />
          )}
          {floors.map(({ floor, rooms }) => (
            <ListRow
              key={floor}
              title={format.floor(floor)}
              trailing={t('routes.roomCount', { count: rooms })}
              onPress={() => attempt(reading.mutateAsync(floor).then(onAdd))}
            />
          ))}
        </Stack>
      )}
    </QueryView>
  );
}
