import type { Alert } from '@ronde/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../i18n';
import { Button, IconButton, ListRow, Row, Section } from '../../ui';
import { AlertStatus } from '../../widgets/alerts/alert-status';
import { alertHeadline } from '../../widgets/alerts/alert-words';
import { useAlertActions } from '../../widgets/alerts/use-alert-actions';

const MOST_SHOWN = 5;

interface Resolving {
  onResolve: (alert: Alert) => void;
}

function LatenessRow({ alert, onResolve }: Resolving & { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const age = useFormat().age(alert.raisedAt, useNow());
  const { move, call } = useAlertActions(alert, () => onResolve(alert));
  const title = alertHeadline(t, alert);
  return (
    <ListRow
      title={title}
      subtitle={[alert.routeName, age].join(' · ')}
      onPress={() => router.push(`/alerts/${alert.id}`)}
      footer={
        <Row justify="space-between">
          {move && <Button {...move} aria-label={`${move.label}: ${title}`} />}
          {call && <IconButton {...call} color="accent" />}
        </Row>
      }
    >
      {alert.state !== 'open' && <AlertStatus alert={alert} />}
    </ListRow>
  );
}

export function LatenessList({ alerts, onResolve }: Resolving & { alerts: Alert[] }): ReactNode {
  const { t } = useTranslation();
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
        <LatenessRow key={alert.id} alert={alert} onResolve={onResolve} />
      ))}
    </Section>
  );
}
