import type { Ticket } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount, useHasRole } from '../../runtime';
import { EmptyState, List, QueryView, Section, space } from '../../ui';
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
  const { userId } = useAccount();
  const isOnlyReported = ({ assigneeId }: Ticket): boolean =>
    reader === 'employee' && assigneeId !== userId;
  const empty =
    filter === undefined || filter === 'live'
      ? { title: t('tickets.empty.live'), message: t(`tickets.empty.${reader}`) }
      : { title: t('tickets.empty.filtered'), message: t('tickets.empty.filteredHint') };
  return (
    <QueryView query={query}>
      {(tickets) => {
        if (tickets.length === 0) return <EmptyState icon="ticket" {...empty} />;
        const reports = tickets.filter(isOnlyReported);
        return (
          <List
            data={[...tickets.filter((ticket) => !isOnlyReported(ticket)), ...reports]}
            keyExtractor={({ id }) => id}
            onEndReached={query.loadMore}
            renderItem={({ item }) => (
              <>
                {item === reports[0] && (
                  <View style={{ paddingTop: space.sm }}>
                    <Section title={t('tickets.reportedByYou')} />
                  </View>
                )}
                <TicketRow
                  ticket={item}
                  current={item.id === currentId}
                  onPress={() => onOpen(item.id)}
                />
              </>
            )}
          />
        );
      }}
    </QueryView>
  );
}
