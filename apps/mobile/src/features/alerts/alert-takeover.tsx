import type { Alert } from '@ronde/contract';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useErrorText, useFormat, useNow } from '../../i18n';
import {
  Banner,
  Button,
  Icon,
  Row,
  space,
  Stack,
  Status,
  Takeover,
  Text,
  useIsDesk,
  useTheme,
} from '../../ui';
import { AlertNews } from '../../widgets/alerts/alert-status';
import { ALERT_ICONS, alertHeadline } from '../../widgets/alerts/alert-words';
import { useCall } from '../../widgets/use-call';
import { Directions, LastRoom } from './alert-place';
import { BlockedSoundBanner } from './hearing-banners';
import { useAcknowledge } from './queries';

interface Props {
  alert: Alert;
  /** It is still open, as far as this device knows. */
  ringing: boolean;
  othersWaiting: number;
  /** Keeps it on the screen once it is acknowledged, so that Call is the next tap. */
  onHold: () => void;
  onClose: () => void;
}

function Headline({ alert, ringing }: Pick<Props, 'alert' | 'ringing'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const age = useFormat().age(alert.raisedAt, useNow());
  const ink = ringing ? 'onDanger' : 'onSign';
  return (
    <View
      role="alert"
      style={[styles.headline, { backgroundColor: ringing ? colors.danger : colors.sign }]}
    >
      <Stack gap="sm" style={styles.column}>
        <Icon name={ALERT_ICONS[alert.kind]} size={48} color={ink} />
        <Text level={1} variant={isDesk ? 'figure' : 'title'} color={ink}>
          {alertHeadline(t, alert)}
        </Text>
        <Text variant="lead" color={ink}>
          {t('alerts.raisedAge', { age })}
        </Text>
      </Stack>
    </View>
  );
}

export function AlertTakeover({
  alert,
  ringing,
  othersWaiting,
  onHold,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { mutate, isPending, isSuccess, error } = useAcknowledge(alert.id);
  const call = useCall(alert.userName, alert.drill ? null : alert.userPhone);
  const unanswered = ringing && !isSuccess;

  // Call takes the place of Acknowledge for the keyboard, as it does for a thumb.
  const callButton = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web' && isSuccess) callButton.current?.focus();
  }, [isSuccess]);

  function acknowledge(): void {
    onHold();
    mutate();
  }

  function openDetail(): void {
    onClose();
    router.navigate(`/alerts/${alert.id}`);
  }

  return (
    <Takeover label={t('alerts.takeover.label')}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <Headline alert={alert} ringing={unanswered} />
        <Stack style={styles.column}>
          <BlockedSoundBanner />
          <AlertNews alert={alert} />
          <LastRoom alert={alert} />
          <Directions alert={alert} />
        </Stack>
      </ScrollView>
      <Stack gap="sm" style={styles.column}>
        {error && <Banner tone="wait" title={errorText(error)} />}
        {isSuccess && <Banner tone="accent" icon="user-check" title={t('alerts.takeover.yours')} />}
        {othersWaiting > 0 && (
          <Status
            filled
            tone="danger"
            label={t('alerts.takeover.more', { count: othersWaiting })}
          />
        )}
        {/* After a failure too: with no connection, there would be no other way out. */}
        {(isSuccess || error) && (
          <Row align="stretch">
            <Button
              large
              style={styles.half}
              label={t(unanswered ? 'alerts.takeover.silence' : 'common.close')}
              onPress={onClose}
            />
            <Button
              large
              style={styles.half}
              label={t('alerts.takeover.open')}
              onPress={openDetail}
            />
          </Row>
        )}
        {call && (
          <Button ref={callButton} large variant={unanswered ? 'secondary' : 'primary'} {...call} />
        )}
        {unanswered && (
          <Button
            large
            variant="danger"
            icon="hand"
            label={t('alerts.acknowledge')}
            loading={isPending}
            onPress={acknowledge}
          />
        )}
      </Stack>
    </Takeover>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  headline: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: space.sm },
  column: { width: '100%', maxWidth: 680, alignSelf: 'center', padding: space.lg },
  half: { flex: 1 },
});
