import { disputeMessage, type ShiftHours } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeHours } from '../../features/timesheets/queries';
import { useFormat } from '../../i18n';
import { FormSheet, TextField, useToast, useZodForm } from '../../ui';
import { useHoursWords } from './use-hours-words';

interface Props {
  shift: ShiftHours;
  call: 'disputeShift' | 'answerDispute';
  onClose: () => void;
}

/** Either side of a dispute. */
export function NoteSheet({ shift, call, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useHoursWords();
  const toast = useToast();
  const { change } = useChangeHours();
  const form = useZodForm({
    schema: disputeMessage,
    defaults: { note: '' },
    async submit(body) {
      await change((api) => api[call]({ params: { id: shift.shiftId }, body }));
      toast(t(`hours.${call}.sent`));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(`hours.${call}.title`)}
      subtitle={`${format.day(shift.workDate)} · ${words.span(shift)}`}
      submitLabel={t('common.send')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        kind="multiline"
        label={t(`hours.${call}.label`)}
        hint={t(`hours.${call}.hint`)}
      />
    </FormSheet>
  );
}
