import type { RoomDetail, Sticker } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useServices } from '../../runtime';
import { EmptyState, ListRow, Section, Stack, useAttempt, useConfirm, useToast } from '../../ui';
import { ReaderState } from './reader-state';
import { StickerSheet } from './sticker-sheet';
import { usePlacesWrite, useRefreshPlaces } from './writing';
import { useRegistration } from './use-registration';

interface Props {
  room: RoomDetail;
  /** A form lies over the room, so a tag may be meant for another. */
  covered: boolean;
}

export function RoomStickers({ room, covered }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const refresh = useRefreshPlaces();
  const [editing, setEditing] = useState<{ sticker?: Sticker }>();
  const [asked, setAsked] = useState(false);
  // An iPhone waits to be asked, or it would raise its reading sheet over every untagged room.
  const awaitsFirst = useServices().nfc.staysArmed && room.stickers.length === 0;
  const deletion = usePlacesWrite((params: Sticker) => api.deleteSticker({ params }));
  const remove = (sticker: Sticker): Promise<boolean> =>
    attempt(deletion.mutateAsync(sticker), t('places.stickerDeleted'));
  const { reader, problem } = useRegistration({
    room: (asked || awaitsFirst) && !covered ? room : undefined,
    onFailed: refresh,
    async onRegistered(sticker) {
      setAsked(false);
      await refresh();
      toast(t('places.stickerRegistered'), { undo: () => remove(sticker) });
    },
  });

  function listen(): void {
    setAsked(true);
    reader.listen();
  }

  async function askToRemove(sticker: Sticker): Promise<void> {
    const question = {
      title: t('places.deleteStickerQuestion'),
      message: t('places.deleteStickerWarning'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) await remove(sticker);
  }

  return (
    <Stack>
      <Section
        title={t('places.stickers')}
        action={{ label: t('places.typeUid'), icon: 'plus', onPress: () => setEditing({}) }}
      >
        {room.stickers.length === 0 && (
          <EmptyState
            compact
            icon="tag"
            title={t('places.noSticker')}
            message={t('places.noStickerHint')}
          />
        )}
        {room.stickers.map((sticker) => (
          <ListRow
            key={sticker.id}
            icon="nfc"
            title={sticker.tagUid}
            subtitle={[t(`vocabulary.mount.${sticker.mountedOn}`), sticker.label]
              .filter(Boolean)
              .join(' · ')}
            actions={[
              { label: t('common.edit'), icon: 'pencil', onPress: () => setEditing({ sticker }) },
              {
                label: t('common.delete'),
                icon: 'trash',
                danger: true,
                onPress: () => askToRemove(sticker),
              },
            ]}
          />
        ))}
      </Section>
      <ReaderState secondary reader={{ ...reader, listen }} problem={problem} />
      {editing && (
        <StickerSheet {...editing} roomId={room.id} onClose={() => setEditing(undefined)} />
      )}
    </Stack>
  );
}
