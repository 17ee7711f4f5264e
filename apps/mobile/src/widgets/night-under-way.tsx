import type { DateRange, Report } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n';
import { Banner } from '../ui';

interface Props {
  report: Report;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Says why a report looks low in the middle of a night, and offers to end it on the night before. */
export function NightUnderWay({ report, range: { from }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = report.byNight.find(({ underWay }) => underWay)?.date;
  if (!date) return null;
  const leaveOut = {
    label: t('reports.leaveOut'),
    onPress: () => onChange({ from, to: addDays(date, -1) }),
  };
  return (
    <Banner
      tone="accent"
      icon="footprints"
      title={t('reports.underWayTitle', { date: format.shortDate(date) })}
      message={t('reports.underWayHint')}
      action={date > from ? leaveOut : undefined}
    />
  );
}
