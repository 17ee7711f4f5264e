import { TICKET_STATUSES } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshOnFocus } from '../../runtime';
import { Chips, EmptyState, Screen, useIsDesk, type Option } from '../../ui';
import { ListAndDetail, useSelection } from '../../widgets/list-and-detail';
import type { TicketFilter } from './queries';
import { TicketList } from './ticket-list';
import { TicketPane } from './ticket-pane';
import { TicketSheet } from './ticket-sheet';

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [id, open] = useSelection('/tickets');
  const [filter, setFilter] = useState<TicketFilter>('live');
  const [raising, setRaising] = useState(false);
  useRefreshOnFocus();

  const filters: Option<TicketFilter>[] = [
    { value: 'live', label: t('tickets.toDo') },
    ...TICKET_STATUSES.map((value) => ({ value, label: t(`tickets.status.${value}`) })),
    { value: undefined, label: t('common.all') },
  ];

  return (
    <Screen
      fill
      title={t('navigation.tickets')}
      mainAction={{ label: t('tickets.new'), icon: 'plus', onPress: () => setRaising(true) }}
    >
      <Chips
        large={!isDesk}
        label={t('common.status')}
        options={filters}
        value={filter}
        onChange={setFilter}
      />
      <ListAndDetail
        list={<TicketList key={filter} filter={filter} currentId={id} onOpen={open} />}
        detail={
          id ? (
            <TicketPane key={id} id={id} />
          ) : (
            <EmptyState
              icon="sticky-note"
              title={t('tickets.choose')}
              message={t('tickets.chooseHint')}
            />
          )
        }
      />
      {raising && (
        <TicketSheet onSaved={(ticket) => open(ticket.id)} onClose={() => setRaising(false)} />
      )}
    </Screen>
  );
}
