import { targets } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../runtime';
import {
  Columns,
  FormScreen,
  NumberField,
  Text,
  useLeaveGuard,
  useToast,
  useZodForm,
} from '../../ui';
import { useUpdateOrganisation } from '../organisation/queries';

export function TargetsScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const update = useUpdateOrganisation();
  const form = useZodForm({
    schema: targets,
    defaults: useMe().organisation.targets,
    async submit(values) {
      await update.mutateAsync({ targets: values });
      form.reset(values);
      toast(t('common.saved'));
    },
  });
  useLeaveGuard(form.dirty);

  return (
    <FormScreen form={form} title={t('navigation.targets')} back="/organisation">
      <Text color="muted">{t('reports.targets.intro')}</Text>
      <Columns min={280}>
        {targets.keyof().options.map((name) => (
          <NumberField
            key={name}
            form={form}
            name={name}
            unit="%"
            label={t(`reports.targets.${name}.label`)}
            hint={t(`reports.targets.${name}.hint`)}
          />
        ))}
      </Columns>
    </FormScreen>
  );
}
