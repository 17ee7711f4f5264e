import type { NightState, PlacedRoom } from '@ronde/client';
import { roomInHand, stopToTakeBack, unique } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented, Sheet, Tile } from '../../ui';
import { CantCleanReasons } from '../../widgets/cant-clean';
import { RoomSign } from '../../widgets/room-sign';
import { useNight, usePlaces } from '../shifts/queries';
import { RoomPicker } from './room-picker';

/** The last room scanned, unless the reason would go to a later stop there. */
function lastRoomId(night: NightState): string | undefined {
  const scan = night.activeShift?.lastScan;
  return scan && (scan.kind === 'arrive' || stopToTakeBack(night, scan.roomId))
    ? scan.roomId
    : undefined;
}

/** For the room just scanned or the next on the route; with neither, it asks which. */
export function CantCleanButton(): ReactNode {
  const { t } = useTranslation();
  const places = usePlaces();
  const hereId = useNight(lastRoomId);
  const inHandId = useNight(({ activeShift }) => roomInHand(activeShift));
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
        onPress={() => setSubject(places.room(inHandId ?? nextId ?? hereId ?? '') ?? 'unchosen')}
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
