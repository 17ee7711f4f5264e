import { toInstant } from '@ronde/contract';
import { createStore } from 'zustand/vanilla';
import type { AccountCore } from './account/core';
import { retrying } from './support/retry';
import type { Readable } from './support/store';

const KEY = 'notice-seen-at';

export interface PrivacyNotice {
  /** When this person first saw it, on any phone. */
  seenAt: Readable<string | null>;
  /** Works with no network: the date waits on the phone until the server has it. */
  markSeen: () => void;
}

export function createPrivacyNotice({
  api,
  scope,
  state,
  storage,
  time,
}: AccountCore): PrivacyNotice {
  const onServer = (): string | null => state.getState().user.noticeSeenAt;
  const seenAt = createStore(() => onServer() ?? storage.read<string>(KEY) ?? null);

  const send = retrying(scope, async () => {
    const at = seenAt.getState();
    if (at && !onServer()) await api.markNoticeSeen({ body: { seenAt: at } });
  });

  state.subscribe(({ user, online }, before) => {
    if (user.noticeSeenAt) seenAt.setState(user.noticeSeenAt);
    else if (online && !before.online) send();
  });
  send();

  return {
    seenAt,
    markSeen() {
      if (seenAt.getState()) return;
      const now = toInstant(time.now());
      storage.tryWrite(KEY, now);
      seenAt.setState(now);
      send();
    },
  };
}
