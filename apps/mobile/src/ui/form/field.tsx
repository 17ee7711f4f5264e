import { useEffect, type ReactNode, type RefCallback } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../layout';
import { Status } from '../status';
import { Text, TextOrNode } from '../text';
import type { Form } from './use-zod-form';

interface InForm<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<NoInfer<Values>>;
}

interface Alone<Value, Emitted> {
  form?: undefined;
  value: Value | null | undefined;
  onChange: (value: Emitted) => void;
  error?: string;
}

interface Labelling {
  label: string;
  /** The label is only heard, as in a row of filters. */
  hideLabel?: boolean;
  hint?: string;
  optional?: boolean;
  disabled?: boolean;
}

/** Every field takes either `form` and `name`, or `value` and `onChange`. */
export type FieldProps<Values extends FieldValues, Value, Emitted = Value> = Labelling &
  (InForm<Values> | Alone<Value, Emitted>);

export interface Binding<Value, Emitted = Value> extends Alone<Value, Emitted> {
  /** Lets the form move the focus to its first error. */
  focusRef?: RefCallback<unknown>;
}

interface Props<Values extends FieldValues, Value, Emitted> {
  of: FieldProps<Values, Value, Emitted>;
  children: (binding: Binding<Value, Emitted>) => ReactNode;
}

/** Binds a control to its value, and puts its label above it and its hint or error below. */
export function Field<Values extends FieldValues, Value, Emitted = Value>({
  of: props,
  children,
}: Props<Values, Value, Emitted>): ReactNode {
  const { t } = useTranslation();
  const draw = (binding: Binding<Value, Emitted>): ReactNode => (
    <Stack gap="xs">
      {!props.hideLabel && (
        <Row justify="space-between">
          <Text variant="strong">{props.label}</Text>
          {props.optional && (
            <Text variant="caption" color="muted">
              {t('ui.optional')}
            </Text>
          )}
        </Row>
      )}
      {children(binding)}
      {binding.error ? (
        <View role="alert" aria-live="polite">
          <Status tone="danger" icon="circle-alert" label={binding.error} />
        </View>
      ) : (
        <TextOrNode variant="caption" color="muted">
          {props.hint}
        </TextOrNode>
      )}
    </Stack>
  );
  return props.form ? <Controlled form={props.form} name={props.name} draw={draw} /> : draw(props);
}

function Controlled<Values extends FieldValues, Value, Emitted>({
  form: { control, shown },
  name,
  draw,
}: InForm<Values> & { draw: (binding: Binding<Value, Emitted>) => ReactNode }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
  return draw({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    focusRef: field.ref,
  });
}
