import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, DateRangeField, Screen, useIsDesk } from '../../ui';
import { BuildingField } from '../../widgets/building-field';
import { PersonField } from '../../widgets/person-field';
import { ReportView } from './report-view';
import { useFilters } from './use-filters';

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
