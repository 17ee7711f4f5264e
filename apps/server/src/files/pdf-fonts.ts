import { createRequire } from 'node:module';
import { memoize } from 'es-toolkit';

type Family = Record<'regular' | 'heavy', string>;

function googleFont(name: string): Family {
  const folder = `@expo-google-fonts/${name.toLowerCase().replaceAll(' ', '-')}`;
  const file = (weight: string): string =>
    `${folder}/${weight}/${name.replaceAll(' ', '')}_${weight}.ttf`;
  return { regular: file('400Regular'), heavy: file('800ExtraBold') };
}

/** The first that matches sets the whole line. Each also spells Latin. */
const FAMILIES: [RegExp, Family][] = [
  // Latin, Vietnamese and Cyrillic. The middle dot is left out, since Overpass gives it no width.
  [
    /^[ -~\u00a0-\u00b6\u00b8-\u017fƠơƯư\u0400-\u045f\u1ea0-\u1ef9–—‘’“”…]*$/,
    googleFont('Overpass'),
  ],
  [/\p{sc=Hangul}/u, googleFont('Noto Sans KR')],
  [/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u, googleFont('Noto Sans SC')],
  [/\p{sc=Devanagari}/u, googleFont('Noto Sans Devanagari')],
  [/\p{sc=Gurmukhi}/u, googleFont('Noto Sans Gurmukhi')],
];

const FOR_THE_REST: Family = {
  regular: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  heavy: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
};

const pathOf = memoize((file: string) => createRequire(import.meta.url).resolve(file));

/** The file of a font that can spell the text. PDF's own fonts can't spell many names. */
export function fontFor(text: string, weight: keyof Family = 'regular'): string {
  const family = FAMILIES.find(([letters]) => letters.test(text))?.[1] ?? FOR_THE_REST;
  return pathOf(family[weight]);
}
