// What people write in a cell, in English and French. Undefined means "not understood".
import type { FloorCovering, Language, Mount, Role, RolloutStatus } from '@ronde/rules';
import { range } from 'es-toolkit';
import { bySpelling, wordsOf } from './words';

/** The first match wins, so that carpet tile is carpet and wood-look vinyl is vinyl. */
const COVERINGS = [
  ...bySpelling<Exclude<FloorCovering, 'other'>>({
    carpet: 'carpet, carpeted, carpeting, broadloom, rug, cpt, tapis, moquette',
    vinyl: 'vinyl, vct, lvt, lvp, lino, linoleum, marmoleum, pvc, vinyle, prelart',
    tile: 'tile, tiled, ceramic, porcelain, tuile, ceramique, carrelage, carreau, carreaux, porcelaine, gres',
    concrete: 'concrete, cement, conc, beton, ciment',
    wood: 'wood, wooden, hardwood, timber, parquet, parqueterie, bois',
    outdoor: 'outdoor, outside, exterior, asphalt, exterieur, exterieure, dehors, asphalte',
  }),
];

export function coveringOf(text: string): FloorCovering {
  const words = wordsOf(text).flatMap((word) => [word, word.replace(/s$/, '')]);
  return COVERINGS.find(([word]) => words.includes(word))?.[1] ?? 'other';
}

function oneOf<Value extends string>(
  spellings: Record<Value, string>,
): (text: string) => Value | undefined {
  const values = bySpelling(spellings);
  return (text) => values.get(wordsOf(text).join(' '));
}

export const rolloutOf = oneOf<RolloutStatus>({
  planned: 'planned, planifie, prevu',
  active: 'active, actif, en service',
  paused: 'paused, en pause, suspendu',
});

export const mountOf = oneOf<Mount>({
  door: 'door, porte',
  equipment: 'equipment, equipement',
  tool: 'tool, outil',
  wall: 'wall, mur',
  other: 'other, autre',
});

export const roleOf = oneOf<Role>({
  employee: 'employee, cleaner, janitor, custodian, staff, employe, prepose, preposee, concierge',
  supervisor: 'supervisor, superviseur, superviseure, superviseuse',
  admin: 'admin, administrator, administrateur, administratrice',
});

export const languageOf = oneOf<Language>({
  en: 'en, en ca, en us, english, anglais',
  fr: 'fr, fr ca, fr fr, french, francais',
});

const answerOf = oneOf({
  yes: 'yes, y, true, x, 1, oui, o, vrai',
  no: 'no, n, false, 0, non, faux',
});

export function yesOrNo(text: string): boolean | undefined {
  const answer = answerOf(text);
  return answer && answer === 'yes';
}

/** "12", and the "12.0" or "12,00" of a formatted column. "1,000" could be either, so it is neither. */
export function wholeNumberOf(text: string): number | undefined {
  return /^\d+(?:[.,]00?)?$/.test(text) ? parseInt(text, 10) : undefined;
}

/** "101.0" may be a room's own number, or how a spreadsheet saved 101. */
export function readingsOf(text: string): string[] {
  const whole = /^(\d+)[.,]00?$/.exec(text)?.[1];
  return whole ? [text, whole] : [text];
}

export function minutesOf(text: string): number | undefined {
  return wholeNumberOf(text.replace(/\s*(?:min(?:ute)?s?|mn)\.?$/i, ''));
}

/** In international form, as far as `countryCode` allows. A spreadsheet drops a number's "+". */
export function phoneOf(text: string, countryCode?: string | null): string {
  if (!countryCode || text.startsWith('+')) return text;
  const code = countryCode.replace('+', '');
  const digits = text.replace(/[\s().-]/g, '');
  if (digits.startsWith('00')) return `+${digits.slice(2)}`;
  const hasCode = digits.length > 10 && digits.startsWith(code);
  return `+${hasCode ? digits : code + digits.replace(/^0/, '')}`;
}

const DAYS = [
  /^(mon(?!th)|lun)/,
  /^(tue|mar)/,
  /^(wed|mer)/,
  /^(thu|jeu)/,
  /^(fri|ven)/,
  /^(sat|sam)/,
  /^(sun|dim)/,
];

/** "Mon, Wed", "lun-ven" or "Sunday to Thursday". Monday is 1. */
export function weekdaysOf(text: string): number[] | undefined {
  const spans = text
    .toLowerCase()
    .replace(/\.?\s*[-–]\s*|\.?\s+(?:to|au|à)\s+/g, '-')
    .split(/[\s,;/]+/)
    .map((span) => span.split('-').map((name) => DAYS.findIndex((day) => day.test(name))));
  if (spans.flat().includes(-1)) return undefined;
  return spans.flatMap((days) => {
    const [first = 0, last = 0] = days;
    const meant = days.length === 2 ? range(first, first + ((last - first + 7) % 7) + 1) : days;
    return meant.map((day) => (day % 7) + 1);
  });
}
