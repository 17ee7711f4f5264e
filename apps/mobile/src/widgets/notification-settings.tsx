import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../features/notifications/queries';
import { useHasRole } from '../runtime';
import { Button, Row, Section, Status, Text } from '../ui';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const { permission, turnOn } = useNotificationPermission();
  const reader = useHasRole('supervisor') ? 'supervisor' : 'employee';
  const granted = permission === 'granted';
  return (
    <Section
      gap="md"
      title={t('notifications.title')}
      hint={t(`notifications.why.${reader}`)}
      aside={
        permission && (
          <Status
            label={t(`notifications.permission.${permission}`)}
            tone={granted ? 'good' : 'wait'}
            icon={granted ? 'bell' : 'bell-off'}
          />
        )
      }
    >
      {permission === 'denied' && !turnOn && <Text>{t('notifications.inBrowserSettings')}</Text>}
      {permission === 'unsupported' && <Text>{t('notifications.useTheApp')}</Text>}
      {turnOn && (
        <Row>
          <Button {...turnOn} />
        </Row>
      )}
    </Section>
  );
}
