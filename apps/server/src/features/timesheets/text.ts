import { TERMS } from '@ronde/contract';
import { localeOf, type Language } from '@ronde/rules';
import type { NotificationText } from '../notifications/service';

const english = {
  fileName: 'Timesheets',
  sheets: { shifts: 'Shifts', weeks: 'Weeks', people: 'People' },
  total: 'Total',
  columns: {
    name: 'Employee',
    code: 'Code',
    week: 'Week of',
    date: 'Work date',
    start: 'Start',
    end: 'End',
    breakMinutes: 'Break minutes',
    paidMinutes: 'Paid minutes',
    regularHours: 'Regular hours',
    overtimeHours: 'Overtime hours',
    paidHours: 'Paid hours',
    weekRegular: 'Week total (regular)',
    weekOvertime: 'Week total (overtime)',
    periodRegular: 'Period total (regular)',
    periodOvertime: 'Period total (overtime)',
    status: 'Status',
    note: 'Note',
  },
  status: TERMS.en.hoursStatus,
  corrected: 'Corrected',
  autoClosed: 'Closed automatically: not counted until corrected',
  news: {
    added: 'A shift was added to your hours',
    corrected: 'Your hours were corrected',
    answered: 'You have an answer about your hours',
  },
};

export type TimesheetText = typeof english;
export type News = keyof TimesheetText['news'];

export const timesheetText: Record<Language, TimesheetText> = {
  en: english,
  fr: {
    fileName: 'Feuilles de temps',
    sheets: { shifts: 'Quarts', weeks: 'Semaines', people: 'Personnes' },
    total: 'Total',
    columns: {
      name: 'Employé',
      code: 'Code',
      week: 'Semaine du',
      date: 'Date de travail',
      start: 'Début',
      end: 'Fin',
      breakMinutes: 'Minutes de pause',
      paidMinutes: 'Minutes payées',
      regularHours: 'Heures normales',
      overtimeHours: 'Heures supplémentaires',
      paidHours: 'Heures payées',
      weekRegular: 'Total de la semaine (normales)',
      weekOvertime: 'Total de la semaine (supplémentaires)',
      periodRegular: 'Total de la période (normales)',
      periodOvertime: 'Total de la période (supplémentaires)',
      status: 'État',
      note: 'Note',
    },
    status: TERMS.fr.hoursStatus,
    corrected: 'Corrigé',
    autoClosed: 'Fermé automatiquement : non compté avant sa correction',
    news: {
      added: 'Un quart a été ajouté à vos heures',
      corrected: 'Vos heures ont été corrigées',
      answered: 'Vous avez une réponse au sujet de vos heures',
    },
  },
};

export function newsText(news: News, workDate: string, language: Language): NotificationText {
  const options = { dateStyle: 'full', timeZone: 'UTC' } as const;
  return {
    title: timesheetText[language].news[news],
    body: new Date(workDate).toLocaleDateString(localeOf(language), options),
  };
}
