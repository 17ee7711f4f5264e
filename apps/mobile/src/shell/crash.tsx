import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui';

/** Stands in for a screen that threw. Behind sign-in, SOS and the menus stay around it. */
export function ScreenCrash({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} back="/">
      <EmptyState
        tone="wait"
        icon="triangle-alert"
        title={t('shell.crashed')}
        message={t('shell.crashedHint')}
        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: retry }}
      />
    </Screen>
  );
}
