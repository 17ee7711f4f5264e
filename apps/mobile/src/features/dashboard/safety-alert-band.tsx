import type { Alert } from '@ronde/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useNow } from '../../i18n';
import {
  Band,
  Button,
  DoorPlate,
  Icon,
  radius,
  Row,
  space,
  Stack,
  Text,
  Touchable,
} from '../../ui';
import { AlertNews, AlertStatus } from '../../widgets/alerts/alert-status';
import { ALERT_ICONS, alertHeadline } from '../../widgets/alerts/alert-words';
import { useAlertActions } from '../../widgets/alerts/use-alert-actions';

interface Props {
  alert: Alert;
  onResolve: () => void;
}

export function SafetyAlertBand({ alert, onResolve }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const age = format.age(alert.raisedAt, useNow());
  const { move, call } = useAlertActions(alert, onResolve);
  const { lastRoom } = alert;
  const place = lastRoom
    ? [lastRoom.buildingName, format.floor(lastRoom.floor)]
    : [t('alerts.roomUnknown')];
  return (
    <Band tone="danger" style={styles.band}>
      <Touchable
        role="link"
        onPress={() => router.push(`/alerts/${alert.id}`)}
        style={styles.summary}
      >
        {lastRoom ? (
          <DoorPlate size="medium" number={lastRoom.roomNumber} />
        ) : (
          <Icon name={ALERT_ICONS[alert.kind]} size={40} color="danger" />
        )}
        <Stack grow gap="xs">
          <Text variant="heading" color="danger">
            {alertHeadline(t, alert)}
          </Text>
          <Text>{[...(alert.drill ? [] : place), age].join(' · ')}</Text>
          <AlertNews alert={alert} />
          {alert.state !== 'open' && <AlertStatus alert={alert} />}
        </Stack>
      </Touchable>
      <Row style={styles.grow}>
        {call && (
          <Button {...call} label={t('common.call')} aria-label={call.label} style={styles.grow} />
        )}
        {move && <Button variant="primary" {...move} style={styles.grow} />}
      </Row>
    </Band>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The words take the spare width beside the buttons; on a line of their own, the buttons take it.
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 320,
    borderRadius: radius,
  },
  grow: { flexGrow: 1 },
});
