import { weekdayOf } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat, useToday } from '../../i18n';
import { List, Row, space, Stack, Text, useTheme } from '../../ui';
import { FreeCell, HeldCell } from './week-cells';
import type { WeekProps } from './week';

/** Routes down the side and nights across. */
export function WeekGrid({ routes, dates, onAssign, onOpen }: WeekProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const today = useToday();
  return (
    <Stack grow gap="none" role="table" aria-label={t('schedule.title')}>
      <Row role="row" gap="xs" align="flex-end" style={[styles.head, { borderColor: colors.ink }]}>
        <View role="columnheader" style={styles.route}>
          <Text variant="label" color="muted">
            {t('common.route')}
          </Text>
        </View>
        {dates.map((date) => (
          <View key={date} role="columnheader" style={styles.night}>
            <View style={styles.date}>
              <Text variant="label" color={date === today ? 'accent' : 'muted'}>
                {date === today ? t('common.today') : format.weekday(weekdayOf(date))}
              </Text>
              <Text variant="lead" weight="heavy" color={date === today ? 'accent' : 'ink'}>
                {format.shortDate(date)}
              </Text>
            </View>
          </View>
        ))}
      </Row>
      <List
        role="rowgroup"
        data={routes}
        keyExtractor={({ routeId }) => routeId}
        renderItem={({ item: route }) => (
          <Row
            role="row"
            gap="xs"
            align="stretch"
            style={[styles.row, { borderColor: colors.rule }]}
          >
            <View role="rowheader" style={styles.route}>
              <Text variant="strong">{route.routeName}</Text>
            </View>
            {route.nights.map(({ date, uncovered, assignments }) => (
              <Stack key={date} role="cell" gap="xs" style={styles.night}>
                {assignments.map((entry) => (
                  <HeldCell
                    key={entry.id ?? entry.patternId}
                    night={{ route, date, entry }}
                    onPress={onOpen}
                  />
                ))}
                {assignments.length === 0 && (
                  <FreeCell night={{ route, date }} uncovered={uncovered} onPress={onAssign} />
                )}
              </Stack>
            ))}
          </Row>
        )}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.sm, borderBottomWidth: 2 },
  row: { minHeight: 72, paddingVertical: space.xs, borderBottomWidth: 1 },
  route: { flex: 1.3, justifyContent: 'center' },
  night: { flex: 1 },
  date: { paddingHorizontal: space.sm },
});
