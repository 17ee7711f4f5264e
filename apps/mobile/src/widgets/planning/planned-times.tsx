import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns, Stack, Text, TimeField, type Form } from '../../ui';

export interface PlannedTimes {
  plannedStart?: string | null;
  plannedEnd?: string | null;
}

export function plannedTimesText({ plannedStart, plannedEnd }: PlannedTimes): string | undefined {
  return plannedStart && plannedEnd ? `${plannedStart}–${plannedEnd}` : undefined;
}

export function PlannedTimesFields<Values extends PlannedTimes>({
  form,
}: {
  form: Form<Values>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Columns min={120} gap="md">
        {(['plannedStart', 'plannedEnd'] as const).map((name) => (
          <TimeField
            key={name}
            form={form}
            name={name as Path<Values>}
            label={t(`schedule.${name}`)}
          />
        ))}
      </Columns>
      <Text variant="caption" color="muted">
        {t('schedule.timesHint')}
      </Text>
    </Stack>
  );
}
