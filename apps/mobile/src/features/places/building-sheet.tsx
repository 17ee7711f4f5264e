import { buildingInput, type Building, type BuildingInput } from '@ronde/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../runtime';
import { FormSheet, TextField, useZodForm } from '../../ui';
import { usePlacesWrite } from './writing';

interface Props {
  /** Without one, it adds a building and opens it. */
  building?: Building;
  onClose: () => void;
}

export function BuildingSheet({ building, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const save = usePlacesWrite((body: BuildingInput) =>
    building ? api.updateBuilding({ params: building, body }) : api.createBuilding({ body }),
  );
  const form = useZodForm({
    schema: buildingInput,
    defaults: { name: building?.name ?? '', address: building?.address ?? '' },
    async submit(values) {
      const { id } = await save.mutateAsync(values);
      onClose();
      if (!building) router.push(`/buildings/${id}`);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(building ? 'places.editBuilding' : 'places.addBuilding')}
      onClose={onClose}
    >
      <TextField form={form} name="name" kind="name" label={t('common.name')} />
      <TextField
        form={form}
        name="address"
        optional
        label={t('places.address')}
        hint={t('places.addressHint')}
      />
    </FormSheet>
  );
}
