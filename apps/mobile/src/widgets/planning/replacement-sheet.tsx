import { replacementInput } from '@ronde/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useNameOf } from '../../features/employees/queries';
import { useCreateReplacement, useReplacementWarnings } from '../../features/replacements/queries';
import { useSchedule } from '../../features/schedule/queries';
import { useToday } from '../../i18n';
import {
  Banner,
  DateField,
  FormSheet,
  PickerField,
  TextField,
  useToast,
  useZodForm,
  type Form,
} from '../../ui';
import { PersonField } from '../person-field';
import { usePickerStatus } from '../use-picker-status';
import type { HeldNight } from './route-night';
import { useReplacementUndo } from './use-replacement-undo';
import { useUnavailable } from './use-unavailable';

interface Props {
  /** Fills in all but the substitute. */
  night?: HeldNight;
  onClose: () => void;
}

export function ReplacementSheet({ night, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const toast = useToast();
  const nameOf = useNameOf();
  const create = useCreateReplacement();
  const { undo } = useReplacementUndo();
  const form = useZodForm({
    schema: replacementInput,
    defaults: {
      date: night?.date ?? today,
      absentUserId: night?.entry.userId ?? '',
      routeId: night?.route.routeId ?? '',
      substituteUserId: '',
      reason: '',
    },
    submit: async (values) => {
      const made = await create.mutateAsync(values);
      onClose();
      toast(
        t('replacements.summary', { substitute: made.substituteName, absent: made.absentName }),
        { undo: () => undo(made) },
      );
    },
  });
  const { reason, ...handover } = form.watch();
  const check = useReplacementWarnings(handover);
  const unavailable = useUnavailable(handover.date);
  const busy = check.data?.warnings.includes('substitute_already_assigned');

  return (
    <FormSheet
      // Save waits for the check, so that its warning always comes first.
      form={{ ...form, submitting: form.submitting || check.isLoading }}
      title={t('replacements.record')}
      submitLabel={busy ? t('replacements.saveAnyway') : undefined}
      onClose={onClose}
    >
      <PersonField form={form} name="absentUserId" label={t('replacements.absent')} />
      <PersonField
        form={form}
        name="substituteUserId"
        label={t('replacements.substitute')}
        drawbacks={unavailable}
      />
      {busy && (
        <Banner
          tone="wait"
          title={t('replacements.alreadyAssigned', { name: nameOf(handover.substituteUserId) })}
          message={t('replacements.alreadyAssignedHint')}
        />
      )}
      <DateField form={form} name="date" label={t('common.date')} />
      <HeldRouteField form={form} />
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('replacements.reasonHint')}
        optional
      />
    </FormSheet>
  );
}

/** Offers the routes that the absent person has on the date, and picks the only one. */
function HeldRouteField({ form }: { form: Form<z.input<typeof replacementInput>> }): ReactNode {
  const { t } = useTranslation();
  const { setValue } = form;
  const { date, absentUserId } = form.watch();
  const schedule = useSchedule({ from: date, to: date });
  const held = (schedule.data ?? []).filter(({ nights }) =>
    nights[0]?.assignments.some(({ userId }) => !absentUserId || userId === absentUserId),
  );
  const onlyRouteId = absentUserId && held.length === 1 ? held[0]?.routeId : undefined;
  const holdsNothing = absentUserId && schedule.isSuccess && held.length === 0 && !form.submitting;

  useEffect(() => {
    if (onlyRouteId) setValue('routeId', onlyRouteId, { shouldValidate: true });
  }, [onlyRouteId, setValue]);

  return (
    <PickerField
      form={form}
      name="routeId"
      label={t('common.route')}
      icon="route"
      {...usePickerStatus(schedule)}
      hint={holdsNothing ? t('replacements.holdsNothing') : undefined}
      options={held.map(({ routeId, routeName }) => ({ value: routeId, label: routeName }))}
    />
  );
}
