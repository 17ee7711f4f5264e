import { MINUTE, roomInHand, SECOND, type Break } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../i18n';
import { Band, Status, Text, useHasLargeText, useIsShort } from '../../ui';
import { NextStop } from '../../widgets/next-stop';
import { RoomSign } from '../../widgets/room-sign';
import { useNight, usePlaces } from './queries';

/** The one thing to know now: the break that is running, or where to go. */
export function Whereabouts(): ReactNode {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const hasRoom = !useHasLargeText();
  const places = usePlaces();
  const { activeShift, currentBreak, nextStop } = useNight((night) => night);
  if (currentBreak) return <BreakClock taken={currentBreak} />;

  const here = places.room(roomInHand(activeShift) ?? '');
  const inRoom = here && (
    <Status icon="door-open" label={t('shifts.inRoom', { room: here.roomNumber })} />
  );
  const size = isShort ? 'small' : 'medium';
  if (nextStop) {
    return (
      <Band tone={activeShift ? 'accent' : 'neutral'}>
        <NextStop
          stop={nextStop}
          size={size}
          current={activeShift !== null}
          aside={hasRoom && inRoom}
        />
      </Band>
    );
  }
  return (
    here && (
      <Band gap="sm">
        {inRoom}
        <RoomSign room={here} size={size} />
      </Band>
    )
  );
}

function BreakClock({ taken }: { taken: Break }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isShort = useIsShort();
  const left = Math.ceil((taken.endAt - useNow(5 * SECOND)) / MINUTE);
  return (
    <Band tone="wait" gap="xs">
      <Status
        tone="wait"
        icon="coffee"
        label={t('shifts.breakEnds', { time: format.time(taken.endAt) })}
      />
      <Text variant={isShort ? 'title' : 'figure'} tabular>
        {t('shifts.breakLeft', { minutes: Math.max(1, Math.min(left, taken.minutes)) })}
      </Text>
    </Band>
  );
}
