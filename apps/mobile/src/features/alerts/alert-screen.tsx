import type { Alert } from '@ronde/contract';
import { isSafetyKind } from '@ronde/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../i18n';
import { useHasRole } from '../../runtime';
import {
  Band,
  Button,
  Columns,
  QueryView,
  Row,
  Screen,
  Stack,
  Text,
  useIsDesk,
  useIsWide,
} from '../../ui';
import { AlertNews, AlertStatus } from '../../widgets/alerts/alert-status';
import { alertHeadline } from '../../widgets/alerts/alert-words';
import { ResolveSheet } from '../../widgets/alerts/resolve-sheet';
import { useAlertActions } from '../../widgets/alerts/use-alert-actions';
import { AlertHistory } from './alert-history';
import { Directions, LastRoom } from './alert-place';
import { useAlert } from './queries';
import { Recipients } from './recipients';

function AlertDetail({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isDesk = useIsDesk();
  // A narrower title bar would cut the headline short.
  const isWide = useIsWide();
  const supervises = useHasRole('supervisor');
  const [resolving, setResolving] = useState(false);
  const { move, call } = useAlertActions(alert, () => setResolving(true));
  const worrying = isSafetyKind(alert.kind) && alert.state !== 'resolved';
  return (
    <Screen
      back="/alerts"
      title={isWide ? alertHeadline(t, alert) : t('alerts.one')}
      subtitle={format.dateTime(alert.raisedAt)}
      actions={isDesk && call ? [{ ...call, label: t('common.call') }] : []}
      footer={!isDesk && call && <Button large {...call} />}
      mainAction={supervises ? move : undefined}
    >
      <Columns min={440} gap="xxl">
        <Stack gap="xs">
          <Band gap="lg" tone={worrying ? 'danger' : 'neutral'}>
            <Stack gap="xs">
              {!isWide && (
                <Text level={2} variant="heading">
                  {alertHeadline(t, alert)}
                </Text>
              )}
              <Row wrap justify="space-between">
                <Text variant={isWide ? 'heading' : 'strong'}>
                  {t('alerts.raisedAge', { age: format.age(alert.raisedAt, now) })}
                </Text>
                <AlertStatus alert={alert} />
              </Row>
            </Stack>
            <LastRoom alert={alert} />
            <AlertNews alert={alert} />
          </Band>
          <Directions alert={alert} />
        </Stack>
        <Stack gap="xl">
          <AlertHistory alert={alert} />
          {supervises && <Recipients alertId={alert.id} />}
        </Stack>
      </Columns>
      {resolving && <ResolveSheet alert={alert} onClose={() => setResolving(false)} />}
    </Screen>
  );
}

export function AlertScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAlert(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <AlertDetail alert={query.data} />;
  return (
    <Screen back="/alerts" title={t('alerts.one')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
