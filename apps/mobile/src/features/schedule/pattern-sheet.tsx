import { endpoints, type Pattern } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, Text, useAttempt, useConfirm, useToast, useZodForm } from '../../ui';
import { PersonField } from '../../widgets/person-field';
import { PatternDatesFields } from '../../widgets/planning/pattern-dates';
import { PlannedTimesFields } from '../../widgets/planning/planned-times';
import { WeekdaysField } from '../../widgets/planning/weekdays';
import { useDeletePattern, useUpdatePattern } from './queries';

export function PatternSheet({
  pattern,
  onClose,
}: {
  pattern: Pattern;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const update = useUpdatePattern(pattern.id);
  const deletion = useDeletePattern();
  const form = useZodForm({
    schema: endpoints.updatePattern.body,
    defaults: pattern,
    submit: async (changes) => {
      await update.mutateAsync(changes);
      onClose();
      toast(t('common.saved'));
    },
  });

  async function end(): Promise<void> {
    const confirmed = await confirm({
      title: t('schedule.endPatternTitle'),
      message: t('schedule.endPatternMessage', {
        name: pattern.userName,
        route: pattern.routeName,
      }),
      confirmLabel: t('schedule.endPattern'),
      danger: true,
    });
    if (confirmed && (await attempt(deletion.mutateAsync(pattern.id), t('schedule.patternEnded'))))
      onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('schedule.changePattern')}
      subtitle={pattern.routeName}
      onClose={onClose}
      otherAction={{
        label: t('schedule.endPattern'),
        danger: true,
        loading: deletion.isPending,
        onPress: end,
      }}
    >
      <Text color="muted">{t('schedule.changePatternHint')}</Text>
      <PersonField form={form} name="userId" label={t('common.employee')} />
      <WeekdaysField form={form} name="weekdays" label={t('schedule.nights')} />
      <PatternDatesFields form={form} start="startsOn" />
      <PlannedTimesFields form={form} />
    </FormSheet>
  );
}
