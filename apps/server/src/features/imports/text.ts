import { TERMS, type Terms } from '@ronde/contract';
import type { Language } from '@ronde/rules';

/** An import must understand every word that an export writes. */
export interface ExportText extends Terms {
  language: Record<Language, string>;
  weekdays: string[];
  yes: string;
  no: string;
}

export const exportText: Record<Language, ExportText> = {
  en: {
    ...TERMS.en,
    language: { en: 'English', fr: 'French' },
    weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    yes: 'Yes',
    no: 'No',
  },
  fr: {
    ...TERMS.fr,
    language: { en: 'Anglais', fr: 'Français' },
    weekdays: ['lun', 'mar', 'mer', 'jeu', 'ven', 'sam', 'dim'],
    yes: 'Oui',
    no: 'Non',
  },
};
