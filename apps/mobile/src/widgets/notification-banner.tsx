import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../features/notifications/queries';
import { useHasRole } from '../runtime';
import { Banner } from '../ui';

/** Says what notifications are for before the system asks, and what is missed after a refusal. */
export function NotificationBanner(): ReactNode {
  const { t } = useTranslation();
  const { permission, turnOn } = useNotificationPermission();
  const why = t(
    useHasRole('supervisor') ? 'notifications.why.supervisor' : 'notifications.whyInShort',
  );
  if (permission !== 'unasked' && permission !== 'denied') return null;
  const denied = permission === 'denied';
  return (
    <Banner
      compact
      tone={denied ? 'wait' : 'accent'}
      icon={denied ? 'bell-off' : 'bell'}
      title={t(denied ? 'notifications.areOff' : 'notifications.allow')}
      message={turnOn ? why : t('notifications.inBrowserSettings')}
      action={turnOn}
    />
  );
}
