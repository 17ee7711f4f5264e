import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../i18n';

/** Lets a picker say why the server's options are not there. */
export function usePickerStatus(query: Pick<UseQueryResult, 'error' | 'isLoading' | 'isPaused'>): {
  loading: boolean;
  emptyText?: string;
} {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (query.isPaused) return { loading: false, emptyText: t('ui.offline') };
  return { loading: query.isLoading, emptyText: query.error ? errorText(query.error) : undefined };
}
