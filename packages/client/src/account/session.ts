import { MINUTE } from '@ronde/rules';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '../api/errors';
import type { CallWatcher } from '../api/transport';
import { retrying } from '../support/retry';
import type { Readable } from '../support/store';
import type { Time } from '../time';
import type { AccountCore, AccountState } from './core';

type State = StoreApi<AccountState>;

export function setOnline(state: State, online: boolean): void {
  if (state.getState().online !== online) state.setState({ online });
}

/** Every call, whoever makes it, tells the time, whether the server is there, and if it knows us. */
export function watchCall(state: State, time: Time): CallWatcher {
  const askedAt = time.now();
  return {
    answered(serverTime) {
      time.learn(serverTime, askedAt);
      setOnline(state, true);
    },
    failed(error) {
      if (!(error instanceof ApiError)) setOnline(state, false);
      // A mistyped current password is a 401 too, and ends nothing.
      else if (error.status === 403 || error.code === 'unauthenticated')
        state.setState({ rejection: error.code, expired: true });
    },
  };
}

export function watchExpiry({ scope, time, foreground }: AccountCore, state: State): void {
  function check(): void {
    const { rejection, sessionExpiresAt, expired: before } = state.getState();
    const expired = rejection !== null || time.now() >= Date.parse(sessionExpiresAt);
    if (expired !== before) state.setState({ expired });
  }
  check();
  state.subscribe(check);
  scope.every(MINUTE, check);
  scope.onClose(foreground.subscribe(check));
}

export function leave(
  { api, outbox, scope }: AccountCore,
  state: State,
  held: Readable<boolean>,
): void {
  const logOut = retrying(scope, async () => {
    await api.logout();
    scope.close();
  });
  function check(): void {
    const { rejection, loggingOut } = state.getState();
    if (rejection) {
      scope.close();
      // The server still honours a session whose role fell short, and would go on sending it pushes.
      if (rejection === 'forbidden') api.logout().catch(() => undefined);
      return;
    }
    if (loggingOut || held.getState() || outbox.state.getState().pending.length > 0) return;
    state.setState({ loggingOut: true });
    logOut();
  }
  state.setState({ signedOut: true });
  for (const store of [state, outbox.state, held]) scope.onClose(store.subscribe(check));
  check();
}
