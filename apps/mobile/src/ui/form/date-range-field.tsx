import type { DateRange } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../i18n';
import { Row } from '../layout';
import { Sheet } from '../overlay/sheet';
import { Segment } from '../segmented';
import { Text } from '../text';
import { Calendar, type DateLimits } from './calendar';
import { Field, type FieldProps } from './field';
import { monthOf } from './months';
import { SelectBox } from './select-box';

interface Preset extends DateRange {
  label: string;
}

type Props<Values extends FieldValues> = FieldProps<Values, DateRange> &
  DateLimits & {
    /** In place of the usual ones. */
    presets?: readonly Preset[];
  };

function useUsualPresets(): Preset[] {
  const { t } = useTranslation();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const firstOfMonth = monthOf(today).from;
  return [
    { label: t('ui.range.today'), from: today, to: today },
    { label: t('ui.range.yesterday'), from: yesterday, to: yesterday },
    { label: t('ui.range.last7'), from: addDays(today, -6), to: today },
    { label: t('ui.range.last30'), from: addDays(today, -29), to: today },
    { label: t('ui.range.thisMonth'), from: firstOfMonth, to: today },
    { label: t('ui.range.lastMonth'), ...monthOf(addDays(firstOfMonth, -1)) },
  ];
}

export function DateRangeField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const format = useFormat();
  const usualPresets = useUsualPresets();
  const { label, min, max, presets = usualPresets } = props;
  return (
    <Field<Values, DateRange> of={props}>
      {({ value, onChange, error }) => (
        <SelectBox
          field={props}
          icon="calendar"
          text={value ? format.dateRange(value) : undefined}
          invalid={Boolean(error)}
        >
          {(close) => (
            <Sheet title={label} onClose={close}>
              <RangeChooser
                chosen={value ?? undefined}
                presets={presets}
                min={min}
                max={max}
                onPick={({ from, to }) => {
                  onChange({ from, to });
                  close();
                }}
              />
            </Sheet>
          )}
        </SelectBox>
      )}
    </Field>
  );
}

interface ChooserProps extends DateLimits {
  chosen: DateRange | undefined;
  presets: readonly Preset[];
  onPick: (range: DateRange) => void;
}

function RangeChooser({ chosen, presets, onPick, ...limits }: ChooserProps): ReactNode {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string>();
  const current = presets.find(({ from, to }) => from === chosen?.from && to === chosen.to);

  function pickDay(date: string): void {
    if (first === undefined) setFirst(date);
    else onPick(date < first ? { from: date, to: first } : { from: first, to: date });
  }

  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('common.period')}>
        {presets.map((preset) => (
          <Segment
            key={preset.label}
            option={{ value: preset, label: preset.label }}
            chosen={!first && preset === current}
            onPress={() => onPick(preset)}
          />
        ))}
      </Row>
      <Text variant="strong" color={first ? 'accent' : 'muted'} aria-live="polite">
        {t(first ? 'ui.pickLastDay' : 'ui.pickFirstDay')}
      </Text>
      <Calendar {...limits} chosen={first ? { from: first, to: first } : chosen} onPick={pickDay} />
    </>
  );
}
