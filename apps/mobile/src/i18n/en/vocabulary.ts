import { TERMS } from '@ronde/contract';

export const vocabulary = {
  role: TERMS.en.role,
  notJoined: 'Has not joined yet',
  deactivated: 'Deactivated',
  module: {
    time: 'Time',
    charts: 'Charts',
    chat: 'Chat',
    tickets: 'Tickets',
    inactivity: 'Inactivity',
    replacements: 'Replacements',
  },
  covering: TERMS.en.covering,
  mount: TERMS.en.mount,
  rollout: TERMS.en.rollout,
  language: {
    en: 'English',
    fr: 'Français',
  },
};
