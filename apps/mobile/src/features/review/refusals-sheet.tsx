import { droppedIfBad, instant, type Refusal, type ReviewItem } from '@ronde/contract';
import { SCAN_KINDS, SHIFT_EVENT_KINDS } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { problemText, useFormat } from '../../i18n';
import { useModule } from '../../runtime';
import { Banner, DoorPlate, List, ListRow, QueryView, Sheet, type Action } from '../../ui';
import { CorrectionSheet } from '../../widgets/hours/correction-sheet';
import { usePlaces } from '../shifts/queries';
import { useRefusals } from './queries';

const legible = z.object({
  kind: droppedIfBad(z.string()),
  roomId: droppedIfBad(z.string()),
  at: droppedIfBad(instant),
  scannedAt: droppedIfBad(instant),
});

/** A refused item can be anything, and a long one is cut short: this keeps what can be read. */
function readItem({ item }: Refusal): Partial<z.output<typeof legible>> {
  try {
    return legible.parse(JSON.parse(item));
  } catch {
    return {};
  }
}

function RefusalRow({ refusal }: { refusal: Refusal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, roomId = '', scannedAt, at = scannedAt } = readItem(refusal);
  const room = usePlaces().room(roomId);

  function title(): string {
    const scan = SCAN_KINDS.find((known) => known === kind);
    if (scan) return t(`scans.kind.${scan}`);
    const event = SHIFT_EVENT_KINDS.find((known) => known === kind);
    if (event) return t(`outbox.shiftEvent.${event}`);
    if (refusal.call === '/skips') return t('myRoute.cantClean');
    return t(refusal.call.startsWith('/ticket') ? 'review.ticketAction' : 'review.unreadable');
  }

  return (
    <ListRow
      title={title()}
      subtitle={[at && format.dateTime(at), room?.buildingName].filter(Boolean).join(' · ')}
      trailing={room && <DoorPlate number={room.roomNumber} />}
    />
  );
}

export function RefusalsSheet({
  item,
  onClose,
}: {
  item: ReviewItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const addShift: Action = { label: t('hours.add'), icon: 'plus', onPress: () => setAdding(true) };
  return (
    <Sheet
      fill
      title={t('review.kind.refused_upload')}
      subtitle={item.name ?? undefined}
      otherAction={useModule('time') ? addShift : undefined}
      onClose={onClose}
    >
      <Banner
        tone="wait"
        title={problemText(t, item.detail.reason ?? '') ?? t('common.unknown')}
        message={t('review.refusalHint')}
      />
      <QueryView query={useRefusals(item)}>
        {(refusals) => (
          <List
            data={refusals}
            keyExtractor={({ id }) => id}
            renderItem={(row) => <RefusalRow refusal={row.item} />}
          />
        )}
      </QueryView>
      {adding && (
        <CorrectionSheet userId={item.userId ?? undefined} onClose={() => setAdding(false)} />
      )}
    </Sheet>
  );
}
