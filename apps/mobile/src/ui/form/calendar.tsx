import type { DateRange } from '@ronde/contract';
import { addDays, startOfWeek, WEEKDAYS } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat, useToday } from '../../i18n';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Text } from '../text';
import { useTheme } from '../theme';
import { radius, space, target } from '../tokens';
import { Touchable } from '../touchable';
import { monthOf } from './months';

export interface DateLimits {
  min?: string;
  max?: string;
}

interface Props extends DateLimits {
  chosen: DateRange | undefined;
  onPick: (date: string) => void;
}

/** Always six, so that the arrows stay under the finger from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5];

/** A month of `YYYY-MM-DD` dates, which no time zone can shift. */
export function Calendar({ chosen, onPick, min, max }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(() => monthOf(chosen?.to ?? today));
  const firstMonday = startOfWeek(month.from, 1);

  function day(date: string): ReactNode {
    if (date < month.from || date > month.to) return <View key={date} style={styles.day} />;
    const isEnd = date === chosen?.from || date === chosen?.to;
    const isWithin = chosen !== undefined && date > chosen.from && date < chosen.to;
    const withinFill = isWithin ? 'accentSoft' : undefined;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isEnd}
        aria-label={format.longDate(date)}
        fill={isEnd ? 'accent' : withinFill}
        disabled={date < (min ?? date) || date > (max ?? date)}
        onPress={() => onPick(date)}
        style={[styles.day, !isWithin && styles.rounded]}
      >
        <Text
          tabular
          weight={isEnd || date === today ? 'heavy' : 'regular'}
          color={isEnd ? 'onAccent' : 'ink'}
        >
          {Number(date.slice(8))}
        </Text>
        {date === today && (
          <View
            style={[styles.today, { backgroundColor: isEnd ? colors.onAccent : colors.accent }]}
          />
        )}
      </Touchable>
    );
  }

  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('ui.previousMonth')}
          onPress={() => setMonth(monthOf(addDays(month.from, -1)))}
        />
        <Text variant="lead" weight="heavy" aria-live="polite">
          {format.month(month.from)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('ui.nextMonth')}
          onPress={() => setMonth(monthOf(addDays(month.to, 1)))}
        />
      </Row>
      <Row aria-hidden gap="none" style={[styles.weekdays, { borderColor: colors.rule }]}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="label" color="muted" align="center" style={styles.weekday}>
            {format.weekday(weekday)}
          </Text>
        ))}
      </Row>
      {WEEKS.map((week) => (
        <Row key={week} gap="none">
          {WEEKDAYS.map((weekday) => day(addDays(firstMonday, week * 7 + weekday - 1)))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingVertical: space.xs, marginBottom: space.xs, borderBottomWidth: 1 },
  weekday: { flex: 1 },
  day: { flex: 1, minHeight: target.regular, alignItems: 'center', justifyContent: 'center' },
  rounded: { borderRadius: radius },
  today: { position: 'absolute', bottom: 6, width: 16, height: 2 },
});
