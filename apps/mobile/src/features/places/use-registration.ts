import { tagUid, type Sticker } from '@ronde/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { issueText, useErrorText } from '../../i18n';
import { useApi, useServices, useTagReader, type TagReader } from '../../runtime';

interface Options {
  /** Without one, the reader is off. */
  room?: { id: string; roomNumber: string };
  onRegistered: (sticker: Sticker) => unknown;
  onFailed: () => unknown;
}

export interface Registration {
  reader: TagReader;
  /** Why the last read registered nothing. */
  problem?: string;
}

/** Registers each tag that is read as a sticker on the room's door. */
export function useRegistration({ room, onRegistered, onFailed }: Options): Registration {
  const { t } = useTranslation();
  const api = useApi();
  const { haptics } = useServices();
  const errorText = useErrorText();
  const [failure, setFailure] = useState<{ roomId: string; problem?: string }>();
  const busy = useRef(false);

  /** Resolves to what went wrong, if anything did. */
  async function register(roomId: string, uid: string | null): Promise<string | undefined> {
    if (uid === null) return t('places.unreadable');
    const issue = tagUid.safeParse(uid).error?.issues[0];
    if (issue) return issueText(t, issue);
    try {
      await onRegistered(
        await api.createSticker({ body: { roomId, tagUid: uid, mountedOn: 'door', label: '' } }),
      );
      return undefined;
    } catch (error) {
      onFailed();
      return errorText(error);
    }
  }

  const reader = useTagReader({
    enabled: room !== undefined,
    prompt: t('places.holdNear', { number: room?.roomNumber }),
    async onTag(uid) {
      // Until the server answers, the screen still names the last room, which must not get this tag too.
      if (!room || busy.current) return haptics.buzz('duplicate');
      busy.current = true;
      const problem = await register(room.id, uid);
      busy.current = false;
      setFailure({ roomId: room.id, problem });
      haptics.buzz(problem ? 'failed' : 'saved');
    },
  });
  return { reader, problem: failure?.roomId === room?.id ? failure?.problem : undefined };
}
