import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../i18n';
import { Sheet } from '../overlay/sheet';
import { Calendar, type DateLimits } from './calendar';
import { Field, type FieldProps } from './field';
import { SelectBox } from './select-box';

type Props<Values extends FieldValues> = FieldProps<Values, string, string | null> &
  DateLimits & { placeholder?: string };

/** A `YYYY-MM-DD` date. Only an optional one can be cleared, to null. */
export function DateField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  const inWords = (date: string): string =>
    date.startsWith(thisYear) ? format.day(date) : format.date(date);
  return (
    <Field<Values, string, string | null> of={props}>
      {({ value, onChange, error }) => (
        <SelectBox
          field={props}
          icon="calendar"
          text={value ? inWords(value) : undefined}
          invalid={Boolean(error)}
        >
          {(close) => {
            const pick = (date: string | null): void => {
              onChange(date);
              close();
            };
            return (
              <Sheet
                title={props.label}
                onClose={close}
                otherAction={
                  props.optional && value
                    ? { label: t('common.clear'), onPress: () => pick(null) }
                    : undefined
                }
              >
                <Calendar
                  chosen={value ? { from: value, to: value } : undefined}
                  min={props.min}
                  max={props.max}
                  onPick={pick}
                />
              </Sheet>
            );
          }}
        </SelectBox>
      )}
    </Field>
  );
}
