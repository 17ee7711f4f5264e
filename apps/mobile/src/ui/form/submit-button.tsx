import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../banner';
import { Button } from '../button';
import { Stack } from '../layout';
import type { Form } from './use-zod-form';

export type FormStatus = Pick<Form<FieldValues>, 'submit' | 'submitting' | 'problem' | 'dirty'>;

export function FormProblem({ form }: { form: FormStatus }): ReactNode {
  return form.problem !== undefined && <Banner tone="danger" title={form.problem} />;
}

/** Ends a form that sits on a page: its problem, if it has one, and its button. */
export function SubmitButton({ form, label }: { form: FormStatus; label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack>
      <FormProblem form={form} />
      <Button
        variant="primary"
        large
        label={label ?? t('common.save')}
        loading={form.submitting}
        onPress={form.submit}
      />
    </Stack>
  );
}
