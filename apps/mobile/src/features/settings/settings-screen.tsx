import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../runtime';
import { Screen } from '../../ui';
import { NotificationSettings } from '../../widgets/notification-settings';
import { SafetySettings } from '../../widgets/safety-settings';
import { AccountSection } from './account-section';
import { DisplaySection } from './display-section';
import { PrivacySection } from './privacy-section';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  return (
    <Screen
      narrow
      title={t('navigation.settings')}
      subtitle={`${user.displayName} · ${t(`vocabulary.role.${user.role}`)}`}
    >
      <DisplaySection />
      <NotificationSettings />
      <SafetySettings />
      <PrivacySection />
      <AccountSection />
      <SignOutButton />
    </Screen>
  );
}
