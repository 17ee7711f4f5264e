import type { PlacedRoom } from '@ronde/client';
import { stopToTakeBack, type StopOutcome } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Row, Section, Sheet, Status } from '../../ui';
import { CantCleanReasons } from '../../widgets/cant-clean';
import { RoomInstructions } from '../../widgets/room-instructions';
import { RoomSign } from '../../widgets/room-sign';
import { useNight } from '../shifts/queries';
import { StopHint, StopStatus } from './stop-row';

interface Props {
  stop: StopOutcome;
  room: PlacedRoom;
  onClose: () => void;
}

export function StopSheet({ stop, room, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const onShift = useNight(({ activeShift }) => activeShift !== null);
  const pending = stop.state === 'pending';
  const takenBack = useNight((night) => stopToTakeBack(night, room.id));
  const takesReason = takenBack ? takenBack === stop : onShift && pending;
  return (
    <Sheet
      title={t('myRoute.stop', { order: stop.order })}
      subtitle={`${t(`vocabulary.covering.${room.floorCovering}`)} · ${format.duration(stop.expectedMinutes)}`}
      onClose={onClose}
    >
      <RoomSign room={room} size="medium" />
      <Row wrap gap="md">
        <StopStatus stop={stop} />
        <StopHint stop={stop} />
        {pending && !stop.skip && stop.deadline !== null && (
          <Status icon="clock" label={t('myRoute.dueBy', { time: format.time(stop.deadline) })} />
        )}
      </Row>
      <RoomInstructions room={room} />
      {takesReason && (
        <Section gap="md" title={t('myRoute.cantClean')}>
          <CantCleanReasons room={room} onSaved={onClose} />
        </Section>
      )}
    </Sheet>
  );
}
