import type { ReportQuery } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../runtime';
import { DateRangeField, Screen } from '../../ui';
import { ReportView } from './report-view';
import { useFilters } from './use-filters';

export function FiguresScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ from, to }, change] = useFilters();
  const filters: ReportQuery = { from, to, userId: useMe().user.id };
  return (
    <Screen title={t('navigation.figures')}>
      <DateRangeField label={t('common.period')} hideLabel value={filters} onChange={change} />
      <ReportView filters={filters} onChangeRange={change} emptyHint={t('reports.ownEmptyHint')} />
    </Screen>
  );
}
