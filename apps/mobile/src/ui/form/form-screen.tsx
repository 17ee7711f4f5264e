import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../screen';
import type { ScreenHeaderProps } from '../screen-header';
import { FormProblem, type FormStatus } from './submit-button';

interface Props extends Omit<ScreenHeaderProps, 'mainAction'> {
  form: FormStatus;
  submitLabel?: string;
  children: ReactNode;
}

/** A page that is one form. Its button and its problem stay in view, however long the form is. */
export function FormScreen({ form, submitLabel, ...screen }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      narrow
      {...screen}
      footer={form.problem !== undefined && <FormProblem form={form} />}
      mainAction={{
        label: submitLabel ?? t('common.save'),
        loading: form.submitting,
        onPress: form.submit,
      }}
    />
  );
}
