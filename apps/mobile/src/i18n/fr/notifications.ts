import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  areOff: 'Notifications désactivées',
  allow: 'Autoriser les notifications',
  openSettings: 'Régler les notifications',
  inBrowserSettings: 'Autorisez-les pour ce site dans les réglages du navigateur.',
  useTheApp: 'Ce navigateur ne peut pas les afficher. L’application mobile Ronde le peut.',
  whyInShort: 'Billets, messages et sécurité',
  why: {
    employee:
      'Elles vous signalent les billets, les messages et les vérifications de sécurité, même si le téléphone est verrouillé.',
    supervisor: 'Elles vous avisent dès qu’une personne a besoin d’aide.',
  },
  permission: {
    granted: 'Autorisées',
    unasked: 'Non activées',
    denied: 'Bloquées',
    unsupported: 'Non disponibles',
  },
  channels: {
    loud: 'Alarmes de sécurité',
    normal: 'Billets, messages et quarts',
    quiet: 'Retards',
  },
};
