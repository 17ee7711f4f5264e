import { compareIds } from './facts';

/** Equal for names that differ only in letter case, stray spaces or the shape of an apostrophe. */
export function matchKey(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\u200b/g, '')
    .replace(/’/g, "'")
    .trim()
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

/** Also drops accents, so that "ecole" finds "École". */
export function searchKey(text: string): string {
  return matchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe');
}

/** For a slug or a file name: "Entretien Boréal" gives "entretien-boreal". Null if no letter is left. */
export function slugOf(text: string, mostWords = Infinity): string | null {
  const words = searchKey(text).match(/[a-z\d]+/g);
  return words && words.slice(0, mostWords).join('-');
}

/** Sorts as people count, 2 before 10, under a plain comparison in JavaScript or SQL. */
export function naturalKey(text: string): string {
  return searchKey(text).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

/** A bare number or code, such as 2 or B1, which needs the word "Floor" before it. */
export function isFloorCode(floor: string): boolean {
  return /^(?:-|[A-Za-z]{0,2})\d+[A-Z]?$/.test(floor);
}

const BASEMENT = /^(?:(?:level|niveau) )?(?:-|b|p|ss|basement|sous-sol) ?(\d{0,2})$/;
const GROUND = /^(?:g|gf|ground(?: floor)?|rc|rdc|rez-de-chaussee)$/;

/** Sorts floors from the lowest basement upwards. */
export function floorKey(floor: string): string {
  const name = searchKey(floor);
  const basement = BASEMENT.exec(name);
  if (basement) return `0${naturalKey(String(100 - Number(basement[1])))}${name}`;
  return `${GROUND.test(name) ? 1 : 2}${naturalKey(floor)}`;
}

export function compareNaturally(a: string, b: string): number {
  return compareIds(naturalKey(a), naturalKey(b));
}

export function compareFloors(a: string, b: string): number {
  return compareIds(floorKey(a), floorKey(b));
}
