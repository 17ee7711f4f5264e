import type { PlacedRoom } from '@ronde/client';
import { openingScan, unique } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented, Sheet, Tile } from '../../ui';
import { CantCleanReasons } from '../../widgets/cant-clean';
import { RoomSign } from '../../widgets/room-sign';
import { useNight, usePlaces } from '../shifts/queries';
import { RoomPicker } from './room-picker';

/** For the room that the person is in or the next on their route; with neither, it asks which. */
export function CantCleanButton(): ReactNode {
  const { t } = useTranslation();
  const places = usePlaces();
  const hereId = useNight(({ activeShift }) => openingScan(activeShift?.scans ?? [])?.roomId);
  const nextId = useNight(({ nextStop }) => nextStop?.roomId);
  const [subject, setSubject] = useState<PlacedRoom | 'unchosen'>();
  const likely = unique([hereId, nextId]).flatMap((id) => places.room(id ?? '') ?? []);
  const choose = (roomId: string): void => setSubject(places.room(roomId));
  const close = (): void => setSubject(undefined);

  return (
    <>
      <Tile
        icon="ban"
        label={t('myRoute.cantClean')}
        onPress={() => setSubject(likely[0] ?? 'unchosen')}
      />
      {subject === 'unchosen' && <RoomPicker reason="cantClean" onPick={choose} onClose={close} />}
      {typeof subject === 'object' && (
        <Sheet title={t('myRoute.cantClean')} onClose={close}>
          {likely.length > 1 && (
            <Segmented
              large
              label={t('common.room')}
              value={subject.id}
              onChange={choose}
              options={likely.map(({ id }) => ({
                value: id,
                label: t(id === hereId ? 'scans.thisRoom' : 'myRoute.next'),
              }))}
            />
          )}
          <RoomSign room={subject} size="medium" />
          <CantCleanReasons room={subject} onSaved={close} />
        </Sheet>
      )}
    </>
  );
}
