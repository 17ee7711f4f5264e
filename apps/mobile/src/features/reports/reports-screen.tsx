import type { ReportQuery } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../i18n';
import { useMe } from '../../runtime';
import { Columns, DateRangeField, Screen, useIsDesk } from '../../ui';
import { BuildingField } from '../../widgets/building-field';
import { PersonField } from '../../widgets/person-field';
import { useReportFilters } from '../../widgets/use-report-filters';
import { ReportView } from './report-view';

function useFilters(): ReturnType<typeof useReportFilters> {
  const today = useToday();
  return useReportFilters({ from: addDays(today, -6), to: today });
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filters, change] = useFilters();
  const hideLabel = !useIsDesk();
  return (
    <Screen title={t('navigation.reports')}>
      <Columns min={240} gap={hideLabel ? 'sm' : 'lg'}>
        <DateRangeField
          label={t('common.period')}
          hideLabel={hideLabel}
          value={filters}
          onChange={change}
        />
        <PersonField
          label={t('common.employee')}
          hideLabel={hideLabel}
          noneLabel={t('reports.everyone')}
          filter={() => true}
          value={filters.userId ?? null}
          onChange={(userId) => change({ userId })}
        />
        <BuildingField
          label={t('common.building')}
          hideLabel={hideLabel}
          noneLabel={t('reports.allBuildings')}
          value={filters.buildingId ?? null}
          onChange={(buildingId) => change({ buildingId })}
        />
      </Columns>
      <ReportView filters={filters} onChangeRange={change} emptyHint={t('reports.emptyHint')} />
    </Screen>
  );
}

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
