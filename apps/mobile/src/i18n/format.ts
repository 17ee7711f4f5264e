import {
  addDays,
  DAY,
  HOUR,
  isFloorCode,
  localDate,
  localeOf,
  localTime,
  MINUTE,
  SECOND,
  type Language,
} from '@ronde/rules';
import type { TFunction } from 'i18next';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeContext, type Time } from './time';

/** Milliseconds, or ISO 8601. */
type Instant = number | string;

/** What takes a `day` takes an instant or a `YYYY-MM-DD` date. Null is unknown, and shows "—". */
export interface Format {
  /** 02:14 */
  time: (at: Instant | null) => string;
  /** Jan 7, 2027 */
  date: (day: Instant) => string;
  /** Jan 7 */
  shortDate: (day: Instant) => string;
  /** Thu, Jan 7 */
  day: (day: Instant) => string;
  /** Thursday, January 7, 2027 */
  longDate: (day: Instant) => string;
  /** January 2027 */
  month: (day: Instant) => string;
  /** Monday is 1. */
  weekday: (weekday: number, length?: 'short' | 'long') => string;
  /** Jan 7, 02:14 */
  dateTime: (at: Instant | null) => string;
  /** Jan 1 – Jan 7, 2027 */
  dateRange: (range: { from: string; to: string }) => string;
  /** 7 h 30 min */
  duration: (minutes: number | null) => string;
  /** 5 min ago. Pass `useNow()` to keep it moving. */
  age: (at: Instant, now?: number) => string;
  /** With two decimals at most. */
  number: (value: number | null) => string;
  /** With exactly two, as payroll writes hours. */
  decimal: (value: number) => string;
  /** 75%, from 75. */
  percent: (percent: number | null) => string;
  /** 3 / 4 */
  fraction: (part: number, whole: number) => string;
  /** +1 514 555 0123. Other countries group their digits in too many ways to guess. */
  phone: (number: string) => string;
  /** "Floor 2" for a bare number or code; a floor with a name keeps it. */
  floor: (floor: string) => string;
}

const UNKNOWN = '—';
const A_SUNDAY = '2023-12-31';
const PLAIN_DATE = /^\d{4}-\d\d-\d\d$/;

const DATE_STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  shortDate: { month: 'short', day: 'numeric' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  longDate: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Building a formatter is slow, and every row of a list asks for the same few.
const dateFormats: Record<string, Intl.DateTimeFormat> = {};
const numberFormats: Record<string, Intl.NumberFormat> = {};

export function createFormat(t: TFunction, language: Language, { zone, now }: Time): Format {
  const locale = localeOf(language);
  const ms = (at: Instant): number => new Date(at).getTime();

  // The date is worked out from the zone's table first, so that Intl only ever sees UTC.
  const styled = (style: keyof typeof DATE_STYLES) => (day: Instant) => {
    const date = typeof day === 'string' && PLAIN_DATE.test(day) ? day : localDate(zone, ms(day));
    const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
    const formatter = (dateFormats[locale + style] ??= new Intl.DateTimeFormat(locale, options));
    const text = formatter.format(ms(date));
    // French writes the first of the month as an ordinal, which Intl doesn't do.
    return language === 'fr' ? text.replace(/\b1(?=\s)/, '1er') : text;
  };

  const format: Format = {
    time: (at) => (at === null ? UNKNOWN : localTime(zone, ms(at))),
    date: styled('date'),
    shortDate: styled('shortDate'),
    day: styled('day'),
    longDate: styled('longDate'),
    month: styled('month'),
    weekday: (weekday, length = 'short') => styled(`${length}Weekday`)(addDays(A_SUNDAY, weekday)),
    dateTime: (at) => (at === null ? UNKNOWN : `${format.shortDate(at)}, ${format.time(at)}`),
    dateRange: ({ from, to }) => {
      if (from === to) return format.date(to);
      const sameYear = from.slice(0, 4) === to.slice(0, 4);
      return `${sameYear ? format.shortDate(from) : format.date(from)} – ${format.date(to)}`;
    },
    duration: (exactMinutes) => {
      if (exactMinutes === null) return UNKNOWN;
      const seconds = Math.round((exactMinutes * MINUTE) / SECOND);
      if (seconds > 0 && seconds < 60) return t('format.seconds', { seconds });
      const rounded = Math.round(exactMinutes);
      if (rounded < 60) return t('format.minutes', { minutes: rounded });
      const parts = { hours: format.number(Math.floor(rounded / 60)), minutes: rounded % 60 };
      return t(parts.minutes === 0 ? 'format.hours' : 'format.hoursAndMinutes', parts);
    },
    age: (at, present = now()) => {
      const elapsed = present - ms(at);
      if (elapsed < MINUTE) return t('format.justNow');
      const step = elapsed < 6 * HOUR ? MINUTE : HOUR;
      const duration =
        elapsed < 2 * DAY
          ? format.duration((elapsed - (elapsed % step)) / MINUTE)
          : t('format.days', { days: Math.floor(elapsed / DAY) });
      return t('format.ago', { duration });
    },
    number: (value) =>
      value === null
        ? UNKNOWN
        : (numberFormats[locale] ??= new Intl.NumberFormat(locale, {
            maximumFractionDigits: 2,
          })).format(value),
    decimal: (value) =>
      (numberFormats[`${locale} decimal`] ??= new Intl.NumberFormat(locale, {
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      })).format(value),
    percent: (percent) =>
      percent === null ? UNKNOWN : t('format.percent', { value: format.number(percent) }),
    phone: (number) => number.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '+1 $1 $2 $3'),
    fraction: (part, whole) => `${format.number(part)} / ${format.number(whole)}`,
    floor: (floor) => (isFloorCode(floor) ? t('format.floor', { floor }) : floor),
  };
  return format;
}

/** Writes values in the user's language and the organisation's zone. */
export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const time = useContext(TimeContext);
  return useMemo(() => createFormat(t, i18n.language as Language, time), [t, i18n.language, time]);
}
