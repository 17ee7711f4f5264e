import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { IconName } from '../icons';
import { Field, type FieldProps } from './field';
import { OptionRow } from './option-row';

type Props<Values extends FieldValues> = FieldProps<Values, boolean> & {
  icon?: IconName;
  /** Draws a checkbox, for a statement to agree with. */
  checkbox?: boolean;
};

export function SwitchField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { label, hint, icon, checkbox, disabled } = props;
  return (
    <Field<Values, boolean> of={{ ...props, hideLabel: true, hint: undefined }}>
      {({ value, onChange }) => (
        <OptionRow
          kind={checkbox ? 'checkbox' : 'switch'}
          option={{ label, detail: hint, icon }}
          checked={Boolean(value)}
          disabled={disabled}
          onPress={() => onChange(!value)}
        />
      )}
    </Field>
  );
}
