import type { Room } from '@ronde/contract';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '../ui';

export function RoomInstructions({ room }: { room: Pick<Room, 'instructions'> }): ReactNode {
  return (
    room.instructions !== null && (
      <Row gap="md" align="flex-start">
        <Icon name="list-checks" size={24} color="muted" />
        <Text variant="lead" weight="regular">
          {room.instructions}
        </Text>
      </Row>
    )
  );
}
