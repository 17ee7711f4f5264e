import { SECOND } from '@ronde/rules';
import type { AccountCore } from '../account/core';
import type { OpenSocket } from '../ports';
import type { Readable } from '../support/store';
import { createInbox, type Inbox } from './inbox';
import { createLink, type LinkState } from './link';
import { createSender, type Sender } from './sender';

const FALLBACK_INTERVAL = 5 * SECOND;

export interface Chat extends Omit<Inbox, 'receive'>, Sender {
  link: Readable<LinkState>;
  /** Stays connected while the app is in hand and the module is on. Returns the way to stop. */
  connect: () => () => void;
}

export function createChat(core: AccountCore, openSocket: OpenSocket): Chat {
  const { state: account, foreground, scope } = core;
  let asked = false;

  function isWanted(): boolean {
    const { organisation, signedOut, expired } = account.getState();
    const mayChat = organisation.enabledModules.includes('chat') && !signedOut && !expired;
    return asked && mayChat && foreground.getState() && !scope.closed;
  }

  const { receive, ...inbox } = createInbox(core, isWanted);
  const sender = createSender(core, receive);
  const link = createLink(core, openSocket, (frame) => {
    if (frame.type === 'ready') inbox.catchUp();
    if (frame.type !== 'message') return;
    receive(frame.message);
    sender.discard(frame.message.id);
  });

  const review = (): void => link.tell(isWanted() ? 'wanted' : 'unwanted');
  scope.onClose(review);
  scope.onClose(foreground.subscribe(review));
  account.subscribe(({ online }, before) => {
    review();
    if (online !== before.online) link.tell(online ? 'retry' : 'lost');
  });
  // The server closes the socket when the session ends or the module goes off. The snapshot says which.
  link.state.subscribe(({ phase }, before) => {
    if (phase === 'waiting' && before.phase === 'live') void core.refresh();
  });

  function fallBackToHistory(): void {
    if (link.state.getState().failures > 0 && account.getState().online) inbox.catchUp();
  }

  return {
    ...inbox,
    ...sender,
    link: link.state,
    connect() {
      asked = true;
      review();
      inbox.catchUp();
      const stopFallback = scope.every(FALLBACK_INTERVAL, fallBackToHistory);
      return () => {
        asked = false;
        review();
        stopFallback();
      };
    },
  };
}
