import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns, DateField, type Form } from '../../ui';

interface Ending {
  endsOn?: string | null;
}

interface Props<Values extends Ending> {
  form: Form<Values>;
  /** The field that holds the first date. */
  start: Path<NoInfer<Values>>;
}

export function PatternDatesFields<Values extends Ending>({
  form,
  start,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <Columns min={180} gap="md">
      <DateField form={form} name={start} label={t('schedule.startsOn')} />
      <DateField
        form={form}
        name={'endsOn' as Path<Values>}
        label={t('schedule.endsOn')}
        placeholder={t('schedule.noEnd')}
        min={form.watch(start) as string}
        optional
      />
    </Columns>
  );
}
