import { roomInput, type Room, type RoomInput } from '@ronde/contract';
import { FLOOR_COVERINGS } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../runtime';
import { ChoiceField, Columns, FormSheet, SwitchField, TextField, useZodForm } from '../../ui';
import { BuildingField } from '../../widgets/building-field';
import { useRolloutOptions } from './rollout';
import { usePlacesWrite } from './writing';

interface Props {
  /** Without an id, it adds the room. */
  room: Partial<Room> & Pick<Room, 'buildingId'>;
  onAdded?: (room: Room) => void;
  onClose: () => void;
}

export function RoomSheet({ room, onAdded, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const statuses = useRolloutOptions();
  const { id } = room;
  const save = usePlacesWrite((body: RoomInput) =>
    id ? api.updateRoom({ params: { id }, body }) : api.createRoom({ body }),
  );
  const form = useZodForm({
    schema: roomInput,
    defaults: {
      buildingId: room.buildingId,
      floor: room.floor ?? '',
      roomNumber: room.roomNumber ?? '',
      name: room.name ?? '',
      floorCovering: room.floorCovering,
      instructions: room.instructions ?? '',
      indoor: room.indoor ?? true,
      noSignal: room.noSignal ?? false,
      ...(!id && { rolloutStatus: 'active' }),
    },
    async submit(values) {
      const saved = await save.mutateAsync(values);
      onClose();
      if (!id) onAdded?.(saved);
    },
  });
  return (
    <FormSheet form={form} title={t(id ? 'places.editRoom' : 'places.addRoom')} onClose={onClose}>
      <Columns min={120} gap="lg">
        <TextField form={form} name="roomNumber" kind="verbatim" label={t('places.roomNumber')} />
        <TextField form={form} name="floor" kind="verbatim" label={t('common.floor')} />
      </Columns>
      <TextField form={form} name="name" optional label={t('common.name')} />
      <ChoiceField
        form={form}
        name="floorCovering"
        inline
        label={t('places.covering')}
        options={FLOOR_COVERINGS.map((value) => ({
          value,
          label: t(`vocabulary.covering.${value}`),
        }))}
      />
      {id ? (
        <BuildingField form={form} name="buildingId" label={t('common.building')} />
      ) : (
        <ChoiceField
          form={form}
          name="rolloutStatus"
          inline
          label={t('places.rollout')}
          options={statuses}
        />
      )}
      <TextField
        form={form}
        name="instructions"
        kind="multiline"
        optional
        label={t('places.instructions')}
        hint={t('places.instructionsHint')}
      />
      <SwitchField form={form} name="indoor" label={t('places.indoor')} />
      <SwitchField
        form={form}
        name="noSignal"
        label={t('places.noSignal')}
        hint={t('places.noSignalHint')}
      />
    </FormSheet>
  );
}
