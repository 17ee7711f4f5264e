import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Section, Status } from '../../ui';
import { RoomSign } from '../../widgets/room-sign';
import { useNight, usePlaces } from '../shifts/queries';

/** So that a whole route can be walked without leaving Scan. */
export function NextRoom(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { nextStop, progress } = useNight((night) => night);
  if (progress.planned === 0) return null;
  const room = nextStop && places.room(nextStop.roomId);
  return (
    <Section
      gap="md"
      title={t(nextStop ? 'myRoute.next' : 'common.route')}
      aside={format.fraction(progress.visited, progress.planned)}
    >
      {room && <RoomSign room={room} />}
      {!nextStop && <Status tone="good" label={t('myRoute.finished')} />}
    </Section>
  );
}
