import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { toggled, type Option } from '../option';
import { Segment } from '../segmented';
import { space } from '../tokens';
import { Field, type FieldProps } from './field';
import { OptionRow } from './option-row';

interface Choices<Value> {
  options: readonly Option<Value>[];
  /** Short words side by side, in place of a row each. `even` shares one line among them. */
  inline?: boolean | 'even';
}

/** One of a few options, all in view. */
export function ChoiceField<Values extends FieldValues, Value>(
  props: FieldProps<Values, NoInfer<Value>> & Choices<Value>,
): ReactNode {
  return (
    <Field<Values, Value> of={props}>
      {({ value, onChange }) => (
        <Group {...props} kind="radio" isChosen={(option) => option === value} onPress={onChange} />
      )}
    </Field>
  );
}

/** Any number of a few options, all in view. */
export function MultiChoiceField<Values extends FieldValues, Value>(
  props: FieldProps<Values, readonly NoInfer<Value>[], NoInfer<Value>[]> & Choices<Value>,
): ReactNode {
  return (
    <Field<Values, readonly Value[], Value[]> of={props}>
      {({ value, onChange }) => (
        <Group
          {...props}
          kind="checkbox"
          isChosen={(option) => value?.includes(option) ?? false}
          onPress={(option) => onChange(toggled(value ?? [], option))}
        />
      )}
    </Field>
  );
}

interface GroupProps<Value> extends Choices<Value> {
  label: string;
  disabled?: boolean;
  kind: 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

function Group<Value>({
  label,
  disabled,
  options,
  inline,
  kind,
  isChosen,
  onPress,
}: GroupProps<Value>): ReactNode {
  return (
    <View
      role={kind === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[inline && styles.inline, inline === 'even' && styles.even]}
    >
      {options.map((option) => {
        const shared = { option, disabled, onPress: () => onPress(option.value) };
        return inline ? (
          <Segment
            key={String(option.value)}
            {...shared}
            role={kind}
            even={inline === 'even'}
            chosen={isChosen(option.value)}
          />
        ) : (
          <OptionRow
            key={String(option.value)}
            {...shared}
            kind={kind}
            checked={isChosen(option.value)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  even: { gap: 2 },
});
