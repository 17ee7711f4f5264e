import type { Dashboard } from '@ronde/contract';
import { isSafetyKind, unique } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Band,
  Icon,
  radius,
  Row,
  space,
  Stack,
  Text,
  tones,
  useIsDesk,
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
}

function Count({ label, icon, value, detail, tone = 'neutral' }: CountProps): ReactNode {
  const isDesk = useIsDesk();
  const color = tone === 'neutral' ? 'ink' : tones[tone].strong;
  return (
    <Band
      tone={tone}
      gap="none"
      role="group"
      aria-label={label}
      style={[styles.count, isDesk ? styles.desk : styles.phone]}
    >
      <Row>
        <Text variant={isDesk ? 'figure' : 'title'} color={color} tabular style={styles.value}>
          {value ?? '—'}
        </Text>
        <Stack grow>
          <Text variant={isDesk ? 'lead' : 'strong'} color={color}>
            {label}
          </Text>
        </Stack>
        {isDesk && <Icon name={icon} size={24} color={tones[tone].strong} />}
      </Row>
      <Text variant="caption" color={tone === 'neutral' ? 'muted' : 'ink'} numberOfLines={2}>
        {detail}
      </Text>
    </Band>
  );
}

interface WorryProps extends Pick<CountProps, 'label' | 'icon' | 'tone'> {
  names: string[];
  /** False when the names are not up to date. None is then unknown, and never zero. */
  known: boolean;
  allWell: string;
}

function Worry({ names, known, allWell, tone, ...count }: WorryProps): ReactNode {
  const { t } = useTranslation();
  const [name, ...others] = names;
  if (name === undefined)
    return (
      <Count {...count} value={known ? 0 : null} detail={known ? allWell : t('common.unknown')} />
    );
  const detail =
    others.length > 0 ? t('dashboard.andOthers', { name, count: others.length }) : name;
  return <Count {...count} tone={tone} value={names.length} detail={detail} />;
}

/** The night at a glance. */
export function Counts({ board, live }: { board: Dashboard; live: boolean }): ReactNode {
  const { t } = useTranslation();
  const { alerts, staff, expected } = board;
  const { schedule, missing, unassigned } = useTonight();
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
  count: { flexGrow: 1, borderRadius: 0, paddingTop: space.sm },
  desk: { flexBasis: '20%', paddingBottom: space.md },
  phone: { flexBasis: '40%', paddingHorizontal: space.md, paddingBottom: space.sm },
  value: { flexShrink: 0 },
});
