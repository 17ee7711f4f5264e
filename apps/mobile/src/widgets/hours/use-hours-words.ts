import type { Hours } from '@ronde/contract';
import { MINUTE, sumBy } from '@ronde/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';

interface HoursWords {
  /** 22:00 – 06:00. An auto-close is no real end, so it isn't shown as one. */
  span: (hours: Hours) => string;
  /** The span, and what was deducted from it. */
  summary: (hours: Hours) => string;
}

export function minutesOf({ startAt, endAt }: Hours['breaks'][number]): number {
  return (Date.parse(endAt) - Date.parse(startAt)) / MINUTE;
}

export function useHoursWords(): HoursWords {
  const { t } = useTranslation();
  const format = useFormat();
  const span = ({ startAt, endAt, state }: Hours): string =>
    state === 'ended'
      ? `${format.time(startAt)} – ${format.time(endAt)}`
      : t('hours.started', { time: format.time(startAt) });
  return {
    span,
    summary(hours) {
      const unpaid = sumBy(
        hours.breaks.filter(({ paid }) => !paid),
        minutesOf,
      );
      if (unpaid === 0) return span(hours);
      return `${span(hours)} · ${t('hours.unpaidBreak', { duration: format.duration(unpaid) })}`;
    },
  };
}
