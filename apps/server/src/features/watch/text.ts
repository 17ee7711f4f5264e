import type { Language } from '@ronde/rules';
import type { NotificationText } from '../notifications/service';

export const endShiftReminder: Record<Language, NotificationText> = {
  en: {
    title: 'Your shift was planned to end now',
    body: 'If you have finished, end it in Ronde, so that your hours are right and nobody worries.',
  },
  fr: {
    title: 'C’est la fin prévue de votre quart',
    body: 'Si vous avez fini, terminez-le dans Ronde : vos heures seront exactes et personne ne s’inquiétera.',
  },
};
