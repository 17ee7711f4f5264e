import { SECOND } from '@ronde/rules';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useNow } from '../../i18n';
import { useAccount } from '../../runtime';
import { Icon, radius, Row, space, Stack, Takeover, Text, Touchable } from '../../ui';
import { SosButton } from './sos-button';

export function Countdown({ alertAt }: { alertAt: number }): ReactNode {
  const { t } = useTranslation();
  const { safety } = useAccount();
  const sensorSilent = useStore(safety.monitor, ({ protection }) => protection === 'not_monitored');
  const seconds = Math.max(0, Math.ceil((alertAt - useNow(SECOND / 4)) / SECOND));
  const title = t('safety.countdown.title');

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Takeover label={title} fill="dangerSoft">
      <Stack gap="none" style={styles.question}>
        <Row justify="space-between" style={styles.header}>
          <Text level={1} variant="title" maxFontSizeMultiplier={1}>
            {title}
          </Text>
          <SosButton />
        </Row>
        <ScrollView tabIndex={0} contentContainerStyle={styles.middle}>
          <Stack role="timer" gap="none" align="center">
            <Text variant="giant" color="danger" tabular>
              {seconds}
            </Text>
            <Text variant="lead" align="center">
              {t('safety.countdown.seconds', { count: seconds })}
            </Text>
          </Stack>
          <Text color="muted" align="center">
            {t(sensorSilent ? 'safety.countdown.sensorSilent' : 'safety.countdown.still')}
          </Text>
        </ScrollView>
      </Stack>
      <Touchable fill="accent" onPress={safety.confirmOk} style={styles.ok}>
        <Icon name="check" color="onAccent" size={64} />
        <Text variant="figure" color="onAccent" align="center">
          {t('safety.countdown.ok')}
        </Text>
      </Touchable>
    </Takeover>
  );
}

const styles = StyleSheet.create({
  question: { minHeight: '48%', maxHeight: '64%' },
  header: { minHeight: 68, paddingHorizontal: space.lg },
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg },
  ok: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    margin: space.lg,
    borderRadius: radius,
  },
});
