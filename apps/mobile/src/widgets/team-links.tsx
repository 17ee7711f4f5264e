import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox, useUnreadCount } from '../features/chat/queries';
import { useOpenTicketCount } from '../features/tickets/queries';
import { useModule } from '../runtime';
import { Tile } from '../ui';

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
          detail={t('tickets.openCount', { count: open })}
          waiting={open > 0}
          onPress={() => router.navigate('/tickets')}
        />
      )}
      {hasChat && (
        <Tile
          icon="message-square"
          label={t('navigation.chat')}
          detail={hasHeard ? t('chat.unreadCount', { count: unread }) : '—'}
          waiting={unread > 0}
          onPress={() => router.navigate('/chat')}
        />
      )}
    </>
  );
}
