import type { Language } from '@ronde/rules';
import type { NotificationText } from './service';

export const sessionReminderText: Record<Language, NotificationText> = {
  en: {
    title: 'Open Ronde to keep getting alerts',
    body: 'A phone of yours has not used it for weeks. In a few days it will be signed out, and will no longer ring.',
  },
  fr: {
    title: 'Ouvrez Ronde pour continuer à recevoir les alertes',
    body: 'Un de vos téléphones ne s’en est pas servi depuis des semaines. Dans quelques jours, il sera déconnecté et ne sonnera plus.',
  },
};
