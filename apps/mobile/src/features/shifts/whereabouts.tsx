import { MINUTE, openingScan, SECOND, type Break } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../i18n';
import { Band, Stack, Status, Text, useIsShort } from '../../ui';
import { RoomSign } from '../../widgets/room-sign';
import { useNight, usePlaces } from './queries';

/** The one thing to know now: the break that is running, or where to go. */
export function Whereabouts(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isShort = useIsShort();
  const places = usePlaces();
  const { activeShift, currentBreak, nextStop } = useNight((night) => night);
  if (currentBreak) return <BreakClock taken={currentBreak} />;

  const opening = openingScan(activeShift?.scans ?? []);
  const here = opening && places.room(opening.roomId);
  const next = nextStop && places.room(nextStop.roomId);
  const inRoom =
    here && t('shifts.inRoom', { room: here.roomNumber, time: format.time(opening.at) });
  if (next) {
    const tone = activeShift ? 'accent' : 'neutral';
    return (
      <Band tone={tone} gap="sm">
        <Status tone={tone} icon="arrow-right" label={t('myRoute.next')} />
        <RoomSign room={next} size={isShort ? 'small' : 'medium'} current={activeShift !== null} />
        {inRoom && <Status icon="door-open" label={inRoom} />}
      </Band>
    );
  }
  return (
    inRoom && (
      <Band gap="sm">
        <Status icon="door-open" label={inRoom} />
        <RoomSign room={here} size="medium" />
      </Band>
    )
  );
}

function BreakClock({ taken }: { taken: Break }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const left = Math.ceil((taken.endAt - useNow(5 * SECOND)) / MINUTE);
  return (
    <Band tone="wait" gap="xs">
      <Status tone="wait" icon="coffee" label={t('shifts.onBreak')} />
      <Stack gap="none">
        <Text variant="figure" tabular>
          {t('shifts.breakLeft', { minutes: Math.max(1, Math.min(left, taken.minutes)) })}
        </Text>
        <Text>{t('shifts.breakEnds', { time: format.time(taken.endAt) })}</Text>
      </Stack>
    </Band>
  );
}
