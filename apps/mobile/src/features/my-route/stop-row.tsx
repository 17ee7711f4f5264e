import type { StopOutcome, StopState } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n';
import { DoorPlate, ListRow, Section, space, Status, type IconName, type Tone } from '../../ui';
import type { RouteLine } from './route-lines';

const LOOKS: Record<StopState, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'circle-dashed' },
  visited: { tone: 'good', icon: 'circle-check' },
  late: { tone: 'wait', icon: 'clock' },
  not_in_service: { tone: 'neutral', icon: 'circle-pause' },
};

export function StopStatus({ stop }: { stop: StopOutcome }): ReactNode {
  const { t } = useTranslation();
  if (stop.skip) return null;
  return <Status {...LOOKS[stop.state]} label={t(`myRoute.state.${stop.state}`)} />;
}

/** Why a stop was not cleaned, in place of its state, or else that it is overdue. */
export function StopHint({ stop: { skip, overdue } }: { stop: StopOutcome }): ReactNode {
  const { t } = useTranslation();
  if (skip) return <Status tone="wait" icon="ban" label={t(`myRoute.skipped.${skip.reason}`)} />;
  return overdue && <Status tone="wait" icon="hourglass" label={t('myRoute.overdue')} />;
}

interface Props {
  line: RouteLine;
  isNext: boolean;
  onPress: () => void;
}

export function StopRow({ line, isNext, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stop, room, opensFloor, routeName } = line;
  const details = [
    isNext && t('myRoute.next'),
    format.duration(stop.expectedMinutes),
    stop.visit && t('scans.saved.arrive', { time: format.time(stop.visit.startAt) }),
  ];
  return (
    <>
      {room && opensFloor && (
        <View style={{ paddingTop: space.sm }}>
          {routeName !== undefined && <Status tone="accent" icon="route" label={routeName} />}
          <Section title={format.floor(room.floor)} aside={room.buildingName} />
        </View>
      )}
      <ListRow
        current={isNext}
        leading={room && <DoorPlate number={room.roomNumber} current={isNext} />}
        title={
          room
            ? (room.name ?? t(`vocabulary.covering.${room.floorCovering}`))
            : t('myRoute.removedRoom')
        }
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<StopStatus stop={stop} />}
        onPress={room && onPress}
      >
        <StopHint stop={stop} />
      </ListRow>
    </>
  );
}
