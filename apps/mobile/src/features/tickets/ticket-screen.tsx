import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, QueryView, Screen, useIsWide } from '../../ui';
import { useTicket, type ShownDetail } from './queries';
import { TicketBody } from './ticket-body';
import { TicketsScreen } from './tickets-screen';
import { useTicketActions } from './use-ticket-actions';

function LoadedTicket({ ticket }: { ticket: ShownDetail }): ReactNode {
  const { t } = useTranslation();
  const { main, others, sheet } = useTicketActions(ticket, () => goBack('/tickets'));
  // Alone in the header, an action would be a bare pictogram.
  const actions = others.length > 1 ? others : others.map(({ icon, ...action }) => action);
  return (
    <Screen title={t('tickets.ticket')} back="/tickets" mainAction={main} actions={actions}>
      <TicketBody ticket={ticket} />
      {sheet}
    </Screen>
  );
}

function TicketPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useTicket(id);
  if (query.data) return <LoadedTicket ticket={query.data} />;
  return (
    <Screen title={t('tickets.ticket')} back="/tickets">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function TicketScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useIsWide() ? <TicketsScreen /> : <TicketPage key={id} id={id} />;
}
