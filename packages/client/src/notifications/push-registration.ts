import type { AccountCore } from '../account/core';
import { retrying } from '../support/retry';

/** Null where this device can't be pushed to. It may throw, as when there is no network. */
type TokenSource = () => Promise<string | null>;

export type RegisterForPush = (getToken: TokenSource) => void;

/** Keeps trying until the server has the device's token. */
export function createPushRegistration({ api, scope, state }: AccountCore): RegisterForPush {
  let source: TokenSource | undefined;

  const register = retrying(scope, async () => {
    const token = await (state.getState().signedOut ? null : source?.());
    // The device goes with its session, and a call that came after would be refused.
    if (!state.getState().loggingOut) await api.registerDevice({ body: { token } });
  });

  // The session may stay open to send what is pending, but the phone is no longer this person's.
  state.subscribe(({ signedOut, rejection }, before) => {
    if (signedOut && !before.signedOut && !rejection) register();
  });

  return (getToken) => {
    source = getToken;
    register();
  };
}
