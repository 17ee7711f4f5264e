import type { ScheduleRow } from '@ronde/contract';
import { weekdayOf } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat, useToday } from '../../i18n';
import { Count, List, ListRow, radius, Row, space, Stack, Status, Text, Touchable } from '../../ui';
import { NightStatus } from '../../widgets/planning/night-status';
import { plannedTimesText } from '../../widgets/planning/planned-times';
import { countUncovered, type WeekProps } from './week';

/** What nobody has comes first, and a route that does not run that night comes last. */
function rankOf({ nights }: ScheduleRow, date: string): number {
  const night = nights.find((other) => other.date === date);
  if (night?.uncovered) return 0;
  return night?.assignments.length ? 1 : 2;
}

/** The week on a phone: a strip of days, each with its uncovered count, over one day's routes. */
export function DayList(props: WeekProps): ReactNode {
  const { t } = useTranslation();
  const { routes, date } = props;
  return (
    <Stack grow gap="xs">
      <Row role="radiogroup" aria-label={t('common.date')} gap="none" style={styles.strip}>
        {props.dates.map((day) => (
          <Day key={day} day={day} {...props} />
        ))}
      </Row>
      <List
        data={[...routes].sort((a, b) => rankOf(a, date) - rankOf(b, date))}
        keyExtractor={({ routeId }) => routeId}
        renderItem={({ item }) => <RouteRows route={item} {...props} />}
      />
    </Stack>
  );
}

function Day({ day, date, routes, onDate }: WeekProps & { day: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const restingInk = day === useToday() ? 'accent' : 'ink';
  const ink = day === date ? 'ground' : restingInk;
  const count = countUncovered(routes, day);
  const label =
    count > 0 ? `${format.day(day)}, ${t('schedule.uncoveredCount', { count })}` : format.day(day);
  return (
    <Touchable
      role="radio"
      aria-checked={day === date}
      aria-label={label}
      fill={day === date ? 'ink' : 'band'}
      onPress={() => onDate(day)}
      style={styles.day}
    >
      <Text variant="label" color={ink} numberOfLines={1}>
        {format.weekday(weekdayOf(day))}
      </Text>
      <Text variant="heading" color={ink}>
        {Number(day.slice(8))}
      </Text>
      <View style={styles.count}>
        <Count value={count} tone="wait" />
      </View>
    </Touchable>
  );
}

function RouteRows({
  route,
  date,
  onAssign,
  onOpen,
}: WeekProps & { route: ScheduleRow }): ReactNode {
  const { t } = useTranslation();
  const night = route.nights.find((other) => other.date === date);
  if (!night?.assignments.length) {
    return (
      <ListRow
        title={route.routeName}
        subtitle={t('schedule.nobody')}
        onPress={() => onAssign({ route, date })}
        trailing={
          night?.uncovered && (
            <Status filled tone="wait" icon="user-plus" label={t('schedule.uncovered')} />
          )
        }
      />
    );
  }
  return night.assignments.map((entry) => (
    <ListRow
      key={entry.id ?? entry.patternId}
      title={route.routeName}
      subtitle={[entry.userName, entry.replacementId && t('replacements.substitute')]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="caption" color="muted">
            {plannedTimesText(entry) ?? t('schedule.anyTime')}
          </Text>
          {entry.state !== 'upcoming' && <NightStatus entry={entry} />}
        </Stack>
      }
      onPress={() => onOpen({ route, date, entry })}
    />
  ));
}

const styles = StyleSheet.create({
  strip: { gap: 2, paddingBottom: space.md },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: radius,
  },
  count: { position: 'absolute', bottom: -10 },
});
