import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTicketCount, useTickets } from '../features/tickets/queries';
import { EmptyState, QueryView, Section } from '../ui';
import { TicketRow } from './ticket-row';

const MOST_SHOWN = 5;

export function OpenTickets(): ReactNode {
  const { t } = useTranslation();
  const query = useTickets('live');
  const count = useOpenTicketCount();
  const seeAll = {
    label: t('tickets.seeAll', { total: count }),
    onPress: () => router.navigate('/tickets'),
  };
  return (
    <Section title={t('tickets.openTickets')} action={count > MOST_SHOWN ? seeAll : undefined}>
      <QueryView compact query={query}>
        {(tickets) =>
          tickets.length === 0 ? (
            <EmptyState compact icon="ticket" title={t('tickets.empty.live')} />
          ) : (
            tickets
              .slice(0, MOST_SHOWN)
              .map((ticket) => (
                <TicketRow
                  key={ticket.id}
                  ticket={ticket}
                  onPress={() => router.navigate(`/tickets/${ticket.id}`)}
                />
              ))
          )
        }
      </QueryView>
    </Section>
  );
}
