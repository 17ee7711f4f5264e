import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../icons';
import { toggled, type Option } from '../option';
import { Field, type FieldProps } from './field';
import { PickerSheet, type OptionSource } from './picker-sheet';
import { SelectBox } from './select-box';

interface Picking extends OptionSource<string> {
  placeholder?: string;
  icon?: IconName;
}

function sourceOf({
  options,
  onSearch,
  onEndReached,
  loading,
  emptyText,
}: Picking): OptionSource<string> {
  return { options, onSearch, onEndReached, loading, emptyText };
}

type SingleProps<Values extends FieldValues> = FieldProps<Values, string, string | null> &
  Picking & {
    /** Adds a first option that stands for null: "Everyone", "Nobody". */
    noneLabel?: string;
    /** Names the value that the field starts with, in case `options` lacks it. */
    initialOption?: Option;
  };

/** One of many, chosen in a searchable sheet. */
export function PickerField<Values extends FieldValues>(props: SingleProps<Values>): ReactNode {
  const { noneLabel, initialOption, onSearch } = props;
  // A search may since have taken the picked option out of the list.
  const [picked, setPicked] = useState<Option<string | null>>();
  const options =
    noneLabel === undefined ? props.options : [{ value: null, label: noneLabel }, ...props.options];
  return (
    <Field<Values, string, string | null> of={props}>
      {({ value = null, onChange, error }) => {
        const current: Option<unknown> | undefined = [...options, picked, initialOption].find(
          (option) => option?.value === value,
        );
        return (
          <SelectBox
            field={props}
            icon={props.icon}
            text={current?.label}
            plate={current?.plate}
            invalid={Boolean(error)}
          >
            {(close) => {
              const leave = (): void => {
                close();
                onSearch?.('');
              };
              return (
                <PickerSheet<string | null>
                  {...sourceOf(props)}
                  options={options}
                  title={props.label}
                  chosen={[value]}
                  onClose={leave}
                  onPick={(option) => {
                    setPicked(option);
                    onChange(option.value);
                    leave();
                  }}
                />
              );
            }}
          </SelectBox>
        );
      }}
    </Field>
  );
}

const MOST_NAMED = 2;

/** Several of many, chosen in a searchable sheet. */
export function MultiPickerField<Values extends FieldValues>(
  props: FieldProps<Values, readonly string[], string[]> & Picking,
): ReactNode {
  const { t } = useTranslation();

  function summary(chosen: readonly string[]): string | undefined {
    const names = props.options
      .filter(({ value }) => chosen.includes(value))
      .map(({ label }) => label);
    if (names.length === chosen.length && names.length <= MOST_NAMED)
      return names.join(', ') || undefined;
    return t('ui.chosen', { count: chosen.length });
  }

  return (
    <Field<Values, readonly string[], string[]> of={props}>
      {({ value, onChange, error }) => {
        const chosen = value ?? [];
        return (
          <SelectBox
            field={props}
            icon={props.icon}
            text={summary(chosen)}
            invalid={Boolean(error)}
          >
            {(close) => {
              const leave = (): void => {
                close();
                props.onSearch?.('');
              };
              return (
                <PickerSheet
                  {...sourceOf(props)}
                  multiple
                  title={props.label}
                  subtitle={t('ui.chosen', { count: chosen.length })}
                  chosen={chosen}
                  onClose={leave}
                  mainAction={{ label: t('common.done'), onPress: leave }}
                  onPick={(option) => onChange(toggled(chosen, option.value))}
                />
              );
            }}
          </SelectBox>
        );
      }}
    </Field>
  );
}
