import { LATEST_CURSOR, MAX_WAIT_SECONDS, type UserEvent } from '@ronde/contract';
import { HOUR, SECOND } from '@ronde/rules';
import type { AccountCore } from '../account/core';
import { backoff } from '../support/retry';

const CURSOR_KEY = 'event-cursor';
const POLL_TIMEOUT = (MAX_WAIT_SECONDS + 10) * SECOND;

/** Short, since a supervisor's alarm comes this way. */
const LONGEST_PAUSE = 10 * SECOND;

/** After this an event is no longer news, and the lists show what it was about. */
const NEWS_FOR = HOUR;

export interface EventFeed {
  /** Each event comes once, in order. The feed runs while anyone listens. */
  subscribe(listener: (event: UserEvent) => void): () => void;
}

export function createEventFeed(core: AccountCore): EventFeed {
  const { api, storage, scope, state, time, foreground } = core;
  const listeners = new Set<(event: UserEvent) => void>();
  let cursor = storage.read<string>(CURSOR_KEY);
  let stop: (() => void) | undefined;

  function poll(failures: number): void {
    const controller = new AbortController();
    const { signal } = controller;
    stop = () => controller.abort();
    // An answer that is not held gives a first cursor, or proof that the server is back, at once.
    const wait = cursor === undefined || failures > 0 ? undefined : MAX_WAIT_SECONDS;
    const query = { since: cursor ?? LATEST_CURSOR, wait };
    api.listEvents({ query }, { signal, timeoutMs: POLL_TIMEOUT }).then(
      (batch) => {
        if (signal.aborted) return;
        if (batch.cursor !== cursor) storage.tryWrite(CURSOR_KEY, (cursor = batch.cursor));
        poll(0);
        const news = batch.items.filter(({ sentAt }) => time.now() - Date.parse(sentAt) < NEWS_FOR);
        for (const event of news) listeners.forEach((listener) => listener(event));
      },
      () => {
        if (signal.aborted) return;
        const pause = Math.min(backoff(failures + 1), LONGEST_PAUSE);
        stop = scope.after(pause, () => poll(failures + 1));
      },
    );
  }

  function restart(): void {
    stop?.();
    const { signedOut, expired } = state.getState();
    if (listeners.size > 0 && !signedOut && !expired && !scope.closed) poll(0);
  }

  // A poll that was held while the phone slept or changed network may never be answered.
  scope.onClose(foreground.subscribe((inHand) => inHand && restart()));
  scope.onClose(restart);
  state.subscribe(({ online, signedOut, expired }, before) => {
    const hasLeft = signedOut && !before.signedOut;
    if (hasLeft) storage.remove(CURSOR_KEY);
    if (hasLeft || expired !== before.expired || (online && !before.online)) restart();
  });

  return {
    subscribe(listener) {
      if (listeners.add(listener).size === 1) restart();
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) stop?.();
      };
    },
  };
}
