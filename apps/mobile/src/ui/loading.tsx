import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from './theme';
import { space } from './tokens';

export function Loading({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      size={compact ? 'small' : 'large'}
      style={{ padding: compact ? space.lg : space.xxxl }}
    />
  );
}
