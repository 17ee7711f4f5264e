import { phoneTimeOf, type Entry } from '@ronde/client';
import { correctTime } from '@ronde/rules';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText, useFormat } from '../../i18n';
import { DoorPlate, ListRow, Status } from '../../ui';
import { usePlaces } from '../shifts/queries';

function titleOf(t: TFunction, entry: Entry): string {
  if (entry.call === 'uploadScans') return t(`scans.kind.${entry.item.kind}`);
  if (entry.call === 'uploadShiftEvents') return t(`outbox.shiftEvent.${entry.item.kind}`);
  if (entry.call === 'uploadTicketMoves')
    return t('tickets.queuedMove', { status: t(`tickets.status.${entry.item.status}`) });
  return t(entry.call === 'uploadSkips' ? 'myRoute.cantClean' : 'tickets.queuedReport');
}

export function EntryRow({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { item, reason, message } = entry;
  const room = 'roomId' in item ? places.room(item.roomId) : undefined;
  return (
    <ListRow
      title={titleOf(t, entry)}
      subtitle={format.dateTime(correctTime(phoneTimeOf(entry), item.clockOffsetMs ?? 0).at)}
      trailing={room && <DoorPlate number={room.roomNumber} />}
    >
      {reason !== undefined && (
        <Status tone="wait" label={problemText(t, reason) ?? message ?? t('common.unknown')} />
      )}
    </ListRow>
  );
}
