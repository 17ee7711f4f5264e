import type { EventSubject } from '@ronde/contract';
import type { Language, TicketStatus } from '@ronde/rules';

export type TicketEvent = Extract<EventSubject, { type: 'ticket' }>['event'];

interface TicketText {
  assigned: string;
  note: string;
  status: Record<TicketStatus, string>;
  body: (title: string, roomNumber: string) => string;
}

export const ticketText: Record<Language, TicketText> = {
  en: {
    assigned: 'New ticket for you',
    note: 'New note on your ticket',
    status: {
      open: 'Ticket open',
      assigned: 'Ticket assigned',
      in_progress: 'Ticket in progress',
      done: 'Ticket done',
      cancelled: 'Ticket cancelled',
    },
    body: (title, roomNumber) => `Room ${roomNumber} · ${title}`,
  },
  fr: {
    assigned: 'Nouveau billet pour vous',
    note: 'Nouvelle note sur votre billet',
    status: {
      open: 'Billet ouvert',
      assigned: 'Billet assigné',
      in_progress: 'Billet en cours',
      done: 'Billet terminé',
      cancelled: 'Billet annulé',
    },
    body: (title, roomNumber) => `Local ${roomNumber} · ${title}`,
  },
};
