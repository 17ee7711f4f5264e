import { resolution, type Alert } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolve } from '../../features/alerts/queries';
import { FormSheet, TextField, useToast, useZodForm } from '../../ui';
import { alertHeadline } from './alert-words';

export function ResolveSheet({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const resolve = useResolve(alert.id);
  const form = useZodForm({
    schema: resolution,
    defaults: { note: '' },
    async submit(values) {
      await resolve.mutateAsync(values);
      toast(t('alerts.resolved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('alerts.resolveTitle')}
      subtitle={alertHeadline(t, alert)}
      submitLabel={t('alerts.resolve')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        kind="multiline"
        optional
        label={t('alerts.note')}
        hint={t('alerts.noteHint')}
      />
    </FormSheet>
  );
}
