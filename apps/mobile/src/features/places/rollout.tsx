import { ROLLOUT_STATUSES, type RolloutStatus } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Status, type IconName, type Option, type Tone } from '../../ui';

const LOOKS: Record<RolloutStatus, { icon: IconName; tone: Tone }> = {
  planned: { icon: 'circle-dashed', tone: 'neutral' },
  active: { icon: 'circle-check', tone: 'good' },
  paused: { icon: 'circle-pause', tone: 'wait' },
};

export function Rollout({ status }: { status: RolloutStatus }): ReactNode {
  const { t } = useTranslation();
  return <Status {...LOOKS[status]} label={t(`vocabulary.rollout.${status}`)} />;
}

export function useRolloutOptions(): Option<RolloutStatus>[] {
  const { t } = useTranslation();
  return ROLLOUT_STATUSES.map((value) => ({
    value,
    label: t(`vocabulary.rollout.${value}`),
    icon: LOOKS[value].icon,
  }));
}
