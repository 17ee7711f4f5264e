import { WEEKDAYS } from '@ronde/rules';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { MultiChoiceField, type FieldProps } from '../../ui';

export function WeekdaysField<Values extends FieldValues>(
  props: FieldProps<Values, readonly number[], number[]>,
): ReactNode {
  const format = useFormat();
  const options = WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }));
  return <MultiChoiceField {...props} inline="even" options={options} />;
}

/** Sorted weekdays in few words: "Every night", "Mon – Fri" or "Mon, Thu". */
export function useWeekdaysText(): (weekdays: readonly number[]) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (weekdays) => {
    const [first] = weekdays;
    if (first === undefined) return t('schedule.onDemand');
    if (weekdays.length === WEEKDAYS.length) return t('schedule.everyNight');
    const names = weekdays.map((weekday) => format.weekday(weekday));
    const unbroken = weekdays.every((weekday, index) => weekday === first + index);
    return unbroken && names.length > 2 ? [names[0], names.at(-1)].join(' – ') : names.join(', ');
  };
}
