import { organisation } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../runtime';
import { FormSheet, ListRow, Text, TextField, useToast, useZodForm } from '../../ui';
import { useUpdateOrganisation } from '../organisation/queries';

const schema = organisation.pick({ emergencyNumber: true });

function EmergencyNumberSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const save = useUpdateOrganisation();
  const form = useZodForm({
    schema,
    defaults: { emergencyNumber: useMe().organisation.emergencyNumber },
    async submit(values) {
      await save.mutateAsync(values);
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('alertRules.emergency.title')} onClose={onClose}>
      <TextField
        form={form}
        name="emergencyNumber"
        kind="phone"
        label={t('alertRules.emergency.number')}
        hint={t('alertRules.emergency.hint')}
      />
    </FormSheet>
  );
}

export function EmergencyNumber(): ReactNode {
  const { t } = useTranslation();
  const { emergencyNumber } = useMe().organisation;
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="phone"
        title={t('alertRules.emergency.title')}
        subtitle={t('alertRules.emergency.hint')}
        trailing={
          <Text variant="heading" tabular>
            {emergencyNumber}
          </Text>
        }
        onPress={() => setEditing(true)}
      />
      {editing && <EmergencyNumberSheet onClose={() => setEditing(false)} />}
    </>
  );
}
