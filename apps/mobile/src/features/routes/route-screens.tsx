import { WEEKDAYS } from '@ronde/rules';
import type { Route } from '@ronde/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../ui';
import { useRouteToEdit } from './queries';
import { RouteEditor } from './route-editor';

export function NewRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  if (!copyOf) return <RouteEditor start={{ name: '', weekdays: WEEKDAYS, stops: [] }} />;
  return (
    <WithRoute key={copyOf} id={copyOf}>
      {(route) => (
        <RouteEditor start={{ ...route, name: t('routes.copyOf', { name: route.name }) }} />
      )}
    </WithRoute>
  );
}

export function EditRouteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRoute key={id} id={id}>
      {(route) => <RouteEditor start={route} saved={route} />}
    </WithRoute>
  );
}

function WithRoute({
  id,
  children,
}: {
  id: string;
  children: (route: Route) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const route = useRouteToEdit(id);
  if (route.data) return children(route.data);
  return (
    <Screen title={t('common.route')} back="/routes">
      <QueryView query={route}>{() => null}</QueryView>
    </Screen>
  );
}
