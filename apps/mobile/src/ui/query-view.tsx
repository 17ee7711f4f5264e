import { UnreachableError } from '@ronde/client';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText, useFormat, useNow } from '../i18n';
import type { Action } from './button';
import { EmptyState } from './empty-state';
import { Loading } from './loading';
import { Status } from './status';
import { space } from './tokens';

/** As much of a react-query result as it takes to draw one. */
export interface QueryState<Data> extends Pick<
  UseQueryResult,
  'error' | 'fetchStatus' | 'dataUpdatedAt'
> {
  data: Data | undefined;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryState<Data>;
  /** For a section among others. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's content, or why there is none. Content that can't be refreshed stays, with its age. */
export function QueryView<Data>({ query, compact, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data, error, fetchStatus } = query;
  const offline = fetchStatus === 'paused' || error instanceof UnreachableError;

  if (data !== undefined) {
    return (
      <>
        {(offline || error) && query.dataUpdatedAt > 0 && (
          <View style={compact && { marginTop: space.sm }}>
            <Staleness since={query.dataUpdatedAt} />
          </View>
        )}
        {children(data)}
      </>
    );
  }

  const retry: Action = {
    label: t('common.retry'),
    icon: 'refresh-cw',
    onPress: () => query.refetch(),
  };
  if (offline)
    return (
      <EmptyState
        compact={compact}
        tone="wait"
        icon="cloud-off"
        title={t('ui.offline')}
        message={t('ui.offlineHint')}
        action={retry}
      />
    );
  if (error)
    return (
      <EmptyState
        compact={compact}
        tone="wait"
        icon="circle-alert"
        title={t('ui.loadFailed')}
        message={errorText(error)}
        action={retry}
      />
    );
  return <Loading compact={compact} />;
}

function Staleness({ since }: { since: number }): ReactNode {
  const { t } = useTranslation();
  const age = useFormat().age(since, useNow());
  return <Status filled tone="wait" icon="cloud-off" label={t('ui.stale', { age })} />;
}
