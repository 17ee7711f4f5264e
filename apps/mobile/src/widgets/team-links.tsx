import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox, useUnreadCount } from '../features/chat/queries';
import { useOpenTicketCount } from '../features/tickets/queries';
import { useModule } from '../runtime';
import { Text, Tile } from '../ui';

function Tally({ count, children }: { count: number; children: string }): ReactNode {
  return (
    <Text variant={count > 0 ? 'label' : 'caption'} color={count > 0 ? 'accent' : 'muted'}>
      {children}
    </Text>
  );
}

/** Tiles for open tickets and unread messages, as far as their modules are on. */
export function TeamLinks(): ReactNode {
  const { t } = useTranslation();
  const hasTickets = useModule('tickets');
  const hasChat = useModule('chat');
  const open = useOpenTicketCount();
  const unread = useUnreadCount();
  const hasHeard = useInbox(({ channels }) => channels !== undefined);
  return (
    <>
      {hasTickets && (
        <Tile
          icon="ticket"
          label={t('navigation.tickets')}
          detail={<Tally count={open}>{t('tickets.openCount', { count: open })}</Tally>}
          onPress={() => router.navigate('/tickets')}
        />
      )}
      {hasChat && (
        <Tile
          icon="message-square"
          label={t('navigation.chat')}
          detail={
            <Tally count={unread}>
              {hasHeard ? t('chat.unreadCount', { count: unread }) : '—'}
            </Tally>
          }
          onPress={() => router.navigate('/chat')}
        />
      )}
    </>
  );
}
