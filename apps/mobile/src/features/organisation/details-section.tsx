import { organisationChanges } from '@ronde/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useMe } from '../../runtime';
import {
  Facts,
  FormSheet,
  PickerField,
  Section,
  TextField,
  useToast,
  useZodForm,
  type Option,
} from '../../ui';
import { usePickerStatus } from '../../widgets/use-picker-status';
import { useUpdateOrganisation } from './queries';

const schema = organisationChanges
  .pick({ name: true, timezone: true, emergencyNumber: true })
  .required();

/** `America/New_York` is "New York", in "America". */
function zoneOption(value: string): Option {
  const parts = value.replaceAll('_', ' ').split('/');
  return { value, label: parts.pop() ?? value, detail: parts.join(' · ') };
}

export function DetailsSection(): ReactNode {
  const { t } = useTranslation();
  const { name, slug, timezone, emergencyNumber } = useMe().organisation;
  const [editing, setEditing] = useState(false);
  return (
    <Section
      title={t('organisation.details')}
      action={{ label: t('common.edit'), icon: 'pencil', onPress: () => setEditing(true) }}
    >
      <Facts
        items={[
          { label: t('common.name'), value: name },
          { label: t('organisation.signInName'), value: slug },
          { label: t('organisation.timezone'), value: zoneOption(timezone).label },
          { label: t('organisation.emergencyNumber'), value: emergencyNumber },
        ]}
      />
      {editing && <DetailsSheet onClose={() => setEditing(false)} />}
    </Section>
  );
}

function DetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const update = useUpdateOrganisation();
  const { name, timezone, emergencyNumber } = useMe().organisation;
  const zones = useQuery({
    queryKey: ['timezones'],
    queryFn: () => api.listTimezones(),
    staleTime: Infinity,
  });
  const zonesStatus = usePickerStatus(zones);
  const form = useZodForm({
    schema,
    defaults: { name, timezone, emergencyNumber },
    async submit(changes) {
      await update.mutateAsync(changes);
      onClose();
      toast(t('common.saved'));
    },
  });
  return (
    <FormSheet form={form} title={t('navigation.organisation')} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={t('common.name')} />
      <PickerField
        {...zonesStatus}
        form={form}
        name="timezone"
        icon="globe"
        label={t('organisation.timezone')}
        hint={t('organisation.timezoneHint')}
        options={zones.data?.items.map(zoneOption) ?? []}
        initialOption={zoneOption(timezone)}
      />
      <TextField
        form={form}
        name="emergencyNumber"
        kind="phone"
        label={t('organisation.emergencyNumber')}
        hint={t('organisation.emergencyNumberHint')}
      />
    </FormSheet>
  );
}
