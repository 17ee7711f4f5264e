import type { RoomNight } from '@ronde/contract';
import { addDays, groupBy, startOfWeek, unique, WEEKDAYS } from '@ronde/rules';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import {
  Icon,
  radius,
  Row,
  space,
  Stack,
  target,
  Text,
  tones,
  Touchable,
  type IconName,
  type Tone,
} from '../../ui';
import { MISS_ICONS } from '../../widgets/timeline/traces';

/** Enough to hold the latest of any day of the month. */
const NIGHTS_SHOWN = 31;

/** The worst that happened to the room that night. */
function verdictOf(
  { stops }: RoomNight,
  t: TFunction,
): { label: string; icon: IconName; tone: Tone } {
  const reasons = stops.flatMap(({ visit, miss }) => (visit || !miss ? [] : miss.reason));
  const reason = reasons.find((each) => each !== 'pending') ?? reasons[0];
  if (!reason) return { label: t('myRoute.state.visited'), icon: 'check', tone: 'good' };
  const tone = reason === 'pending' ? 'neutral' : 'wait';
  return { label: t(`reports.miss.${reason}`), icon: MISS_ICONS[reason], tone };
}

interface DayProps {
  night: RoomNight;
  onOpen: (night: RoomNight) => void;
}

function Day({ night, onOpen }: DayProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, stops } = night;
  const number = (
    <Text variant="label" color={stops.length > 0 ? 'ink' : 'muted'} align="center" tabular>
      {Number(date.slice(-2))}
    </Text>
  );
  if (stops.length === 0)
    return (
      <View aria-hidden style={styles.day}>
        {number}
      </View>
    );

  const { label, icon, tone } = verdictOf(night, t);
  return (
    <Touchable
      aria-label={`${format.longDate(date)}, ${label}`}
      fill={tones[tone].soft}
      onPress={() => onOpen(night)}
      style={styles.day}
    >
      {number}
      <Icon name={icon} size={16} color={tones[tone].strong} />
    </Touchable>
  );
}

interface Props extends Pick<DayProps, 'onOpen'> {
  /** One for each date, from the latest. */
  nights: RoomNight[];
}

/** The last month of the period at a glance, so that a date is found without a scroll. */
export function NightCalendar({ nights, onOpen }: Props): ReactNode {
  const format = useFormat();
  const shown = nights.slice(0, NIGHTS_SHOWN).reverse();
  return (
    <Stack gap="xs" style={styles.calendar}>
      <Text variant="strong">
        {unique(shown.map(({ date }) => format.month(date))).join(' – ')}
      </Text>
      <Row aria-hidden gap="xs">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="label" color="muted" align="center" style={styles.column}>
            {format.weekday(weekday)}
          </Text>
        ))}
      </Row>
      {[...groupBy(shown, ({ date }) => startOfWeek(date, 1))].map(([monday, week]) => (
        <Row key={monday} gap="xs" align="stretch">
          {WEEKDAYS.map((weekday) => {
            const night = week.find(({ date }) => date === addDays(monday, weekday - 1));
            if (!night) return <View key={weekday} style={styles.column} />;
            return <Day key={weekday} night={night} onOpen={onOpen} />;
          })}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingBottom: space.md },
  column: { flex: 1 },
  day: {
    flex: 1,
    alignItems: 'center',
    minHeight: target.regular,
    paddingVertical: space.xs,
    borderRadius: radius,
  },
});
