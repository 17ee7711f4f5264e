import type { StopOutcome } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaces } from '../features/shifts/queries';
import { Row, Stack, Status } from '../ui';
import { RoomSign } from './room-sign';

interface Props {
  stop: StopOutcome;
  size?: 'small' | 'medium';
  /** In blue, where it is what the screen is about. */
  current?: boolean;
  aside?: ReactNode;
}

/** Where to go. Once only rooms that could not be cleaned are left, it says so. */
export function NextStop({ stop, aside, ...sign }: Props): ReactNode {
  const { t } = useTranslation();
  const room = usePlaces().room(stop.roomId);
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Status
          tone={sign.current ? 'accent' : 'neutral'}
          icon={stop.skip ? 'repeat' : 'arrow-right'}
          label={t(stop.skip ? 'myRoute.tryAgain' : 'myRoute.next')}
        />
        {aside}
      </Row>
      {room && <RoomSign room={room} {...sign} />}
    </Stack>
  );
}
