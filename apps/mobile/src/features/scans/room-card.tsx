import type { PlacedRoom, ReadResult } from '@ronde/client';
import { MINUTE } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useModule } from '../../runtime';
import { Band, DoorPlate, Icon, Row, Stack, Status, Text, tones } from '../../ui';
import { RoomInstructions } from '../../widgets/room-instructions';
import { useNight } from '../shifts/queries';
import { KIND_ICONS, useLatestChoice, useSkipOf } from './choices';

const TONES = { arrive: 'accent', done: 'good', skipped: 'wait' } as const;

interface Props {
  room: PlacedRoom;
  read: ReadResult;
}

export function RoomCard({ room, read }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const showsTime = useModule('time');
  const scan = useLatestChoice(read.scan);
  const spentMs = useNight(
    ({ activeShift }) =>
      activeShift?.visits.findLast(({ scanIds }) => scanIds.includes(scan.id))?.durationMs,
  );
  const skip = useSkipOf(scan);
  const state = skip ? 'skipped' : scan.kind;
  const tone = TONES[state];
  const where = [
    room.buildingName,
    format.floor(room.floor),
    t(`vocabulary.covering.${room.floorCovering}`),
  ];

  return (
    <Stack>
      <Band tone={tone} role="region" aria-label={t('scans.card')} aria-live="polite">
        <Row>
          <Icon name={skip ? 'ban' : KIND_ICONS[scan.kind]} size={26} color={tones[tone].strong} />
          <Stack grow>
            <Text variant="heading" color={tones[tone].strong} tabular>
              {skip
                ? t(`myRoute.skipped.${skip.reason}`)
                : t(`scans.saved.${scan.kind}`, { time: format.time(scan.at) })}
            </Text>
          </Stack>
          {state === 'done' && showsTime && spentMs != null && (
            <Text variant="strong" color="good" tabular>
              {format.duration(spentMs / MINUTE)}
            </Text>
          )}
        </Row>
        <DoorPlate number={room.roomNumber} size="large" current={state === 'arrive'} />
        <Stack gap="xs">
          {room.name !== null && <Text variant="heading">{room.name}</Text>}
          <Text>{where.join(' · ')}</Text>
        </Stack>
        {read.outcome === 'duplicate' && scan === read.scan && (
          <Status filled tone="wait" icon="repeat" label={t('scans.duplicate')} />
        )}
        {skip && <Status tone="wait" icon="nfc" label={t('scans.scanAgain')} />}
        {!scan.inService && (
          <Status filled tone="wait" icon="circle-pause" label={t('scans.notInService')} />
        )}
        {scan.stickerId === null && <Status icon="hand" label={t('scans.manual')} />}
      </Band>
      <RoomInstructions room={room} />
    </Stack>
  );
}
