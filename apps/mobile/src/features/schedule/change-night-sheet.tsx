import { endpoints } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { FormSheet, useToast, useZodForm } from '../../ui';
import { PersonField } from '../../widgets/person-field';
import { PlannedTimesFields } from '../../widgets/planning/planned-times';
import type { HeldNight } from '../../widgets/planning/route-night';
import { useUpdateAssignment } from './queries';

interface Props {
  id: string;
  night: HeldNight;
  canReassign: boolean;
  onClose: () => void;
}

export function ChangeNightSheet({ id, night, canReassign, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const update = useUpdateAssignment(id);
  const { userId, plannedStart, plannedEnd } = night.entry;
  const form = useZodForm({
    schema: endpoints.updateAssignment.body,
    defaults: { userId, plannedStart, plannedEnd },
    submit: async (changes) => {
      await update.mutateAsync(changes);
      onClose();
      toast(t('common.saved'));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('schedule.changeNight')}
      subtitle={`${night.route.routeName} · ${format.day(night.date)}`}
      onClose={onClose}
    >
      <PersonField
        form={form}
        name="userId"
        label={t('common.employee')}
        disabled={!canReassign}
        hint={canReassign ? undefined : t('problems.night_started')}
      />
      <PlannedTimesFields form={form} />
    </FormSheet>
  );
}
