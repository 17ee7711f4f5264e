import type { DateRange } from '@ronde/contract';
import { addDays, daysBetween, startOfWeek } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../i18n';
import { useMe } from '../../runtime';
import { DateRangeField, IconButton, monthOf, Row, Stack, useIsDesk } from '../../ui';

interface PayPeriod {
  range: DateRange;
  setRange: (range: DateRange) => void;
  presets: (DateRange & { label: string })[];
}

/** It starts on last week and this one. */
export function usePayPeriod(): PayPeriod {
  const { t } = useTranslation();
  const today = useToday();
  const thisWeek = startOfWeek(today, useMe().organisation.payRules.firstWeekday);
  const weeks = (first: number, count: number): DateRange => ({
    from: addDays(thisWeek, 7 * first),
    to: addDays(thisWeek, 7 * (first + count) - 1),
  });
  const [range, setRange] = useState(weeks(-1, 2));
  const presets = [
    { label: t('timesheets.period.thisWeek'), ...weeks(0, 1) },
    { label: t('timesheets.period.lastWeek'), ...weeks(-1, 1) },
    { label: t('timesheets.period.both'), ...weeks(-1, 2) },
    { label: t('timesheets.period.twoBefore'), ...weeks(-2, 2) },
    { label: t('ui.range.thisMonth'), ...monthOf(today) },
    { label: t('ui.range.lastMonth'), ...beside(monthOf(today), -1) },
  ];
  return { range, setRange, presets };
}

/** The period of the same length just before or after. A whole month is followed by a whole month. */
function beside({ from, to }: DateRange, direction: -1 | 1): DateRange {
  const month = monthOf(from);
  if (month.from === from && month.to === to)
    return monthOf(addDays(direction < 0 ? from : to, direction));
  const days = direction * (daysBetween(from, to) + 1);
  return { from: addDays(from, days), to: addDays(to, days) };
}

export function PeriodBar({ range, setRange, presets }: PayPeriod): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const field = (
    <DateRangeField
      hideLabel
      label={t('common.period')}
      presets={presets}
      value={range}
      onChange={setRange}
    />
  );
  // A phone has no room for the arrows beside a long range.
  if (!isDesk) return field;
  return (
    <Row gap="xs">
      <Stack style={{ width: 320 }}>{field}</Stack>
      <IconButton
        icon="chevron-left"
        label={t('timesheets.period.previous')}
        onPress={() => setRange(beside(range, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t('timesheets.period.next')}
        onPress={() => setRange(beside(range, 1))}
      />
    </Row>
  );
}
