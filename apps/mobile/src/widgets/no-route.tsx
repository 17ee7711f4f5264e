import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '../features/shifts/queries';
import { useAccount } from '../runtime';
import { EmptyState, Loading } from '../ui';

/** Tells "you have no route" from "the phone doesn't know yet". */
export function NoRoute({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useAccount();
  const downloaded = useAccountState(({ snapshot }) => snapshot !== null);
  const failed = useAccountState(({ refreshFailed }) => refreshFailed);
  if (downloaded)
    return (
      <EmptyState
        compact={compact}
        icon="route"
        title={t('myRoute.none')}
        message={t('myRoute.noneHint')}
      />
    );
  if (!failed) return <Loading />;
  return (
    <EmptyState
      compact={compact}
      tone="wait"
      icon="cloud-off"
      title={t('myRoute.notDownloaded')}
      message={t('myRoute.notDownloadedHint')}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
}
