import type { Alert } from '@ronde/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../i18n';
import { ListRow, Section } from '../../ui';
import { AlertStatus } from '../../widgets/alerts/alert-status';
import { ALERT_ICONS, alertHeadline } from '../../widgets/alerts/alert-words';

const MOST_SHOWN = 5;

export function LatenessList({ alerts }: { alerts: Alert[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (alerts.length === 0) return null;
  const seeAll = {
    label: t('dashboard.seeAll', { total: alerts.length }),
    onPress: () => router.navigate('/alerts'),
  };
  return (
    <Section
      title={t('alerts.view.lateness')}
      action={alerts.length > MOST_SHOWN ? seeAll : undefined}
    >
      {alerts.slice(0, MOST_SHOWN).map((alert) => (
        <ListRow
          key={alert.id}
          icon={ALERT_ICONS[alert.kind]}
          title={alertHeadline(t, alert)}
          subtitle={[alert.routeName, format.age(alert.raisedAt, now)].join(' · ')}
          onPress={() => router.push(`/alerts/${alert.id}`)}
        >
          {alert.state !== 'open' && <AlertStatus alert={alert} />}
        </ListRow>
      ))}
    </Section>
  );
}
