import { MIN_PASSWORD_LENGTH } from '@ronde/contract';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type Form } from '../ui';

interface Props<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<NoInfer<Values>>;
}

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      kind="newPassword"
      label={t('signIn.newPassword')}
      hint={t('signIn.passwordHint', { count: MIN_PASSWORD_LENGTH })}
    />
  );
}
