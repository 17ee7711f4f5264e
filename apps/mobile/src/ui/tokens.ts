/** The values of LOOK.md. No other file names a colour, a typeface or a text size. */

const light = {
  ground: '#FFFFFF',
  band: '#F1F3F6',
  ink: '#14181F',
  muted: '#525B68',
  rule: '#D6DBE2',
  outline: '#7A8492',
  sign: '#1B212B',
  onSign: '#FFFFFF',
  onSignMuted: '#B4BDCA',
  accent: '#0050C8',
  onAccent: '#FFFFFF',
  accentSoft: '#E4EDFC',
  good: '#12683A',
  goodSoft: '#E1F4E8',
  wait: '#7D4B00',
  waitSoft: '#FFF0CC',
  danger: '#BE1616',
  onDanger: '#FFFFFF',
  dangerSoft: '#FDE7E7',
  scrim: '#0E111699',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  ground: '#0E1116',
  band: '#1A1F27',
  ink: '#F2F4F7',
  muted: '#A5AFBD',
  rule: '#2F3742',
  outline: '#778292',
  sign: '#2A323E',
  onSign: '#FFFFFF',
  onSignMuted: '#B4BDCA',
  accent: '#7FB2FF',
  onAccent: '#06162C',
  accentSoft: '#14284A',
  good: '#6FD49A',
  goodSoft: '#11301F',
  wait: '#F5C35B',
  waitSoft: '#382A0C',
  danger: '#FF8A80',
  onDanger: '#2B0503',
  dangerSoft: '#431513',
  scrim: '#000000B3',
};

export const palettes = { light, dark };

export const tones = {
  neutral: { strong: 'muted', soft: 'band' },
  accent: { strong: 'accent', soft: 'accentSoft' },
  good: { strong: 'good', soft: 'goodSoft' },
  wait: { strong: 'wait', soft: 'waitSoft' },
  danger: { strong: 'danger', soft: 'dangerSoft' },
} as const satisfies Record<string, { strong: ColorName; soft: ColorName }>;

export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'Overpass_400Regular',
  semibold: 'Overpass_600SemiBold',
  heavy: 'Overpass_800ExtraBold',
} as const;

export const typeScale = {
  caption: { size: 13, line: 18, weight: 'regular' },
  label: { size: 13, line: 18, weight: 'semibold' },
  body: { size: 16, line: 22, weight: 'regular' },
  strong: { size: 16, line: 22, weight: 'semibold' },
  lead: { size: 18, line: 24, weight: 'semibold' },
  heading: { size: 20, line: 26, weight: 'heavy' },
  title: { size: 28, line: 34, weight: 'heavy' },
  figure: { size: 40, line: 48, weight: 'heavy' },
  plate: { size: 64, line: 76, weight: 'heavy' },
  giant: { size: 128, line: 148, weight: 'heavy' },
} as const;

export type TextVariant = keyof typeof typeScale;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = 4;

/** The least height of what can be pressed. `large` is for a gloved thumb. */
export const target = { regular: 44, large: 56 } as const;

export const topBarHeight = 68;
export const deskBarHeight = 88;

export const deskWidth = 900;
export const wideWidth = 1240;
export const tallHeight = 820;

export const largeTextScale = 1.25;
/** How far the system may enlarge a word whose box can't widen, as in a tab or a tile. */
export const boxedTextScale = 1.15;
