import { stickerInput, type Sticker, type StickerInput } from '@ronde/contract';
import { MOUNTS } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../runtime';
import { ChoiceField, FormSheet, TextField, useZodForm } from '../../ui';
import { usePlacesWrite } from './writing';

interface Props {
  roomId: string;
  /** Without one, it registers a UID that is typed. */
  sticker?: Sticker;
  onClose: () => void;
}

export function StickerSheet({ roomId, sticker, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const save = usePlacesWrite((body: StickerInput) =>
    sticker ? api.updateSticker({ params: sticker, body }) : api.createSticker({ body }),
  );
  const form = useZodForm({
    schema: stickerInput,
    defaults: sticker ?? { roomId, tagUid: '', mountedOn: 'door', label: '' },
    async submit(values) {
      await save.mutateAsync(values);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(sticker ? 'places.editSticker' : 'places.registerSticker')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="tagUid"
        kind="code"
        label={t('places.tagUid')}
        hint={t('places.tagUidHint')}
      />
      <ChoiceField
        form={form}
        name="mountedOn"
        inline
        label={t('places.mountedOn')}
        options={MOUNTS.map((value) => ({ value, label: t(`vocabulary.mount.${value}`) }))}
      />
      <TextField
        form={form}
        name="label"
        optional
        label={t('places.stickerLabel')}
        hint={t('places.stickerLabelHint')}
      />
    </FormSheet>
  );
}
