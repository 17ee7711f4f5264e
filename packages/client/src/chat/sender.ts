import type { Message } from '@ronde/contract';
import { createStore } from 'zustand/vanilla';
import type { AccountCore } from '../account/core';
import type { Readable } from '../support/store';

const KEY = 'unsent-messages';

export interface UnsentMessage {
  id: string;
  channelId: string;
  body: string;
  failed: boolean;
}

export interface Sender {
  /** Oldest first. One leaves when the server has it, or when its author discards it. */
  unsent: Readable<UnsentMessage[]>;
  send: (channelId: string, body: string) => void;
  retry: (id: string) => void;
  discard: (id: string) => void;
}

/** A failed message waits for its author: sent by itself hours later, it could mislead. */
export function createSender(
  { api, storage, scope, newId }: AccountCore,
  onSent: (message: Message) => void,
): Sender {
  const unsent = createStore<UnsentMessage[]>(() =>
    (storage.read<UnsentMessage[]>(KEY) ?? []).map((message) => ({ ...message, failed: true })),
  );
  let sending = false;

  function change(update: (messages: UnsentMessage[]) => UnsentMessage[]): void {
    unsent.setState(update, true);
    if (!scope.closed) storage.tryWrite(KEY, unsent.getState());
  }

  function discard(id: string): void {
    if (unsent.getState().some((message) => message.id === id))
      change((messages) => messages.filter((message) => message.id !== id));
  }

  /** One at a time, and a failure fails those behind it, so that they keep their order. */
  async function sendNext(): Promise<void> {
    const next = unsent.getState().find(({ failed }) => !failed);
    if (sending || !next) return;
    sending = true;
    const { id, channelId, body } = next;
    try {
      onSent(await api.sendMessage({ params: { id: channelId }, body: { id, body } }));
      discard(id);
    } catch {
      change((messages) => messages.map((message) => ({ ...message, failed: true })));
    }
    sending = false;
    return sendNext();
  }

  return {
    unsent,
    discard,
    send(channelId, body) {
      change((messages) => [...messages, { id: newId(), channelId, body, failed: false }]);
      void sendNext();
    },
    retry(id) {
      change((messages) =>
        messages.map((one) => (one.id === id ? { ...one, failed: false } : one)),
      );
      void sendNext();
    },
  };
}
