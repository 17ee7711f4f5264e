import type { RouteSummary } from '@ronde/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { DataTable, EmptyState, QueryView, Screen, ViewSwitch, type Column } from '../../ui';
import { useWeekdaysText } from '../../widgets/planning/weekdays';
import { useRoutes } from './queries';
import { useRouteActions } from './use-route-actions';

const STATES = ['live', 'archived'] as const;

export function RoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const weekdaysText = useWeekdaysText();
  const actionsFor = useRouteActions();
  const [state, setState] = useState<(typeof STATES)[number]>('live');
  const routes = useRoutes(state);

  const buildings = (route: RouteSummary): string => route.buildingNames.join(', ');
  const columns: Column<RouteSummary>[] = [
    {
      title: t('common.name'),
      flex: 2,
      strong: true,
      cell: (route) => route.name,
      sortBy: (route) => route.name,
    },
    { title: t('common.building'), flex: 2, wideOnly: true, cell: buildings, sortBy: buildings },
    { title: t('routes.nights'), flex: 1.5, cell: (route) => weekdaysText(route.weekdays) },
    {
      title: t('routes.stops'),
      width: 100,
      align: 'right',
      cell: (route) => route.stopCount,
      sortBy: (route) => route.stopCount,
    },
    {
      title: t('routes.expected'),
      width: 150,
      align: 'right',
      cell: (route) => format.duration(route.expectedMinutes),
      sortBy: (route) => route.expectedMinutes,
    },
  ];

  return (
    <Screen
      fill
      title={t('routes.title')}
      mainAction={{
        label: t('routes.new'),
        icon: 'plus',
        onPress: () => router.push('/routes/new'),
      }}
    >
      <ViewSwitch
        value={state}
        onChange={setState}
        options={STATES.map((value) => ({ value, label: t(`routes.${value}`) }))}
      />
      <QueryView query={routes}>
        {(rows) => (
          <DataTable
            label={t('routes.title')}
            rows={rows}
            rowKey={(route) => route.id}
            columns={columns}
            phoneRow={(route) => ({
              title: route.name,
              subtitle: [
                t('routes.stopCount', { count: route.stopCount }),
                format.duration(route.expectedMinutes),
                weekdaysText(route.weekdays),
              ].join(' · '),
            })}
            onOpen={(route) => router.push(`/routes/${route.id}`)}
            actions={actionsFor}
            searchLabel={t('routes.search')}
            searchText={(route) => `${route.name} ${buildings(route)}`}
            empty={
              state === 'live' ? (
                <EmptyState
                  icon="route"
                  title={t('routes.emptyTitle')}
                  message={t('routes.emptyMessage')}
                />
              ) : (
                <EmptyState icon="archive" title={t('routes.noneArchived')} />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
