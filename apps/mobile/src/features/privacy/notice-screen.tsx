import { RETENTION_KINDS } from '@ronde/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useAccount, useMe } from '../../runtime';
import { goBack, ListRow, Screen, Section, Text, type Action, type IconName } from '../../ui';
import { useStartShiftAtOnce } from '../../widgets/use-start-shift';
import { usePeriodText } from '../retention/queries';
import { useNoticeSeenAt } from './queries';

const ICONS = {
  hours: 'clock',
  scans: 'nfc',
  safety: 'activity',
  writing: 'message-square',
  account: 'user',
  position: 'map-pin',
  senses: 'eye-off',
  offShift: 'moon',
  managers: 'user-check',
  colleagues: 'users',
  direct: 'lock',
} satisfies Record<string, IconName>;

const PARTS = [
  ['recorded', ['hours', 'scans', 'safety', 'writing', 'account']],
  ['never', ['position', 'senses', 'offShift']],
  ['who', ['managers', 'colleagues', 'direct']],
] as const;

export function NoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const periodText = usePeriodText();
  const { organisation } = useMe();
  const { privacyNotice } = useAccount();
  const seenAt = useNoticeSeenAt();
  const startShift = useStartShiftAtOnce();
  const beforeShift = useLocalSearchParams<{ next?: string }>().next === 'shift';
  const back = beforeShift ? '/home' : '/settings';

  const understood: Action = {
    label: t(beforeShift ? 'privacy.understoodStart' : 'privacy.understood'),
    icon: 'check',
    loading: startShift.loading,
    async onPress() {
      privacyNotice.markSeen();
      if (beforeShift) await startShift.onPress();
      goBack(back);
    },
  };

  return (
    <Screen
      narrow
      title={t('navigation.privacy')}
      subtitle={seenAt ? t('privacy.seenOn', { date: format.date(seenAt) }) : undefined}
      back={back}
      mainAction={beforeShift || !seenAt ? understood : undefined}
    >
      <Text variant="lead">{t('privacy.intro', { organisation: organisation.name })}</Text>
      {PARTS.map(([part, points]) => (
        <Section key={part} title={t(`privacy.parts.${part}`)}>
          {points.map((point) => (
            <ListRow key={point} icon={ICONS[point]} title={t(`privacy.points.${point}.title`)}>
              <Text color="muted">{t(`privacy.points.${point}.text`)}</Text>
            </ListRow>
          ))}
        </Section>
      ))}
      <Section title={t('privacy.parts.kept')}>
        {RETENTION_KINDS.map((kind) => (
          <ListRow
            key={kind}
            title={t(`retention.kinds.${kind}.label`)}
            trailing={periodText(organisation.retention[kind])}
          />
        ))}
      </Section>
      <Text color="muted">{t('privacy.outro')}</Text>
    </Screen>
  );
}
