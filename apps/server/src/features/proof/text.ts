import { isFloorCode, localeOf, type Language, type MissReason } from '@ronde/rules';
import type { Grade } from './proof';

// A scan shows that someone was there, so these words never claim more than that.
const english = {
  title: 'Proof of service',
  company: 'Provided by',
  building: 'Building',
  address: 'Address',
  from: 'From',
  to: 'To',
  timezone: 'Time zone',
  issued: 'Issued',
  summary: 'Summary',
  compliance: 'Compliance',
  compliancePercent: 'Compliance (%)',
  planned: 'Planned',
  scanned: 'Scanned',
  scannedOfPlanned: 'planned stops scanned',
  nothingPlanned: 'No stops were planned in this period.',
  evidence: 'Evidence',
  grade: {
    nfc: 'NFC sticker',
    corrected_time: 'NFC, corrected time',
    manual: 'Manual entry',
    missed: 'Missed',
  } satisfies Record<Grade, string>,
  gradeMeaning: {
    nfc: 'A phone read the sticker that is registered to the room.',
    corrected_time:
      'The sticker was read, but the phone’s clock was wrong and its time was corrected.',
    manual: 'The room was picked from a list. No sticker confirms the visit.',
    missed: 'The stop has no scan, or staff could not do it. Each one is listed at the end.',
  } satisfies Record<Grade, string>,
  byNight: 'Compliance by night',
  nights: 'Nights',
  night: 'Night',
  howToRead: 'How to read this',
  reading:
    'A stop is one planned visit to one room. Compliance is the stops scanned, divided by the stops planned. A scan records a visit, not the quality of the work, and does not count if staff then reported that the work could not be done. A night that runs past midnight counts on one date.',
  pendingNote: 'A night is still under way, so these figures can change.',
  roomsByFloor: 'Rooms by floor',
  rooms: 'Rooms',
  room: 'Room',
  name: 'Name',
  floor: 'Floor',
  weakest: 'A room with several stops in one night shows the weakest.',
  misses: 'Missed stops',
  noMisses: 'Every planned stop was scanned.',
  stops: 'Stops',
  scannedAt: 'Scanned at',
  reason: 'Reason',
  missReason: {
    locked: 'Locked',
    occupied: 'Occupied',
    other: 'Other reason',
    no_show: 'Route not begun',
    unexplained: 'No reason recorded',
    pending: 'Night still under way',
  } satisfies Record<MissReason, string>,
  ordinal: (date: string) => date,
  page: (page: number, pages: number) => `Page ${page} of ${pages}`,
};

const french: typeof english = {
  title: 'Preuve de service',
  company: 'Fournisseur',
  building: 'Bâtiment',
  address: 'Adresse',
  from: 'Du',
  to: 'Au',
  timezone: 'Fuseau horaire',
  issued: 'Produite le',
  summary: 'Sommaire',
  compliance: 'Conformité',
  compliancePercent: 'Conformité (%)',
  planned: 'Prévus',
  scanned: 'Scannés',
  scannedOfPlanned: 'arrêts prévus scannés',
  nothingPlanned: 'Aucun arrêt n’était prévu pour cette période.',
  evidence: 'Preuve',
  grade: {
    nfc: 'Autocollant NFC',
    corrected_time: 'NFC, heure corrigée',
    manual: 'Saisie manuelle',
    missed: 'Manqué',
  },
  gradeMeaning: {
    nfc: 'Un téléphone a lu l’autocollant enregistré pour le local.',
    corrected_time:
      'L’autocollant a été lu, mais l’heure du téléphone était fausse et a été corrigée.',
    manual: 'Le local a été choisi dans une liste. Aucun autocollant ne confirme la visite.',
    missed: 'L’arrêt n’a aucun scan, ou le personnel n’a pas pu le faire. La liste est à la fin.',
  },
  byNight: 'Conformité par nuit',
  nights: 'Nuits',
  night: 'Nuit',
  howToRead: 'Pour lire ce document',
  reading:
    'Un arrêt est une visite prévue dans un local. La conformité est le nombre d’arrêts scannés, divisé par le nombre d’arrêts prévus. Un scan atteste une visite, et non la qualité du travail. Il ne compte pas si le personnel a ensuite signalé que le travail était impossible. Une nuit qui passe minuit compte pour une seule date.',
  pendingNote: 'Une nuit est en cours, donc ces résultats peuvent encore changer.',
  roomsByFloor: 'Locaux par étage',
  rooms: 'Locaux',
  room: 'Local',
  name: 'Nom',
  floor: 'Étage',
  weakest: 'Un local qui a plusieurs arrêts dans une nuit montre le plus faible.',
  misses: 'Arrêts manqués',
  noMisses: 'Tous les arrêts prévus ont été scannés.',
  stops: 'Arrêts',
  scannedAt: 'Scanné le',
  reason: 'Motif',
  missReason: {
    locked: 'Verrouillé',
    occupied: 'Occupé',
    other: 'Autre motif',
    no_show: 'Route non commencée',
    unexplained: 'Aucun motif donné',
    pending: 'Nuit en cours',
  },
  ordinal: (date) => date.replace(/\b1\b/g, '1er'),
  page: (page, pages) => `Page ${page} de ${pages}`,
};

export type Wording = typeof english & {
  language: Language;
  number: (value: number) => string;
  percent: (percent: number | null) => string;
  fraction: (counts: { scanned: number; planned: number }) => string;
  period: (from: string, to: string) => string;
  shortDate: (date: string) => string;
  day: (date: string) => string;
  floorName: (floor: string) => string;
};

export function wordingOf(language: Language): Wording {
  const words = { en: english, fr: french }[language];
  const locale = localeOf(language);
  const numbers = new Intl.NumberFormat(locale);
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });
  const dates = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const long = dates({ dateStyle: 'long' });
  const short = dates({ month: 'short', day: 'numeric' });
  const day = dates({ weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' });
  return {
    ...words,
    language,
    number: (value) => numbers.format(value),
    percent: (percent) => (percent === null ? '—' : percents.format(percent / 100)),
    fraction: ({ scanned, planned }) => `${numbers.format(scanned)} / ${numbers.format(planned)}`,
    period: (from, to) => words.ordinal(long.formatRange(Date.parse(from), Date.parse(to))),
    shortDate: (date) => short.format(Date.parse(date)),
    day: (date) => day.format(Date.parse(date)),
    floorName: (floor) => (isFloorCode(floor) ? `${words.floor} ${floor}` : floor),
  };
}
