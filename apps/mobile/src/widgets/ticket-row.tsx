import type { Shown } from '@ronde/client';
import type { Ticket } from '@ronde/contract';
import type { TicketStatus } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicketTitle } from '../features/tickets/queries';
import { useFormat, useNow } from '../i18n';
import { useMe } from '../runtime';
import { DoorPlate, ListRow, Row, Status, Text, type IconName, type Tone } from '../ui';

const SIGNS: Record<TicketStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'circle-dashed', tone: 'wait' },
  assigned: { icon: 'user-check', tone: 'neutral' },
  in_progress: { icon: 'wrench', tone: 'accent' },
  done: { icon: 'circle-check', tone: 'good' },
  cancelled: { icon: 'ban', tone: 'neutral' },
};

export function TicketState({ ticket }: { ticket: Shown<Ticket> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Status {...SIGNS[ticket.status]} label={t(`tickets.status.${ticket.status}`)} />
      {ticket.pending && <Status tone="wait" icon="cloud-upload" label={t('tickets.pending')} />}
    </>
  );
}

interface Props {
  ticket: Shown<Ticket>;
  current?: boolean;
  onPress: () => void;
}

export function TicketRow({ ticket, ...row }: Props): ReactNode {
  const age = useFormat().age(ticket.createdAt, useNow());
  const isOwn = useMe().user.id === ticket.assigneeId;
  return (
    <ListRow
      {...row}
      title={useTicketTitle(ticket)}
      subtitle={`${ticket.room.buildingName} · ${age}`}
      leading={<DoorPlate number={ticket.room.roomNumber} />}
    >
      <Row wrap style={{ rowGap: 0 }}>
        <TicketState ticket={ticket} />
        {ticket.assigneeName !== null && !isOwn && (
          <Text variant="caption" color="muted">
            {ticket.assigneeName}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
