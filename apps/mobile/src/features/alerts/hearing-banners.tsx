import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasRole, useServices } from '../../runtime';
import { Banner } from '../../ui';
import { useOpenSafetyAlerts } from './queries';

export function BlockedSoundBanner({ flush }: { flush?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { alarm } = useServices();
  const blocked = useSyncExternalStore(alarm.onBlockedChange, alarm.isBlocked);
  return (
    blocked && <Banner flush={flush} tone="wait" icon="volume-x" title={t('alerts.soundBlocked')} />
  );
}

/** Warns a supervisor whose screen would miss an alert, or show it in silence. */
export function HearingBanners(): ReactNode {
  const { t } = useTranslation();
  const { isError, errorUpdatedAt, dataUpdatedAt } = useOpenSafetyAlerts();
  if (!useHasRole('supervisor')) return null;
  // A query that has never had an answer drops its error at each new try.
  if (isError || errorUpdatedAt > dataUpdatedAt)
    return <Banner flush tone="danger" icon="wifi-off" title={t('alerts.connectionLost')} />;
  return <BlockedSoundBanner flush />;
}
