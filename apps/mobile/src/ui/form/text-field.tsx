import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton } from '../icon-button';
import { Input } from '../input';
import { Field, type FieldProps } from './field';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill that each kind of text needs. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true, style: { minHeight: 104 } },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  verbatim,
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

type Props<Values extends FieldValues> = FieldProps<Values, string> & {
  kind?: keyof typeof KINDS;
  placeholder?: string;
};

export function TextField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const { kind = 'text' } = props;
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <Field<Values, string> of={props}>
      {({ value, onChange, error, focusRef }) => (
        <Input
          {...KINDS[kind]}
          ref={focusRef}
          aria-label={props.label}
          placeholder={props.placeholder}
          readOnly={props.disabled}
          invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={kind === 'multiline' ? undefined : props.form?.submit}
          secureTextEntry={secret && !revealed}
          suffix={
            secret && (
              <IconButton
                icon={revealed ? 'eye-off' : 'eye'}
                color="muted"
                label={t(revealed ? 'ui.hidePassword' : 'ui.showPassword')}
                onPress={() => setRevealed(!revealed)}
              />
            )
          }
        />
      )}
    </Field>
  );
}
