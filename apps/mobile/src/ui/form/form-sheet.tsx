import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetProps } from '../overlay/sheet';
import { FormProblem, type FormStatus } from './submit-button';
import { useConfirmDiscard } from './use-confirm-discard';

interface Props extends Omit<SheetProps, 'mainAction' | 'footer'> {
  form: FormStatus;
  submitLabel?: string;
}

/** A sheet around a form, which asks before it drops what was typed. The form's submit closes it. */
export function FormSheet({ form, submitLabel, onClose, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={() => void close()}
      footer={form.problem !== undefined && <FormProblem form={form} />}
      mainAction={{
        label: submitLabel ?? t('common.save'),
        loading: form.submitting,
        onPress: form.submit,
      }}
    />
  );
}
