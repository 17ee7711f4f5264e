import type { Dashboard } from '@ronde/contract';
import { isSafetyKind, unique } from '@ronde/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useModule } from '../../runtime';
import {
  Icon,
  radius,
  Row,
  space,
  Stack,
  Text,
  tones,
  Touchable,
  useIsDesk,
  useIsWide,
  useTheme,
  type IconName,
  type Tone,
} from '../../ui';
import { useTonight } from '../../widgets/planning/use-tonight';

interface CountProps {
  label: string;
  icon: IconName;
  /** Null when unknown. */
  value: number | null;
  detail: string;
  tone?: Tone;
  onPress?: () => void;
}

function Count({ label, icon, value, detail, tone = 'neutral', onPress }: CountProps): ReactNode {
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const isWide = useIsWide();
  const { soft, strong } = tones[tone];
  const color = tone === 'neutral' ? 'ink' : strong;
  const style = [styles.count, isDesk && styles.inOneRow, isWide && styles.wide];
  const content = (
    <>
      <Row>
        <Text variant={isWide ? 'figure' : 'title'} color={color} tabular style={styles.value}>
          {value ?? '—'}
        </Text>
        <Stack grow>
          <Text variant={isWide ? 'lead' : 'strong'} color={color}>
            {label}
          </Text>
        </Stack>
        {isWide && <Icon name={icon} size={24} color={strong} />}
      </Row>
      <Row gap="xs" justify="space-between">
        <Text variant="caption" color={tone === 'neutral' ? 'muted' : 'ink'} numberOfLines={2}>
          {detail}
        </Text>
        {onPress && <Icon name="arrow-right" size={16} color={strong} />}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable role="link" fill={soft} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="group" aria-label={label} style={[style, { backgroundColor: colors[soft] }]}>
      {content}
    </View>
  );
}

interface WorryProps extends Pick<CountProps, 'label' | 'icon' | 'tone' | 'onPress'> {
  names: string[];
  /** False when the names are not up to date. None is then unknown, and never zero. */
  known: boolean;
  allWell: string;
}

function Worry({ names, known, allWell, tone, onPress, ...count }: WorryProps): ReactNode {
  const { t } = useTranslation();
  const [name, ...others] = names;
  if (name === undefined)
    return (
      <Count {...count} value={known ? 0 : null} detail={known ? allWell : t('common.unknown')} />
    );
  const detail =
    others.length > 0 ? t('dashboard.andOthers', { name, count: others.length }) : name;
  return <Count {...count} tone={tone} value={names.length} detail={detail} onPress={onPress} />;
}

/** The night at a glance. */
export function Counts({ board, live }: { board: Dashboard; live: boolean }): ReactNode {
  const { t } = useTranslation();
  const { alerts, staff, expected } = board;
  const { schedule, missing, unassigned } = useTonight();
  const remedy = useModule('replacements') ? '/replacements' : '/schedule';
  // A wide screen has tonight's cover in sight already.
  const goToRemedy = useIsWide() ? undefined : (): void => router.navigate(remedy);
  const dangers = alerts.filter(({ kind, drill }) => isSafetyKind(kind) && !drill);
  return (
    <Row wrap align="stretch" style={styles.strip}>
      <Worry
        label={t('dashboard.count.danger')}
        icon="siren"
        tone="danger"
        known={live}
        names={unique(dangers.map(({ userName }) => userName))}
        allWell={t('dashboard.noDanger')}
      />
      <Worry
        label={t('dashboard.count.silent')}
        icon="wifi-off"
        tone="wait"
        known={live}
        names={staff.filter(({ standing }) => standing === 'silent').map(({ name }) => name)}
        allWell={t('dashboard.noSilence')}
      />
      <Worry
        label={t('dashboard.count.uncovered')}
        icon="user-x"
        tone="wait"
        known={live && schedule.isSuccess}
        names={[...missing, ...unassigned].map(({ route }) => route.routeName)}
        allWell={t('dashboard.noGap')}
        onPress={goToRemedy}
      />
      <Count
        label={t('dashboard.count.onShift')}
        icon="users"
        value={staff.length}
        detail={
          expected.length > 0
            ? t('dashboard.stillExpected', { count: expected.length })
            : t('dashboard.nobodyExpected')
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2, borderRadius: radius, overflow: 'hidden' },
  count: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  inOneRow: { flexBasis: '20%' },
  wide: { paddingHorizontal: space.lg, paddingBottom: space.md },
  value: { flexShrink: 0 },
});
