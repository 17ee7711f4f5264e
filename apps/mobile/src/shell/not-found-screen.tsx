import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="door-closed"
        title={t('shell.notFound')}
        message={t('shell.notFoundHint')}
        action={{ label: t('shell.toStart'), icon: 'house', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
