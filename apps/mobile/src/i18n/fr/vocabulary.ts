import { TERMS } from '@ronde/contract';
import type { vocabulary as english } from '../en/vocabulary';

export const vocabulary: typeof english = {
  role: TERMS.fr.role,
  notJoined: 'Compte non activé',
  deactivated: 'Compte désactivé',
  module: {
    time: 'Temps',
    charts: 'Graphiques',
    chat: 'Messages',
    tickets: 'Billets',
    inactivity: 'Inactivité',
    replacements: 'Remplacements',
  },
  covering: TERMS.fr.covering,
  mount: TERMS.fr.mount,
  rollout: TERMS.fr.rollout,
  language: {
    en: 'English',
    fr: 'Français',
  },
};
