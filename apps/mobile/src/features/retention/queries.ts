import { useTranslation } from 'react-i18next';

/** "6 months", "2 years", or for null "No time limit". */
export function usePeriodText(): (months: number | null) => string {
  const { t } = useTranslation();
  return (months) => {
    if (months === null) return t('retention.forEver');
    return months % 12 === 0
      ? t('retention.years', { count: months / 12 })
      : t('retention.months', { count: months });
  };
}
