import type { timesheets as english } from '../en/timesheets';

export const timesheets: typeof english = {
  period: {
    thisWeek: 'Cette semaine',
    lastWeek: 'Semaine dernière',
    both: 'Cette semaine et la dernière',
    twoBefore: 'Deux dernières semaines complètes',
    previous: 'Période précédente',
    next: 'Période suivante',
  },
  export: { xlsx: 'Fichier Excel', csv: 'Fichier CSV' },
  paidHours: 'Heures payées',
  regular: 'Normales',
  overtime: 'Suppl.',
  paid: 'Payées',
  shiftsApproved: 'Quarts approuvés',
  withOvertime: 'dont {{amount}} suppl.',
  weekOf: 'Sem. du {{date}}',
  cutWeek:
    'Cette semaine a commencé avant la période. Ses premiers quarts comptent tout de même pour les heures supplémentaires.',
  byPerson: 'Heures par personne',
  search: 'Rechercher un nom ou un code',
  uncounted_one: '{{count}} quart n’a pas encore de fin et n’est pas compté.',
  uncounted_other: '{{count}} quarts n’ont pas encore de fin et ne sont pas comptés.',
  leftBehind_one: '{{count}} quart d’avant cette période n’est pas approuvé',
  leftBehind_other: '{{count}} quarts d’avant cette période ne sont pas approuvés',
  showEarlier: 'Voir ces dates',
  empty: 'Aucun quart dans cette période',
  emptyHint: 'Choisissez d’autres dates, ou ajoutez un quart qu’aucun téléphone n’a enregistré.',
  ownEmptyHint:
    'Choisissez d’autres dates. Un quart s’affiche ici dès que votre téléphone l’a envoyé.',
  approve_one: 'Approuver {{count}} quart',
  approve_other: 'Approuver {{count}} quarts',
  approveTitle_one: 'Approuver {{count}} quart?',
  approveTitle_other: 'Approuver {{count}} quarts?',
  approveMessage: '{{period}}. Un quart qui change par la suite revient à vérifier.',
  approveHeld_one: '{{count}} quart est à vérifier et reste de côté.',
  approveHeld_other: '{{count}} quarts sont à vérifier et restent de côté.',
  approved_one: '{{count}} quart approuvé',
  approved_other: '{{count}} quarts approuvés',
  changedMeanwhile: 'Heures non approuvées, car elles viennent de changer : {{names}}',
  rules: {
    overtimeAfter: 'Heures supplémentaires après',
    hoursAWeek: 'heures par semaine',
    firstWeekday: 'Premier jour de la semaine de paie',
    firstWeekdayHint:
      'Une nuit n’est jamais coupée : elle compte dans la semaine de sa date de travail.',
    paidBreaks: 'Pauses payées',
    paidBreaksHint:
      'Selon la durée choisie par la personne. Les autres pauses sont déduites, et rien d’autre.',
    appliesFrom: 'Un changement s’applique à partir du {{date}}',
    appliesFromHint:
      'Des heures ont été approuvées avant cette date : ces semaines gardent leurs règles.',
    appliesToAll: 'Un changement s’applique à tous les quarts',
    appliesToAllHint:
      'Fixez ces règles avant d’approuver des heures. Les semaines approuvées gardent leurs règles.',
    past: 'Règles antérieures',
    until: 'Jusqu’au {{date}}',
    summary:
      'Heures supplémentaires après {{hours}} h · Semaines dès le {{weekday}} · Pauses payées : {{breaks}}',
    noBreaks: 'aucune',
  },
};
