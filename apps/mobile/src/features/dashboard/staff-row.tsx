import type { StaffMember } from '@ronde/contract';
import { MINUTE, sumBy, type Standing } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import { useMe } from '../../runtime';
import {
  DoorPlate,
  Icon,
  IconButton,
  ProgressBar,
  radius,
  Row,
  space,
  Stack,
  Status,
  target,
  Text,
  Touchable,
  useIsDesk,
  useTheme,
  type IconName,
  type Tone,
} from '../../ui';
import { useCall } from '../../widgets/use-call';

const LOW_BATTERY = 20;
const FULL_BATTERY = 70;

function batteryLook(level: number): { tone: Tone; icon: IconName } {
  if (level <= LOW_BATTERY) return { tone: 'wait', icon: 'battery-low' };
  return { tone: 'neutral', icon: level < FULL_BATTERY ? 'battery-medium' : 'battery-full' };
}

const LOOKS: Record<Standing, { tone: Tone; icon: IconName; filled?: boolean }> = {
  alert: { tone: 'danger', icon: 'siren', filled: true },
  silent: { tone: 'wait', icon: 'wifi-off', filled: true },
  unknown: { tone: 'neutral', icon: 'circle-question-mark' },
  not_monitored: { tone: 'wait', icon: 'shield-off' },
  still: { tone: 'wait', icon: 'circle-pause' },
  on_break: { tone: 'accent', icon: 'coffee' },
  moving: { tone: 'good', icon: 'footprints' },
};

interface Props {
  member: StaffMember;
  now: number;
}

function Whereabouts({ member: { lastScan, startAt }, now }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = lastScan
    ? [
        format.floor(lastScan.room.floor),
        t(`dashboard.scan.${lastScan.kind}`, { age: format.age(lastScan.at, now) }),
      ]
    : [t('dashboard.noScan'), t('dashboard.started', { time: format.time(startAt) })];
  if (lastScan?.noSignal) parts.push(t('dashboard.noSignal'));
  return (
    <Text variant="caption" color="muted">
      {parts.join(' · ')}
    </Text>
  );
}

function Protection({ member, now }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { standing, standingSince, breakUntil, battery, lastContactAt } = member;
  // With the watch off nobody is monitored, and that is no news.
  const isExpected = !useMe().organisation.watchesInactivity && standing === 'not_monitored';
  const minutes = Math.floor((now - Date.parse(standingSince)) / MINUTE);
  const lasted = minutes < 1 ? t('format.justNow') : format.duration(minutes);
  const label = t(`dashboard.standing.${standing}`, { lasted, time: format.time(breakUntil) });
  return (
    <Stack gap="xs" style={styles.protection}>
      <Status {...LOOKS[standing]} {...(isExpected && { tone: 'neutral' })} label={label} />
      {breakUntil && standing !== 'on_break' && (
        <Status
          {...LOOKS.on_break}
          label={t('dashboard.standing.on_break', { time: format.time(breakUntil) })}
        />
      )}
      <Row wrap style={styles.contact}>
        {battery !== null && (
          <View
            accessible
            role="img"
            aria-label={t('dashboard.battery', { level: format.percent(battery) })}
          >
            <Status {...batteryLook(battery)} label={format.percent(battery)} />
          </View>
        )}
        <Text variant="caption" color="muted">
          {t('dashboard.heard', { time: format.time(lastContactAt) })}
        </Text>
      </Row>
    </Stack>
  );
}

function Progress({ member: { routes, name } }: Pick<Props, 'member'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (routes.length === 0)
    return (
      <Text variant="caption" color="muted" style={styles.progress}>
        {t('dashboard.noRoute')}
      </Text>
    );
  const planned = sumBy(routes, (route) => route.planned);
  const visited = sumBy(routes, (route) => route.visited);
  const late = sumBy(routes, (route) => route.late);
  const label = t('dashboard.progress', {
    name,
    route: routes.map((route) => route.name).join(', '),
  });
  return (
    <Stack gap="xs" style={styles.progress}>
      <Row wrap gap="none" justify="space-between">
        <Text variant="strong" tabular>
          {format.fraction(visited, planned)}
        </Text>
        {late > 0 && (
          <Text variant="label" color="wait">
            {t('dashboard.late', { count: late })}
          </Text>
        )}
      </Row>
      <ProgressBar
        label={label}
        value={visited}
        total={planned}
        tone={visited === planned ? 'good' : 'accent'}
      />
    </Stack>
  );
}

function Person({ member, now }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={useIsDesk() ? styles.deskPerson : styles.phonePerson}>
      {member.lastScan ? (
        <DoorPlate number={member.lastScan.room.roomNumber} />
      ) : (
        <View style={[styles.blankPlate, { borderColor: colors.outline }]}>
          <Icon name="circle-question-mark" size={16} color="muted" />
        </View>
      )}
      <Stack grow gap="none">
        <Text variant="strong">{member.name}</Text>
        <Whereabouts member={member} now={now} />
      </Stack>
    </Row>
  );
}

/** One line at a desk. On a phone, the state and the progress go under the name. */
export function StaffRow({ member, now, onOpen }: Props & { onOpen: () => void }): ReactNode {
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const call = useCall(member.name, member.phone);
  return (
    <Row gap="md" role="listitem" style={[styles.row, { borderColor: colors.rule }]}>
      <Touchable onPress={onOpen} style={[styles.summary, isDesk && styles.deskSummary]}>
        <Person member={member} now={now} />
        <Row gap="md" style={isDesk && styles.deskState}>
          <Protection member={member} now={now} />
          <Progress member={member} />
        </Row>
      </Touchable>
      <View style={[styles.call, !isDesk && styles.phoneCall]}>
        {call && <IconButton {...call} color="accent" />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  summary: {
    flex: 1,
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
  },
  deskSummary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // Beside the name, so that the state under it has the whole width.
  phoneCall: { position: 'absolute', top: space.sm, right: 0 },
  phonePerson: { paddingRight: target.regular },
  deskPerson: { flex: 1 },
  deskState: { width: '52%', minWidth: 316 },
  protection: { flex: 5 },
  progress: { flex: 3 },
  contact: { rowGap: 0 },
  call: { width: target.regular },
  blankPlate: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius,
  },
});
