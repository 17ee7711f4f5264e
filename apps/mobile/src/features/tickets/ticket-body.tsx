import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Band, Facts, Row, Stack, Text, useIsWide } from '../../ui';
import { RoomSign } from '../../widgets/room-sign';
import { TicketState } from '../../widgets/ticket-row';
import { useTicketTitle, type ShownDetail } from './queries';
import { TicketHistory } from './ticket-history';
import { TicketNotes } from './ticket-notes';

interface Props {
  ticket: ShownDetail;
  /** Under the heading, where the screen's own frame does not hold them. */
  buttons?: ReactNode;
}

export function TicketBody({ ticket, buttons }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  return (
    <Stack gap="xl" role="region" aria-label={t('tickets.ticket')}>
      <Stack>
        <Band>
          <Row wrap aria-live="polite">
            <TicketState ticket={ticket} />
          </Row>
          <Text level={2} variant={isWide ? 'title' : 'heading'}>
            {useTicketTitle(ticket)}
          </Text>
          {ticket.description !== '' && <Text selectable>{ticket.description}</Text>}
          <RoomSign room={ticket.room} />
        </Band>
        {buttons}
        <Facts
          items={[
            {
              label: t('tickets.field.assignee'),
              value: ticket.assigneeName ?? t('tickets.nobody'),
            },
            { label: t('tickets.raisedBy'), value: ticket.createdByName },
            { label: t('common.date'), value: format.dateTime(ticket.createdAt) },
          ]}
        />
      </Stack>
      <TicketNotes ticket={ticket} />
      {ticket.history && <TicketHistory history={ticket.history} />}
    </Stack>
  );
}
