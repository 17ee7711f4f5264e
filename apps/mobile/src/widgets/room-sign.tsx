import type { RoomLabel } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useFormat } from '../i18n';
import { DoorPlate, Row, Stack, Text } from '../ui';

interface Props {
  room: Omit<RoomLabel, 'id' | 'buildingId'>;
  size?: 'small' | 'medium';
}

/** Says which room and where: its door plate, its name if it has one, its building and floor. */
export function RoomSign({ room, size = 'small' }: Props): ReactNode {
  const floor = useFormat().floor(room.floor);
  const small = size === 'small';
  return (
    <Row gap="md" style={{ flexShrink: 1 }}>
      <DoorPlate number={room.roomNumber} size={size} />
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text variant={small ? 'strong' : 'heading'}>{room.name ?? room.buildingName}</Text>
        <Text variant={small ? 'caption' : 'body'} color="muted">
          {room.name ? `${room.buildingName} · ${floor}` : floor}
        </Text>
      </Stack>
    </Row>
  );
}
