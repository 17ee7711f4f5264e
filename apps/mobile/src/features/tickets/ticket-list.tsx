import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasRole } from '../../runtime';
import { EmptyState, List, QueryView } from '../../ui';
import { TicketRow } from '../../widgets/ticket-row';
import { useTickets, type TicketFilter } from './queries';

interface Props {
  filter: TicketFilter;
  currentId?: string;
  onOpen: (id: string) => void;
}

export function TicketList({ filter, currentId, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useTickets(filter);
  const reader = useHasRole('supervisor') ? 'supervisor' : 'employee';
  const empty =
    filter === undefined || filter === 'live'
      ? { title: t('tickets.empty.live'), message: t(`tickets.empty.${reader}`) }
      : { title: t('tickets.empty.filtered'), message: t('tickets.empty.filteredHint') };
  return (
    <QueryView query={query}>
      {(tickets) =>
        tickets.length === 0 ? (
          <EmptyState icon="ticket" {...empty} />
        ) : (
          <List
            data={tickets}
            keyExtractor={({ id }) => id}
            onEndReached={query.loadMore}
            renderItem={({ item }) => (
              <TicketRow
                ticket={item}
                current={item.id === currentId}
                onPress={() => onOpen(item.id)}
              />
            )}
          />
        )
      }
    </QueryView>
  );
}
