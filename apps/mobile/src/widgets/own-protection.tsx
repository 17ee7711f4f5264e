import type { ProtectionState } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '../i18n';
import { useAccount, useMe, useModule } from '../runtime';
import { Banner, Icon, Row, Stack, Text, tones, type IconName, type Tone } from '../ui';
import { BackgroundAccessNotice } from './background-access-notice';

type Shown = ProtectionState | 'paused';

const LOOKS: Record<Shown, { tone: Tone; icon: IconName }> = {
  moving: { tone: 'good', icon: 'shield-check' },
  // Whoever reads this is holding the phone still, so it is no cause for a warning.
  still: { tone: 'neutral', icon: 'shield' },
  not_monitored: { tone: 'wait', icon: 'shield-off' },
  paused: { tone: 'neutral', icon: 'circle-pause' },
};

function useProtection(): [Shown, explanation: string] {
  const { t } = useTranslation();
  const format = useFormat();
  const { safety, night } = useAccount();
  const { inactivityMinutes, watchesInactivity } = useMe().organisation;
  const duration = format.duration(inactivityMinutes);
  const { protection, askAt } = useStore(safety.monitor);
  const { elsewhere } = useStore(safety.duty);
  const breakEndAt = useStore(night.state, ({ currentBreak }) => currentBreak?.endAt);

  if (!watchesInactivity) return [protection, t('safety.protection.moduleOff')];
  if (elsewhere) return [protection, t('safety.protection.elsewhere')];
  if (breakEndAt)
    return ['paused', t('safety.protection.onBreak', { time: format.time(breakEndAt) })];
  if (protection === 'not_monitored')
    return [protection, t('safety.protection.silent', { duration })];
  if (protection === 'moving') return [protection, t('safety.protection.watching', { duration })];
  if (askAt === null) return [protection, t('safety.protection.alerted')];
  return [protection, t('safety.protection.asksAt', { time: format.time(askAt) })];
}

/** What watches over the person who holds this phone. For someone on shift. */
export function OwnProtection(): ReactNode {
  const { t } = useTranslation();
  const isOn = useModule('inactivity');
  const unheardOf = useStore(useAccount().safety.unheardOf);
  const [shown, explanation] = useProtection();
  const { tone, icon } = LOOKS[shown];
  const color = tones[isOn ? tone : 'neutral'].strong;
  return (
    <Stack gap="xs">
      {isOn && unheardOf && (
        <Banner tone="wait" icon="signal" title={t('safety.protection.unheardOf')} />
      )}
      <Row align="flex-start">
        <Icon name={icon} color={color} size={22} />
        <Stack grow gap="none">
          <Text variant="strong" color={color}>
            {t(`safety.protection.${shown}`)}
          </Text>
          <Text variant="caption" color="muted">
            {explanation}
          </Text>
        </Stack>
      </Row>
      {isOn && <BackgroundAccessNotice />}
    </Stack>
  );
}
