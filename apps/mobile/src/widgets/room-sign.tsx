import type { RoomLabel } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useFormat, type Format } from '../i18n';
import { DoorPlate, Row, Stack, Text } from '../ui';

interface Props {
  room: Omit<RoomLabel, 'id' | 'buildingId'>;
  size?: 'small' | 'medium';
  /** The room that the person is in or goes to next. */
  current?: boolean;
}

/** The two lines that go beside a room's door plate. */
export function describeRoom(
  room: Props['room'],
  format: Format,
): { label: string; detail: string } {
  const floor = format.floor(room.floor);
  return room.name
    ? { label: room.name, detail: `${room.buildingName} · ${floor}` }
    : { label: room.buildingName, detail: floor };
}

/** Says which room and where: its door plate, its name if it has one, its building and floor. */
export function RoomSign({ room, size = 'small', current }: Props): ReactNode {
  const { label, detail } = describeRoom(room, useFormat());
  const small = size === 'small';
  return (
    <Row gap="md" style={{ flexShrink: 1 }}>
      <DoorPlate number={room.roomNumber} size={size} current={current} />
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text variant={small ? 'strong' : 'heading'}>{label}</Text>
        <Text variant={small ? 'caption' : 'body'} color="muted">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
}
