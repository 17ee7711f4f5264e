import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Input } from '../input';
import { Field, type Binding, type FieldProps } from './field';
import { parseNumber, parseTime } from './parse';

type NumberProps<Values extends FieldValues> = FieldProps<Values, number, number | null> & {
  unit?: string;
  decimal?: boolean;
  placeholder?: string;
};

export function NumberField<Values extends FieldValues>(props: NumberProps<Values>): ReactNode {
  const { i18n } = useTranslation();
  const show = (value: number): string =>
    Number.isNaN(value) ? '' : value.toLocaleString(i18n.language, { useGrouping: false });
  return (
    <Field<Values, number, number | null> of={props}>
      {(binding) => (
        <ParsedInput
          binding={binding}
          parse={parseNumber}
          show={show}
          aria-label={props.label}
          readOnly={props.disabled}
          placeholder={props.placeholder}
          inputMode={props.decimal ? 'decimal' : 'numeric'}
          suffix={props.unit}
          onSubmitEditing={props.form?.submit}
        />
      )}
    </Field>
  );
}

/** A local time, as `HH:MM`. */
export function TimeField<Values extends FieldValues>(
  props: FieldProps<Values, string, string | null>,
): ReactNode {
  return (
    <Field<Values, string, string | null> of={props}>
      {(binding) => (
        <ParsedInput
          binding={binding}
          parse={parseTime}
          show={String}
          aria-label={props.label}
          readOnly={props.disabled}
          placeholder="--:--"
          icon="clock"
          inputMode="numeric"
          onSubmitEditing={props.form?.submit}
        />
      )}
    </Field>
  );
}

interface ParsedInputProps<Value> extends ComponentProps<typeof Input> {
  binding: Binding<Value, Value | null>;
  parse: (text: string) => Value | null;
  show: (value: Value) => string;
}

/** Hands on the value at each key, but leaves the text as typed until the focus goes. */
function ParsedInput<Value>({ binding, parse, show, ...rest }: ParsedInputProps<Value>): ReactNode {
  const { value = null, onChange, error, focusRef } = binding;
  const [typed, setTyped] = useState('');
  const tidy = value === null ? '' : show(value);
  return (
    <Input
      {...rest}
      ref={focusRef}
      selectTextOnFocus
      invalid={Boolean(error)}
      value={Object.is(parse(typed), value) ? typed : tidy}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parse(text));
      }}
      onBlur={() => setTyped(tidy || typed)}
    />
  );
}
